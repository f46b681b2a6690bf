import { screen } from '@testing-library/react-native';
import { PDFDocument } from 'pdf-lib/cjs';
import { launchApp } from '../support/launchApp';
import { pickInputs } from '../support/toolActions';
import { createPdfInput } from '../support/toolInputs';

async function mergeTwoPdfs() {
  const app = await launchApp();
  await app.openTab('Tools');
  await app.press('Merge PDFs');
  await pickInputs(app, await createPdfInput('Form.pdf', 3), await createPdfInput('Marksheet.pdf', 4));
  await app.press('Run');
  return app;
}

it('lists a 7-page PDF in the Library after merging 3 and 4 pages', async () => {
  const app = await mergeTwoPdfs();
  await app.press('Save to Library');
  await app.openTab('Library');
  expect(await screen.findByText('Form merged.pdf')).toBeOnTheScreen();
  expect(screen.getByText(/^7 pages/)).toBeOnTheScreen();
});

it('hands the merged PDF to the share sheet', async () => {
  const app = await mergeTwoPdfs();
  await app.press('Share');
  const { sharedFiles } = app.services.fileSharer;
  expect(sharedFiles).toMatchObject([{ name: 'Form merged.pdf', mimeType: 'application/pdf' }]);
  expect((await PDFDocument.load(sharedFiles[0].bytes)).getPageCount()).toBe(7);
});
