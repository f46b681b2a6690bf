import { array, number, object, string, type InferType } from 'yup';
import { LIBRARY_DIRECTORY } from '@/features/library/libraryFile';
import { readJsonFile, writeJsonFile } from '@/services/files/jsonFiles';
import type { FilePath, FileStore } from '@/services/interfaces/FileStore';
import { createCheckpoint } from '@/services/jobs/createCheckpoint';
import type { AppRuntime } from '@/services/runtime/AppRuntime';

/** Holds an extracted backup. It is not under `cache/`, which the system may purge before a restore ends. */
export const STAGING_DIRECTORY: FilePath = 'restore';
const PLAN_PATH: FilePath = `${STAGING_DIRECTORY}/plan.json`;

const planSchema = object({
  /** The plan applies once the repository has this generation. */
  generation: number().required(),
  /** The Library files that the restore replaces. */
  obsoleteNames: array(string().required()).required(),
});

type RestorePlan = InferType<typeof planSchema>;

export function writeRestorePlan(fileStore: FileStore, plan: RestorePlan): void {
  writeJsonFile(fileStore, PLAN_PATH, plan);
}

/** The plan is complete before the commit, so a partial one belongs to a restore that never took effect. */
function readRestorePlan(fileStore: FileStore): RestorePlan | undefined {
  if (fileStore.getFileSize(PLAN_PATH) === null) return undefined;
  try {
    return planSchema.validateSync(readJsonFile(fileStore, PLAN_PATH));
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}

/**
 * Moves the files of a committed restore into the Library, or discards an uncommitted one. Idempotent.
 * Resolves to true when it completed a restore.
 */
export async function settleRestore({ repository, services: { fileStore } }: AppRuntime): Promise<boolean> {
  const plan = readRestorePlan(fileStore);
  const isCommitted = plan?.generation === repository.generation;
  if (isCommitted) {
    const checkpoint = createCheckpoint();
    for (const name of plan.obsoleteNames) {
      await checkpoint.yieldIfDue();
      fileStore.deletePath(`${LIBRARY_DIRECTORY}/${name}`);
    }
    for (const name of fileStore.listNames(`${STAGING_DIRECTORY}/${LIBRARY_DIRECTORY}`)) {
      await checkpoint.yieldIfDue();
      const path = `${LIBRARY_DIRECTORY}/${name}`;
      await fileStore.moveFile(`${STAGING_DIRECTORY}/${path}`, path);
    }
  }
  fileStore.deletePath(STAGING_DIRECTORY);
  return isCommitted;
}
