import { MINUTES_PER_DAY, MS_PER_MINUTE } from '@/utils/calendarDate';
import { getDeliveryTime, type QuietHours } from './quietHours';
import type { LogEntry, Reminder, ReminderLog } from './reminder';
import { LOOKBACK_DAY_COUNT } from './reminderSources';

const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

export interface PlanInput {
  reminders: readonly Reminder[];
  log: ReminderLog;
  now: Date;
  /** A reminder up to this instant that is not in `log` was created after its own time, and never fires. */
  changedAt: Date;
  quietHours: QuietHours;
  maxPendingCount: number;
}

export interface Delivery {
  reminder: Reminder;
  deliverAtMs: number;
}

export interface ReminderPlan {
  /** The reminders that fired since the last run; of several for one source, the latest. */
  firedReminders: Reminder[];
  /** The notifications that should be pending. */
  deliveries: Delivery[];
  /** Notifications whose time has come. The system may be late with one, so it is not cancelled. */
  dueIds: Set<string>;
  log: ReminderLog;
  /** When the plan next changes by itself; Infinity if never. */
  nextRunAtMs: number;
}

const compareFireTimes = (first: Reminder, second: Reminder): number => first.fireAtMs - second.fireAtMs;

/** The end of a focus session is a timer that the user started, so quiet hours do not hold it. */
function getDeliverAtMs({ sourceType }: Reminder, fireAtMs: number, quietHours: QuietHours): number {
  return sourceType === 'focus' ? fireAtMs : getDeliveryTime(new Date(fireAtMs), quietHours).getTime();
}

function keepLatestPerSource(reminders: Reminder[]): Reminder[] {
  const sortedReminders = [...reminders].sort(compareFireTimes);
  const latestBySource = new Map(
    sortedReminders.map((reminder) => [`${reminder.sourceType}/${reminder.sourceId}`, reminder]),
  );
  return [...latestBySource.values()];
}

/** One-time reminders come first, except that one months away does not displace tonight's streak alert. */
function sortByPriority(reminders: Reminder[], nowMs: number): Reminder[] {
  const oneTime = reminders.filter(({ isRepeating }) => !isRepeating).sort(compareFireTimes);
  const repeating = reminders.filter(({ isRepeating }) => isRepeating).sort(compareFireTimes);
  const [oneTimeCutoffMs, repeatingCutoffMs] = [nowMs + 7 * MS_PER_DAY, nowMs + MS_PER_DAY];
  return [
    ...oneTime.filter(({ fireAtMs }) => fireAtMs <= oneTimeCutoffMs),
    ...repeating.filter(({ fireAtMs }) => fireAtMs <= repeatingCutoffMs),
    ...oneTime.filter(({ fireAtMs }) => fireAtMs > oneTimeCutoffMs),
    ...repeating.filter(({ fireAtMs }) => fireAtMs > repeatingCutoffMs),
  ];
}

/** Decides what has fired and what should be pending. Planning again with the returned log fires nothing. */
export function planReminders({
  reminders,
  log,
  now,
  changedAt,
  quietHours,
  maxPendingCount,
}: PlanInput): ReminderPlan {
  const nowMs = now.getTime();
  const reconciledAtMs = Date.parse(log.reconciledAt);
  const nextMinuteMs = nowMs - (nowMs % MS_PER_MINUTE) + MS_PER_MINUTE;
  const entries = new Map<string, LogEntry>(
    Object.entries(log.entries).filter(([, { fireAtMs }]) => fireAtMs <= nowMs),
  );
  const upcomingReminders: Reminder[] = [];
  const firedReminders: Reminder[] = [];
  const heldDeliveries: Delivery[] = [];
  const dueIds = new Set<string>();

  for (const reminder of reminders) {
    // A reminder that has fired keeps that time, although travelling west moves its wall-clock time ahead.
    const fireAtMs = entries.get(reminder.id)?.fireAtMs ?? reminder.fireAtMs;
    if (fireAtMs > nowMs) {
      upcomingReminders.push(reminder);
      continue;
    }
    const entry = log.entries[reminder.id];
    if (!entry && fireAtMs <= changedAt.getTime()) continue;
    if (!entry || entry.fireAtMs > reconciledAtMs) firedReminders.push({ ...reminder, fireAtMs });
    let deliverAtMs = entry?.deliverAtMs ?? getDeliverAtMs(reminder, fireAtMs, quietHours);
    if (deliverAtMs > nowMs) {
      // Quiet hours may have changed since the notification was held.
      deliverAtMs = getDeliverAtMs(reminder, nextMinuteMs, quietHours);
      heldDeliveries.push({ reminder, deliverAtMs });
    } else {
      dueIds.add(reminder.id);
    }
    entries.set(reminder.id, { fireAtMs, deliverAtMs });
  }

  const upcomingDeliveries = sortByPriority(upcomingReminders, nowMs)
    .slice(0, Math.max(0, maxPendingCount - heldDeliveries.length))
    .map((reminder) => ({ reminder, deliverAtMs: getDeliverAtMs(reminder, reminder.fireAtMs, quietHours) }));
  for (const { reminder, deliverAtMs } of upcomingDeliveries) {
    entries.set(reminder.id, { fireAtMs: reminder.fireAtMs, deliverAtMs });
  }
  const oldestFireAtMs = nowMs - LOOKBACK_DAY_COUNT * MS_PER_DAY;
  const recentEntries = [...entries].filter(([, { fireAtMs }]) => fireAtMs >= oldestFireAtMs);

  return {
    firedReminders: keepLatestPerSource(firedReminders),
    deliveries: [...heldDeliveries.slice(0, maxPendingCount), ...upcomingDeliveries],
    dueIds,
    log: { reconciledAt: now.toISOString(), entries: Object.fromEntries(recentEntries) },
    nextRunAtMs: Math.min(
      ...upcomingReminders.map(({ fireAtMs }) => fireAtMs),
      ...heldDeliveries.map(({ deliverAtMs }) => deliverAtMs),
    ),
  };
}
