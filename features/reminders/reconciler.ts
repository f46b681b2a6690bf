import type { InboxItem } from '@/features/inbox/inboxItem';
import { createInboxStore } from '@/features/inbox/inboxStore';
import { createSettingsStore } from '@/features/settings/settingsStore';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { addCalendarDays, toCalendarDate, toInstant } from '@/utils/calendarDate';
import { createTaskQueue } from '@/utils/createTaskQueue';
import { listExpectedReminders } from './listExpectedReminders';
import { createPermissionStore } from './permissionStore';
import { planReminders, type ReminderPlan } from './planReminders';
import { REMINDER_LOG_KEY, reminderLogCollection, type Reminder, type ReminderLog } from './reminder';
import { readReminderSources } from './reminderSources';
import { syncNotifications, toNotification } from './syncNotifications';

export interface Reconciler {
  /**
   * Brings the Inbox and the pending notifications in line with the records. `changedAt` is the time of the
   * change that caused the call, if any. Calls that wait for a run in progress share one run.
   */
  reconcileReminders(changedAt?: Date): Promise<void>;
}

export function toInboxItems({ id, fireAtMs, route, getContent }: Reminder): InboxItem[] {
  const fireAt = new Date(fireAtMs);
  const { kind, title, body } = getContent(toCalendarDate(fireAt));
  if (kind === null) return [];
  return [{ id, kind, title, body, targetRoute: route, createdAt: fireAt.toISOString(), read: false }];
}

export function createReconciler(runtime: AppRuntime): Reconciler {
  const { clock, notifier } = runtime.services;
  const logs = runtime.repository.getCollection(reminderLogCollection);
  const enqueueTask = createTaskQueue();
  let queuedRun: Promise<void> | undefined;
  let cancelTimer: (() => void) | undefined;
  let isDisposed = false;
  runtime.addCleanup(() => {
    isDisposed = true;
    cancelTimer?.();
  });

  async function readLog(): Promise<ReminderLog> {
    const log = await logs.read(REMINDER_LOG_KEY);
    if (logs.isUnreadable(REMINDER_LOG_KEY)) await logs.setAside(REMINDER_LOG_KEY);
    return log ?? { reconciledAt: clock.getNow().toISOString(), entries: {} };
  }

  /** The items are written first: after a kill between the two writes, their ids keep them from repeating. */
  async function savePlan({ firedReminders, log }: ReminderPlan): Promise<void> {
    if (firedReminders.length > 0) {
      await runtime.getStore(createInboxStore).addItems(firedReminders.flatMap(toInboxItems));
    }
    await logs.write(REMINDER_LOG_KEY, log);
  }

  async function updateNotifications({ deliveries, dueIds }: ReminderPlan, now: Date): Promise<void> {
    const permission = await runtime.getStore(createPermissionStore).refreshPermission();
    const translation = runtime.getStore(createSettingsStore).getTranslation();
    const notifications =
      permission === 'granted' ? deliveries.map((delivery) => toNotification(delivery, translation)) : [];
    if (!isDisposed) await syncNotifications(notifier, notifications, dueIds, now);
  }

  function startTimer({ nextRunAtMs }: ReminderPlan, now: Date): void {
    const midnightMs = toInstant(addCalendarDays(toCalendarDate(now), 1)).getTime();
    cancelTimer?.();
    cancelTimer = clock.scheduleCallback(
      new Date(Math.min(nextRunAtMs, midnightMs)),
      () => void reconcileReminders(),
    );
  }

  async function runReconciliation(changedAt: Date | undefined): Promise<void> {
    const log = await readLog();
    const reconciledAt = new Date(log.reconciledAt);
    const now = clock.getNow();
    const sources = await readReminderSources(runtime, reconciledAt, now);
    if (isDisposed) return;
    const plan = planReminders({
      reminders: listExpectedReminders(sources),
      log,
      now,
      changedAt: changedAt && changedAt > reconciledAt ? changedAt : reconciledAt,
      quietHours: sources.settings,
      maxPendingCount: notifier.maxPendingCount,
    });
    startTimer(plan, now);
    await Promise.all([savePlan(plan), updateNotifications(plan, now)]);
  }

  function reconcileReminders(changedAt?: Date): Promise<void> {
    queuedRun ??= enqueueTask(() => {
      queuedRun = undefined;
      return runReconciliation(changedAt);
    });
    return queuedRun;
  }

  return { reconcileReminders };
}
