import { readFileRange } from '@/src/import/fileAccess';
import { ByteBuffer } from '@/src/sysex/framing/ByteBuffer';
import type { Task } from '@/src/sysex/task';
import { MAX_STORED_MESSAGE_BYTES } from '@/src/workspace/entities';
import { splitIntoBatches } from '@/src/workspace/storage/batches';
import { createLayoutRestorer } from './lineLayout';
import type { BackupSource } from './types';

const CHUNK_BYTE_COUNT = 1024 * 1024;
/** Bounds the count of concurrent digests, and the work between two progress reports. */
const BATCH_LIMITS = { maxCount: 512, maxSize: 128 * 1024, getSize: ({ bytes }: Line) => bytes.length };
/** Base64 takes 4/3 of the bytes; the rest is room for the other fields. */
const MAX_LINE_BYTE_COUNT = MAX_STORED_MESSAGE_BYTES * 1.5;
const LINE_FEED = 0x0a;
const TRAILING_BYTES = [0x09, 0x0d, 0x20];
const BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];

export interface Line {
  /** 1-based. */
  number: number;
  bytes: Uint8Array;
}

/** Splits at each line feed, like String.prototype.split. The results are views of bytes. */
export function splitLines(bytes: Uint8Array): Uint8Array[] {
  const lines: Uint8Array[] = [];
  let start = 0;
  for (let end = bytes.indexOf(LINE_FEED); end >= 0; end = bytes.indexOf(LINE_FEED, start)) {
    lines.push(bytes.subarray(start, end));
    start = end + 1;
  }
  lines.push(bytes.subarray(start));
  return lines;
}

/** Removes what text editors and file transfers add: a byte order mark, a carriage return and trailing blanks. */
function trimLine(bytes: Uint8Array): Uint8Array {
  let end = bytes.length;
  while (TRAILING_BYTES.includes(bytes[end - 1])) end--;
  const hasMark = BYTE_ORDER_MARK.every((byte, index) => bytes[index] === byte);
  return bytes.subarray(hasMark ? BYTE_ORDER_MARK.length : 0, end);
}

/** Passes the non-blank lines of file to visit, in batches. A line over the limit is truncated. */
export async function readLines(
  { file, isReformatted }: BackupSource,
  visit: (lines: Line[]) => Promise<void>,
  task: Task,
): Promise<void> {
  const restoreLayout = createLayoutRestorer();
  const partialLine = new ByteBuffer();
  let lineNumber = 0;
  for (let byteOffset = 0; byteOffset < file.byteCount; byteOffset += CHUNK_BYTE_COUNT) {
    const endOffset = Math.min(byteOffset + CHUNK_BYTE_COUNT, file.byteCount);
    const chunk = await readFileRange(file, byteOffset, endOffset);
    const segments = splitLines(isReformatted ? restoreLayout(chunk) : chunk);
    if (partialLine.length < MAX_LINE_BYTE_COUNT) partialLine.appendBytes(segments[0]);
    const isLastChunk = endOffset === file.byteCount;
    if (segments.length > 1 || isLastChunk) {
      segments[0] = partialLine.takeBytes();
      if (!isLastChunk) partialLine.appendBytes(segments.pop() ?? []);
      const lines = segments
        .map((segment) => ({ number: ++lineNumber, bytes: trimLine(segment) }))
        .filter(({ bytes }) => bytes.length > 0);
      for (const batch of splitIntoBatches(lines, BATCH_LIMITS)) {
        await visit(batch);
        await task.reportProgress(byteOffset, file.byteCount);
      }
    }
    await task.reportProgress(endOffset, file.byteCount);
  }
}
