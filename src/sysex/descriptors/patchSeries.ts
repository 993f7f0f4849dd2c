import { decodeNames } from '../patches/names';
import { getAvailableDataLength, isPatchIntact, isPatchListed, readPatchName } from '../patches/patchData';
import { resolveValue, type PatchLocation, type RecognizedMessage } from './descriptor';

type Messages = readonly RecognizedMessage[];

/**
 * One patch, or the adjacent records of an intact bank in consecutive slots. A summary then costs one object per
 * bank instead of several per patch.
 */
export interface PatchSeries {
  first: PatchLocation;
  count: number;
  isIntact: boolean;
}

/** Appends one patch, unless too little of it is present to list it. */
export function appendPatch(patchSeries: PatchSeries[], messages: Messages, patch: PatchLocation): void {
  if (!isPatchListed(messages, patch)) return;
  patchSeries.push({ first: patch, count: 1, isIntact: isPatchIntact(messages, patch) });
}

function locateRecord(first: PatchLocation, index: number, packetStride?: number): PatchLocation {
  if (index === 0) return first;
  const { messageIndex, payload, dataOffset, length } = first.segments[0];
  const segment = packetStride
    ? {
        messageIndex,
        payload: { ...payload, offset: payload.offset + index * packetStride },
        dataOffset,
        length,
      }
    : { messageIndex, payload, dataOffset: dataOffset + index * length, length };
  return { kind: first.kind, slotIndex: (first.slotIndex ?? 0) + index, segments: [segment] };
}

/** Appends the records of one message; `slotIndex` is the first slot that its dump addresses. */
export function appendRecords(
  patchSeries: PatchSeries[],
  messages: Messages,
  messageIndex: number,
  slotIndex: number | null,
): void {
  const { bytes, type, isWellFramed } = messages[messageIndex];
  if (!type?.records || !type.payload) return;
  const { payload } = type;
  const availableLength = getAvailableDataLength(bytes, payload);
  for (const { kind, length, count = 1, dataOffset = 0, packetStride } of resolveValue(type.records, bytes)) {
    const segments = [{ messageIndex, payload, dataOffset, length }];
    const first = { kind, slotIndex: count === 1 ? slotIndex : (slotIndex ?? 0), segments };
    if (count > 1 && isWellFramed && !packetStride && dataOffset + count * length <= availableLength) {
      patchSeries.push({ first, count, isIntact: true });
      continue;
    }
    for (let index = 0; index < count; index++) {
      appendPatch(patchSeries, messages, locateRecord(first, index, packetStride));
    }
  }
}

export function expandSeries(patchSeries: readonly PatchSeries[]): PatchLocation[] {
  const patches: PatchLocation[] = [];
  for (const { first, count } of patchSeries) {
    for (let index = 0; index < count; index++) patches.push(locateRecord(first, index));
  }
  return patches;
}

/** Returns one line per patch; that of a patch without a name is empty. */
export function readSeriesNames(messages: Messages, series: PatchSeries): string {
  const { kind, segments } = series.first;
  const { messageIndex, payload, dataOffset, length } = segments[0];
  if (series.count > 1 && kind.name && !payload.codec) {
    const nameOffset = payload.offset + dataOffset + kind.name.offset;
    return decodeNames(messages[messageIndex].bytes, nameOffset, kind.name, series.count, length);
  }
  return expandSeries([series])
    .map((patch) => readPatchName(messages, patch) ?? '')
    .join('\n');
}
