import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';

async function addQuickTask(app: PreviewApp, title: string) {
  await app.launch();
  await app.openTab('Planner');
  await app.press('Tasks', 'radio');
  await app.fillField('Add a task for today', title);
  await app.page.keyboard.press('Enter');
}

async function swipeTask(app: PreviewApp, title: string, distance: number) {
  await app.getText(title).hover();
  const { x, y, width } = (await app.getText(title).boundingBox())!;
  await app.page.mouse.down();
  await app.page.mouse.move(x + width / 2 + distance, y + 8, { steps: 12 });
  await app.page.mouse.up();
}

test('a swipe to the right completes a task', async ({ app }) => {
  await addQuickTask(app, 'Buy milk');
  await swipeTask(app, 'Buy milk', 180);
  await expect(app.getText('Your day is clear')).toBeVisible();
  await app.press('Done', 'radio');
  await expect(app.getText('Buy milk')).toBeVisible();
});

test('a swipe to the left deletes a task, and Undo restores it', async ({ app }) => {
  await addQuickTask(app, 'Buy milk');
  await swipeTask(app, 'Buy milk', -180);
  await expect(app.getText('Task deleted')).toBeVisible();
  await app.press('Undo');
  await expect(app.getText('Buy milk')).toBeVisible();
});

test('a streak of 6 becomes 7 with a celebration and an Inbox item', async ({ app }) => {
  await app.launch();
  await app.openTab('Planner');
  await app.press('Goals', 'radio');
  await app.press('Set a goal');
  await app.fillField('Title', 'Meditate');
  await app.press('Save');
  await app.press(/^Meditate/);
  for (const day of [5, 6, 7, 8, 9, 10]) await app.press(new RegExp(`, ${day} January$`));
  await expect(app.getText('6-day streak')).toBeVisible();

  await app.press('Check in today');

  await expect(app.getText('7-day streak!')).toBeVisible();
  await app.press('Keep it going');
  await expect(app.getText('7-day streak')).toBeVisible();
  await app.navigate('Inbox');
  await expect(app.getText(/^7-day streak/)).toBeVisible();
});
