import type { FilePath } from '@/services/interfaces/FileStore';
import { createId } from '@/utils/createId';

/** Deleted at every launch, so nothing decrypted or partial outlives the process that wrote it. */
export const TEMPORARY_DIRECTORY: FilePath = 'cache/temporary';

/** Returns an unused path for a file or directory. */
export function createTemporaryPath(extension?: string): FilePath {
  return `${TEMPORARY_DIRECTORY}/${createId()}${extension ? `.${extension}` : ''}`;
}
