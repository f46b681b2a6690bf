import { screen } from '@testing-library/react-native';
import { launchPlanner } from '../../support/launchPlanner';
import { createTestBlock } from '../../support/plannerFixtures';

async function moveToTomorrow() {
  const app = await launchPlanner([createTestBlock(), createTestBlock({ title: 'Run', done: true })]);
  await app.press('Move to tomorrow');
  await screen.findByText('1 of 1 done · 100%');
  return app;
}

it('moves the unfinished blocks to tomorrow in one tap', async () => {
  const app = await moveToTomorrow();
  await app.press(/^Tuesday, 12 January/, 'radio');
  expect(await screen.findByText('Polity')).toBeVisible();
});

it('brings them back with Undo', async () => {
  const app = await moveToTomorrow();
  await app.press('Undo');
  expect(await screen.findByText('1 of 2 done · 50%')).toBeVisible();
});

it("offers today for yesterday's blocks", async () => {
  const app = await launchPlanner([createTestBlock({ date: '2027-01-10' })]);
  await app.press(/^Sunday, 10 January/, 'radio');
  await app.press('Move to today');
  await app.press('Go to today');
  expect(await screen.findByText('Polity')).toBeVisible();
});
