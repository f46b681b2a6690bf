import { defineScenes } from '../support/defineScenes';
import type { PreviewApp } from '../support/PreviewApp';

async function openJournal(app: PreviewApp, hasSampleData = true) {
  await app.launch({ hasSampleData });
  await app.openTab('Journal');
}

async function searchJournal(app: PreviewApp, query: string) {
  await openJournal(app);
  await app.press('Search');
  await app.fillField('Search your journal', query);
}

defineScenes({
  'journal-empty': (app) => openJournal(app, false),
  'journal-full': openJournal,
  'journal-search': (app) => searchJournal(app, 'day'),
  'journal-search-empty': (app) => searchJournal(app, 'monsoon'),
  async 'journal-editor'(app) {
    await openJournal(app);
    await app.press('Sunday, 10 January, has an entry');
  },
  async 'journal-editor-errors'(app) {
    await openJournal(app, false);
    await app.press('Write about today');
    await app.setDiskFull(true);
    await app.fillField('Journal entry', 'The phone is full today.');
    await app.fillField('Journal entry', 'a'.repeat(20_350));
    await app.getText('Not saved').waitFor();
  },
});
