import type { PreviewControls } from '@/dev/createPreviewControls';
import { defineScenes } from '../support/defineScenes';
import type { PreviewApp } from '../support/PreviewApp';

declare const preview: PreviewControls;

const date = '2027-01-11';

async function denyPermission(app: PreviewApp) {
  await app.page.evaluate(() => {
    preview.services.notifier.setPermission('denied');
    preview.services.appLifecycle.setState('background');
    preview.services.appLifecycle.setState('foreground');
  });
}

async function openFullInbox(app: PreviewApp) {
  await app.launch({ hasSampleData: true });
  await app.advanceMinutes(11 * 60);
  await app.navigate('Inbox');
}

async function openSettings(app: PreviewApp) {
  await app.launch();
  await app.updateSettings({ isQuietHoursEnabled: true, digestTime: '06:30' });
  await app.navigate('Settings');
}

defineScenes({
  'inbox-full': openFullInbox,
  async 'inbox-block-reminder'(app) {
    await app.launch({ hasSampleData: true });
    await app.advanceMinutes(35 * 60);
    await app.navigate('Inbox');
    await app
      .getText(/^Starts: /)
      .first()
      .scrollIntoViewIfNeeded();
  },
  async 'inbox-clear'(app) {
    await openFullInbox(app);
    await app.press('Clear Inbox');
  },
  async 'inbox-empty-denied'(app) {
    await app.launch();
    await denyPermission(app);
    await app.navigate('Inbox');
  },
  async 'digest-full'(app) {
    await app.launch({ hasSampleData: true });
    await app.navigate('Digest', { date });
  },
  async 'digest-empty'(app) {
    await app.launch();
    await app.navigate('Digest', { date });
  },
  async 'review-full'(app) {
    await app.launch({ hasSampleData: true });
    await app.navigate('Review', { date });
  },
  async 'review-empty'(app) {
    await app.launch();
    await app.navigate('Review', { date });
  },
  async 'settings-denied'(app) {
    await openSettings(app);
    await denyPermission(app);
  },
  async 'settings-end'(app) {
    await openSettings(app);
    await app.getText(/^Dinpatra \d.*/).scrollIntoViewIfNeeded();
  },
  async 'settings-choice'(app) {
    await openSettings(app);
    await app.press(/^Default task reminder/);
  },
});
