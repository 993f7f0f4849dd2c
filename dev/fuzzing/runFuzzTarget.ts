import { createRandomIntegers } from '../fixtures/bytes';
import { mutateBytes } from './mutateBytes';

export interface FuzzTarget {
  name: string;
  /** Returns the valid files that are mutated. */
  createSeeds(): Uint8Array[] | Promise<Uint8Array[]>;
  /** Reads one input and may name its outcome. It rejects only for a fault in the reader. */
  readInput(bytes: Uint8Array): Promise<string | void>;
}

interface FuzzOptions {
  runCount: number;
  /** The run index alone determines the input, so a failure repeats from its index. */
  firstRunIndex?: number;
  onRunStart?(runIndex: number): void;
}

const MAX_MUTATION_COUNT = 4;

/** Resolves to the count of runs per outcome, or rejects at the first fault. */
export async function runFuzzTarget(target: FuzzTarget, options: FuzzOptions): Promise<Map<string, number>> {
  const { runCount, firstRunIndex = 0, onRunStart } = options;
  const seeds = await target.createSeeds();
  const outcomeCounts = new Map<string, number>();
  for (let runIndex = firstRunIndex; runIndex < firstRunIndex + runCount; runIndex++) {
    onRunStart?.(runIndex);
    const getRandomInteger = createRandomIntegers(runIndex);
    let bytes = seeds[runIndex % seeds.length];
    for (
      let remainingCount = getRandomInteger(MAX_MUTATION_COUNT - 1);
      remainingCount >= 0;
      remainingCount--
    ) {
      bytes = mutateBytes(bytes, getRandomInteger);
    }
    try {
      const outcome = (await target.readInput(bytes)) ?? 'read';
      outcomeCounts.set(outcome, (outcomeCounts.get(outcome) ?? 0) + 1);
    } catch (cause) {
      throw new Error(`Fuzz target ${target.name} failed at runIndex=${runIndex}`, { cause });
    }
  }
  return outcomeCounts;
}
