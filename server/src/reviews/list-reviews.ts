import {
  getVisitTime,
  type ReviewItem,
  type ReviewListQuery,
  type ReviewPage,
} from '@constancia/domain';
import { and, asc, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { buildZoneCondition, type Caller } from '../auth/caller';
import { getFirstRow, type QueryExecutor } from '../database/client';
import { countWhere } from '../database/expressions';
import { orders } from '../database/schema/orders';
import { customers, users, zones } from '../database/schema/organization';
import { visits } from '../database/schema/visits';
import { createPage, decodeCursor } from '../http/cursor';
import { ProblemError } from '../http/problem';
import { buildOrderJson } from '../orders/order-expressions';
import { visitPositionSchema } from '../visits/list-history';
import { serializeVisit } from '../visits/serialize-visit';
import { buildVisitAccessCondition } from '../visits/visit-access';

// Literal values, so that the planner can match the partial indexes.
export const IS_PENDING_REVIEW = sql`${visits.reviewState} = 'pending'`;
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

const reviewers = alias(users, 'reviewers');

export function createVisitNotFoundError(visitId: string): ProblemError {
  return new ProblemError('not_found', `No delivery or incident with visitId=${visitId}`);
}

async function selectReviewItems(
  executor: QueryExecutor,
  today: string,
  where: SQL | undefined,
  orderBy: SQL[] = [],
): Promise<ReviewItem[]> {
  const rows = await executor
    .select({
      visit: visits,
      order: buildOrderJson(today),
      courierName: users.name,
      reviewerName: reviewers.name,
      isVerifiedPositionSource: sql<boolean>`${customers.verifiedVisitId} is not distinct from ${visits.id}`,
    })
    .from(visits)
    .innerJoin(orders, eq(orders.id, visits.orderId))
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .innerJoin(zones, eq(zones.id, orders.zoneId))
    .innerJoin(users, eq(users.id, visits.courierId))
    .leftJoin(reviewers, eq(reviewers.id, visits.reviewedBy))
    .where(where)
    .orderBy(...orderBy);
  return rows.map((row) => ({
    ...row,
    visit: serializeVisit(row.visit),
    snapshot: row.visit.snapshot,
    decisions: [],
  }));
}

export async function readReviewItem(
  executor: QueryExecutor,
  caller: Caller,
  visitId: string,
  today: string,
): Promise<ReviewItem> {
  const condition = and(eq(visits.id, visitId), buildVisitAccessCondition(caller));
  const [item] = await selectReviewItems(executor, today, condition);
  if (!item) throw createVisitNotFoundError(visitId);
  return item;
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
    query.courier && inArray(visits.courierId, query.courier),
    query.reason &&
      sql`array_append(${visits.reviewReasons}, ${visits.reason}) && ${sql.param(query.reason)}::text[]`,
    query.outOfZone === undefined ? undefined : eq(visits.outOfZone, query.outOfZone),
  );
  const pageIds = executor
    .select({ id: visits.id })
    .from(visits)
    .where(
      and(
        countedCondition,
        query.kind && eq(visits.kind, query.kind),
        position && sql`(${timeColumn}, ${visits.id}) ${operator} (${position[0]}, ${position[1]})`,
      ),
    )
    .orderBy(...orderBy)
    .limit(query.limit + 1);

  const [items, countRows] = await Promise.all([
    selectReviewItems(executor, today, inArray(visits.id, pageIds), orderBy),
    executor
      .select({
        delivery: countWhere(eq(visits.kind, 'delivery')),
        incident: countWhere(eq(visits.kind, 'incident')),
      })
      .from(visits)
      .where(countedCondition),
  ]);
  const page = createPage(items, query.limit, {
    getItem: (item) => item,
    getPosition: ({ visit }) => [
      query.state === 'pending' ? getVisitTime(visit) : visit.reviewedAt,
      visit.id,
    ],
  });
  return { ...page, counts: getFirstRow(countRows) };
}
