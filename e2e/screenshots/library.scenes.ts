import type { PreviewControls } from '@/dev/createPreviewControls';
import { hi } from '@/locales/hi';
import { defineScenes } from '../support/defineScenes';
import {
  deleteStoredFiles,
  getFileRow,
  getPageCell,
  openSampleFile,
  openSampleLibrary,
  openSampleMenu,
  openSamplesInTool,
} from '../support/libraryControls';
import type { PreviewApp } from '../support/PreviewApp';

declare const preview: PreviewControls;

const MARKSHEETS = 'Marksheets merged.pdf';
const PHOTO = 'Sunrise at the hills.jpg';
const STUDY_PLANS = ['Study plan draft.pdf', 'Study plan final.pdf'];

async function selectPages(app: PreviewApp) {
  await openSamplesInTool(app, [MARKSHEETS], /^Organize/);
  await getPageCell(app, 2).click();
  await getPageCell(app, 4).click();
}

/** A prompt's error keeps the language in which it was shown, and the `e2e` project checks the Hindi. */
async function submitInHindi(app: PreviewApp, label: string) {
  await app.updateSettings({ language: 'hi' });
  await app.press(label);
}

async function openLibraryWithoutFiles(app: PreviewApp) {
  await app.launch({ hasSampleData: true });
  await deleteStoredFiles(app);
  await app.openTab('Library');
}

defineScenes({
  async 'library-empty'(app) {
    await app.launch();
    await app.openTab('Library');
  },
  'library-full': openSampleLibrary,
  'library-missing': openLibraryWithoutFiles,
  'library-menu': (app) => openSampleMenu(app, MARKSHEETS),
  async 'library-no-match'(app) {
    await openSampleLibrary(app);
    await app.press('Search');
    await app.fillField('Search files', 'ration card');
  },
  async 'library-recent'(app) {
    await openSampleLibrary(app);
    await app.press('See all');
  },
  async 'library-sort'(app) {
    await openSampleLibrary(app);
    await app.press('Sort by');
  },
  async 'library-selection'(app) {
    await openSampleLibrary(app);
    await app.press('PDF', 'radio');
    await app.press('Select files');
    await getFileRow(app, MARKSHEETS).click();
    await getFileRow(app, 'Bank statement.pdf').click();
  },
  async 'library-zip-progress'(app) {
    await openSampleLibrary(app);
    await app.press('Select files');
    await getFileRow(app, MARKSHEETS).click();
    await getFileRow(app, PHOTO).click();
    await app.page.evaluate(() => {
      // The photo's reader never reaches its end, so the archive stays incomplete.
      const { fileStore } = preview.services;
      const { openReader } = fileStore;
      const endlessReader = { sizeBytes: Infinity, readBytes: () => new Uint8Array(0), close() {} };
      fileStore.openReader = (path) => (/^library.*jpg$/.test(path) ? endlessReader : openReader(path));
    });
    await app.press('Share');
    await app.page.getByRole('progressbar').waitFor();
  },
  async 'library-repair'(app) {
    await app.launch({ hasSampleData: true });
    await app.page.evaluate(async (name) => {
      await preview.runtime.repository.flush();
      const key = Object.keys(localStorage).find((key) => key.endsWith(name))!;
      localStorage.setItem(key, '{');
    }, STUDY_PLANS[1]);
    await app.restart();
    await app.openTab('Library');
    await app.press('Search');
    await app.fillField('Search files', 'study');
    await app.getText('Repair').waitFor();
  },
  async 'library-rename'(app) {
    await openSampleMenu(app, MARKSHEETS);
    await app.press('Rename');
    await app.fillField('File name', 'Bank statement');
    await submitInHindi(app, hi.common.save);
  },
  async 'library-picker'(app) {
    await app.launch({ hasSampleData: true });
    await app.navigate('Organizer');
    await app.press('Choose a PDF');
    await app.press(/^Library/);
  },
  async 'viewer-pdf'(app) {
    await openSampleFile(app, MARKSHEETS);
    await app.page.locator('[data-page-number="2"]').waitFor();
  },
  async 'viewer-go-to-page'(app) {
    await openSampleFile(app, MARKSHEETS);
    await app.press(/Go to page/);
    await app.fillField('Page number', '9');
    await submitInHindi(app, hi.viewer.go);
  },
  'viewer-image': (app) => openSampleFile(app, PHOTO),
  async 'viewer-locked'(app) {
    await openSampleFile(app, 'Bank statement.pdf');
    await app.press('Cancel');
  },
  async 'viewer-missing'(app) {
    await openLibraryWithoutFiles(app);
    await getFileRow(app, MARKSHEETS).click();
  },
  async 'viewer-damaged'(app) {
    await openSampleLibrary(app);
    await app.page.evaluate(() => {
      const { fileStore } = preview.services;
      for (const name of fileStore.listNames('library')) fileStore.openWriter(`library/${name}`).close();
    });
    await getFileRow(app, MARKSHEETS).click();
    await app.getText('Go back').waitFor();
  },
  async 'organizer-empty'(app) {
    await app.launch();
    await app.navigate('Organizer');
  },
  async 'organizer-grid'(app) {
    await openSamplesInTool(app, ['राजव्यवस्था नोट्स.pdf'], /^Organize/);
    await getPageCell(app, 1).waitFor();
  },
  async 'organizer-selection'(app) {
    await selectPages(app);
    await app.press('Rotate');
  },
  async 'organizer-move'(app) {
    await selectPages(app);
    await app.press('Move');
  },
  async 'compare-empty'(app) {
    await app.launch();
    await app.navigate('Compare');
  },
  async 'compare-damaged'(app) {
    await openSamplesInTool(app, [MARKSHEETS], /^Compare/);
    await app.press('Choose the second PDF');
    const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press('Files')]);
    await chooser.setFiles({ name: 'Damaged.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(30) });
    await app.getText('Choose another PDF').waitFor();
  },
  async 'compare-pairs'(app) {
    await openSamplesInTool(app, STUDY_PLANS, /^Compare/);
    await app.getText('Page 1').waitFor();
  },
  async 'compare-zoomed'(app) {
    await openSamplesInTool(app, STUDY_PLANS, /^Compare/);
    await app.press('Zoom in on page 1');
    await app.page.locator('[data-page-number="1"]').nth(1).waitFor();
  },
});
