import { EventIndex } from './eventIndex';
import { discardPendingParts, includesPart, type RaceEvent, type StoredResult } from './raceEvent';

interface Resolution {
  event: RaceEvent;
  discardedTeamIds: string[];
}

type Decision = 'finalize' | 'discard' | 'remove';

/**
 * Decides each joined result that the codes on file can decide.
 *
 * Only a first part names its team, so a failure can be a mix of two teams' parts. A failed
 * result is discarded, and becomes "Altered" only when rescans give the same payload again.
 */
export function resolveJoinedResults(
  event: RaceEvent,
  discardedTeamIds: string[] = [],
): Resolution {
  const index = new EventIndex(event);
  for (const result of event.results.filter(({ parts }) => parts.length > 0)) {
    const decision = decideResult(event, index, result);
    if (!decision) continue;
    // One at a time: removing a result unpairs its `SIG` code, which may then pair with another.
    return resolveJoinedResults(
      applyDecision(event, result, decision),
      decision === 'discard' ? [...discardedTeamIds, result.teamId] : discardedTeamIds,
    );
  }
  return { event, discardedTeamIds };
}

function decideResult(event: RaceEvent, index: EventIndex, result: StoredResult): Decision | null {
  if (result.validSignatures.length > 0) return result.isProvisional ? 'finalize' : null;

  // A part that belongs to a verified result proves that this one is a mix.
  const partOwners = event.results.filter(
    ({ validSignatures, parts }) =>
      validSignatures.length > 0 && parts.some((part) => includesPart(result.parts, part)),
  );
  if (partOwners.some(({ teamId }) => teamId === result.teamId)) return 'remove';
  if (partOwners.length > 0) return 'discard';

  const { status, signature } = index.getVerdict(result);
  if (status !== 'altered' || !result.isProvisional) return null;
  const signerKeys = event.keys.filter((key) => key.publicKey === signature?.publicKey);
  const isForeignSigner =
    signerKeys.length > 0 && signerKeys.every(({ teamId }) => teamId !== result.teamId);
  // A phone that stays in view can repeat a mix, but only by supplying its part before part 1.
  const isReadInOrder = result.parts.every((part, partIndex) => part.partNumber === partIndex + 1);
  const isConfirmed = getFailureCount(event, result) >= (isReadInOrder ? 1 : 2);
  return isConfirmed && !isForeignSigner ? 'finalize' : 'discard';
}

function applyDecision(event: RaceEvent, result: StoredResult, decision: Decision): RaceEvent {
  const otherResults = event.results.filter((other) => other !== result);
  if (decision === 'remove') return { ...event, results: otherResults };
  if (decision === 'finalize') {
    const finalResult = { ...result, isProvisional: false };
    return {
      ...event,
      results: event.results.map((other) => (other === result ? finalResult : other)),
    };
  }
  const { teamId, payload, parts, readAt } = result;
  return {
    // Pending parts of the same count could mix into the rescan.
    ...discardPendingParts(event, parts.length),
    results: otherResults,
    discardedResults: [
      ...event.discardedResults.filter((discarded) => discarded.teamId !== teamId),
      { teamId, payload, parts, readAt, failureCount: getFailureCount(event, result) + 1 },
    ],
  };
}

function getFailureCount(event: RaceEvent, { payload }: StoredResult): number {
  return (
    event.discardedResults.find((discarded) => discarded.payload === payload)?.failureCount ?? 0
  );
}
