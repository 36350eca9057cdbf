import {
  computeProductivity,
  estimateFinishTime,
  MAX_POSTGRES_INTEGER,
  type TeamMember,
} from '@constancia/domain';
import { and, count, desc, eq, inArray, lte, max, min, or, sql, type SQL } from 'drizzle-orm';
import { buildZoneCondition, type Caller } from '../auth/caller';
import type { QueryExecutor } from '../database/client';
import { buildIsoString, buildJsonObject, countWhere } from '../database/expressions';
import { deviceStatuses } from '../database/schema/devices';
import { orders } from '../database/schema/orders';
import { users } from '../database/schema/organization';
import { visits } from '../database/schema/visits';
import { buildOverdueCondition, IS_OPEN_ORDER } from '../orders/order-expressions';
import { IS_COUNTED_VISIT } from '../visits/visit-expressions';
import { countProgress } from './progress';

const NO_OUTCOMES = { delivered: 0, rejected: 0, rescheduled: 0, visitCount: 0 };
const NO_OPEN_ORDERS = { openCount: 0, overdueCount: 0, remainingCount: 0 };
/** Bounds the search for the last activity of a courier who works mostly in other zones. */
const MAX_SCANNED_VISIT_COUNT = 1000;

const IS_ACTIVE_COURIER = sql<boolean>`(${users.role} = 'courier' and ${users.active})`;

/** Selects the active couriers who share a zone with the caller. */
export function buildTeamCondition({ zoneIds }: Caller): SQL | undefined {
  return and(
    IS_ACTIVE_COURIER,
    zoneIds ? sql`${users.zoneIds} && ${sql.param(zoneIds)}` : undefined,
  );
}

interface TeamTime {
  now: Date;
  today: string;
  timeZone: string;
}

type Courier = Pick<
  TeamMember,
  | 'id'
  | 'name'
  | 'active'
  | 'zoneIds'
  | 'dailyGoal'
  | 'lastActivityAt'
  | 'lastContactAt'
  | 'unsentCount'
>;

function listCouriers(
  executor: QueryExecutor,
  caller: Caller,
  { today, timeZone }: TeamTime,
): Promise<{ courier: Courier; firstVisitAt: string | null }[]> {
  const openOrderHolderIds = executor
    .selectDistinct({ id: orders.courierId })
    .from(orders)
    .where(and(buildZoneCondition(orders.zoneId, caller), IS_OPEN_ORDER));
  const recentVisits = executor
    .select({ zoneId: visits.zoneId, occurredAt: visits.occurredAt })
    .from(visits)
    .where(eq(visits.courierId, users.id))
    .orderBy(desc(visits.occurredAt))
    .limit(MAX_SCANNED_VISIT_COUNT)
    .as('recent_visits');
  const lastVisit = executor
    .select({ occurredAt: recentVisits.occurredAt })
    .from(recentVisits)
    .where(buildZoneCondition(recentVisits.zoneId, caller))
    .orderBy(desc(recentVisits.occurredAt))
    .limit(1)
    .as('last_visit');
  const firstVisit = executor
    .select({ occurredAt: min(visits.occurredAt).as('first_occurred_at') })
    .from(visits)
    .where(
      and(
        eq(visits.courierId, users.id),
        sql`${visits.occurredAt} >= ${today}::timestamp at time zone ${timeZone}`,
        buildZoneCondition(visits.zoneId, caller),
      ),
    )
    .as('first_visit');
  const devices = executor
    .select({
      lastContactAt: max(deviceStatuses.lastContactAt).as('last_contact_at'),
      unsentCount: sql<
        number | null
      >`int8smaller(sum(${deviceStatuses.unsentCount}), ${MAX_POSTGRES_INTEGER})::int`.as(
        'unsent_count',
      ),
    })
    .from(deviceStatuses)
    .where(eq(deviceStatuses.userId, users.id))
    .as('devices');
  return executor
    .select({
      courier: buildJsonObject<Courier>({
        id: users.id,
        name: users.name,
        active: IS_ACTIVE_COURIER,
        zoneIds: users.zoneIds,
        dailyGoal: users.dailyGoal,
        lastActivityAt: buildIsoString(lastVisit.occurredAt),
        lastContactAt: buildIsoString(devices.lastContactAt),
        unsentCount: devices.unsentCount,
      }),
      firstVisitAt: buildIsoString(firstVisit.occurredAt),
    })
    .from(users)
    .leftJoinLateral(lastVisit, sql`true`)
    .crossJoinLateral(firstVisit)
    .crossJoinLateral(devices)
    .where(or(buildTeamCondition(caller), inArray(users.id, openOrderHolderIds)))
    .orderBy(users.name, users.id);
}

export async function listTeam(
  executor: QueryExecutor,
  caller: Caller,
  time: TeamTime,
): Promise<TeamMember[]> {
  const { now, today } = time;
  const orderCondition = buildZoneCondition(orders.zoneId, caller);
  const [couriers, progress, openRows, outcomeRows] = await Promise.all([
    listCouriers(executor, caller, time),
    countProgress(executor, {
      groupBy: 'courierId',
      orderCondition,
      period: { from: today, to: today },
      today,
    }),
    executor
      .select({
        courierId: orders.courierId,
        openCount: count(),
        overdueCount: countWhere(buildOverdueCondition(today)),
        remainingCount: countWhere(lte(orders.scheduledDate, today)),
      })
      .from(orders)
      .where(and(orderCondition, IS_OPEN_ORDER))
      .groupBy(orders.courierId),
    executor
      .select({
        courierId: visits.courierId,
        visitCount: count(),
        delivered: countWhere(eq(visits.outcome, 'delivered')),
        rejected: countWhere(eq(visits.outcome, 'rejected')),
        rescheduled: countWhere(eq(visits.outcome, 'rescheduled')),
      })
      .from(visits)
      .where(
        and(
          buildZoneCondition(visits.zoneId, caller),
          eq(visits.businessDate, today),
          IS_COUNTED_VISIT,
        ),
      )
      .groupBy(visits.courierId),
  ]);
  const openCountsByCourierId = new Map(openRows.map((row) => [row.courierId, row]));
  const outcomesByCourierId = new Map(outcomeRows.map((row) => [row.courierId, row]));

  // No spreads, which take V8 several times as long for a thousand couriers.
  return couriers.map(({ courier, firstVisitAt }) => {
    const { openCount, overdueCount, remainingCount } =
      openCountsByCourierId.get(courier.id) ?? NO_OPEN_ORDERS;
    const outcomes = outcomesByCourierId.get(courier.id) ?? NO_OUTCOMES;
    const pace = { firstVisitAt, visitCount: outcomes.visitCount, remainingCount };
    return Object.assign(courier, computeProductivity(outcomes, courier.dailyGoal), {
      openCount,
      overdueCount,
      remainingCount,
      progress: progress.getGroupProgress(courier.id),
      estimatedFinishAt: courier.active ? estimateFinishTime(pace, now) : null,
    });
  });
}
