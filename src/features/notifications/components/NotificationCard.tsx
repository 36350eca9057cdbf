import type { Notification, NotificationType } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import type { IconName } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ToneName } from '../../../theme/colors';
import { createThemedStyles } from '../../../theme/theme';
import { getNotificationText } from '../notificationText';

const TYPE_ICONS: Record<NotificationType, { icon: IconName; tone: ToneName }> = {
  assignment: { icon: 'receipt-outline', tone: 'info' },
  priority_change: { icon: 'flag-outline', tone: 'violet' },
  alert: { icon: 'megaphone-outline', tone: 'warning' },
};

const UNKNOWN_TYPE_ICON = { icon: 'notifications-outline', tone: 'neutral' } as const;

interface NotificationCardProps {
  notification: Notification;
  onPress?: () => void;
  opensOrder: boolean;
}

export function NotificationCard({
  notification,
  onPress,
  opensOrder,
}: NotificationCardProps): ReactElement {
  const { t } = useTranslation('notifications');
  const { language, formatDateTime } = useFormatter();
  const styles = useStyles();
  const { read, receivedAt } = notification;
  const { type, title, body } = getNotificationText(notification, language);
  return (
    <Card
      testID="notification-card"
      onPress={onPress}
      style={[styles.card, !read && styles.unreadCard]}
    >
      <IconCircle {...(TYPE_ICONS[type] ?? UNKNOWN_TYPE_ICON)} size={40} />
      <View style={styles.text}>
        <Typography variant="cardTitle" weight={read ? 'semibold' : 'extrabold'}>
          {title}
        </Typography>
        <Typography variant="small">{body}</Typography>
        <Typography variant="caption" color="secondary" style={styles.footer}>
          {formatDateTime(receivedAt)}
          {!read && (
            <Typography variant="caption" weight="bold" color="accent">
              {`  ${t('unread')}`}
            </Typography>
          )}
        </Typography>
      </View>
      {opensOrder && (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={18} color="secondary" />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: { flexDirection: 'row', gap: spacing.sm, marginBottom: 10 },
  unreadCard: { borderColor: colors.accent },
  text: { flex: 1, gap: 2 },
  footer: { marginTop: spacing.xxs },
  chevron: { alignSelf: 'center' },
}));
