import { formatPatchName, formatPatchTitle } from '@/src/components/patch/patchLabels';
import type { ChangedRange } from '@/src/sysex/diff/editScript';
import { formatHexOffset } from '@/src/sysex/hex';
import {
  formatByteCount,
  formatCount,
  formatInteger,
  formatShortList,
  joinDetails,
} from '@/src/sysex/quantities';
import type { ComparedMessage, ComparedPatch } from '@/src/workspace/comparison/ComparedSide';
import type { AffectedPatches } from '@/src/workspace/comparison/compareMessages';

export function formatPatchList(patches: readonly ComparedPatch[]): string {
  // No-break spaces keep each slot on the line of its name.
  return formatShortList(
    patches.map(({ slot, name }) => formatPatchTitle(slot, name).replaceAll(' ', '\u00a0')),
  );
}

/** Returns "02 GLASS EP", or "02 GLASS EP → GLASSY" for a patch whose name differs. */
export function formatAffectedPatches({ beforePatches, afterPatches }: AffectedPatches): string {
  if (beforePatches.length !== afterPatches.length) {
    return formatPatchList(beforePatches.length > afterPatches.length ? beforePatches : afterPatches);
  }
  return formatShortList(
    beforePatches.map((before, index) => {
      const after = afterPatches[index];
      const title = formatPatchTitle(before.slot, before.name);
      if (before.slot !== after.slot) return `${title} → ${formatPatchTitle(after.slot, after.name)}`;
      return before.name === after.name ? title : `${title} → ${formatPatchName(after.name)}`;
    }),
  );
}

export function formatMessageFacts({ model, label, bytes }: ComparedMessage): string {
  return joinDetails([model, label, formatByteCount(bytes.length)]);
}

/** Returns "3 bytes changed at 0086–0088". */
export function describeRange({
  beforeOffset,
  beforeLength,
  afterOffset,
  afterLength,
}: ChangedRange): string {
  const [offset, length] = beforeLength > 0 ? [beforeOffset, beforeLength] : [afterOffset, afterLength];
  const position = formatHexOffset(offset) + (length > 1 ? `–${formatHexOffset(offset + length - 1)}` : '');
  const bytes = formatCount(length, 'byte');
  if (beforeLength === 0) return `${bytes} inserted at ${position}`;
  if (afterLength === 0) return `${bytes} removed at ${position}`;
  if (beforeLength === afterLength) return `${bytes} changed at ${position}`;
  return `${bytes} at ${position} replaced by ${formatInteger(afterLength)}`;
}
