import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../support/createTestServices';
import { launchApp } from '../../support/launchApp';

async function launchAtNotificationStep() {
  const services = createTestServices();
  services.notifier.setPermission('undetermined');
  const app = await launchApp({ services, onboarded: false });
  await app.press('Continue');
  return app;
}

it('starts in the language of the device', async () => {
  await launchApp({ services: createTestServices({ languageCodes: ['hi'] }), onboarded: false });
  expect(screen.getByRole('radio', { name: 'हिन्दी' })).toBeChecked();
});

it('requests the permission when notifications are allowed', async () => {
  const app = await launchAtNotificationStep();
  await app.press('Allow notifications');
  expect(await app.services.notifier.getPermission()).toBe('granted');
});

it('does not request the permission when the step is skipped', async () => {
  const app = await launchAtNotificationStep();
  await app.press('Skip');
  expect(await app.services.notifier.getPermission()).toBe('undetermined');
});

it('fills today with the chosen template', async () => {
  const app = await launchAtNotificationStep();
  await app.press('Skip');
  await app.press('Exam preparation', 'radio');
  await app.press('Plan my day');
  expect(await screen.findByText(/^0 of \d+ blocks done$/)).toBeOnTheScreen();
});

it('is not shown again after a restart', async () => {
  const app = await launchAtNotificationStep();
  await app.press('Skip');
  await app.press('Skip');
  await app.restart();
  expect(await screen.findByText('Good morning')).toBeOnTheScreen();
});
