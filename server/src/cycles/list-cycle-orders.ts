import { entityIdSchema, orderSchema, type Bill, type Page } from '@constancia/domain';
import { and, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { QueryExecutor } from '../database/client';
import { orders } from '../database/schema/orders';
import { createPage, decodeCursor } from '../http/cursor';
import { BILL_SELECTION, BILL_SOURCE } from './bill-query';

export const CYCLE_SORT_KEY = sql`${orders.zoneId}, ${orders.receiptNumber}, ${orders.id}`;
const positionSchema = z.tuple([entityIdSchema, orderSchema.shape.receiptNumber, entityIdSchema]);

export async function listCycleOrders(
  executor: QueryExecutor,
  condition: SQL | undefined,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<Bill>> {
  const lastPosition = decodeCursor(cursor, positionSchema);
  const isOnPage = and(condition, lastPosition && sql`(${CYCLE_SORT_KEY}) > ${lastPosition}`);
  const { rows } = await executor.execute<Bill & { position: string }>(sql`
    select ${BILL_SELECTION}, to_json(array[${CYCLE_SORT_KEY}])::text as position
    from ${BILL_SOURCE} where ${isOnPage} order by ${CYCLE_SORT_KEY} limit ${limit + 1}`);
  return createPage(rows, limit, {
    getItem: ({ position, ...bill }) => bill,
    getPosition: ({ position }) => JSON.parse(position),
  });
}
