import { screen } from '@testing-library/react-native';
import { PDFDocument } from 'pdf-lib/cjs';
import type { ToolId } from '@/constants/toolIds';
import { launchApp } from '../../../support/launchApp';
import { openTool, pickInputs } from '../../../support/toolActions';
import { createPdfInput, createScanInput } from '../../../support/toolInputs';

async function openForm(toolId: ToolId) {
  const app = await launchApp();
  await openTool(app, toolId, await createPdfInput('Notes.pdf', 7));
  return app;
}

it.each([
  ['splitPdf', { 'Page ranges': '1-3, 9' }, '“9” is outside this PDF, which ends at page 7.'],
  ['extractPages', {}, 'Enter page numbers, such as 1-3, 5.'],
  ['deletePages', { 'Pages to delete': '1-' }, 'At least one page must stay.'],
  ['addWatermark', { Text: '  ' }, 'Enter the text to stamp.'],
  ['addPageNumbers', { 'Start number': '1.5' }, 'Enter a whole number from 0 to 9,99,999.'],
  ['protectPdf', { 'New password': 'abc', 'Confirm password': 'abc' }, 'Use 4 to 32 characters.'],
  ['protectPdf', { 'New password': 'a'.repeat(33) }, 'Use 4 to 32 characters.'],
  ['protectPdf', { 'New password': 'abcd', 'Confirm password': 'abcD' }, 'The passwords do not match.'],
] as const)('does not run %s with %j', async (toolId, texts, expectedError) => {
  const app = await openForm(toolId);
  for (const [label, text] of Object.entries(texts)) await app.fillField(label, text);
  await app.press('Run');
  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect([...app.services.keyValueStore.values.keys()].filter((key) => key.includes('jobs'))).toEqual([]);
});

it.each([4, 32])('protects with a password of %i characters', async (length) => {
  const app = await openForm('protectPdf');
  await app.fillField('New password', 'p'.repeat(length));
  await app.fillField('Confirm password', 'p'.repeat(length));
  await app.press('Run');
  expect(await screen.findByText('Notes protected.pdf')).toBeOnTheScreen();
});

it('writes a pressed page into the range field', async () => {
  const app = await openForm('extractPages');
  await app.fillField('Pages to keep', '1-2');
  await app.press('Page 3', 'checkbox');
  expect(screen.getByLabelText('Pages to keep')).toHaveDisplayValue('1-3');
});

it('names the watermark characters that cannot be printed while they are typed', async () => {
  const app = await openForm('addWatermark');
  await app.fillField('Text', 'Draft 机');
  expect(await screen.findByText('These characters cannot be printed: 机')).toBeOnTheScreen();
});

it('keeps the current metadata of the fields that are not edited', async () => {
  const app = await openForm('editMetadata');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Notes.pdf');
  await app.fillField('Author', 'लेखक');
  await app.press('Save');
  await app.press('Share');
  const document = await PDFDocument.load(app.services.fileSharer.sharedFiles[0].bytes);
  expect([document.getTitle(), document.getAuthor()]).toEqual(['Notes.pdf', 'लेखक']);
});

it('asks before dropping edited metadata', async () => {
  const app = await openForm('editMetadata');
  await app.fillField('Author', 'लेखक');
  await app.press('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('fits a PDF under the typed number of KB', async () => {
  const app = await launchApp();
  await app.openTab('Tools');
  await app.press('Fit to size (PDF)');
  await pickInputs(app, await createScanInput('Scan.pdf'));
  await app.fillField('Largest size allowed', '१५०');
  await app.press('Run');
  await app.press('Share');
  expect(app.services.fileSharer.sharedFiles[0].bytes.length).toBeLessThanOrEqual(150_000);
});
