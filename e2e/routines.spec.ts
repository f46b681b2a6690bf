import { expect, test } from './support/fixtures';
import { addBlock, openPlanner } from './support/plannerSteps';

test('a day becomes a routine, and deleting its block changes only that day', async ({ app }) => {
  await openPlanner(app);
  await addBlock(app, 'Polity', '11:00', '12:00');
  await app.press('Apply template');
  await app.press('Save day as template');
  await app.fillField('Template name', 'Study day');
  await app.press('Save');
  await app.press(/^Routines, /);
  await app.press('Add routine');
  await app.press(/^Study day, /);
  for (const weekday of ['Monday', 'Tuesday', 'Wednesday']) await app.press(weekday, 'checkbox');
  await app.press('Save');
  await app.press('Back');
  await app.press('Back');
  await expect(app.getText('0 of 1 done · 0%')).toBeVisible();

  await app.press(/^Tuesday, /, 'radio');
  await app.press(/^Polity, /);
  await app.press('Delete');
  await expect(app.getText('No blocks · —')).toBeVisible();
  await app.restart();
  await app.openTab('Planner');
  await app.press(/^Wednesday, /, 'radio');
  await expect(app.getText('Polity')).toBeVisible();
  await app.press(/^Tuesday, /, 'radio');
  await expect(app.getText('No blocks · —')).toBeVisible();
});

test('an unfinished block moves to tomorrow', async ({ app }) => {
  await openPlanner(app);
  await addBlock(app, 'Polity', '09:00', '10:00');
  await app.press('Move to tomorrow');
  await expect(app.getText('No blocks · —')).toBeVisible();
  await app.press(/^Tuesday, /, 'radio');
  await expect(app.getText('Polity')).toBeVisible();
});
