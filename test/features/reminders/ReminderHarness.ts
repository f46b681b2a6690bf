import { setImmediate } from 'node:timers/promises';
import { createCheckInStore } from '@/features/goals/checkInStore';
import type { GoalDraft } from '@/features/goals/goal';
import { createGoalStore } from '@/features/goals/goalStore';
import { inboxCollection, sortInboxKeys } from '@/features/inbox/inboxItem';
import { formatReminderText } from '@/features/reminders/formatReminderText';
import { startReminders } from '@/features/reminders/startReminders';
import type { Settings } from '@/features/settings/settings';
import { createSettingsStore } from '@/features/settings/settingsStore';
import { createTaskStore } from '@/features/tasks/taskStore';
import type { ScheduledNotification } from '@/services/interfaces/Notifier';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { createTestRuntime, createTestServices } from '@/test/support/createTestServices';
import { getMinuteOfDay, toCalendarDate, toClockTime, type CalendarDate } from '@/utils/calendarDate';

/** Formats as local "YYYY-MM-DD HH:mm". */
const formatLocalTime = (time: Date) => `${toCalendarDate(time)} ${toClockTime(getMinuteOfDay(time))}`;

const formatNotification = ({ fireAt, title, body }: ScheduledNotification) =>
  `${formatLocalTime(fireAt)} | ${title} | ${body}`;

/** Runs reminders without screens. Only the app's own listeners and timers start a reconciliation. */
export class ReminderHarness {
  readonly services = createTestServices();
  readonly notifier = this.services.notifier;
  runtime!: AppRuntime;

  get tasks() {
    return this.runtime.getStore(createTaskStore);
  }

  get goals() {
    return this.runtime.getStore(createGoalStore);
  }

  get checkIns() {
    return this.runtime.getStore(createCheckInStore);
  }

  async openApp() {
    this.runtime?.dispose();
    this.runtime = await createTestRuntime(this.services);
    await this.runtime.getStore(createSettingsStore).loadSettings();
    await startReminders(this.runtime);
    await this.waitUntilIdle();
  }

  closeApp() {
    this.runtime.dispose();
  }

  /** Every stand-in answers within the microtask queue. */
  async waitUntilIdle() {
    await setImmediate();
  }

  /** `time` is local. */
  async setTime(time: string | Date) {
    await this.waitUntilIdle();
    this.services.clock.setTime(new Date(time));
    await this.waitUntilIdle();
  }

  async returnToForeground() {
    this.services.appLifecycle.setState('background');
    this.services.appLifecycle.setState('foreground');
    await this.waitUntilIdle();
  }

  async updateSettings(changes: Partial<Settings>) {
    await this.runtime.getStore(createSettingsStore).updateSettings(changes);
    await this.waitUntilIdle();
  }

  /** `dueTime` is local. */
  addTask(title: string, dueTime: string, reminderLeadMin: number | null = 15) {
    return this.tasks.addTask({ title, dueAt: new Date(dueTime).toISOString(), reminderLeadMin });
  }

  async addGoal(draft: Partial<GoalDraft> = {}, checkInDates: CalendarDate[] = []) {
    const goal = await this.goals.addGoal({ title: 'Yoga', type: 'habit', reminderTime: '20:00', ...draft });
    for (const date of checkInDates) await this.checkIns.addCheckIn(goal.id, date);
    return goal;
  }

  /** Earliest first. */
  async listPending() {
    await this.waitUntilIdle();
    return (await this.notifier.getScheduledNotifications()).map(formatNotification).sort();
  }

  listDelivered() {
    return this.notifier.deliveredNotifications.map(formatNotification);
  }

  readInboxItems() {
    const collection = this.runtime.repository.getCollection(inboxCollection);
    return collection.readMany(sortInboxKeys(collection.listKeys()));
  }

  /** Newest first. */
  async listInbox() {
    await this.waitUntilIdle();
    const translation = this.runtime.getStore(createSettingsStore).getTranslation();
    const today = toCalendarDate(this.services.clock.getNow());
    return (await this.readInboxItems()).map((item) => {
      const { title, body } = formatReminderText(item, translation, today);
      return `${formatLocalTime(new Date(item.createdAt))} | ${title} | ${body}`;
    });
  }
}

/** Starts on Monday 2027-01-11 at 10:40. The digest and the review are off unless `settings` turns them on. */
export async function startHarness(settings: Partial<Settings> = {}) {
  const harness = new ReminderHarness();
  await harness.openApp();
  await harness.updateSettings({ isDigestEnabled: false, isReviewEnabled: false, ...settings });
  return harness;
}
