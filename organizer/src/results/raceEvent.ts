import type { ResultPart } from '../../../src/domain/resultParts';
import type { PublicKeyCode, SignatureCode } from '../../../src/domain/verificationCodes';

/** One of a team's keys or results. A team with several needs the organizer to choose one. */
interface Candidate {
  teamId: string;
  /** When this page read it, in epoch milliseconds. */
  readAt: number;
  isChosen: boolean;
}

export interface CheckInKey extends PublicKeyCode, Candidate {}

export interface StoredResult extends Candidate {
  payload: string;
  checksum: string;
  /** The parts that it was joined from, in read order; empty for a single code. */
  parts: ResultPart[];
  /** True for a joined result until it verifies, or its rescan fails in the same way. */
  isProvisional: boolean;
  /** The `SIG` codes that passed `verifyResult` for this payload. */
  validSignatures: SignatureCode[];
}

/** A joined result that failed verification. */
interface DiscardedResult extends Pick<StoredResult, 'teamId' | 'payload' | 'parts' | 'readAt'> {
  /** Consecutive failures of this payload. Reading another result's part resets it to 0. */
  failureCount: number;
}

/** Everything that the organizer has read. It is stored as it is, so changes need a migration. */
export interface RaceEvent {
  isCheckInOpen: boolean;
  keys: CheckInKey[];
  results: StoredResult[];
  signatures: SignatureCode[];
  /** Parts of incomplete results: at most one result per part count. */
  pendingParts: ResultPart[];
  /** The latest one of each team. */
  discardedResults: DiscardedResult[];
}

export const EMPTY_EVENT: RaceEvent = {
  isCheckInOpen: true,
  keys: [],
  results: [],
  signatures: [],
  pendingParts: [],
  discardedResults: [],
};

/** The only candidate, or the chosen one. Undefined if there is none, or a conflict. */
export function getEffectiveCandidate<Item extends Candidate>(items: Item[]): Item | undefined {
  return items.length === 1 ? items[0] : items.find((item) => item.isChosen);
}

/** Marks the team's candidate that matches `isChosen`, and unmarks its other candidates. */
function markChoice<Item extends Candidate>(
  items: Item[],
  teamId: string,
  isChosen: (item: Item) => boolean,
): Item[] {
  return items.map((item) =>
    item.teamId === teamId ? { ...item, isChosen: isChosen(item) } : item,
  );
}

/** A new candidate reopens the team's conflict. */
export function clearChoice<Item extends Candidate>(items: Item[], teamId: string): Item[] {
  return markChoice(items, teamId, () => false);
}

export function chooseKey(event: RaceEvent, { teamId, publicKey }: CheckInKey): RaceEvent {
  return { ...event, keys: markChoice(event.keys, teamId, (key) => key.publicKey === publicKey) };
}

export function chooseResult(event: RaceEvent, { teamId, payload }: StoredResult): RaceEvent {
  const results = markChoice(event.results, teamId, (result) => result.payload === payload);
  return { ...event, results };
}

export function discardPendingParts(event: RaceEvent, partCount: number): RaceEvent {
  const pendingParts = event.pendingParts.filter((part) => part.partCount !== partCount);
  return { ...event, pendingParts };
}

export function includesPart(parts: ResultPart[], { partNumber, slice }: ResultPart): boolean {
  return parts.some((part) => part.partNumber === partNumber && part.slice === slice);
}

/** Two joins with the same first part are readings of one result, and at most one is right. */
export function sharesFirstPart(
  left: { parts: ResultPart[] },
  right: { parts: ResultPart[] },
): boolean {
  return left.parts.some((part) => part.partNumber === 1 && includesPart(right.parts, part));
}

/** Compares every field: an edited copy of a code keeps its `signature`. */
export function isSameSignatureCode(
  left: SignatureCode | undefined,
  right: SignatureCode,
): boolean {
  return left?.signature === right.signature && JSON.stringify(left) === JSON.stringify(right);
}

export function discardSignature(event: RaceEvent, signature: SignatureCode): RaceEvent {
  const signatures = event.signatures.filter((code) => !isSameSignatureCode(code, signature));
  return { ...event, signatures };
}
