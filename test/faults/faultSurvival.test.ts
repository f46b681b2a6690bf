import { strToU8 } from 'fflate';
import { storeHistory } from '@/dev/sampleData/storeHistory';
import { createJournalStore } from '@/features/journal/journalStore';
import { libraryFileCollection } from '@/features/library/libraryFile';
import { createLibraryStore } from '@/features/library/libraryStore';
import { createPlannerStore } from '@/features/planner/plannerStore';
import { getBuiltInTemplates } from '@/features/templates/builtInTemplates';
import { createTemplateStore } from '@/features/templates/templateStore';
import { createInputCopyStore } from '@/features/tools/inputs/inputCopyStore';
import { createJobStore } from '@/features/tools/jobs/jobStore';
import { getUnfinishedSources, jobCollection } from '@/features/tools/jobs/processingJob';
import { createTranslate } from '@/locales/translate';
import { readFileBytes } from '@/services/files/fileBytes';
import {
  createBackupBytes,
  listFilePaths,
  readSnapshot,
  restoreBackupBytes,
  runStartup,
} from '../support/backupSupport';
import { createTestRuntime, createTestServices, type TestServices } from '../support/createTestServices';
import { FAULT_KINDS, FaultInjector, type FaultKind } from '../support/FaultInjector';
import { buildPdf } from '../support/pdf/buildPdf';
import { readPdf } from '../support/pdf/readPdf';
import { createTestBlock, saveBlocks, TODAY } from '../support/plannerFixtures';

interface Scenario<Setup, Result> {
  setUp(services: TestServices): Promise<Setup>;
  /** Resolves to what the user was told. */
  run(services: TestServices, setup: Setup): Promise<Result>;
  /** Runs after a restart. `result` is undefined when `run` rejected or was killed. */
  verify(services: TestServices, setup: Setup, result: Result | undefined): Promise<void>;
}

/** Runs the scenario with a fault at its first write, then at its second, until no write is left. */
async function injectAtEveryWrite<Setup, Result>(
  kind: FaultKind,
  { setUp, run, verify }: Scenario<Setup, Result>,
) {
  for (let faultIndex = 0; ; faultIndex++) {
    const services = createTestServices();
    await createTestRuntime(services);
    const setup = await setUp(services);
    const injector = new FaultInjector(services, kind, faultIndex);
    const result = await Promise.race([run(injector.services, setup).catch(() => undefined), injector.kill]);
    await runStartup(services);
    await verify(services, setup, injector.isKilled ? undefined : (result as Result));
    if (injector.hasInjected) continue;
    expect({ hasWrites: faultIndex > 0, hasResult: result !== undefined }).toEqual({
      hasWrites: true,
      hasResult: true,
    });
    return;
  }
}

async function createPhoneWithHistory(services = createTestServices()) {
  await storeHistory(services, 2, (index) => strToU8(`%PDF ${index}`));
  return services;
}

async function runRotationBatch(services: TestServices) {
  const runtime = await createTestRuntime(services);
  services.filePicker.queueSelection(
    { name: 'a.pdf', bytes: buildPdf() },
    { name: 'b.pdf', bytes: buildPdf() },
  );
  const inputs = [];
  for (const file of await services.filePicker.pickDocuments()) {
    const copying = runtime.getStore(createInputCopyStore).importCopy(file, 'screen');
    inputs.push({
      name: file.name,
      sizeBytes: file.sizeBytes!,
      path: await copying.finally(() => services.filePicker.releaseFile(file)),
    });
  }
  return runtime.getStore(createJobStore).startJob({ toolId: 'rotatePdf', inputs, options: {} }).completion;
}

describe.each(FAULT_KINDS)('with faultKind=%s at each write', (kind) => {
  it('a journal save leaves the old or the new text, and the new one once acknowledged', () =>
    injectAtEveryWrite(kind, {
      setUp: async (services) =>
        (await createTestRuntime(services)).getStore(createJournalStore).saveText(TODAY, 'Old'),
      run: async (services) =>
        (await createTestRuntime(services)).getStore(createJournalStore).saveText(TODAY, 'New'),
      async verify(services, _, isSaved) {
        const { text } = JSON.parse(services.keyValueStore.values.get(`g1/journal/${TODAY}`)!);
        expect(isSaved ? ['New'] : ['Old', 'New']).toContain(text);
      },
    }));

  it('a template Replace leaves the old or the new day, never a mixture', () => {
    const [template] = getBuiltInTemplates(createTranslate('en'));
    const newTitles = template.blocks.map(({ title }) => title);
    return injectAtEveryWrite(kind, {
      setUp: async (services) =>
        saveBlocks(await createTestRuntime(services), [createTestBlock({ title: 'Old' })]),
      async run(services) {
        const runtime = await createTestRuntime(services);
        await runtime.getStore(createTemplateStore).applyTemplate(template, TODAY, 'replace');
        return runtime.repository.flush();
      },
      async verify(services, _, isSaved) {
        const blocks = await (
          await createTestRuntime(services)
        )
          .getStore(createPlannerStore)
          .readBlocks(TODAY);
        expect(isSaved ? [newTitles] : [['Old'], newTitles]).toContainEqual(blocks.map(({ title }) => title));
      },
    });
  });

  it('a job keeps each reported output, no partial file, and only the inputs of a retry', () =>
    injectAtEveryWrite(kind, {
      setUp: async () => {},
      run: runRotationBatch,
      async verify(services, _, job) {
        const runtime = await createTestRuntime(services);
        const [files, jobs] = [libraryFileCollection, jobCollection].map((definition) =>
          runtime.repository.getCollection(definition),
        );
        const listedPaths = (await files.readMany(files.listKeys())).map(({ uri }) => uri);
        // The Library lists a complete file that has no record again when it opens.
        const libraryPaths = [
          ...listedPaths,
          ...(await runtime.getStore(createLibraryStore).findUnlistedPaths()),
        ];
        const retryPaths = (await jobs.readMany(jobs.listKeys()))
          .flatMap(getUnfinishedSources)
          .map(({ path }) => path);
        expect(listFilePaths(services.fileStore).sort()).toEqual([...libraryPaths, ...retryPaths].sort());
        expect(libraryPaths).toEqual(
          expect.arrayContaining((job?.outputFileIds ?? []).map((id) => `library/${id}.pdf`)),
        );
        for (const path of libraryPaths) {
          const { pages } = await readPdf(readFileBytes(services.fileStore, path));
          expect(pages[0].Rotate).toBe(90);
        }
      },
    }));

  it('a restore leaves all of the old data or all of the backup', async () => {
    const sourcePhone = await createPhoneWithHistory();
    const bytes = await createBackupBytes(sourcePhone);
    const newSnapshot = await readSnapshot(sourcePhone);
    await injectAtEveryWrite(kind, {
      setUp: async (services) => readSnapshot(await createPhoneWithHistory(services)),
      run: (services) => restoreBackupBytes(services, bytes).then(() => true),
      async verify(services, oldSnapshot, isRestored) {
        expect(isRestored ? [newSnapshot] : [oldSnapshot, newSnapshot]).toContainEqual(
          await readSnapshot(services),
        );
        expect(new Set([...services.keyValueStore.values.keys()].map((key) => key.split('/')[0])).size).toBe(
          2,
        );
      },
    });
  });
});

it('deletes no Library file when every record is lost', async () => {
  const services = await createPhoneWithHistory();
  const expectedPaths = listFilePaths(services.fileStore);
  services.keyValueStore.values.clear();
  await runStartup(services);
  expect(listFilePaths(services.fileStore)).toEqual(expectedPaths);
});
