import type { FilePath } from '@/services/interfaces/FileStore';
import { createCheckpoint } from '@/services/jobs/createCheckpoint';
import type { PdfJob } from '../PdfDocument';
import { getMetadata } from './documentMetadata';
import type { PdfMetadata } from './PdfMetadata';
import { withPdfDocument } from '../reader/openPdfDocument';

export function readPdfMetadata(
  services: PdfJob['services'],
  input: { path: FilePath; password?: string },
): Promise<PdfMetadata> {
  return withPdfDocument({ services, checkpoint: createCheckpoint() }, input, async (pdf) =>
    getMetadata(pdf),
  );
}
