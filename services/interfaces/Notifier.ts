/** `undetermined` means that the system prompt can still be shown; after `denied` only system settings help. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

/** Android lets the user mute each channel separately. iOS has no channels. */
export const NOTIFICATION_CHANNELS = ['reminders', 'summaries', 'focus'] as const;
export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

export interface ScheduledNotification {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
  route: string;
}

export interface NotificationTap {
  id: string;
  route: string;
}

/** Local notifications. No JavaScript runs when one is delivered to a closed app. */
export interface Notifier {
  /** How many notifications may be pending, a few below the platform's limit. */
  readonly maxPendingCount: number;
  /** Creates or renames the channels. Call it before scheduling and before `requestPermission`. */
  setChannelNames(names: Record<NotificationChannel, string>): Promise<void>;
  /** Replaces a pending notification with the same `id`. Does nothing when `fireAt` has passed. */
  scheduleNotification(
    id: string,
    fireAt: Date,
    title: string,
    body: string,
    route: string,
    channel: NotificationChannel,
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
