import type { BlockCipher, HashAlgorithm, PdfCrypto } from '@/services/interfaces/PdfCrypto';

interface OpenSslCipher {
  setAutoPadding(isEnabled: boolean): unknown;
  update(bytes: Uint8Array): Uint8Array;
}

type CreateCipher = (algorithm: string, key: Uint8Array, initializationVector: Uint8Array) => OpenSslCipher;

/** The subset of `node:crypto` that react-native-quick-crypto also implements. */
export interface OpenSslModule {
  createHash(algorithm: HashAlgorithm): { update(bytes: Uint8Array): { digest(): Uint8Array } };
  createCipheriv: CreateCipher;
  createDecipheriv: CreateCipher;
  randomBytes(length: number): Uint8Array;
}

// Both modules return a Buffer, whose slice() shares memory, unlike that of a Uint8Array.
function toPlainBytes(buffer: Uint8Array): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength);
}

function toBlockCipher(cipher: OpenSslCipher): BlockCipher {
  cipher.setAutoPadding(false);
  return { update: (bytes) => toPlainBytes(cipher.update(bytes)) };
}

function getAlgorithm(key: Uint8Array): string {
  return `aes-${key.length * 8}-cbc`;
}

export function createOpenSslPdfCrypto(openSsl: OpenSslModule): PdfCrypto {
  return {
    computeHash: (algorithm, bytes) => toPlainBytes(openSsl.createHash(algorithm).update(bytes).digest()),
    createEncryptor: (key, initializationVector) =>
      toBlockCipher(openSsl.createCipheriv(getAlgorithm(key), key, initializationVector)),
    createDecryptor: (key, initializationVector) =>
      toBlockCipher(openSsl.createDecipheriv(getAlgorithm(key), key, initializationVector)),
    getRandomBytes: (length) => toPlainBytes(openSsl.randomBytes(length)),
  };
}
