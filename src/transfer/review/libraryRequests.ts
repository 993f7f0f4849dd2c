import type { Gap } from '@/src/sysex/descriptors/descriptor';
import { BLOCKING_TASK, type Task } from '@/src/sysex/task';
import { findResumeStepIndex } from '../receiptSteps';
import type { ItemSource, ProgramChange, Receipt, ReceiptItem } from '../types';
import type { ReviewItem, ReviewRequest, ReviewStep } from './reviewRequest';

const PROGRAM_CHANGE_GAP: Gap = { ms: 100, source: 'suggested' };

/** What a link to Review identifies. It has no field that could start a transfer. */
export type LibraryTarget =
  { entryId: string; patchIndex?: number } | { setId: string } | { receiptId: string };

interface LibrarySendSet {
  name: string;
  defaultDestinationId: string | null;
  items: readonly {
    entryId: string;
    destinationId: string | null;
    deviceChannel: number | null;
    programChange: ProgramChange | null;
  }[];
}

/** The part of the workspace from which reviews are built. */
export interface ReviewLibrary {
  getEntry(
    entryId: string,
  ): { name: string; summary: { patchCount: number; patchNames: string } } | undefined;
  getSendSet(setId: string): LibrarySendSet | undefined;
  loadMessages(entryId: string): Promise<readonly { bytes: Uint8Array; pauseAfterMs: number | null }[]>;
  loadReceipt(receiptId: string): Promise<Receipt | null>;
}

/** `unavailable` has a title and an explanation for users. */
export type RequestResult = { request: ReviewRequest } | { unavailable: { title: string; text: string } };

function createUnavailableResult(title: string, text: string): RequestResult {
  return { unavailable: { title, text } };
}

async function loadItem(
  library: ReviewLibrary,
  source: ItemSource,
  fields: Omit<ReviewItem, 'steps' | 'source'>,
): Promise<ReviewItem> {
  const emptyItem = { ...fields, source, steps: [] };
  if (!library.getEntry(source.entryId)) {
    return {
      ...emptyItem,
      problem: fields.problem ?? `“${fields.name}” is no longer in the library, so it cannot be sent.`,
    };
  }
  try {
    const messages = await library.loadMessages(source.entryId);
    const steps = messages.map(({ bytes, pauseAfterMs }): ReviewStep => ({
      kind: 'sysex',
      bytes,
      pauseAfterMs,
    }));
    if (source.programChange)
      steps.push({ kind: 'program-change', ...source.programChange, gap: PROGRAM_CHANGE_GAP });
    return { ...emptyItem, steps };
  } catch {
    return { ...emptyItem, problem: `“${fields.name}” could not be read from storage.` };
  }
}

/** Builds a receipt's item again with the same destination and options, or returns null if it has no source. */
export async function loadReceiptItem(library: ReviewLibrary, item: ReceiptItem): Promise<ReviewItem | null> {
  const { source, name, destinationId, options, skippedStepCount } = item;
  return source && loadItem(library, source, { name, destinationId, options, skippedStepCount });
}

async function loadEntryRequest(
  library: ReviewLibrary,
  entryId: string,
  patchIndex: number | null,
): Promise<RequestResult> {
  const entry = library.getEntry(entryId);
  if (!entry)
    return createUnavailableResult('Entry not found', 'It may have been deleted. Nothing was sent.');
  let { name } = entry;
  if (patchIndex !== null) {
    if (!Number.isInteger(patchIndex) || patchIndex < 0 || patchIndex >= entry.summary.patchCount) {
      return createUnavailableResult('Patch not found', `“${name}” has no such patch. Nothing was sent.`);
    }
    name = entry.summary.patchNames.split('\n')[patchIndex].trim() || `${name}, patch ${patchIndex + 1}`;
  }
  const item = await loadItem(library, { entryId, patchIndex, programChange: null }, { name });
  return { request: { title: name, items: [item] } };
}

async function loadSendSetRequest(library: ReviewLibrary, setId: string, task: Task): Promise<RequestResult> {
  const sendSet = library.getSendSet(setId);
  if (!sendSet)
    return createUnavailableResult('Send set not found', 'It may have been deleted. Nothing was sent.');
  if (sendSet.items.length === 0) {
    return createUnavailableResult(
      'This send set is empty',
      `Add entries to “${sendSet.name}”, then review it.`,
    );
  }
  const items: ReviewItem[] = [];
  for (const { entryId, destinationId, deviceChannel, programChange } of sendSet.items) {
    const entry = library.getEntry(entryId);
    const fields = {
      name: entry?.name ?? 'Deleted entry',
      problem: entry
        ? undefined
        : `Item ${items.length + 1} is no longer in the library. Remove it from the set.`,
      destinationId: destinationId ?? sendSet.defaultDestinationId,
      options: deviceChannel === null ? {} : { deviceChannel },
    };
    items.push(await loadItem(library, { entryId, patchIndex: null, programChange }, fields));
    await task.reportProgress(items.length, sendSet.items.length);
  }
  return { request: { title: sendSet.name, items, requiresChosenDestinations: true } };
}

async function loadRemainderRequest(
  library: ReviewLibrary,
  receiptId: string,
  task: Task,
): Promise<RequestResult> {
  const receipt = await library.loadReceipt(receiptId);
  if (!receipt) return createUnavailableResult('Receipt not found', 'Only the latest 200 receipts are kept.');
  const stepIndex = findResumeStepIndex(receipt);
  if (stepIndex === null) {
    return createUnavailableResult(
      'Nothing left to send',
      'This receipt lists no library entry that is unsent.',
    );
  }
  const { itemIndex } = receipt.steps[stepIndex];
  const sentStepCount = stepIndex - receipt.steps.findIndex((step) => step.itemIndex === itemIndex);
  const items: ReviewItem[] = [];
  for (const receiptItem of receipt.items.slice(itemIndex)) {
    const skippedStepCount = receiptItem.skippedStepCount + (items.length === 0 ? sentStepCount : 0);
    const item = await loadReceiptItem(library, { ...receiptItem, skippedStepCount });
    if (item) items.push(item);
    await task.reportProgress(items.length, receipt.items.length - itemIndex);
  }
  return { request: { title: receipt.title, items } };
}

export function loadLibraryRequest(
  library: ReviewLibrary,
  target: LibraryTarget,
  task: Task = BLOCKING_TASK,
): Promise<RequestResult> {
  if ('entryId' in target) return loadEntryRequest(library, target.entryId, target.patchIndex ?? null);
  if ('setId' in target) return loadSendSetRequest(library, target.setId, task);
  return loadRemainderRequest(library, target.receiptId, task);
}
