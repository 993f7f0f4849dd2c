import type { RecognizedMessage } from '../descriptors/descriptor';
import { expandSeries, readSeriesNames, type PatchSeries } from '../descriptors/patchSeries';
import { getFramingProblem } from '../framing/framingProblem';
import { formatPatchSlot, getPatchMessageIndex } from '../patches/patchData';
import { getModel, getRecognition, recognizeCheckedMessage, type CheckedMessage } from '../registry';
import { isStepEnd, runSteps, scaleSteps, type Steps } from '../steps';
import { getChecksumResult, verifyChecksums } from './checksums';
import { outlineDump } from './dumps';
import { findByteCountMismatch, hasWrongLength } from './lengthChecks';
import type { ChecksumResult, SysexSummary, VoiceRun } from './summary';

/** Increment it whenever a summary or a sound fingerprint of the same bytes can change: stored ones are rebuilt. */
export const RECOGNIZER_VERSION = 2;

/** An entry reports the highest-ranking result among its messages. */
const CHECKSUM_RANKS: Record<ChecksumResult, number> = { none: 0, valid: 1, unknown: 2, invalid: 3 };

/** Returns a message of the model with the most bytes; unknown messages count as one model. */
function findDominantMessage(messages: readonly RecognizedMessage[]): RecognizedMessage | undefined {
  const byteCounts = new Map<string | null, number>();
  let dominantMessage: RecognizedMessage | undefined;
  let maxByteCount = 0;
  for (const message of messages) {
    const model = getModel(message);
    const byteCount = (byteCounts.get(model) ?? 0) + message.bytes.length;
    byteCounts.set(model, byteCount);
    if (byteCount > maxByteCount) [dominantMessage, maxByteCount] = [message, byteCount];
  }
  return dominantMessage;
}

function listVoiceRuns(patchSeries: readonly PatchSeries[]): VoiceRun[] {
  const runs: VoiceRun[] = [];
  let lastRun: VoiceRun | null = null;
  let startIndex = 0;
  for (const { first, count, isIntact } of patchSeries) {
    const family = isIntact ? first.kind.fmVoice?.family : undefined;
    if (lastRun && lastRun.family === family) {
      lastRun.count += count;
    } else {
      lastRun = family ? { family, startIndex, count } : null;
      if (lastRun) runs.push(lastRun);
    }
    startIndex += count;
  }
  return runs;
}

/** The common case, one bank or one edit buffer, whose labels need not be computed. */
function hasDefaultSlots(patchSeries: readonly PatchSeries[]): boolean {
  const first = patchSeries.length === 1 ? patchSeries[0].first : null;
  return first !== null && !first.slotIndex && !first.kind.formatSlot;
}

/** Returns null when the labels are 1, 2, 3 and so on. */
function* joinSlotLabels(patchSeries: readonly PatchSeries[]): Steps<string | null> {
  const labels: string[] = [];
  for (const [index, series] of patchSeries.entries()) {
    if (isStepEnd(index)) yield index / patchSeries.length;
    for (const patch of expandSeries([series])) labels.push(formatPatchSlot(patch, labels.length));
  }
  return labels.every((label, index) => label === String(index + 1)) ? null : labels.join('\n');
}

/** Like summarizeMessages, for a caller that pauses between steps and has already checked the framing. */
export function* summarizeInSteps(checkedMessages: readonly CheckedMessage[]): Steps<SysexSummary> {
  const messages: RecognizedMessage[] = [];
  let byteCount = 0;
  let partialCount = 0;
  let badChecksumCount = 0;
  let warningCount = 0;
  let checksum: ChecksumResult = 'none';
  let hasUnknownLayout = false;
  for (let index = 0; index < checkedMessages.length; index++) {
    if (isStepEnd(index)) yield index / checkedMessages.length / 3;
    const message = recognizeCheckedMessage(checkedMessages[index]);
    messages.push(message);
    const result = getChecksumResult(message, verifyChecksums(message));
    byteCount += message.bytes.length;
    if (!message.isWellFramed) partialCount++;
    if (result === 'invalid') badChecksumCount++;
    if (hasWrongLength(message) || findByteCountMismatch(message)) warningCount++;
    if (result === 'unknown' && getModel(message) === null) hasUnknownLayout = true;
    else if (CHECKSUM_RANKS[result] > CHECKSUM_RANKS[checksum]) checksum = result;
  }
  const patchSeries: PatchSeries[] = [];
  let patchCount = 0;
  const nameLists: string[] = [];
  for (let index = 0, dumpIndex = 0; index < messages.length; dumpIndex++) {
    if (isStepEnd(dumpIndex)) yield (1 + index / messages.length) / 3;
    const outline = outlineDump(messages, index);
    index += outline.messageCount;
    if (outline.missingBlocks.length > 0) warningCount++;
    for (const series of outline.patchSeries) {
      patchSeries.push(series);
      nameLists.push(readSeriesNames(messages, series));
      patchCount += series.count;
    }
  }
  const firstPatch = patchCount > 0 ? patchSeries[0].first : null;
  const mainMessage = firstPatch ? messages[getPatchMessageIndex(firstPatch)] : findDominantMessage(messages);
  const model = mainMessage ? getModel(mainMessage) : null;
  // Unknown messages beside a recognised model do not hide the result of its own messages.
  if (hasUnknownLayout && model === null && checksum !== 'invalid') checksum = 'unknown';
  return {
    model,
    recognition: mainMessage ? getRecognition(mainMessage) : 'unverified',
    messageCount: messages.length,
    byteCount,
    partialCount,
    badChecksumCount,
    warningCount,
    checksum,
    patchCount,
    patchNoun:
      firstPatch && patchSeries.every(({ first }) => first.kind.noun === firstPatch.kind.noun)
        ? firstPatch.kind.noun
        : 'patch',
    patchNames: nameLists.join('\n'),
    slotLabels: hasDefaultSlots(patchSeries)
      ? null
      : yield* scaleSteps(joinSlotLabels(patchSeries), 2 / 3, 1),
    voiceRuns: listVoiceRuns(patchSeries),
  };
}

/** Derives the facts that the library stores for an entry. The model is that of the first patch. */
export function summarizeMessages(messageBytes: readonly Uint8Array[]): SysexSummary {
  return runSteps(
    summarizeInSteps(
      messageBytes.map((bytes) => ({ bytes, isWellFramed: getFramingProblem(bytes) === null })),
    ),
  );
}
