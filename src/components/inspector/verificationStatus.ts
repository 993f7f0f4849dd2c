import type { StatusLabelProps } from '@/src/components/common/StatusLabel';
import type { Inspection, MessageWarning } from '@/src/sysex/inspection/inspection';
import type { ChecksumResult, Recognition, SysexSummary } from '@/src/sysex/inspection/summary';

export const CHECKSUM_STATUSES: Record<ChecksumResult, StatusLabelProps> = {
  valid: { tone: 'success', label: 'Checksum OK' },
  invalid: { tone: 'warning', label: 'Bad checksum' },
  none: { tone: 'secondary', label: 'No checksum' },
  unknown: { tone: 'secondary', icon: 'unknown', label: 'Unverified' },
};

export const RECOGNITION_LABELS: Record<Recognition, string> = {
  published: 'Published format',
  community: 'Community-documented',
  unverified: 'Unverified format',
};

/** Returns the most serious state of an entry's messages. */
export function getVerificationStatus(summary: SysexSummary): StatusLabelProps {
  if (summary.partialCount > 0) return { tone: 'error', label: 'Partial or damaged' };
  if (summary.badChecksumCount > 0) return CHECKSUM_STATUSES.invalid;
  if (summary.warningCount > 0) return { tone: 'warning', label: 'Length warning' };
  return CHECKSUM_STATUSES[summary.checksum];
}

/** Returns the first framing warning, which blocks sending, or else the first warning. */
export function findMainWarning({
  messages,
}: Inspection): (MessageWarning & { messageIndex: number }) | null {
  let messageIndex = messages.findIndex(({ isWellFramed }) => !isWellFramed);
  if (messageIndex < 0) messageIndex = messages.findIndex(({ warnings }) => warnings.length > 0);
  return messageIndex < 0 ? null : { ...messages[messageIndex].warnings[0], messageIndex };
}
