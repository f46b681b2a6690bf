import { defineScenes } from '../support/defineScenes';

defineScenes({
  'onboarding-language': (app) => app.launch({ onboarded: false }),
  async 'onboarding-notifications'(app) {
    await app.launch({ onboarded: false });
    await app.press('Continue');
  },
  async 'onboarding-template'(app) {
    await app.launch({ onboarded: false });
    await app.press('Continue');
    await app.press('Skip');
    await app.press('Exam preparation', 'radio');
  },
  'home-empty': (app) => app.launch(),
  'home-full': (app) => app.launch({ hasSampleData: true }),
  'home-block-in-progress': (app) => app.launch({ hasSampleData: true, time: '2027-01-11T11:20:00' }),
  'home-day-over': (app) => app.launch({ hasSampleData: true, time: '2027-01-11T23:30:00' }),
  async 'app-failure'(app) {
    await app.launch();
    app.isErrorExpected = true;
    // A route without its required parameters makes the screen throw.
    await app.navigate('JournalEditor');
  },
});
