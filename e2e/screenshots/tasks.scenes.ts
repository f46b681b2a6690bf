import { defineScenes } from '../support/defineScenes';
import type { PreviewApp } from '../support/PreviewApp';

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
