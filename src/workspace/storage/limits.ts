// Lengths count UTF-16 code units. Readers depend on none of these values.

/** A code unit takes at most 3 bytes in UTF-8, so a part stays below 1 MB. */
export const MAX_PART_LENGTH = 320_000;
/** Leaves room for the manifest keys in a batch of 500. */
export const MAX_BATCH_KEY_COUNT = 490;
export const MAX_BATCH_LENGTH = 8_000_000;
export const TARGET_PACK_LENGTH = 256 * 1024;
/** Bounds the bytes that one edit rewrites. */
export const MAX_SHARD_LENGTH = 60_000;
