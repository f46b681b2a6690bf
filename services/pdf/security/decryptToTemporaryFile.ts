import { createTemporaryPath } from '@/services/files/temporaryFiles';
import type { FilePath } from '@/services/interfaces/FileStore';
import type { PdfJob } from '../PdfDocument';
import { withPdfDocument } from '../reader/openPdfDocument';
import { writePdf } from '../writer/writePdf';

export interface DecryptedFile {
  path: FilePath;
  /** True when `path` is a decrypted copy, which must not be cached or kept. */
  isTemporary: boolean;
  /** Deletes the copy, if there is one. */
  release(): void;
}

/** Returns a file that the page rasterizer can open: the input itself, or a decrypted copy of it. */
export function decryptToTemporaryFile(
  job: PdfJob,
  input: { path: FilePath; password?: string },
): Promise<DecryptedFile> {
  return withPdfDocument(job, input, async (pdf) => {
    if (!pdf.isEncrypted) return { path: input.path, isTemporary: false, release: () => undefined };
    const path = createTemporaryPath('pdf');
    const release = (): void => job.services.fileStore.deletePath(path);
    try {
      await writePdf(job, pdf, path, { password: null });
    } catch (error) {
      release();
      throw error;
    }
    return { path, isTemporary: true, release };
  });
}
