import { createScanInput } from '@/test/support/toolInputs';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';
import { pickInputs } from './support/toolActions';
import { listDeliveredTitles } from './support/weekSteps';

async function addTask(app: PreviewApp, title: string, dueTime: string) {
  await app.openTab('Planner');
  await app.press('Tasks', 'radio');
  await app.press('New task');
  await app.fillField('Title', title);
  await app.pickDateTime(/^Due time/, dueTime);
  await app.press('Save');
  await expect(app.getText(title)).toBeVisible();
}

test('delivers a task reminder, which is unread in the Inbox and opens its task', async ({ app, page }) => {
  await app.launch();
  await addTask(app, 'Pay rent', '11:00');
  await app.advanceMinutes(5);
  expect(await listDeliveredTitles(app)).toEqual(['Pay rent']);

  await app.openTab('Home');
  await app.press('Inbox, 1 unread');
  await app.press('Pay rent, Due: Today, 11:00 AM, 10:45 AM, New');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Pay rent');
});

test('holds a 23:30 reminder until 07:00, with its Inbox item at 23:30', async ({ app }) => {
  await app.launch({ time: '2027-01-11T21:30:00' });
  await app.press('Settings');
  await app.press('Quiet hours', 'switch');
  await app.press('Back');
  await addTask(app, 'Lock up', '23:45');
  await app.advanceMinutes(120);
  await app.navigate('Inbox');
  await expect(app.getText('11:30 PM')).toBeVisible();
  expect(await listDeliveredTitles(app)).toEqual([]);

  await app.advanceMinutes(450);
  expect(await listDeliveredTitles(app)).toEqual(['Lock up']);
});

test('compresses a PDF and adds a task while the browser is offline', async ({ app, context }) => {
  await app.launch();
  await context.setOffline(true);
  await addTask(app, 'Pay rent', '18:00');

  await app.openTab('Tools');
  await app.press('Compress PDF');
  await pickInputs(app, await createScanInput('Scan.pdf'));
  await app.press('Run');
  await expect(app.getText(/^\d+% smaller$/)).toBeVisible();
});
