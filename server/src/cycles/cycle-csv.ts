import { formatCsv, formatCsvRows, type Bill, type Page } from '@constancia/domain';
import { and, eq, gt, max, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../database/client';
import { orders } from '../database/schema/orders';
import { recordRevisions } from '../database/schema/revisions';
import { BILL_COLUMNS } from './bill-query';
import { listCycleOrders } from './list-cycle-orders';

const PAGE_SIZE = 1000;
const HEADERS = Object.keys(BILL_COLUMNS) as (keyof Bill)[];

/** An order whose sort key changed between two pages can be in both or in neither. */
async function assertStableSortKeys(
  executor: QueryExecutor,
  cycle: string,
  lastRevisionId: number,
): Promise<void> {
  const changeCount = await executor.$count(
    recordRevisions,
    and(
      gt(recordRevisions.id, lastRevisionId),
      eq(recordRevisions.entityName, 'order'),
      sql`${recordRevisions.previousValues} ?| '{zoneId,receiptNumber}'`,
      sql`(select ${orders.cycle} from ${orders} where ${orders.id} = ${recordRevisions.entityId}) = ${cycle}`,
    ),
  );
  if (changeCount === 0) return;
  throw new Error(`A load reordered cycle=${cycle} during its export: changeCount=${changeCount}`);
}

/** Reads a page at a time, so that a slow client holds no database connection. */
export async function* generateCycleCsv(
  executor: QueryExecutor,
  cycle: string,
  condition: SQL | undefined,
): AsyncGenerator<Uint8Array> {
  const [lastRevision] = await executor
    .select({ id: max(recordRevisions.id) })
    .from(recordRevisions);
  yield Buffer.from(formatCsv(HEADERS, []));
  let cursor: string | null | undefined;
  while (cursor !== null) {
    const page: Page<Bill> = await listCycleOrders(executor, condition, {
      cursor,
      limit: PAGE_SIZE,
    });
    const rows = page.items.map((bill) => HEADERS.map((header) => bill[header]));
    if (rows.length > 0) yield Buffer.from(`\r\n${formatCsvRows(rows)}`);
    cursor = page.nextCursor;
  }
  await assertStableSortKeys(executor, cycle, lastRevision?.id ?? 0);
  yield Buffer.from('\r\n');
}
