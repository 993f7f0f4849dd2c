import { formatHexBytes } from '@/src/sysex/hex';
import type { Task } from '@/src/sysex/task';
import type { ComparedMessage, ComparedPatch } from './ComparedSide';
import type { Comparison, MessageChange } from './compareMessages';

const REPORT_FORMAT = 'sevenbit-change-report';
const REPORT_VERSION = 1;
const CHUNK_LENGTH = 256 * 1024;

export interface ComparisonSource {
  type: 'snapshot' | 'entry';
  id: string;
  name: string;
  createdAt: string;
  messageCount: number;
  byteCount: number;
}

interface ReportHeader {
  createdAt: string;
  before: ComparisonSource;
  after: ComparisonSource;
}

function toMessageRecord(
  message: ComparedMessage | null,
  patches: ComparedPatch[],
  includeBytes: boolean,
): object | null {
  if (!message) return null;
  const { index, model, label, sha256, bytes } = message;
  return {
    index,
    model,
    label,
    length: bytes.length,
    sha256,
    patches,
    hex: includeBytes ? formatHexBytes(bytes) : undefined,
  };
}

function toRangeRecord(
  { bytes }: ComparedMessage,
  offset: number,
  length: number,
  patches: ComparedPatch[],
): object {
  return { offset, length, hex: formatHexBytes(bytes.subarray(offset, offset + length)), patches };
}

function toChangeRecord({ type, before, after, ranges, beforePatches, afterPatches }: MessageChange): object {
  return {
    type,
    before: toMessageRecord(before, beforePatches, type === 'removed'),
    after: toMessageRecord(after, afterPatches, type === 'added'),
    ranges:
      before && after
        ? ranges.map((range) => ({
            field: range.field,
            before: toRangeRecord(before, range.beforeOffset, range.beforeLength, range.beforePatches),
            after: toRangeRecord(after, range.afterOffset, range.afterLength, range.afterPatches),
          }))
        : [],
  };
}

/** Writes the JSON of docs/change-report.md as UTF-8 chunks, with one change per line. */
export async function writeChangeReport(
  header: ReportHeader,
  { summary, changes }: Comparison,
  writeChunk: (chunk: Uint8Array) => void,
  task: Task,
): Promise<void> {
  const encoder = new TextEncoder();
  const fields = Object.entries({ format: REPORT_FORMAT, version: REPORT_VERSION, ...header, summary });
  let text = `{\n${fields.map(([key, value]) => `"${key}": ${JSON.stringify(value)},\n`).join('')}"changes": [`;
  for (const [index, change] of changes.entries()) {
    text += `${index > 0 ? ',' : ''}\n${JSON.stringify(toChangeRecord(change))}`;
    if (text.length >= CHUNK_LENGTH) {
      writeChunk(encoder.encode(text));
      text = '';
    }
    await task.reportProgress(index + 1, changes.length);
  }
  writeChunk(encoder.encode(`${text}\n]\n}\n`));
}
