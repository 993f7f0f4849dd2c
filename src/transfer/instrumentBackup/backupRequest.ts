import { createCapturedMessage } from '@/src/midi/capturedMessage';
import { inspectMessages } from '@/src/sysex/inspection/inspectMessages';
import { convertToStoredForm } from '@/src/sysex/instruments/requests';
import { countMessageBytes } from '@/src/sysex/quantities';
import { buildRequestItem } from '../requests/requestTargets';
import {
  buildPresetSteps,
  MAX_UNANSWERED_REQUEST_COUNT,
  type ReviewRequest,
  type ReviewStep,
  type StepReply,
} from '../review/reviewRequest';
import type { BackupPart, InstrumentBackup, PartStatus } from './instrumentBackup';

/** The steps that read one part, and their replies so far. */
interface PartRequest {
  part: BackupPart;
  steps: readonly ReviewStep[];
  replies: StepReply[];
  /** True when the reply before one of these was incomplete. */
  followsTimeout: boolean;
}

/** The reply is then an edit-buffer dump, which does not identify the slot that the instrument has loaded. */
function usesProgramChange({ preset }: BackupPart): boolean {
  return preset.buildStoredForm !== undefined;
}

/** Returns a value that is equal for equal dumps, whichever slots they address. */
function getDumpKey({ preset }: BackupPart, messages: readonly { bytes: Uint8Array }[]): string {
  const dump = messages.map(({ bytes }) => bytes);
  return convertToStoredForm(preset, dump, 0).join();
}

/** Returns one part for each distinct dump among the received parts that use Program Change. */
function listDistinctParts(parts: readonly BackupPart[]): BackupPart[] {
  const receivedParts = parts.filter((part) => part.status === 'received' && usesProgramChange(part));
  return [...new Map(receivedParts.map((part) => [getDumpKey(part, part.messages), part])).values()];
}

function createPartRequest(part: BackupPart, channel: number): PartRequest {
  const steps = buildPresetSteps(part.preset, { channel, slotIndex: part.slotIndex });
  // After a lost, corrupted or slow Program Change, the two dumps differ.
  return {
    part,
    steps: usesProgramChange(part) ? [...steps, ...steps] : steps,
    replies: [],
    followsTimeout: false,
  };
}

function getReplyStatus({ part, steps, replies, followsTimeout }: PartRequest): PartStatus {
  const expectedReplyCount = steps.filter((step) => step.kind === 'sysex' && step.reply).length;
  const endedReplies = replies.filter(({ isInterrupted }) => !isInterrupted);
  const messages = endedReplies.flatMap((reply) => reply.messages.map(({ bytes }) => bytes));
  if (endedReplies.some(({ isComplete }) => !isComplete))
    return messages.length > 0 ? 'incomplete' : 'no-reply';
  if (endedReplies.length < expectedReplyCount) return 'pending';
  if (inspectMessages(messages).messages.some(({ warnings }) => warnings.length > 0)) return 'damaged';
  if (!usesProgramChange(part)) return 'received';
  const [firstKey, secondKey] = replies.map((reply) => getDumpKey(part, reply.messages));
  // After a timeout, both dumps may be late replies to the requests for the previous slot.
  return firstKey === secondKey && !followsTimeout ? 'received' : 'ambiguous';
}

function resolvePart(request: PartRequest): BackupPart {
  const { part, replies } = request;
  const status = getReplyStatus(request);
  if (status !== 'received') return { ...part, status, messages: [] };
  const messages = usesProgramChange(part) ? replies[0].messages : replies.flatMap((reply) => reply.messages);
  const dump = messages.map(({ bytes }) => bytes);
  return {
    ...part,
    status,
    messages: convertToStoredForm(part.preset, dump, part.slotIndex).map((bytes, index) =>
      createCapturedMessage({ ...messages[index], bytes }),
    ),
  };
}

/**
 * An instrument on another channel ignores Program Change and still answers with its edit buffer. Its dumps are
 * therefore accepted only from a transfer in which two slots differed.
 */
function rejectUnselectedParts(parts: readonly BackupPart[]): readonly BackupPart[] {
  if (listDistinctParts(parts).length > 1) return parts;
  const isSuspect = (part: BackupPart): boolean => part.status === 'received' && usesProgramChange(part);
  const status = parts.filter(isSuspect).length > 1 ? 'unselected' : 'ambiguous';
  return parts.map((part) => (isSuspect(part) ? { ...part, status, messages: [] } : part));
}

/**
 * Where a format allows several lengths, a lost byte passes if it is zero or there is no checksum. One instrument
 * sends every slot at one length, so a part below the median of its preset is damaged.
 */
function findShortParts(parts: readonly BackupPart[]): BackupPart[] {
  return [...new Set(parts.map(({ preset }) => preset))].flatMap((preset) => {
    const receivedParts = parts.filter((part) => part.preset === preset && part.status === 'received');
    const lengths = receivedParts.map(({ messages }) => countMessageBytes(messages));
    const medianLength = [...lengths].sort((first, second) => first - second)[lengths.length >> 1];
    return receivedParts.filter((_, index) => lengths[index] < medianLength);
  });
}

function applyReplies(parts: readonly BackupPart[], requests: readonly PartRequest[]): BackupPart[] {
  const sentRequests = requests.filter(({ replies }) => replies.length > 0);
  const results = rejectUnselectedParts(sentRequests.map(resolvePart));
  const resultsByPart = new Map(sentRequests.map(({ part }, index) => [part, results[index]]));
  const mergedParts = parts.map((part) =>
    part.status === 'received' ? part : (resultsByPart.get(part) ?? part),
  );
  const shortParts = new Set(findShortParts(mergedParts).filter((part) => results.includes(part)));
  return mergedParts.map((part) =>
    shortParts.has(part) ? { ...part, status: 'damaged', messages: [] } : part,
  );
}

/**
 * Builds the review that requests every part that backup lacks. After any outcome, onFinish receives the backup
 * with the parts that arrived intact.
 */
export function buildBackupRequest(
  backup: InstrumentBackup,
  onFinish: (backup: InstrumentBackup) => Promise<void> | void,
): ReviewRequest {
  const { instrument, channel, parts } = backup;
  // The missing slots may all hold one sound, so two slots that are known to differ test Program Change.
  const controlParts = listDistinctParts(parts).slice(0, 2);
  const missingParts = parts.filter(({ status }) => status !== 'received');
  const requests = [...controlParts, ...missingParts].map((part) => createPartRequest(part, channel));
  const requestsByStepIndex = requests.flatMap((request) => request.steps.map(() => request));
  const steps = requests.flatMap((request) => request.steps);
  let hasPreviousReplyTimedOut = false;
  return {
    title: `Back up ${instrument.name}`,
    items: [buildRequestItem(backup, instrument.backup[0], `${instrument.name} backup`, steps)],
    maxUnansweredStepCount: MAX_UNANSWERED_REQUEST_COUNT,
    onReply(reply) {
      const request = requestsByStepIndex[reply.itemStepIndex];
      request.replies.push(reply);
      request.followsTimeout ||= hasPreviousReplyTimedOut;
      hasPreviousReplyTimedOut = !reply.isComplete;
    },
    onFinish: ({ items: [{ destinationId }] }) =>
      onFinish({ ...backup, destinationId, parts: applyReplies(parts, requests) }),
  };
}
