import { screen, waitFor } from '@testing-library/react-native';
import { readFileBytes } from '@/services/files/fileBytes';
import { TEMPORARY_DIRECTORY } from '@/services/files/temporaryFiles';
import { launchApp, type TestApp } from '../../support/launchApp';
import {
  addLibraryFile,
  createLongPdfBytes,
  createPdfBytes,
  createProtectedPdfBytes,
  listLibraryNames,
} from '../../support/libraryFixtures';
import { buildPdf } from '../../support/pdf/buildPdf';
import { readPdf } from '../../support/pdf/readPdf';

async function pickFile(bytes: Uint8Array) {
  const app = await launchApp();
  app.services.filePicker.queueSelection({ name: 'Notes.pdf', bytes });
  await app.navigate('Organizer');
  await app.press('Choose a PDF');
  await app.press('Files');
  return app;
}

function waitForThumbnails(count: number) {
  return waitFor(() => expect(screen.getAllByTestId('pageImage')).toHaveLength(count));
}

async function openOrganizer() {
  const app = await pickFile(createPdfBytes(4));
  await waitForThumbnails(4);
  return app;
}

async function selectPages(app: TestApp, pageNumbers: number[]) {
  for (const pageNumber of pageNumbers) await app.press(`Page ${pageNumber}`, 'checkbox');
}

async function readOutput({ services: { fileStore } }: TestApp) {
  await screen.findByText('Save to Library');
  return readPdf(readFileBytes(fileStore, `library/${fileStore.listNames('library')[0]}`));
}

it.each([
  ['One place earlier', ['Page 2', 'Page 1', 'Page 3', 'Page 4']],
  ['To the end', ['Page 1', 'Page 3', 'Page 4', 'Page 2']],
])('saves page 2 after "%s"', async (actionLabel, expectedTexts) => {
  const app = await openOrganizer();
  await selectPages(app, [2]);
  await app.press('Move');
  await app.press(actionLabel);
  await app.press('Save as new PDF');
  expect((await readOutput(app)).pageTexts).toEqual(expectedTexts);
});

it('saves the rotation of the selected page only', async () => {
  const app = await openOrganizer();
  await selectPages(app, [2]);
  await app.press('Rotate');
  await app.press('Save as new PDF');
  expect((await readOutput(app)).pages.map((page) => page.Rotate ?? 0)).toEqual([0, 90, 0, 0]);
});

it('undoes only the last deletion', async () => {
  const app = await openOrganizer();
  for (const pageNumber of [1, 3]) {
    await selectPages(app, [pageNumber]);
    await app.press('Delete');
  }
  await app.press('Undo');
  await app.press('Save as new PDF');
  expect((await readOutput(app)).pageTexts).toEqual(['Page 2', 'Page 3', 'Page 4']);
});

it('extracts the selected pages in their order on screen', async () => {
  const app = await openOrganizer();
  await selectPages(app, [4, 2]);
  await app.press('Extract');
  expect((await readOutput(app)).pageTexts).toEqual(['Page 2', 'Page 4']);
});

it('refuses to delete every page', async () => {
  const app = await openOrganizer();
  await app.press('Select all');
  await app.press('Delete');
  expect(await screen.findByText('A PDF needs at least one page.')).toBeOnTheScreen();
});

it('asks before it drops unsaved changes', async () => {
  const app = await openOrganizer();
  await selectPages(app, [1]);
  await app.press('Rotate');
  await app.press('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps the Library file that it was opened with', async () => {
  const app = await launchApp({ seed: (runtime) => addLibraryFile(runtime, 'Notes.pdf') });
  await app.navigate('Organizer');
  await app.press('Choose a PDF');
  await app.press('Library');
  await app.press(/^Notes.pdf,/);
  await waitForThumbnails(3);
  await selectPages(app, [1]);
  await app.press('Delete');
  await app.press('Save as new PDF');
  await screen.findByText('Save to Library');
  expect(listLibraryNames(app.runtime)).toEqual(['Notes organized.pdf', 'Notes.pdf']);
});

it('mounts fewer than 100 cells for 1,000 pages', async () => {
  await pickFile(await createLongPdfBytes(1000));
  await screen.findAllByTestId('pageImage');
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(100);
});

it('deletes the decrypted copy and its thumbnails when it closes', async () => {
  const app = await pickFile(await createProtectedPdfBytes('secret'));
  await app.fillField('Password', 'secret');
  await app.press('Open PDF');
  await waitForThumbnails(3);
  await app.press('Back');
  await waitFor(() => expect(app.services.fileStore.listNames(TEMPORARY_DIRECTORY)).toEqual([]));
});

it('names a signed file in the signature notice', async () => {
  await pickFile(buildPdf({ catalog: '/AcroForm<</Fields[<</FT/Sig/V<</ByteRange[0 1 2 3]>>>>]>>' }));
  expect(await screen.findByText(/^The digital signature of Notes\.pdf will not/)).toBeOnTheScreen();
});
