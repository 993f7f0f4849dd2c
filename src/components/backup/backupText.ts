import { formatCount, formatInteger } from '@/src/sysex/quantities';
import type { BackupProblem, BackupRefusalCause } from '@/src/workspace/backup/types';
import { RECOVERED_TAG } from '@/src/workspace/entities';

export const BACKUP_SECURITY_NOTE =
  'Backups are not encrypted: anyone with the file can read it. The checksum detects accidental damage. It does not authenticate the file or prove who made it.';

export const REFUSAL_TEXTS: Record<BackupRefusalCause, { title: string; message: string }> = {
  newer_version: {
    title: 'This backup needs a newer Sevenbit',
    message: 'A newer version of the app made it. Update Sevenbit, then choose the file again.',
  },
  not_backup: {
    title: 'This file is not a Sevenbit backup',
    message:
      'Choose the .json file that Export backup made; if it is in a zip, unpack it first. SysEx files are imported in the Library.',
  },
};

export function describeProblem(problem: BackupProblem): { title: string; detail: string } {
  switch (problem.kind) {
    case 'unreadable_line':
      return {
        title: `Line ${formatInteger(problem.lineNumber)}`,
        detail: 'Unreadable. It will be skipped.',
      };
    case 'missing_checksum':
      return {
        title: 'End of the file',
        detail: 'The checksum is missing, so the file may have been cut short.',
      };
    case 'changed_version':
      return { title: 'Version number', detail: 'It was changed. Everything else is intact.' };
    case 'missing_messages':
      return {
        title: problem.name,
        detail:
          problem.missingCount === problem.totalCount
            ? 'None of its messages can be read. It will be left out.'
            : `${formatInteger(problem.missingCount)} of ${formatCount(problem.totalCount, 'message')} cannot be read. The rest will be restored.`,
      };
    case 'missing_original_file':
      return {
        title: problem.name,
        detail: 'Its original file cannot be read. Its messages will be restored.',
      };
    case 'missing_entries':
      return {
        title: problem.name,
        detail: `This send set uses ${formatCount(problem.missingCount, 'entry')} that the backup lacks.`,
      };
    case 'unreferenced_messages':
      return {
        title: `${formatCount(problem.messageCount, 'message')} without an entry`,
        detail: `Will be restored with the tag “${RECOVERED_TAG}”.`,
      };
  }
}
