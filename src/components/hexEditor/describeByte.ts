import { formatPatchTitle } from '@/src/components/patch/patchLabels';
import { formatByteOffset } from '@/src/sysex/hex';
import { getFieldAt } from '@/src/sysex/inspection/fields';
import type { Inspection } from '@/src/sysex/inspection/inspection';
import { joinDetails } from '@/src/sysex/quantities';

/** Describes one byte for users: "0x001B · 01 BRASS · OP5 rate 1 · value 80, range 0–99". */
export function describeByte(inspection: Inspection, messageIndex: number, byteOffset: number): string {
  const { bytes } = inspection.messages[messageIndex];
  const offset = formatByteOffset(byteOffset);
  if (byteOffset === bytes.length) return `${offset} · Type to add a byte at the end`;

  const field = getFieldAt(inspection, messageIndex, byteOffset);
  const patch = inspection.patches.length > 1 ? inspection.patches[field?.patchIndex ?? -1] : undefined;
  const range = field?.range ? `, range ${field.range.join('–')}` : '';
  return joinDetails([
    offset,
    patch && formatPatchTitle(patch.slotLabel, patch.name),
    field?.name,
    `value ${bytes[byteOffset]}${range}`,
  ]);
}
