import { defineScenes } from '../support/defineScenes';
import type { PreviewApp } from '../support/PreviewApp';

async function openGoals(app: PreviewApp, hasSampleData = true) {
  await app.launch({ hasSampleData });
  await app.navigate('Tabs', { screen: 'Planner', params: { section: 'goals' } });
}

async function openGoal(app: PreviewApp, goalId: string) {
  await app.launch({ hasSampleData: true });
  await app.navigate('GoalDetail', { goalId });
}

async function scrollToEnd(app: PreviewApp) {
  await app.page.mouse.move(200, 500);
  await app.page.mouse.wheel(0, 3000);
}

defineScenes({
  'goals-empty': (app) => openGoals(app, false),
  'goals-habits': openGoals,
  async 'goals-targets-and-milestones'(app) {
    await openGoals(app);
    await app.getText('Meditate').waitFor();
    await scrollToEnd(app);
  },
  async 'goals-archive'(app) {
    await openGoals(app);
    await app.press('Show archived goals');
  },
  'goal-habit': (app) => openGoal(app, 'meditate'),
  async 'goal-habit-history'(app) {
    await openGoal(app, 'meditate');
    await app.press('Check in today');
    await scrollToEnd(app);
  },
  'goal-target': (app) => openGoal(app, 'reading'),
  async 'goal-add-progress'(app) {
    await openGoal(app, 'reading');
    await app.press('Add progress');
    await app.press('Add');
  },
  'goal-achieved': (app) => openGoal(app, 'savings'),
  'goal-milestone': (app) => openGoal(app, 'syllabus'),
  'goal-overdue': (app) => openGoal(app, 'application'),
  'goal-archived': (app) => openGoal(app, 'guitar'),
  'goal-deleted': (app) => openGoal(app, 'deleted'),
  async 'goal-editor-invalid'(app) {
    await app.launch();
    await app.navigate('GoalEditor');
    await app.press('Target', 'radio');
    await app.press('Save');
  },
  async 'goal-celebration'(app) {
    await openGoal(app, 'newspaper');
    await app.press('Check in today');
  },
  async 'goal-celebration-year'(app) {
    await app.launch({ hasSampleData: true });
    await app.navigate('Celebration', { goalId: 'meditate', dayCount: 365 });
  },
});
