import { screen } from '@testing-library/react-native';
import { createJournalStore } from '@/features/journal/journalStore';
import { launchApp } from '../../support/launchApp';

async function launchAtBackup() {
  const app = await launchApp({
    seed: (runtime) => runtime.getStore(createJournalStore).saveText('2027-01-10', 'Before the backup'),
  });
  await app.navigate('Backup');
  return app;
}

async function saveBackup() {
  const app = await launchAtBackup();
  await app.press('Create backup');
  await app.press('Save to device');
  await screen.findByText('Backup saved');
  return app;
}

it('saves a backup under a dated name', async () => {
  const app = await saveBackup();
  expect(app.services.fileSharer.savedFiles).toMatchObject([{ name: 'Dinpatra-2027-01-11.zip' }]);
});

it('shows the date of the last backup', async () => {
  await saveBackup();
  expect(await screen.findByText('Last backup: Today')).toBeOnTheScreen();
});

it('does not count a backup that was not saved', async () => {
  const app = await launchAtBackup();
  app.services.fileSharer.isSaveCancelled = true;
  await app.press('Create backup');
  await app.press('Save to device');
  await app.press('Close');
  expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
});

it('shows what a restore replaces, and then the restored data', async () => {
  const app = await saveBackup();
  await app.runtime.getStore(createJournalStore).saveText('2027-01-11', 'After the backup');
  app.services.filePicker.queueSelection(app.services.fileSharer.savedFiles[0]);
  await app.press('Choose backup file');
  await screen.findByLabelText('Journal entries: 2 now, 1 after restoring');
  await app.press('Replace and restore');
  await screen.findByText('Backup restored');
  await app.openTab('Journal');
  expect(await screen.findByText('Before the backup')).toBeOnTheScreen();
  expect(screen.queryByText('After the backup')).toBeNull();
});

it('explains why a file is refused', async () => {
  const app = await launchAtBackup();
  app.services.filePicker.queueSelection({ name: 'notes.zip', bytes: new Uint8Array([1, 2, 3]) });
  await app.press('Choose backup file');
  expect(
    await screen.findByText('This file is not a Dinpatra backup. Nothing has been changed.'),
  ).toBeOnTheScreen();
});

it('says so when there is no space for a backup', async () => {
  const app = await launchAtBackup();
  app.services.fileStore.setFreeBytes(1000);
  await app.press('Create backup');
  expect(await screen.findByText(/^Not enough space/)).toBeOnTheScreen();
});
