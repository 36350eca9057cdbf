import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { OutcomeBar } from '../../../components/charts/OutcomeBar';
import { useDayProgress } from '../../../hooks/useDayProgress';
import { useFormatter } from '../../../i18n/useFormatter';
import { createThemedStyles } from '../../../theme/theme';

export function DayProgressCard(): ReactElement | null {
  const { t } = useTranslation('orders');
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const progress = useDayProgress();
  const { total, delivered, remaining, overdue } = progress;
  if (total === 0) return null;

  return (
    <Card style={styles.card} testID="day-progress">
      <View style={styles.summary}>
        <AppText variant="small">
          <AppText variant="heading" weight="extrabold">
            {formatNumber(delivered)}
          </AppText>{' '}
          {t('progress.ofTotalDelivered', { total: formatNumber(total) })}
        </AppText>
        {remaining === 0 && (
          <AppText variant="label" color="success">
            {t('progress.finished')}
          </AppText>
        )}
        {remaining > 0 && overdue > 0 && (
          <AppText variant="footnote" color="secondary">
            {t('progress.overdue', { count: overdue, total: formatNumber(overdue) })}
          </AppText>
        )}
      </View>
      <OutcomeBar accessibilityLabel={t('progress.label')} progress={progress} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: 6, paddingTop: 10, paddingBottom: spacing.sm },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
}));
