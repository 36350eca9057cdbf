import { computeProductivity, type OutcomeCounts, type TeamMember } from '@constancia/domain';
import { and, count, eq, max, sql, type SQL } from 'drizzle-orm';
import { buildZoneCondition, type Caller } from '../auth/caller';
import type { QueryExecutor } from '../database/client';
import { countWhere } from '../database/expressions';
import { orders } from '../database/schema/orders';
import { users } from '../database/schema/organization';
import { visits } from '../database/schema/visits';
import { buildOverdueCondition, IS_OPEN_ORDER } from '../orders/order-expressions';
import { countProgress, EMPTY_PROGRESS } from './progress';

const NO_OUTCOMES: OutcomeCounts = { delivered: 0, rejected: 0, rescheduled: 0 };

/** Selects the active couriers who share a zone with the caller. */
export function buildTeamCondition({ zoneIds }: Caller): SQL | undefined {
  return and(
    eq(users.role, 'courier'),
    eq(users.active, true),
    zoneIds ? sql`${users.zoneIds} && ${sql.param(zoneIds)}` : undefined,
  );
}

export async function listTeam(
  executor: QueryExecutor,
  caller: Caller,
  today: string,
): Promise<TeamMember[]> {
  const orderZoneCondition = buildZoneCondition(orders.zoneId, caller);
  const visitZoneCondition = buildZoneCondition(visits.zoneId, caller);
  const lastVisit = executor
    .select({ occurredAt: max(visits.occurredAt).as('last_occurred_at') })
    .from(visits)
    .where(and(eq(visits.courierId, users.id), visitZoneCondition))
    .as('last_visit');

  const [couriers, progress, openRows, outcomeRows] = await Promise.all([
    executor
      .select({
        id: users.id,
        name: users.name,
        zoneIds: users.zoneIds,
        dailyGoal: users.dailyGoal,
        lastActivityAt: lastVisit.occurredAt,
      })
      .from(users)
      .crossJoinLateral(lastVisit)
      .where(buildTeamCondition(caller))
      .orderBy(users.name, users.id),
    countProgress(executor, {
      groupBy: 'courierId',
      zoneCondition: orderZoneCondition,
      period: { from: today, to: today },
      today,
    }),
    executor
      .select({
        courierId: orders.courierId,
        openCount: count(),
        overdueCount: countWhere(buildOverdueCondition(today)),
      })
      .from(orders)
      .where(and(orderZoneCondition, IS_OPEN_ORDER))
      .groupBy(orders.courierId),
    executor
      .select({
        courierId: visits.courierId,
        delivered: countWhere(eq(visits.outcome, 'delivered')),
        rejected: countWhere(eq(visits.outcome, 'rejected')),
        rescheduled: countWhere(eq(visits.outcome, 'rescheduled')),
      })
      .from(visits)
      .where(
        and(
          visitZoneCondition,
          eq(visits.businessDate, today),
          sql`${visits.outcomeState} = 'applied'`,
        ),
      )
      .groupBy(visits.courierId),
  ]);

  const openByCourierId = new Map(openRows.map((row) => [row.courierId, row]));
  const outcomesByCourierId = new Map(outcomeRows.map((row) => [row.courierId, row]));
  return couriers.map((courier) => ({
    ...courier,
    progress: progress.byGroupId.get(courier.id) ?? EMPTY_PROGRESS,
    openCount: openByCourierId.get(courier.id)?.openCount ?? 0,
    overdueCount: openByCourierId.get(courier.id)?.overdueCount ?? 0,
    ...computeProductivity(outcomesByCourierId.get(courier.id) ?? NO_OUTCOMES, courier.dailyGoal),
  }));
}
