import { entityIdSchema, orderSchema, type Bill, type Page } from '@constancia/domain';
import { and, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { QueryExecutor } from '../database/client';
import { orders } from '../database/schema/orders';
import { createPage, decodeCursor } from '../http/cursor';
import { BILL_JSON, BILL_SOURCE } from './bill-query';

export const CYCLE_SORT_KEY = sql`${orders.zoneId}, ${orders.receiptNumber}, ${orders.id}`;
const positionSchema = z.tuple([entityIdSchema, orderSchema.shape.receiptNumber, entityIdSchema]);

export async function listCycleOrders(
  executor: QueryExecutor,
  condition: SQL | undefined,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<Bill>> {
  const lastPosition = decodeCursor(cursor, positionSchema);
  const rows = await executor
    .select({ bill: BILL_JSON, position: sql`json_build_array(${CYCLE_SORT_KEY})` })
    .from(BILL_SOURCE)
    .where(and(condition, lastPosition && sql`(${CYCLE_SORT_KEY}) > ${lastPosition}`))
    .orderBy(CYCLE_SORT_KEY)
    .limit(limit + 1);
  return createPage(rows, limit, {
    getItem: ({ bill }) => bill,
    getPosition: ({ position }) => position,
  });
}
