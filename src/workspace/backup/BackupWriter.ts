import type { CryptoService } from '@/src/transfer/CryptoService';
import { BackupChecksum } from './BackupChecksum';
import {
  BACKUP_SECTIONS,
  formatChecksumLine,
  formatHeaderLine,
  formatSectionLine,
  SECTION_END_LINE,
  type BackupHeader,
  type RecordFields,
} from './backupFormat';
import { splitLines } from './readLines';

const CHUNK_LENGTH = 512 * 1024;

type SectionName = keyof typeof BACKUP_SECTIONS;
type SectionRecord<Name extends SectionName> = RecordFields<(typeof BACKUP_SECTIONS)[Name]>;

const textEncoder = new TextEncoder();

/** Writes the lines of a backup in chunks, and its checksum at the end. */
export class BackupWriter {
  private readonly checksum: BackupChecksum;
  private pendingText: string;

  constructor(
    header: BackupHeader,
    crypto: CryptoService,
    private readonly writeChunk: (chunk: Uint8Array) => void,
  ) {
    this.checksum = new BackupChecksum(crypto);
    this.pendingText = `${formatHeaderLine(header)}\n`;
  }

  async writeSection<Name extends SectionName>(
    name: Name,
    writeRecords: (writeRecord: (record: SectionRecord<Name>) => Promise<void>) => Promise<unknown>,
  ): Promise<void> {
    // A line is held back until the next one shows whether it needs a comma.
    let heldLine = formatSectionLine(name);
    let separator = '';
    await writeRecords(async (record) => {
      this.pendingText += `${heldLine}${separator}\n`;
      heldLine = JSON.stringify({ type: BACKUP_SECTIONS[name], ...record });
      separator = ',';
      if (this.pendingText.length >= CHUNK_LENGTH) await this.flushLines();
    });
    this.pendingText += `${heldLine}\n${SECTION_END_LINE}\n`;
  }

  writeArray<Name extends SectionName>(name: Name, records: readonly SectionRecord<Name>[]): Promise<void> {
    return this.writeSection(name, async (writeRecord) => {
      for (const record of records) await writeRecord(record);
    });
  }

  /** The file ends without a line feed, so that the checksum accounts for every byte. */
  async finish(): Promise<void> {
    await this.flushLines();
    this.writeChunk(textEncoder.encode(formatChecksumLine(await this.checksum.computeChecksum())));
  }

  private async flushLines(): Promise<void> {
    const chunk = textEncoder.encode(this.pendingText);
    this.pendingText = '';
    await this.checksum.addLines(splitLines(chunk).slice(0, -1));
    this.writeChunk(chunk);
  }
}
