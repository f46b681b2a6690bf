import { expect, test } from './support/fixtures';
import { pressNotificationButton } from './support/pressNotificationButton';
import type { PreviewApp } from './support/PreviewApp';

async function addRepeatingTask(app: PreviewApp, frequency: string, dueDate: string) {
  await app.launch();
  await app.openTab('Planner');
  await app.press('Tasks', 'radio');
  await app.press('New task');
  await app.fillField('Title', 'Pay rent');
  await app.pickDateTime(/^Due date/, dueDate);
  await app.pickDateTime(/^Due time/, '11:00');
  await app.press(frequency, 'radio');
  await app.press('Save');
  await expect(app.getText(/^Saved under/)).toBeVisible();
}

test('a task on the 31st moves to 28 February and back to 31 March', async ({ app }) => {
  await addRepeatingTask(app, 'Monthly', '2027-01-31');
  await app.press('Upcoming', 'radio');
  await app.press('Done: Pay rent', 'checkbox');
  await expect(app.getText('Sun, 28 Feb')).toBeVisible();
  await app.press('Done: Pay rent', 'checkbox');
  await expect(app.getText('Wed, 31 Mar')).toBeVisible();
});

test('a daily task is snoozed and then completed from its notifications', async ({ app }) => {
  await addRepeatingTask(app, 'Daily', '2027-01-11');
  await app.advanceMinutes(5);
  await pressNotificationButton(app, 'snooze');
  await expect(app.getText('Snoozed. Next reminder: Today, 10:55 AM')).toBeVisible();

  await app.advanceMinutes(11);
  await pressNotificationButton(app, 'done');

  await expect(app.getText('Done. Next: Tomorrow, 11:00 AM')).toBeVisible();
  await expect(app.getText('Your day is clear')).toBeVisible();
});
