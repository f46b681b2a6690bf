import { mixed, object, type InferType } from 'yup';
import type { InboxItemKind } from '@/features/inbox/inboxItem';
import type { Message } from '@/locales/translate';
import type { CalendarDate } from '@/utils/calendarDate';
import { instantSchema } from '@/utils/fieldSchemas';

export const SNOOZE_MIN = 10;

export interface ReminderContent {
  /** Null for a notification that has no Inbox item. */
  kind: InboxItemKind | null;
  title: Message;
  body: Message[];
}

export interface Reminder {
  /** Derived from the source and its time, so the same reminder has the same id in every run. */
  id: string;
  sourceType: 'task' | 'block' | 'goal' | 'digest' | 'review' | 'focus';
  sourceId: string | null;
  /** Before quiet hours apply. */
  fireAtMs: number;
  /** One of a series, which yields its pending slot to one-time reminders. */
  isRepeating: boolean;
  route: string;
  /** Returns the text that is true on `deliveryDate`, which quiet hours can make the next day. */
  getContent(deliveryDate: CalendarDate): ReminderContent;
}

export interface LogEntry {
  fireAtMs: number;
  /** After quiet hours apply. */
  deliverAtMs: number;
}

function isEntryMap(value: unknown): value is Record<string, LogEntry> {
  if (typeof value !== 'object' || value === null) return false;
  return Object.values(value).every(
    (entry) => typeof entry?.fireAtMs === 'number' && typeof entry.deliverAtMs === 'number',
  );
}

const reminderLogSchema = object({
  /** Every reminder up to this instant has had its Inbox item. */
  reconciledAt: instantSchema.required(),
  /** The scheduled and the recently fired reminders, by id. A cancelled reminder has no entry. */
  entries: mixed(isEntryMap).required(),
});

export type ReminderLog = InferType<typeof reminderLogSchema>;

export const reminderLogCollection = { name: 'reminderLog', schema: reminderLogSchema };
export const REMINDER_LOG_KEY = 'current';
