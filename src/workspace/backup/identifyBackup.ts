import type { ImportFile } from '@/src/import/types';
import { BACKUP_VERSION } from './backupFormat';
import { BackupRefusedError, type BackupSource } from './types';

const SAMPLE_BYTE_COUNT = 1024;
const FORMAT_PATTERN = /"format"\s*:\s*"workspace"/;
const VERSION_PATTERN = /("version"\s*:\s*)(\d+)\s*[,}]/;
const FIRST_SECTION_PATTERN = /\n"entries":\[\s*\n(\{"type"|\],)/;
const ENDING_PATTERN = /\n\],\s*\n"checksum":"[0-9a-f]{64}"\}/;
/** Sorting the keys moves `format` to the middle of the file, and these two fields to its start. */
const SORTED_START_PATTERN = /"appVersion"[^,]*,\s*"checksum"\s*:\s*"[0-9a-f]{64}"/;

export function createNewerVersionError(version: number): BackupRefusedError {
  return new BackupRefusedError(
    'newer_version',
    `Backup version must be at most ${BACKUP_VERSION}, found ${version}`,
  );
}

/** Returns a view of file with the digit of BACKUP_VERSION at digitOffset. */
function replaceVersionDigit(file: ImportFile, digitOffset: number): ImportFile {
  return {
    ...file,
    async readBytes(byteOffset, byteCount) {
      const bytes = new Uint8Array(await file.readBytes(byteOffset, byteCount));
      const index = digitOffset - byteOffset;
      if (index >= 0 && index < bytes.length) bytes[index] = String(BACKUP_VERSION).charCodeAt(0);
      return bytes;
    },
  };
}

/**
 * Rejects with BackupRefusedError unless either end of file shows a backup that this version may read. One
 * corrupted byte can raise the version: newerVersion is then set, and source reads as BACKUP_VERSION, so that
 * its checksum tells damage from a newer format.
 */
export async function identifyBackup(
  file: ImportFile,
): Promise<{ source: BackupSource; newerVersion: number | null }> {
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
  const isReformatted = !hasEnding && !FIRST_SECTION_PATTERN.test(start);
  const match = VERSION_PATTERN.exec(start + end);
  if (!match || Number(match[2]) <= BACKUP_VERSION)
    return { source: { file, isReformatted }, newerVersion: null };

  const [, prefix, digits] = match;
  const digitOffset = match.index + prefix.length;
  if (digits.length > 1 || digitOffset >= start.length) throw createNewerVersionError(Number(digits));
  return {
    source: { file: replaceVersionDigit(file, digitOffset), isReformatted },
    newerVersion: Number(digits),
  };
}
