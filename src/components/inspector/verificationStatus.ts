import type { StatusLabelProps } from '@/src/components/common/StatusLabel';
import type { ChecksumResult, Recognition, SysexSummary } from '@/src/sysex/summary';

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
