import type { ImportFile } from '@/src/import/types';

import { BACKUP_VERSION } from './backupFormat';
import { BackupRefusedError } from './types';

const SAMPLE_BYTE_COUNT = 1024;
const FORMAT_PATTERN = /"format"\s*:\s*"workspace"/;
const VERSION_PATTERN = /"version"\s*:\s*(\d+)\s*[,}]/;
const FIRST_SECTION_PATTERN = /\n"entries":\[/;
const ENDING_PATTERN = /\n\],\s*\n"checksum":"[0-9a-f]{64}"\}/;

/** Rejects with BackupRefusedError unless either end of file shows a backup that this version reads. */
export async function assertReadableBackup(file: ImportFile): Promise<void> {
  const readSample = async (byteOffset: number): Promise<string> =>
    String.fromCharCode(...(await file.readBytes(byteOffset, SAMPLE_BYTE_COUNT)));
  const start = await readSample(0);
  const end = await readSample(Math.max(0, file.byteCount - SAMPLE_BYTE_COUNT));

  // Without its zero bytes, UTF-16 text also matches, and gets the message about reformatting.
  const hasFormatField = FORMAT_PATTERN.test(start.replaceAll('\0', ''));
  const version = hasFormatField ? Number(VERSION_PATTERN.exec(start)?.[1]) : NaN;
  if (version > BACKUP_VERSION) {
    throw new BackupRefusedError(
      'newer_version',
      `Backup version must be at most ${BACKUP_VERSION}, found ${version}`,
    );
  }
  if (ENDING_PATTERN.test(end) || (hasFormatField && FIRST_SECTION_PATTERN.test(start))) return;
  throw hasFormatField
    ? new BackupRefusedError('reformatted', `${file.name} does not have one record per UTF-8 line`)
    : new BackupRefusedError('not_backup', `${file.name} has neither the header nor the ending of a backup`);
}
