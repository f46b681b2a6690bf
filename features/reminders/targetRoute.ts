import { isCalendarDate, type CalendarDate } from '@/utils/calendarDate';

/** What a notification or an Inbox item opens. */
export type Target =
  // `dueAtMs` names one occurrence of a repeating task.
  | { type: 'task'; id: string; dueAtMs?: number }
  | { type: 'goal'; id: string }
  | { type: 'day' | 'digest' | 'review'; date: CalendarDate }
  | { type: 'focus' | 'settings' };

/** Routes are stored in Inbox items and pending notifications, so their form must stay readable. */
export function formatTargetRoute(target: Target): string {
  if (target.type === 'task' && target.dueAtMs !== undefined) return `task/${target.id}/${target.dueAtMs}`;
  if ('id' in target) return `${target.type}/${target.id}`;
  return 'date' in target ? `${target.type}/${target.date}` : target.type;
}

export function parseTargetRoute(route: string): Target | undefined {
  const [type, parameter = '', dueAtMs = ''] = route.split('/');
  if (type === 'task' && /^\d+$/.test(dueAtMs)) return { type, id: parameter, dueAtMs: Number(dueAtMs) };
  if ((type === 'task' || type === 'goal') && parameter) return { type, id: parameter };
  if ((type === 'day' || type === 'digest' || type === 'review') && isCalendarDate(parameter)) {
    return { type, date: parameter };
  }
  return type === 'focus' || type === 'settings' ? { type } : undefined;
}
