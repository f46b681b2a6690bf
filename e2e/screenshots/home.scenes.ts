import { defineScenes } from '../support/defineScenes';

defineScenes({
  'home-empty': (app) => app.launch(),
  'home-full': (app) => app.launch({ hasSampleData: true }),
});
