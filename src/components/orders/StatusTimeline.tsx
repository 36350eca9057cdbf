import type { OrderStatus, StatusHistoryEntry, StatusHistoryEvent } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { createThemedStyles, STATUS_TONES, useTheme } from '../../theme/theme';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Typography } from '../Typography';

const ICONS: Record<OrderStatus | Exclude<StatusHistoryEvent, 'status_changed'>, IconName> = {
  assigned: 'person',
  reassigned: 'swap-horizontal',
  reopened: 'refresh',
  cancelled: 'ban',
  restored: 'refresh',
  returned_to_pending: 'time',
  pending: 'time',
  en_route: 'navigate',
  delivered: 'checkmark',
  rejected: 'close',
  rescheduled: 'calendar',
};

interface StatusTimelineProps {
  /** Oldest first, as the server sends them. */
  entries: readonly StatusHistoryEntry[];
  currentUserId: string;
}

export function StatusTimeline({ entries, currentUserId }: StatusTimelineProps): ReactElement {
  const { t } = useTranslation(['orders', 'common', 'team']);
  const { formatDateTime } = useFormatter();
  const { tones } = useTheme();
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <Typography role="heading" variant="button">
        {t('detail.statusHistory')}
      </Typography>
      <View role="list">
        {[...entries].reverse().map((entry, index) => {
          const { event, status, occurredAt, userId, userName } = entry;
          const { fromCourierName: from, toCourierName: to } = entry;
          const isStatusChange = event === 'status_changed';
          const tone = (isStatusChange && STATUS_TONES[status]) || 'neutral';
          const authorName = userId === currentUserId ? t('detail.you') : userName;
          return (
            <View key={index} role="listitem" accessible style={styles.entry}>
              <View style={styles.markerColumn}>
                <View style={[styles.marker, { borderColor: tones[tone].text }]}>
                  <Icon name={ICONS[isStatusChange ? status : event]} size={14} color={tone} />
                </View>
                {index < entries.length - 1 && <View style={styles.connector} />}
              </View>
              <View style={styles.text}>
                <Typography variant="small" weight="bold" color={tone}>
                  {isStatusChange ? t(`common:status.${status}`) : t(`event.${event}`)}
                </Typography>
                {from && to ? (
                  <Typography variant="small">{t('team:order.fromTo', { from, to })}</Typography>
                ) : null}
                <Typography variant="footnote" color="secondary">
                  {[formatDateTime(occurredAt), authorName].filter(Boolean).join(' · ')}
                </Typography>
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: { gap: spacing.sm, paddingBottom: spacing.xxs },
  entry: { flexDirection: 'row', gap: 10 },
  markerColumn: { alignItems: 'center' },
  marker: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  text: { flex: 1, marginTop: -spacing.xxs, paddingBottom: spacing.sm },
}));
