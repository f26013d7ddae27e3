import type { ComputeSha256 } from './resultPayload';
import { verifySignature, type SignatureCode } from './verificationCodes';

/**
 * True if `payload` has the checksum that `signatureCode` signs, and the signature is valid.
 * The caller compares `signatureCode.publicKey` with the key that was read at check-in.
 */
export async function verifyResult(
  payload: string,
  signatureCode: SignatureCode,
  computeSha256: ComputeSha256,
): Promise<boolean> {
  const prefix = payload.slice(0, payload.lastIndexOf('**') + '**'.length);
  const checksum = await computeSha256(prefix + signatureCode.deviceSession);
  return (
    payload === `${prefix}${checksum}##` &&
    checksum === signatureCode.checksum &&
    verifySignature(signatureCode)
  );
}
