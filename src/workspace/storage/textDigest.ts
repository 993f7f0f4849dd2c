import type { CryptoService } from '@/src/transfer/CryptoService';

export const SHA256_HEX_LENGTH = 64;

const textEncoder = new TextEncoder();

/** Resolves to the SHA-256 of the UTF-8 encoding of text. */
export function computeTextSha256(crypto: CryptoService, text: string): Promise<string> {
  return crypto.computeSha256(textEncoder.encode(text));
}
