import { createNodePdfCrypto } from '@/dev/node/createNodePdfCrypto';
import type { PdfCrypto } from '@/services/interfaces/PdfCrypto';

/** Real hashes and AES, so that other parsers can open the output, with a counter in place of random bytes. */
export function createFakePdfCrypto(): PdfCrypto {
  const pdfCrypto = createNodePdfCrypto();
  let counter = 0;
  return {
    ...pdfCrypto,
    getRandomBytes(length) {
      counter += 1;
      return pdfCrypto.computeHash('sha512', new TextEncoder().encode(`${counter}`)).slice(0, length);
    },
  };
}
