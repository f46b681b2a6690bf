import { createScanInput } from '@/test/support/toolInputs';
import { defineScenes } from '../support/defineScenes';
import { deleteStoredFiles, getFileRow, openSampleLibrary, openSampleMenu } from '../support/libraryControls';
import type { PreviewApp } from '../support/PreviewApp';
import { scrollToTop } from '../support/scrollToTop';
import { openTool } from '../support/toolActions';

async function openSampleTask(app: PreviewApp) {
  await app.navigate('Tabs', { screen: 'Planner', params: { section: 'tasks' } });
  await app.press(/^Upload exam form/);
  await scrollToTop(app, 'Signature.png');
}

defineScenes({
  async 'attachments-task'(app) {
    await app.launch({ hasSampleData: true });
    await openSampleTask(app);
  },
  async 'attachments-deleted-and-missing'(app) {
    await openSampleMenu(app, 'Passport photo.jpg');
    await app.press('Delete');
    await app.press('Delete anyway');
    await app.getText('File deleted').waitFor();
    await deleteStoredFiles(app);
    await openSampleTask(app);
  },
  async 'attachments-none'(app) {
    await app.launch();
    await app.navigate('TaskEditor');
    await scrollToTop(app, 'Due date');
  },
  async 'attachments-delete-warning'(app) {
    await openSampleLibrary(app);
    await app.press('Select files');
    for (const name of ['Passport photo.jpg', 'राजव्यवस्था नोट्स.pdf']) await getFileRow(app, name).click();
    await app.press('Delete');
  },
  async 'attachments-remind-me'(app) {
    await app.launch();
    await openTool(app, 'compressPdf', await createScanInput('Admit card.pdf'));
    await app.press('Run');
    await app.press('Remind me');
  },
});
