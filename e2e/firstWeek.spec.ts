import { expect, test } from './support/fixtures';
import { openBlock } from './support/plannerSteps';
import type { PreviewApp } from './support/PreviewApp';
import {
  addProgress,
  checkInHabit,
  finishBlocks,
  ignoreToastClicks,
  listDeliveredTitles,
  openSection,
  resumeAt,
} from './support/weekSteps';

const WEEK_TIMEOUT_MS = 300_000;

async function completeOnboarding(app: PreviewApp) {
  await app.launch({ onboarded: false, time: '2027-01-11T08:30:00' });
  await app.press('Continue');
  await app.press('Allow notifications');
  await app.press(/^Exam preparation/, 'radio');
  await app.press('Plan my day');
  await expect(app.getText('0 of 10 blocks done')).toBeVisible();
  await app.press('Settings');
  await app.press('Quiet hours', 'switch');
  await app.press('Back');
}

async function planBlocks(app: PreviewApp) {
  await openSection(app, 'Day');
  await app.press('Apply template');
  await app.press('Exam preparation');
  await app.press('Repeat weekly');
  for (const weekday of ['Tuesday', 'Friday']) await app.press(weekday, 'checkbox');
  await app.press('Save');
  await app.press('Back');
  await openBlock(app, 'Revision');
  await app.fillField('Title', 'Polity');
  await app.pickDateTime(/^Start, /, '23:00');
  await app.pickDateTime(/^End, /, '00:00');
  await app.press('Save');
  await finishBlocks(app, ['Walk', 'Study', 'Breakfast']);
  await expect(app.getText('3 of 10 done · 30%')).toBeVisible();
}

async function addTasks(app: PreviewApp) {
  await openSection(app, 'Tasks');
  await app.press('New task');
  await app.fillField('Title', 'Pack bag');
  await app.pickDateTime(/^Due time/, '23:30');
  await app.press('Save');
  await app.press('New task');
  await app.fillField('Title', 'Water plants');
  await app.pickDateTime(/^Due time/, '18:00');
  await app.press('Daily', 'radio');
  await app.press('Save');
  await expect(app.getText('2 tasks for today')).toBeVisible();
}

async function addGoals(app: PreviewApp) {
  await openSection(app, 'Goals');
  await app.press('Set a goal');
  await app.fillField('Title', 'Meditate');
  await app.press('Save');
  await app.press('New goal');
  await app.press('Target', 'radio');
  await app.fillField('Title', 'Run');
  await app.fillField('Target value', '10');
  await app.fillField('Unit', 'km');
  await app.press('Save');
  await app.press('New goal');
  await app.press('Milestone', 'radio');
  await app.fillField('Title', 'Submit form');
  await app.pickDateTime(/^Due date/, '2027-01-15');
  await app.press('Save');
  await app.press('Check in today');
}

async function focusAcrossMidnight(app: PreviewApp) {
  await resumeAt(app, '2027-01-11T23:40');
  await app.openTab('Journal');
  await app.press('Write about today');
  await app.fillField('Journal entry', 'A good start');
  await app.press('Back');
  await app.openTab('Home');
  await app.press('Focus');
  await app.press('45 min', 'radio');
  await app.press('Start');
  await app.getText('Polity').waitFor();
  await resumeAt(app, '2027-01-12T00:30');
  await app.press('Mark block done');
  await expect(app.getText('0 of 10 blocks done')).toBeVisible();
  expect(await listDeliveredTitles(app)).toEqual(['Water plants', 'Run', 'Focus session finished']);
}

async function readTuesdayDigest(app: PreviewApp) {
  await resumeAt(app, '2027-01-12T08:05');
  expect((await listDeliveredTitles(app)).slice(-2)).toEqual(['Pack bag', 'Daily digest']);
  await app.press(/^Inbox, \d+ unread/);
  await app.press(/^Daily digest, 1 task due.*10 blocks.*1 task overdue.*40% done/);
  await expect(app.page.getByLabel('Done yesterday: 40%')).toBeVisible();
  await app.press('Back');
  await app.press('Back');
  await app.press('Done: Pack bag', 'checkbox');
  await app.press('Done: Water plants', 'checkbox');
  await finishBlocks(app, ['Walk', 'Study']);
  await checkInHabit(app);
  await addProgress(app, /^Run, /, '4.5');
}

async function useHindiOnWednesday(app: PreviewApp) {
  await resumeAt(app, '2027-01-13T20:30');
  await app.restart();
  await app.press('Settings');
  await app.press(/^Language, /);
  await app.press('हिन्दी', 'radio');
  await app.press('वापस');
  await app.press(/^इनबॉक्स, /);
  await expect(app.getText('2 दिन की स्ट्रीक बनाए रखने के लिए आज चेक-इन करें।')).toBeVisible();
  await app.press('वापस');
  await app.openTab('प्लानर');
  await app.press('लक्ष्य', 'radio');
  await app.press('आज का चेक-इन करें');
  await app.openTab('होम');
  await app.press('सेटिंग');
  await app.press(/^भाषा, /);
  await app.press('English', 'radio');
  await app.press('Back');
}

async function finishWorkingDays(app: PreviewApp) {
  await resumeAt(app, '2027-01-14T19:00');
  await checkInHabit(app);
  await addProgress(app, /^Run, /, '5.5');

  await resumeAt(app, '2027-01-15T21:30');
  await checkInHabit(app);
  await finishBlocks(app, ['Walk', 'Study', 'Breakfast', 'Current affairs', 'Lunch', 'Dinner']);
  await app.press('Move to tomorrow');
  await expect(app.getText('6 of 6 done · 100%')).toBeVisible();
}

async function finishWeekend(app: PreviewApp) {
  await resumeAt(app, '2027-01-16T18:00');
  await finishBlocks(app, ['Revision']);
  await expect(app.getText('1 of 4 done · 25%')).toBeVisible();
  await checkInHabit(app);
  await app.press(/^Submit form, .*Overdue$/);
  await app.press('Mark achieved');
  await app.press('Back');

  await resumeAt(app, '2027-01-17T18:00');
  await app.press('Check in today');
  await expect(app.getText('7-day streak!')).toBeVisible();
  await app.press('Keep it going');
}

/** The planned days are 40%, 20%, 100% and 25% done. */
async function compareWeekFigures(app: PreviewApp) {
  await openSection(app, 'Analytics');
  await expect(app.page.getByLabel('Average completion, 46%')).toBeVisible();
  await expect(app.page.getByLabel('Focus minutes, 45')).toBeVisible();
  await app.openTab('Home');
  await expect(app.getText('1 active streak')).toBeVisible();
  await app.press(/^Inbox, \d+ unread/);
  await app.press(/^Weekly review, 46% of plans done.*45 min of focus.*2 tasks done.*1 streak grew/);
  await expect(app.getText('46%')).toBeVisible();
  await expect(app.page.getByLabel('Focus minutes: 45')).toBeVisible();
  await expect(app.page.getByLabel('Tasks done: 2')).toBeVisible();
  await expect(app.getText('0 → 7 days')).toBeVisible();
  await app.press('Back');
  await app.press('Back');
}

async function restoreDeletedEntry(app: PreviewApp) {
  await app.press('Settings');
  await app.press(/^Backup and restore/);
  await app.press('Create backup');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.press('Save to device')]);
  await app.restart();
  await app.openTab('Journal');
  await app.press('Monday, 11 January, has an entry');
  await app.fillField('Journal entry', '');
  await app.press('Back');
  await expect(app.getText('0 entries in January 2027')).toBeVisible();

  await app.openTab('Home');
  await app.press('Settings');
  await app.press(/^Backup and restore/);
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.press('Choose backup file'),
  ]);
  await chooser.setFiles(await download.path());
  await app.press('Replace and restore');
  await expect(app.getText('Backup restored')).toBeVisible();
  await app.openTab('Journal');
  await expect(app.getText('A good start')).toBeVisible();
}

test('the figures of a first week agree on every screen and survive a restore', async ({ app }) => {
  test.setTimeout(WEEK_TIMEOUT_MS);
  await ignoreToastClicks(app);
  await test.step('onboarding', () => completeOnboarding(app));
  await test.step('blocks and a routine', () => planBlocks(app));
  await test.step('tasks', () => addTasks(app));
  await test.step('goals', () => addGoals(app));
  await test.step('Monday night', () => focusAcrossMidnight(app));
  await test.step('Tuesday', () => readTuesdayDigest(app));
  await test.step('Wednesday', () => useHindiOnWednesday(app));
  await test.step('Thursday and Friday', () => finishWorkingDays(app));
  await test.step('the weekend', () => finishWeekend(app));
  await resumeAt(app, '2027-01-17T19:05');
  await test.step('the review', () => compareWeekFigures(app));
  await test.step('backup and restore', () => restoreDeletedEntry(app));
  await test.step('the review after the restore', () => compareWeekFigures(app));
});
