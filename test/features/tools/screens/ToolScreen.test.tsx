import { act, screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { launchApp, type TestApp } from '../../../support/launchApp';
import { pauseNextMove } from '../../../support/pauseNextMove';
import { openTool } from '../../../support/toolActions';
import {
  createCorruptPdfInput,
  createPdfInput,
  createPhotoInput,
  createProtectedPdfInput,
} from '../../../support/toolInputs';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

let app: TestApp;

beforeEach(async () => {
  jest.clearAllMocks();
  app = await launchApp();
});

const createPdfs = (...names: string[]) => Promise.all(names.map((name) => createPdfInput(name)));
const listLibraryNames = () => app.services.fileStore.listNames('library');

async function startPausedBatch() {
  await openTool(app, 'rotatePdf', ...(await createPdfs('a.pdf', 'b.pdf', 'c.pdf')));
  const { pause, resume } = pauseNextMove(app.services.fileStore);
  await app.press('Run');
  await act(() => pause);
  return () => act(async () => resume());
}

describe('inputs', () => {
  it('needs two files to merge', async () => {
    await openTool(app, 'mergePdf', await createPdfInput('a.pdf'));
    expect(screen.getByText('Add at least 2 files.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();
  });

  it('does not merge around a corrupt file', async () => {
    await openTool(app, 'mergePdf', ...(await createPdfs('a.pdf', 'b.pdf')), createCorruptPdfInput('c.pdf'));
    expect(screen.getByText('This file is damaged and cannot be read.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();
  });

  it('runs the rest of a batch with a corrupt file', async () => {
    await openTool(app, 'rotatePdf', createCorruptPdfInput('a.pdf'), await createPdfInput('b.pdf'));
    await app.press('Run');
    expect(await screen.findByText('1 of 2 files done')).toBeOnTheScreen();
  });

  it('says that files past the batch limit were left out', async () => {
    await openTool(app, 'rotatePdf', ...Array(21).fill(await createPdfInput('a.pdf')));
    expect(screen.getByText(/^This tool takes up to 20 files/)).toBeOnTheScreen();
  });

  it('merges in the order that the arrows set', async () => {
    await openTool(app, 'mergePdf', ...(await createPdfs('a.pdf', 'b.pdf')));
    await app.press('Move b.pdf up');
    await app.press('Run');
    expect(await screen.findByText('b merged.pdf')).toBeOnTheScreen();
  });

  it('starts empty when the route changes to another tool', async () => {
    await openTool(app, 'rotatePdf', await createPdfInput('a.pdf'));
    await app.navigate('Tool', { toolId: 'rotateImage' });
    expect(await screen.findByText('Choose images')).toBeOnTheScreen();
  });

  it('asks before dropping the files of a merge', async () => {
    await openTool(app, 'mergePdf', ...(await createPdfs('a.pdf', 'b.pdf')));
    await app.press('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('deletes the copies when the screen closes', async () => {
    await openTool(app, 'rotatePdf', await createPdfInput('a.pdf'));
    await app.press('Back');
    await waitFor(() => expect(app.services.fileStore.listNames('inputs')).toEqual([]));
  });
});

describe('more than 20 images', () => {
  beforeEach(async () => {
    const { bytes } = await createPhotoInput('');
    const photos = Array.from({ length: 20 }, (_, index) => ({ name: `${index + 1}.jpg`, bytes }));
    await openTool(app, 'convertImagesToPdf', ...photos, { name: '21.jpg', bytes: bytes.slice(0, 40) });
  });

  it('lists only the first rows', () => {
    expect(screen.getAllByLabelText(/^Remove /)).toHaveLength(3);
  });

  it('reports an unreadable image whose row is not listed', () => {
    expect(screen.getByText('1 file cannot be used and will be left out.')).toBeOnTheScreen();
  });

  it('moves an image to the position that is typed in the full list', async () => {
    await app.press('See all 21 files');
    await app.press('Move 4.jpg from position 4');
    await app.fillField('Page number', '1');
    await app.press('Move');
    expect(await screen.findByLabelText('Move 4.jpg from position 1')).toBeOnTheScreen();
  });
});

describe('a protected input', () => {
  beforeEach(async () => openTool(app, 'rotatePdf', await createProtectedPdfInput('a.pdf', 'secret')));

  it('rejects a wrong password in the prompt', async () => {
    await app.fillField('Password', 'guess');
    await app.press('Open PDF');
    expect(await screen.findByText('Incorrect password')).toBeOnTheScreen();
  });

  it('gives an output that is protected too', async () => {
    await app.fillField('Password', 'secret');
    await app.press('Open PDF');
    await app.press('Run');
    await app.press('Share');
    const { bytes } = app.services.fileSharer.sharedFiles[0];
    expect(Buffer.from(bytes).includes('/Encrypt')).toBe(true);
  });

  it('asks again on Run after the prompt was cancelled', async () => {
    await app.press('Cancel');
    await app.press('Run');
    expect(await screen.findByText('This PDF is protected')).toBeOnTheScreen();
  });
});

describe('a running job', () => {
  it('shows the state of each item', async () => {
    await startPausedBatch();
    expect(await screen.findByText('Working on file 1 of 3')).toBeOnTheScreen();
    expect(screen.getAllByText('Waiting')).toHaveLength(2);
  });

  it('keeps the screen awake until it ends', async () => {
    const resumeJob = await startPausedBatch();
    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
    await resumeJob();
    await screen.findByText('3 files are ready');
    await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledTimes(1));
  });

  it('keeps the finished item on Cancel', async () => {
    const resumeJob = await startPausedBatch();
    await app.press('Cancel');
    await resumeJob();
    expect(await screen.findByText('1 of 3 files done')).toBeOnTheScreen();
  });

  it('goes on after its screen closes', async () => {
    const resumeJob = await startPausedBatch();
    await app.press('Back');
    await resumeJob();
    expect(await screen.findByText('Rotate PDF: saved to the Library')).toBeOnTheScreen();
    expect(listLibraryNames()).toHaveLength(3);
  });
});

describe('Retry', () => {
  it('runs only the unfinished items after backgrounding', async () => {
    const resumeJob = await startPausedBatch();
    await app.setLifecycleState('background');
    await app.setLifecycleState('foreground');
    await resumeJob();
    await app.press('Save to Library');
    await screen.findAllByText('Stopped because you left Dinpatra.');
    await app.press('Retry');
    await screen.findByText('2 files are ready');
    expect(listLibraryNames()).toHaveLength(3);
  });

  it('succeeds once there is space again', async () => {
    await openTool(app, 'rotatePdf', await createPdfInput('a.pdf'));
    app.services.fileStore.setFreeBytes(0);
    await app.press('Run');
    await screen.findByText('Not enough space');
    app.services.fileStore.setFreeBytes(null);
    await app.press('Retry');
    expect(await screen.findByText('Your file is ready')).toBeOnTheScreen();
  });

  it('is offered on the hub after a restart, with the same options', async () => {
    await openTool(app, 'extractPages', await createPdfInput('a.pdf', 5));
    await app.fillField('Pages to keep', '2-4');
    const { pause } = pauseNextMove(app.services.fileStore);
    await app.press('Run');
    await act(() => pause);
    await app.restart();
    await app.openTab('Tools');
    await app.press('Extract pages · a.pdf, Stopped because you left Dinpatra.');
    await app.press('Retry');
    expect(await screen.findByText(/^3 pages/)).toBeOnTheScreen();
  });
});
