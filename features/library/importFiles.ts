import { inspectInput } from '@/features/tools/inputs/inspectInput';
import { detectFileFormat, getFileKind } from '@/services/files/fileFormats';
import { createTemporaryPath } from '@/services/files/temporaryFiles';
import type { PickedFile } from '@/services/interfaces/FilePicker';
import type { FilePath } from '@/services/interfaces/FileStore';
import type { ProcessingServices } from '@/services/interfaces/ProcessingServices';
import { classifyError } from '@/services/jobs/classifyError';
import { assertFreeSpace } from '@/services/jobs/freeSpace';
import { JobError, type JobFailure } from '@/services/jobs/JobError';
import { validateInputSize } from '@/services/jobs/validateRequest';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { createLibraryStore, type NewLibraryFile } from './libraryStore';

export interface ImportFailure {
  name: string;
  failure: JobFailure;
}

/** Identifies a file by its contents. `failure` is set when its format is known and it cannot be read. */
export async function inspectFile(
  services: ProcessingServices,
  path: FilePath,
  name: string,
): Promise<{ file: NewLibraryFile; failure?: JobFailure }> {
  const format = detectFileFormat(services.fileStore, path);
  if (!format) throw new JobError('unsupportedFormat', `unknown signature at path=${path}`);
  const sizeBytes = services.fileStore.getFileSize(path) ?? 0;
  const input = { id: path, name, path, kind: getFileKind(format), sizeBytes };
  const { failure, pageCount, imageSize, isEncrypted } = await inspectInput(services, input);
  return { file: { sourcePath: path, name, format, sizeBytes, pageCount, imageSize, isEncrypted }, failure };
}

async function importFile(runtime: AppRuntime, pickedFile: PickedFile): Promise<JobFailure | undefined> {
  const { fileStore, filePicker } = runtime.services;
  const path = createTemporaryPath();
  try {
    validateInputSize(pickedFile.name, pickedFile.sizeBytes ?? 0);
    assertFreeSpace(fileStore, pickedFile.sizeBytes ?? 0);
    await fileStore.importFile(pickedFile.uri, path);
    const { file, failure } = await inspectFile(runtime.services, path, pickedFile.name);
    if (!failure) await runtime.getStore(createLibraryStore).addFiles([file]);
    return failure;
  } catch (error) {
    return classifyError(error, fileStore);
  } finally {
    fileStore.deletePath(path);
    filePicker.releaseFile(pickedFile);
  }
}

/** Copies each readable PDF or image into the Library, and returns the files that were refused. */
export async function importFiles(runtime: AppRuntime, pickedFiles: PickedFile[]): Promise<ImportFailure[]> {
  const failures: ImportFailure[] = [];
  for (const pickedFile of pickedFiles) {
    const failure = await importFile(runtime, pickedFile);
    if (failure) failures.push({ name: pickedFile.name, failure });
  }
  return failures;
}
