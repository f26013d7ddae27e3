import { createHash, createPublicKey, verify } from 'node:crypto';

/** Decodes and verifies a result as docs/code-formats.md describes, with no code from src/. */
export function verifyWithReference(codeTexts: string[], signatureCode: string) {
  const payload = codeTexts.map((text) => text.replace(/^##RES\d+\/\d+\*\*/, '')).join('');
  const [, teamId, teamName, finishedAt, passageField, checksum] = splitFields(payload);
  const [, signedChecksum, deviceSession, publicKey, clockFlags, signature] =
    splitFields(signatureCode);
  const digest = createHash('sha256')
    .update(removeLastField(payload) + deviceSession)
    .digest('hex');
  const key = createPublicKey({
    format: 'jwk',
    key: { kty: 'OKP', crv: 'Ed25519', x: Buffer.from(publicKey, 'hex').toString('base64url') },
  });
  const signedText = Buffer.from(removeLastField(signatureCode));

  return {
    teamId: decodeURIComponent(teamId),
    teamName: decodeURIComponent(teamName),
    finishedAt: Number(finishedAt),
    passages: passageField
      .split(';')
      .filter(Boolean)
      .map((entry) => entry.split('|'))
      .map(([pcId, readAt]) => ({ pcId: decodeURIComponent(pcId), readAt: Number(readAt) })),
    publicKey,
    clockFlags,
    isChecksumValid: digest === checksum && checksum === signedChecksum,
    isSignatureValid: verify(null, signedText, key, Buffer.from(signature, 'hex')),
  };
}

function splitFields(code: string) {
  return code.slice(2, -2).split('**');
}

function removeLastField(code: string) {
  return code.slice(0, code.lastIndexOf('**') + 2);
}
