import { memo, useDeferredValue, type ReactElement } from 'react';

import { useRaceSnapshot } from '../../hooks/useRaceSnapshot';
import type { RaceSnapshot } from '../../services/storage/raceStorage';
import { Callout } from '../ui/Callout';

import { RacePanel } from './RacePanel';

/** Home stays mounted under the scanner. Deferring lets the scanner's banner render first. */
export function RaceOverview(): ReactElement {
  return <SnapshotView snapshot={useDeferredValue(useRaceSnapshot())} />;
}

const SnapshotView = memo(function SnapshotView(props: {
  snapshot: RaceSnapshot;
}): ReactElement | null {
  const { race, lastPassage } = props.snapshot;
  if (!race) return null;
  return (
    <>
      <RacePanel race={race} lastPassage={lastPassage} />
      {race.state === 'active' && !lastPassage && (
        <Callout
          tone="info"
          icon="flask-outline"
          title="Try it before the start."
          detail="Scan the Test code: it is never recorded."
        />
      )}
    </>
  );
});
