export interface CryptoService {
  /** Resolves to the SHA-256 digest of bytes as 64 lowercase hexadecimal digits. */
  computeSha256(bytes: Uint8Array): Promise<string>;
  createUuid(): string;
}
