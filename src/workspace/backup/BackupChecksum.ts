import type { CryptoService } from '@/src/transfer/CryptoService';
import { computeTextSha256 } from '@/src/workspace/storage/textDigest';

/** The SHA-256 of the concatenated hexadecimal digests of the lines. It needs no incremental hash. */
export class BackupChecksum {
  private readonly digestGroups: string[] = [];

  constructor(private readonly crypto: CryptoService) {}

  /** lines exclude their line endings. Await each call before the next. */
  async addLines(lines: readonly Uint8Array[]): Promise<void> {
    const digests = await Promise.all(lines.map((line) => this.crypto.computeSha256(line)));
    this.digestGroups.push(digests.join(''));
  }

  computeChecksum(): Promise<string> {
    return computeTextSha256(this.crypto, this.digestGroups.join(''));
  }
}
