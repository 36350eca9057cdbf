import type { DateRange, HeatMap, MapBounds, Report, ReportQuery } from '@constancia/domain';
import { addCalendarDays } from '@constancia/domain';
import { keepPreviousData } from '@tanstack/react-query';
import {
  POLL_INTERVAL_MS,
  useLiveQuery,
  usePolledQuery,
  type LiveResult,
} from '../../../hooks/useLiveQuery';
import { useUserSession } from '../../../store/UserSessionProvider';
import { buildDailySeries } from '../reportSeries';

const COMPARISON_DAY_COUNT = 6;

export interface DashboardFilter {
  zoneId?: string;
  contractorId?: string;
  courier?: { id: string; name: string };
}

export interface DashboardScope extends DashboardFilter {
  dateRange: DateRange;
}

const wrapInList = (id: string | undefined): string[] | undefined => (id ? [id] : undefined);

/** Returns the parameters that reports and reviews share. */
export function buildFilterQuery({
  zoneId,
  contractorId,
  courier,
}: DashboardFilter): Pick<ReportQuery, 'zone' | 'contractor' | 'courier'> {
  return {
    zone: wrapInList(zoneId),
    contractor: wrapInList(contractorId),
    courier: wrapInList(courier?.id),
  };
}

export function buildReportQuery(scope: DashboardScope): ReportQuery {
  return { ...scope.dateRange, ...buildFilterQuery(scope) };
}

export function useReport(scope: DashboardScope): LiveResult<Report> {
  const { supervision } = useUserSession();
  const query = buildReportQuery(scope);
  return useLiveQuery({
    queryKey: ['report', query],
    queryFn: ({ signal }) => supervision.getReport(query, signal),
  });
}

/** A period of one day is shown after the days that precede it, which late uploads can change. */
export function useDailySeries(report: Report, scope: DashboardScope): Report['deliveriesByDay'] {
  const { supervision } = useUserSession();
  const isSingleDay = report.from === report.to;
  const query = {
    ...buildFilterQuery(scope),
    from: addCalendarDays(report.from, -COMPARISON_DAY_COUNT),
    to: addCalendarDays(report.from, -1),
  };
  const { data: earlierReport } = usePolledQuery(
    {
      queryKey: ['report', query],
      queryFn: ({ signal }) => supervision.getReport(query, signal),
      enabled: isSingleDay,
    },
    POLL_INTERVAL_MS,
  );
  if (!isSingleDay || !earlierReport) return buildDailySeries(report.deliveriesByDay, report);
  return buildDailySeries([...earlierReport.deliveriesByDay, ...report.deliveriesByDay], {
    from: earlierReport.from,
    to: report.to,
  });
}

/**
 * `overview` covers every delivery, and is not refreshed while the user has moved the map.
 * Offline, a moved map falls back to it, because it is the only result that is kept.
 */
export function useHeatMap(
  scope: DashboardScope,
  visibleBounds: MapBounds | null,
): LiveResult<HeatMap> & { overview: HeatMap | undefined } {
  const { supervision } = useUserSession();
  const query = buildReportQuery(scope);
  const overview = useLiveQuery({
    queryKey: ['heat-map', query],
    queryFn: ({ signal }) => supervision.getHeatMap(query, signal),
    enabled: visibleBounds === null,
  });
  const region = useLiveQuery<HeatMap>({
    queryKey: ['heat-map', query, visibleBounds],
    queryFn: ({ signal }) => supervision.getHeatMap({ ...query, ...visibleBounds }, signal),
    enabled: visibleBounds !== null,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const fallback = { ...overview, error: region.error, retry: region.retry };
  const movedResult = region.data ? region : fallback;
  return { ...(visibleBounds === null ? overview : movedResult), overview: overview.data };
}
