import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/launchApp';

it('selects the tab that is pressed', async () => {
  const app = await launchApp();
  await app.openTab('Planner');
  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Planner');
});
