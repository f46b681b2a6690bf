import { isCalendarDate, type CalendarDate } from '@/utils/calendarDate';

/** What a notification or an Inbox item opens. */
export type Target =
  | { type: 'task' | 'goal'; id: string }
  | { type: 'digest' | 'review'; date: CalendarDate }
  | { type: 'focus' | 'settings' };

/** Routes are stored in Inbox items and pending notifications, so their form must stay readable. */
export function formatTargetRoute(target: Target): string {
  if ('id' in target) return `${target.type}/${target.id}`;
  return 'date' in target ? `${target.type}/${target.date}` : target.type;
}

export function parseTargetRoute(route: string): Target | undefined {
  const [type, parameter = ''] = route.split('/');
  if ((type === 'task' || type === 'goal') && parameter) return { type, id: parameter };
  if ((type === 'digest' || type === 'review') && isCalendarDate(parameter)) return { type, date: parameter };
  return type === 'focus' || type === 'settings' ? { type } : undefined;
}
