import type { PreviewControls } from '@/dev/createPreviewControls';
import {
  createPdfInput,
  createPhotoInput,
  createProtectedPdfInput,
  type NamedBytes,
} from '@/test/support/toolInputs';
import { addPreset, createPagePhoto, openNewChecklist, pressAndPick } from '../support/applicationSteps';
import { defineScenes } from '../support/defineScenes';
import type { PreviewApp } from '../support/PreviewApp';

declare const preview: PreviewControls;

const TASK_TITLE = 'SSC CGL 2027';

async function openExamChecklist(app: PreviewApp) {
  await app.press(/^Upload exam form/);
  await app.press(/^Documents for a form/);
  await app.getText('Thumb impression').waitFor();
}

async function openSampleChecklist(app: PreviewApp) {
  await app.launch({ hasSampleData: true });
  await openExamChecklist(app);
}

async function openPreparation(app: PreviewApp, presetName: string) {
  await openNewChecklist(app, TASK_TITLE);
  await addPreset(app, presetName);
  await app.press(/, Add file$/);
}

async function pickSources(app: PreviewApp, presetName: string, ...files: NamedBytes[]) {
  await openPreparation(app, presetName);
  await pressAndPick(app, 'Files', ...files);
  await app.page
    .getByLabel(/^Remove /)
    .nth(files.length - 1)
    .waitFor();
}

defineScenes({
  'checklist-empty': (app) => openNewChecklist(app, TASK_TITLE),
  async 'checklist-presets'(app) {
    await openNewChecklist(app, TASK_TITLE);
    await app.press('Add a document');
  },
  checklist: openSampleChecklist,
  async 'checklist-menu'(app) {
    await openSampleChecklist(app);
    await app.press('Options for Photo');
  },
  async 'checklist-complete'(app) {
    await pickSources(app, 'Certificate', await createPdfInput('Degree.pdf'));
    await app.press('Fit and check');
    await app.getText('Save all to device').waitFor();
    await app.getText(/ is ready: /).waitFor({ state: 'hidden' });
  },
  async 'checklist-file-missing'(app) {
    await app.launch({ hasSampleData: true });
    await app.page.evaluate(() => preview.services.fileStore.deletePath('library'));
    await openExamChecklist(app);
    await app.getText('0 of 4 documents ready').waitFor();
  },
  async 'checklist-editor'(app) {
    await openSampleChecklist(app);
    await app.press('Options for Photo');
    await app.press('Edit name and limits');
    await app.fillField('At least', '60');
    await app.press('Save');
  },
  async 'document-empty'(app) {
    await openPreparation(app, 'Signature');
    await app.page.getByRole('button', { name: 'Close' }).click({ position: { x: 20, y: 20 } });
  },
  async 'document-crop'(app) {
    await pickSources(app, 'Signature', await createPdfInput('Signed letter.pdf'));
    await app.page.getByTestId('cropBox').waitFor();
  },
  async 'document-pages'(app) {
    await pickSources(
      app,
      'Certificate',
      await createPagePhoto('Front.jpg'),
      await createProtectedPdfInput('Degree.pdf', 'secret'),
    );
    await app.page.getByLabel('Password', { exact: true }).fill('secret');
    await app.press('Open PDF');
    await app.getText(/^Forms do not accept/).waitFor();
  },
  'document-several-pages': async (app) => pickSources(app, 'Photo', await createPdfInput('Degree.pdf', 3)),
  async 'document-working'(app) {
    await pickSources(app, 'Photo', await createPagePhoto());
    await app.page.evaluate(() => {
      preview.services.imageCodec.transformImage = () => new Promise(() => {});
    });
    await app.press('Fit and check');
  },
  async 'document-unreachable'(app) {
    await openNewChecklist(app, TASK_TITLE);
    await addPreset(app, 'Signature');
    await app.press('Options for Signature');
    await app.press('Edit name and limits');
    await app.press('PNG', 'radio');
    await app.fillField('At least', '1');
    await app.fillField('At most', '2');
    await app.press('Save');
    await app.press(/, Add file$/);
    await pressAndPick(app, 'Gallery', await createPhotoInput('IMG_2041.jpg'));
    await app.press('Fit and check');
    await app.getText(/^The smallest it gets/).waitFor();
  },
});
