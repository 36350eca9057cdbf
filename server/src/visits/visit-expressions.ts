import {
  addCalendarDays,
  REVIEW_CAUSES,
  type ReportQuery,
  type ReviewCause,
  type VisitSnapshot,
} from '@constancia/domain';
import { and, between, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { buildZoneCondition, type Caller } from '../auth/caller';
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

/** The first of `REVIEW_CAUSES` that the visit has. */
export const REVIEW_CAUSE = sql<ReviewCause>`(select cause from unnest(${ALL_REASONS}) as cause
  order by array_position(${sql.param(REVIEW_CAUSES)}::text[], cause) limit 1)`;

export function buildSnapshotText(field: keyof VisitSnapshot): SQL<string> {
  return sql`(${visits.snapshot} ->> ${sql.raw(`'${field}'`)})`;
}

/** Limits visits to the caller's zones, and to the filters that reports and Review share. */
export function buildVisitScopeCondition(
  caller: Caller,
  { zone, courier, contractor }: Pick<ReportQuery, 'zone' | 'courier' | 'contractor'>,
): SQL | undefined {
  return and(
    buildZoneCondition(visits.zoneId, caller, zone),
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
