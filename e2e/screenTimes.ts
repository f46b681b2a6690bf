// A benchmark, run by `npm run bench:screens`: prints the time from a press until a screen's content is drawn.
import type { Page } from '@playwright/test';
import { test } from './support/fixtures';

/** Each step names the control to press, and a text that only the loaded screen has. */
const STEPS = [
  ['Tools', 'Tools', 'Organize PDF'],
  ['Day', 'Planner', 'Study block 11'],
  ['Another day', 'Sunday, 10 January', 'Yesterday'],
  ['Tasks', 'Tasks', 'Upcoming'],
  ['Done tasks', 'Done', 'Task 4980'],
  ['Goals', 'Goals', 'Meditate'],
  ['Goal detail', 'Meditate', 'Streak history'],
  [null, 'Back', 'Analytics'],
  ['Analytics', 'Analytics', 'Average completion'],
  ['Analytics, 30 days', '30 days', '1,500'],
  ['Journal', 'Journal', '2027-01-10 आज'],
  ['Journal editor', 'Write about today|Continue today', '/ 20,000'],
  [null, 'Back', 'January 2027'],
  ['Library', 'Library', 'दस्तावेज़ 1995'],
  ['Home', 'Home', 'Due today'],
  ['Inbox', 'Inbox,', 'Inbox'],
  [null, 'Back', 'Due today'],
  ['Settings', 'Settings', '2000 files'],
] as const;

function measurePress(page: Page, label: string, expectedText: string): Promise<number> {
  return page.evaluate(
    async ({ label, expectedText }) => {
      const controls = [...document.querySelectorAll<HTMLElement>('[aria-label]:not([aria-hidden=true] *)')];
      const control = controls.findLast((element) =>
        new RegExp(`^(${label})(,|’|$| \\d)`).test(element.ariaLabel!),
      )!;
      const startMs = performance.now();
      control.click();
      do {
        await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
        if (performance.now() - startMs > 30_000)
          throw new Error(`expectedText=${expectedText} did not appear`);
      } while (!document.body.textContent!.includes(expectedText));
      return performance.now() - startMs;
    },
    { label, expectedText },
  );
}

test('screen times with five years of data', async ({ app, page }) => {
  test.setTimeout(300_000);
  await app.launch({ path: '/?fiveYears' });
  await app.getText('3 active streaks').waitFor();
  console.log('| Screen | ms |\n| --- | --: |');
  for (const [name, label, expectedText] of STEPS) {
    await page.waitForTimeout(1000);
    const durationMs = await measurePress(page, label, expectedText);
    if (name) console.log(`| ${name} | ${Math.round(durationMs)} |`);
  }
});
