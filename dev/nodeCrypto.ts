import { createHash, randomUUID } from 'node:crypto';
import type { CryptoService } from '@/src/transfer/CryptoService';

export const nodeCrypto: CryptoService = {
  computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
  createUuid: () => randomUUID(),
};

/** Ids count up from firstId, so that two runs of an operation give equal results. */
export function createCountingCrypto(firstId = 0): CryptoService {
  let nextId = firstId;
  return { ...nodeCrypto, createUuid: () => `00000000-0000-4000-8000-${String(nextId++).padStart(12, '0')}` };
}
