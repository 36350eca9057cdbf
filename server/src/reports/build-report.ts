import {
  sumDeliveries,
  type IncidentReason,
  type Report,
  type ReportQuery,
} from '@constancia/domain';
import { and, count, desc, eq, sql } from 'drizzle-orm';
import { buildZoneCondition, type Caller } from '../auth/caller';
import { getFirstRow, type QueryExecutor } from '../database/client';
import { countWhere } from '../database/expressions';
import { orders } from '../database/schema/orders';
import { zones } from '../database/schema/organization';
import { visits } from '../database/schema/visits';
import { buildOverdueCondition } from '../orders/order-expressions';
import {
  IS_COUNTED_DELIVERY,
  IS_COUNTED_VISIT,
  IS_PENDING_REVIEW,
} from '../visits/visit-expressions';
import { countProgress } from './progress';
import { resolveReportScope, type ReportScope } from './report-scope';

type BacklogCounts = Pick<
  Report,
  'overdueCount' | 'rejectedProofCount' | 'outOfZoneCount' | 'openIncidentCount'
>;

async function countBacklog(
  executor: QueryExecutor,
  { orderCondition, visitCondition }: ReportScope,
  today: string,
): Promise<BacklogCounts> {
  const [overdueCount, rejectedProofCount, reviewCounts] = await Promise.all([
    executor.$count(orders, and(orderCondition, buildOverdueCondition(today))),
    executor.$count(orders, and(orderCondition, sql`${orders.proofIssue} = 'rejected'`)),
    executor
      .select({
        outOfZoneCount: countWhere(visits.outOfZone),
        openIncidentCount: countWhere(eq(visits.kind, 'incident')),
      })
      .from(visits)
      .where(and(visitCondition, IS_PENDING_REVIEW)),
  ]);
  return { overdueCount, rejectedProofCount, ...getFirstRow(reviewCounts) };
}

export async function buildReport(
  executor: QueryExecutor,
  caller: Caller,
  query: ReportQuery,
  today: string,
): Promise<Report> {
  const scope = resolveReportScope(caller, query, today);
  const { period, orderCondition, periodVisitCondition } = scope;
  const { businessDate: date, businessHour: hour, onTime } = visits;

  const [progress, backlogCounts, deliveryGroups, incidentsByReason, zoneRows] = await Promise.all([
    countProgress(executor, { groupBy: 'zoneId', orderCondition, period, today }),
    countBacklog(executor, scope, today),
    executor
      .select({ date, hour, onTime, count: count() })
      .from(visits)
      .where(and(periodVisitCondition, IS_COUNTED_DELIVERY))
      .groupBy(date, hour, onTime),
    executor
      .select({ reason: sql<IncidentReason>`${visits.reason}`, count: count() })
      .from(visits)
      .where(and(periodVisitCondition, IS_COUNTED_VISIT, sql`${visits.kind} = 'incident'`))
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
    zones: zoneRows.map((zone) => ({ ...zone, progress: progress.getGroupProgress(zone.id) })),
    ...backlogCounts,
    ...sumDeliveries(deliveryGroups),
    incidentsByReason,
  };
}
