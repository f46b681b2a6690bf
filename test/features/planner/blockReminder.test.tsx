import { screen } from '@testing-library/react-native';
import { createPlannerStore } from '@/features/planner/plannerStore';
import { createSettingsStore } from '@/features/settings/settingsStore';
import { launchApp } from '../../support/launchApp';
import { createTestBlock, saveBlocks, TODAY } from '../../support/plannerFixtures';

async function turnOnReminder(startMin: number) {
  const block = createTestBlock({ startMin, endMin: startMin + 30 });
  const app = await launchApp({
    async seed(runtime) {
      await saveBlocks(runtime, [block]);
      await runtime.getStore(createSettingsStore).updateSettings({ isQuietHoursEnabled: true });
    },
  });
  await app.navigate('BlockEditor', { date: TODAY, blockId: block.id });
  await app.press('Remind me', 'switch');
  return app;
}

it('saves the chosen lead', async () => {
  const app = await turnOnReminder(18 * 60);
  await app.press('15 min before', 'radio');
  await app.press('Save');
  expect(await app.runtime.getStore(createPlannerStore).readBlocks(TODAY)).toMatchObject([
    { reminderLeadMin: 15 },
  ]);
});

it('shows the delivery time when quiet hours move the reminder', async () => {
  await turnOnReminder(23 * 60);
  expect(await screen.findByText(/quiet hours.*Tomorrow, 7:00 AM$/)).toBeVisible();
});

it('says when the reminder time has passed', async () => {
  await turnOnReminder(9 * 60);
  expect(await screen.findByText(/has already passed/)).toBeVisible();
});
