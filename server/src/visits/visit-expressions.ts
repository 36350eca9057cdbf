import {
  addCalendarDays,
  REVIEW_CAUSES,
  type ReportQuery,
  type ReviewCause,
  type VisitSnapshot,
} from '@constancia/domain';
import { and, between, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { visits } from '../database/schema/visits';

// Literal values, so that the planner can match the partial indexes.
export const IS_PENDING_REVIEW = sql`${visits.reviewState} = 'pending'`;
/** The SQL form of `isVisitCounted`. A rejected delivery is never stored as applied. */
export const IS_COUNTED_VISIT = sql`${visits.outcomeState} = 'applied'`;
export const IS_COUNTED_DELIVERY = sql`(${IS_COUNTED_VISIT} and ${visits.outcome} = 'delivered')`;

/** The negation of `isOrderHiddenFromCourier`, in SQL. */
export const IS_SNAPSHOT_VISIBLE_TO_COURIER = sql<boolean>`(${visits.reviewState} = 'accepted'
  or 'assignment_unknown' <> all(${visits.reviewReasons}))`;

/** The review reasons, followed by an incident's own reason. */
export const ALL_REASONS = sql`array_append(${visits.reviewReasons}, ${visits.reason})`;

const CAUSE_BRANCHES = REVIEW_CAUSES.map(
  (cause) => sql`when ${cause} = any(${visits.reviewReasons}) then ${cause}`,
);

/** The first of `REVIEW_CAUSES` that the visit has. */
export const REVIEW_CAUSE = sql<ReviewCause>`(case when ${visits.reviewReasons} = '{}'
  then ${visits.reason} ${sql.join(CAUSE_BRANCHES, sql` `)} end)`;

export function buildSnapshotText(field: keyof VisitSnapshot): SQL<string> {
  return sql`(${visits.snapshot} ->> ${sql.raw(`'${field}'`)})`;
}

/** Selects the visits of some couriers, or of the contractors at the time of the visit. */
export function buildCreditCondition({
  courier,
  contractor,
}: Pick<ReportQuery, 'courier' | 'contractor'>): SQL | undefined {
  return and(
    courier && inArray(visits.courierId, courier),
    contractor && inArray(buildSnapshotText('contractorId'), contractor),
  );
}

export function buildCourierDayCondition(courierId: string, businessDate: string): SQL | undefined {
  return and(
    eq(visits.courierId, courierId),
    eq(visits.businessDate, businessDate),
    // Holds in every time zone, and lets the query use the index on courier and time.
    between(visits.occurredAt, addCalendarDays(businessDate, -1), addCalendarDays(businessDate, 2)),
  );
}
