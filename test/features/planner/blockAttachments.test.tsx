import { screen } from '@testing-library/react-native';
import { launchApp } from '../../support/launchApp';
import { startShortSession } from '../../support/launchPlanner';
import { addLibraryFile } from '../../support/libraryFixtures';
import { createTestBlock, saveBlocks } from '../../support/plannerFixtures';

/** The Library has Notes.pdf and Map.pdf, of which the first `attachedCount` are attached to today's block. */
async function launchWithFiles(attachedCount: number) {
  const app = await launchApp({
    async seed(runtime) {
      const files = [await addLibraryFile(runtime, 'Notes.pdf'), await addLibraryFile(runtime, 'Map.pdf')];
      const fileIds = files.slice(0, attachedCount).map(({ id }) => id);
      await saveBlocks(runtime, [createTestBlock({ startMin: 660, endMin: 720, fileIds })]);
    },
  });
  await app.openTab('Planner');
  return app;
}

it('attaches a file in the editor and opens it from the timeline', async () => {
  const app = await launchWithFiles(0);
  await app.press(/^Polity, /);
  await app.press(/^Attach/);
  await app.press(/^Notes.pdf, /, 'checkbox');
  await app.press(/^Add 1/);
  await app.press('Save');
  await app.press('Open Notes.pdf, attached to Polity');
  expect(await screen.findByText('PDF page 1')).toBeVisible();
});

it('lets the user choose among several files', async () => {
  const app = await launchWithFiles(2);
  await app.press('Open 2 files, attached to Polity');
  await app.press(/^Map.pdf, /);
  expect(await screen.findByRole('heading', { name: 'Map' })).toBeVisible();
});

it('opens a file during a focus session', async () => {
  const app = await launchWithFiles(1);
  await startShortSession(app);
  await screen.findByRole('button', { name: 'Pause' });
  await app.press(/^Notes.pdf, /);
  expect(await screen.findByText('PDF page 1')).toBeVisible();
});
