import { TaskCancelledError } from '@/src/sysex/task';
import { createTask } from '../createTask';

function createStepClock() {
  const clock = { nowMs: 0, getMonotonicMs: () => clock.nowMs, yieldToEventLoop: jest.fn(async () => {}) };
  return clock;
}

it('yields and reports progress only at the end of a time slice', async () => {
  const clock = createStepClock();
  const onProgress = jest.fn();
  const task = createTask(clock, onProgress);
  expect(task.reportProgress(1, 4)).toBeUndefined();
  clock.nowMs = 100;
  await task.reportProgress(2, 4);
  expect(task.reportProgress(3, 4)).toBeUndefined();
  expect(onProgress.mock.calls).toEqual([[0.5]]);
  expect(clock.yieldToEventLoop).toHaveBeenCalledTimes(1);
});

it('rejects when it is cancelled during a yield', async () => {
  const clock = createStepClock();
  const task = createTask(clock);
  clock.nowMs = 100;
  const nextSlice = task.reportProgress(1, 2);
  task.cancel();
  await expect(nextSlice).rejects.toThrow(TaskCancelledError);
});
