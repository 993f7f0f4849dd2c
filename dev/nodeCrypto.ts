import { createHash, randomUUID } from 'node:crypto';

import type { CryptoService } from '@/src/transfer/CryptoService';

export const nodeCrypto: CryptoService = {
  computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
  createUuid: () => randomUUID(),
};
