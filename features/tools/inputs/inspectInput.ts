import type { ProcessingServices } from '@/services/interfaces/ProcessingServices';
import { classifyError } from '@/services/jobs/classifyError';
import { validateInput } from '@/services/jobs/validateRequest';
import type { InputFile } from './InputFile';

/** The engines load on first use, so that startup does not evaluate them. */
async function readProperties(services: ProcessingServices, input: InputFile): Promise<Partial<InputFile>> {
  if (input.kind === 'image') {
    const { verifyImage } = await import('@/services/image/verifyImage');
    const { widthPx, heightPx } = await verifyImage(services, input.path);
    return { imageSize: { widthPx, heightPx } };
  }
  const { inspectPdf } = await import('@/services/pdf/inspectPdf');
  const { pageCount, ...properties } = await inspectPdf(services, input.path, input.password);
  return { ...properties, pageCount: pageCount ?? undefined };
}

/** Returns `input` with what its contents say about it, or with the reason why it cannot be processed. */
export async function inspectInput(services: ProcessingServices, input: InputFile): Promise<InputFile> {
  try {
    const sizeBytes = validateInput(services.fileStore, input, input.kind);
    return { ...input, sizeBytes, ...(await readProperties(services, input)) };
  } catch (error) {
    return { ...input, failure: classifyError(error, services.fileStore) };
  }
}
