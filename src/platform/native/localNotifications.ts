import * as Notifications from 'expo-notifications';
import type { LocalNotifications } from '../device';

const channelId = 'operations';

export function createLocalNotifications(): LocalNotifications {
  // Without a handler, nothing is displayed while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission(channelName) {
      // Android 13 shows its permission dialog only once a channel exists.
      await Notifications.setNotificationChannelAsync(channelId, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
      const permission = await Notifications.getPermissionsAsync();
      if (permission.granted || !permission.canAskAgain) return permission.granted;
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    async scheduleNotification({ id, title, body, orderId, showAtMs }) {
      // Neither system delivers a date trigger that is already in the past.
      const isDeferred = showAtMs !== undefined && showAtMs > Date.now();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: orderId ? { orderId } : {} },
        trigger: isDeferred
          ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: showAtMs, channelId }
          : { channelId },
      });
    },

    async cancelNotification(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },

    async clearNotifications() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    onNotificationPress(handler) {
      const handleResponse = (response: Notifications.NotificationResponse): void => {
        Notifications.clearLastNotificationResponse();
        const orderId = response.notification.request.content.data?.orderId;
        handler(typeof orderId === 'string' ? orderId : null);
      };
      // The press that launched the app precedes every listener.
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
