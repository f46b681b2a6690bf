import type { ActivityIcon, ActivityKey } from '@/constants/activities';
import { palette } from '@/constants/theme';
import type { plannerPresets } from '@/locales/en/plannerPresets';

export type ScheduleEntry = [
  startTime: string,
  endTime: string,
  activityKey: ActivityKey,
  itemKeys?: (keyof typeof plannerPresets.items)[],
];

interface BuiltInSchedule {
  /** Blocks store it as `templateId`, so it is never renamed. */
  id: keyof typeof plannerPresets.templateNames;
  icon: ActivityIcon;
  color: string;
  entries: ScheduleEntry[];
}

export const BUILT_IN_SCHEDULES: readonly BuiltInSchedule[] = [
  {
    id: 'examPreparation',
    icon: 'book-open-variant',
    color: palette.indigo,
    entries: [
      ['06:00', '06:30', 'walk'],
      ['06:30', '08:30', 'study', ['readChapter', 'makeNotes', 'solveQuestions']],
      ['08:30', '09:00', 'breakfast'],
      ['09:00', '10:00', 'currentAffairs'],
      ['10:00', '12:30', 'practice'],
      ['13:00', '14:00', 'lunch'],
      ['15:00', '17:00', 'mockTest', ['takeTest', 'reviewMistakes']],
      ['17:00', '17:30', 'teaBreak'],
      ['18:00', '20:00', 'revision'],
      ['20:30', '21:15', 'dinner'],
    ],
  },
  {
    id: 'school',
    icon: 'school',
    color: palette.blue,
    entries: [
      ['06:15', '07:00', 'getReady'],
      ['07:00', '07:30', 'breakfast'],
      ['08:00', '14:00', 'school'],
      ['14:30', '15:00', 'lunch'],
      ['16:00', '17:30', 'homework'],
      ['17:30', '18:30', 'play'],
      ['19:00', '20:00', 'revision'],
      ['20:00', '20:45', 'dinner'],
      ['21:00', '21:15', 'planTomorrow', ['packBag', 'layOutClothes', 'setAlarm']],
    ],
  },
  {
    id: 'office',
    icon: 'briefcase',
    color: palette.slate,
    entries: [
      ['06:45', '07:30', 'exercise'],
      ['08:00', '08:30', 'breakfast'],
      ['08:30', '09:30', 'commute'],
      ['09:30', '10:00', 'planDay', ['checkCalendar', 'pickPriorities']],
      ['10:00', '13:00', 'deepWork'],
      ['13:00', '14:00', 'lunch'],
      ['14:00', '15:00', 'meeting'],
      ['15:00', '18:00', 'work'],
      ['18:00', '19:00', 'commute'],
      ['20:00', '21:30', 'family'],
    ],
  },
  {
    id: 'workFromHome',
    icon: 'laptop',
    color: palette.violet,
    entries: [
      ['07:00', '07:45', 'yoga'],
      ['08:15', '08:45', 'breakfast'],
      ['09:00', '09:15', 'planDay', ['checkCalendar', 'pickPriorities']],
      ['09:15', '12:00', 'deepWork'],
      ['12:00', '13:00', 'meeting'],
      ['13:00', '14:00', 'lunch'],
      ['14:00', '17:00', 'work'],
      ['17:00', '17:30', 'email'],
      ['18:00', '18:45', 'walk'],
    ],
  },
  {
    id: 'freelancer',
    icon: 'wallet',
    color: palette.teal,
    entries: [
      ['08:30', '09:00', 'breakfast'],
      ['09:00', '09:30', 'email'],
      ['09:30', '13:00', 'clientWork'],
      ['13:00', '14:00', 'lunch'],
      ['14:00', '15:00', 'findClients'],
      ['15:00', '17:30', 'clientWork'],
      ['17:30', '18:00', 'accounts', ['sendInvoices', 'noteExpenses']],
      ['18:30', '19:15', 'exercise'],
    ],
  },
  {
    id: 'homemaker',
    icon: 'home-heart',
    color: palette.pink,
    entries: [
      ['06:00', '06:30', 'yoga'],
      ['06:30', '07:00', 'prayer'],
      ['07:00', '08:30', 'cooking'],
      ['09:30', '11:00', 'chores', ['sweep', 'laundry', 'dishes']],
      ['13:00', '13:45', 'lunch'],
      ['14:00', '15:00', 'rest'],
      ['15:00', '16:00', 'hobby'],
      ['17:00', '18:00', 'shopping', ['vegetables', 'groceries']],
      ['19:00', '20:00', 'cooking'],
      ['20:30', '21:30', 'family'],
    ],
  },
  {
    id: 'fitness',
    icon: 'dumbbell',
    color: palette.green,
    entries: [
      ['06:00', '06:45', 'run'],
      ['06:45', '07:15', 'yoga'],
      ['08:00', '08:30', 'breakfast'],
      ['13:00', '13:30', 'lunch'],
      ['13:30', '13:45', 'walk'],
      ['18:00', '19:15', 'exercise', ['warmUp', 'strength', 'stretch']],
      ['20:00', '20:30', 'dinner'],
      ['21:30', '21:45', 'meditation'],
      ['22:00', '24:00', 'sleep'],
    ],
  },
  {
    id: 'earlyRiser',
    icon: 'weather-sunset-up',
    color: palette.orange,
    entries: [
      ['05:00', '05:15', 'wakeUp'],
      ['05:15', '05:35', 'meditation'],
      ['05:35', '06:15', 'exercise'],
      ['06:15', '06:45', 'reading'],
      ['06:45', '07:00', 'planDay', ['checkCalendar', 'pickPriorities']],
      ['07:00', '09:00', 'deepWork'],
      ['09:00', '09:30', 'breakfast'],
      ['19:30', '20:00', 'dinner'],
      ['21:00', '21:15', 'planTomorrow', ['layOutClothes', 'setAlarm']],
      ['21:30', '24:00', 'sleep'],
    ],
  },
  {
    id: 'nightShift',
    icon: 'bed',
    color: palette.blue,
    entries: [
      ['00:00', '06:00', 'shift'],
      ['06:00', '06:45', 'commute'],
      ['07:00', '07:30', 'breakfast'],
      ['08:00', '15:00', 'sleep'],
      ['15:30', '16:00', 'lunch'],
      ['17:00', '17:45', 'exercise'],
      ['18:00', '20:00', 'family'],
      ['20:00', '20:45', 'dinner'],
      ['21:15', '22:00', 'commute'],
      ['22:00', '24:00', 'shift'],
    ],
  },
  {
    id: 'weekend',
    icon: 'sofa',
    color: palette.amber,
    entries: [
      ['08:00', '08:45', 'walk'],
      ['09:00', '10:00', 'breakfast'],
      ['10:00', '11:30', 'chores', ['laundry', 'sweep']],
      ['11:30', '13:00', 'shopping', ['vegetables', 'groceries']],
      ['13:30', '14:30', 'lunch'],
      ['14:30', '16:00', 'rest'],
      ['16:00', '17:30', 'hobby'],
      ['18:00', '21:00', 'family'],
      ['21:30', '22:00', 'planWeek', ['checkCalendar', 'pickPriorities']],
    ],
  },
];
