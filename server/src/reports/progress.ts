import type { DateRange, OrderStatus, Progress } from '@constancia/domain';
import { and, between, count, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../database/client';
import { orders } from '../database/schema/orders';
import { buildEffectiveStatus } from '../orders/order-expressions';

export const EMPTY_PROGRESS: Progress = {
  total: 0,
  pending: 0,
  enRoute: 0,
  delivered: 0,
  rejected: 0,
  rescheduled: 0,
};

function addOrders(progress: Progress, status: OrderStatus, orderCount: number): Progress {
  if (status === 'cancelled') return progress;
  const field = status === 'en_route' ? 'enRoute' : status;
  return { ...progress, total: progress.total + orderCount, [field]: progress[field] + orderCount };
}

interface ProgressQuery {
  groupBy: 'zoneId' | 'courierId';
  zoneCondition: SQL | undefined;
  period: DateRange;
  today: string;
}

export async function countProgress(
  executor: QueryExecutor,
  { groupBy, zoneCondition, period, today }: ProgressQuery,
): Promise<{ overall: Progress; byGroupId: Map<string, Progress> }> {
  const rows = await executor
    .select({ groupId: orders[groupBy], status: buildEffectiveStatus(today), orderCount: count() })
    .from(orders)
    .where(and(zoneCondition, between(orders.scheduledDate, period.from, period.to)))
    .groupBy(sql`1, 2`);
  let overall = EMPTY_PROGRESS;
  const byGroupId = new Map<string, Progress>();
  for (const { groupId, status, orderCount } of rows) {
    overall = addOrders(overall, status, orderCount);
    byGroupId.set(groupId, addOrders(byGroupId.get(groupId) ?? EMPTY_PROGRESS, status, orderCount));
  }
  return { overall, byGroupId };
}
