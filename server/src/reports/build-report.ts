import type { IncidentReason, Report, ReportQuery } from '@constancia/domain';
import { and, between, count, desc, eq, sql } from 'drizzle-orm';
import { buildZoneCondition, type Caller } from '../auth/caller';
import { getFirstRow, type QueryExecutor } from '../database/client';
import { countWhere } from '../database/expressions';
import { orders } from '../database/schema/orders';
import { zones } from '../database/schema/organization';
import { visits } from '../database/schema/visits';
import { buildOverdueCondition } from '../orders/order-expressions';
import { IS_PENDING_REVIEW } from '../reviews/list-reviews';
import { countProgress, EMPTY_PROGRESS } from './progress';
import { resolveReportPeriod } from './report-period';

export const IS_APPLIED_DELIVERY = sql`${visits.outcomeState} = 'applied' and ${visits.outcome} = 'delivered'`;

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
  const period = resolveReportPeriod(query, today);
  const orderZoneCondition = buildZoneCondition(orders.zoneId, caller, query.zone);
  const visitZoneCondition = buildZoneCondition(visits.zoneId, caller, query.zone);
  const visitPeriodCondition = and(
    visitZoneCondition,
    between(visits.businessDate, period.from, period.to),
  );

  const [progress, deliveryGroups, overdueCount, reviewCounts, incidentsByReason, zoneRows] =
    await Promise.all([
      countProgress(executor, {
        groupBy: 'zoneId',
        zoneCondition: orderZoneCondition,
        period,
        today,
      }),
      executor
        .select({
          date: visits.businessDate,
          hour: visits.businessHour,
          deliveryCount: count(),
          onTimeCount: countWhere(visits.onTime),
        })
        .from(visits)
        .where(and(visitPeriodCondition, IS_APPLIED_DELIVERY))
        .groupBy(visits.businessDate, visits.businessHour),
      executor.$count(orders, and(orderZoneCondition, buildOverdueCondition(today))),
      executor
        .select({
          outOfZoneCount: countWhere(visits.outOfZone),
          openIncidentCount: countWhere(eq(visits.kind, 'incident')),
        })
        .from(visits)
        .where(and(visitZoneCondition, IS_PENDING_REVIEW)),
      executor
        .select({ reason: sql<IncidentReason>`${visits.reason}`, count: count() })
        .from(visits)
        .where(and(visitPeriodCondition, sql`${visits.kind} = 'incident'`))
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
      progress: progress.byGroupId.get(zone.id) ?? EMPTY_PROGRESS,
    })),
    overdueCount,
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
