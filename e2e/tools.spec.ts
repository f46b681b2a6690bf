import fs from 'node:fs';
import { PDFDocument } from 'pdf-lib/cjs';
import { createPdfInput, createProtectedPdfInput } from '@/test/support/toolInputs';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';
import { openTool, pickInputs, setLowFreeSpace } from './support/toolActions';

test('merges 3 and 4 pages, shares the result and lists it in the Library', async ({ app, page }) => {
  await app.launch();
  await app.openTab('Tools');
  await app.press('Merge PDFs');
  await pickInputs(app, await createPdfInput('Form.pdf', 3), await createPdfInput('Marksheet.pdf', 4));
  await app.press('Run');

  const [download] = await Promise.all([page.waitForEvent('download'), app.press('Share')]);
  const document = await PDFDocument.load(fs.readFileSync(await download.path()));
  expect(document.getPageCount()).toBe(7);

  await app.press('Save to Library');
  await app.openTab('Library');
  await expect(app.getText('Form merged.pdf')).toBeVisible();
  await expect(app.getText(/^7 pages/)).toBeVisible();
});

test('shows "Incorrect password" and adds no file', async ({ app }) => {
  await app.launch();
  await openTool(app, 'unlockPdf', await createProtectedPdfInput('Statement.pdf', 'ASHA1998'));
  await app.fillField('Password', 'asha1998');
  await app.press('Run');
  await expect(app.getText('Incorrect password')).toBeVisible();

  await app.press('Back');
  await app.openTab('Library');
  await expect(app.getText('Your files will be here')).toBeVisible();
});

test('reorders the inputs of a merge by dragging', async ({ app, page }) => {
  await app.launch();
  await openTool(app, 'mergePdf', await createPdfInput('First.pdf'), await createPdfInput('Second.pdf'));
  const { x, y } = (await app.getText('Second.pdf').boundingBox())!;
  await page.mouse.move(x + 10, y + 10);
  await page.mouse.down();
  // A drag starts with a long press.
  await page.waitForTimeout(600);
  await page.mouse.move(x + 10, y - 90, { steps: 20 });
  await page.mouse.up();
  await expect(page.getByLabel('Move Second.pdf up')).toBeDisabled();
});

test('retries a job that failed for lack of space after a restart', async ({ app }) => {
  await app.launch();
  await openTool(app, 'rotatePdf', await createPdfInput('Form.pdf'));
  await setLowFreeSpace(app);
  await app.press('Run');
  await expect(app.getText('Not enough space')).toBeVisible();

  await app.restart();
  await app.openTab('Tools');
  await app.press('Rotate PDF · Form.pdf, Not enough space');
  await app.press('Retry');
  await expect(app.getText('Form rotated.pdf')).toBeVisible();
});

/** Both clicks arrive before React renders the result of the first. */
async function pressTwice(app: PreviewApp, name: string) {
  await app.page.getByRole('button', { name, exact: true }).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
}

test('starts one job on a double tap on Run', async ({ app }) => {
  await app.launch();
  await openTool(app, 'rotatePdf', await createPdfInput('Form.pdf'));
  await pressTwice(app, 'Run');
  await app.press('Save to Library');
  await app.openTab('Library');
  await expect(app.getText(/^Form rotated/)).toHaveText(['Form rotated.pdf']);
});

test('undoes a double tap on Discard', async ({ app }) => {
  await app.launch();
  await openTool(app, 'rotatePdf', await createPdfInput('Form.pdf'));
  await app.press('Run');
  await pressTwice(app, 'Discard');
  await app.press('Undo');
  await app.press('Back');
  await app.openTab('Library');
  await expect(app.getText('Form rotated.pdf')).toBeVisible();
});
