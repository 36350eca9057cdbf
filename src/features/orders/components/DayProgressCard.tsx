import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { OutcomeBar } from '../../../components/charts/OutcomeBar';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { useDayProgress } from '../../../hooks/useDayProgress';
import { useFormatter } from '../../../i18n/useFormatter';
import type { LocalOrder } from '../../../services/orders/localOrder';
import { groupIntoStops } from '../../../services/orders/routeStops';
import { createThemedStyles } from '../../../theme/theme';

const NOTED_FIELDS = ['overdue', 'inReview', 'proofRejected'] as const;

export interface DayProgressCardProps {
  skippedOrders: LocalOrder[];
  isSkippedOnly: boolean;
  onSkippedOnlyChange: (isSkippedOnly: boolean) => void;
}

export function DayProgressCard({
  skippedOrders,
  isSkippedOnly,
  onSkippedOnlyChange,
}: DayProgressCardProps): ReactElement | null {
  const { t } = useTranslation('orders');
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const progress = useDayProgress();
  const { total, delivered, remaining } = progress;
  if (total === 0) return null;
  const formatCount = (key: (typeof NOTED_FIELDS)[number] | 'skipped', count: number): string =>
    t(`progress.${key}`, { count, total: formatNumber(count) });
  const notes = NOTED_FIELDS.filter((field) => progress[field] > 0).map((field) =>
    formatCount(field, progress[field]),
  );

  return (
    <Card padded={false} testID="day-progress">
      <View style={styles.content}>
        <View style={styles.summary}>
          <Typography variant="small">
            <Typography variant="heading" weight="extrabold">
              {formatNumber(delivered)}
            </Typography>{' '}
            {t('progress.ofTotalDelivered', { total: formatNumber(total) })}
          </Typography>
          {remaining === 0 && (
            <Typography variant="label" color="success">
              {t('progress.finished')}
            </Typography>
          )}
          {notes.length > 0 && (
            <Typography variant="footnote" color="secondary">
              {notes.join(' · ')}
            </Typography>
          )}
        </View>
        <OutcomeBar accessibilityLabel={t('progress.label')} progress={progress} />
      </View>
      {skippedOrders.length > 0 && !isSkippedOnly && (
        <Touchable onPress={() => onSkippedOnlyChange(true)} style={styles.skipped}>
          <Icon name="footsteps-outline" size={18} color="warning" />
          <Typography variant="label" weight="bold" color="warning" style={styles.skippedText}>
            {formatCount('skipped', groupIntoStops(skippedOrders).length)}
          </Typography>
          <Icon name="chevron-forward" size={16} color="warning" />
        </Touchable>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing, tones }) => ({
  content: { gap: 6, paddingHorizontal: 14, paddingTop: 10, paddingBottom: spacing.sm },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  skipped: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    backgroundColor: tones.warning.fill,
  },
  skippedText: { flex: 1 },
}));
