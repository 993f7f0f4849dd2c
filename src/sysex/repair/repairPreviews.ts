import type { Inspection } from '../inspection/inspection';
import { inspectInSlices } from '../inspection/inspectMessages';
import { summarizeInSteps } from '../inspection/summarizeMessages';
import type { SysexSummary } from '../inspection/summary';
import { runInSlices } from '../steps';
import { createSubtask, type Task } from '../task';
import { listRepairsInSteps, type Repair } from './repairs';

/** A repair, with the facts about the entry that it would create. */
export interface RepairPreview extends Repair {
  inspection: Inspection;
  summary: SysexSummary;
}

export async function previewRepairs(
  messageBytes: readonly Uint8Array[],
  task: Task,
): Promise<RepairPreview[]> {
  const repairs = await runInSlices(listRepairsInSteps(messageBytes), createSubtask(task, 0, 0.5));
  const previewsTask = createSubtask(task, 0.5, 1);
  const previews: RepairPreview[] = [];
  for (const [index, repair] of repairs.entries()) {
    const repairTask = createSubtask(previewsTask, index / repairs.length, (index + 1) / repairs.length);
    const inspection = await inspectInSlices(repair.messages, createSubtask(repairTask, 0, 0.7));
    const summary = await runInSlices(
      summarizeInSteps(inspection.messages),
      createSubtask(repairTask, 0.7, 1),
    );
    previews.push({ ...repair, inspection, summary });
  }
  return previews;
}
