import { defineScenes } from '../support/defineScenes';
import { openSampleMenu } from '../support/libraryControls';
import { openBlock } from '../support/plannerSteps';
import type { PreviewApp } from '../support/PreviewApp';

const NOTES = 'राजव्यवस्था नोट्स.pdf';
const DAY_MIN = 24 * 60;

async function openIntro(app: PreviewApp, hasSampleData: boolean) {
  await app.launch({ hasSampleData });
  await app.navigate('StudyPlan');
}

async function openForm(app: PreviewApp, fileName = NOTES) {
  await openSampleMenu(app, fileName);
  await app.press('Make a study plan');
}

/** Opens the sample plan after `elapsedDayCount` days, with its first block done. */
async function openPlan(app: PreviewApp, elapsedDayCount: number) {
  await app.launch({ hasSampleData: true });
  await app.advanceMinutes(elapsedDayCount * DAY_MIN);
  await app.navigate('Tabs', { screen: 'Planner', params: { date: '2027-01-12' } });
  await app.press('Done: Pages 1–3', 'checkbox');
  await openBlock(app, 'Pages 1–3');
  await app.press(/^Open study plan/);
}

defineScenes({
  'study-no-pdf': (app) => openIntro(app, false),
  'study-intro': (app) => openIntro(app, true),
  'study-form': openForm,
  async 'study-form-invalid'(app) {
    await openForm(app);
    await app.fillField('To page', '240');
    await app.pickDateTime(/^Daily time, /, '23:30');
    await app.press('Preview plan');
  },
  'study-locked': (app) => openForm(app, 'Bank statement.pdf'),
  async 'study-preview'(app) {
    await openForm(app);
    await app.press('Preview plan');
  },
  'study-on-track': (app) => openPlan(app, 1),
  'study-missed': (app) => openPlan(app, 4),
  async 'study-no-days-left'(app) {
    await openPlan(app, 14);
    await app.press('Replan');
  },
  async 'study-achieved'(app) {
    await openPlan(app, 11);
    await app.press('Show all');
    for (let firstPage = 4; firstPage < 24; firstPage += 3)
      await app.press(`Done: Pages ${firstPage}–${firstPage + 2}`, 'checkbox');
    await app.getText('24 of 24 pages').scrollIntoViewIfNeeded();
  },
  async 'study-file-deleted'(app) {
    await openSampleMenu(app, NOTES);
    await app.press('Delete');
    await app.press(/^Delete/);
    await app.navigate('Tabs', { screen: 'Planner', params: { date: '2027-01-12' } });
    await openBlock(app, 'Pages 1–3');
    await app.press(/^Open study plan/);
    await app.getText(/^The PDF was deleted/).waitFor();
  },
  async 'study-focus'(app) {
    await openPlan(app, 2);
    await app.press('Start focus');
    await app.press('Start');
  },
});
