import type { CapturedMessage } from '@/src/midi/capturedMessage';
import type { RequestPreset } from '@/src/sysex/descriptors/instrumentDescriptor';
import { pluralizeNoun } from '@/src/sysex/quantities';
import type { RequestTarget } from '../requests/requestTargets';

/** `ambiguous`: the reply may be that of another slot. `unselected`: Program Change had no effect. */
export const PART_STATUSES = [
  'received',
  'pending',
  'no-reply',
  'incomplete',
  'damaged',
  'ambiguous',
  'unselected',
] as const;
export type PartStatus = (typeof PART_STATUSES)[number];
export type MissingReason = Exclude<PartStatus, 'received'>;

/** What one request reads: a slot, or a whole bank. */
export interface BackupPart {
  preset: RequestPreset;
  slotIndex: number;
  status: PartStatus;
  /** The messages that restore the part. Empty unless status is `received`. */
  messages: readonly CapturedMessage[];
}

export interface InstrumentBackup extends RequestTarget {
  parts: readonly BackupPart[];
}

interface MissingRange {
  /** "Programs A005 to A009". */
  label: string;
  reason: MissingReason;
}

export function createInstrumentBackup(target: RequestTarget): InstrumentBackup {
  const parts = target.instrument.backup.flatMap((preset) =>
    Array.from({ length: preset.slots?.count ?? 1 }, (_, slotIndex): BackupPart => ({
      preset,
      slotIndex,
      status: 'pending',
      messages: [],
    })),
  );
  return { ...target, parts };
}

export function countMissingParts({ parts }: InstrumentBackup): number {
  return parts.filter(({ status }) => status !== 'received').length;
}

function formatRange({ label, slots }: RequestPreset, firstSlotIndex: number, lastSlotIndex: number): string {
  if (!slots) return label;
  if (firstSlotIndex === lastSlotIndex) return `${slots.label} ${slots.formatSlot(firstSlotIndex)}`;
  return `${pluralizeNoun(slots.label)} ${slots.formatSlot(firstSlotIndex)} to ${slots.formatSlot(lastSlotIndex)}`;
}

/** Lists the missing parts, joining consecutive slots that are missing for the same reason. */
export function listMissingRanges({ parts }: InstrumentBackup): MissingRange[] {
  const ranges: MissingRange[] = [];
  let startIndex = 0;
  parts.forEach(({ preset, slotIndex, status }, index) => {
    const nextPart = parts.at(index + 1);
    if (nextPart?.preset === preset && nextPart.status === status) return;
    if (status !== 'received') {
      ranges.push({ label: formatRange(preset, parts[startIndex].slotIndex, slotIndex), reason: status });
    }
    startIndex = index + 1;
  });
  return ranges;
}
