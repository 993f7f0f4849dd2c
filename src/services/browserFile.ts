import type { PickedFile } from './FileService';

/** Adapts a browser File, from the picker or from a drop event. */
export function wrapBrowserFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async (byteOffset, byteCount) =>
      new Uint8Array(await file.slice(byteOffset, byteOffset + byteCount).arrayBuffer()),
  };
}
