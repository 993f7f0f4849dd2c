import { inspectMessages } from '@/src/sysex/inspectMessages';

import { buildRequestItem } from '../requestTargets';
import { buildPresetSteps, type ReviewRequest, type ReviewStep, type StepReply } from '../reviewRequest';
import type { BackupPart, InstrumentBackup } from './instrumentBackup';

/** An instrument that is silent for this many requests in a row is switched off or not set up. */
const MAX_UNANSWERED_STEP_COUNT = 3;

function checkReplies(
  replies: readonly StepReply[],
  expectedReplyCount: number,
): Pick<BackupPart, 'status' | 'reply'> {
  const reply = replies.flatMap(({ messages }) => messages);
  if (replies.some(({ isInterrupted }) => isInterrupted)) return { status: 'pending', reply: [] };
  if (reply.length === 0) return { status: 'no-reply', reply: [] };
  if (replies.filter(({ isComplete }) => isComplete).length < expectedReplyCount)
    return { status: 'incomplete', reply: [] };
  const { messages } = inspectMessages(reply.map(({ bytes }) => bytes));
  return messages.some(({ warnings }) => warnings.length > 0)
    ? { status: 'damaged', reply: [] }
    : { status: 'received', reply };
}

/**
 * Builds the review that requests every part that backup lacks. After any outcome, onFinish receives the backup
 * with the parts that arrived intact.
 */
export function buildBackupRequest(
  backup: InstrumentBackup,
  onFinish: (backup: InstrumentBackup) => Promise<void> | void,
): ReviewRequest {
  const { instrument } = backup;
  const parts = [...backup.parts];
  const steps: ReviewStep[] = [];
  const replyHandlersByStep = new Map<number, (reply: StepReply) => void>();
  let hasPreviousReplyTimedOut = false;

  parts.forEach((part, partIndex) => {
    if (part.status === 'received') return;
    const partSteps = buildPresetSteps(part.preset, { channel: backup.channel, slotIndex: part.slotIndex });
    const expectedReplyCount = partSteps.filter((step) => step.kind === 'sysex' && step.reply).length;
    const replies: StepReply[] = [];
    const handleReply = (reply: StepReply): void => {
      replies.push(reply);
      const result = checkReplies(replies, expectedReplyCount);
      // An edit-buffer dump names no slot, so after a timeout it may be the late reply to the previous request.
      const isAmbiguous =
        result.status === 'received' && hasPreviousReplyTimedOut && part.preset.buildStoredForm;
      parts[partIndex] = isAmbiguous ? { ...part, status: 'ambiguous' } : { ...part, ...result };
      hasPreviousReplyTimedOut = !reply.isComplete;
    };
    for (const step of partSteps) replyHandlersByStep.set(steps.push(step) - 1, handleReply);
  });

  return {
    title: `Back up ${instrument.name}`,
    items: [buildRequestItem(backup, instrument.backup[0], `${instrument.name} backup`, steps)],
    maxUnansweredStepCount: MAX_UNANSWERED_STEP_COUNT,
    onReply: (reply) => replyHandlersByStep.get(reply.itemStepIndex)?.(reply),
    onFinish: (receipt) => onFinish({ ...backup, parts, destinationId: receipt.items[0].destinationId }),
  };
}
