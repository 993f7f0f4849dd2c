import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileService, PickedFile } from './FileService';

function toPickedFile(file: File, name: string): PickedFile {
  return {
    name,
    byteCount: file.size,
    async readBytes(byteOffset, byteCount) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = byteOffset;
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
  };
}

export const systemFiles: FileService = {
  async pickFiles({ multiple }) {
    // No MIME type identifies .syx files, so the picker offers every file and the content decides.
    const result = await getDocumentAsync({ type: '*/*', multiple, copyToCacheDirectory: true });
    return (result.assets ?? []).map((asset) => toPickedFile(new File(asset.uri), asset.name));
  },

  async openFile(uri) {
    const file = new File(uri);
    if (!file.exists) throw new Error(`No readable file exists at uri=${uri}`);
    return toPickedFile(file, file.name);
  },

  async shareFile({ name, mimeType, writeContent }) {
    // The receiving app can read the file after shareAsync resolves, so it stays in the cache directory.
    const file = new File(new Directory(Paths.cache, 'exports'), name);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    try {
      await writeContent((chunk) => handle.writeBytes(chunk));
    } finally {
      handle.close();
    }
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
