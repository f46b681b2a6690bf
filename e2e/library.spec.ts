import { unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { expect, test } from './support/fixtures';
import {
  getFileRow,
  getPageCell,
  getPageCellCenter,
  holdAndMovePage,
  openSampleFile,
  openSampleLibrary,
  openSamplesInTool,
} from './support/libraryControls';

const MARKSHEETS = 'Marksheets merged.pdf';
const NOTES = 'राजव्यवस्था नोट्स.pdf';

test('shares selected files as one ZIP', async ({ app, page }) => {
  await openSampleLibrary(app);
  await app.press('Select files');
  await getFileRow(app, MARKSHEETS).click();
  await getFileRow(app, NOTES).click();
  const [download] = await Promise.all([page.waitForEvent('download'), app.press('Share')]);
  expect(Object.keys(unzipSync(readFileSync(await download.path())))).toEqual([MARKSHEETS, NOTES]);
});

test('reopens a PDF at the page that it was scrolled to', async ({ app, page }) => {
  await openSampleFile(app, MARKSHEETS);
  await page.getByTestId('pdfViewer').evaluate((viewer) => viewer.scrollTo({ top: viewer.scrollHeight }));
  await app.getText('7 / 7').waitFor();
  await app.press('Back');
  await getFileRow(app, MARKSHEETS).click();
  await expect(page.locator('[data-page-number="7"]')).toBeInViewport();
});

test('shows the pages of a protected PDF after its password', async ({ app, page }) => {
  await openSampleFile(app, 'Bank statement.pdf');
  await app.fillField('Password', 'sample');
  await app.press('Open PDF');
  await expect(page.locator('[data-page-number="1"]')).toBeInViewport();
});

test('zooms an image on a double tap', async ({ app, page }) => {
  await openSampleFile(app, 'Passport photo.jpg');
  const image = page.getByTestId('zoomedImage');
  await image.locator('..').dblclick({ delay: 40 });
  await expect(image).toHaveCSS('transform', /^matrix\(2\.5,/);
});

test('moves a dragged page to the cell on which it is dropped', async ({ app, page }) => {
  await openSamplesInTool(app, [MARKSHEETS], /^Organize/);
  const target = await getPageCellCenter(app, 5);
  await holdAndMovePage(app, 1, target);
  await page.mouse.up();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeEnabled();
  await expect.poll(async () => (await getPageCellCenter(app, 1)).y).toBeCloseTo(target.y, 0);
  await expect(getPageCell(app, 1)).not.toBeChecked();
});

test('scrolls the grid while a page is held at its bottom edge', async ({ app, page }) => {
  await openSamplesInTool(app, [NOTES], /^Organize/);
  const footer = (await page.getByRole('button', { name: 'Save as new PDF' }).boundingBox())!;
  await holdAndMovePage(app, 1, { x: 60, y: footer.y - 12 });
  await expect(getPageCell(app, 24)).toBeInViewport();
});

test('renders both pages of a compared pair', async ({ app, page }) => {
  await openSamplesInTool(app, [MARKSHEETS, NOTES], /^Compare/);
  await expect(
    page.getByRole('button', { name: 'Zoom in on page 1', exact: true }).locator('img'),
  ).toHaveCount(2);
});
