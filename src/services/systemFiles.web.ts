import { getDocumentAsync } from 'expo-document-picker';
import { wrapBrowserFile } from './browserFile';
import type { FileService } from './FileService';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

export const systemFiles: FileService = {
  async pickFiles({ multiple }) {
    const result = await getDocumentAsync({ type: '*/*', multiple, base64: false });
    return (result.assets ?? []).flatMap(({ file }) => (file ? [wrapBrowserFile(file)] : []));
  },

  async openFile(uri) {
    throw new Error(`A browser cannot open uri=${uri}`);
  },

  async shareFile({ name, mimeType, writeContent }) {
    const chunks: BlobPart[] = [];
    await writeContent((chunk) => chunks.push(chunk as Uint8Array<ArrayBuffer>));
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
  },
};
