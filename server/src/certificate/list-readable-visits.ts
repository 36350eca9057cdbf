import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import type { QueryExecutor } from '../database/client';
import { orders } from '../database/schema/orders';
import { visits } from '../database/schema/visits';
import type { VisitRow } from '../visits/serialize-visit';
import { buildVisitAccessCondition } from '../visits/visit-access';

/** Oldest first. `caller` is null for an operator command, which reads every zone. */
export function listReadableVisits(
  executor: QueryExecutor,
  caller: Caller | null,
  condition: SQL,
): Promise<VisitRow[]> {
  return executor
    .select(getTableColumns(visits))
    .from(visits)
    .innerJoin(orders, eq(orders.id, visits.orderId))
    .where(and(condition, caller ? buildVisitAccessCondition(caller) : undefined))
    .orderBy(visits.occurredAt, visits.id);
}
