import type { Receipt, ReceiptItem, ReceiptStep } from './types';

export interface ReceiptItemWithSteps extends ReceiptItem {
  steps: ReceiptStep[];
}

/** Returns the items that have steps, each with its own. */
export function groupReceiptSteps(receipt: Receipt): ReceiptItemWithSteps[] {
  const items = receipt.items.map((item): ReceiptItemWithSteps => ({ ...item, steps: [] }));
  for (const step of receipt.steps) items.at(step.itemIndex)?.steps.push(step);
  return items.filter((item) => item.steps.length > 0);
}

/** Returns the index of the step that starts the first incomplete dump, or null if the rest cannot be sent. */
export function findResumeStepIndex({ steps, items }: Receipt): number | null {
  let stepIndex = steps.findIndex((step) => step.osResult !== 'accepted');
  if (stepIndex < 0) return null;
  if (items.slice(steps[stepIndex].itemIndex).some((item) => item.source === null)) return null;
  while (stepIndex > 0 && !steps[stepIndex].startsDump) stepIndex--;
  return stepIndex;
}
