import type { ImageSize, ImageTransform } from '@/services/interfaces/ImageCodec';
import type { ProcessingServices } from '@/services/interfaces/ProcessingServices';
import { hasFreeSpace } from '@/services/jobs/freeSpace';
import { JobError } from '@/services/jobs/JobError';
import type { InputImageFormat } from './ImageInfo';

export type ImageServices = Pick<ProcessingServices, 'fileStore' | 'imageCodec'>;

/** Support for these depends on the system version, so a decoding failure does not prove damage. */
const OPTIONAL_FORMATS: InputImageFormat[] = ['heic', 'avif', 'tiff', 'bmp'];

/** Calls the codec and converts its failure, whose message differs by platform, to a `JobError`. */
export async function runCodec(
  { fileStore, imageCodec }: ImageServices,
  transform: ImageTransform,
  inputFormat: InputImageFormat,
): Promise<ImageSize> {
  try {
    return await imageCodec.transformImage(transform);
  } catch (error) {
    if (error instanceof JobError) throw error;
    const message = `transformImage failed for inputFormat=${inputFormat}: ${String(error)}`;
    if (!hasFreeSpace(fileStore, 0)) throw new JobError('notEnoughSpace', message);
    throw new JobError(OPTIONAL_FORMATS.includes(inputFormat) ? 'unsupportedFormat' : 'corruptFile', message);
  }
}
