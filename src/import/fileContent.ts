import { MAX_DATA_BYTE, SYSEX_START } from '@/src/sysex/framing/statusBytes';
import { runSteps, scaleSteps, type Steps } from '@/src/sysex/steps';
import { decodeText, rejectBackup } from './hexText/decodeText';
import { parseHexText } from './hexText/parseHexText';
import { quoteToken } from './hexText/tokens';
import { ImportError } from './ImportError';
import { MAX_FILE_BYTES } from './limits';
import { findMidiFileHeader, readMidiFile } from './midiFile/readMidiFile';
import { readRawFile } from './raw/readRawFile';
import { rejectUnsupportedType } from './signatures';
import type { FileContent } from './types';

function startsWithMessage(bytes: Uint8Array): boolean {
  return bytes[0] === SYSEX_START && bytes[1] <= MAX_DATA_BYTE;
}

function readBinaryFile(bytes: Uint8Array): Steps<FileContent> {
  const headerOffset = startsWithMessage(bytes) ? -1 : findMidiFileHeader(bytes);
  return headerOffset < 0 ? readRawFile(bytes) : readMidiFile(bytes, headerOffset);
}

function* readTextFile(fileBytes: Uint8Array, text: string): Steps<FileContent> {
  rejectBackup(text);
  const { bytes, notation, firstSkippedWord } = yield* scaleSteps(parseHexText(text), 0, 0.9);
  const content = yield* scaleSteps(readBinaryFile(bytes), 0.9, 1);
  const notes = [`Read from ${notation} text.`, ...content.notes];
  if (firstSkippedWord !== null) {
    notes.push(`Skipped words outside the messages, starting with ${quoteToken(firstSkippedWord)}.`);
  }
  return { ...content, notes, originalBytes: content.originalBytes && fileBytes };
}

/** Like readFileContent, for callers that pause between steps. */
export function readFileContentInSteps(bytes: Uint8Array): Steps<FileContent> {
  if (bytes.length === 0) throw new ImportError('empty_file');
  if (bytes.length > MAX_FILE_BYTES) throw new ImportError('file_too_large');
  if (startsWithMessage(bytes)) return readRawFile(bytes);
  rejectUnsupportedType(bytes);
  const text = decodeText(bytes);
  return text === null ? readBinaryFile(bytes) : readTextFile(bytes, text);
}

/** Reads one file that is not a zip; its content decides its type. Throws ImportError when it has no SysEx. */
export function readFileContent(bytes: Uint8Array): FileContent {
  return runSteps(readFileContentInSteps(bytes));
}
