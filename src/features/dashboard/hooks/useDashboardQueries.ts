import type { DateRange, HeatMap, MapBounds, Report, ReportQuery } from '@constancia/domain';
import { addCalendarDays } from '@constancia/domain';
import { keepPreviousData } from '@tanstack/react-query';
import { useLiveQuery, type LiveResult } from '../../../hooks/useLiveQuery';
import { useUserSession } from '../../../store/UserSessionProvider';
import { buildDailySeries } from '../reportSeries';

const COMPARISON_DAY_COUNT = 6;
// Past days change only through late uploads, so they are not requested again on every event.
const COMPARISON_REFRESH_INTERVAL_MS = 60_000;

export interface DashboardScope {
  dateRange: DateRange;
  zoneId: string | undefined;
}

function buildReportQuery({ dateRange, zoneId }: DashboardScope): ReportQuery {
  return { ...dateRange, zone: zoneId === undefined ? undefined : [zoneId] };
}

export function useReport(scope: DashboardScope): LiveResult<Report> {
  const { supervision } = useUserSession();
  const query = buildReportQuery(scope);
  return useLiveQuery({ queryKey: ['report', query], queryFn: () => supervision.getReport(query) });
}

/** A period of one day is shown after the days that precede it, for comparison. */
export function useDailySeries(report: Report, scope: DashboardScope): Report['deliveriesByDay'] {
  const { supervision } = useUserSession();
  const isSingleDay = report.from === report.to;
  const query = {
    ...buildReportQuery(scope),
    from: addCalendarDays(report.from, -COMPARISON_DAY_COUNT),
    to: addCalendarDays(report.from, -1),
  };
  const { data: earlierReport } = useLiveQuery<Report>({
    queryKey: ['report', query],
    queryFn: () => supervision.getReport(query),
    enabled: ({ state }) =>
      isSingleDay && Date.now() - state.dataUpdatedAt > COMPARISON_REFRESH_INTERVAL_MS,
  });
  if (!isSingleDay || !earlierReport) return buildDailySeries(report.deliveriesByDay, report);
  return buildDailySeries([...earlierReport.deliveriesByDay, ...report.deliveriesByDay], {
    from: earlierReport.from,
    to: report.to,
  });
}

/** Offline, a moved map falls back to the overview, which is the only result that is kept. */
export function useHeatMap(
  scope: DashboardScope,
  visibleBounds: MapBounds | null,
): LiveResult<HeatMap> {
  const { supervision } = useUserSession();
  const query = buildReportQuery(scope);
  const overview = useLiveQuery({
    queryKey: ['heat-map', query],
    queryFn: () => supervision.getHeatMap(query),
    enabled: visibleBounds === null,
  });
  const region = useLiveQuery<HeatMap>({
    queryKey: ['heat-map', query, visibleBounds],
    queryFn: () => supervision.getHeatMap({ ...query, ...visibleBounds }),
    enabled: visibleBounds !== null,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  if (visibleBounds === null) return overview;
  return region.data ? region : { ...overview, error: region.error, retry: region.retry };
}
