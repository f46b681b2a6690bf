import { screen, waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { createQuadrantImage } from '../../../support/imageFixtures';
import { launchApp, type TestApp } from '../../../support/launchApp';
import { openTool } from '../../../support/toolActions';
import { createPdfInput, createScanInput } from '../../../support/toolInputs';

let app: TestApp;

beforeEach(async () => {
  app = await launchApp();
});

async function rotatePdfs(...names: string[]) {
  await openTool(app, 'rotatePdf', ...(await Promise.all(names.map((name) => createPdfInput(name)))));
  await app.press('Run');
}

it('shares the output under its edited name', async () => {
  await rotatePdfs('a.pdf');
  await app.press('Rename a rotated.pdf');
  await app.fillField('File name', 'अंकपत्र');
  await app.press('Save');
  await app.press('Share');
  expect(app.services.fileSharer.sharedFiles).toMatchObject([{ name: 'अंकपत्र.pdf' }]);
});

it('shares several outputs as one ZIP', async () => {
  await rotatePdfs('a.pdf', 'b.pdf');
  await app.press('Share');
  const { sharedFiles } = app.services.fileSharer;
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  expect(Object.keys(unzipSync(sharedFiles[0].bytes))).toEqual(['a rotated.pdf', 'b rotated.pdf']);
});

it('saves the outputs to the device', async () => {
  await rotatePdfs('a.pdf');
  await app.press('Save to device');
  expect(app.services.fileSharer.savedFiles).toMatchObject([{ name: 'a rotated.pdf' }]);
});

it('removes the outputs on Discard', async () => {
  await rotatePdfs('a.pdf');
  await app.press('Discard');
  await waitFor(() => expect(app.services.fileStore.listNames('library')).toEqual([]));
});

it('opens the output in another tool', async () => {
  await rotatePdfs('a.pdf');
  await app.press('Use in another tool');
  await app.press('Page numbers');
  await app.press('Run');
  expect(await screen.findByText('a rotated numbered.pdf')).toBeOnTheScreen();
});

it('shows how much a compression saved', async () => {
  await openTool(app, 'compressPdf', await createScanInput('Scan.pdf'));
  await app.press('Run');
  expect(await screen.findByText(/^\d+% smaller$/)).toBeOnTheScreen();
});

it('offers another format for a PNG that cannot shrink', async () => {
  const bytes = await createQuadrantImage().png({ palette: true }).toBuffer();
  await openTool(app, 'compressImage', { name: 'Logo.png', bytes });
  await app.press('Run');
  await app.press('Use WEBP');
  expect(await screen.findByText('Logo compressed.webp')).toBeOnTheScreen();
});
