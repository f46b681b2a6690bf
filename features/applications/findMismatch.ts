import type { NewLibraryFile } from '@/features/library/libraryStore';
import { getSizeRange } from '@/services/image/sizeRange';
import type { Requirement } from './checklist';

export type Mismatch = 'format' | 'protected' | 'dimensions' | 'tooLarge' | 'tooSmall';

export type MeasuredFile = Pick<NewLibraryFile, 'format' | 'sizeBytes' | 'imageSize' | 'isEncrypted'>;

/** Returns the first reason for which the form would refuse `file`, or undefined when there is none. */
export function findMismatch(requirement: Requirement, file: MeasuredFile): Mismatch | undefined {
  if (file.format !== requirement.format) return 'format';
  if (file.isEncrypted) return 'protected';
  const hasRequiredDimensions = (['widthPx', 'heightPx'] as const).every(
    (key) => requirement[key] === undefined || requirement[key] === file.imageSize?.[key],
  );
  if (!hasRequiredDimensions) return 'dimensions';
  const { minSizeBytes, maxSizeBytes } = getSizeRange(requirement);
  if (file.sizeBytes > maxSizeBytes) return 'tooLarge';
  return file.sizeBytes < minSizeBytes ? 'tooSmall' : undefined;
}
