import { cbc } from '@noble/ciphers/aes.js';
import { md5 } from '@noble/hashes/legacy.js';
import { sha256, sha384, sha512 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';
import type { BlockCipher, PdfCrypto } from '@/services/interfaces/PdfCrypto';

const HASH_FUNCTIONS = { md5, sha256, sha384, sha512 };
const BLOCK_SIZE = 16;

/** @noble processes whole messages, so each call continues from the last ciphertext block of the previous one. */
function createCipher(
  direction: 'encrypt' | 'decrypt',
  key: Uint8Array,
  initializationVector: Uint8Array,
): BlockCipher {
  let chainingBlock = initializationVector.slice();
  return {
    update(input) {
      if (input.length === 0) return input;
      const output = cbc(key, chainingBlock, { disablePadding: true })[direction](input);
      chainingBlock = (direction === 'encrypt' ? output : input).slice(-BLOCK_SIZE);
      return output;
    },
  };
}

/** Web Crypto is asynchronous and has neither MD5 nor unpadded CBC. */
export function createBrowserPdfCrypto(): PdfCrypto {
  return {
    computeHash: (algorithm, bytes) => HASH_FUNCTIONS[algorithm](bytes),
    createEncryptor: (key, initializationVector) => createCipher('encrypt', key, initializationVector),
    createDecryptor: (key, initializationVector) => createCipher('decrypt', key, initializationVector),
    getRandomBytes: (length) => randomBytes(length),
  };
}
