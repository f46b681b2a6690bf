// Usage: tsx dev/scripts/writeFormatFixture.ts NAME
// Writes the sample data, in the current format, to test/fixtures/NAME as stored values and as a backup.
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openRuntime, startFeatures } from '@/app/launchApp';
import { createBenchServices } from '@/bench/storage/createBenchServices';
import { createBackup } from '@/features/backup/createBackup';
import { createFocusStore } from '@/features/focus/focusStore';
import { createPlannerStore } from '@/features/planner/plannerStore';
import { createSettingsStore } from '@/features/settings/settingsStore';
import { createTemplateStore } from '@/features/templates/templateStore';
import { readFileBytes } from '@/services/files/fileBytes';
import { toCalendarDate } from '@/utils/calendarDate';
import { createNodeFileStore } from '../node/createNodeFileStore';
import { createNodeProcessingServices } from '../node/createNodeProcessingServices';
import { addSampleData } from '../sampleData/addSampleData';

async function writeFixture(outputDirectory: string, workDirectory: string): Promise<void> {
  const services = createBenchServices(createNodeProcessingServices(createNodeFileStore(workDirectory)));
  const { runtime } = await openRuntime(services, () => {});
  await addSampleData(runtime);
  await runtime.getStore(createSettingsStore).updateSettings({ onboarded: true });
  const blocks = await runtime
    .getStore(createPlannerStore)
    .readBlocks(toCalendarDate(services.clock.getNow()));
  await runtime.getStore(createTemplateStore).saveAsTemplate('Fixture day', blocks);
  await runtime.getStore(createFocusStore).startSession(25, blocks[0]);
  await startFeatures(runtime);
  const backup = await createBackup(runtime, true);
  runtime.dispose();

  // Without `recursive`, this throws when the fixture exists. A released format's fixture must never change.
  mkdirSync(outputDirectory);
  writeFileSync(path.join(outputDirectory, 'backup.zip'), readFileBytes(services.fileStore, backup.path));
  const storedValues = Object.fromEntries(services.keyValueStore.values);
  writeFileSync(path.join(outputDirectory, 'storage.json'), `${JSON.stringify(storedValues, null, 2)}\n`);
}

const [name] = process.argv.slice(2);
if (!name) throw new Error('usage: writeFormatFixture.ts NAME');
const workDirectory = mkdtempSync(path.join(tmpdir(), 'dinpatra-fixture-'));
void writeFixture(path.join('test/fixtures', name), workDirectory).finally(() =>
  rmSync(workDirectory, { recursive: true }),
);
