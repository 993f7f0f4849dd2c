/** A computation that yields its completed fraction, 0 to 1, wherever its caller may pause or abandon it. */
export type Steps<Result> = Generator<number, Result, void>;

/** Runs the steps to completion without pausing. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
