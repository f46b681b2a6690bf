import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/launchApp';
import { pickInputs } from '../support/toolActions';
import { createScanInput } from '../support/toolInputs';

const NETWORK_API_NAMES = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const originalDescriptors = Object.getOwnPropertyDescriptors(globalThis);

const callNetwork = jest.fn(function throwOffline() {
  throw new Error('the network is unavailable');
});

beforeEach(() => {
  for (const name of NETWORK_API_NAMES) {
    Object.defineProperty(globalThis, name, { value: callNetwork, configurable: true, writable: true });
  }
});

afterEach(() => {
  for (const name of NETWORK_API_NAMES) {
    Object.defineProperty(globalThis, name, originalDescriptors[name] ?? { value: undefined });
  }
});

it('compresses a PDF without the network', async () => {
  const app = await launchApp();
  await app.openTab('Tools');
  await app.press('Compress PDF');
  await pickInputs(app, await createScanInput('Scan.pdf'));
  await app.press('Run');
  expect(await screen.findByText(/^\d+% smaller$/)).toBeOnTheScreen();
  expect(callNetwork).not.toHaveBeenCalled();
});

it('adds a task without the network', async () => {
  const app = await launchApp();
  await app.openTab('Planner');
  await app.press('Tasks', 'radio');
  await app.press('New task');
  await app.fillField('Title', 'Pay rent');
  await app.pickDateTime(/^Due time/, '18:00');
  await app.press('Save');
  expect(await screen.findByText('Pay rent')).toBeOnTheScreen();
  expect(callNetwork).not.toHaveBeenCalled();
});
