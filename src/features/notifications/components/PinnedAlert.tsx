import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { MessageCard } from '../../../components/MessageCard';
import { Typography } from '../../../components/Typography';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useFormatter } from '../../../i18n/useFormatter';
import { useNotifications } from '../../../store/sessionHooks';
import { useUserSession } from '../../../store/UserSessionProvider';
import { createThemedStyles } from '../../../theme/theme';
import { getNotificationText, needsAcknowledgement } from '../notificationText';

/** Shows the oldest unread alert, so that a new one never replaces the one being read. */
export function PinnedAlert(): ReactElement | null {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const { language, formatDateTime } = useFormatter();
  const { sync } = useUserSession();
  const showErrorToast = useErrorToast();
  const alerts = useNotifications().filter(needsAcknowledgement);
  const alert = alerts.at(-1);
  const text = alert && getNotificationText(alert, language);
  useAnnouncement(text && `${text.title}. ${text.body}`);
  if (!alert || !text) return null;

  return (
    <MessageCard
      testID="pinned-alert"
      tone="warning"
      icon="megaphone"
      title={text.title}
      message={text.body}
      footer={
        <View style={styles.footer}>
          <Typography variant="caption" color="secondary" style={styles.details}>
            {formatDateTime(alert.receivedAt)}
            {alerts.length > 1 && `\n${t('moreAlerts', { count: alerts.length - 1 })}`}
          </Typography>
          <Button
            compact
            variant="outlined"
            label={t('acknowledge')}
            style={styles.button}
            onPress={() => void sync.markNotificationsRead([alert.id]).catch(showErrorToast)}
          />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingLeft: 36 },
  details: { flex: 1 },
  button: { paddingHorizontal: spacing.md },
}));
