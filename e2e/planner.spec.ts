import { expect, test } from './support/fixtures';
import { addBlock, applyTemplate, openPlanner } from './support/plannerSteps';

test('merging a template into itself doubles its blocks and shows overlap badges', async ({ app }) => {
  await openPlanner(app);
  await applyTemplate(app, 'Exam preparation');
  await applyTemplate(app, 'Exam preparation');
  await app.press('Merge');
  await expect(app.getText('Mock test')).toHaveCount(2);
  await expect(app.getText('Overlaps')).toHaveCount(20);
});

test('a checklist block is done while all of its items are checked', async ({ app, page }) => {
  const itemTexts = ['Read', 'Write', 'Solve'];
  await openPlanner(app);
  await addBlock(app, 'Polity', '11:00', '12:00', itemTexts);
  await app.press('Checklist of Polity, 0 of 3');
  for (const text of itemTexts) await app.press(text, 'checkbox');
  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 20, y: 20 } });
  await expect(app.getText('1 of 1 done · 100%')).toBeVisible();

  await app.press('Checklist of Polity, 3 of 3');
  await app.press('Write', 'checkbox');
  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 20, y: 20 } });
  await expect(app.getText('0 of 1 done · 0%')).toBeVisible();
});

test('a completed 5-minute session marks its block done and shows in Analytics', async ({ app, page }) => {
  await openPlanner(app, { time: '2027-01-11T09:00:00' });
  await addBlock(app, 'Polity', '09:00', '10:00');
  await app.press('Start focus');
  await app.press('5 min', 'radio');
  await app.press('Start');
  await app.advanceMinutes(5);
  await app.press('Mark block done');
  await expect(page.getByRole('checkbox', { name: 'Done: Polity' })).toBeChecked();
  await app.press('Analytics', 'radio');
  await expect(page.getByRole('slider', { name: 'Focus minutes by day' })).toHaveAttribute(
    'aria-valuetext',
    'Today, 5 min',
  );
});

test('a block added on the timeline and marked done survives a restart', async ({ app, page }) => {
  await openPlanner(app);
  await app.press('Add a block at 11:00 AM');
  await app.press('Study', 'radio');
  await app.press('Save');
  await app.press('Done: Study', 'checkbox');
  await expect(app.getText('1 of 1 done · 100%')).toBeVisible();
  await app.restart();
  await app.openTab('Planner');
  await expect(page.getByRole('checkbox', { name: 'Done: Study' })).toBeChecked();
});

test('the timeline opens at the current time', async ({ app, page }) => {
  await openPlanner(app, { hasSampleData: true, time: '2027-01-11T17:20:00' });
  await expect(page.getByTestId('nowLine')).toBeInViewport();
});

test('the timeline scrolls to a block that is added out of view', async ({ app }) => {
  await openPlanner(app);
  await addBlock(app, 'Sleep', '22:30', '00:00');
  await expect(app.getText('Sleep')).toBeInViewport();
});

test('a swipe on the week strip moves to the next week', async ({ app, page }) => {
  await openPlanner(app);
  await page.getByRole('radio', { name: 'Friday, 15 January' }).hover();
  await page.mouse.down();
  const { x, y } = (await page.getByRole('radio', { name: 'Tuesday, 12 January' }).boundingBox())!;
  await page.mouse.move(x, y + 20, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('radio', { name: 'Monday, 18 January' })).toBeChecked();
});
