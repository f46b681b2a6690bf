export type HashAlgorithm = 'md5' | 'sha256' | 'sha384' | 'sha512';

/** AES-CBC without padding. The chaining state carries over from one `update` to the next. */
export interface BlockCipher {
  /** `bytes.length` must be a multiple of 16. Returns the same number of bytes. */
  update(bytes: Uint8Array): Uint8Array;
}

/** The primitives of the PDF security handler. A key has 16 or 32 bytes. */
export interface PdfCrypto {
  computeHash(algorithm: HashAlgorithm, bytes: Uint8Array): Uint8Array;
  createEncryptor(key: Uint8Array, initializationVector: Uint8Array): BlockCipher;
  createDecryptor(key: Uint8Array, initializationVector: Uint8Array): BlockCipher;
  getRandomBytes(length: number): Uint8Array;
}
