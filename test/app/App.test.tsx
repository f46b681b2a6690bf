import { act, render, screen } from '@testing-library/react-native';
import { App } from '@/app/App';
import { createSettingsStore } from '@/features/settings/settingsStore';
import { Repository } from '@/services/storage/Repository';
import { createTestServices } from '../support/createTestServices';
import { launchApp } from '../support/launchApp';

it('shows a toast and keeps the value when a write fails', async () => {
  const app = await launchApp();
  app.services.keyValueStore.isFull = true;
  await act(() => app.runtime.getStore(createSettingsStore).updateSettings({ language: 'hi' }));
  expect(await screen.findByText(/^सेव नहीं हो पाया/)).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'होम' })).toBeOnTheScreen();
});

it('changes nothing and asks for an update when the data has a newer format', async () => {
  const services = createTestServices();
  services.keyValueStore.values.set('header', '{"formatVersion":99,"generation":1}');
  render(<App services={services} />);
  expect(await screen.findByText('Update Dinpatra')).toBeOnTheScreen();
  expect([...services.keyValueStore.values]).toEqual([['header', '{"formatVersion":99,"generation":1}']]);
});

it('shows a toast when a feature fails to start', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const removeGenerations = jest
    .spyOn(Repository.prototype, 'removeOtherGenerations')
    .mockRejectedValue(new Error('database is locked'));
  await launchApp();
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  removeGenerations.mockRestore();
  consoleError.mockRestore();
});

it('shows an activity indicator while it relaunches', async () => {
  const app = await launchApp();
  jest.spyOn(Repository, 'open').mockReturnValueOnce(new Promise(() => {}));
  await act(async () => app.runtime.restartApp());
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('returns to Home after a screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await launchApp();
  await app.navigate('JournalEditor', undefined);
  await app.press('Restart Dinpatra');
  expect(await screen.findByText('Good morning')).toBeOnTheScreen();
  consoleError.mockRestore();
});
