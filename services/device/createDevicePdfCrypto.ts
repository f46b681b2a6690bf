import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'react-native-quick-crypto';
import type { PdfCrypto } from '@/services/interfaces/PdfCrypto';
import { createOpenSslPdfCrypto } from './createOpenSslPdfCrypto';

export function createDevicePdfCrypto(): PdfCrypto {
  // With inline requires, these wrappers defer the library and its Node polyfills until the first call.
  return createOpenSslPdfCrypto({
    createHash: (algorithm) => createHash(algorithm),
    createCipheriv: (...parameters) => createCipheriv(...parameters),
    createDecipheriv: (...parameters) => createDecipheriv(...parameters),
    randomBytes: (length) => randomBytes(length),
  });
}
