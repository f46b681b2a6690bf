import type { Download } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { describeImage } from '@/test/support/imageFixtures';
import { createPhotoInput } from '@/test/support/toolInputs';
import { addPreset, createPagePhoto, openNewChecklist, pressAndPick } from './support/applicationSteps';
import { expect, test } from './support/fixtures';

test('lists, prepares and saves the documents of a form', async ({ app }) => {
  await openNewChecklist(app, 'Bank exam');
  await addPreset(app, 'Photo');
  await addPreset(app, 'Certificate');

  await app.press(/^Photo, .*Add file$/);
  await pressAndPick(app, 'Gallery', await createPhotoInput('selfie.jpg'));
  await app.press('Make the box smaller');
  await app.press('Fit and check');
  await app.getText('1 of 2 documents ready').waitFor();

  await app.press(/^Certificate, .*Add file$/);
  await pressAndPick(app, 'Camera', await createPagePhoto());
  await pressAndPick(app, 'Add page', await createPagePhoto());
  await app.getText('Page 2 of 2').waitFor();
  await app.press('Rotate');
  await app.press('Use 2 photos');
  await app.press('Fit and check');
  await app.getText(/^Ready · 2 pages/).waitFor();

  const downloads: Download[] = [];
  app.page.on('download', (download) => downloads.push(download));
  await app.press('Save all to device');
  await expect
    .poll(() => downloads.map((download) => download.suggestedFilename()))
    .toEqual(['Photo - Bank exam.jpg', 'Certificate - Bank exam.pdf']);
  expect(await describeImage(await readFile(await downloads[0]!.path()))).toBe('jpeg 200x230');

  await app.press('Back');
  await expect(app.getText('2 of 2 documents ready')).toBeVisible();
});

test('makes a PDF of photographed pages', async ({ app }) => {
  await app.launch();
  await app.navigate('Tool', { toolId: 'convertImagesToPdf' });
  await app.press('Choose images');
  await pressAndPick(app, 'Camera', await createPagePhoto());
  await app.press('Make the box smaller');
  await pressAndPick(app, 'Add page', await createPagePhoto());
  await app.press('Use 2 photos');
  await app.press('Run');
  await expect(app.page.getByRole('dialog').getByText(/^2 pages/)).toBeVisible();
});
