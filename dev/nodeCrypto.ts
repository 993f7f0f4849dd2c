import { randomUUID } from 'node:crypto';
import type { CryptoService } from '@/src/transfer/CryptoService';
import { computeSha256 } from './fixtures/sha256';

export const nodeCrypto: CryptoService = {
  computeSha256: async (bytes) => computeSha256(bytes),
  createUuid: () => randomUUID(),
};

/** Ids count up from firstId, so that two runs of an operation give equal results. */
export function createCountingCrypto(firstId = 0): CryptoService {
  let nextId = firstId;
  return { ...nodeCrypto, createUuid: () => `00000000-0000-4000-8000-${String(nextId++).padStart(12, '0')}` };
}
