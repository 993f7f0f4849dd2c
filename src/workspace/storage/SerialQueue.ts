/** Runs asynchronous operations one at a time, in the order of the calls. */
export class SerialQueue {
  /** Count of the running operation and those that wait for it. */
  pendingCount = 0;
  private tail: Promise<unknown> = Promise.resolve();

  enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    this.pendingCount++;
    const result = this.tail.then(operation).finally(() => {
      this.pendingCount--;
    });
    this.tail = result.catch(() => undefined);
    return result;
  }
}
