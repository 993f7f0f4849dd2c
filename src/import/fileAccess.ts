import { ImportError } from './ImportError';
import type { ImportFile } from './types';

/** Wraps bytes that are already in memory. */
export function createMemoryFile(name: string, bytes: Uint8Array): ImportFile {
  return {
    name,
    byteCount: bytes.length,
    readBytes: async (byteOffset, byteCount) => bytes.subarray(byteOffset, byteOffset + byteCount),
  };
}

/** Reads [startOffset, endOffset). A failed or short read is an `unreadable` error, never a shorter file. */
export async function readFileRange(
  file: ImportFile,
  startOffset: number,
  endOffset: number,
): Promise<Uint8Array> {
  const byteCount = endOffset - startOffset;
  const bytes = await file.readBytes(startOffset, byteCount).catch(() => null);
  if (bytes?.length !== byteCount) throw new ImportError('unreadable');
  return bytes;
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Stands for a file that could not be opened, so that the import result lists it. */
export function createUnreadableFile(name: string): ImportFile {
  return {
    name,
    byteCount: 0,
    readBytes: () => Promise.reject(new Error(`The file name=${name} could not be opened`)),
  };
}
