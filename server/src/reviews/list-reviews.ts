import {
  addCalendarDays,
  DECIDED_COUNT_DAYS,
  getVisitTime,
  type ReviewDecisionRecord,
  type ReviewFilter,
  type ReviewItem,
  type ReviewListQuery,
  type ReviewPage,
} from '@constancia/domain';
import { and, asc, desc, eq, gte, inArray, sql, type SQL } from 'drizzle-orm';
import { buildZoneCondition, canSuperviseZone, type Caller } from '../auth/caller';
import { getFirstRow, type QueryExecutor } from '../database/client';
import { buildIsoString, buildJsonObject, countWhere } from '../database/expressions';
import { auditEntries } from '../database/schema/audit';
import { orders } from '../database/schema/orders';
import { customers, users, zones } from '../database/schema/organization';
import { visits } from '../database/schema/visits';
import { createPage, decodeCursor } from '../http/cursor';
import { ProblemError } from '../http/problem';
import { buildOrderJson } from '../orders/order-expressions';
import { visitPositionSchema } from '../visits/list-history';
import { serializeVisit } from '../visits/serialize-visit';
import { buildVisitAccessCondition } from '../visits/visit-access';
import {
  ALL_REASONS,
  buildCreditCondition,
  IS_PENDING_REVIEW,
  REVIEW_CAUSE,
} from '../visits/visit-expressions';

const LIST_DEFINITIONS = {
  pending: {
    condition: IS_PENDING_REVIEW,
    timeColumn: visits.occurredAt,
    direction: asc,
    operator: sql`>`,
  },
  decided: {
    condition: sql`${visits.reviewState} in ('accepted', 'rejected')`,
    timeColumn: visits.reviewedAt,
    direction: desc,
    operator: sql`<`,
  },
};

const DECISION_JSON = buildJsonObject<ReviewDecisionRecord>({
  decision: sql`split_part(${auditEntries.action}, '.', 2)`,
  comment: sql`nullif(${auditEntries.details} ->> 'comment', '')`,
  reviewerName: users.name,
  decidedAt: buildIsoString(auditEntries.at),
});

// Literal values, so that the planner can match the partial index on decisions.
const DECISIONS_JSON = sql<ReviewDecisionRecord[]>`(
  select coalesce(json_agg(${DECISION_JSON} order by ${auditEntries.id}), '[]')
  from ${auditEntries} join ${users} on ${users.id} = ${auditEntries.userId}
  where ${auditEntries.entityId} = ${visits.id}
    and ${auditEntries.action} in ('review.accepted', 'review.rejected'))`;

export function createVisitNotFoundError(visitId: string): ProblemError {
  return new ProblemError('not_found', `No delivery or incident with visitId=${visitId}`);
}

async function selectReviewItems(
  executor: QueryExecutor,
  caller: Caller,
  today: string,
  where: SQL | undefined,
  orderBy: SQL[] = [],
): Promise<ReviewItem[]> {
  const rows = await executor
    .select({
      visit: visits,
      order: buildOrderJson(today),
      reviewerName: users.name,
      decisions: DECISIONS_JSON,
      isVerifiedPositionSource: sql<boolean>`${customers.verifiedVisitId} is not distinct from ${visits.id}`,
    })
    .from(visits)
    .innerJoin(orders, eq(orders.id, visits.orderId))
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .innerJoin(zones, eq(zones.id, orders.zoneId))
    .leftJoin(users, eq(users.id, visits.reviewedBy))
    .where(where)
    .orderBy(...orderBy);
  // An order that has left the caller's zones shows only the customer of the visit.
  for (const { order, visit } of rows) {
    if (canSuperviseZone(caller, order.zoneId)) continue;
    const { customerId, customerName: name, address, accountNumber, lat, lng } = visit.snapshot;
    order.customerId = customerId;
    order.customer = {
      name,
      address,
      accountNumber,
      lat,
      lng,
      accessNote: null,
      isPositionVerified: false,
    };
  }
  return rows.map((row) => ({
    ...row,
    visit: serializeVisit(row.visit),
    snapshot: row.visit.snapshot,
    courierName: row.visit.snapshot.courierName,
  }));
}

export async function readReviewItem(
  executor: QueryExecutor,
  caller: Caller,
  visitId: string,
  today: string,
): Promise<ReviewItem> {
  const condition = and(eq(visits.id, visitId), buildVisitAccessCondition(caller));
  const [item] = await selectReviewItems(executor, caller, today, condition);
  if (!item) throw createVisitNotFoundError(visitId);
  return item;
}

/** Applies every filter except `kind` and `zone`. */
export function buildReviewCondition(filter: ReviewFilter): SQL | undefined {
  const { reason, cause, date, outOfZone } = filter;
  return and(
    buildCreditCondition(filter),
    reason && sql`${ALL_REASONS} && ${sql.param(reason)}::text[]`,
    cause && inArray(REVIEW_CAUSE, cause),
    date === undefined ? undefined : eq(visits.businessDate, date),
    outOfZone === undefined ? undefined : eq(visits.outOfZone, outOfZone),
  );
}

export async function countVisitsByKind(
  executor: QueryExecutor,
  condition: SQL | undefined,
): Promise<ReviewPage['counts']> {
  const rows = await executor
    .select({
      delivery: countWhere(eq(visits.kind, 'delivery')),
      incident: countWhere(eq(visits.kind, 'incident')),
    })
    .from(visits)
    .where(condition);
  return getFirstRow(rows);
}

export async function listReviews(
  executor: QueryExecutor,
  caller: Caller,
  query: ReviewListQuery,
  today: string,
): Promise<ReviewPage> {
  const { condition, timeColumn, direction, operator } = LIST_DEFINITIONS[query.state];
  const position = decodeCursor(query.cursor, visitPositionSchema);
  const orderBy = [direction(timeColumn), direction(visits.id)];
  const countedCondition = and(
    condition,
    buildZoneCondition(visits.zoneId, caller, query.zone),
    buildReviewCondition(query),
    query.state === 'decided'
      ? gte(timeColumn, addCalendarDays(today, -DECIDED_COUNT_DAYS))
      : undefined,
  );
  // An index is ordered by time only within one zone, so each zone contributes a page of its own.
  const zonePage = executor
    .select({ id: visits.id, time: timeColumn })
    .from(visits)
    .where(
      and(
        eq(visits.zoneId, zones.id),
        condition,
        buildReviewCondition(query),
        query.kind && eq(visits.kind, query.kind),
        position && sql`(${timeColumn}, ${visits.id}) ${operator} (${position[0]}, ${position[1]})`,
      ),
    )
    .orderBy(...orderBy)
    .limit(query.limit + 1)
    .as('zone_page');
  const pageIds = executor
    .select({ id: zonePage.id })
    .from(zones)
    .crossJoinLateral(zonePage)
    .where(buildZoneCondition(zones.id, caller, query.zone))
    .orderBy(direction(zonePage.time), direction(zonePage.id))
    .limit(query.limit + 1);

  const [items, counts] = await Promise.all([
    selectReviewItems(executor, caller, today, inArray(visits.id, pageIds), orderBy),
    countVisitsByKind(executor, countedCondition),
  ]);
  const page = createPage(items, query.limit, {
    getItem: (item) => item,
    getPosition: ({ visit }) => [
      query.state === 'pending' ? getVisitTime(visit) : visit.reviewedAt,
      visit.id,
    ],
  });
  return { ...page, counts };
}
