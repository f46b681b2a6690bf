import { reloadAppAsync } from 'expo';
import { reloadOnTimeZoneChange } from '@/services/device/reloadOnTimeZoneChange';
import { createTestServices } from '../../support/createTestServices';

let mockTimeZone: string;
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: mockTimeZone }] }));

it.each([
  ['Asia/Dubai', 1],
  ['Asia/Kolkata', 0],
])('on a return from Asia/Kolkata to timeZone=%s, has reloadCount=%i', (timeZone, expectedReloadCount) => {
  jest.mocked(reloadAppAsync).mockClear();
  const { appLifecycle } = createTestServices();
  mockTimeZone = 'Asia/Kolkata';
  reloadOnTimeZoneChange(appLifecycle);
  mockTimeZone = timeZone;
  appLifecycle.setState('background');
  appLifecycle.setState('foreground');
  expect(reloadAppAsync).toHaveBeenCalledTimes(expectedReloadCount);
});
