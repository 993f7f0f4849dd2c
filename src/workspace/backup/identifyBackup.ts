import type { ImportFile } from '@/src/import/types';

import { BACKUP_VERSION } from './backupFormat';
import { BackupRefusedError, type BackupSource } from './types';

const SAMPLE_BYTE_COUNT = 1024;
const FORMAT_PATTERN = /"format"\s*:\s*"workspace"/;
const VERSION_PATTERN = /"version"\s*:\s*(\d+)\s*[,}]/;
const FIRST_SECTION_PATTERN = /\n"entries":\[\s*\n(\{"type"|\],)/;
const ENDING_PATTERN = /\n\],\s*\n"checksum":"[0-9a-f]{64}"\}/;
/** Sorting the keys moves `format` to the middle of the file, and these two fields to its start. */
const SORTED_START_PATTERN = /"appVersion"[^,]*,\s*"checksum"\s*:\s*"[0-9a-f]{64}"/;

/** Rejects with BackupRefusedError unless either end of file shows a backup that this version reads. */
export async function identifyBackup(file: ImportFile): Promise<BackupSource> {
  const readSample = async (byteOffset: number): Promise<string> =>
    String.fromCharCode(...(await file.readBytes(byteOffset, SAMPLE_BYTE_COUNT)));
  const start = await readSample(0);
  const end = await readSample(Math.max(0, file.byteCount - SAMPLE_BYTE_COUNT));

  const hasHeader = FORMAT_PATTERN.test(start + end) || SORTED_START_PATTERN.test(start);
  const hasEnding = ENDING_PATTERN.test(end);
  if (!hasHeader && !hasEnding) {
    throw new BackupRefusedError(
      'not_backup',
      `${file.name} has neither the header nor the ending of a backup`,
    );
  }
  const version = Number(VERSION_PATTERN.exec(start + end)?.[1]);
  if (version > BACKUP_VERSION) {
    throw new BackupRefusedError(
      'newer_version',
      `Backup version must be at most ${BACKUP_VERSION}, found ${version}`,
    );
  }
  return { file, isReformatted: !hasEnding && !FIRST_SECTION_PATTERN.test(start) };
}
