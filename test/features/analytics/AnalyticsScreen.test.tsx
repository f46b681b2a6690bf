import { fireEvent, screen } from '@testing-library/react-native';
import { addPlannerSamples } from '@/dev/sampleData/addPlannerSamples';
import { createSettingsStore } from '@/features/settings/settingsStore';
import { launchApp } from '../../support/launchApp';
import { getReadKeys, launchPlanner } from '../../support/launchPlanner';
import { createTestBlock } from '../../support/plannerFixtures';

const findCompletionChart = () => screen.findByRole('adjustable', { name: 'Completion by day' });

/** Today is 100%, yesterday has no blocks, 9 January is 0% and 13 December is 100%. */
async function openAnalytics() {
  const app = await launchPlanner([
    createTestBlock({ done: true }),
    createTestBlock({ date: '2027-01-09' }),
    createTestBlock({ date: '2026-12-13', done: true }),
    createTestBlock({ date: '2026-12-12' }),
  ]);
  await app.press('Analytics', 'radio');
  return app;
}

it('averages the days of the last 7 that have blocks', async () => {
  await openAnalytics();
  expect(await screen.findByLabelText('Average completion, 50%')).toBeVisible();
});

it('includes exactly the last 30 days in the longer range', async () => {
  const app = await openAnalytics();
  await app.press('30 days', 'radio');
  expect(await screen.findByLabelText('Average completion, 67%')).toBeVisible();
});

it('announces a day without blocks as a dash when a screen reader steps back', async () => {
  await openAnalytics();
  fireEvent(await findCompletionChart(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(await findCompletionChart()).toHaveAccessibilityValue({ text: 'Yesterday, No blocks · —' });
});

it('shows 0% for the tapped bar of a day with nothing done', async () => {
  await openAnalytics();
  fireEvent(await findCompletionChart(), 'layout', { nativeEvent: { layout: { width: 700 } } });
  fireEvent(await findCompletionChart(), 'responderRelease', { nativeEvent: { locationX: 450 } });
  expect(await findCompletionChart()).toHaveAccessibilityValue({ text: 'Sat, 9 Jan, 0 of 1 done · 0%' });
});

it('reads no record from before the 7 days that it shows', async () => {
  const app = await launchApp({
    async seed(runtime) {
      // The digest and the review would read the past week at launch, before Analytics does.
      await runtime
        .getStore(createSettingsStore)
        .updateSettings({ isDigestEnabled: false, isReviewEnabled: false });
      await addPlannerSamples(runtime);
    },
  });
  await app.openTab('Planner');
  await screen.findByText('3 of 7 done · 43%');
  app.services.keyValueStore.readKeys.length = 0;
  await app.press('Analytics', 'radio');
  await findCompletionChart();
  const readKeys = [...getReadKeys(app, 'blockDay'), ...getReadKeys(app, 'focusSession')];
  expect(readKeys.sort()[0]).toBe('2027-01-05');
});
