import { act, screen, userEvent } from '@testing-library/react-native';
import { createSettingsStore } from '@/features/settings/settingsStore';
import { listCalendarDates } from '@/utils/calendarDate';
import { createTestServices } from '../../support/createTestServices';
import { getReadKeys, launchPlanner } from '../../support/launchPlanner';
import { createTestBlock } from '../../support/plannerFixtures';

const POLITY_LABEL = 'Polity, 9:00 AM to 10:00 AM';

it('adds a common activity in three taps', async () => {
  const app = await launchPlanner();
  await app.press('Add a block at 6:00 PM');
  await app.press('Exercise', 'radio');
  await app.press('Save');
  expect(await screen.findByRole('button', { name: 'Exercise, 6:00 PM to 6:45 PM' })).toBeVisible();
});

it('keeps a block that was added and marked done after a restart', async () => {
  const app = await launchPlanner();
  await app.press('Add a block at 9:00 AM');
  await app.fillField('Title', 'Polity');
  await app.press('Save');
  await app.press('Done: Polity', 'checkbox');
  await app.restart();
  await app.openTab('Planner');
  expect(await screen.findByRole('checkbox', { name: 'Done: Polity' })).toBeChecked();
});

it('deletes a block on a long press', async () => {
  await launchPlanner([createTestBlock()]);
  await userEvent.longPress(await screen.findByRole('button', { name: POLITY_LABEL }));
  expect(await screen.findByText('No blocks · —')).toBeVisible();
});

it('restores a deleted block with its done state on Undo', async () => {
  const app = await launchPlanner([createTestBlock({ done: true })]);
  await app.press(POLITY_LABEL);
  await app.press('Delete');
  await app.press('Undo');
  expect(await screen.findByRole('checkbox', { name: 'Done: Polity' })).toBeChecked();
});

it('reads only the record of the day that it switches to', async () => {
  // Reminders read the nearest planned days at launch, so the target lies beyond those.
  const dates = [...listCalendarDates('2027-01-11', 30), '2027-03-01', '2027-03-02'] as const;
  const app = await launchPlanner(dates.map((date) => createTestBlock({ date, title: date })));
  await screen.findByText('2027-01-11');
  app.services.keyValueStore.readKeys.length = 0;
  await app.pickDateTime('Pick a date', '2027-03-01');
  await screen.findByText('2027-03-01');
  expect(getReadKeys(app, 'blockDay')).toEqual(['2027-03-01']);
});

it('shows the new day after midnight', async () => {
  const app = await launchPlanner(
    [createTestBlock({ date: '2027-01-12' })],
    createTestServices({ time: '2027-01-11T23:59:00' }),
  );
  await screen.findByText('No blocks · —');
  await app.advanceMinutes(1);
  expect(await screen.findByRole('button', { name: POLITY_LABEL })).toBeVisible();
});

it('draws the now line at the local time', async () => {
  await launchPlanner();
  expect(await screen.findByTestId('nowLine')).toHaveStyle({ top: 768 });
});

it('translates a preset title, and not an edited one, when the language changes', async () => {
  const preset = { title: 'Lunch', titleKey: 'lunch' };
  const app = await launchPlanner([
    createTestBlock(preset),
    createTestBlock({ ...preset, startMin: 780, endMin: 840 }),
  ]);
  await app.press('Lunch, 1:00 PM to 2:00 PM');
  await app.fillField('Title', 'Lunch outside');
  await app.press('Save');
  await act(() => app.runtime.getStore(createSettingsStore).updateSettings({ language: 'hi' }));
  expect(await screen.findByText('दोपहर का खाना')).toBeVisible();
  expect(screen.getByText('Lunch outside')).toBeVisible();
});

it('lets the user start an unreadable day again', async () => {
  const services = createTestServices();
  services.keyValueStore.values.set('g1/blockDay/2027-01-11', '{');
  const app = await launchPlanner([], services);
  await app.press('Start again');
  expect(await screen.findByRole('button', { name: 'Add block' })).toBeVisible();
});
