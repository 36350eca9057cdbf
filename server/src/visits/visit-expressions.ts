import { addCalendarDays, type VisitSnapshot } from '@constancia/domain';
import { and, between, eq, sql, type Column, type SQL } from 'drizzle-orm';
import { visits } from '../database/schema/visits';

// Literal values, so that the planner can match the partial indexes.
export const IS_PENDING_REVIEW = sql`${visits.reviewState} = 'pending'`;
/** The SQL form of `isVisitCounted`. A rejected delivery is never stored as applied. */
export const IS_COUNTED_VISIT = sql`${visits.outcomeState} = 'applied'`;
export const IS_COUNTED_DELIVERY = sql`(${IS_COUNTED_VISIT} and ${visits.outcome} = 'delivered')`;

/** False while nothing on record entitles the visit's courier to its order's customer data. */
export const IS_SNAPSHOT_VISIBLE_TO_COURIER = sql<boolean>`(${visits.reviewState} = 'accepted'
  or 'assignment_unknown' <> all(${visits.reviewReasons}))`;

export function buildSnapshotText(field: keyof VisitSnapshot): SQL<string> {
  return sql`(${visits.snapshot} ->> ${sql.raw(`'${field}'`)})`;
}

export function buildCourierDayCondition(
  courierId: string | Column,
  businessDate: string,
): SQL | undefined {
  return and(
    eq(visits.courierId, courierId),
    eq(visits.businessDate, businessDate),
    // Holds in every time zone, and lets the query use the index on courier and time.
    between(visits.occurredAt, addCalendarDays(businessDate, -1), addCalendarDays(businessDate, 2)),
  );
}
