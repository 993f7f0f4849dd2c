interface QueuedTimer {
  dueMs: number;
  callback: () => void;
}

/** Pending timers ordered by due time, then by creation. */
export class TimerQueue {
  private readonly timers: QueuedTimer[] = [];

  get size(): number {
    return this.timers.length;
  }

  add(timer: QueuedTimer): void {
    let index = this.timers.length;
    while (index > 0 && this.timers[index - 1].dueMs > timer.dueMs) index--;
    this.timers.splice(index, 0, timer);
  }

  remove(timer: QueuedTimer): void {
    const index = this.timers.indexOf(timer);
    if (index >= 0) this.timers.splice(index, 1);
  }

  peek(): QueuedTimer | undefined {
    return this.timers[0];
  }
}
