import * as z from 'zod/mini';

import type { CryptoService } from '@/src/transfer/CryptoService';

import { StorageAccessError } from './errors';
import { parseJson } from './parseJson';
import { computeTextSha256 } from './textDigest';

export const STORAGE_VERSION = 1;
/** Both keys hold the same text, so that one unreadable value cannot hide all the others. */
export const MANIFEST_KEYS = ['manifest', 'manifest-copy'];

const versionSchema = z.object({ version: z.int() });

const manifestSchema = z.object({
  /** The number that the next written shard or document gets in its key. */
  nextKeyNumber: z.int(),
  /** Set from a reset until the unreferenced messages have become entries. */
  isRecoveryPending: z.boolean(),
  /** The keys of the workspace's documents and, in order, of its entry shards. */
  keys: z.array(z.string()),
  previous: z.nullable(z.object({ replacedAt: z.string(), entryCount: z.int(), keys: z.array(z.string()) })),
});
export type Manifest = z.infer<typeof manifestSchema>;

const envelopeSchema = z.object({
  version: z.literal(STORAGE_VERSION),
  content: z.unknown(),
  checksum: z.string(),
});

export const EMPTY_MANIFEST: Manifest = {
  nextKeyNumber: 0,
  isRecoveryPending: false,
  keys: [],
  previous: null,
};

export async function encodeManifest(content: Manifest, crypto: CryptoService): Promise<string> {
  const checksum = await computeTextSha256(crypto, JSON.stringify(content));
  return JSON.stringify({ version: STORAGE_VERSION, content, checksum });
}

/** Resolves to null for unreadable text, and rejects with StorageAccessError for a newer version. */
export async function decodeManifest(text: string, crypto: CryptoService): Promise<Manifest | null> {
  const version = parseJson(versionSchema, text)?.version ?? 0;
  if (version > STORAGE_VERSION) {
    throw new StorageAccessError(
      'newer_version',
      `Storage version must be at most ${STORAGE_VERSION}, found ${version}`,
    );
  }
  const envelope = parseJson(envelopeSchema, text);
  if (!envelope?.content) return null;
  if ((await computeTextSha256(crypto, JSON.stringify(envelope.content))) !== envelope.checksum) return null;
  return manifestSchema.safeParse(envelope.content).data ?? null;
}
