import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createDeviceNotifier } from '@/services/device/createDeviceNotifier';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const library = jest.mocked(Notifications);
const isAndroid = Platform.OS === 'android';
const NOW_MS = 1_800_000_000_000;
const FIRE_AT_MS = NOW_MS + 60_000;
const CONTENT = {
  title: 'Pay rent',
  body: 'Due',
  data: { route: 'task/a', fireAtMs: FIRE_AT_MS, channel: 'reminders' },
};
const REQUEST = { identifier: 'task/a/1', content: CONTENT } as unknown as Notifications.NotificationRequest;
const RESPONSE = {
  notification: { date: FIRE_AT_MS, request: REQUEST },
} as Notifications.NotificationResponse;

const scheduleAt = (fireAtMs: number) =>
  createDeviceNotifier().scheduleNotification(
    'task/a/1',
    new Date(fireAtMs),
    'Pay rent',
    'Due',
    'task/a',
    'reminders',
  );

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  library.getAllScheduledNotificationsAsync.mockResolvedValue([REQUEST]);
  library.getLastNotificationResponse.mockReturnValue(null);
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
});

afterEach(() => jest.mocked(Date.now).mockRestore());

it('shows a notification that arrives in the foreground', async () => {
  createDeviceNotifier();
  const handler = library.setNotificationHandler.mock.calls[0]![0]!;
  expect(await handler.handleNotification(RESPONSE.notification)).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

it('creates named channels on Android only', async () => {
  await createDeviceNotifier().setChannelNames({ reminders: 'Tasks', summaries: 'Digest', focus: 'Focus' });
  const androidCalls = [
    ['reminders', { name: 'Tasks', importance: Notifications.AndroidImportance.HIGH }],
    ['summaries', { name: 'Digest', importance: Notifications.AndroidImportance.DEFAULT }],
    ['focus', { name: 'Focus', importance: Notifications.AndroidImportance.HIGH }],
  ];
  expect(library.setNotificationChannelAsync.mock.calls).toEqual(isAndroid ? androidCalls : []);
});

it('schedules a date trigger that names the channel', async () => {
  await scheduleAt(FIRE_AT_MS);
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'task/a/1',
    content: { ...CONTENT, sound: true },
    trigger: { type: 'date', date: FIRE_AT_MS, channelId: 'reminders' },
  });
});

it('replaces a notification by reusing its identifier', async () => {
  await scheduleAt(FIRE_AT_MS);
  await scheduleAt(FIRE_AT_MS + 60_000);
  expect(library.scheduleNotificationAsync.mock.calls.map(([request]) => request.identifier)).toEqual([
    'task/a/1',
    'task/a/1',
  ]);
});

it('skips a past fireAt', async () => {
  await scheduleAt(NOW_MS - 1);
  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('delays an imminent fireAt to two seconds from now', async () => {
  await scheduleAt(NOW_MS + 300);
  expect(library.scheduleNotificationAsync.mock.calls[0]![0].trigger).toMatchObject({ date: NOW_MS + 2000 });
});

it('cancels by identifier', async () => {
  await createDeviceNotifier().cancelNotification('task/a/1');
  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('task/a/1');
});

it('reads fireAt and route back from the data', async () => {
  expect(await createDeviceNotifier().getScheduledNotifications()).toEqual([
    { id: 'task/a/1', fireAt: new Date(FIRE_AT_MS), title: 'Pay rent', body: 'Due', route: 'task/a' },
  ]);
});

it('restores the alarms once per launch on Android only', async () => {
  const notifier = createDeviceNotifier();
  await notifier.getScheduledNotifications();
  await notifier.getScheduledNotifications();
  expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

it("stays below the platform's pending limit", () => {
  expect(createDeviceNotifier().maxPendingCount).toBe(isAndroid ? 400 : 60);
});

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('maps the permission response %j to %s', async (response, expectedPermission) => {
  library.getPermissionsAsync.mockResolvedValue(response as Notifications.NotificationPermissionsStatus);
  expect(await createDeviceNotifier().getPermission()).toBe(expectedPermission);
});

it('reports the cold-start tap and clears it', () => {
  library.getLastNotificationResponse.mockReturnValue(RESPONSE);
  const listener = jest.fn();
  createDeviceNotifier().addTapListener(listener);
  expect(listener.mock.calls).toEqual([[{ id: 'task/a/1', route: 'task/a' }]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports a tap once when it also arrives as an event', () => {
  library.getLastNotificationResponse.mockReturnValue(RESPONSE);
  const listener = jest.fn();
  createDeviceNotifier().addTapListener(listener);
  library.addNotificationResponseReceivedListener.mock.calls[0]![0](RESPONSE);
  expect(listener).toHaveBeenCalledTimes(1);
});

describe('the Done and Snooze buttons', () => {
  const TASK_REQUEST = { ...REQUEST, content: { ...REQUEST.content, categoryIdentifier: 'task' } };
  const DONE_RESPONSE = { ...RESPONSE, actionIdentifier: 'done' };

  function listenFromColdStart(response: Notifications.NotificationResponse) {
    library.getLastNotificationResponse.mockReturnValue(response);
    const listener = jest.fn();
    createDeviceNotifier().addTapListener(listener);
    return { listener, emitResponse: library.addNotificationResponseReceivedListener.mock.calls[0]![0] };
  }

  it('are registered to open the app', async () => {
    await createDeviceNotifier().setActionTitles({ done: 'Done', snooze: 'Snooze' });
    expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith('task', [
      { identifier: 'done', buttonTitle: 'Done', options: { opensAppToForeground: true } },
      { identifier: 'snooze', buttonTitle: 'Snooze', options: { opensAppToForeground: true } },
    ]);
  });

  it('are requested by categoryIdentifier', async () => {
    const notifier = createDeviceNotifier();
    await notifier.scheduleNotification(
      'a',
      new Date(FIRE_AT_MS),
      'Rent',
      'Due',
      'task/a',
      'reminders',
      'task',
    );
    expect(library.scheduleNotificationAsync.mock.calls[0]![0].content.categoryIdentifier).toBe('task');
  });

  it('are read back as the category', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([TASK_REQUEST]);
    expect(await createDeviceNotifier().getScheduledNotifications()).toMatchObject([{ category: 'task' }]);
  });

  it('stay on an alarm that is restored on Android', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([TASK_REQUEST]);
    await createDeviceNotifier().getScheduledNotifications();
    const categories = library.scheduleNotificationAsync.mock.calls.map(
      ([{ content }]) => content.categoryIdentifier,
    );
    expect(categories).toEqual(isAndroid ? ['task'] : []);
  });

  it('report a cold-start action once when it also arrives as an event', () => {
    const { listener, emitResponse } = listenFromColdStart(DONE_RESPONSE);
    emitResponse(DONE_RESPONSE);
    expect(listener.mock.calls).toEqual([[{ id: 'task/a/1', route: 'task/a', action: 'done' }]]);
  });

  it("report no action for the library's default actionIdentifier", () => {
    const { listener } = listenFromColdStart({
      ...RESPONSE,
      actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
    });
    expect(listener.mock.calls[0]![0].action).toBeUndefined();
  });

  it('dismiss the notification on Android only', () => {
    listenFromColdStart(DONE_RESPONSE);
    expect(library.dismissNotificationAsync.mock.calls).toEqual(isAndroid ? [['task/a/1']] : []);
  });
});
