import { defineScenes } from '../support/defineScenes';
import type { PreviewApp } from '../support/PreviewApp';

async function openRoutines(app: PreviewApp, hasSampleData = true) {
  await app.launch({ hasSampleData });
  await app.navigate('Routines');
}

async function chooseWeekdays(app: PreviewApp) {
  await openRoutines(app);
  await app.press('Add routine');
  await app.press(/^Exam preparation, /);
  for (const weekday of ['Tuesday', 'Thursday', 'Saturday']) await app.press(weekday, 'checkbox');
}

defineScenes({
  'routines-empty': (app) => openRoutines(app, false),
  async 'routines-templates'(app) {
    await openRoutines(app);
    await app.press('Add routine');
  },
  'routines-weekdays': chooseWeekdays,
  async 'routines-list'(app) {
    await chooseWeekdays(app);
    await app.press('Save');
  },
  async 'routines-edit'(app) {
    await openRoutines(app);
    await app.press(/, Sunday, Saturday$/);
  },
});
