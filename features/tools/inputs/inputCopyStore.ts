import { detectFileFormat } from '@/services/files/fileFormats';
import { createTemporaryPath } from '@/services/files/temporaryFiles';
import type { PickedFile } from '@/services/interfaces/FilePicker';
import type { FilePath } from '@/services/interfaces/FileStore';
import { classifyError } from '@/services/jobs/classifyError';
import { assertFreeSpace } from '@/services/jobs/freeSpace';
import { validateInputSize } from '@/services/jobs/validateRequest';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { createId } from '@/utils/createId';
import { getUnfinishedSources, jobCollection, needsInputs } from '../jobs/processingJob';

const INPUT_DIRECTORY = 'inputs';

/** Any value that is unique to the holder of a path. */
type CopyOwner = string | object;

/** Owns the copies of picked files. A copy stays while a screen retains it or a job can be retried with it. */
export interface InputCopyStore {
  /** Resolves to the path of a complete copy, retained for `owner`. Rejects with a `JobError`. */
  importCopy(file: PickedFile, owner: CopyOwner): Promise<FilePath>;
  /** Replaces the paths that `owner` retains. */
  retainPaths(owner: CopyOwner, paths: FilePath[]): void;
  deleteUnusedCopies(): void;
}

export function createInputCopyStore({ services, repository }: AppRuntime): InputCopyStore {
  const { fileStore } = services;
  const jobs = repository.getCollection(jobCollection);
  const pathsByOwner = new Map<CopyOwner, FilePath[]>();

  function deleteUnusedCopies(): void {
    const jobSources = [...jobs.store.getState().records.values()]
      .filter(needsInputs)
      .flatMap(getUnfinishedSources);
    const usedPaths = new Set([...jobSources.map(({ path }) => path), ...[...pathsByOwner.values()].flat()]);
    for (const name of fileStore.listNames(INPUT_DIRECTORY)) {
      const path = `${INPUT_DIRECTORY}/${name}`;
      if (!usedPaths.has(path)) fileStore.deletePath(path);
    }
  }

  return {
    async importCopy({ uri, name, sizeBytes }, owner) {
      const temporaryPath = createTemporaryPath();
      try {
        validateInputSize(name, sizeBytes ?? 0);
        assertFreeSpace(fileStore, sizeBytes ?? 0);
        await fileStore.importFile(uri, temporaryPath);
        const path = `${INPUT_DIRECTORY}/${createId()}.${detectFileFormat(fileStore, temporaryPath) ?? 'bin'}`;
        pathsByOwner.set(owner, [...(pathsByOwner.get(owner) ?? []), path]);
        await fileStore.moveFile(temporaryPath, path);
        return path;
      } catch (error) {
        throw classifyError(error, fileStore);
      } finally {
        fileStore.deletePath(temporaryPath);
      }
    },

    retainPaths(owner, paths) {
      if (paths.length > 0) pathsByOwner.set(owner, paths);
      else pathsByOwner.delete(owner);
    },

    deleteUnusedCopies,
  };
}
