import { createZipWriter } from '@/src/import/export/createZipWriter';
import { writeMidiFile } from '@/src/import/export/writeMidiFile';
import { createSafeFileName, createUniqueFileNames, splitExtension } from '@/src/import/fileNames';
import { concatenateBytes } from '@/src/sysex/bytes';
import { inspectInSlices } from '@/src/sysex/inspection/inspectMessages';
import type { Task } from '@/src/sysex/task';
import { DIN_BYTES_PER_SECOND } from '@/src/transfer/pacing';
import type { NewMessage, OriginalFile } from '@/src/workspace/entities';
import type { Workspace } from '@/src/workspace/Workspace';
import type { OutgoingFile } from './FileService';

export type MessageFileFormat = 'syx' | 'mid';

const BINARY_MIME_TYPE = 'application/octet-stream';

function createFile(name: string, mimeType: string, bytes: Uint8Array): OutgoingFile {
  return { name, mimeType, writeContent: (writeChunk) => writeChunk(bytes) };
}

/** In a MIDI file, a message without an imported pause gets its time on a DIN cable plus its format's gap. */
export async function createMessageFile(
  name: string,
  messages: readonly NewMessage[],
  format: MessageFileFormat,
  task: Task,
): Promise<OutgoingFile> {
  const fileName = createSafeFileName(name, `.${format}`);
  const messageBytes = messages.map(({ bytes }) => bytes);
  if (format === 'syx') return createFile(fileName, BINARY_MIME_TYPE, concatenateBytes(messageBytes));

  const inspection = await inspectInSlices(messageBytes, task);
  const timedMessages = inspection.messages.map(({ bytes, gap }, messageIndex) => ({
    bytes,
    pauseAfterMs:
      messages[messageIndex].pauseAfterMs ?? (bytes.length * 1000) / DIN_BYTES_PER_SECOND + gap.ms,
  }));
  return createFile(fileName, 'audio/midi', writeMidiFile(name, timedMessages));
}

export function createOriginalFile({ name, bytes }: OriginalFile): OutgoingFile {
  const { baseName, extension } = splitExtension(name);
  return createFile(createSafeFileName(baseName, extension), BINARY_MIME_TYPE, bytes);
}

/** Streams a zip with one .syx file per entry. Resolves to the ids of entries whose bytes could not be read. */
export async function writeEntriesZip(
  workspace: Workspace,
  entryIds: readonly string[],
  writeChunk: (chunk: Uint8Array) => void,
  task: Task,
): Promise<string[]> {
  const { entriesById } = workspace.store.getState();
  const fileNames = createUniqueFileNames(
    entryIds.map((entryId) => entriesById.get(entryId)?.name ?? ''),
    '.syx',
  );
  const fileNamesById = new Map(entryIds.map((entryId, index) => [entryId, fileNames[index]]));
  const zipWriter = createZipWriter(writeChunk);
  const missingIds = await workspace.visitEntryMessages(
    entryIds,
    (entry, messages) =>
      zipWriter.addFile(
        fileNamesById.get(entry.id) as string,
        concatenateBytes(messages.map(({ bytes }) => bytes)),
      ),
    task,
  );
  zipWriter.finish();
  return missingIds;
}
