import { expect, test } from './support/fixtures';

test('keeps the edited text of a past entry after a restart', async ({ app, page }) => {
  await app.launch();
  await app.openTab('Journal');
  await app.press('Friday, 8 January');
  await app.fillField('Journal entry', 'First draft');
  await app.press('Back');
  await app.press('Friday, 8 January, has an entry');
  await app.fillField('Journal entry', 'आज का दिन अच्छा था');
  await app.press('Back');

  await app.restart();
  await app.openTab('Journal');
  await app.press('Friday, 8 January, has an entry');
  await expect(page.getByLabel('Journal entry')).toHaveValue('आज का दिन अच्छा था');
});
