import { createCipheriv, createDecipheriv } from 'react-native-quick-crypto';
import { createDevicePdfCrypto } from '@/services/device/createDevicePdfCrypto';

// The library mirrors node:crypto over the same OpenSSL.
jest.mock('react-native-quick-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    createHash: crypto.createHash,
    randomBytes: crypto.randomBytes,
    createCipheriv: jest.fn(crypto.createCipheriv),
    createDecipheriv: jest.fn(crypto.createDecipheriv),
  };
});

const pdfCrypto = createDevicePdfCrypto();
const BLOCK = new Uint8Array(16);

it.each([
  ['md5', '900150983cd24fb0'],
  ['sha256', 'ba7816bf8f01cfea'],
  ['sha384', 'cb00753f45a35e8b'],
  ['sha512', 'ddaf35a193617aba'],
] as const)('computes the published %s hash of "abc"', (algorithm, expectedPrefix) => {
  const hash = pdfCrypto.computeHash(algorithm, Uint8Array.of(97, 98, 99));
  expect(Buffer.from(hash).toString('hex', 0, 8)).toBe(expectedPrefix);
});

it.each([
  [16, 'aes-128-cbc'],
  [32, 'aes-256-cbc'],
])('selects the cipher for keyLength=%i', (keyLength, expectedAlgorithm) => {
  const key = new Uint8Array(keyLength);
  pdfCrypto.createEncryptor(key, BLOCK);
  pdfCrypto.createDecryptor(key, BLOCK);
  expect(createCipheriv).toHaveBeenLastCalledWith(expectedAlgorithm, key, BLOCK);
  expect(createDecipheriv).toHaveBeenLastCalledWith(expectedAlgorithm, key, BLOCK);
});

it('disables padding, so that decryption holds no block back', () => {
  expect(pdfCrypto.createDecryptor(BLOCK, BLOCK).update(BLOCK)).toHaveLength(16);
});

it('returns arrays whose slice() copies', () => {
  const bytes = pdfCrypto.getRandomBytes(8);
  expect(bytes.slice().buffer).not.toBe(bytes.buffer);
});
