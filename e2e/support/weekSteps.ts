import type { PreviewControls } from '@/dev/createPreviewControls';
import type { PreviewApp } from './PreviewApp';

declare const preview: PreviewControls;

/** Leaves the app in the background until the local `time`, which is YYYY-MM-DDTHH:mm. */
export async function resumeAt(app: PreviewApp, time: string) {
  await app.page.evaluate((time) => {
    const { appLifecycle, clock } = preview.services;
    appLifecycle.setState('background');
    clock.setTime(new Date(time));
    appLifecycle.setState('foreground');
  }, time);
}

export function listDeliveredTitles(app: PreviewApp) {
  return app.page.evaluate(() => preview.services.notifier.deliveredNotifications.map(({ title }) => title));
}

export async function openSection(app: PreviewApp, section: 'Day' | 'Tasks' | 'Goals' | 'Analytics') {
  await app.openTab('Planner');
  await app.press(section, 'radio');
}

export async function finishBlocks(app: PreviewApp, titles: string[]) {
  await openSection(app, 'Day');
  for (const title of titles) await app.press(`Done: ${title}`, 'checkbox');
}

export async function checkInHabit(app: PreviewApp) {
  await openSection(app, 'Goals');
  await app.press('Check in today');
}

export async function addProgress(app: PreviewApp, title: RegExp, amount: string) {
  await openSection(app, 'Goals');
  await app.press(title);
  await app.press('Add progress');
  await app.fillField('Amount', amount);
  await app.press('Add');
  await app.press('Back');
}

/** A toast slides over the tab bar, and the browser drops a click whose mouse-up lands on the toast. */
export async function ignoreToastClicks(app: PreviewApp) {
  await app.page.addInitScript(() => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync('[data-testid=toastAnimatedContainer] * { pointer-events: none !important }');
    document.adoptedStyleSheets.push(sheet);
  });
}
