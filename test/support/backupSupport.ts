import { createHash } from 'node:crypto';
import { openRuntime, startFeatures } from '@/app/launchApp';
import { commitRestore } from '@/features/backup/commitRestore';
import { createBackup } from '@/features/backup/createBackup';
import { stageBackup } from '@/features/backup/stageBackup';
import { readFileBytes, writeFileBytes } from '@/services/files/fileBytes';
import type { FileStore } from '@/services/interfaces/FileStore';
import type { Services } from '@/services/interfaces/Services';
import { createTestRuntime, type TestServices } from './createTestServices';

/** Collections that a launch or a restore rewrites. */
const VOLATILE_KEY = /^(reminderLog|lastBackup)\//;

export function listFilePaths(fileStore: FileStore, directory = ''): string[] {
  return fileStore.listNames(directory).flatMap((name) => {
    const path = directory ? `${directory}/${name}` : name;
    return fileStore.getFileSize(path) === null ? listFilePaths(fileStore, path) : [path];
  });
}

/** Returns the text of every record and the digest of every file. */
export async function readSnapshot(services: TestServices) {
  const { repository } = await createTestRuntime(services);
  const keys = (await repository.listRawKeys()).filter((key) => !VOLATILE_KEY.test(key));
  const texts = await repository.readRawTexts(keys);
  const getDigest = (path: string) =>
    createHash('sha256').update(readFileBytes(services.fileStore, path)).digest('hex');
  return {
    records: Object.fromEntries(keys.map((key, index) => [key, texts[index]])),
    files: Object.fromEntries(listFilePaths(services.fileStore).map((path) => [path, getDigest(path)])),
  };
}

/** Runs the app's startup without its screens, and ends the launch. */
export async function runStartup(services: Services) {
  const { runtime } = await openRuntime(services, () => {});
  await startFeatures(runtime);
  await runtime.repository.flush();
  runtime.dispose();
}

export async function createBackupBytes(services: TestServices, includesFiles = true) {
  const { path } = await createBackup(await createTestRuntime(services), includesFiles);
  const bytes = readFileBytes(services.fileStore, path);
  services.fileStore.deletePath(path);
  return bytes;
}

export async function restoreBackupBytes(services: Services, bytes: Uint8Array) {
  const path = 'cache/temporary/picked.zip';
  const runtime = await createTestRuntime(services);
  writeFileBytes(services.fileStore, path, bytes);
  const backup = await stageBackup(runtime, path).finally(() => services.fileStore.deletePath(path));
  await commitRestore(runtime, backup);
  await runStartup(services);
}
