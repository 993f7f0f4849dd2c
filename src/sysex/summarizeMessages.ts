import { getChecksumResult, verifyChecksums } from './checksums';
import type { PatchLocation, RecognizedMessage } from './descriptor';
import { groupDumps } from './dumps';
import { findByteCountMismatch, hasWrongLength } from './lengthChecks';
import { formatPatchSlot, isPatchIntact, readPatchName } from './patchData';
import { getModel, getRecognition, recognizeMessage } from './registry';
import type { ChecksumResult, SysexSummary, VoiceRun } from './summary';

/** Increment it whenever a summary or a sound fingerprint of the same bytes can change: stored ones are rebuilt. */
export const RECOGNIZER_VERSION = 1;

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

function listVoiceRuns(
  messages: readonly RecognizedMessage[],
  patches: readonly PatchLocation[],
): VoiceRun[] {
  const runs: VoiceRun[] = [];
  patches.forEach((patch, patchIndex) => {
    const family = patch.kind.fmVoice?.family;
    if (!family || !isPatchIntact(messages, patch)) return;
    const run: VoiceRun | undefined = runs[runs.length - 1];
    if (run?.family === family && run.startIndex + run.count === patchIndex) run.count++;
    else runs.push({ family, startIndex: patchIndex, count: 1 });
  });
  return runs;
}

/** Derives the facts that the library stores for an entry. The model is that of the first patch. */
export function summarizeMessages(messageBytes: readonly Uint8Array[]): SysexSummary {
  const messages = messageBytes.map(recognizeMessage);
  let byteCount = 0;
  let partialCount = 0;
  let badChecksumCount = 0;
  let warningCount = 0;
  let checksum: ChecksumResult = 'none';
  for (const message of messages) {
    const result = getChecksumResult(message, verifyChecksums(message));
    byteCount += message.bytes.length;
    if (!message.isWellFramed) partialCount++;
    if (result === 'invalid') badChecksumCount++;
    if (hasWrongLength(message) || findByteCountMismatch(message)) warningCount++;
    if (CHECKSUM_RANKS[result] > CHECKSUM_RANKS[checksum]) checksum = result;
  }
  const dumps = groupDumps(messages);
  const patches = dumps.flatMap((dump) => dump.patches);
  const slotLabels = patches.map(formatPatchSlot);
  const firstPatchDump = dumps.find((dump) => dump.patches.length > 0);
  const mainMessage = firstPatchDump ? messages[firstPatchDump.startIndex] : findDominantMessage(messages);
  return {
    model: mainMessage ? getModel(mainMessage) : null,
    recognition: mainMessage ? getRecognition(mainMessage) : 'unverified',
    messageCount: messages.length,
    byteCount,
    partialCount,
    badChecksumCount,
    warningCount: warningCount + dumps.filter((dump) => dump.missingBlocks.length > 0).length,
    checksum,
    patchCount: patches.length,
    patchNoun: patches[0]?.kind.noun ?? 'patch',
    patchNames: patches.map((patch) => readPatchName(messages, patch) ?? '').join('\n'),
    slotLabels: slotLabels.every((label, index) => label === String(index + 1))
      ? null
      : slotLabels.join('\n'),
    voiceRuns: listVoiceRuns(messages, patches),
  };
}
