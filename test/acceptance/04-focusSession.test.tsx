import { screen } from '@testing-library/react-native';
import { createTestServices } from '../support/createTestServices';
import { launchPlanner, startShortSession } from '../support/launchPlanner';
import { createTestBlock } from '../support/plannerFixtures';

it('marks the block done and counts 5 focus minutes when a 5-minute session completes', async () => {
  const services = createTestServices({ time: '2027-01-11T09:00:00' });
  const app = await launchPlanner([createTestBlock({ startMin: 540, endMin: 600 })], services);
  await startShortSession(app);
  await app.advanceMinutes(5);
  await app.press('Mark block done');

  expect(await screen.findByRole('checkbox', { name: 'Done: Polity' })).toBeChecked();
  await app.press('Analytics', 'radio');
  expect(await screen.findByRole('adjustable', { name: 'Focus minutes by day' })).toHaveAccessibilityValue({
    text: 'Today, 5 min',
  });
});
