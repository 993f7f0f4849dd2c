import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import type { CryptoService } from '@/src/transfer/CryptoService';

const LOWERCASE_HEX_BYTES = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

export const systemCrypto: CryptoService = {
  async computeSha256(bytes) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    return Array.from(new Uint8Array(hash), (byte) => LOWERCASE_HEX_BYTES[byte]).join('');
  },
  createUuid: randomUUID,
};
