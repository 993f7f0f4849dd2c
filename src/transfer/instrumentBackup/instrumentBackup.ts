import type { IncomingMessage } from '@/src/midi/midiInput';
import type { RequestPreset } from '@/src/sysex/instrumentDescriptor';
import { pluralizeNoun } from '@/src/sysex/quantities';
import { convertToStoredForm } from '@/src/sysex/requests';

import type { RequestTarget } from '../requestTargets';

export type MissingReason = 'pending' | 'no-reply' | 'incomplete' | 'damaged' | 'ambiguous';

/** What one request reads: a slot, or a whole bank. */
export interface BackupPart {
  preset: RequestPreset;
  slotIndex: number;
  status: 'received' | MissingReason;
  /** The reply as it arrived. Empty unless status is `received`. */
  reply: readonly IncomingMessage[];
}

export interface InstrumentBackup extends RequestTarget {
  parts: readonly BackupPart[];
}

export interface MissingRange {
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
      reply: [],
    })),
  );
  return { ...target, parts };
}

export function countMissingParts({ parts }: InstrumentBackup): number {
  return parts.filter(({ status }) => status !== 'received').length;
}

/** Returns the messages that restore every received slot, in slot order. */
export function listBackupMessages({ parts }: InstrumentBackup): IncomingMessage[] {
  return parts.flatMap(({ preset, slotIndex, status, reply }) => {
    if (status !== 'received') return [];
    const storedForm = convertToStoredForm(
      preset,
      reply.map(({ bytes }) => bytes),
      slotIndex,
    );
    return storedForm.map((bytes, index) => ({ ...(reply[index] ?? reply[0]), bytes }));
  });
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

function areRepliesEqual(first: readonly IncomingMessage[], second: readonly IncomingMessage[]): boolean {
  return first.every(({ bytes }, index) =>
    bytes.every((byte, offset) => byte === second[index]?.bytes[offset]),
  );
}

/**
 * Returns whether every slot that was selected by Program Change yielded the same dump. A reface DX or Circuit on
 * another channel ignores the Program Change and still answers, and restoring that would erase all sounds but one.
 */
export function hasIgnoredProgramChanges({ parts }: InstrumentBackup): boolean {
  const replies = parts
    .filter(({ preset, status }) => preset.buildStoredForm && status === 'received')
    .map(({ reply }) => reply);
  return replies.length > 1 && replies.every((reply) => areRepliesEqual(reply, replies[0]));
}
