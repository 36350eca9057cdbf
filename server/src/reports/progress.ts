import { groupByKey, sumProgress, type DateRange, type Progress } from '@constancia/domain';
import { and, between, count, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../database/client';
import { orders } from '../database/schema/orders';
import { buildEffectiveStatus } from '../orders/order-expressions';

interface ProgressQuery {
  groupBy: 'zoneId' | 'courierId';
  orderCondition: SQL | undefined;
  period: DateRange;
  today: string;
}

export async function countProgress(
  executor: QueryExecutor,
  { groupBy, orderCondition, period, today }: ProgressQuery,
): Promise<{ overall: Progress; getGroupProgress: (groupId: string) => Progress }> {
  const rows = await executor
    .select({
      groupId: orders[groupBy],
      status: buildEffectiveStatus(today),
      proofIssue: orders.proofIssue,
      orderCount: count(),
    })
    .from(orders)
    .where(and(orderCondition, between(orders.scheduledDate, period.from, period.to)))
    .groupBy(sql`1, 2, 3`);
  const rowsByGroupId = groupByKey(rows, ({ groupId }) => groupId);
  return {
    overall: sumProgress(rows),
    getGroupProgress: (groupId) => sumProgress(rowsByGroupId.get(groupId) ?? []),
  };
}
