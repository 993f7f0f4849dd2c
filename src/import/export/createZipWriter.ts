import { Zip, ZipPassThrough } from 'fflate';

interface ZipWriter {
  addFile(fileName: string, bytes: Uint8Array): void;
  /** Writes the central directory. */
  finish(): void;
}

/** Streams a zip to writeChunk. Members are stored: deflating a large library takes minutes without a JIT. */
export function createZipWriter(writeChunk: (chunk: Uint8Array) => void): ZipWriter {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    writeChunk(chunk);
  });
  return {
    addFile(fileName, bytes) {
      const member = new ZipPassThrough(fileName);
      zip.add(member);
      member.push(bytes, true);
    },
    finish: () => zip.end(),
  };
}
