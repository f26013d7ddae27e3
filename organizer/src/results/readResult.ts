import { joinResultParts, type ResultPart } from '../../../src/domain/resultParts';
import { parseResultPayload } from '../../../src/domain/resultPayload';

import {
  clearChoice,
  discardPendingParts,
  includesPart,
  type RaceEvent,
  type StoredResult,
} from './raceEvent';
import type { ReadTransition } from './readOutcome';
import { attachSignature } from './readSignature';

export function readPart(
  event: RaceEvent,
  part: ResultPart,
  readAt: number,
): ReadTransition | Promise<ReadTransition> {
  const { partCount } = part;
  const siblingParts = event.pendingParts.filter((pending) => pending.partCount === partCount);
  // A part of an unverified result may really belong to the result that is being read now.
  const owner = event.results.find(
    (result) =>
      includesPart(result.parts, part) &&
      (result.validSignatures.length > 0 || siblingParts.length === 0),
  );
  if (owner) return { event, outcome: { kind: 'repeated', teamId: owner.teamId } };
  if (includesPart(siblingParts, part)) {
    return { event, outcome: { kind: 'partsMissing', partCount, hasReplacedParts: false } };
  }

  // A different part with the same number comes from another phone.
  const hasReplacedParts = siblingParts.some(({ partNumber }) => partNumber === part.partNumber);
  const parts = hasReplacedParts ? [part] : [...siblingParts, part];
  const clearedEvent = resetInterruptedRescans(discardPendingParts(event, partCount), part);
  const payload = joinResultParts(parts);
  if (payload !== null) return readResult(clearedEvent, payload, parts, readAt);
  return {
    event: {
      ...clearedEvent,
      isCheckInOpen: false,
      pendingParts: [...clearedEvent.pendingParts, ...parts],
    },
    outcome: { kind: 'partsMissing', partCount, hasReplacedParts },
  };
}

function resetInterruptedRescans(event: RaceEvent, part: ResultPart): RaceEvent {
  const discardedResults = event.discardedResults.map((discarded) =>
    includesPart(discarded.parts, part) ? discarded : { ...discarded, failureCount: 0 },
  );
  return { ...event, discardedResults };
}

/** `parts` is empty for a single code. */
export async function readResult(
  event: RaceEvent,
  payload: string,
  parts: ResultPart[],
  readAt: number,
): Promise<ReadTransition> {
  const parsedResult = parseResultPayload(payload);
  if (!parsedResult) return { event, outcome: { kind: 'rescanNeeded' } };
  const { teamId, checksum } = parsedResult;
  if (event.results.some((result) => result.payload === payload)) {
    return { event, outcome: { kind: 'repeated', teamId } };
  }

  const isProvisional = parts.length > 0;
  let result: StoredResult = {
    teamId,
    payload,
    checksum,
    parts,
    readAt,
    isProvisional,
    isChosen: false,
    validSignatures: [],
  };
  for (const signature of event.signatures.filter((code) => code.checksum === checksum)) {
    result = await attachSignature(result, signature);
  }
  return {
    event: {
      ...event,
      isCheckInOpen: false,
      results: [...clearChoice(event.results, teamId), result],
    },
    outcome: { kind: 'accepted', teamId },
  };
}
