import { getZonedTime, type Report } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../../components/charts/BarChart';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatter } from '../../../i18n/useFormatter';
import { useProfile } from '../../../store/sessionHooks';
import { useDailySeries, type DashboardScope } from '../hooks/useDashboardQueries';
import { buildHourlySeries } from '../reportSeries';
import { ReportCard } from './ReportCard';

const CLOCK_INTERVAL_MS = 60_000;
const DAYS_PER_WEEK = 7;

export function DeliveryCharts({
  report,
  scope,
}: {
  report: Report;
  scope: DashboardScope;
}): ReactElement {
  const { t } = useTranslation('dashboard');
  const { today, formatDate, formatDay, formatLongDate, formatNumber, formatWeekday } =
    useFormatter();
  const now = getZonedTime(useCurrentTime(CLOCK_INTERVAL_MS), useProfile().businessTimeZone);
  const hours = buildHourlySeries(report.deliveriesByHour);
  const days = useDailySeries(report, scope);
  const currentHourIndex = hours.findIndex(
    ({ hour }) => report.from === today && hour === now.hour,
  );
  const formatCount = (count: number): string =>
    t('deliveryCount', { count, total: formatNumber(count) });

  function formatDayLabel(date: string): string {
    if (date === today) return formatDay(date);
    return days.length > DAYS_PER_WEEK ? formatDate(date) : formatWeekday(date);
  }

  return (
    <>
      <ReportCard
        title={t('perHour')}
        isEmpty={hours.length === 0}
        emptyMessage={t('noDeliveries')}
      >
        <BarChart
          plotHeight={76}
          highlightedIndex={currentHourIndex === -1 ? undefined : currentHourIndex}
          bars={hours.map(({ hour, count }) => ({
            label: `${hour}:00`,
            value: count,
            accessibilityLabel: `${hour}:00, ${formatCount(count)}`,
          }))}
        />
      </ReportCard>
      <ReportCard
        title={t('perDay')}
        isEmpty={days.every(({ count }) => count === 0)}
        emptyMessage={t('noDeliveries')}
      >
        <BarChart
          plotHeight={96}
          highlightedIndex={days.length - 1}
          bars={days.map(({ date, count }) => ({
            label: formatDayLabel(date),
            value: count,
            accessibilityLabel: `${formatLongDate(date)}, ${formatCount(count)}`,
          }))}
        />
      </ReportCard>
    </>
  );
}
