import { screen } from '@testing-library/react-native';
import { seedGoal } from '@/dev/sampleData/seedGoal';
import type { GoalDraft } from '@/features/goals/goal';
import { createSettingsStore } from '@/features/settings/settingsStore';
import { launchApp } from '@/test/support/launchApp';
import type { CalendarDate } from '@/utils/calendarDate';

const HABIT: GoalDraft = { title: 'Walk', type: 'habit' };
const TARGET: GoalDraft = { title: 'Read', type: 'target', targetValue: 50, unit: 'pages' };
const MILESTONE: GoalDraft = { title: 'Apply', type: 'milestone', term: 'long', dueDate: '2027-01-11' };

async function openGoals(drafts: GoalDraft[] = [], dates: CalendarDate[] = []) {
  const app = await launchApp({
    seed: (runtime) => Promise.all(drafts.map((draft) => seedGoal(runtime, draft, dates))),
  });
  await app.navigate('Tabs', { screen: 'Planner', params: { section: 'goals' } });
  return app;
}

const findCard = (name: string) => screen.findByRole('button', { name });

describe('the editor', () => {
  it('creates a long-term target from Devanagari digits', async () => {
    const app = await openGoals();
    await app.press('Set a goal');
    await app.press('Target', 'radio');
    await app.fillField('Title', 'Read');
    await app.fillField('Target value', '६००');
    await app.fillField('Unit', 'pages');
    await app.press('Long term', 'radio');
    await app.press('Save');
    expect(await findCard('Read, Target · Long term, 0 of 600 pages')).toBeOnTheScreen();
  });

  it('requires a due date for a milestone', async () => {
    const app = await openGoals();
    await app.press('Set a goal');
    await app.press('Milestone', 'radio');
    await app.press('Save');
    expect(await screen.findByText('Pick a due date.')).toBeOnTheScreen();
  });

  it('keeps the streak of a renamed habit', async () => {
    const app = await openGoals([HABIT], ['2027-01-09', '2027-01-10']);
    await app.press(/^Walk/);
    await app.press('Edit goal');
    await app.fillField('Title', 'Run');
    await app.press('Save');
    await screen.findByText('Run');
    await app.press('Back');
    expect(await findCard('Run, Habit · Short term, 2-day streak')).toBeOnTheScreen();
  });

  it('states the delivery time when quiet hours move the reminder', async () => {
    const app = await launchApp({
      seed: (runtime) => runtime.getStore(createSettingsStore).updateSettings({ isQuietHoursEnabled: true }),
    });
    await app.navigate('GoalEditor');
    await app.pickDateTime(/^Reminder time/, '22:00');
    expect(await screen.findByText(/arrive later: 7:00 AM$/)).toBeOnTheScreen();
  });
});

describe('a habit', () => {
  it("undoes today's check-in", async () => {
    const app = await openGoals([HABIT], ['2027-01-10', '2027-01-11']);
    await app.press('Undo');
    expect(await findCard('Walk, Habit · Short term, 1-day streak')).toBeOnTheScreen();
  });

  it('joins two runs by a check-in on a past date', async () => {
    const app = await openGoals([HABIT], ['2027-01-08', '2027-01-10']);
    await app.press(/^Walk/);
    await app.press('Saturday, 9 January');
    expect(await screen.findByText('3-day streak')).toBeOnTheScreen();
  });

  it('takes no check-in for a future date', async () => {
    const app = await openGoals([HABIT]);
    await app.press(/^Walk/);
    expect(await screen.findByLabelText('Tuesday, 12 January')).toBeDisabled();
  });

  it('loses its streak at the midnight that ends a missed day', async () => {
    const app = await openGoals([HABIT], ['2027-01-10']);
    await findCard('Walk, Habit · Short term, 1-day streak');
    await app.advanceMinutes(800);
    expect(await findCard('Walk, Habit · Short term, 0-day streak')).toBeOnTheScreen();
  });
});

describe('a target', () => {
  it('is achieved by adding progress', async () => {
    const app = await openGoals([TARGET], ['2027-01-10']);
    await app.press(/^Read/);
    await app.press('Add progress');
    await app.fillField('Amount', '49');
    await app.press('Add');
    expect(await screen.findByText('You reached your target')).toBeOnTheScreen();
  });

  it('removes one check-in', async () => {
    const app = await openGoals([TARGET], ['2027-01-10', '2027-01-11']);
    await app.press(/^Read/);
    await app.press(/^Remove .*Yesterday/);
    expect(await screen.findByText('1 of 50 pages')).toBeOnTheScreen();
  });
});

describe('a milestone', () => {
  it('becomes overdue after its due date', async () => {
    const app = await openGoals([MILESTONE]);
    await findCard('Apply, Milestone · Long term, Due: Today');
    await app.advanceMinutes(800);
    expect(await findCard('Apply, Milestone · Long term, Due: Yesterday, Overdue')).toBeOnTheScreen();
  });

  it('moves its due date to a day of the calendar', async () => {
    const app = await openGoals([MILESTONE]);
    await app.press(/^Apply/);
    await app.press('Friday, 15 January');
    expect(await screen.findByText('4 days left')).toBeOnTheScreen();
  });

  it('is achieved when marked', async () => {
    const app = await openGoals([MILESTONE]);
    await app.press(/^Apply/);
    await app.press('Mark achieved');
    expect(await screen.findByText('You did it')).toBeOnTheScreen();
  });
});

describe('any goal', () => {
  it('is filtered by term', async () => {
    const app = await openGoals([HABIT, MILESTONE]);
    await app.press('Long term', 'radio');
    await screen.findByText('Apply');
    expect(screen.queryByText('Walk')).toBeNull();
  });

  it('moves to the archive', async () => {
    const app = await openGoals([HABIT], ['2027-01-10']);
    await app.press(/^Walk/);
    await app.press('More options');
    await app.press('Archive');
    await app.press('Back');
    await app.press('Show archived goals');
    expect(await findCard('Walk, Habit · Short term, Best streak: 1 day, Archived')).toBeOnTheScreen();
  });

  it('is restored with its streak after a deletion', async () => {
    const app = await openGoals([HABIT], ['2027-01-10']);
    await app.press(/^Walk/);
    await app.press('More options');
    await app.press('Delete');
    await screen.findByText('Goal deleted');
    await app.press('Undo');
    expect(await findCard('Walk, Habit · Short term, 1-day streak')).toBeOnTheScreen();
  });

  it.each(['GoalDetail', 'GoalEditor'] as const)(
    'is explained as gone by %s once deleted',
    async (routeName) => {
      const app = await openGoals();
      await app.navigate(routeName, { goalId: 'deleted' });
      expect(await screen.findByText('This goal is gone')).toBeOnTheScreen();
    },
  );
});
