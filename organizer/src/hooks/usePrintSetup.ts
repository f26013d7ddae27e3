import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import { parseControlPointList, type ControlPoint } from '../print/controlPointList';
import type { ParsedList } from '../print/pastedList';
import type { PrintSetup } from '../print/printSetup';
import { parseTeamList, type TeamList } from '../print/teamList';
import { updateRecord, watchRecord } from '../storage/organizerDatabase';

export interface PrintSetupControl {
  setup: PrintSetup;
  teams: TeamList;
  controlPoints: ParsedList<ControlPoint>;
  hasSaveFailed: boolean;
  changeSetup: (changes: Partial<PrintSetup>) => void;
}

export function usePrintSetup(initialSetup: PrintSetup): PrintSetupControl {
  const [setup, setSetup] = useState(initialSetup);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  useEffect(() => watchRecord('printSetup', setSetup), []);
  // Deferred, so that typing stays responsive in a list of 5,000 rows.
  const { teamsText, controlPointsText, hasSuffixes, suffixSecret } = useDeferredValue(setup);
  const teams = useMemo(() => parseTeamList(teamsText), [teamsText]);
  const controlPoints = useMemo(
    () => parseControlPointList(controlPointsText, hasSuffixes ? suffixSecret : null),
    [controlPointsText, hasSuffixes, suffixSecret],
  );

  function changeSetup(changes: Partial<PrintSetup>): void {
    const changedSetup = { ...setup, ...changes };
    setSetup(changedSetup);
    updateRecord('printSetup', () => changedSetup).then(
      () => setHasSaveFailed(false),
      (error: unknown) => {
        console.error(error);
        setHasSaveFailed(true);
      },
    );
  }

  return { setup, teams, controlPoints, hasSaveFailed, changeSetup };
}
