import type { RaceEvent } from './raceEvent';

export type ReadOutcome =
  | { kind: 'accepted' | 'repeated' | 'checkInClosed' | 'signatureIgnored'; teamId: string }
  | { kind: 'partsMissing'; partCount: number; hasReplacedParts: boolean }
  | { kind: 'rescanNeeded' | 'signatureUnpaired' | 'raceCode' | 'unreadable' | 'notStored' };

export interface ReadTransition {
  /** The same object as before if the read changed nothing. */
  event: RaceEvent;
  outcome: ReadOutcome;
}
