import fc from 'fast-check';
import { createBrowserPdfCrypto } from '@/dev/browser/createBrowserPdfCrypto';
import {
  createAesDecryptor,
  createAesEncryptor,
  getEncryptedLength,
  ZERO_BLOCK,
} from '@/services/pdf/security/aes';
import { applyCipher, applyCipherToBody, type ChunkCipher } from '@/services/pdf/security/ChunkCipher';
import { createRc4Cipher } from '@/services/pdf/security/rc4';
import { concatenateChunks, createBytesBody } from '@/services/pdf/streams/StreamBody';
import { createFakePdfCrypto } from '@/test/support/createFakePdfCrypto';

const KEY = new Uint8Array(32).fill(7);
const messages = fc.uint8Array({ maxLength: 100, size: 'max' });
const chunkLengths = fc.integer({ min: 1, max: 40 });
const pdfCrypto = createFakePdfCrypto();

function applyInChunks(cipher: ChunkCipher, bytes: Uint8Array, chunkLength: number): Uint8Array {
  return concatenateChunks(applyCipherToBody(cipher, createBytesBody(bytes), chunkLength));
}

function createEncryptor(cryptoModule = pdfCrypto): ChunkCipher {
  return createAesEncryptor(cryptoModule, cryptoModule.createEncryptor(KEY, ZERO_BLOCK));
}

it.each([1, 4, 100])('gives the published RC4 ciphertext with chunkLength=%i', (chunkLength) => {
  const ciphertext = applyInChunks(
    createRc4Cipher(Buffer.from('Key')),
    Buffer.from('Plaintext'),
    chunkLength,
  );
  expect(Buffer.from(ciphertext).toString('hex')).toBe('bbf316e8d940af0ad3');
});

it.each([
  ['the phone', 'the preview', pdfCrypto, createBrowserPdfCrypto()],
  ['the preview', 'the phone', createBrowserPdfCrypto(), pdfCrypto],
])('decrypts AES from %s on %s, for any chunk lengths', (_, __, encryptingCrypto, decryptingCrypto) => {
  const property = fc.property(messages, chunkLengths, chunkLengths, (message, firstLength, secondLength) => {
    const ciphertext = applyInChunks(createEncryptor(encryptingCrypto), message, firstLength);
    expect([...applyInChunks(createAesDecryptor(decryptingCrypto, KEY), ciphertext, secondLength)]).toEqual([
      ...message,
    ]);
  });
  fc.assert(property, { seed: 1 });
});

it('predicts the AES ciphertext length', () => {
  const property = fc.property(messages, (message) => {
    expect(applyCipher(createEncryptor(), message)).toHaveLength(getEncryptedLength(message.length));
  });
  fc.assert(property, { seed: 1 });
});

it('encrypts equal messages differently', () => {
  expect(applyCipher(createEncryptor(), KEY)).not.toEqual(applyCipher(createEncryptor(), KEY));
});

it.each([0, 5, 16, 31])('decrypts a truncated AES message of length=%i to nothing', (length) => {
  expect(applyCipher(createAesDecryptor(pdfCrypto, KEY), new Uint8Array(length))).toHaveLength(0);
});
