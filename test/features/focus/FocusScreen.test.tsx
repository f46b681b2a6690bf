import { screen } from '@testing-library/react-native';
import { launchPlanner, startShortSession } from '../../support/launchPlanner';
import { createTestBlock } from '../../support/plannerFixtures';

const mockKeepAwakeTags = new Set<string>();

jest.mock('expo-keep-awake', () => ({
  ...jest.requireActual('expo-keep-awake'),
  useKeepAwake(tag: string) {
    jest.requireActual('react').useEffect(() => {
      mockKeepAwakeTags.add(tag);
      return () => void mockKeepAwakeTags.delete(tag);
    }, [tag]);
  },
}));

async function launchSession() {
  const app = await launchPlanner([
    createTestBlock({ startMin: 600, endMin: 690, itemTexts: ['Read', 'Write'] }),
  ]);
  await startShortSession(app);
  return app;
}

it('offers the remaining length of the block in progress', async () => {
  const app = await launchPlanner([createTestBlock({ startMin: 600, endMin: 690 })]);
  await app.press('Start focus');
  expect(await screen.findByRole('timer')).toHaveAccessibleName('Session of 50 min');
});

it('does not count down while paused', async () => {
  const app = await launchSession();
  await app.advanceMinutes(2);
  await app.press('Pause');
  await app.advanceMinutes(30);
  await app.press('Resume');
  expect(await screen.findByRole('timer')).toHaveAccessibleName('3 min left, Ends at 11:15 AM');
});

it("checks the block's items during a session", async () => {
  const app = await launchSession();
  await app.press('Read', 'checkbox');
  await app.press('Back');
  expect(await screen.findByRole('button', { name: 'Checklist of Polity, 1 of 2' })).toBeVisible();
});

it('does not offer to mark the block done after Stop', async () => {
  const app = await launchSession();
  await app.press('Stop');
  await app.press('Stop session');
  await screen.findByRole('button', { name: 'Start' });
  expect(screen.queryByText('Mark block done')).toBeNull();
});

it('shows the countdown in a bar on other screens', async () => {
  const app = await launchSession();
  await app.press('Back');
  await app.advanceMinutes(1);
  expect(await screen.findByRole('button', { name: 'Open focus session, Polity' })).toHaveTextContent(/4:00/);
});

it('offers to mark the block done for a session that ended while the app was closed', async () => {
  const app = await launchSession();
  screen.unmount();
  await app.advanceMinutes(24 * 60);
  await app.start();
  await app.press('Open focus session, Session complete');
  expect(await screen.findByRole('button', { name: 'Mark block done' })).toBeVisible();
});

it('completes a session whose block was deleted', async () => {
  const app = await launchSession();
  await app.press('Back');
  await app.press(/^Polity, /);
  await app.press('Delete');
  await app.advanceMinutes(5);
  await app.press('Open focus session, Session complete');
  expect(await screen.findByText('You focused for 5 min.')).toBeVisible();
  expect(screen.queryByText('Mark block done')).toBeNull();
});

it('keeps the display awake while a running session is on screen', async () => {
  await launchSession();
  expect([...mockKeepAwakeTags]).toEqual(['focusSession']);
});

it('lets the display sleep while the session is paused', async () => {
  const app = await launchSession();
  await app.press('Pause');
  expect([...mockKeepAwakeTags]).toEqual([]);
});

it('lets the display sleep while another screen covers the session', async () => {
  const app = await launchSession();
  await app.navigate('Templates', { date: '2027-01-11' });
  expect([...mockKeepAwakeTags]).toEqual([]);
});
