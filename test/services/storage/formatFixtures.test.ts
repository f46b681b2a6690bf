import { readdirSync, readFileSync } from 'node:fs';
import { checklistCollection } from '@/features/applications/checklist';
import { lastBackupCollection } from '@/features/backup/backupRecords';
import { currentFocusCollection, focusHistoryCollection } from '@/features/focus/focusSession';
import { celebrationCollection, checkInCollection, goalCollection } from '@/features/goals/goal';
import { inboxCollection } from '@/features/inbox/inboxItem';
import { journalCollection } from '@/features/journal/journalEntry';
import { libraryFileCollection, recentFilesCollection } from '@/features/library/libraryFile';
import { blockDayCollection } from '@/features/planner/block';
import { reminderLogCollection } from '@/features/reminders/reminder';
import { appliedActionsCollection } from '@/features/reminders/taskActionHandler';
import { routineCollection, routineFillCollection } from '@/features/routines/routine';
import { settingsCollection } from '@/features/settings/settings';
import { studyPlanCollection } from '@/features/studyPlan/studyPlan';
import { taskCollection } from '@/features/tasks/task';
import { templateCollection } from '@/features/templates/template';
import type { CollectionDefinition } from '@/services/storage/Collection';
import { restoreBackupBytes } from '../../support/backupSupport';
import { createTestRuntime, createTestServices, type TestServices } from '../../support/createTestServices';

const COLLECTIONS: CollectionDefinition<unknown>[] = [
  appliedActionsCollection,
  blockDayCollection,
  celebrationCollection,
  checkInCollection,
  checklistCollection,
  currentFocusCollection,
  focusHistoryCollection,
  goalCollection,
  inboxCollection,
  journalCollection,
  lastBackupCollection,
  libraryFileCollection,
  recentFilesCollection,
  reminderLogCollection,
  routineCollection,
  routineFillCollection,
  settingsCollection,
  studyPlanCollection,
  taskCollection,
  templateCollection,
];

/** Returns every record as the app reads it, by `<collection>/<key>`. */
async function readRecords(services: TestServices) {
  const { repository } = await createTestRuntime(services);
  const records: Record<string, unknown> = {};
  for (const definition of COLLECTIONS) {
    const collection = repository.getCollection(definition);
    for (const key of collection.listKeys())
      records[`${definition.name}/${key}`] = await collection.read(key);
  }
  return records;
}

describe.each(readdirSync('test/fixtures'))('the fixture %s', (name) => {
  const storedValues = Object.entries<string>(
    JSON.parse(readFileSync(`test/fixtures/${name}/storage.json`, 'utf8')),
  );
  const expectedRecords = Object.fromEntries(
    storedValues
      .filter(([key]) => key !== 'header')
      .map(([key, text]) => [key.replace(/^g\d+\//, ''), JSON.parse(text)]),
  );

  async function restoreFixture() {
    const services = createTestServices();
    await restoreBackupBytes(services, readFileSync(`test/fixtures/${name}/backup.zip`));
    return services;
  }

  it('opens with every field of every stored record', async () => {
    const services = createTestServices();
    await services.keyValueStore.multiSet(storedValues);
    expect(await readRecords(services)).toMatchObject(expectedRecords);
  });

  it('restores every record from its backup', async () => {
    // The launch that ends a restore reconciles the reminders again.
    const expectedEntries = Object.entries(expectedRecords).filter(
      ([key]) => !key.startsWith('reminderLog/'),
    );
    expect(await readRecords(await restoreFixture())).toMatchObject(Object.fromEntries(expectedEntries));
  });

  it('restores every Library file from its backup', async () => {
    const { fileStore } = await restoreFixture();
    const files = Object.entries(expectedRecords)
      .filter(([key]) => key.startsWith('libraryFile/'))
      .map(([, file]) => file);
    expect(files).not.toHaveLength(0);
    expect(files.map(({ uri }) => fileStore.getFileSize(uri))).toEqual(
      files.map(({ sizeBytes }) => sizeBytes),
    );
  });
});
