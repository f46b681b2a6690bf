import { act, screen } from '@testing-library/react-native';
import type { DocumentDraft } from '@/features/applications/checklist';
import { createChecklistStore } from '@/features/applications/checklistStore';
import { createLibraryStore } from '@/features/library/libraryStore';
import type { QueuedFile } from '@/test/support/FakeFilePicker';
import { describeImage } from '@/test/support/imageFixtures';
import { launchApp, type TestApp } from '@/test/support/launchApp';
import {
  createCorruptPdfInput,
  createPdfInput,
  createPhotoInput,
  createProtectedPdfInput,
} from '@/test/support/toolInputs';
import { addChecklist, PHOTO } from './checklistFixtures';

const PHOTO_DOCUMENT = { name: 'Photo', requirement: PHOTO };
const PDF_DOCUMENT: DocumentDraft = { name: 'Marksheet', requirement: { format: 'pdf', maxSizeKb: 200 } };

let app: TestApp;
let taskId: string;

async function openChecklist(...drafts: DocumentDraft[]) {
  app = await launchApp({
    seed: async (runtime) => (taskId = (await addChecklist(runtime, ...drafts)).task.id),
  });
  await app.navigate('ApplicationChecklist', { taskId });
}

/** Picks the files for the last document that needs one. */
async function pickSources(...files: QueuedFile[]) {
  app.services.filePicker.queueSelection(...files);
  await app.press(/, Add file$/);
  await app.press('Files');
}

async function prepareFrom(...files: QueuedFile[]) {
  await pickSources(...files);
  await app.press('Fit and check');
  await screen.findByRole('button', { name: 'Add a document' });
}

describe('listing documents', () => {
  it('adds a preset with its limits', async () => {
    await openChecklist();
    await app.press('Add a document');
    await app.press(/^Signature/);
    expect(
      await screen.findByLabelText('Signature, JPG · 140 × 60 px · 10–\u206020 KB, Add file'),
    ).toBeOnTheScreen();
  });

  it('adds a document with typed limits, without the pixels that a PDF hides', async () => {
    await openChecklist();
    await app.press('Add a document');
    await app.press(/^Something else/);
    await app.fillField('Name', ' Caste certificate ');
    await app.press('JPG', 'radio');
    await app.fillField('Width', '5');
    await app.press('PDF', 'radio');
    await app.fillField('At most', '३००');
    await app.press('Save');
    expect(await screen.findByLabelText('Caste certificate, PDF · up to 300 KB, Add file')).toBeOnTheScreen();
  });

  it('refuses a minimum above the maximum', async () => {
    await openChecklist(PHOTO_DOCUMENT);
    await app.press('Options for Photo');
    await app.press('Edit name and limits');
    await app.fillField('At least', '60');
    await app.press('Save');
    expect(await screen.findByText('Must be less than “At most”.')).toBeOnTheScreen();
  });

  it('restores a removed document at its index with Undo', async () => {
    await openChecklist(PHOTO_DOCUMENT, PDF_DOCUMENT);
    await app.press('Options for Photo');
    await app.press('Remove from the list');
    await app.press('Undo');
    await screen.findByText('0 of 2 documents ready');
    expect(screen.getAllByText(/^(Photo|Marksheet)$/).map(({ children }) => children[0])).toEqual([
      'Photo',
      'Marksheet',
    ]);
  });
});

describe('a prepared photo', () => {
  beforeEach(async () => {
    await openChecklist(PHOTO_DOCUMENT);
    await prepareFrom(await createPhotoInput('selfie.jpg'));
  });

  it('is still checked after a restart', async () => {
    await app.restart();
    await app.navigate('ApplicationChecklist', { taskId });
    expect(await screen.findByText('1 of 1 document ready')).toBeOnTheScreen();
  });

  it('is saved to the device with the required pixels', async () => {
    await app.press('Save all to device');
    expect(await describeImage(app.services.fileSharer.savedFiles[0]!.bytes)).toBe('jpeg 200x230');
  });

  it('is unchecked when its requirement is edited', async () => {
    await app.press('Options for Photo');
    await app.press('Edit name and limits');
    await app.fillField('Height', '240');
    await app.press('Save');
    expect(await screen.findByText('0 of 1 document ready')).toBeOnTheScreen();
  });

  it('is unchecked when its file is deleted from the Library', async () => {
    const [document] = await app.runtime.getStore(createChecklistStore).readDocuments(taskId);
    await act(() => app.runtime.getStore(createLibraryStore).deleteFiles([document!.fileId!]));
    expect(await screen.findByText('Its file is gone. Add it again.')).toBeOnTheScreen();
  });
});

describe('preparing a document', () => {
  it('saves documents of the same name under distinct names', async () => {
    await openChecklist(PDF_DOCUMENT, PDF_DOCUMENT);
    await prepareFrom(await createPdfInput('a.pdf'));
    await prepareFrom(await createPhotoInput('b.jpg'));
    await app.press('Save all to device');
    expect(app.services.fileSharer.savedFiles.map(({ name }) => name)).toEqual([
      'Marksheet - Bank exam.pdf',
      'Marksheet - Bank exam (2).pdf',
    ]);
  });

  it('asks for the password of a protected PDF', async () => {
    await openChecklist(PDF_DOCUMENT);
    await pickSources(await createProtectedPdfInput('a.pdf', 'secret'));
    await app.fillField('Password', 'secret');
    await app.press('Open PDF');
    await app.press('Fit and check');
    expect(await screen.findByText('1 of 1 document ready')).toBeOnTheScreen();
  });

  it('makes one PDF of the pages from the camera', async () => {
    await openChecklist(PDF_DOCUMENT);
    app.services.filePicker.queueSelection(await createPhotoInput('front.jpg'));
    app.services.filePicker.queueSelection(await createPhotoInput('back.jpg'));
    await app.press(/, Add file$/);
    await app.press('Camera');
    await app.press('Add page');
    await app.press('Use 2 photos');
    await app.press('Fit and check');
    expect(await screen.findByText(/^Ready · 2 pages/)).toBeOnTheScreen();
  });

  it('says what to do with a PDF of several pages for an image', async () => {
    await openChecklist(PHOTO_DOCUMENT);
    await pickSources(await createPdfInput('a.pdf', 3));
    expect(await screen.findByText(/^This PDF has 3 pages.*Extract in Tools/)).toBeOnTheScreen();
  });

  it('does not skip a damaged file', async () => {
    await openChecklist(PDF_DOCUMENT);
    await pickSources(await createPdfInput('a.pdf'), createCorruptPdfInput('b.pdf'));
    await screen.findByText(/^To continue, remove the file/);
    expect(screen.getByRole('button', { name: 'Fit and check' })).toBeDisabled();
  });

  it('says what to do when the limit is unreachable', async () => {
    await openChecklist({
      name: 'Photo',
      requirement: { ...PHOTO, format: 'png', minSizeKb: 1, maxSizeKb: 2 },
    });
    await pickSources(await createPhotoInput('a.jpg'));
    await app.press('Fit and check');
    expect(
      await screen.findByText(/^The smallest it gets as a PNG is \d+ KB.*format to JPG/),
    ).toBeOnTheScreen();
  });
});
