import type { ClockBaseline } from './clock';

export interface Team {
  teamId: string;
  teamName: string;
}

interface RaceFields extends Team {
  id: string;
  /** Epoch milliseconds. */
  registeredAt: number;
  deviceSession: string;
  /** Ed25519 secret key, 64 hex digits. Never displayed. */
  secretKey: string;
  /** Null if automatic time was off at registration. */
  registrationBaseline: ClockBaseline | null;
  passageCount: number;
}

export interface ActiveRace extends RaceFields {
  state: 'active';
}

export interface FinishedRace extends RaceFields {
  state: 'finished';
  /** Epoch milliseconds. */
  finishedAt: number;
  resultPayload: string;
  checksum: string;
  signatureCode: string;
}

export type Race = ActiveRace | FinishedRace;

export interface Passage {
  raceId: string;
  /** 1..n, in write order. */
  seq: number;
  pcId: string;
  /** Epoch milliseconds at decode. */
  readAt: number;
  /** Milliseconds since boot at decode. */
  uptimeAt: number;
  bootCount: number | null;
}

const DUPLICATE_WINDOW_MS = 60_000;

/** `latestPassage` is the latest stored passage of the control point that was read at `readAt`. */
export function isDuplicateRead(readAt: number, latestPassage: Passage): boolean {
  return Math.abs(readAt - latestPassage.readAt) <= DUPLICATE_WINDOW_MS;
}

/** False if `readAt` is beyond the duplicate window of every passage up to `maxReadAt`. */
export function canBeDuplicate(readAt: number, maxReadAt: number): boolean {
  return readAt - maxReadAt <= DUPLICATE_WINDOW_MS;
}

/** The clock reading that the next read is compared with. */
export function getClockBaseline(race: Race, lastPassage: Passage | null): ClockBaseline | null {
  return lastPassage ? getPassageBaseline(lastPassage) : race.registrationBaseline;
}

export function getPassageBaseline({ readAt, uptimeAt, bootCount }: Passage): ClockBaseline {
  return { wallTimeMs: readAt, uptimeMs: uptimeAt, bootCount };
}
