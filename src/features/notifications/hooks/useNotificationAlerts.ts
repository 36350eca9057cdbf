import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLanguage } from '../../../i18n/i18n';
import { runInBackground } from '../../../services/tasks/failureLog';
import { usePlatform } from '../../../store/PlatformContext';
import { useSyncEvent } from '../../../store/sessionHooks';
import { displayToast } from '../../../store/toast';
import { useUserSession } from '../../../store/UserSessionProvider';
import { canOpenOrder } from '../notificationTarget';
import { getNotificationText, needsAcknowledgement } from '../notificationText';

const TOAST_DURATION_MS = 6000;

/** Shows each new notification: as a toast in the foreground, and through the system otherwise. */
export function useNotificationAlerts(): void {
  const { t } = useTranslation('notifications');
  const language = useLanguage();
  const { appLifecycle, localNotifications } = usePlatform();
  const session = useUserSession();
  const navigation = useNavigation();
  const playFeedback = useFeedback();
  const showErrorToast = useErrorToast();

  function openOrderOrInbox(orderId: string | null): void {
    const { notifications, orders, profile } = session.stores;
    if (!canOpenOrder(orderId, profile.getState().role, orders.getState().orderById)) {
      navigation.navigate('Notifications');
      return;
    }
    const orderNotifications = notifications
      .getState()
      .filter((notification) => notification.orderId === orderId);
    session.sync
      .markNotificationsRead(orderNotifications.map(({ id }) => id))
      .catch(showErrorToast);
    navigation.navigate('OrderDetail', { orderId });
  }

  // A change of language must not ask for the permission again.
  const requestPermission = useEffectEvent(() =>
    localNotifications.requestPermission(t('channelName')),
  );
  useEffect(() => runInBackground(requestPermission()), []);

  const handlePress = useEffectEvent(openOrderOrInbox);
  useEffect(
    () => localNotifications.onNotificationPress((orderId) => handlePress(orderId)),
    [localNotifications],
  );

  useSyncEvent((event) => {
    if (event.type !== 'notification_received') return;
    const { id, orderId } = event.notification;
    const { type, title, body } = getNotificationText(event.notification, language);
    if (!appLifecycle.isForeground()) {
      runInBackground(localNotifications.scheduleNotification({ id, title, body, orderId }));
      return;
    }
    playFeedback('warning');
    if (needsAcknowledgement(event.notification)) return;
    displayToast({
      tone: type === 'alert' ? 'warning' : 'info',
      title,
      message: body,
      durationMs: TOAST_DURATION_MS,
      onPress: () => openOrderOrInbox(orderId),
    });
  });
}
