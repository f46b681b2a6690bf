import { createTemporaryPath } from '@/services/files/temporaryFiles';
import type { PickedFile } from '@/services/interfaces/FilePicker';
import { classifyError } from '@/services/jobs/classifyError';
import { assertFreeSpace } from '@/services/jobs/freeSpace';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { stageBackup, type StagedBackup } from './stageBackup';
import type { OperationOptions } from './trackProgress';

export async function stagePickedBackup(
  runtime: AppRuntime,
  file: PickedFile,
  options: OperationOptions,
): Promise<StagedBackup> {
  const { fileStore, filePicker } = runtime.services;
  const path = createTemporaryPath('zip');
  try {
    // The copy of the archive and its extracted contents exist together.
    assertFreeSpace(fileStore, 2 * (file.sizeBytes ?? 0));
    await fileStore
      .importFile(file.uri, path)
      .catch((error) => Promise.reject(classifyError(error, fileStore)));
    return await stageBackup(runtime, path, options);
  } finally {
    filePicker.releaseFile(file);
    fileStore.deletePath(path);
  }
}
