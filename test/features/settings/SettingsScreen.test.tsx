import { screen } from '@testing-library/react-native';
import { createSettingsStore } from '@/features/settings/settingsStore';
import { launchApp } from '@/test/support/launchApp';

async function openSettings() {
  const app = await launchApp();
  await app.navigate('Settings');
  return app;
}

it('switches the language at once', async () => {
  const app = await openSettings();
  await app.press('Language, English');
  await app.press('हिन्दी', 'radio');
  expect(await screen.findByText('सेटिंग')).toBeOnTheScreen();
});

it.each([
  [/^Theme/, 'Dark', { theme: 'dark' }],
  [/^Default task reminder/, 'No reminder', { defaultLeadMin: null }],
  [/^Review day/, 'Friday', { reviewWeekday: 5 }],
])('keeps the choice of %s across a restart', async (rowName, optionName, expectedSettings) => {
  const app = await openSettings();
  await app.press(rowName);
  await app.press(optionName, 'radio');
  await app.restart();
  expect(app.runtime.getStore(createSettingsStore).getSettings()).toMatchObject(expectedSettings);
});

it('shows the real delivery time of a digest inside quiet hours', async () => {
  const app = await openSettings();
  await app.press('Quiet hours', 'switch');
  await app.pickDateTime(/^Digest time/, '06:00');
  expect(await screen.findByText('6:00 AM, held until 7:00 AM by quiet hours')).toBeOnTheScreen();
});

it('delivers a test notification although a reconciliation runs first', async () => {
  const app = await openSettings();
  await app.press('Send a test notification');
  await app.press('Daily digest', 'switch');
  await app.advanceMinutes(1);
  expect(app.services.notifier.deliveredNotifications).toMatchObject([
    { title: 'Notifications are working' },
  ]);
});

it("says on iOS that the phone's own backup includes the data", async () => {
  await openSettings();
  expect(await screen.findByText(/This iPhone’s own backup/)).toBeOnTheScreen();
});
