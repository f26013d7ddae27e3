import { useCallback, useEffect, useState } from 'react';

import type { RaceEvent } from '../results/raceEvent';
import { readCode } from '../results/readCode';
import type { ReadOutcome } from '../results/readOutcome';
import { updateRecord, watchRecord } from '../storage/organizerDatabase';

export type ApplyEventChange = (change: (event: RaceEvent) => RaceEvent) => void;

export interface RaceEventControl {
  event: RaceEvent;
  /** The result of the latest action; null after a stored change that was not a read. */
  outcome: ReadOutcome | null;
  submitCode: (text: string) => void;
  changeEvent: ApplyEventChange;
}

/** The page shows an event only after it has been stored. */
export function useRaceEvent(initialEvent: RaceEvent): RaceEventControl {
  const [event, setEvent] = useState(initialEvent);
  const [outcome, setOutcome] = useState<ReadOutcome | null>(null);
  useEffect(() => watchRecord('event', setEvent), []);

  const storeChange = useCallback(
    async (change: (event: RaceEvent) => Promise<{ event: RaceEvent; outcome?: ReadOutcome }>) => {
      let changeOutcome: ReadOutcome | undefined;
      try {
        const storedEvent = await updateRecord('event', async (currentEvent) => {
          const changed = await change(currentEvent);
          changeOutcome = changed.outcome;
          return changed.event;
        });
        setEvent(storedEvent);
        setOutcome(changeOutcome ?? null);
      } catch (error) {
        console.error(error);
        setOutcome({ kind: 'notStored' });
      }
    },
    [],
  );

  const submitCode = useCallback(
    (text: string) => void storeChange((current) => readCode(current, text, Date.now())),
    [storeChange],
  );
  const changeEvent = useCallback<ApplyEventChange>(
    (change) => void storeChange((current) => Promise.resolve({ event: change(current) })),
    [storeChange],
  );
  return { event, outcome, submitCode, changeEvent };
}
