import type { BlockCipher, PdfCrypto } from '@/services/interfaces/PdfCrypto';
import { concatBytes } from './bytes';
import { applyCipher, type ChunkCipher } from './ChunkCipher';
import type { ByteRange } from '../streams/StreamBody';

// An encrypted string or stream is an initialization vector followed by AES-CBC blocks with PKCS #7 padding.
export const BLOCK_SIZE = 16;
export const ZERO_BLOCK = new Uint8Array(BLOCK_SIZE);
const NO_BYTES: Uint8Array = new Uint8Array(0);

function floorToBlock(length: number): number {
  return length - (length % BLOCK_SIZE);
}

function addPadding(bytes: Uint8Array): Uint8Array {
  const paddingLength = BLOCK_SIZE - (bytes.length % BLOCK_SIZE);
  return concatBytes(bytes, new Uint8Array(paddingLength).fill(paddingLength));
}

/** Some producers omit the padding, so a block whose padding is invalid is kept whole. */
function removePadding(block: Uint8Array): Uint8Array {
  const paddingLength = block[BLOCK_SIZE - 1] ?? 0;
  const isValid =
    paddingLength >= 1 &&
    paddingLength <= BLOCK_SIZE &&
    block.subarray(-paddingLength).every((byte) => byte === paddingLength);
  return isValid ? block.subarray(0, -paddingLength) : block;
}

function updateCipher(cipher: BlockCipher, blocks: Uint8Array): Uint8Array {
  return blocks.length > 0 ? cipher.update(blocks) : NO_BYTES;
}

export function getEncryptedLength(plainLength: number): number {
  return floorToBlock(plainLength) + 2 * BLOCK_SIZE;
}

/**
 * Encrypts one message. The ciphertext of a leading random block serves as its initialization vector, whatever
 * the chaining state of `cipher` is, so consecutive messages can share one native cipher object.
 */
export function createAesEncryptor(pdfCrypto: PdfCrypto, cipher: BlockCipher): ChunkCipher {
  let pendingBytes = pdfCrypto.getRandomBytes(BLOCK_SIZE);
  return {
    update(chunk) {
      const bytes = concatBytes(pendingBytes, chunk);
      const readyLength = floorToBlock(bytes.length);
      pendingBytes = bytes.slice(readyLength);
      return updateCipher(cipher, bytes.subarray(0, readyLength));
    },
    finish: () => cipher.update(addPadding(pendingBytes)),
  };
}

/** Bytes after the last whole block, such as an end-of-line marker counted in /Length, are ignored. */
export function createAesDecryptor(pdfCrypto: PdfCrypto, key: Uint8Array): ChunkCipher {
  let cipher: BlockCipher | undefined;
  let pendingBytes = NO_BYTES;
  return {
    update(chunk) {
      let bytes = concatBytes(pendingBytes, chunk);
      if (!cipher && bytes.length >= BLOCK_SIZE) {
        cipher = pdfCrypto.createDecryptor(key, bytes.slice(0, BLOCK_SIZE));
        bytes = bytes.subarray(BLOCK_SIZE);
      }
      // The last whole block is held back, because it may be the one with the padding.
      const readyLength = Math.max(0, floorToBlock(bytes.length) - BLOCK_SIZE);
      pendingBytes = bytes.slice(readyLength);
      return cipher ? updateCipher(cipher, bytes.subarray(0, readyLength)) : NO_BYTES;
    },
    finish() {
      if (!cipher || pendingBytes.length < BLOCK_SIZE) return NO_BYTES;
      return removePadding(cipher.update(pendingBytes.subarray(0, BLOCK_SIZE)));
    },
  };
}

/** Reads only the last two blocks of `range`: the first is the initialization vector of the padded one. */
export function getDecryptedLength(pdfCrypto: PdfCrypto, key: Uint8Array, range: ByteRange): number {
  const tailOffset = floorToBlock(range.length) - 2 * BLOCK_SIZE;
  if (tailOffset < 0) return 0;
  const tailBytes = range.readBytes(tailOffset, 2 * BLOCK_SIZE);
  return tailOffset + applyCipher(createAesDecryptor(pdfCrypto, key), tailBytes).length;
}
