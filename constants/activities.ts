import type { IconName } from './icons';
import { palette } from './theme';

/** Blocks store these names, so an entry is never removed. */
export const ACTIVITY_ICONS = [
  'star',
  'book-open-variant',
  'pencil',
  'school',
  'calculator-variant',
  'newspaper',
  'briefcase',
  'laptop',
  'email',
  'account-group',
  'phone',
  'clipboard-check',
  'run',
  'walk',
  'dumbbell',
  'yoga',
  'meditation',
  'cricket',
  'silverware-fork-knife',
  'coffee',
  'food-apple',
  'pot-steam',
  'cart',
  'broom',
  'weather-sunset-up',
  'shower',
  'bed',
  'sofa',
  'bus',
  'pill',
  'home-heart',
  'hands-pray',
  'music',
  'palette',
  'television',
  'wallet',
] as const satisfies readonly IconName[];

export type ActivityIcon = (typeof ACTIVITY_ICONS)[number];
export type ActivityColorName = keyof typeof palette;

export const ACTIVITY_COLOR_NAMES = [
  'indigo',
  'violet',
  'pink',
  'red',
  'orange',
  'amber',
  'green',
  'teal',
  'blue',
  'slate',
] as const satisfies readonly ActivityColorName[];

interface Activity {
  icon: ActivityIcon;
  color: string;
}

/** The activities whose titles are translated. Blocks store these keys, so a key is never renamed. */
export const ACTIVITIES = {
  study: { icon: 'book-open-variant', color: palette.indigo },
  revision: { icon: 'book-open-variant', color: palette.violet },
  mockTest: { icon: 'pencil', color: palette.orange },
  practice: { icon: 'calculator-variant', color: palette.blue },
  currentAffairs: { icon: 'newspaper', color: palette.teal },
  school: { icon: 'school', color: palette.blue },
  homework: { icon: 'pencil', color: palette.indigo },
  reading: { icon: 'book-open-variant', color: palette.teal },
  work: { icon: 'briefcase', color: palette.blue },
  deepWork: { icon: 'laptop', color: palette.indigo },
  clientWork: { icon: 'laptop', color: palette.indigo },
  findClients: { icon: 'phone', color: palette.violet },
  accounts: { icon: 'wallet', color: palette.slate },
  email: { icon: 'email', color: palette.teal },
  meeting: { icon: 'account-group', color: palette.violet },
  call: { icon: 'phone', color: palette.teal },
  planDay: { icon: 'clipboard-check', color: palette.violet },
  planTomorrow: { icon: 'clipboard-check', color: palette.violet },
  planWeek: { icon: 'clipboard-check', color: palette.violet },
  shift: { icon: 'briefcase', color: palette.indigo },
  commute: { icon: 'bus', color: palette.slate },
  exercise: { icon: 'dumbbell', color: palette.green },
  run: { icon: 'run', color: palette.green },
  walk: { icon: 'walk', color: palette.green },
  yoga: { icon: 'yoga', color: palette.green },
  meditation: { icon: 'meditation', color: palette.teal },
  play: { icon: 'cricket', color: palette.green },
  breakfast: { icon: 'food-apple', color: palette.amber },
  lunch: { icon: 'silverware-fork-knife', color: palette.amber },
  dinner: { icon: 'silverware-fork-knife', color: palette.amber },
  teaBreak: { icon: 'coffee', color: palette.orange },
  cooking: { icon: 'pot-steam', color: palette.orange },
  shopping: { icon: 'cart', color: palette.pink },
  chores: { icon: 'broom', color: palette.teal },
  getReady: { icon: 'shower', color: palette.blue },
  wakeUp: { icon: 'weather-sunset-up', color: palette.orange },
  prayer: { icon: 'hands-pray', color: palette.orange },
  family: { icon: 'home-heart', color: palette.pink },
  hobby: { icon: 'palette', color: palette.red },
  rest: { icon: 'sofa', color: palette.slate },
  sleep: { icon: 'bed', color: palette.slate },
} satisfies Record<string, Activity>;

export type ActivityKey = keyof typeof ACTIVITIES;

/** The activities that the block editor offers, in order. */
export const COMMON_ACTIVITIES: readonly { key: ActivityKey; durationMin: number }[] = [
  { key: 'study', durationMin: 60 },
  { key: 'work', durationMin: 120 },
  { key: 'exercise', durationMin: 45 },
  { key: 'meeting', durationMin: 30 },
  { key: 'breakfast', durationMin: 30 },
  { key: 'lunch', durationMin: 45 },
  { key: 'dinner', durationMin: 45 },
  { key: 'teaBreak', durationMin: 15 },
  { key: 'commute', durationMin: 30 },
  { key: 'reading', durationMin: 30 },
  { key: 'walk', durationMin: 30 },
  { key: 'meditation', durationMin: 15 },
  { key: 'call', durationMin: 15 },
  { key: 'cooking', durationMin: 60 },
  { key: 'chores', durationMin: 45 },
  { key: 'family', durationMin: 60 },
];
