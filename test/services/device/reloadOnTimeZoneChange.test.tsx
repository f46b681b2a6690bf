import { waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { reloadOnTimeZoneChange } from '@/services/device/reloadOnTimeZoneChange';
import { launchApp, type TestApp } from '../../support/launchApp';

let mockTimeZone = '';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: mockTimeZone }] }));

async function launchInKolkata() {
  jest.mocked(reloadAppAsync).mockClear();
  mockTimeZone = 'Asia/Kolkata';
  const app = await launchApp();
  reloadOnTimeZoneChange(app.runtime);
  return app;
}

async function returnInTimeZone(app: TestApp, timeZone: string) {
  await app.setLifecycleState('background');
  mockTimeZone = timeZone;
  await app.setLifecycleState('foreground');
}

it('reloads when the app returns in another time zone', async () => {
  await returnInTimeZone(await launchInKolkata(), 'Europe/London');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('does not reload when the time zone is the same', async () => {
  await returnInTimeZone(await launchInKolkata(), 'Asia/Kolkata');
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it('waits until an open editor is closed', async () => {
  const app = await launchInKolkata();
  await app.navigate('TaskEditor');
  await returnInTimeZone(app, 'Europe/London');
  expect(reloadAppAsync).not.toHaveBeenCalled();
  await app.press('Back');
  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalled());
});
