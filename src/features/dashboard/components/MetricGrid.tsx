import { computePercent, type Report } from '@constancia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MetricCard } from '../../../components/MetricCard';
import { useFormatter } from '../../../i18n/useFormatter';
import { createThemedStyles } from '../../../theme/theme';
import type { TabScreenProps } from '../../../types/navigation';
import type { DashboardScope } from '../hooks/useDashboardQueries';

/** Each card opens the list that has exactly the records that it counts. */
export function MetricGrid({
  report,
  scope,
}: {
  report: Report;
  scope: DashboardScope;
}): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatNumber, formatPercent } = useFormatter();
  const styles = useStyles();
  const navigation = useNavigation<TabScreenProps<'Dashboard'>['navigation']>();
  const { delivered, total } = report.progress;
  const { zoneId } = scope;
  const zone = zoneId === undefined ? undefined : [zoneId];
  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <MetricCard
          tone="success"
          icon="checkmark-circle-outline"
          label={t('metric.delivered')}
          value={formatPercent(computePercent(delivered, total))}
          caption={t('partOfTotal', { part: formatNumber(delivered), total: formatNumber(total) })}
          onPress={() =>
            navigation.navigate('TeamOrders', {
              ...scope,
              title: t('metric.deliveredOrders'),
              statuses: ['delivered'],
            })
          }
        />
        <MetricCard
          tone="danger"
          icon="timer-outline"
          label={t('metric.overdue')}
          value={formatNumber(report.overdueCount)}
          caption={t('metric.pastDueDate')}
          onPress={() =>
            navigation.navigate('TeamOrders', {
              title: t('metric.overdueOrders'),
              zoneId,
              overdue: true,
            })
          }
        />
      </View>
      <View style={styles.row}>
        <MetricCard
          tone="warning"
          icon="navigate-outline"
          label={t('metric.outOfZone')}
          value={formatNumber(report.outOfZoneCount)}
          caption={t('metric.waitingForReview')}
          onPress={() => navigation.navigate('Review', { outOfZone: true, zone })}
        />
        <MetricCard
          tone="violet"
          icon="alert-circle-outline"
          label={t('metric.openIncidents')}
          value={formatNumber(report.openIncidentCount)}
          caption={t('metric.waitingForReview')}
          onPress={() => navigation.navigate('Review', { kind: 'incident', zone })}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  grid: { gap: 10 },
  row: { flexDirection: 'row', gap: 10 },
}));
