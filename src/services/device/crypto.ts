import { bytesToHex } from '@noble/curves/utils.js';
import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from 'expo-crypto';

import type { CryptoService } from '../types';

const SECRET_KEY_BYTE_LENGTH = 32;

export const deviceCrypto: CryptoService = {
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  createUuid: () => randomUUID(),
  createSecretKey: () => bytesToHex(getRandomValues(new Uint8Array(SECRET_KEY_BYTE_LENGTH))),
};
