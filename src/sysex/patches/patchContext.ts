import { DX7II_FORMAT } from '../formats/yamaha/dx7ii';
import type { InspectedMessage, InspectedPatch, Inspection } from '../inspection/inspection';

/** Lists the messages of the dump that holds patch. */
export function listDumpMessages({ dumps, messages }: Inspection, patch: InspectedPatch): InspectedMessage[] {
  const { startIndex, messageCount } = dumps[patch.dumpIndex];
  return messages.slice(startIndex, startIndex + messageCount);
}

/** Returns true when a message with data of patch has an invalid checksum. */
export function hasBadChecksum({ messages }: Inspection, patch: InspectedPatch): boolean {
  return patch.location.segments.some(({ messageIndex }) => messages[messageIndex]?.checksum === 'invalid');
}

/** Returns true for a DX7 voice whose dump has DX7II additional data or scaling, which its segments omit. */
export function hasDx7iiData(inspection: Inspection, patch: InspectedPatch): boolean {
  return (
    patch.location.kind.fmVoice !== undefined &&
    listDumpMessages(inspection, patch).some(
      ({ format, effect }) => format?.id === DX7II_FORMAT.id && effect.kind !== 'none',
    )
  );
}
