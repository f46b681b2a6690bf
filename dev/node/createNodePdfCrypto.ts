import crypto from 'node:crypto';
import { createOpenSslPdfCrypto } from '@/services/device/createOpenSslPdfCrypto';
import type { PdfCrypto } from '@/services/interfaces/PdfCrypto';

/** The phone's adapter over `node:crypto`. */
export function createNodePdfCrypto(): PdfCrypto {
  return createOpenSslPdfCrypto(crypto);
}
