/** A file that the user picked, dropped or opened with the app. No content is read until it is requested. */
export interface PickedFile {
  name: string;
  byteCount: number;
  /** Reads up to byteCount bytes from byteOffset; fewer at the end of the file. */
  readBytes(byteOffset: number, byteCount: number): Promise<Uint8Array>;
}

export interface OutgoingFile {
  /** A safe file name, with its extension. */
  name: string;
  mimeType: string;
  /** Produces the content in chunks, so that a large file never exists as one value. */
  writeContent(writeChunk: (chunk: Uint8Array) => void): Promise<void> | void;
}

export interface FileService {
  /** Resolves to an empty list when the user cancels. */
  pickFiles(options: { multiple: boolean }): Promise<PickedFile[]>;
  /** Opens a `file:` or `content:` URI that the system handed to the app. Rejects in a browser. */
  openFile(uri: string): Promise<PickedFile>;
  /** Opens the share sheet on phones, and downloads the file in a browser. */
  shareFile(file: OutgoingFile): Promise<void>;
}
