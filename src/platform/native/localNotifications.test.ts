import * as Notifications from 'expo-notifications';
import { createLocalNotifications } from './localNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const createResponse = (data) => ({ notification: { request: { content: { data } } } });

beforeEach(() => jest.resetAllMocks());

it('displays notifications in the foreground', async () => {
  createLocalNotifications();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

it('creates the channel before it asks for permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: Notifications.setNotificationChannelAsync.mock.lastCall[1].name === 'Avisos',
  }));
  expect(await createLocalNotifications().requestPermission('Avisos')).toBe(true);
});

it('defers only a notification whose time is in the future', async () => {
  const futureMs = Date.now() + 600_000;
  for (const showAtMs of [undefined, 1, futureMs]) {
    await createLocalNotifications().scheduleNotification({
      id: 'n1',
      title: 'T',
      body: 'B',
      showAtMs,
    });
  }
  const requests = Notifications.scheduleNotificationAsync.mock.calls.flat();
  expect(requests.map(({ identifier, trigger }) => [identifier, trigger])).toEqual([
    ['n1', { channelId: 'operations' }],
    ['n1', { channelId: 'operations' }],
    ['n1', { channelId: 'operations', type: 'date', date: futureMs }],
  ]);
});

it('clears both scheduled and visible notifications', async () => {
  await createLocalNotifications().clearNotifications();
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('reports the press that launched the app, then later presses, and clears each', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse({ orderId: 'o1' }));
  const handler = jest.fn();
  createLocalNotifications().onNotificationPress(handler);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](createResponse({}));
  expect(handler.mock.calls).toEqual([['o1'], [null]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
});

it('cancels a notification whether it is scheduled or visible', async () => {
  await createLocalNotifications().cancelNotification('n1');
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('n1');
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('n1');
});
