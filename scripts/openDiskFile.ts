import { open, stat } from 'node:fs/promises';
import path from 'node:path';
import type { ImportFile } from '@/src/import/types';

/** Adapts a path to the import code. For a missing or unreadable file, readBytes rejects. */
export async function openDiskFile(filePath: string): Promise<ImportFile> {
  const stats = await stat(filePath).catch(() => null);
  return {
    name: path.basename(filePath),
    byteCount: stats?.size ?? 0,
    async readBytes(byteOffset, byteCount) {
      const handle = await open(filePath);
      try {
        const { buffer, bytesRead } = await handle.read(new Uint8Array(byteCount), 0, byteCount, byteOffset);
        return buffer.subarray(0, bytesRead);
      } finally {
        await handle.close();
      }
    },
  };
}
