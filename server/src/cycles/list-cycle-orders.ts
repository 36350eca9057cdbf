import {
  entityIdSchema,
  formatCsv,
  formatCsvRows,
  orderSchema,
  type Bill,
  type Page,
} from '@constancia/domain';
import { and, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { QueryExecutor } from '../database/client';
import { orders } from '../database/schema/orders';
import { createPage, decodeCursor } from '../http/cursor';
import { BILL_COLUMNS, BILL_JSON, BILL_SOURCE } from './bill-query';

const CSV_PAGE_SIZE = 1000;
const CSV_HEADERS = Object.keys(BILL_COLUMNS) as (keyof Bill)[];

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

/** Reads a page at a time, so that a slow client holds no database connection. */
export async function* generateCycleCsv(
  executor: QueryExecutor,
  condition: SQL | undefined,
): AsyncGenerator<Uint8Array> {
  yield Buffer.from(formatCsv(CSV_HEADERS, []));
  let cursor: string | null | undefined;
  while (cursor !== null) {
    const page: Page<Bill> = await listCycleOrders(executor, condition, {
      cursor,
      limit: CSV_PAGE_SIZE,
    });
    const rows = page.items.map((bill) => CSV_HEADERS.map((header) => bill[header]));
    if (rows.length > 0) yield Buffer.from(`\r\n${formatCsvRows(rows)}`);
    cursor = page.nextCursor;
  }
  yield Buffer.from('\r\n');
}
