import { INCIDENT_OUTCOMES, type OutcomeCounts } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MetricCard } from '../../../components/MetricCard';
import { useDayProgress } from '../../../hooks/useDayProgress';
import { useFormatter } from '../../../i18n/useFormatter';
import { createThemedStyles } from '../../../theme/theme';

interface TodayMetricsProps {
  counts: OutcomeCounts;
  efficiencyPercent: number | null;
}

export function TodayMetrics({ counts, efficiencyPercent }: TodayMetricsProps): ReactElement {
  const { t } = useTranslation(['productivity', 'orders']);
  const { formatNumber, formatPercent } = useFormatter();
  const styles = useStyles();
  const { remaining, overdue } = useDayProgress();
  const incidentCount = counts.rejected + counts.rescheduled;
  const visitCount = counts.delivered + incidentCount;
  const getCountValues = (count: number): { count: number; total: string } => ({
    count,
    total: formatNumber(count),
  });
  const incidentCaption = INCIDENT_OUTCOMES.filter((outcome) => counts[outcome] > 0)
    .map((outcome) => t(`incidents.${outcome}`, getCountValues(counts[outcome])))
    .join(' · ');

  return (
    <>
      <View style={styles.row}>
        <MetricCard
          tone="success"
          icon="checkmark-circle-outline"
          label={t('completed.label')}
          value={formatNumber(counts.delivered)}
          caption={t('completed.caption')}
        />
        <MetricCard
          tone="warning"
          icon="hourglass-outline"
          label={t('pending.label')}
          value={formatNumber(remaining)}
          caption={
            overdue > 0
              ? t('orders:progress.overdue', getCountValues(overdue))
              : t('pending.caption')
          }
        />
      </View>
      <View style={styles.row}>
        <MetricCard
          tone="info"
          icon="flash-outline"
          label={t('efficiency.label')}
          value={formatPercent(efficiencyPercent)}
          caption={
            visitCount > 0
              ? t('efficiency.caption', {
                  ...getCountValues(visitCount),
                  delivered: formatNumber(counts.delivered),
                })
              : t('efficiency.none')
          }
        />
        <MetricCard
          tone="danger"
          icon="alert-circle-outline"
          label={t('incidents.label')}
          value={formatNumber(incidentCount)}
          caption={incidentCaption || t('incidents.none')}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
}));
