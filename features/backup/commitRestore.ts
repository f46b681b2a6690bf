import { LIBRARY_DIRECTORY } from '@/features/library/libraryFile';
import { getStoredFileId } from '@/features/library/trash';
import { classifyError } from '@/services/jobs/classifyError';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import type { NextGeneration, RawRecord } from '@/services/storage/NextGeneration';
import { isRecordsEntry } from './backupManifest';
import { getLibraryFileId, LAST_BACKUP_KEY, lastBackupCollection } from './backupRecords';
import { STAGING_DIRECTORY, writeRestorePlan } from './restoreStaging';
import { readStagedRecords, type StagedBackup } from './stageBackup';
import { trackProgress, type OperationOptions } from './trackProgress';

/** A backup without files leaves the phone's Library in place, so its records join the restored ones. */
async function readKeptRecords({ repository }: AppRuntime, { manifest }: StagedBackup): Promise<RawRecord[]> {
  if (manifest.includesFiles) return [];
  const keys = (await repository.listRawKeys()).filter((key) => getLibraryFileId(key) !== undefined);
  const texts = await repository.readRawTexts(keys);
  return keys.flatMap((key, index): RawRecord[] => (texts[index] ? [[key, texts[index]]] : []));
}

function listObsoleteNames({ services }: AppRuntime, { manifest, rawKeys }: StagedBackup): string[] {
  if (!manifest.includesFiles) return [];
  const restoredIds = new Set(rawKeys.map(getLibraryFileId));
  const restoredPaths = new Set(manifest.entries.map(({ name }) => name));
  return services.fileStore
    .listNames(LIBRARY_DIRECTORY)
    .filter(
      (name) => !restoredIds.has(getStoredFileId(name)) && !restoredPaths.has(`${LIBRARY_DIRECTORY}/${name}`),
    );
}

async function fillGeneration(
  runtime: AppRuntime,
  nextGeneration: NextGeneration,
  backup: StagedBackup,
  options: OperationOptions,
): Promise<void> {
  const { createdAt, entries } = backup.manifest;
  const keptRecords = await readKeptRecords(runtime, backup);
  const keptFileIds = new Set(keptRecords.map(([key]) => getLibraryFileId(key)));
  await nextGeneration.writeRecords([
    ...keptRecords,
    [`${lastBackupCollection.name}/${LAST_BACKUP_KEY}`, JSON.stringify({ createdAt })],
  ]);
  const recordsEntries = entries.filter(isRecordsEntry);
  const advanceProgress = trackProgress(recordsEntries.length, options);
  for (const { name } of recordsEntries) {
    const records = readStagedRecords(runtime.services.fileStore, name);
    await nextGeneration.writeRecords(records.filter(([key]) => !keptFileIds.has(getLibraryFileId(key))));
    await advanceProgress(1);
  }
}

/**
 * Replaces every record with those of the staged backup, in one write at the end. The app must then launch
 * again, which moves the files into place. Rejects with a `JobError`, having changed nothing.
 */
export async function commitRestore(
  runtime: AppRuntime,
  backup: StagedBackup,
  options: OperationOptions = {},
): Promise<void> {
  const { fileStore } = runtime.services;
  const nextGeneration = runtime.repository.createNextGeneration();
  try {
    await runtime.repository.flush();
    await nextGeneration.clear();
    await fillGeneration(runtime, nextGeneration, backup, options);
    writeRestorePlan(fileStore, {
      generation: nextGeneration.generation,
      obsoleteNames: listObsoleteNames(runtime, backup),
    });
    await nextGeneration.commit();
  } catch (error) {
    const jobError = classifyError(error, fileStore);
    // If this fails too, the staged files stay, and the next launch settles them by the header that it finds.
    await nextGeneration.clear().then(
      () => fileStore.deletePath(STAGING_DIRECTORY),
      () => {},
    );
    throw jobError;
  }
}
