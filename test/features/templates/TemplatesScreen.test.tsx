import { screen } from '@testing-library/react-native';
import { applyTemplate, launchPlanner } from '../../support/launchPlanner';
import { createTestBlock } from '../../support/plannerFixtures';

async function saveDayAsTemplate() {
  const app = await launchPlanner([createTestBlock({ done: true })]);
  await app.press('Apply template');
  await app.press('Save day as template');
  await app.fillField('Template name', ' My Monday ');
  await app.press('Save');
  return app;
}

it('restores the plan when Replace is undone', async () => {
  const app = await launchPlanner([createTestBlock({ done: true })]);
  await applyTemplate(app, 'School day');
  await app.press('Replace');
  await screen.findByText('0 of 9 done · 0%');
  await app.press('Undo');
  expect(await screen.findByText('1 of 1 done · 100%')).toBeVisible();
});

it('applies a saved day to another date with its blocks not done', async () => {
  const app = await saveDayAsTemplate();
  await app.press('Back');
  await app.press('Tuesday, 12 January', 'radio');
  await applyTemplate(app, 'My Monday');
  expect(await screen.findByRole('checkbox', { name: 'Done: Polity' })).not.toBeChecked();
});

it('offers options for saved templates only', async () => {
  await saveDayAsTemplate();
  expect(await screen.findByRole('button', { name: /^Options for/ })).toHaveAccessibleName(
    'Options for My Monday',
  );
});

it('renames a saved template', async () => {
  const app = await saveDayAsTemplate();
  await app.press('Options for My Monday');
  await app.press('Rename');
  await app.fillField('Template name', 'Weekday');
  await app.press('Save');
  expect(await screen.findByRole('button', { name: 'Weekday' })).toBeVisible();
});

it('deletes a saved template', async () => {
  const app = await saveDayAsTemplate();
  await app.press('Options for My Monday');
  await app.press('Delete');
  await screen.findByText('Deleted My Monday');
  expect(screen.queryByRole('button', { name: 'My Monday' })).toBeNull();
});
