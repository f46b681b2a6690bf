import { screen, waitFor } from '@testing-library/react-native';
import type { LibraryFile } from '@/features/library/libraryFile';
import { createLibraryStore } from '@/features/library/libraryStore';
import { writeFileBytes } from '@/services/files/fileBytes';
import { launchApp } from '../../support/launchApp';
import {
  addLibraryFile,
  createPdfBytes,
  createPngBytes,
  createProtectedPdfBytes,
} from '../../support/libraryFixtures';

async function launchWithFile(bytes = createPdfBytes(7)) {
  let file!: LibraryFile;
  const app = await launchApp({
    seed: async (runtime) => (file = await addLibraryFile(runtime, 'Notes', bytes)),
  });
  return {
    app,
    file,
    openFile: (pageNumber?: number) => app.navigate('Viewer', { fileId: file.id, pageNumber }),
  };
}

it('goes to a page number that is typed in Devanagari digits', async () => {
  const { app, openFile } = await launchWithFile();
  await openFile();
  await app.press('Page 1 of 7, Go to page');
  await app.fillField('Page number', '५');
  await app.press('Go');
  expect(await screen.findByText('PDF page 5')).toBeOnTheScreen();
});

it('refuses a page number past the last page', async () => {
  const { app, openFile } = await launchWithFile();
  await openFile();
  await app.press(/Go to page/);
  await app.fillField('Page number', '8');
  await app.press('Go');
  expect(await screen.findByText('Enter a number from 1 to 7.')).toBeOnTheScreen();
});

it('reopens at the last page after a restart', async () => {
  const { app, file, openFile } = await launchWithFile();
  await openFile();
  await app.press('Next page');
  await app.press('Back');
  const library = app.runtime.getStore(createLibraryStore);
  await waitFor(async () => expect(await library.getFiles([file.id])).toMatchObject([{ lastPageNumber: 2 }]));
  await app.restart();
  await openFile();
  expect(await screen.findByText('PDF page 2')).toBeOnTheScreen();
});

it.each([
  [4, '4 / 7'],
  [99, '7 / 7'],
])('opens pageNumber=%d at %s', async (pageNumber, expectedText) => {
  const { openFile } = await launchWithFile();
  await openFile(pageNumber);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('a protected file', () => {
  async function enterPassword(password: string) {
    const { app, openFile } = await launchWithFile(await createProtectedPdfBytes('secret'));
    await openFile();
    await app.fillField('Password', password);
    await app.press('Open PDF');
    return app;
  }

  it('shows "Incorrect password" for a wrong password', async () => {
    await enterPassword('wrong');
    expect(await screen.findByText(/^Incorrect password/)).toBeOnTheScreen();
  });

  it('opens with its password, which is not stored', async () => {
    const app = await enterPassword('secret');
    await screen.findByText(/^3 pages/);
    expect(screen.getByText('PDF page 1')).toBeOnTheScreen();
    expect(JSON.stringify([...app.services.keyValueStore.values])).not.toContain('secret');
  });
});

it('explains a file that is damaged', async () => {
  const { app, file, openFile } = await launchWithFile();
  writeFileBytes(app.services.fileStore, file.uri, new Uint8Array(20));
  await openFile();
  expect(await screen.findByText('This file won’t open')).toBeOnTheScreen();
});

it('offers to remove a missing file', async () => {
  const { app, file, openFile } = await launchWithFile();
  app.services.fileStore.deletePath(file.uri);
  await openFile();
  await app.press('Remove from Library');
  expect(await screen.findByText('File deleted')).toBeOnTheScreen();
});

it('explains an id that has no record', async () => {
  const app = await launchApp();
  await app.navigate('Viewer', { fileId: 'absent' });
  expect(await screen.findByText('File not found')).toBeOnTheScreen();
});

it('enlarges an image with the zoom button', async () => {
  const { app, openFile } = await launchWithFile(await createPngBytes());
  await openFile();
  await app.press('Zoom in');
  const expectedStyle = { transform: [{ translateX: 0 }, { translateY: 0 }, { scale: 1.5 }] };
  await waitFor(() => expect(screen.getByTestId('zoomedImage')).toHaveAnimatedStyle(expectedStyle));
});
