import type { PdfCrypto } from '@/services/interfaces/PdfCrypto';

const BLOCK_LENGTH = 1024 * 1024;

/** Computes, for one file after another, the SHA-256 of the SHA-256 digests of the file's 1 MiB blocks. */
export class Checksum {
  private readonly block = new Uint8Array(BLOCK_LENGTH);
  private filledLength = 0;
  private digestBytes: number[] = [];

  constructor(private readonly pdfCrypto: PdfCrypto) {}

  addBytes(bytes: Uint8Array): void {
    for (let offset = 0; offset < bytes.length;) {
      const part = bytes.subarray(offset, offset + BLOCK_LENGTH - this.filledLength);
      this.block.set(part, this.filledLength);
      this.filledLength += part.length;
      offset += part.length;
      if (this.filledLength === BLOCK_LENGTH) this.finishBlock();
    }
  }

  /** Returns, in hexadecimal, the checksum of the bytes added since the last call. */
  finishFile(): string {
    if (this.filledLength > 0) this.finishBlock();
    const digest = this.pdfCrypto.computeHash('sha256', Uint8Array.from(this.digestBytes));
    this.digestBytes = [];
    return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
  }

  private finishBlock(): void {
    this.digestBytes.push(...this.pdfCrypto.computeHash('sha256', this.block.subarray(0, this.filledLength)));
    this.filledLength = 0;
  }
}
