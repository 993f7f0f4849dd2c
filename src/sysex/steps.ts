import type { Task } from './task';

/** A computation that yields its completed fraction, 0 to 1, wherever its caller may pause or abandon it. */
export type Steps<Result> = Generator<number, Result, void>;

/** Receives a completed fraction. A promise pauses the computation until it resolves. */
export type ReportFraction = (fraction: number) => Promise<void> | void;

const ITEMS_PER_STEP = 16;

/** Whether a loop over messages or dumps yields after the item at index. */
export function isStepEnd(index: number): boolean {
  return index % ITEMS_PER_STEP === ITEMS_PER_STEP - 1;
}

/** Like Array.map, for a caller that pauses between steps. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index++) {
    if (isStepEnd(index)) yield index / items.length;
    results.push(mapItem(items[index], index));
  }
  return results;
}

/** Runs the steps to completion without pausing. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

export async function runWithProgress<Result>(
  steps: Steps<Result>,
  reportFraction: ReportFraction,
): Promise<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    const pause = reportFraction(step.value);
    if (pause) await pause;
  }
}

/** Runs one phase of a computation, whose progress fills startFraction to endFraction. */
export function* scaleSteps<Result>(
  steps: Steps<Result>,
  startFraction: number,
  endFraction: number,
): Steps<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    yield startFraction + (endFraction - startFraction) * step.value;
  }
}

/** Runs the steps in the time slices of task. */
export function runInSlices<Result>(steps: Steps<Result>, task: Task): Promise<Result> {
  return runWithProgress(steps, (fraction) => task.reportProgress(fraction, 1));
}
