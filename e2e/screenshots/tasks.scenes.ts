import { defineScenes } from '../support/defineScenes';
import { pressNotificationButton } from '../support/pressNotificationButton';
import type { PreviewApp } from '../support/PreviewApp';
import { scrollToTop } from '../support/scrollToTop';

async function openTasks(app: PreviewApp, hasSampleData = true) {
  await app.launch({ hasSampleData });
  await app.navigate('Tabs', { screen: 'Planner', params: { section: 'tasks' } });
}

defineScenes({
  'tasks-empty': (app) => openTasks(app, false),
  'tasks-today': openTasks,
  async 'tasks-upcoming'(app) {
    await openTasks(app);
    await app.press('Upcoming', 'radio');
  },
  async 'tasks-done'(app) {
    await openTasks(app);
    await app.press('Done', 'radio');
  },
  async 'tasks-menu'(app) {
    await openTasks(app);
    await app.press('More options for Return library books');
  },
  async 'tasks-snoozed'(app) {
    await openTasks(app);
    await app.advanceMinutes(171);
    await pressNotificationButton(app, 'snooze');
  },
  async 'tasks-repeating-menu'(app) {
    await openTasks(app);
    await app.press('More options for Pay electricity bill');
  },
  async 'task-editor-weekly'(app) {
    await app.launch();
    await app.navigate('TaskEditor');
    await app.press('Tomorrow', 'radio');
    await app.press('Weekly', 'radio');
    await app.press('Friday', 'checkbox');
    await scrollToTop(app, 'Repeat');
  },
  async 'task-editor-monthly'(app) {
    await app.launch();
    await app.navigate('TaskEditor');
    await app.pickDateTime(/^Due date/, '2027-01-31');
    await app.press('Monthly', 'radio');
    await scrollToTop(app, 'Repeat');
  },
  async 'task-editor-invalid'(app) {
    await app.launch();
    await app.navigate('TaskEditor');
    await app.press('Save');
  },
  async 'task-editor-quiet-hours'(app) {
    await openTasks(app);
    await app.updateSettings({ isQuietHoursEnabled: true });
    await app.press(/^Upload exam form/);
    await app.pickDateTime(/^Due time/, '23:30');
  },
  async 'task-editor-deleted'(app) {
    await app.launch();
    await app.navigate('TaskEditor', { taskId: 'deleted' });
  },
});
