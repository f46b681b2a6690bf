import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/launchApp';
import { pickInputs } from '../support/toolActions';
import { createProtectedPdfInput } from '../support/toolInputs';

async function unlockWithWrongPassword() {
  const app = await launchApp();
  await app.openTab('Tools');
  await app.press('Unlock PDF');
  await pickInputs(app, await createProtectedPdfInput('Statement.pdf', 'ASHA1998'));
  await app.fillField('Password', 'asha1998');
  await app.press('Run');
  return app;
}

it('shows "Incorrect password" and adds no file', async () => {
  const app = await unlockWithWrongPassword();
  expect(await screen.findByText('Incorrect password')).toBeOnTheScreen();
  expect(app.services.fileStore.listNames('library')).toEqual([]);
});

it('unlocks the file on Retry with the correct password', async () => {
  const app = await unlockWithWrongPassword();
  await screen.findByText('Incorrect password');
  await app.fillField('Password', 'ASHA1998');
  await app.press('Retry');
  expect(await screen.findByText('Statement unlocked.pdf')).toBeOnTheScreen();
});
