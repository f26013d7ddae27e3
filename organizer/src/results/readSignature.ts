import { verifyResult } from '../../../src/domain/resultVerification';
import type { SignatureCode } from '../../../src/domain/verificationCodes';

import { EventIndex } from './eventIndex';
import { isSameSignatureCode, type RaceEvent, type StoredResult } from './raceEvent';
import type { ReadTransition, ReadOutcome } from './readOutcome';
import { computeSha256 } from './sha256';

/** Stores the code even if it pairs with nothing, because its result may follow. */
export async function readSignature(
  event: RaceEvent,
  signature: SignatureCode,
): Promise<ReadTransition> {
  if (event.signatures.some((stored) => isSameSignatureCode(stored, signature))) {
    return { event, outcome: findOutcome(event, signature, 'repeated') };
  }
  const results = await Promise.all(
    event.results.map((result) =>
      result.checksum === signature.checksum ? attachSignature(result, signature) : result,
    ),
  );
  const updatedEvent = { ...event, results, signatures: [...event.signatures, signature] };
  return { event: updatedEvent, outcome: findOutcome(updatedEvent, signature, 'accepted') };
}

/** Adds `signature` to the result's `validSignatures` if it verifies. */
export async function attachSignature(
  result: StoredResult,
  signature: SignatureCode,
): Promise<StoredResult> {
  const isValid = await verifyResult(result.payload, signature, computeSha256);
  return isValid ? { ...result, validSignatures: [...result.validSignatures, signature] } : result;
}

function findOutcome(
  event: RaceEvent,
  signature: SignatureCode,
  kind: 'accepted' | 'repeated',
): ReadOutcome {
  const index = new EventIndex(event);
  const pairedResults = event.results.filter((result) =>
    isSameSignatureCode(index.getVerdict(result).signature, signature),
  );
  const paired =
    pairedResults.find((result) => result.validSignatures.length > 0) ?? pairedResults[0];
  if (paired) return { kind, teamId: paired.teamId };

  const resultWithSameChecksum = event.results.find(
    (result) => result.checksum === signature.checksum,
  );
  return resultWithSameChecksum
    ? { kind: 'signatureIgnored', teamId: resultWithSameChecksum.teamId }
    : { kind: 'signatureUnpaired' };
}
