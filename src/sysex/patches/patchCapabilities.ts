import { resolveValue, type PatchLocation, type RecognizedMessage } from '../descriptors/descriptor';
import type { PatchCapabilities } from '../inspection/inspection';
import { hasWrongLength } from '../inspection/lengthChecks';
import { getEffectKind } from '../registry';
import { getWritableLength } from './names';
import { isPatchIntact, readPatchName } from './patchData';

type Messages = readonly RecognizedMessage[];

/** Returns whether a dump with `patchCount` listed patches is a dump of one patch, and not a truncated bank. */
export function isSinglePatchDump(messages: Messages, patchCount: number, location: PatchLocation): boolean {
  if (patchCount !== 1) return false;
  return listSegmentMessages(messages, location).every(({ bytes, type }) => {
    const records = type?.records ? resolveValue(type.records, bytes) : [];
    return records.reduce((total, { count = 1 }) => total + count, 0) <= 1;
  });
}

function listSegmentMessages(messages: Messages, { segments }: PatchLocation): RecognizedMessage[] {
  return segments
    .filter((segment) => segment.messageIndex >= 0)
    .map((segment) => messages[segment.messageIndex]);
}

export function getPatchCapabilities(
  messages: Messages,
  dumpPatchCount: number,
  location: PatchLocation,
): PatchCapabilities {
  if (!isPatchIntact(messages, location)) {
    return { canExtract: false, canRename: false, canConvertToEditBuffer: false, canCompare: false };
  }
  const { kind } = location;
  const dataMessages = listSegmentMessages(messages, location);
  const isSingle = isSinglePatchDump(messages, dumpPatchCount, location);
  // With a wrong length, the position of the checksum is uncertain.
  const isEditable = dataMessages.every((message) => message.isWellFramed && !hasWrongLength(message));
  const hasName = getWritableLength(kind.name) > 0 && readPatchName(messages, location) !== null;
  const isInEditBuffer =
    isSingle && dataMessages.every((message) => getEffectKind(message) === 'edit-buffer');
  return {
    canExtract: isSingle || kind.buildSingle !== undefined || kind.buildEditBuffer !== undefined,
    canRename: hasName && isEditable,
    canConvertToEditBuffer:
      (kind.buildEditBuffer !== undefined || isInEditBuffer) && (isEditable || !isSingle),
    canCompare: true,
  };
}
