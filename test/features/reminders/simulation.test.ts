import { getStreakOnDate } from '@/features/goals/goalRules';
import { getItemId, inboxCollection } from '@/features/inbox/inboxItem';
import { REMINDER_LOG_KEY, reminderLogCollection } from '@/features/reminders/reminder';
import { createTaskActionHandler } from '@/features/reminders/taskActionHandler';
import type { ScheduledNotification } from '@/services/interfaces/Notifier';
import { getMinuteOfDay, toCalendarDate, toClockTime, type CalendarDate } from '@/utils/calendarDate';
import { startHarness, type ReminderHarness } from './ReminderHarness';
import { SimulatedPlans } from './SimulatedPlans';

const MS_PER_HOUR = 3_600_000;
const MS_PER_DAY = 24 * MS_PER_HOUR;
const DAY_COUNT = 400;
const TIME_ZONES = [
  'Asia/Kolkata',
  'America/New_York',
  'Europe/London',
  'Pacific/Auckland',
  'Pacific/Honolulu',
];
const QUIET_WINDOWS = [
  { quietStart: '22:00', quietEnd: '07:00' },
  { quietStart: '13:00', quietEnd: '15:30' },
  { quietStart: '19:30', quietEnd: '09:00' },
];

const getPreviousDate = (date: string) =>
  new Date(Date.parse(date) - MS_PER_DAY).toISOString().slice(0, 10) as CalendarDate;

function countStreakNaively(checkInDates: Set<string>, today: string) {
  let date = checkInDates.has(today) ? today : getPreviousDate(today);
  let streak = 0;
  for (; checkInDates.has(date); date = getPreviousDate(date)) streak += 1;
  return streak;
}

/** A random user, with an independent record of what the app should do. */
class Simulation {
  readonly violations: string[] = [];
  readonly deliveredIds = new Set<string>();
  readonly inboxIds = new Set<string>();
  private readonly openTasks = new Map<string, { fireAtMs: number; isExpectedInInbox: boolean }>();
  private readonly checkInDatesByHabit = new Map<string, Set<string>>();
  private quietHours = { isQuietHoursEnabled: false, ...QUIET_WINDOWS[0]! };
  private previousInboxIds = new Set<string>();
  private readonly snoozeIds = new Map<string, string>();
  readonly plans: SimulatedPlans;
  private lastTaskNotification: ScheduledNotification | undefined;

  constructor(
    private readonly app: ReminderHarness,
    private randomState: number,
  ) {
    this.plans = new SimulatedPlans(app, (limit) => this.getRandomInteger(limit), this.violations);
    app.notifier.addDeliveryListener((notification) => this.checkDelivery(notification));
  }

  get nowMs() {
    return this.app.services.clock.getNow().getTime();
  }

  async runStep() {
    const isAbsence = this.getRandomInteger(150) === 0;
    const durationMs = isAbsence
      ? (3 + this.getRandomInteger(30)) * MS_PER_DAY
      : this.getRandomInteger(600) * 60_000;
    const isClosed = isAbsence || this.getRandomInteger(3) === 0;
    if (isClosed) this.app.closeApp();
    await this.app.setTime(new Date(this.nowMs + durationMs));
    if (this.getRandomInteger(40) === 0) setTimeZone(this.pickItem(TIME_ZONES)!);
    if (this.getRandomInteger(30) === 0)
      this.app.notifier.setPermission(this.pickItem(['granted', 'granted', 'denied'] as const)!);
    await (isClosed ? this.app.openApp() : this.app.returnToForeground());
    this.checkInbox();
    await this.pressButton();
    await this.editTasks();
    await this.plans.editBlocks();
    await this.plans.editRepeatingTask();
    await this.editHabits();
    await this.editSettings();
    await this.app.waitUntilIdle();
    await this.checkStreaks();
  }

  /** The Park-Miller generator. */
  private getRandomInteger(limit: number) {
    this.randomState = (this.randomState * 48_271) % 2_147_483_647;
    return this.randomState % limit;
  }

  private pickItem<Item>(items: Iterable<Item>) {
    const list = [...items];
    return list[this.getRandomInteger(list.length)];
  }

  /** Each tap is reported twice, as Android does after a relaunch. */
  private async pressButton() {
    const notification = this.lastTaskNotification;
    this.lastTaskNotification = undefined;
    const action = this.pickItem(['done', 'snooze', undefined] as const);
    if (!notification || !action) return;
    const { applyTaskAction } = this.app.runtime.getStore(createTaskActionHandler);
    const result = await applyTaskAction({ ...notification, action });
    const secondResult = await applyTaskAction({ ...notification, action });
    if (secondResult.type !== 'duplicate') this.violations.push(`id=${notification.id} was applied twice`);
    const taskId = notification.id.split('/')[1]!;
    if (result.type === 'snoozed')
      this.snoozeIds.set(taskId, `task/${taskId}/${this.nowMs + 600_000}/snooze`);
    if (result.type !== 'completed') return;
    this.openTasks.delete(taskId);
    this.plans.recordCompletion(taskId, Number(notification.route.split('/')[2]));
  }

  private async editTasks() {
    const { tasks } = this.app;
    const taskId = this.pickItem(this.openTasks.keys());
    const dueAtMs = this.nowMs + this.getRandomInteger(72 * 60) * 60_000;
    const draft = { title: 'Task', dueAt: new Date(dueAtMs).toISOString(), reminderLeadMin: 60 };
    const fireAtMs = dueAtMs - MS_PER_HOUR;
    const expectation = { fireAtMs, isExpectedInInbox: fireAtMs > this.nowMs };
    const action = taskId ? this.pickItem(['add', 'add', 'move', 'complete', 'delete', 'none']) : 'add';
    if (action === 'add') this.openTasks.set((await tasks.addTask(draft)).id, expectation);
    if (!taskId) return;
    if (action !== 'add' && action !== 'none') this.snoozeIds.delete(taskId);
    if (action === 'move')
      await tasks.updateTask(taskId, draft).then(() => this.openTasks.set(taskId, expectation));
    if (action === 'complete') await tasks.setTaskDone(taskId, true);
    if (action === 'delete') await tasks.deleteTask(taskId);
    if (action === 'complete' || action === 'delete') this.openTasks.delete(taskId);
  }

  private async editHabits() {
    if (this.checkInDatesByHabit.size < 3) {
      const { id } = await this.app.addGoal({ reminderTime: toClockTime(this.getRandomInteger(1440)) });
      this.checkInDatesByHabit.set(id, new Set());
    }
    const today = toCalendarDate(new Date(this.nowMs));
    for (const [goalId, dates] of this.checkInDatesByHabit) {
      const roll = this.getRandomInteger(300);
      if (roll === 0) await this.app.goals.deleteGoal(goalId);
      if (roll === 1) await this.app.goals.updateGoal(goalId, { archived: true });
      if (roll < 2) this.checkInDatesByHabit.delete(goalId);
      if (roll < 180) continue;
      const date = roll < 195 ? getPreviousDate(today) : today;
      await this.app.checkIns.addCheckIn(goalId, date);
      dates.add(date);
    }
  }

  private async editSettings() {
    const roll = this.getRandomInteger(40);
    if (roll === 0) await this.app.updateSettings({ language: this.pickItem(['en', 'hi'] as const) });
    if (roll !== 1) return;
    this.quietHours = { isQuietHoursEnabled: this.getRandomInteger(4) > 0, ...this.pickItem(QUIET_WINDOWS)! };
    await this.app.updateSettings(this.quietHours);
  }

  private isSourceOpen(id: string) {
    const [type, sourceId = '', time = ''] = id.split('/');
    if (type === 'block') return this.plans.isBlockOpen(sourceId);
    if (id.endsWith('/snooze') && this.snoozeIds.get(sourceId) !== id) return false;
    if (sourceId === this.plans.repeatingTaskId) return this.plans.isOccurrenceOpen(Number(time));
    if (id.endsWith('/snooze')) return this.openTasks.has(sourceId);
    if (type === 'task') return this.openTasks.get(sourceId)?.fireAtMs === Number(time);
    return type !== 'goal' || this.checkInDatesByHabit.get(sourceId)?.has(time.slice(0, 10)) === false;
  }

  private checkDelivery(notification: ScheduledNotification) {
    const { id, fireAt, category } = notification;
    if (category === 'task') this.lastTaskNotification = notification;
    const { isQuietHoursEnabled, quietStart, quietEnd } = this.quietHours;
    const time = toClockTime(getMinuteOfDay(fireAt));
    const isQuiet =
      quietStart < quietEnd ? time >= quietStart && time < quietEnd : time >= quietStart || time < quietEnd;
    if (isQuietHoursEnabled && isQuiet)
      this.violations.push(`id=${id} was delivered in quiet hours at ${time}`);
    if (!this.isSourceOpen(id)) this.violations.push(`id=${id} was delivered for a finished source`);
    if (this.deliveredIds.has(id)) this.violations.push(`id=${id} was delivered twice`);
    this.deliveredIds.add(id);
  }

  private checkInbox() {
    const ids = this.app.runtime.repository.getCollection(inboxCollection).listKeys().map(getItemId);
    for (const id of ids.filter((itemId) => !this.previousInboxIds.has(itemId))) {
      if (this.inboxIds.has(id)) this.violations.push(`id=${id} entered the Inbox twice`);
      if (!this.isSourceOpen(id)) this.violations.push(`id=${id} entered the Inbox for a finished source`);
      this.inboxIds.add(id);
    }
    this.previousInboxIds = new Set(ids);
    if (this.previousInboxIds.size < ids.length) this.violations.push('the Inbox holds one id twice');
    for (const [taskId, { fireAtMs, isExpectedInInbox }] of this.openTasks) {
      if (this.inboxIds.has(`task/${taskId}/${fireAtMs}`) !== (isExpectedInInbox && fireAtMs <= this.nowMs)) {
        this.violations.push(`the Inbox item of taskId=${taskId} is missing or unexpected`);
      }
    }
  }

  private async checkStreaks() {
    const today = toCalendarDate(new Date(this.nowMs));
    for (const goal of await this.app.goals.readActiveGoals()) {
      const expectedStreak = countStreakNaively(this.checkInDatesByHabit.get(goal.id)!, today);
      const streak = getStreakOnDate(goal, today);
      if (streak !== expectedStreak)
        this.violations.push(`streak=${streak} on ${today}, expected ${expectedStreak}`);
    }
  }
}

afterEach(() => setTimeZone('Asia/Kolkata'));

it.each([1, 2])(`keeps every reminder invariant for ${DAY_COUNT} days with seed=%i`, async (seed) => {
  const app = await startHarness({ isDigestEnabled: true, isReviewEnabled: true });
  const simulation = new Simulation(app, seed);
  const endMs = simulation.nowMs + DAY_COUNT * MS_PER_DAY;
  while (simulation.nowMs < endMs) await simulation.runStep();

  expect(simulation.violations.slice(0, 10)).toEqual([]);
  expect(simulation.deliveredIds.size).toBeGreaterThan(400);
  for (const pattern of [/^block\//, /\/snooze$/, new RegExp(`^task/${simulation.plans.repeatingTaskId}/`)]) {
    expect([...simulation.deliveredIds].filter((id) => pattern.test(id)).length).toBeGreaterThan(20);
  }
  expect(await app.readInboxItems()).toHaveLength(200);
  const log = await app.runtime.repository.getCollection(reminderLogCollection).read(REMINDER_LOG_KEY);
  expect(Object.keys(log!.entries).length).toBeLessThan(100);
});
