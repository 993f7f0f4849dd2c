import { toByteArray } from 'base64-js';
import type { Task } from '@/src/sysex/task';
import type { CryptoService } from '@/src/transfer/CryptoService';
import { BackupChecksum } from './BackupChecksum';
import { parseBackupLine, type BackupHeader, type BackupLine, type RecordFields } from './backupFormat';
import { readLines, type Line } from './readLines';
import type { BackupSource, PlannedMessage } from './types';

export const MAX_LISTED_PROBLEM_COUNT = 100;

/** The readable records of a backup, without the bytes of its messages. */
export class BackupScan {
  header: BackupHeader | null = null;
  settings: RecordFields<'settings'> | null = null;
  storedChecksum: string | null = null;
  computedChecksum = '';
  readonly entries = new Map<string, RecordFields<'entry'>>();
  readonly snapshots = new Map<string, RecordFields<'snapshot'>>();
  readonly sendSets = new Map<string, RecordFields<'sendSet'>>();
  readonly profiles = new Map<string, RecordFields<'profile'>>();
  readonly messages: (PlannedMessage & { id: string })[] = [];
  readonly receiptLineNumbers = new Map<string, number>();
  readonly originalFileLineNumbers = new Map<string, number>();
  /** At most MAX_LISTED_PROBLEM_COUNT of the unreadable lines. */
  readonly unreadableLineNumbers: number[] = [];
  unreadableLineCount = 0;
}

function addUnique<Value>(map: Map<string, Value>, key: string, value: Value): boolean {
  if (map.has(key)) return false;
  map.set(key, value);
  return true;
}

function omitType<Record extends { type: string }>({ type, ...fields }: Record): Omit<Record, 'type'> {
  return fields;
}

/** Returns false for a line that is unreadable or repeats the id of an earlier record. */
function addLine(scan: BackupScan, line: BackupLine, lineNumber: number): boolean {
  switch (line.type) {
    case 'unreadable':
      return false;
    case 'entry':
      return addUnique(scan.entries, line.id, line);
    case 'snapshot':
      return addUnique(scan.snapshots, line.id, line);
    case 'sendSet':
      return addUnique(scan.sendSets, line.id, omitType(line));
    case 'profile':
      return addUnique(scan.profiles, line.destinationName, omitType(line));
    case 'receipt':
      return addUnique(scan.receiptLineNumbers, line.id, lineNumber);
    case 'originalFile':
      return addUnique(scan.originalFileLineNumbers, line.sha256, lineNumber);
    case 'message':
      scan.messages.push({ id: line.id, sha256: line.sha256, lineNumber });
      return true;
    case 'settings':
      scan.settings = line;
      return true;
    case 'header':
      scan.header ??= line.header;
      return true;
    case 'checksum':
      scan.storedChecksum = line.checksum;
      return true;
    case 'structure':
      return true;
  }
}

/** A record whose bytes do not match its own SHA-256 is unreadable. */
async function parseVerifiedLine({ bytes }: Line, crypto: CryptoService): Promise<BackupLine> {
  const line = parseBackupLine(bytes);
  if (line.type !== 'message' && line.type !== 'originalFile') return line;
  let content: Uint8Array;
  try {
    content = toByteArray(line.type === 'message' ? line.bytes : line.content);
  } catch {
    return { type: 'unreadable' };
  }
  return (await crypto.computeSha256(content)) === line.sha256 ? line : { type: 'unreadable' };
}

export async function scanBackup(
  source: BackupSource,
  crypto: CryptoService,
  task: Task,
  { verifiesContent }: { verifiesContent: boolean },
): Promise<BackupScan> {
  const scan = new BackupScan();
  const checksum = new BackupChecksum(crypto);
  const visitLines = async (lines: Line[]): Promise<void> => {
    const parsedLines = verifiesContent
      ? await Promise.all(lines.map((line) => parseVerifiedLine(line, crypto)))
      : lines.map(({ bytes }) => parseBackupLine(bytes));
    await checksum.addLines(
      lines.filter((_, index) => parsedLines[index].type !== 'checksum').map(({ bytes }) => bytes),
    );
    lines.forEach(({ number }, index) => {
      if (addLine(scan, parsedLines[index], number)) return;
      if (scan.unreadableLineCount++ < MAX_LISTED_PROBLEM_COUNT) scan.unreadableLineNumbers.push(number);
    });
  };
  await readLines(source, visitLines, task);
  scan.computedChecksum = await checksum.computeChecksum();
  return scan;
}
