// Prints what the app would import from each file or zip member, as one JSON line.
import { readImportFiles } from '@/src/import/readImportFiles';
import type { ImportResult } from '@/src/import/types';
import { inspectMessages } from '@/src/sysex/inspection/inspectMessages';
import { BLOCKING_TASK } from '@/src/sysex/task';
import { openDiskFile } from './openDiskFile';

function formatResult(result: ImportResult): string {
  const summary = result.error === null ? result.summary : null;
  const messages = result.error === null ? result.messages.map((message) => message.bytes) : [];
  return JSON.stringify({
    file: result.path ?? result.fileName,
    error: result.error,
    model: summary?.model ?? null,
    messageCount: messages.length - (summary?.partialCount ?? 0),
    partialCount: summary?.partialCount ?? 0,
    badChecksumCount: summary?.badChecksumCount ?? 0,
    patchNames: inspectMessages(messages).patches.flatMap((patch) => patch.name ?? []),
  });
}

async function printResults(filePaths: string[]): Promise<void> {
  for (const filePath of filePaths) {
    for (const result of await readImportFiles([await openDiskFile(filePath)], BLOCKING_TASK)) {
      console.log(formatResult(result));
      if (result.error) console.error(`${result.path ?? result.fileName}: ${result.reason}`);
    }
  }
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: npm run --silent inspect -- FILE...');
  process.exitCode = 2;
} else {
  void printResults(filePaths);
}
