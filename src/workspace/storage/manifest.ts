import * as z from 'zod/mini';
import type { CryptoService } from '@/src/transfer/CryptoService';
import { StorageAccessError } from './errors';
import { parseJson } from './parseJson';
import { computeTextSha256 } from './textDigest';

const STORAGE_VERSION = 1;
/** Both keys hold the same text, so that one unreadable value cannot hide all the others. */
export const MANIFEST_KEYS = ['manifest', 'manifest-copy'];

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
  version: z.int(),
  content: z.optional(z.unknown()),
  checksum: z.optional(z.unknown()),
});

export const EMPTY_MANIFEST: Manifest = {
  nextKeyNumber: 0,
  isRecoveryPending: false,
  keys: [],
  previous: null,
};

function computeChecksum(content: unknown, crypto: CryptoService): Promise<string> {
  return computeTextSha256(crypto, JSON.stringify({ version: STORAGE_VERSION, content }));
}

export async function encodeManifest(content: Manifest, crypto: CryptoService): Promise<string> {
  return JSON.stringify({
    version: STORAGE_VERSION,
    content,
    checksum: await computeChecksum(content, crypto),
  });
}

/** Resolves to null for unreadable text, and rejects with StorageAccessError for a newer version. */
export async function decodeManifest(text: string, crypto: CryptoService): Promise<Manifest | null> {
  const envelope = parseJson(envelopeSchema, text);
  if (!envelope) return null;
  const { version, content, checksum } = envelope;
  // The checksum covers the version, so a match proves that any other value of that field is damage.
  const isWrittenByThisVersion = checksum === (await computeChecksum(content, crypto));
  if (version > STORAGE_VERSION && !isWrittenByThisVersion) {
    throw new StorageAccessError(
      'newer_version',
      `Storage version must be at most ${STORAGE_VERSION}, found ${version}`,
    );
  }
  if (version !== STORAGE_VERSION || !isWrittenByThisVersion) return null;
  return manifestSchema.safeParse(content).data ?? null;
}
