import type { FilePath } from '@/services/interfaces/FileStore';
import type { ProcessingServices } from '@/services/interfaces/ProcessingServices';
import type { AdvanceProgress } from './trackProgress';

const BLOCK_LENGTH = 1024 * 1024;
const DIGEST_LENGTH = 32;

/** Returns, in hexadecimal, the SHA-256 of the SHA-256 digests of the file's 1 MiB blocks. */
export async function computeChecksum(
  { fileStore, pdfCrypto }: ProcessingServices,
  path: FilePath,
  advanceProgress: AdvanceProgress,
): Promise<string> {
  const reader = fileStore.openReader(path);
  try {
    const blockCount = Math.ceil(reader.sizeBytes / BLOCK_LENGTH);
    const digests = new Uint8Array(blockCount * DIGEST_LENGTH);
    for (let blockIndex = 0; blockIndex < blockCount; blockIndex++) {
      const block = reader.readBytes(blockIndex * BLOCK_LENGTH, BLOCK_LENGTH);
      digests.set(pdfCrypto.computeHash('sha256', block), blockIndex * DIGEST_LENGTH);
      await advanceProgress(block.length);
    }
    return Array.from(pdfCrypto.computeHash('sha256', digests), (byte) =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
  } finally {
    reader.close();
  }
}
