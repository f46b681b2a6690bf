import { screen, waitFor } from '@testing-library/react-native';
import { createLibraryStore } from '@/features/library/libraryStore';
import { createTaskStore } from '@/features/tasks/taskStore';
import { launchApp, type TestApp } from '@/test/support/launchApp';
import { addLibraryFile, createPdfBytes, listLibraryNames } from '@/test/support/libraryFixtures';
import { createTestBlock, saveBlocks } from '@/test/support/plannerFixtures';
import { openTool } from '@/test/support/toolActions';
import { createTask, toStoredInstant } from '../tasks/createTask';

const DUE_AT = toStoredInstant('2027-01-11T14:00');

/** Form.pdf is attached to a task and to a block on two days. Notes.pdf is not attached. */
function launchWithAttachment({ fileState = 'present' as 'present' | 'missing' | 'deleted' } = {}) {
  return launchApp({
    async seed(runtime) {
      await addLibraryFile(runtime, 'Notes.pdf');
      const { id, uri } = await addLibraryFile(runtime, 'Form.pdf');
      await runtime.getStore(createTaskStore).saveTask(createTask({ dueAt: DUE_AT, fileIds: [id] }));
      const dates = ['2027-01-12', '2027-01-13'] as const;
      await saveBlocks(
        runtime,
        dates.map((date) => createTestBlock({ date, fileIds: [id] })),
      );
      if (fileState === 'missing') runtime.services.fileStore.deletePath(uri);
      if (fileState === 'deleted') await runtime.getStore(createLibraryStore).deleteFiles([id]);
    },
  });
}

async function requestDeletion(app: TestApp, name: string) {
  await app.openTab('Library');
  await app.press(`More options for ${name}`);
  await app.press('Delete');
}

const findRow = (name: string | RegExp) => screen.findByRole('button', { name });

describe('the task editor', () => {
  it('attaches a Library file', async () => {
    const app = await launchWithAttachment();
    await app.press('Pay rent, 2:00 PM, Form.pdf');
    await app.press('Attach more files');
    await app.press(/^Notes\.pdf/, 'checkbox');
    await app.press('Add 1 file');
    await findRow('Remove Notes.pdf');
    await app.press('Save');
    expect(await findRow('Pay rent, 2:00 PM, 2 files')).toBeOnTheScreen();
  });

  it('imports a file from the phone and attaches only that file', async () => {
    const app = await launchWithAttachment();
    app.services.filePicker.queueSelection({ name: 'Ticket.pdf', bytes: createPdfBytes() });
    await app.press(/^Pay rent/);
    await app.press('From phone');
    await findRow('Remove Ticket.pdf');
    await app.press('Save');
    expect(await findRow('Pay rent, 2:00 PM, 2 files')).toBeOnTheScreen();
  });

  it("opens the phone's picker when the Library is empty", async () => {
    const app = await launchApp();
    app.services.filePicker.queueSelection({ name: 'Ticket.pdf', bytes: createPdfBytes() });
    await app.navigate('TaskEditor');
    await app.press('Attach files');
    expect(await findRow('Remove Ticket.pdf')).toBeOnTheScreen();
  });

  it('removes an attachment and keeps its file', async () => {
    const app = await launchWithAttachment();
    await app.press(/^Pay rent/);
    await app.press('Remove Form.pdf');
    await app.press('Save');
    await findRow('Pay rent, 2:00 PM');
    expect(listLibraryNames(app.runtime)).toEqual(['Form.pdf', 'Notes.pdf']);
  });

  it('opens an attachment in the Viewer', async () => {
    const app = await launchWithAttachment();
    await app.press(/^Pay rent/);
    await app.press(/^Form\.pdf/);
    expect(await screen.findByRole('heading', { name: 'Form' })).toBeOnTheScreen();
  });

  it('marks a file that is missing from the phone', async () => {
    const app = await launchWithAttachment({ fileState: 'missing' });
    await app.press(/^Pay rent/);
    expect(await findRow('Form.pdf, File is missing')).toBeOnTheScreen();
  });

  it('says that an attached file was deleted', async () => {
    const app = await launchWithAttachment({ fileState: 'deleted' });
    await app.press('Pay rent, 2:00 PM');
    expect(await screen.findByText('An attached file was deleted from the Library.')).toBeOnTheScreen();
  });
});

describe('deleting a file', () => {
  it('names the task and the block that use it', async () => {
    await requestDeletion(await launchWithAttachment(), 'Form.pdf');
    await screen.findByText('Delete an attached file?');
    for (const text of ['Pay rent', 'Polity', 'Block · Tomorrow and 1 more']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('keeps the file after Cancel', async () => {
    const app = await launchWithAttachment();
    await requestDeletion(app, 'Form.pdf');
    await app.press('Cancel');
    expect(listLibraryNames(app.runtime)).toEqual(['Form.pdf', 'Notes.pdf']);
  });

  it('asks nothing when it is not attached', async () => {
    const app = await launchWithAttachment();
    await requestDeletion(app, 'Notes.pdf');
    await waitFor(() => expect(listLibraryNames(app.runtime)).toEqual(['Form.pdf']));
  });

  it('restores the link on Undo', async () => {
    const app = await launchWithAttachment();
    await requestDeletion(app, 'Form.pdf');
    await app.press('Delete anyway');
    await app.press('Undo');
    await app.openTab('Home');
    expect(await findRow('Pay rent, 2:00 PM, Form.pdf')).toBeOnTheScreen();
  });
});

it('makes a task with the output attached after Remind me', async () => {
  const app = await launchApp();
  await openTool(app, 'rotatePdf', { name: 'Form.pdf', bytes: createPdfBytes() });
  await app.press('Run');
  await app.press('Remind me');
  await app.press('Save');
  await app.navigate('Tabs', { screen: 'Planner', params: { section: 'tasks' } });
  await app.press('Upcoming', 'radio');
  expect(await findRow('Form rotated, 9:00 AM, Form rotated.pdf')).toBeOnTheScreen();
});
