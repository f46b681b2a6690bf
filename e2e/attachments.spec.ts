import { createScanInput } from '@/test/support/toolInputs';
import { expect, test } from './support/fixtures';
import { getFileRow } from './support/libraryControls';
import type { PreviewApp } from './support/PreviewApp';
import { pickInputs } from './support/toolActions';

const FILE_NAME = 'Scan compressed.pdf';

async function compressAndRemind(app: PreviewApp) {
  await app.launch();
  await app.openTab('Tools');
  await app.press('Compress PDF');
  await pickInputs(app, await createScanInput('Scan.pdf'));
  await app.press('Run');
  await app.press('Remind me');
  await app.fillField('Title', 'Upload the scan');
  await app.press('Today', 'radio');
  await app.press('Save');
  await expect(app.getText('Saved under Today')).toBeVisible();
  await app.restart();
}

test('Remind me makes a task that opens the result', async ({ app }) => {
  await compressAndRemind(app);
  await app.press(/^Upload the scan/);
  await getFileRow(app, FILE_NAME).click();
  await expect(app.page.getByRole('heading', { name: 'Scan compressed' })).toBeVisible();
});

test('deleting an attached file in the Viewer names its task, and Undo restores the link', async ({
  app,
}) => {
  await compressAndRemind(app);
  await app.press(/^Upload the scan/);
  await getFileRow(app, FILE_NAME).click();
  await app.press('More options');
  await app.press('Delete');
  await expect(app.getText('Delete an attached file?')).toBeVisible();
  await expect(app.getText('Upload the scan')).toBeVisible();

  await app.press('Delete anyway');
  await expect(app.getText('An attached file was deleted from the Library.')).toBeVisible();

  await app.press('Undo');
  await expect(getFileRow(app, FILE_NAME)).toBeVisible();
});
