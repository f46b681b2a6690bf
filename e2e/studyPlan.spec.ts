import { createLongPdfBytes } from '@/test/support/libraryFixtures';
import { expect, test } from './support/fixtures';
import { openPlanner } from './support/plannerSteps';

test('a new user imports a PDF, studies its first pages and replans a missed day', async ({ app, page }) => {
  await openPlanner(app);
  await app.press('Goals', 'radio');
  await app.press(/^Make a study plan/);
  const fileChooser = page.waitForEvent('filechooser');
  await app.press('Import a PDF');
  const buffer = Buffer.from(await createLongPdfBytes(20));
  await (await fileChooser).setFiles({ name: 'Polity.pdf', mimeType: 'application/pdf', buffer });
  await app.press(/^Polity.pdf, /);
  await app.fillField('From page', '5');
  await app.pickDateTime(/^Finish by, /, '2027-01-14');
  await app.press('Preview plan');
  await expect(app.getText('About 4 pages a day')).toBeVisible();
  await app.press('Create plan');

  await app.press('Start focus');
  await app.press('Start');
  await app.press(/^Polity.pdf, /);
  await expect(page.getByRole('button', { name: /^Page 5 of 20/ })).toBeVisible();
  await app.press('Back');
  await app.advanceMinutes(60);
  await app.press('Mark block done');
  await expect(app.getText('4 of 16 pages')).toBeVisible();

  await app.advanceMinutes(2 * 24 * 60);
  await app.press('Replan');
  await expect(app.getText('Pages 9–14')).toBeVisible();
  await expect(app.getText('Pages 15–20')).toBeVisible();
});
