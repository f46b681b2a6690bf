import { screen } from '@testing-library/react-native';
import { applyTemplate, launchPlanner } from '../support/launchPlanner';

it('shows every block twice with an overlap badge when a template is merged into itself', async () => {
  const app = await launchPlanner();
  await applyTemplate(app, 'Exam preparation');
  await screen.findByText('0 of 10 done · 0%');
  expect(screen.queryByText('Overlaps')).toBeNull();

  await applyTemplate(app, 'Exam preparation');
  await app.press('Merge');

  expect(await screen.findByText('0 of 20 done · 0%')).toBeVisible();
  expect(screen.getAllByText('Mock test')).toHaveLength(2);
  expect(screen.getAllByText('Overlaps')).toHaveLength(20);
});
