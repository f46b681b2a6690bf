import { expect, test } from './support/fixtures';

test('restores a saved backup in place of later changes', async ({ app, page }) => {
  await app.launch({ hasSampleData: true });
  await app.navigate('Backup');
  await app.press('Create backup');
  const [download] = await Promise.all([page.waitForEvent('download'), app.press('Save to device')]);
  await app.updateSettings({ language: 'hi' });

  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), app.press('बैकअप फ़ाइल चुनें')]);
  await fileChooser.setFiles(await download.path());
  await app.press('बदलें और रीस्टोर करें');
  await expect(app.getText('Backup restored')).toBeVisible();
  await app.openTab('Journal');
  await expect(app.getText('6 entries in January 2027')).toBeVisible();
});
