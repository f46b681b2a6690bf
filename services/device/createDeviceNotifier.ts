import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import {
  NOTIFICATION_ACTIONS,
  NOTIFICATION_CHANNELS,
  type NotificationCategory,
  type NotificationChannel,
  type NotificationPermission,
  type Notifier,
  type ScheduledNotification,
} from '@/services/interfaces/Notifier';

// iOS keeps 64 pending requests, and Android throws at 500 alarms.
const MAX_PENDING_COUNTS = { ios: 60, android: 400 };

// iOS truncates the delay to whole seconds and throws when the result is 0.
const MIN_DELAY_MS = 2000;

const TASK_CATEGORY: NotificationCategory = 'task';

const CHANNEL_IMPORTANCES: Record<NotificationChannel, Notifications.AndroidImportance> = {
  reminders: Notifications.AndroidImportance.HIGH,
  summaries: Notifications.AndroidImportance.DEFAULT,
  focus: Notifications.AndroidImportance.HIGH,
};

/** Android 13 reports `denied` before the first prompt, and `granted: true` for notifications turned off. */
function toPermission(response: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (response.status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

const scheduleNotification: Notifier['scheduleNotification'] = async (
  id,
  fireAt,
  title,
  body,
  route,
  channel,
  category,
) => {
  const fireAtMs = fireAt.getTime();
  if (fireAtMs <= Date.now()) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // iOS returns a date trigger as an interval, so fireAt is also kept in the data.
    content: {
      title,
      body,
      sound: true,
      data: { route, fireAtMs, channel },
      ...(category && { categoryIdentifier: category }),
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: Math.max(fireAtMs, Date.now() + MIN_DELAY_MS),
      channelId: channel,
    },
  });
};

function toScheduledNotification(request: Notifications.NotificationRequest): ScheduledNotification {
  const { title, body, data, categoryIdentifier } = request.content;
  return {
    id: request.identifier,
    fireAt: new Date(Number(data?.fireAtMs ?? 0)),
    title: title ?? '',
    body: body ?? '',
    route: String(data?.route ?? ''),
    category: categoryIdentifier === TASK_CATEGORY ? TASK_CATEGORY : undefined,
  };
}

/** A force-stop on Android clears the alarms but not the library's list of them. */
async function restoreAlarms(requests: Notifications.NotificationRequest[]): Promise<void> {
  for (const request of requests) {
    const { id, fireAt, title, body, route, category } = toScheduledNotification(request);
    const channel = NOTIFICATION_CHANNELS.find((name) => name === request.content.data?.channel);
    if (channel) await scheduleNotification(id, fireAt, title, body, route, channel, category);
  }
}

export function createDeviceNotifier(): Notifier {
  const isAndroid = Platform.OS === 'android';
  let shouldRestoreAlarms = isAndroid;
  let lastTapKey: string | undefined;

  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    maxPendingCount: isAndroid ? MAX_PENDING_COUNTS.android : MAX_PENDING_COUNTS.ios,
    async setChannelNames(names) {
      if (!isAndroid) return;
      for (const channel of NOTIFICATION_CHANNELS) {
        const importance = CHANNEL_IMPORTANCES[channel];
        await Notifications.setNotificationChannelAsync(channel, { name: names[channel], importance });
      }
    },
    async setActionTitles(titles) {
      await Notifications.setNotificationCategoryAsync(
        TASK_CATEGORY,
        NOTIFICATION_ACTIONS.map((action) => ({
          identifier: action,
          buttonTitle: titles[action],
          // On Android, an action that does not open a terminated app never reaches JavaScript.
          options: { opensAppToForeground: true },
        })),
      );
    },
    scheduleNotification,
    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async getScheduledNotifications() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      if (shouldRestoreAlarms) {
        shouldRestoreAlarms = false;
        await restoreAlarms(requests);
      }
      return requests.map(toScheduledNotification);
    },
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
    openSystemSettings: () => Linking.openSettings(),
    addTapListener(listener) {
      function reportTap({ notification, actionIdentifier }: Notifications.NotificationResponse): void {
        const { id, route } = toScheduledNotification(notification.request);
        const action = NOTIFICATION_ACTIONS.find((name) => name === actionIdentifier);
        // The tap that launched the app can arrive both as the last response and as an event.
        const tapKey = `${id}/${notification.date}/${actionIdentifier}`;
        Notifications.clearLastNotificationResponse();
        if (tapKey === lastTapKey) return;
        lastTapKey = tapKey;
        // Android removes a notification after a tap on its body, but not after a tap on a button.
        if (action && isAndroid) void Promise.allSettled([Notifications.dismissNotificationAsync(id)]);
        listener({ id, route, action });
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      return () => subscription.remove();
    },
  };
}
