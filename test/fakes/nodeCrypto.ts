import { createHash, randomBytes, randomUUID } from 'node:crypto';

import type { CryptoService } from '../../src/services/types';

export const nodeCrypto: CryptoService = {
  computeSha256: async (text) => createHash('sha256').update(text).digest('hex'),
  createUuid: () => randomUUID(),
  createSecretKey: () => randomBytes(32).toString('hex'),
};
