import { screen } from '@testing-library/react-native';
import { EMPTY_WEEK } from '@/features/routines/routine';
import { assignWeekdays } from '@/features/routines/routineRules';
import { createRoutineStore } from '@/features/routines/routineStore';
import { toTemplateBlock } from '@/features/templates/template';
import { createTemplateStore } from '@/features/templates/templateStore';
import { launchApp } from '../../support/launchApp';
import { launchPlanner } from '../../support/launchPlanner';
import { createTestBlock } from '../../support/plannerFixtures';

const BLOCK_LABEL = 'Polity, 6:00 PM to 7:00 PM';

/** "Study day" has one block, with a reminder at its start, and repeats on Mondays. */
async function launchWithRoutine() {
  const block = toTemplateBlock(createTestBlock({ startMin: 1080, endMin: 1140, reminderLeadMin: 0 }));
  const app = await launchApp({
    async seed(runtime) {
      const template = { id: 'study', name: 'Study day', builtIn: false, blocks: [block] };
      await runtime.getStore(createTemplateStore).restoreTemplate(template);
      await runtime.getStore(createRoutineStore).saveWeek(assignWeekdays(EMPTY_WEEK, 'study', [1]));
    },
  });
  await app.openTab('Planner');
  return app;
}

async function openNewRoutine() {
  const app = await launchPlanner();
  await app.press('Apply template');
  await app.press(/^Routines, /);
  await app.press('Add routine');
  await app.press(/^Exam preparation, /);
  return app;
}

it('fills today when a routine is added', async () => {
  const app = await openNewRoutine();
  await app.press('Monday', 'checkbox');
  await app.press('Save');
  await app.navigate('Tabs');
  expect(await screen.findByText('Mock test')).toBeVisible();
});

it('asks for a weekday before saving', async () => {
  const app = await openNewRoutine();
  await app.press('Save');
  expect(await screen.findByText('Choose at least one day.')).toBeVisible();
});

it('fills a distant day when it is opened', async () => {
  const app = await launchWithRoutine();
  await app.pickDateTime('Pick a date', '2027-06-07');
  expect(await screen.findByRole('button', { name: BLOCK_LABEL })).toBeVisible();
});

it('keeps a deleted block deleted after a restart', async () => {
  const app = await launchWithRoutine();
  await app.press(BLOCK_LABEL);
  await app.press('Delete');
  await app.restart();
  await app.openTab('Planner');
  expect(await screen.findByText('No blocks · —')).toBeVisible();
});

it('empties an untouched day when the routine is removed', async () => {
  const app = await launchWithRoutine();
  await app.navigate('Routines');
  await app.press('Study day, Monday');
  await app.press('Remove routine');
  await app.navigate('Tabs');
  expect(await screen.findByText('No blocks · —')).toBeVisible();
});

it('says that deleting a template ends its routine', async () => {
  const app = await launchWithRoutine();
  await app.press('Apply template');
  await app.press('Options for Study day');
  await app.press('Delete');
  expect(await screen.findByText('Deleted Study day and its routine')).toBeOnTheScreen();
});

it('names the routine that a new one would replace', async () => {
  const app = await launchWithRoutine();
  await app.press('Apply template');
  await app.press('Exam preparation');
  await app.press('Repeat weekly');
  await app.press('Monday', 'checkbox');
  expect(await screen.findByText('This replaces Study day on the days that they share.')).toBeVisible();
});
