import { EventIndex } from './eventIndex';
import {
  clearChoice,
  discardPendingParts,
  includesPart,
  type RaceEvent,
  type StoredResult,
} from './raceEvent';

interface Resolution {
  event: RaceEvent;
  discardedTeamIds: string[];
}

/**
 * Finalizes or discards each joined result that a `SIG` code has paired with.
 *
 * Only a first part names its team, so a failure can be a mix of two teams' parts. A failed
 * result is kept, as "Altered", only when an uninterrupted rescan gives the same payload again.
 */
export function resolveJoinedResults(event: RaceEvent): Resolution {
  const index = new EventIndex(event);
  const discardedTeamIds: string[] = [];
  let resolvedEvent = event;

  for (const result of event.results.filter(({ parts }) => parts.length > 0)) {
    const { status, signature } = index.getVerdict(result);
    if (status === 'needsSignature') continue;
    const isFailureConfirmed = !result.isProvisional || isCleanRescan(event, result);
    const shouldDiscard =
      status === 'altered' &&
      (!isFailureConfirmed || isProvenMix(event, result, signature?.publicKey));

    if (shouldDiscard) {
      resolvedEvent = discardResult(resolvedEvent, result);
      discardedTeamIds.push(result.teamId);
    } else if (result.isProvisional) {
      resolvedEvent = finalizeResult(resolvedEvent, result);
    }
  }
  if (discardedTeamIds.length === 0) return { event: resolvedEvent, discardedTeamIds };

  // A discarded result frees its `SIG` code, which may now pair with another result by key.
  const next = resolveJoinedResults(resolvedEvent);
  return { event: next.event, discardedTeamIds: [...discardedTeamIds, ...next.discardedTeamIds] };
}

function isCleanRescan(event: RaceEvent, { payload }: StoredResult): boolean {
  return event.discardedResults.some(
    (discarded) => discarded.payload === payload && !discarded.isRescanInterrupted,
  );
}

/** True if a part, or the failed signature, is known to belong to another team. */
function isProvenMix(event: RaceEvent, result: StoredResult, signerKey?: string): boolean {
  const signerTeamIds = event.keys
    .filter((key) => key.publicKey === signerKey)
    .map((key) => key.teamId);
  const hasForeignSigner = signerTeamIds.length > 0 && !signerTeamIds.includes(result.teamId);
  const hasForeignPart = event.results.some(
    (other) =>
      other.teamId !== result.teamId &&
      other.validSignatures.length > 0 &&
      other.parts.some((part) => includesPart(result.parts, part)),
  );
  return hasForeignSigner || hasForeignPart;
}

function discardResult(event: RaceEvent, { teamId, payload, parts }: StoredResult): RaceEvent {
  return {
    // Leftover parts of the same count could mix into the rescan.
    ...discardPendingParts(event, parts.length),
    results: event.results.filter((result) => result.payload !== payload),
    discardedResults: [
      ...event.discardedResults.filter((discarded) => discarded.teamId !== teamId),
      { teamId, payload, parts, isRescanInterrupted: false },
    ],
  };
}

function finalizeResult(event: RaceEvent, { teamId, payload }: StoredResult): RaceEvent {
  const results = clearChoice(event.results, teamId).map((result) =>
    result.payload === payload ? { ...result, isProvisional: false } : result,
  );
  return { ...event, results };
}
