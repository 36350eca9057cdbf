import { computeProductivity } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { SkeletonList } from '../../../components/Skeleton';
import { TabScreenLayout } from '../../../components/TabScreenLayout';
import { useVisitQuery } from '../../../hooks/useVisitQuery';
import { useFormatter } from '../../../i18n/useFormatter';
import { useProfile, useSyncStatus } from '../../../store/sessionHooks';
import { GoalCard } from '../components/GoalCard';
import { TodayMetrics } from '../components/TodayMetrics';
import { WeekChartCard } from '../components/WeekChartCard';

export function ProductivityScreen(): ReactElement {
  const { t } = useTranslation(['productivity', 'common']);
  const { today, formatLongDate } = useFormatter();
  const { dailyGoal } = useProfile();
  const firstDownload = useSyncStatus((status) => status.firstDownload);
  const {
    data: days,
    isError,
    refetch,
  } = useVisitQuery(['dailyOutcomes', today], (history) => history.listDailyOutcomes(today));

  function renderContent(): ReactElement {
    if (isError) {
      const action = { label: t('common:actions.retry'), onPress: refetch };
      return (
        <EmptyState
          icon="stats-chart-outline"
          tone="danger"
          title={t('loadFailed')}
          action={action}
        />
      );
    }
    const counts = days?.at(-1);
    if (!days || !counts) return <SkeletonList rowCount={4} />;

    const { efficiencyPercent, goalPercent } = computeProductivity(counts, dailyGoal);
    return (
      <>
        {firstDownload === 'loading' && (
          <Notice tone="info" icon="cloud-download-outline" message={t('downloading')} />
        )}
        {firstDownload === 'failed' && (
          <Notice icon="cloud-offline-outline" message={t('notDownloaded')} />
        )}
        <GoalCard
          deliveredCount={counts.delivered}
          dailyGoal={dailyGoal}
          goalPercent={goalPercent}
        />
        <TodayMetrics counts={counts} efficiencyPercent={efficiencyPercent} />
        <WeekChartCard days={days} dailyGoal={dailyGoal} />
      </>
    );
  }

  return (
    <TabScreenLayout title={t('common:tabs.productivity')} subtitle={formatLongDate(today)}>
      {renderContent()}
    </TabScreenLayout>
  );
}
