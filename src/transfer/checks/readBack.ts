import type { Inspection } from '@/src/sysex/inspection/inspection';
import { inspectMessages } from '@/src/sysex/inspection/inspectMessages';
import { findReadBackRequest, type ReadBackRequest } from '@/src/sysex/instruments/requests';
import { areSoundsEqual, getSound } from '@/src/sysex/patches/sounds';
import { joinDetails } from '@/src/sysex/quantities';
import { BLOCKING_TASK, type Task } from '@/src/sysex/task';
import { groupReceiptSteps } from '../receiptSteps';
import { getRememberedChannel } from '../requests/requestTargets';
import { buildItemContent } from '../review/itemContent';
import { loadReceiptItem, type ReviewLibrary } from '../review/libraryRequests';
import {
  buildPresetSteps,
  MAX_UNANSWERED_REQUEST_COUNT,
  type ReviewItem,
  type ReviewRequest,
  type ReviewStep,
} from '../review/reviewRequest';
import type { ReadBackResult, Receipt, ReceiptItem, SendChoice } from '../types';

/** A dump that was sent, and the request that reads it. */
interface ReadBackTarget {
  item: ReceiptItem;
  inspection: Inspection;
  dumpIndex: number;
  request: ReadBackRequest;
  /** The dump's patches that nothing later in the transfer replaced. */
  patchIndexes: number[];
}

export interface ReadBackScope {
  targets: readonly ReadBackTarget[];
  /** Count of all patches that were sent, whether or not they can be read. */
  sentPatchCount: number;
}

interface SentPatch {
  target: ReadBackTarget | null;
  patchIndex: number;
  destinationId: string;
  isInEditBuffer: boolean;
}

type PatchStatus = ReadBackResult['problems'][number]['status'] | 'matched';

/** Finds what the instruments should hold after the accepted steps of a transfer, and how to request it. */
export async function loadReadBackScope(
  library: ReviewLibrary,
  receipt: Receipt,
  task: Task = BLOCKING_TASK,
): Promise<ReadBackScope> {
  const patchesByLocation = new Map<string, SentPatch>();
  let sentPatchCount = 0;
  for (const [itemIndex, item] of groupReceiptSteps(receipt).entries()) {
    await task.reportProgress(itemIndex, receipt.items.length);
    const acceptedSteps = item.steps.filter((step) => step.osResult === 'accepted');
    const reviewItem = acceptedSteps.length > 0 ? await loadReceiptItem(library, item) : null;
    if (!reviewItem) continue;
    const { destinationId } = item;
    const steps = buildItemContent(reviewItem, item.options).steps.slice(0, acceptedSteps.length);
    const sysexSteps = steps.filter((step) => step.kind === 'sysex');
    const inspection = inspectMessages(sysexSteps.map((step) => step.bytes));
    sentPatchCount += inspection.patches.length;

    inspection.dumps.forEach(({ startIndex, missingBlocks, firstPatchIndex, patchCount }, dumpIndex) => {
      // A volca answers no DX7 request, and a request cannot name the bank that a selector message chose.
      const isReadable =
        !item.options.forVolca && sysexSteps[startIndex].startsDump && missingBlocks.length === 0;
      const request = isReadable ? findReadBackRequest(inspection, dumpIndex) : null;
      const target = request && { item, inspection, dumpIndex, request, patchIndexes: [] };
      for (let patchIndex = firstPatchIndex; patchIndex < firstPatchIndex + patchCount; patchIndex++) {
        const { soundType, slot, capabilities } = inspection.patches[patchIndex];
        const location = JSON.stringify([
          destinationId,
          inspection.messages[startIndex].deviceChannel,
          soundType,
          slot,
        ]);
        const isInEditBuffer = slot === null;
        patchesByLocation.set(location, {
          target: capabilities.canCompare ? target : null,
          patchIndex,
          destinationId,
          isInEditBuffer,
        });
      }
    });

    if (steps.some((step) => step.kind === 'program-change')) {
      for (const [location, patch] of patchesByLocation) {
        if (patch.isInEditBuffer && patch.destinationId === destinationId) patchesByLocation.delete(location);
      }
    }
  }

  // Edit buffers are read first, because a request for a stored slot may start with a Program Change.
  const patches = [...patchesByLocation.values()];
  const targets = new Set<ReadBackTarget>();
  for (const isInEditBuffer of [true, false]) {
    for (const patch of patches) {
      if (!patch.target || patch.isInEditBuffer !== isInEditBuffer) continue;
      patch.target.patchIndexes.push(patch.patchIndex);
      targets.add(patch.target);
    }
  }
  return { targets: [...targets], sentPatchCount };
}

function comparePatch(
  { inspection, dumpIndex }: ReadBackTarget,
  patchIndex: number,
  reply: Inspection,
): PatchStatus {
  if (reply.messages.length === 0) return 'no-reply';
  const replyIndex = patchIndex - inspection.dumps[dumpIndex].firstPatchIndex;
  const sentSound = getSound(inspection, patchIndex);
  const receivedSound = replyIndex < reply.patches.length ? getSound(reply, replyIndex) : null;
  if (!sentSound || !receivedSound) return 'damaged';
  const hasSameName = reply.patches[replyIndex].name === inspection.patches[patchIndex].name;
  if (hasSameName && areSoundsEqual(sentSound, receivedSound)) return 'matched';
  return reply.messages.some((message) => message.warnings.length > 0) ? 'damaged' : 'different';
}

function compareReplies(
  sentPatchCount: number,
  repliesByTarget: ReadonlyMap<ReadBackTarget, readonly Uint8Array[]>,
  checkedAt: string,
): ReadBackResult {
  const result: ReadBackResult = { checkedAt, matchedCount: 0, uncheckedCount: sentPatchCount, problems: [] };
  for (const [target, messages] of repliesByTarget) {
    const reply = inspectMessages(messages);
    for (const patchIndex of target.patchIndexes) {
      const { model, slot, slotLabel, name } = target.inspection.patches[patchIndex];
      const status = comparePatch(target, patchIndex, reply);
      const label = joinDetails([model, slot === null ? 'edit buffer' : slotLabel, name]);
      result.uncheckedCount--;
      if (status === 'matched') result.matchedCount++;
      else result.problems.push({ label, status });
    }
  }
  return result;
}

/** A Circuit patch holds no channel, but the Program Change that selects it needs one. */
function getRequestChannel(
  { item, inspection, dumpIndex, request }: ReadBackTarget,
  choices: readonly SendChoice[],
): number {
  const { deviceChannel } = inspection.messages[inspection.dumps[dumpIndex].startIndex];
  return deviceChannel === null
    ? getRememberedChannel(choices, request.preset, item.destinationId)
    : request.parameters.channel;
}

/** onResult is not called when the transfer ends before any patch was checked. */
export function createReadBackRequest(
  title: string,
  { targets, sentPatchCount }: ReadBackScope,
  choices: readonly SendChoice[],
  onResult: (result: ReadBackResult) => Promise<void> | void,
): ReviewRequest {
  const groups: { item: ReceiptItem; steps: ReviewStep[]; stepTargets: ReadBackTarget[] }[] = [];
  for (const target of targets) {
    if (groups.at(-1)?.item !== target.item) groups.push({ item: target.item, steps: [], stepTargets: [] });
    const group = groups[groups.length - 1];
    const parameters = { ...target.request.parameters, channel: getRequestChannel(target, choices) };
    for (const step of buildPresetSteps(target.request.preset, parameters)) {
      group.steps.push(step);
      group.stepTargets.push(target);
    }
  }

  const repliesByTarget = new Map<ReadBackTarget, Uint8Array[]>();
  return {
    title: `Read back: ${title}`,
    items: groups.map(({ item, steps }): ReviewItem => ({
      name: item.name,
      steps,
      destinationId: item.destinationId,
      options: { deviceChannel: item.options.deviceChannel },
      hasFixedBytes: true,
    })),
    maxUnansweredStepCount: MAX_UNANSWERED_REQUEST_COUNT,
    isDiagnostic: true,
    onReply({ itemIndex, itemStepIndex, messages, isInterrupted }) {
      const target = groups[itemIndex].stepTargets[itemStepIndex];
      const earlierMessages = repliesByTarget.get(target) ?? [];
      if (isInterrupted) repliesByTarget.delete(target);
      else repliesByTarget.set(target, [...earlierMessages, ...messages.map((message) => message.bytes)]);
    },
    async onFinish({ endedAt }) {
      if (repliesByTarget.size > 0) await onResult(compareReplies(sentPatchCount, repliesByTarget, endedAt));
    },
  };
}
