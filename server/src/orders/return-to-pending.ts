import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/client';
import { buildAnyCondition } from '../database/expressions';
import { auditEntries } from '../database/schema/audit';
import { orders, statusHistory } from '../database/schema/orders';
import { getToday, type AppDependencies } from '../dependencies';
import { buildNextUpdatedAt, IS_OPEN_ORDER } from './order-expressions';

/**
 * Records the return to pending of every rescheduled order whose date has come, or of those
 * among `orderIds`, and returns their count. The version stays, so a queued delivery remains valid.
 */
export async function returnDueOrdersToPending(
  executor: QueryExecutor,
  dependencies: Pick<AppDependencies, 'clock' | 'config'>,
  ...orderIds: string[]
): Promise<number> {
  const now = dependencies.clock.now().toISOString();
  const isTargeted = orderIds.length > 0;
  const dueOrderIds = executor
    .select({ id: orders.id })
    .from(orders)
    .where(
      and(
        isTargeted ? buildAnyCondition(orders.id, orderIds) : IS_OPEN_ORDER,
        eq(orders.status, 'rescheduled'),
        lte(orders.rescheduledTo, getToday(dependencies)),
      ),
    )
    // Waiting for one order while holding others could deadlock with an integration batch.
    .for('no key update', isTargeted ? {} : { skipLocked: true });
  const updateStatement = executor
    .update(orders)
    .set({
      status: 'pending',
      statusChangedAt: sql`${orders.rescheduledTo}::timestamp at time zone ${dependencies.config.BUSINESS_TIME_ZONE}`,
      updatedAt: buildNextUpdatedAt(now),
    })
    .where(inArray(orders.id, dueOrderIds))
    .returning({ id: orders.id, statusChangedAt: orders.statusChangedAt });
  const { rowCount } = await executor.execute(sql`
    with due_orders as (${updateStatement.getSQL()}),
    history as (
      insert into ${statusHistory} (order_id, event, status, occurred_at)
      select id, 'returned_to_pending', 'pending', status_changed_at from due_orders)
    insert into ${auditEntries} (action, entity_id, at)
    select 'order.returned_to_pending', id, ${now} from due_orders`);
  return rowCount ?? 0;
}
