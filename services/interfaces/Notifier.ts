/** `undetermined` means that the system prompt can still be shown; after `denied` only system settings help. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

/** Android lets the user mute each channel separately. iOS has no channels. */
export const NOTIFICATION_CHANNELS = ['reminders', 'summaries', 'focus'] as const;
export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

/** The buttons of a notification in the `task` category. Each one opens the app, where its work is done. */
export const NOTIFICATION_ACTIONS = ['done', 'snooze'] as const;
export type NotificationAction = (typeof NOTIFICATION_ACTIONS)[number];
export type NotificationCategory = 'task';

export interface ScheduledNotification {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
  route: string;
  category?: NotificationCategory;
}

export interface NotificationTap {
  id: string;
  route: string;
  /** Undefined for a tap on the notification itself. */
  action?: NotificationAction;
}

/** Local notifications. No JavaScript runs when one is delivered to a closed app. */
export interface Notifier {
  /** How many notifications may be pending, a few below the platform's limit. */
  readonly maxPendingCount: number;
  /** Creates or renames the channels. Call it before scheduling and before `requestPermission`. */
  setChannelNames(names: Record<NotificationChannel, string>): Promise<void>;
  /** Sets the button titles, also of the notifications that are pending. Call it before scheduling. */
  setActionTitles(titles: Record<NotificationAction, string>): Promise<void>;
  /** Replaces a pending notification with the same `id`. Does nothing when `fireAt` has passed. */
  scheduleNotification(
    id: string,
    fireAt: Date,
    title: string,
    body: string,
    route: string,
    channel: NotificationChannel,
    category?: NotificationCategory,
  ): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  getScheduledNotifications(): Promise<ScheduledNotification[]>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /**
   * Reports each tap once, starting with one that came while nothing listened, such as the tap that launched
   * the app. Returns a function that removes the listener.
   */
  addTapListener(listener: (tap: NotificationTap) => void): () => void;
}
