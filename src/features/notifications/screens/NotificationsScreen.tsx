import type { Notification } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { SectionLabel } from '../../../components/SectionLabel';
import { StackScreenLayout } from '../../../components/StackScreenLayout';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useNotifications, useProfile } from '../../../store/sessionHooks';
import { useUserSession } from '../../../store/UserSessionProvider';
import { createThemedStyles } from '../../../theme/theme';
import type { StackScreenProps } from '../../../types/navigation';
import { NotificationCard } from '../components/NotificationCard';
import { canOpenOrder } from '../notificationTarget';

export function NotificationsScreen({
  navigation,
}: StackScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const session = useUserSession();
  const { role } = useProfile();
  const { orderById } = useStore(session.stores.orders);
  const showErrorToast = useErrorToast();
  const notifications = useNotifications();
  const unreadIds = notifications.filter(({ read }) => !read).map(({ id }) => id);

  function markAsRead(notificationIds: string[]): void {
    session.sync.markNotificationsRead(notificationIds).catch(showErrorToast);
  }

  function renderNotification({ item }: { item: Notification }): ReactElement {
    const { id, orderId, read } = item;
    const opensOrder = canOpenOrder(orderId, role, orderById);
    const handlePress = (): void => {
      markAsRead([id]);
      if (opensOrder) navigation.navigate('OrderDetail', { orderId });
    };
    return (
      <NotificationCard
        notification={item}
        opensOrder={opensOrder}
        onPress={opensOrder || !read ? handlePress : undefined}
      />
    );
  }

  if (notifications.length === 0) {
    return (
      <StackScreenLayout title={t('title')}>
        <EmptyState
          icon="notifications-outline"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        />
      </StackScreenLayout>
    );
  }
  return (
    <StackScreenLayout title={t('title')} scrollable={false}>
      <CardList
        data={notifications}
        keyExtractor={({ id }) => id}
        renderItem={renderNotification}
        ListHeaderComponent={
          unreadIds.length === 0 ? (
            <SectionLabel label={t('allRead')} style={styles.header} />
          ) : (
            <SectionLabel
              label={t('unreadCount', { count: unreadIds.length })}
              action={{ label: t('markAllRead'), onPress: () => markAsRead(unreadIds) }}
              style={styles.header}
            />
          )
        }
      />
    </StackScreenLayout>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { paddingVertical: spacing.sm },
}));
