import { useMemo, useState, type ReactElement } from 'react';

import { PageHeader } from './components/PageHeader';
import { usePrintSetup } from './hooks/usePrintSetup';
import { useRaceEvent } from './hooks/useRaceEvent';
import { createPrintSetup } from './print/printSetup';
import { EMPTY_EVENT } from './results/raceEvent';
import type { PrintedLists } from './results/teamRows';
import type { Records } from './storage/organizerDatabase';
import { PrintView } from './views/PrintView';
import { ResultsView } from './views/ResultsView';

const VIEW_NAMES = ['Results', 'Print codes'] as const;

export function OrganizerPage({ initialRecords }: { initialRecords: Records }): ReactElement {
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('Results');
  const eventControl = useRaceEvent(initialRecords.event);
  const setupControl = usePrintSetup(initialRecords.printSetup);
  const { teams, controlPoints } = setupControl;
  const lists = useMemo<PrintedLists>(
    () => ({
      teamNames: new Map(teams.items.map(({ teamId, teamName }) => [teamId, teamName])),
      course: new Set(controlPoints.items.map(({ pcId }) => pcId)),
    }),
    [teams, controlPoints],
  );

  function clearEvent(includesPrintSetup: boolean): void {
    eventControl.changeEvent(() => EMPTY_EVENT);
    if (includesPrintSetup) setupControl.changeSetup(createPrintSetup());
  }

  return (
    <>
      <PageHeader>
        <nav className="tabs" aria-label="Views">
          {VIEW_NAMES.map((name) => (
            <button key={name} aria-current={name === viewName} onClick={() => setViewName(name)}>
              {name}
            </button>
          ))}
        </nav>
      </PageHeader>
      {viewName === 'Results' ? (
        <ResultsView {...eventControl} lists={lists} onClear={clearEvent} />
      ) : (
        <PrintView {...setupControl} />
      )}
    </>
  );
}
