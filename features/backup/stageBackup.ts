import { readJsonFile } from '@/services/files/jsonFiles';
import { extractZipEntry, readZipDirectory, type ZipDirectoryEntry } from '@/services/files/readZip';
import type { FilePath, FileReader, FileStore } from '@/services/interfaces/FileStore';
import { classifyError } from '@/services/jobs/classifyError';
import { assertFreeSpace } from '@/services/jobs/freeSpace';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import type { RawRecord } from '@/services/storage/NextGeneration';
import { FORMAT_VERSION } from '@/services/storage/storageHeader';
import { BackupError } from './BackupError';
import {
  BACKUP_APP_ID,
  isRecordsEntry,
  MANIFEST_NAME,
  manifestSchema,
  MAX_JSON_SIZE_BYTES,
  type BackupManifest,
} from './backupManifest';
import { Checksum } from './Checksum';
import { STAGING_DIRECTORY } from './restoreStaging';
import { trackProgress, type AdvanceProgress, type OperationOptions } from './trackProgress';

const UNSAFE_ENTRY_NAME = /^\/|\\|:|(^|\/)\.\.(\/|$)/;
const ZIP_SIGNATURE = 'PK';

/** A backup that has been verified and extracted, and has changed nothing yet. */
export interface StagedBackup {
  manifest: BackupManifest;
  rawKeys: string[];
}

const getStagedPath = (name: string): FilePath => `${STAGING_DIRECTORY}/${name}`;

function isRawRecord(value: unknown): value is RawRecord {
  return Array.isArray(value) && value.length === 2 && value.every((part) => typeof part === 'string');
}

export function readStagedRecords(fileStore: FileStore, name: string): RawRecord[] {
  const records = readJsonFile(fileStore, getStagedPath(name));
  if (Array.isArray(records) && records.every(isRawRecord)) return records;
  throw new BackupError('damagedBackup', `entry name=${name} is not a list of keys and texts`);
}

function readEntries(reader: FileReader): Map<string, ZipDirectoryEntry> {
  if (String.fromCharCode(...reader.readBytes(0, 2)) !== ZIP_SIGNATURE) {
    throw new BackupError('notBackup', 'the file has no ZIP signature');
  }
  const entries = readZipDirectory(reader);
  const unsafeEntry = entries.find(({ name }) => UNSAFE_ENTRY_NAME.test(name));
  if (unsafeEntry)
    throw new BackupError('damagedBackup', `entry name=${unsafeEntry.name} leaves its directory`);
  return new Map(entries.map((entry) => [entry.name, entry]));
}

/** Resolves to the checksum of the extracted bytes. */
async function extractEntry(
  fileStore: FileStore,
  reader: FileReader,
  entry: ZipDirectoryEntry,
  checksum: Checksum,
  advanceProgress: AdvanceProgress,
): Promise<string> {
  if (entry.name.endsWith('.json') && entry.sizeBytes > MAX_JSON_SIZE_BYTES) {
    throw new BackupError('damagedBackup', `entry name=${entry.name} has sizeBytes=${entry.sizeBytes}`);
  }
  const writer = fileStore.openWriter(getStagedPath(entry.name));
  function writeBytes(bytes: Uint8Array): void {
    writer.writeBytes(bytes);
    checksum.addBytes(bytes);
  }
  try {
    await extractZipEntry(reader, entry, { writeBytes }, advanceProgress);
    return checksum.finishFile();
  } finally {
    writer.close();
  }
}

function parseManifest(value: unknown): BackupManifest {
  const { app, formatVersion = 0 }: Partial<BackupManifest> = Object(value);
  if (app !== BACKUP_APP_ID) throw new BackupError('notBackup', `app=${app}, expected ${BACKUP_APP_ID}`);
  if (formatVersion > FORMAT_VERSION) {
    throw new BackupError('newerBackup', `formatVersion=${formatVersion} exceeds ${FORMAT_VERSION}`);
  }
  return manifestSchema.validateSync(value, { strict: true });
}

async function extractBackup(
  { services }: AppRuntime,
  reader: FileReader,
  options: OperationOptions,
): Promise<StagedBackup> {
  const { fileStore } = services;
  const entries = readEntries(reader);
  const manifestEntry = entries.get(MANIFEST_NAME);
  if (!manifestEntry) throw new BackupError('notBackup', `the archive has no ${MANIFEST_NAME}`);
  const totalBytes = [...entries.values()].reduce((sum, entry) => sum + entry.sizeBytes, 0);
  const advanceProgress = trackProgress(totalBytes, options);
  const checksum = new Checksum(services.pdfCrypto);
  await extractEntry(fileStore, reader, manifestEntry, checksum, advanceProgress);
  const manifest = parseManifest(readJsonFile(fileStore, getStagedPath(MANIFEST_NAME)));
  assertFreeSpace(fileStore, totalBytes);

  const rawKeys: string[] = [];
  for (const { name, checksum: expectedChecksum } of manifest.entries) {
    const entry = entries.get(name);
    if (!entry) throw new BackupError('damagedBackup', `the archive has no entry name=${name}`);
    if ((await extractEntry(fileStore, reader, entry, checksum, advanceProgress)) !== expectedChecksum) {
      throw new BackupError(
        'damagedBackup',
        `entry name=${name} does not match checksum=${expectedChecksum}`,
      );
    }
    if (isRecordsEntry(entry)) for (const [key] of readStagedRecords(fileStore, name)) rawKeys.push(key);
  }
  if (rawKeys.length === 0) throw new BackupError('damagedBackup', 'the backup has no record');
  return { manifest, rawKeys };
}

function toRefusal(error: unknown, fileStore: FileStore): Error {
  if (error instanceof BackupError) return error;
  const jobError = classifyError(error, fileStore);
  const isCausedByFile = jobError.code !== 'interrupted' && jobError.code !== 'notEnoughSpace';
  return isCausedByFile ? new BackupError('damagedBackup', jobError.message) : jobError;
}

/** Verifies the backup at `path` and extracts it. Rejects with a `BackupError` or a `JobError`. */
export async function stageBackup(
  runtime: AppRuntime,
  path: FilePath,
  options: OperationOptions = {},
): Promise<StagedBackup> {
  const { fileStore } = runtime.services;
  fileStore.deletePath(STAGING_DIRECTORY);
  const reader = fileStore.openReader(path);
  try {
    return await extractBackup(runtime, reader, options);
  } catch (error) {
    const refusal = toRefusal(error, fileStore);
    fileStore.deletePath(STAGING_DIRECTORY);
    throw refusal;
  } finally {
    reader.close();
  }
}
