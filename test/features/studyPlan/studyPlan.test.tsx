import { act, screen } from '@testing-library/react-native';
import { createLibraryStore } from '@/features/library/libraryStore';
import { createSettingsStore } from '@/features/settings/settingsStore';
import { launchApp } from '../../support/launchApp';
import { addLibraryFile, createPdfBytes, createProtectedPdfBytes } from '../../support/libraryFixtures';
import { addTestPlan } from '../../support/studyPlanFixtures';

const DAY_MIN = 24 * 60;

async function openFormFromLibrary(bytes = createPdfBytes(12)) {
  const app = await launchApp({ seed: (runtime) => addLibraryFile(runtime, 'Polity.pdf', bytes) });
  await app.openTab('Library');
  await app.press('More options for Polity.pdf');
  await app.press('Make a study plan');
  return app;
}

/** Opens the goal of a plan with pages 1–4 today, 5–8 tomorrow and 9–12 the day after. */
async function openPlan() {
  let [goalId, fileId] = ['', ''];
  const app = await launchApp({
    async seed(runtime) {
      fileId = (await addLibraryFile(runtime, 'Polity.pdf', createPdfBytes(12))).id;
      goalId = await addTestPlan(runtime, { fileId });
    },
  });
  await app.navigate('GoalDetail', { goalId });
  await screen.findByText('Schedule');
  return Object.assign(app, { fileId });
}

describe('creating a plan', () => {
  it('previews the pages and then opens the new goal', async () => {
    const app = await openFormFromLibrary();
    await app.fillField('From page', '३');
    await app.pickDateTime(/^Finish by, /, '2027-01-12');
    await app.press('Preview plan');
    expect(await screen.findByText('Pages 8–12')).toBeVisible();
    await app.press('Create plan');
    expect(await screen.findByText('0 of 10 pages')).toBeVisible();
  });

  it('starts from Goals with the choice of a PDF', async () => {
    const app = await launchApp({
      seed: (runtime) => addLibraryFile(runtime, 'Polity.pdf', createPdfBytes(12)),
    });
    await app.navigate('Tabs', { screen: 'Planner', params: { section: 'goals' } });
    await app.press(/^Make a study plan/);
    await app.press('Choose a PDF');
    await app.press(/^Polity.pdf, /);
    expect(await screen.findByLabelText('To page')).toHaveDisplayValue('12');
  });

  it('names the page count for a page outside the PDF', async () => {
    const app = await openFormFromLibrary();
    await app.fillField('To page', '13');
    await app.press('Preview plan');
    expect(await screen.findByText('Enter a page from 1 to 12.')).toBeVisible();
  });

  it('offers to unlock a PDF whose pages cannot be counted', async () => {
    await openFormFromLibrary(await createProtectedPdfBytes('secret'));
    expect(await screen.findByRole('button', { name: 'Unlock' })).toBeVisible();
  });
});

describe('following a plan', () => {
  it('advances the goal when a block is finished', async () => {
    const app = await openPlan();
    await app.press('Done: Pages 1–4', 'checkbox');
    expect(await screen.findByText('4 of 12 pages')).toBeVisible();
  });

  it("opens the PDF from Focus at the block's first page", async () => {
    const app = await openPlan();
    await app.press('Done: Pages 1–4', 'checkbox');
    await app.press('Start focus');
    await app.press('Start');
    await screen.findByRole('button', { name: 'Pause' });
    await app.press(/^Polity.pdf, /);
    expect(await screen.findByText('PDF page 5')).toBeVisible();
  });

  it('shows the pages in the current language', async () => {
    const app = await openPlan();
    await act(() => app.runtime.getStore(createSettingsStore).updateSettings({ language: 'hi' }));
    expect(await screen.findByText('पेज 5–8')).toBeVisible();
  });

  it('spreads missed pages with Replan', async () => {
    const app = await openPlan();
    await app.advanceMinutes(DAY_MIN);
    await screen.findByText('4 pages were missed.');
    await app.press('Replan');
    expect(await screen.findByText('Pages 7–12')).toBeVisible();
  });

  it('asks for a later date when no study day remains', async () => {
    const app = await openPlan();
    await app.advanceMinutes(3 * DAY_MIN);
    await app.press('Replan');
    await app.pickDateTime('Pick a date', '2027-01-15');
    expect(await screen.findByText('Pages 7–12')).toBeVisible();
  });

  it('counts the pages of a deleted block as missed', async () => {
    const app = await openPlan();
    await app.press(/^Pages 5–8, /);
    await app.press('Delete');
    expect(await screen.findByText('4 pages were missed.')).toBeVisible();
  });

  it('says when the PDF was deleted', async () => {
    const app = await openPlan();
    await act(() => app.runtime.getStore(createLibraryStore).deleteFiles([app.fileId]));
    expect(await screen.findByText(/^The PDF was deleted/)).toBeVisible();
  });

  it('removes the unfinished blocks with the goal', async () => {
    const app = await openPlan();
    await app.press('More options');
    await app.press('Delete');
    await app.openTab('Planner');
    expect(await screen.findByText('No blocks · —')).toBeVisible();
  });
});
