import type {
  NotificationAction,
  NotificationCategory,
  NotificationChannel,
  NotificationPermission,
  NotificationTap,
  Notifier,
  ScheduledNotification,
} from '@/services/interfaces/Notifier';

/** What iOS keeps. */
const PLATFORM_PENDING_LIMIT = 64;

/** Keeps notifications in memory and delivers them when `advanceTime` reaches them. */
export class FakeNotifier implements Notifier {
  maxPendingCount = 60;
  /** Oldest first. */
  readonly deliveredNotifications: ScheduledNotification[] = [];
  /** What the user answers to the system prompt. */
  promptAnswer: NotificationPermission = 'granted';
  systemSettingsOpenCount = 0;
  actionTitles: Record<NotificationAction, string> | undefined;
  private permission: NotificationPermission = 'granted';
  private now = new Date(0);
  private unreportedTap: NotificationTap | undefined;
  private readonly pendingNotifications = new Map<string, ScheduledNotification>();
  private readonly tapListeners = new Set<(tap: NotificationTap) => void>();
  private readonly deliveryListeners = new Set<(notification: ScheduledNotification) => void>();

  async setChannelNames(): Promise<void> {}

  async setActionTitles(titles: Record<NotificationAction, string>): Promise<void> {
    this.actionTitles = titles;
  }

  async scheduleNotification(
    id: string,
    fireAt: Date,
    title: string,
    body: string,
    route: string,
    _channel?: NotificationChannel,
    category?: NotificationCategory,
  ): Promise<void> {
    if (fireAt <= this.now) return;
    const limit = Math.max(PLATFORM_PENDING_LIMIT, this.maxPendingCount);
    if (!this.pendingNotifications.has(id) && this.pendingNotifications.size >= limit) {
      throw new Error(`id=${id} exceeds the limit of ${limit} pending notifications`);
    }
    this.pendingNotifications.set(id, { id, fireAt, title, body, route, category });
  }

  async cancelNotification(id: string): Promise<void> {
    this.pendingNotifications.delete(id);
  }

  async getScheduledNotifications(): Promise<ScheduledNotification[]> {
    return [...this.pendingNotifications.values()];
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
  }

  addTapListener(listener: (tap: NotificationTap) => void): () => void {
    const tap = this.unreportedTap;
    this.unreportedTap = undefined;
    this.tapListeners.add(listener);
    if (tap) listener(tap);
    return () => void this.tapListeners.delete(listener);
  }

  addDeliveryListener(listener: (notification: ScheduledNotification) => void): () => void {
    this.deliveryListeners.add(listener);
    return () => void this.deliveryListeners.delete(listener);
  }

  setPermission(permission: NotificationPermission): void {
    this.permission = permission;
  }

  /** Delivers the notifications that are due. Without permission they are dropped, as on a phone. */
  advanceTime(now: Date): void {
    this.now = now;
    const dueNotifications = [...this.pendingNotifications.values()]
      .filter(({ fireAt }) => fireAt <= now)
      .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime());
    for (const notification of dueNotifications) {
      this.pendingNotifications.delete(notification.id);
      if (this.permission !== 'granted') continue;
      this.deliveredNotifications.push(notification);
      for (const listener of this.deliveryListeners) listener(notification);
    }
  }

  tapNotification({ id, route }: NotificationTap): void {
    this.reportTap({ id, route });
  }

  tapAction({ id, route, category }: ScheduledNotification, action: NotificationAction): void {
    if (!category || !this.actionTitles) throw new Error(`id=${id} has no button for action=${action}`);
    this.reportTap({ id, route, action });
  }

  /** While the app is not running, the tap waits for the next launch, as a cold start. */
  private reportTap(tap: NotificationTap): void {
    if (this.tapListeners.size === 0) this.unreportedTap = tap;
    for (const listener of this.tapListeners) listener(tap);
  }
}
