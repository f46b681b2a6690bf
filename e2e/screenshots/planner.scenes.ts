import { palette } from '@/constants/theme';
import { createTestBlock, TODAY } from '@/test/support/plannerFixtures';
import { defineScenes } from '../support/defineScenes';
import { applyTemplate, openBlock, openPlanner, storeToday } from '../support/plannerSteps';
import type { PreviewApp } from '../support/PreviewApp';

const LONG_TITLE = 'भारतीय संविधान के मौलिक अधिकार और नीति निदेशक तत्व दोहराना';

/** Returns a scene that presses each label in turn, starting from the sample day. */
const pressFromDay =
  (...labels: (string | RegExp)[]) =>
  async (app: PreviewApp) => {
    await openPlanner(app, { hasSampleData: true });
    for (const label of labels) await app.press(label);
  };

async function openRevision(app: PreviewApp) {
  await pressFromDay()(app);
  await openBlock(app, 'Revision');
}

async function openAnalytics(app: PreviewApp, hasSampleData: boolean) {
  await openPlanner(app, { hasSampleData });
  await app.press('Analytics', 'radio');
}

async function startSession(app: PreviewApp, elapsedMin: number) {
  await pressFromDay('Start focus', 'Start')(app);
  await app.advanceMinutes(elapsedMin);
}

defineScenes({
  'day-empty': (app) => openPlanner(app),
  'day-full': pressFromDay(),
  'day-checklist': pressFromDay(/^Checklist of Revision/),
  async 'day-unfinished'(app) {
    await openPlanner(app, { hasSampleData: true, time: '2027-01-11T18:20:00' });
  },
  async 'day-crowded'(app) {
    const blocks = [
      createTestBlock({ title: 'Medicine', icon: 'pill', startMin: 625, endMin: 630, done: true }),
      createTestBlock({ title: LONG_TITLE, startMin: 630, endMin: 635 }),
      createTestBlock({ title: 'Water the plants', icon: 'star', startMin: 635, endMin: 640 }),
      ...Object.values(palette)
        .slice(0, 6)
        .map((color, index) =>
          createTestBlock({
            title: index === 1 ? LONG_TITLE : 'Mock test',
            color,
            startMin: 645 + 5 * index,
            endMin: 720,
            itemTexts: index === 0 ? ['Read'] : undefined,
          }),
        ),
    ];
    await app.launch();
    await storeToday(app, JSON.stringify({ date: TODAY, blocks }));
  },
  async 'day-merged'(app) {
    await openPlanner(app);
    await applyTemplate(app, 'Office day');
    await applyTemplate(app, 'Office day');
    await app.press('Merge');
  },
  async 'day-unreadable'(app) {
    await app.launch();
    await storeToday(app, '{');
  },
  'block-new': pressFromDay('Add block'),
  async 'block-checklist'(app) {
    await openRevision(app);
    await app.press('Reorder');
    await app.page.getByRole('radio', { name: 'Grey' }).scrollIntoViewIfNeeded();
  },
  async 'block-reminder-and-files'(app) {
    await openRevision(app);
    await app.press('Remind me', 'switch');
    await app.page.getByRole('button', { name: /^Attach/ }).scrollIntoViewIfNeeded();
  },
  async 'day-attachments'(app) {
    await openRevision(app);
    await app.press(/^Attach/);
    await app.press(/^Passport photo.jpg, /, 'checkbox');
    await app.press(/^Add 1/);
    await app.press('Save');
    await app.press('Open 2 files, attached to Revision');
  },
  async 'block-icons'(app) {
    await openRevision(app);
    await app.press(/^Icon, /);
  },
  async 'block-invalid'(app) {
    await pressFromDay('Add block')(app);
    await app.pickDateTime(/^End, /, '06:00');
    await app.press('Save');
  },
  async 'block-missing'(app) {
    await app.launch();
    await app.navigate('BlockEditor', { date: TODAY, blockId: 'deleted' });
  },
  async 'templates-list'(app) {
    await pressFromDay('Apply template', 'Save day as template')(app);
    await app.fillField('Template name', 'Home study');
    await app.press('Save');
  },
  'templates-preview': pressFromDay('Apply template', 'Exam preparation'),
  'templates-conflict': pressFromDay('Apply template', 'Exam preparation', 'Apply'),
  'focus-setup': pressFromDay('Start focus'),
  'focus-blocks': pressFromDay('Start focus', /^Revision, /),
  'focus-running': (app) => startSession(app, 18),
  async 'focus-paused'(app) {
    await startSession(app, 58);
    await app.press('Pause');
  },
  'focus-completed': (app) => startSession(app, 90),
  async 'focus-bar'(app) {
    await startSession(app, 58);
    await app.press('Back');
  },
  'analytics-empty': (app) => openAnalytics(app, false),
  'analytics-week': (app) => openAnalytics(app, true),
  async 'analytics-month'(app) {
    await openAnalytics(app, true);
    await app.press('30 days', 'radio');
    await app.page.getByRole('slider', { name: 'Completion by day' }).click();
  },
});
