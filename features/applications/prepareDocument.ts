import { inspectFile } from '@/features/library/importFiles';
import { createLibraryStore, type NewLibraryFile } from '@/features/library/libraryStore';
import type { Task } from '@/features/tasks/task';
import { createTemporaryPath } from '@/services/files/temporaryFiles';
import { addReturnListener } from '@/services/jobs/addReturnListener';
import { classifyError } from '@/services/jobs/classifyError';
import type { JobFailure } from '@/services/jobs/JobError';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import type { RequiredDocument } from './checklist';
import { createChecklistStore } from './checklistStore';
import type { Conversion } from './convertDocument';
import { getDocumentFileName } from './documentNames';
import type { Mismatch } from './findMismatch';

export interface Preparation extends Pick<Conversion, 'inputs' | 'cropSelection' | 'onProgress'> {
  task: Pick<Task, 'id' | 'title'>;
  document: RequiredDocument;
  /** Cancels the work. It is also aborted when the app returns from the background, as a job is. */
  controller: AbortController;
}

export type PreparationFailure =
  { state: 'failed'; failure: JobFailure } | { state: 'mismatched'; mismatch: Mismatch; sizeBytes: number };

export type PreparationResult =
  { state: 'checked'; file: NewLibraryFile } | { state: 'cancelled' } | PreparationFailure;

/**
 * Converts the inputs and reads the result back. Only a result that meets the requirement enters the Library
 * and checks the document off. Never rejects, and leaves no temporary file.
 */
export async function prepareDocument(
  runtime: AppRuntime,
  { task, document, controller, ...conversion }: Preparation,
): Promise<PreparationResult> {
  const { services } = runtime;
  const { requirement } = document;
  const { signal } = controller;
  const outputDirectory = createTemporaryPath();
  let isInterrupted = false;
  const removeListener = addReturnListener(services.appLifecycle, () => {
    isInterrupted ||= !signal.aborted;
    controller.abort();
  });

  try {
    // Both import the image engine, which startup must not evaluate.
    const { convertDocument } = await import('./convertDocument');
    const { findMismatch } = await import('./findMismatch');
    const path = await convertDocument(services, { ...conversion, requirement, outputDirectory, signal });
    const { file, failure } = await inspectFile(services, path, getDocumentFileName(document, task.title));
    if (failure) return { state: 'failed', failure };
    const mismatch = findMismatch(requirement, file);
    if (mismatch) return { state: 'mismatched', mismatch, sizeBytes: file.sizeBytes };

    const [libraryFile] = await runtime.getStore(createLibraryStore).addFiles([file]);
    if (libraryFile)
      await runtime.getStore(createChecklistStore).checkDocument(task.id, document.id, libraryFile.id);
    return { state: 'checked', file };
  } catch (error) {
    if (signal.aborted && !isInterrupted) return { state: 'cancelled' };
    return { state: 'failed', failure: classifyError(error, services.fileStore) };
  } finally {
    removeListener();
    services.fileStore.deletePath(outputDirectory);
  }
}
