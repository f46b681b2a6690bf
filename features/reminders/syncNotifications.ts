import type { Translation } from '@/hooks/useTranslation';
import type { NotificationChannel, Notifier, ScheduledNotification } from '@/services/interfaces/Notifier';
import { toCalendarDate } from '@/utils/calendarDate';
import { formatReminderText } from './formatReminderText';
import type { Delivery } from './planReminders';
import type { Reminder } from './reminder';

/** Scheduled by Settings, outside the plan. */
export const TEST_NOTIFICATION_ID = 'test';

const CHANNELS: Record<Reminder['sourceType'], NotificationChannel> = {
  task: 'reminders',
  block: 'reminders',
  goal: 'reminders',
  digest: 'summaries',
  review: 'summaries',
  focus: 'focus',
};

export interface ExpectedNotification extends ScheduledNotification {
  channel: NotificationChannel;
}

export function toNotification(
  { reminder, deliverAtMs }: Delivery,
  translation: Translation,
): ExpectedNotification {
  const fireAt = new Date(deliverAtMs);
  const deliveryDate = toCalendarDate(fireAt);
  const { title, body } = formatReminderText(reminder.getContent(deliveryDate), translation, deliveryDate);
  return {
    id: reminder.id,
    fireAt,
    title,
    body,
    route: reminder.route,
    channel: CHANNELS[reminder.sourceType],
    category: reminder.sourceType === 'task' ? 'task' : undefined,
  };
}

function isSameNotification(
  expected: ScheduledNotification,
  pending: ScheduledNotification | undefined,
): boolean {
  return (
    expected.fireAt.getTime() === pending?.fireAt.getTime() &&
    expected.title === pending.title &&
    expected.body === pending.body &&
    expected.route === pending.route &&
    expected.category === pending.category
  );
}

/** Makes the fewest calls that turn the pending notifications into `notifications`. The next run retries a failed call. */
export async function syncNotifications(
  notifier: Notifier,
  notifications: readonly ExpectedNotification[],
  dueIds: ReadonlySet<string>,
  now: Date,
): Promise<void> {
  const pendingNotifications = await notifier.getScheduledNotifications();
  const pendingById = new Map(pendingNotifications.map((pending) => [pending.id, pending]));
  const keptIds = new Set([TEST_NOTIFICATION_ID, ...notifications.map(({ id }) => id)]);
  // Cancelling comes first, to stay within the platform's limit.
  await Promise.allSettled(
    pendingNotifications
      .filter(({ id, fireAt }) => !keptIds.has(id) && !(dueIds.has(id) && fireAt <= now))
      .map(({ id }) => notifier.cancelNotification(id)),
  );
  await Promise.allSettled(
    notifications
      .filter((notification) => !isSameNotification(notification, pendingById.get(notification.id)))
      .map(({ id, fireAt, title, body, route, channel, category }) =>
        notifier.scheduleNotification(id, fireAt, title, body, route, channel, category),
      ),
  );
}
