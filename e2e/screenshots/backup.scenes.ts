import { defineScenes } from '../support/defineScenes';
import type { PreviewApp } from '../support/PreviewApp';

async function openBackup(app: PreviewApp) {
  await app.launch({ hasSampleData: true });
  await app.navigate('Backup');
}

async function createBackup(app: PreviewApp) {
  await openBackup(app);
  await app.press('Create backup');
  await app.getText('Your backup is ready').waitFor();
}

async function chooseFile(app: PreviewApp, path: string) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.press('Choose backup file'),
  ]);
  await fileChooser.setFiles(path);
}

defineScenes({
  backup: openBackup,
  'backup-ready': createBackup,
  async 'backup-restore-summary'(app) {
    await createBackup(app);
    const [download] = await Promise.all([app.page.waitForEvent('download'), app.press('Save to device')]);
    await chooseFile(app, await download.path());
    await app.getText('Restore this backup?').waitFor();
  },
  async 'backup-refused'(app) {
    await openBackup(app);
    await chooseFile(app, 'assets/logo.png');
    await app.getText(/not a Dinpatra backup/).scrollIntoViewIfNeeded();
  },
});
