import { object } from 'yup';
import { goalCollection } from '@/features/goals/goal';
import { journalCollection } from '@/features/journal/journalEntry';
import { libraryFileCollection } from '@/features/library/libraryFile';
import { blockDayCollection } from '@/features/planner/block';
import { taskCollection } from '@/features/tasks/task';
import { jobCollection } from '@/features/tools/jobs/processingJob';
import { instantSchema } from '@/utils/fieldSchemas';

export const lastBackupCollection = {
  name: 'lastBackup',
  schema: object({ createdAt: instantSchema.required() }),
};
export const LAST_BACKUP_KEY = 'current';

/** The collections that a restore's summary counts. */
const COUNTED_COLLECTIONS = {
  journal: journalCollection.name,
  days: blockDayCollection.name,
  tasks: taskCollection.name,
  goals: goalCollection.name,
  files: libraryFileCollection.name,
};

export type RecordCounts = Record<keyof typeof COUNTED_COLLECTIONS, number>;

export function isInCollection(rawKey: string, collectionName: string): boolean {
  return rawKey.startsWith(`${collectionName}/`);
}

/** A job refers to input copies on this phone, and the date of a backup is in its manifest. */
export function isBackedUp(rawKey: string): boolean {
  return !isInCollection(rawKey, jobCollection.name) && !isInCollection(rawKey, lastBackupCollection.name);
}

export function countRecords(rawKeys: readonly string[]): RecordCounts {
  const countKeys = (name: string): number => rawKeys.filter((key) => isInCollection(key, name)).length;
  const { journal, days, tasks, goals, files } = COUNTED_COLLECTIONS;
  return {
    journal: countKeys(journal),
    days: countKeys(days),
    tasks: countKeys(tasks),
    goals: countKeys(goals),
    files: countKeys(files),
  };
}

/** Returns the id in the key of a Library record, and undefined for any other key. */
export function getLibraryFileId(rawKey: string): string | undefined {
  return isInCollection(rawKey, libraryFileCollection.name) ? rawKey.split('/')[1] : undefined;
}
