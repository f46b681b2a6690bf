import { LIBRARY_DIRECTORY } from '@/features/library/libraryFile';
import { writeJsonFile } from '@/services/files/jsonFiles';
import { createTemporaryPath } from '@/services/files/temporaryFiles';
import { MAX_ZIP_CONTENT_BYTES, writeZip, type ZipEntry } from '@/services/files/writeZip';
import type { FilePath, FileStore } from '@/services/interfaces/FileStore';
import { classifyError } from '@/services/jobs/classifyError';
import { assertFreeSpace } from '@/services/jobs/freeSpace';
import { JobError } from '@/services/jobs/JobError';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import type { RawRecord } from '@/services/storage/NextGeneration';
import { FORMAT_VERSION } from '@/services/storage/storageHeader';
import {
  BACKUP_APP_ID,
  ENTRY_NAME_PATTERN,
  MANIFEST_NAME,
  RECORDS_DIRECTORY,
  type BackupManifest,
  type ManifestEntry,
} from './backupManifest';
import { isBackedUp } from './backupRecords';
import { Checksum } from './Checksum';
import { getStageOptions, trackProgress, type OperationOptions } from './trackProgress';

const READ_BATCH_SIZE = 32;
const READ_CHUNK_LENGTH = 256 * 1024;
/** A records entry is closed at this many characters, so that parsing one does not block the screen. */
const RECORDS_ENTRY_LENGTH = 100_000;

export interface Backup {
  /** A temporary file, which the caller deletes. */
  path: FilePath;
  createdAt: string;
  sizeBytes: number;
  /** Records that the system could not read, and that the backup therefore lacks. */
  skippedRecordCount: number;
}

function sumFileSizes(fileStore: FileStore, entries: ZipEntry[]): number {
  return entries.reduce((sum, { path }) => sum + (fileStore.getFileSize(path) ?? 0), 0);
}

function listLibraryEntries(fileStore: FileStore): ZipEntry[] {
  const paths = fileStore.listNames(LIBRARY_DIRECTORY).map((name) => `${LIBRARY_DIRECTORY}/${name}`);
  const entries = paths.filter((path) => ENTRY_NAME_PATTERN.test(path)).map((path) => ({ name: path, path }));
  // Checked first, so that a Library that cannot be archived is refused before any work.
  const sizeBytes = sumFileSizes(fileStore, entries);
  if (sizeBytes > MAX_ZIP_CONTENT_BYTES) {
    throw new JobError('fileTooLarge', `sizeBytes=${sizeBytes} exceeds ${MAX_ZIP_CONTENT_BYTES}`);
  }
  assertFreeSpace(fileStore, sizeBytes);
  return entries;
}

/** Copies the stored text of each record, so that an unreadable record is backed up as it is. */
async function writeRecordFiles(
  { repository, services }: AppRuntime,
  directory: FilePath,
  options: OperationOptions,
): Promise<{ entries: ZipEntry[]; skippedRecordCount: number }> {
  if (!(await repository.flush())) throw new JobError('notEnoughSpace', 'changes are waiting to be stored');
  const keys = (await repository.listRawKeys()).filter(isBackedUp);
  const advanceProgress = trackProgress(keys.length, options);
  const entries: ZipEntry[] = [];
  let records: RawRecord[] = [];
  let textLength = 0;
  let skippedRecordCount = 0;

  function closeEntry(): void {
    const name = `${RECORDS_DIRECTORY}/${entries.length + 1}.json`;
    writeJsonFile(services.fileStore, `${directory}/${name}`, records);
    entries.push({ name, path: `${directory}/${name}` });
    records = [];
    textLength = 0;
  }

  for (let startIndex = 0; startIndex < keys.length; startIndex += READ_BATCH_SIZE) {
    const batchKeys = keys.slice(startIndex, startIndex + READ_BATCH_SIZE);
    const texts = await repository.readRawTexts(batchKeys);
    for (const [index, key] of batchKeys.entries()) {
      const text = texts[index];
      if (text === undefined) skippedRecordCount += 1;
      if (typeof text === 'string') records.push([key, text]);
      textLength += text?.length ?? 0;
      if (textLength >= RECORDS_ENTRY_LENGTH) closeEntry();
    }
    await advanceProgress(batchKeys.length);
  }
  closeEntry();
  return { entries, skippedRecordCount };
}

async function describeEntries(
  { services }: AppRuntime,
  entries: ZipEntry[],
  options: OperationOptions,
): Promise<ManifestEntry[]> {
  const advanceProgress = trackProgress(sumFileSizes(services.fileStore, entries), options);
  const manifestEntries: ManifestEntry[] = [];
  const checksum = new Checksum(services.pdfCrypto);
  for (const { name, path } of entries) {
    const reader = services.fileStore.openReader(path);
    try {
      for (let offset = 0; offset < reader.sizeBytes; offset += READ_CHUNK_LENGTH) {
        const chunk = reader.readBytes(offset, READ_CHUNK_LENGTH);
        checksum.addBytes(chunk);
        await advanceProgress(chunk.length);
      }
    } finally {
      reader.close();
    }
    manifestEntries.push({ name, checksum: checksum.finishFile() });
  }
  return manifestEntries;
}

/** Writes every record, and with `includesFiles` the Library's files, as a ZIP. Rejects with a `JobError`. */
export async function createBackup(
  runtime: AppRuntime,
  includesFiles: boolean,
  options: OperationOptions = {},
): Promise<Backup> {
  const { fileStore, clock } = runtime.services;
  const createdAt = clock.getNow().toISOString();
  const directory = createTemporaryPath();
  const path = createTemporaryPath('zip');
  try {
    const fileEntries = includesFiles ? listLibraryEntries(fileStore) : [];
    const records = await writeRecordFiles(runtime, directory, getStageOptions(options, 0, 0.1));
    const entries = [...records.entries, ...fileEntries];
    const manifest: BackupManifest = {
      app: BACKUP_APP_ID,
      formatVersion: FORMAT_VERSION,
      createdAt,
      includesFiles,
      entries: await describeEntries(runtime, entries, getStageOptions(options, 0.1, 0.2)),
    };
    const manifestEntry = { name: MANIFEST_NAME, path: `${directory}/${MANIFEST_NAME}` };
    writeJsonFile(fileStore, manifestEntry.path, manifest);
    await writeZip(fileStore, [manifestEntry, ...entries], path, getStageOptions(options, 0.2, 1));
    return {
      path,
      createdAt,
      sizeBytes: fileStore.getFileSize(path) ?? 0,
      skippedRecordCount: records.skippedRecordCount,
    };
  } catch (error) {
    const jobError = classifyError(error, fileStore);
    fileStore.deletePath(path);
    throw jobError;
  } finally {
    fileStore.deletePath(directory);
  }
}
