import type { CycleFilter } from '@constancia/domain';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { buildZoneCondition, type Caller } from '../auth/caller';
import type { QueryExecutor } from '../database/client';
import { orders } from '../database/schema/orders';
import { ProblemError } from '../http/problem';
import { BILL_COLUMNS } from './bill-query';

/**
 * Returns the condition for the cycle's orders that the caller may read and that match `filter`.
 * Refuses an unknown cycle, whose empty report would hide a misspelling.
 */
export async function resolveCycleCondition(
  executor: QueryExecutor,
  caller: Caller,
  cycle: string,
  { contractor, zone, courier, result }: CycleFilter,
): Promise<SQL | undefined> {
  const isInCycle = and(eq(orders.cycle, cycle), buildZoneCondition(orders.zoneId, caller));
  const [order] = await executor
    .select({ id: orders.id })
    .from(orders)
    .where(isInCycle)
    // Without an order, the planner can choose a scan of the table from its oldest row.
    .orderBy(orders.zoneId, orders.receiptNumber)
    .limit(1);
  if (!order) throw new ProblemError('not_found', `No order with cycle=${cycle}`);
  return and(
    isInCycle,
    contractor && inArray(BILL_COLUMNS.contractorId, contractor),
    zone && inArray(BILL_COLUMNS.zoneId, zone),
    courier && inArray(BILL_COLUMNS.courierId, courier),
    result && inArray(BILL_COLUMNS.result, result),
  );
}
