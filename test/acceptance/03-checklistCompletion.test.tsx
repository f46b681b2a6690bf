import { screen } from '@testing-library/react-native';
import { launchPlanner } from '../support/launchPlanner';
import { createTestBlock } from '../support/plannerFixtures';

const ITEM_TEXTS = ['Read', 'Write', 'Solve'];

async function checkEveryItem() {
  const app = await launchPlanner([createTestBlock({ itemTexts: ITEM_TEXTS })]);
  await app.press('Checklist of Polity, 0 of 3');
  for (const text of ITEM_TEXTS) await app.press(text, 'checkbox');
  return app;
}

it('marks the block done and updates completion when all 3 items are checked', async () => {
  const app = await checkEveryItem();
  await app.press('Close');

  expect(await screen.findByRole('checkbox', { name: 'Done: Polity' })).toBeChecked();
  expect(screen.getByText('1 of 1 done · 100%')).toBeVisible();
});

it('reverts the block when one item is unchecked', async () => {
  const app = await checkEveryItem();
  await app.press('Write', 'checkbox');
  await app.press('Close');

  expect(await screen.findByRole('checkbox', { name: 'Done: Polity' })).not.toBeChecked();
  expect(screen.getByText('0 of 1 done · 0%')).toBeVisible();
});
