import type { Passage } from './race';

/** A read that was not stored. `pcId` is null for the Test code. */
export type MissedScan =
  { kind: 'saveFailed'; pcId: string | null } | { kind: 'clockBlocked'; pcId: string | null };

export type ScanOutcome =
  | { kind: 'recorded'; passage: Passage }
  /** `passage` is the stored passage that the read repeats. */
  | { kind: 'duplicate'; passage: Passage }
  | { kind: 'testPassed'; readAt: number }
  | { kind: 'raceInactive' }
  | MissedScan;

/** The outcomes that the scanner shows as a banner. */
export type BannerOutcome = Exclude<ScanOutcome, { kind: 'clockBlocked' | 'raceInactive' }>;
