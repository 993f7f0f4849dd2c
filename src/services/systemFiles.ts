import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { MAX_ZIP_EXPANDED_BYTES } from '@/src/import/limits';
import type { FileService, PickedFile } from './FileService';
import { waitForSheetDismissal } from './sheetDismissal';

/** iOS hands over a copy in this directory, which is backed up to iCloud and never emptied. */
const IOS_INBOX_FILE = /^file:[^?#]*\/Application\/[\w-]+\/Documents\/Inbox\/[^/]+$/;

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
    await waitForSheetDismissal();
    // No MIME type identifies .syx files, so the picker offers every file and the content decides.
    const result = await getDocumentAsync({ type: '*/*', multiple, copyToCacheDirectory: true });
    return (result.assets ?? []).map((asset) => toPickedFile(new File(asset.uri), asset.name));
  },

  async openFile(uri) {
    const file = new File(uri);
    if (!file.exists) throw new Error(`No readable file exists at uri=${uri}`);
    // The reader refuses a file of this size without needing a copy.
    if (file.size > MAX_ZIP_EXPANDED_BYTES) return toPickedFile(file, file.name);

    // Android cannot open a handle on most content: URIs, and only a copy gets the file's display name.
    const directory = new Directory(Paths.cache, 'opened', randomUUID());
    directory.create({ intermediates: true });
    await file.copy(directory);
    if (IOS_INBOX_FILE.test(decodeURIComponent(file.uri))) file.delete();
    const [copy] = directory.list() as File[];
    return toPickedFile(copy, copy.name);
  },

  async shareFile({ name, mimeType, writeContent }) {
    // The receiving app can read the file after shareAsync resolves, so it stays in the cache directory.
    const directory = new Directory(Paths.cache, 'exports');
    // File leaves `[` and `]` in a path segment unescaped, and java.net.URI rejects them on Android.
    const file = new File(`${directory.uri}/${encodeURIComponent(name)}`);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    try {
      await writeContent((chunk) => handle.writeBytes(chunk));
    } finally {
      handle.close();
    }
    await waitForSheetDismissal();
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
