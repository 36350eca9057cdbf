import type { IncidentReason, Report, ReportQuery } from '@constancia/domain';
import { and, count, desc, eq, sql } from 'drizzle-orm';
import { buildZoneCondition, type Caller } from '../auth/caller';
import { getFirstRow, type QueryExecutor } from '../database/client';
import { countWhere } from '../database/expressions';
import { orders } from '../database/schema/orders';
import { zones } from '../database/schema/organization';
import { visits } from '../database/schema/visits';
import { buildOverdueCondition } from '../orders/order-expressions';
import { IS_COUNTED_DELIVERY, IS_PENDING_REVIEW } from '../visits/visit-expressions';
import { countProgress } from './progress';
import { resolveReportScope } from './report-scope';

function sumByKey<Key>(pairs: [Key, number][]): [Key, number][] {
  const totals = new Map<Key, number>();
  for (const [key, value] of pairs) totals.set(key, (totals.get(key) ?? 0) + value);
  return [...totals].sort(([left], [right]) => (left < right ? -1 : 1));
}

export async function buildReport(
  executor: QueryExecutor,
  caller: Caller,
  query: ReportQuery,
  today: string,
): Promise<Report> {
  const scope = resolveReportScope(caller, query, today);
  const { period, orderCondition, visitCondition, periodVisitCondition } = scope;

  const [
    progress,
    deliveryGroups,
    overdueCount,
    rejectedProofCount,
    reviewCounts,
    incidentsByReason,
    zoneRows,
  ] = await Promise.all([
    countProgress(executor, { groupBy: 'zoneId', orderCondition, period, today }),
    executor
      .select({
        date: visits.businessDate,
        hour: visits.businessHour,
        deliveryCount: count(),
        onTimeCount: countWhere(visits.onTime),
      })
      .from(visits)
      .where(and(periodVisitCondition, IS_COUNTED_DELIVERY))
      .groupBy(visits.businessDate, visits.businessHour),
    executor.$count(orders, and(orderCondition, buildOverdueCondition(today))),
    executor.$count(orders, and(orderCondition, sql`${orders.proofIssue} = 'rejected'`)),
    executor
      .select({
        outOfZoneCount: countWhere(visits.outOfZone),
        openIncidentCount: countWhere(eq(visits.kind, 'incident')),
      })
      .from(visits)
      .where(and(visitCondition, IS_PENDING_REVIEW)),
    executor
      .select({ reason: sql<IncidentReason>`${visits.reason}`, count: count() })
      .from(visits)
      .where(and(periodVisitCondition, sql`${visits.kind} = 'incident'`))
      .groupBy(visits.reason)
      .orderBy(desc(count()), visits.reason),
    executor
      .select({ id: zones.id, name: zones.name })
      .from(zones)
      .where(buildZoneCondition(zones.id, caller, query.zone))
      .orderBy(zones.name),
  ]);

  return {
    ...period,
    progress: progress.overall,
    zones: zoneRows.map((zone) => ({
      ...zone,
      progress: progress.getGroupProgress(zone.id),
    })),
    overdueCount,
    rejectedProofCount,
    ...getFirstRow(reviewCounts),
    deliveryCount: deliveryGroups.reduce((total, group) => total + group.deliveryCount, 0),
    onTimeCount: deliveryGroups.reduce((total, group) => total + group.onTimeCount, 0),
    deliveriesByHour: sumByKey(
      deliveryGroups.map((group) => [group.hour, group.deliveryCount]),
    ).map(([hour, count]) => ({ hour, count })),
    deliveriesByDay: sumByKey(deliveryGroups.map((group) => [group.date, group.deliveryCount])).map(
      ([date, count]) => ({ date, count }),
    ),
    incidentsByReason,
  };
}
