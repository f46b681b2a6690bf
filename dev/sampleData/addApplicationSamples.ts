import { createChecklistStore } from '@/features/applications/checklistStore';
import { DOCUMENT_PRESETS } from '@/features/applications/documentPresets';
import { prepareDocument } from '@/features/applications/prepareDocument';
import { libraryFileCollection } from '@/features/library/libraryFile';
import { createSettingsStore } from '@/features/settings/settingsStore';
import { createTaskStore } from '@/features/tasks/taskStore';
import { toInputSource } from '@/features/tools/inputs/InputFile';
import type { TranslationKey } from '@/locales/translate';
import type { AppRuntime } from '@/services/runtime/AppRuntime';

const TASK_TITLE = 'Upload exam form';

/** A document with a `sourceName` is made from that Library sample, and so is checked off. */
const SAMPLE_DOCUMENTS: { nameKey: TranslationKey; sourceName?: string }[] = [
  { nameKey: 'imageTools.fit.presets.photo', sourceName: 'Passport photo.jpg' },
  { nameKey: 'imageTools.fit.presets.signature', sourceName: 'Signature.png' },
  { nameKey: 'imageTools.fit.presets.thumbImpression' },
  { nameKey: 'applications.presets.certificate' },
];

/** Needs the Library and task samples. */
export async function addApplicationSamples(runtime: AppRuntime): Promise<void> {
  const { t } = runtime.getStore(createSettingsStore).getTranslation();
  const library = runtime.repository.getCollection(libraryFileCollection);
  const files = await library.readMany(library.listKeys());
  const task = (await runtime.getStore(createTaskStore).readOpenTasks()).find(
    ({ title }) => title === TASK_TITLE,
  );
  if (!task) throw new Error(`no open task has title=${TASK_TITLE}`);

  for (const { nameKey, sourceName } of SAMPLE_DOCUMENTS) {
    const preset = DOCUMENT_PRESETS.find((candidate) => candidate.nameKey === nameKey);
    if (!preset) throw new Error(`no preset has nameKey=${nameKey}`);
    const document = await runtime
      .getStore(createChecklistStore)
      .addDocument(task.id, { name: t(nameKey), requirement: preset.requirement });
    const file = files.find(({ name }) => name === sourceName);
    if (!file) continue;
    await prepareDocument(runtime, {
      task,
      document,
      inputs: [{ ...file, ...toInputSource(file) }],
      controller: new AbortController(),
      onProgress: () => {},
    });
  }
}
