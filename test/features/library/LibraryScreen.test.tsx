import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { createTestServices } from '../../support/createTestServices';
import { launchApp } from '../../support/launchApp';
import {
  addLibraryFile,
  addLibraryRecords,
  createPdfBytes,
  createPngBytes,
  createProtectedPdfBytes,
  listLibraryNames,
} from '../../support/libraryFixtures';

async function openLibrary(
  seed?: (runtime: AppRuntime) => Promise<unknown>,
  services = createTestServices(),
) {
  const app = await launchApp({ services, seed });
  await app.openTab('Library');
  return app;
}

/** The names are added a minute apart, so the last is the newest. */
function openLibraryWith(names: string[]) {
  const services = createTestServices();
  return openLibrary(async (runtime) => {
    for (const name of names) {
      await addLibraryFile(runtime, name, name.endsWith('.png') ? await createPngBytes() : undefined);
      services.clock.advanceTime(60_000);
    }
  }, services);
}

async function expectRows(expectedNames: string[]) {
  const getRowNames = () =>
    screen
      .queryAllByLabelText(/^More options for /)
      .map((button) => button.props.accessibilityLabel.slice('More options for '.length));
  await waitFor(() => expect(getRowNames()).toEqual(expectedNames));
}

it('offers the tools when there is no file', async () => {
  const app = await openLibrary();
  await app.press('Open Tools');
  expect(await screen.findByLabelText('Search tools')).toBeOnTheScreen();
});

it('lists the newest file first, with its page count, size and date', async () => {
  await openLibraryWith(['Admit card.pdf', 'Notes.pdf']);
  await expectRows(['Notes.pdf', 'Admit card.pdf']);
  expect(screen.getByLabelText('Notes.pdf, 3 pages · 1 KB · Today')).toBeOnTheScreen();
});

it('sorts by name', async () => {
  const app = await openLibraryWith(['Admit card.pdf', 'Notes.pdf']);
  await app.press('Sort by');
  await app.press('Name, A to Z');
  await expectRows(['Admit card.pdf', 'Notes.pdf']);
});

it('filters by kind', async () => {
  const app = await openLibraryWith(['Photo.png', 'Notes.pdf']);
  await app.press('Images', 'radio');
  await expectRows(['Photo.png']);
});

it('finds a Hindi name that is typed without its nukta', async () => {
  const app = await openLibraryWith(['परीक्षा फ़ॉर्म.pdf', 'Notes.pdf']);
  await app.press('Search');
  await app.fillField('Search files', 'फॉर्म');
  await expectRows(['परीक्षा फ़ॉर्म.pdf']);
});

it('lists an opened file under Recent', async () => {
  const app = await openLibraryWith(['Admit card.pdf', 'Notes.pdf']);
  await app.press(/^Admit card.pdf,/);
  await screen.findByText('PDF page 1');
  await app.press('Back');
  await app.press('Recent', 'radio');
  await expectRows(['Admit card.pdf']);
});

it('shares a file under a name with reserved characters', async () => {
  const app = await openLibraryWith(['Notes.pdf']);
  await app.press('More options for Notes.pdf');
  await app.press('Rename');
  await app.fillField('File name', 'अंक 50% #1/2');
  await app.press('Save');
  await app.press('More options for अंक 50% #1/2.pdf');
  await app.press('Share');
  expect(app.services.fileSharer.sharedFiles).toMatchObject([
    { name: 'अंक 50% #1/2.pdf', mimeType: 'application/pdf' },
  ]);
});

it.each([
  ['  ', 'Enter a name.'],
  ['admit CARD', 'Another file already has this name.'],
  ['x'.repeat(121), 'Use at most 120 characters.'],
])('refuses the name %j', async (name, expectedError) => {
  const app = await openLibraryWith(['Admit card.pdf', 'Notes.pdf']);
  await app.press('More options for Notes.pdf');
  await app.press('Rename');
  await app.fillField('File name', name);
  await app.press('Save');
  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

it('saves a file to the device', async () => {
  const app = await openLibraryWith(['Notes.pdf']);
  await app.press('More options for Notes.pdf');
  await app.press('Save to device');
  await screen.findByText('Saved to your device');
  expect(app.services.fileSharer.savedFiles).toMatchObject([{ name: 'Notes.pdf', bytes: createPdfBytes() }]);
});

it('restores a deleted file on Undo', async () => {
  const app = await openLibraryWith(['Notes.pdf']);
  await app.press('More options for Notes.pdf');
  await app.press('Delete');
  await expectRows([]);
  await app.press('Undo');
  expect(await screen.findByLabelText('Notes.pdf, 3 pages · 1 KB · Today')).toBeOnTheScreen();
});

describe('a selection', () => {
  it('starts with a long press', async () => {
    await openLibraryWith(['Notes.pdf']);
    await userEvent.longPress(await screen.findByLabelText(/^Notes.pdf,/));
    expect(await screen.findByText('1 selected')).toBeOnTheScreen();
  });

  it('is shared as one ZIP with a distinct safe name for each file', async () => {
    const app = await openLibraryWith(['अंक:1.pdf', 'अंक/1.pdf']);
    await app.press('Select files');
    await app.press('Select all');
    await app.press('Share');
    const { sharedFiles } = app.services.fileSharer;
    await waitFor(() => expect(sharedFiles).toHaveLength(1));
    expect(Object.keys(unzipSync(sharedFiles[0]!.bytes))).toEqual(['अंक_1.pdf', 'अंक_1 (2).pdf']);
  });

  it('reports "Not enough space" when the ZIP does not fit', async () => {
    const app = await openLibraryWith(['Admit card.pdf', 'Notes.pdf']);
    await app.press('Select files');
    await app.press('Select all');
    app.services.fileStore.setFreeBytes(0);
    await app.press('Share');
    expect(await screen.findByText(/^Not enough space/)).toBeOnTheScreen();
  });

  it('does not delete a file that the filter hides', async () => {
    const app = await openLibraryWith(['Photo.png', 'Notes.pdf']);
    await app.press('Select files');
    await app.press('Select all');
    await app.press('PDF', 'radio');
    await app.press('Delete');
    await screen.findByText('File deleted');
    expect(listLibraryNames(app.runtime)).toEqual(['Photo.png']);
  });
});

describe('an import', () => {
  it('adds the readable files and names the one that is refused', async () => {
    const app = await openLibrary();
    app.services.filePicker.queueSelection(
      { name: 'Broken.pdf', bytes: new Uint8Array(9) },
      { name: 'Photo.pdf', bytes: await createPngBytes() },
    );
    await app.press('Import a file');
    await screen.findByText(/^“Broken.pdf” was not imported/);
    await expectRows(['Photo.png']);
  });

  it('leaves no record and no file when the disk fills', async () => {
    const app = await openLibrary();
    const { filePicker, fileStore } = app.services;
    filePicker.queueSelection({ name: 'Notes.pdf', bytes: createPdfBytes() });
    fileStore.setFreeBytes(10);
    await app.press('Import a file');
    await screen.findByText(/Not enough space/);
    expect([...listLibraryNames(app.runtime), ...fileStore.listNames('library')]).toEqual([]);
  });
});

it('renders no thumbnail of a protected file', async () => {
  const services = createTestServices();
  const openDocument = jest.spyOn(services.pageRasterizer, 'openDocument');
  await openLibrary(
    async (runtime) => addLibraryFile(runtime, 'Bank.pdf', await createProtectedPdfBytes('secret')),
    services,
  );
  await screen.findByLabelText(/^Bank.pdf, Protected/);
  expect(openDocument).not.toHaveBeenCalled();
});

it('shows a record without its file as missing', async () => {
  await openLibrary((runtime) => addLibraryRecords(runtime, 1));
  expect(await screen.findByLabelText('File 1.pdf, File is missing')).toBeOnTheScreen();
});

it('lists a stored file again after its record is lost', async () => {
  const app = await openLibraryWith(['Notes.pdf']);
  const { values } = app.services.keyValueStore;
  [...values.keys()].filter((key) => key.includes('libraryFile')).forEach((key) => values.delete(key));
  await app.restart();
  await app.openTab('Library');
  await expectRows(['Recovered file.pdf']);
});

it('repairs an unreadable record from its key and its file', async () => {
  const app = await openLibraryWith(['Notes.pdf']);
  const { values } = app.services.keyValueStore;
  values.set(
    [...values.keys()].find((key) => key.includes('libraryFile'))!,
    '{',
  );
  await app.restart();
  await app.openTab('Library');
  await app.press('Repair');
  expect(await screen.findByLabelText('Notes.pdf, 3 pages · 1 KB · Today')).toBeOnTheScreen();
});

it('reads only the records on screen out of 2,000', async () => {
  const app = await openLibrary((runtime) => addLibraryRecords(runtime, 2000));
  await screen.findByText('File 2000.pdf');
  const readKeys = app.services.keyValueStore.readKeys.filter((key) => key.includes('libraryFile'));
  expect(readKeys.length).toBeLessThan(40);
});
