import { screen, waitFor } from '@testing-library/react-native';
import { TEMPORARY_DIRECTORY } from '@/services/files/temporaryFiles';
import { launchApp } from '../../support/launchApp';
import { addLibraryFile, createPdfBytes, createProtectedPdfBytes } from '../../support/libraryFixtures';

async function openCompare(...documents: Uint8Array[]) {
  const fileIds: string[] = [];
  const app = await launchApp({
    async seed(runtime) {
      for (const bytes of documents) fileIds.push((await addLibraryFile(runtime, 'Plan.pdf', bytes)).id);
    },
  });
  await app.navigate('Compare', { fileIds });
  return app;
}

it.each([
  [3, 3, 'Both PDFs have 3 pages.'],
  [4, 3, 'The first PDF has 1 more page.'],
  [2, 5, 'The second PDF has 3 more pages.'],
])('notes the page counts %d and %d', async (firstCount, secondCount, expectedNote) => {
  await openCompare(createPdfBytes(firstCount), createPdfBytes(secondCount));
  expect(await screen.findByText(expectedNote)).toBeOnTheScreen();
});

it('marks a page that only one PDF has', async () => {
  await openCompare(createPdfBytes(1), createPdfBytes(2));
  expect(await screen.findByText('No page 2 in this PDF')).toBeOnTheScreen();
});

it('turns the page of both zoomed documents together', async () => {
  const app = await openCompare(createPdfBytes(), createPdfBytes());
  await waitFor(() => expect(screen.getAllByTestId('pageImage')).toHaveLength(6));
  await app.press('Zoom in on page 2');
  await waitFor(() => expect(screen.getAllByText('PDF page 2')).toHaveLength(2));
  await app.press('Next page');
  await waitFor(() => expect(screen.getAllByText('PDF page 3')).toHaveLength(2));
});

it('offers another file when the second is damaged', async () => {
  const app = await openCompare(createPdfBytes());
  app.services.filePicker.queueSelection({ name: 'Broken.pdf', bytes: new Uint8Array(30) });
  await app.press('Choose the second PDF');
  await app.press('Files');
  expect(await screen.findByText('Choose another PDF')).toBeOnTheScreen();
});

it('deletes the decrypted copy and its pages when it closes', async () => {
  const app = await openCompare(createPdfBytes(1), await createProtectedPdfBytes('secret', 1));
  await app.fillField('Password', 'secret');
  await app.press('Open PDF');
  await waitFor(() => expect(screen.getAllByTestId('pageImage')).toHaveLength(2));
  await app.press('Back');
  await waitFor(() => expect(app.services.fileStore.listNames(TEMPORARY_DIRECTORY)).toEqual([]));
});
