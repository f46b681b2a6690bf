import { Appearance } from 'react-native';
import { followThemeSetting } from '@/app/followThemeSetting';
import { createSettingsStore } from '@/features/settings/settingsStore';
import { createTestRuntime, createTestServices } from '../support/createTestServices';

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

it('leaves the colour scheme to the system by default', async () => {
  followThemeSetting(await createTestRuntime(createTestServices()));
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
});

it('overrides the colour scheme when the theme setting changes', async () => {
  const runtime = await createTestRuntime(createTestServices());
  followThemeSetting(runtime);
  await runtime.getStore(createSettingsStore).updateSettings({ theme: 'dark' });
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});
