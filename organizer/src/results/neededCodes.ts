import type { SignatureCode } from '../../../src/domain/verificationCodes';

import { EventIndex } from './eventIndex';
import { sharesFirstPart, type RaceEvent } from './raceEvent';

/** The teams whose parts were discarded and have not been read again. */
export function listRescanTeamIds({ discardedResults, results }: RaceEvent): string[] {
  return discardedResults
    .filter(
      (discarded) =>
        !results.some(
          (result) =>
            result.teamId === discarded.teamId &&
            (result.readAt > discarded.readAt || sharesFirstPart(result, discarded)),
        ),
    )
    .map(({ teamId }) => teamId);
}

/** The `SIG` codes that pair with no result, by checksum or by key. */
export function listUnpairedSignatures(event: RaceEvent): SignatureCode[] {
  const index = new EventIndex(event);
  const pairedChecksums = new Set(
    event.results.flatMap((result) => [
      result.checksum,
      index.getVerdict(result).signature?.checksum,
    ]),
  );
  return event.signatures.filter(({ checksum }) => !pairedChecksums.has(checksum));
}
