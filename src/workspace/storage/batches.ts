interface BatchLimits<Item> {
  maxCount?: number;
  maxSize: number;
  getSize(item: Item): number;
}

/** Splits items into consecutive batches within the limits. An item larger than maxSize is a batch of its own. */
export function splitIntoBatches<Item>(items: Iterable<Item>, limits: BatchLimits<Item>): Item[][] {
  const batches: Item[][] = [];
  let batch: Item[] = [];
  let batchSize = 0;
  for (const item of items) {
    const size = limits.getSize(item);
    if (batch.length === 0 || batch.length === limits.maxCount || batchSize + size > limits.maxSize) {
      batch = [];
      batchSize = 0;
      batches.push(batch);
    }
    batch.push(item);
    batchSize += size;
  }
  return batches;
}
