import { computePercent, type Report } from '@constancia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MetricCard } from '../../../components/MetricCard';
import { Notice } from '../../../components/Notice';
import { useFormatter } from '../../../i18n/useFormatter';
import { createThemedStyles } from '../../../theme/theme';
import type { TabScreenProps } from '../../../types/navigation';
import { buildFilterQuery, type DashboardScope } from '../hooks/useDashboardQueries';
import { useOpenOrderList } from '../hooks/useOpenOrderList';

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
  const { rejectedProofCount } = report;
  const reviewFilter = buildFilterQuery(scope);
  const openOrderList = useOpenOrderList(scope);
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
            openOrderList({
              title: t('metric.deliveredOrders'),
              query: { proofIssue: ['none'] },
              statuses: ['delivered'],
              dateRange: scope.dateRange,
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
            openOrderList({
              title: t('metric.overdueOrders'),
              query: { overdue: true, scope: 'all' },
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
          onPress={() => navigation.navigate('Review', { ...reviewFilter, outOfZone: true })}
        />
        <MetricCard
          tone="violet"
          icon="alert-circle-outline"
          label={t('metric.openIncidents')}
          value={formatNumber(report.openIncidentCount)}
          caption={t('metric.waitingForReview')}
          onPress={() => navigation.navigate('Review', { ...reviewFilter, kind: 'incident' })}
        />
      </View>
      {rejectedProofCount > 0 && (
        <Notice
          icon="close-circle-outline"
          title={t('metric.rejectedProof', {
            count: rejectedProofCount,
            total: formatNumber(rejectedProofCount),
          })}
          message={t('metric.rejectedProofHint', { count: rejectedProofCount })}
          action={{
            label: t('metric.viewOrders'),
            onPress: () =>
              openOrderList({
                title: t('metric.rejectedProofOrders'),
                query: { proofIssue: ['rejected'], scope: 'all' },
              }),
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  grid: { gap: 10 },
  row: { flexDirection: 'row', gap: 10 },
}));
