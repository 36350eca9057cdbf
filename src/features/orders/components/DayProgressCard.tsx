import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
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
        {remaining > 0 && overdue > 0 && (
          <Typography variant="footnote" color="secondary">
            {t('progress.overdue', { count: overdue, total: formatNumber(overdue) })}
          </Typography>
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
