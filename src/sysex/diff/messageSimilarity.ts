const HEADER_LENGTH = 12;
const BODY_SAMPLE_COUNT = 32;
const RELATED_SIMILARITY = 0.6;

/**
 * Estimates in constant time how alike two messages are, from 0 to 1, by comparing the header and a sample
 * of the body. Returns 0 when neither is plausibly a changed version of the other.
 */
export function estimateSimilarity(first: Uint8Array, second: Uint8Array): number {
  // F0 and F7 are excluded, because unrelated messages have them too.
  const endOffset = Math.min(first.length, second.length) - 1;
  const stride = Math.max(1, Math.ceil((endOffset - HEADER_LENGTH) / BODY_SAMPLE_COUNT)) | 1;
  const hasEqualLength = first.length === second.length;
  let sampleCount = 1;
  let equalCount = hasEqualLength ? 1 : 0;
  for (let offset = 1; offset < endOffset; offset += offset < HEADER_LENGTH ? 1 : stride) {
    sampleCount++;
    if (first[offset] === second[offset]) equalCount++;
  }
  const similarity = equalCount / sampleCount;
  const hasEqualManufacturer = first[1] === second[1];
  return similarity >= RELATED_SIMILARITY || (hasEqualLength && hasEqualManufacturer) ? similarity : 0;
}
