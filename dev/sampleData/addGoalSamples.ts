import type { AppRuntime } from '@/services/runtime/AppRuntime';
import {
  addCalendarDays,
  listCalendarDates,
  toCalendarDate,
  toInstant,
  type CalendarDate,
} from '@/utils/calendarDate';
import { seedGoal } from './seedGoal';

/** The ids are fixed so that the screenshot scenes can open each goal. */
export async function addGoalSamples(runtime: AppRuntime): Promise<void> {
  const today = toCalendarDate(runtime.services.clock.getNow());
  const getDate = (dayOffset: number): CalendarDate => addCalendarDays(today, dayOffset);
  const listRun = (startOffset: number, dayCount: number): CalendarDate[] =>
    listCalendarDates(getDate(startOffset), dayCount);
  const habit = { type: 'habit', term: 'long', reminderTime: '20:00' } as const;
  const meditationDates = [
    ...listRun(-43, 4),
    ...listRun(-37, 9),
    ...listRun(-26, 2),
    ...listRun(-22, 8),
    ...listRun(-12, 12),
  ];

  await seedGoal(runtime, { ...habit, id: 'meditate', title: 'Meditate' }, meditationDates);
  await seedGoal(
    runtime,
    { ...habit, id: 'newspaper', title: 'Read the editorial', term: 'short' },
    listRun(-6, 6),
  );
  await seedGoal(
    runtime,
    { ...habit, id: 'guitar', title: 'Practise guitar', archived: true },
    listRun(-70, 31),
  );
  await seedGoal(
    runtime,
    {
      id: 'reading',
      title: 'Read 600 pages',
      type: 'target',
      targetValue: 600,
      unit: 'pages',
      reminderTime: '21:00',
    },
    [...listRun(-14, 4), ...listRun(-8, 3), ...listRun(-3, 3)],
    41,
  );
  await seedGoal(
    runtime,
    {
      id: 'savings',
      title: 'Save for a tablet',
      type: 'target',
      term: 'long',
      targetValue: 15_000,
      unit: '₹',
    },
    [-60, -30, -2].map(getDate),
    5000,
  );
  await seedGoal(runtime, {
    id: 'application',
    title: 'Submit application',
    type: 'milestone',
    dueDate: getDate(-2),
  });
  await seedGoal(runtime, {
    id: 'syllabus',
    title: 'Finish the polity syllabus',
    type: 'milestone',
    term: 'long',
    dueDate: getDate(24),
    reminderTime: '09:00',
    createdAt: toInstant(getDate(-40)).toISOString(),
  });
}
