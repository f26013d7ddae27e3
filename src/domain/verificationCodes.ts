import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToHex, hexToBytes } from '@noble/curves/utils.js';

import { escapeField, unescapeField } from './escaping';

export interface PublicKeyCode {
  teamId: string;
  publicKey: string;
}

export interface SignatureCode {
  checksum: string;
  deviceSession: string;
  publicKey: string;
  clockFlags: string;
  signature: string;
}

interface SignatureInput extends Omit<SignatureCode, 'publicKey' | 'signature'> {
  secretKey: string;
}

const PUBLIC_KEY_PATTERN = /^##KEY\*\*([^*]+)\*\*([0-9a-f]{64})##$/;
const SIGNATURE_PATTERN =
  /^##SIG\*\*([0-9a-f]{64})\*\*([^*]+)\*\*([0-9a-f]{64})\*\*([^*]+)\*\*([0-9a-f]{128})##$/;
const CLOCK_FLAGS_PATTERN = /^(OK|(R\d+|RF|CF)(,(R\d+|RF|CF))*)$/;

/** `secretKey` is 64 hex digits. */
export function buildPublicKeyCode(teamId: string, secretKey: string): string {
  return `##KEY**${escapeField(teamId)}**${derivePublicKey(secretKey)}##`;
}

export function parsePublicKeyCode(text: string): PublicKeyCode | null {
  const [, escapedId, publicKey = ''] = PUBLIC_KEY_PATTERN.exec(text) ?? [];
  const teamId = escapedId ? unescapeField(escapedId) : null;
  return teamId === null ? null : { teamId, publicKey };
}

export function buildSignatureCode({ secretKey, ...fields }: SignatureInput): string {
  const signedText = buildSignedText({ ...fields, publicKey: derivePublicKey(secretKey) });
  const signature = ed25519.sign(new TextEncoder().encode(signedText), hexToBytes(secretKey));
  return `${signedText}${bytesToHex(signature)}##`;
}

/** Returns null if `text` is not a well-formed `SIG` code. Does not verify the signature. */
export function parseSignatureCode(text: string): SignatureCode | null {
  const [, checksum = '', deviceSession = '', publicKey = '', clockFlags = '', signature = ''] =
    SIGNATURE_PATTERN.exec(text) ?? [];
  if (!CLOCK_FLAGS_PATTERN.test(clockFlags)) return null;
  return { checksum, deviceSession, publicKey, clockFlags, signature };
}

/** Checks the signature against the code's own public key. */
export function verifySignature(code: SignatureCode): boolean {
  const message = new TextEncoder().encode(buildSignedText(code));
  // RFC 8032 rules: the default ZIP 215 rules accept small-order keys, which anyone can sign for.
  return ed25519.verify(hexToBytes(code.signature), message, hexToBytes(code.publicKey), {
    zip215: false,
  });
}

function buildSignedText(code: Omit<SignatureCode, 'signature'>): string {
  return `##SIG**${code.checksum}**${code.deviceSession}**${code.publicKey}**${code.clockFlags}**`;
}

function derivePublicKey(secretKey: string): string {
  return bytesToHex(ed25519.getPublicKey(hexToBytes(secretKey)));
}
