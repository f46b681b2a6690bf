import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'react-native-quick-crypto';
import type { PdfCrypto } from '@/services/interfaces/PdfCrypto';
import { createOpenSslPdfCrypto } from './createOpenSslPdfCrypto';

export function createDevicePdfCrypto(): PdfCrypto {
  return createOpenSslPdfCrypto({ createHash, createCipheriv, createDecipheriv, randomBytes });
}
