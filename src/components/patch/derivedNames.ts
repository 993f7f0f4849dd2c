import type { InspectedPatch } from '@/src/sysex/inspection';
import { MAX_NAME_LENGTH, type Entry } from '@/src/workspace/entities';

const RENAMED_SUFFIX = ' (renamed)';

function appendSuffix(name: string, suffix: string): string {
  return name.endsWith(suffix) ? name : name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
}

export function getExtractedEntryName(entry: Entry, { name, slotLabel }: InspectedPatch): string {
  return name?.trim() || appendSuffix(entry.name, ` ${slotLabel}`);
}

export function getRenamedEntryName(entry: Entry, patchName: string): string {
  return entry.summary.patchCount === 1 ? patchName : appendSuffix(entry.name, RENAMED_SUFFIX);
}
