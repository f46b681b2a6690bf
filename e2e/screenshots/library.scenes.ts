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

const MARKSHEETS = 'Marksheets merged.pdf';
const STUDY_PLANS = ['Study plan draft.pdf', 'Study plan final.pdf'];

async function selectPages(app: PreviewApp) {
  await openSamplesInTool(app, [MARKSHEETS], /^Organize/);
  await getPageCell(app, 2).click();
  await getPageCell(app, 4).click();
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
  async 'library-rename'(app) {
    await openSampleMenu(app, MARKSHEETS);
    await app.press('Rename');
    await app.fillField('File name', 'Bank statement');
    await app.press('Save');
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
    await app.press('Go');
  },
  'viewer-image': (app) => openSampleFile(app, 'Sunrise at the hills.jpg'),
  async 'viewer-locked'(app) {
    await openSampleFile(app, 'Bank statement.pdf');
    await app.press('Cancel');
  },
  async 'viewer-missing'(app) {
    await openLibraryWithoutFiles(app);
    await getFileRow(app, MARKSHEETS).click();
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
