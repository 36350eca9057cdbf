import {
  addCalendarDays,
  clientIdSchema,
  parseSearch,
  timestampSchema,
  type HistoryEntry,
  type HistoryQuery,
  type Page,
  type SearchQuery,
} from '@constancia/domain';
import { and, desc, eq, gte, lt, lte, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { QueryExecutor } from '../database/client';
import { buildAnyCondition } from '../database/expressions';
import { orders } from '../database/schema/orders';
import { visits } from '../database/schema/visits';
import { createPage, decodeCursor } from '../http/cursor';
import {
  buildExactReceiptCondition,
  buildSearchRank,
  buildTermsCondition,
  type SearchColumns,
} from '../orders/search-expressions';
import { serializeVisit } from './serialize-visit';
import { IS_SNAPSHOT_VISIBLE_TO_COURIER } from './visit-expressions';

export const visitPositionSchema = z.tuple([timestampSchema, clientIdSchema]);
const rankedPositionSchema = z.tuple([timestampSchema, clientIdSchema, z.int32()]);

const SEARCH_COLUMNS: SearchColumns = {
  searchText: sql`search_text`,
  receiptNumber: sql`(snapshot ->> 'receiptNumber')`,
  address: sql`(snapshot ->> 'address')`,
};

/** `buildOrderSearchText` of a visit's snapshot. As a joined function, it runs once for each row. */
const SNAPSHOT_SEARCH_TEXT = sql`lower(regexp_replace(
  normalize(concat_ws(' ', ${SEARCH_COLUMNS.receiptNumber}, snapshot ->> 'customerName', ${SEARCH_COLUMNS.address}), NFD),
  '[\\u0300-\\u036f]', '', 'g')) as search_text`;

// A shorter code can also be a house number or the end of another receipt number.
const MIN_UNAMBIGUOUS_CODE_LENGTH = 8;

const NEWEST_FIRST = [desc(visits.occurredAt), desc(visits.id)];

function buildHistoryEntry(row: typeof visits.$inferSelect): HistoryEntry {
  const { receiptNumber, customerName, address, zoneName } = row.snapshot;
  return { visit: serializeVisit(row), receiptNumber, customerName, address, zoneName };
}

export async function selectHistoryEntries(
  executor: QueryExecutor,
  { where, orderBy, limit }: { where: SQL | undefined; orderBy: SQL[]; limit: number },
): Promise<HistoryEntry[]> {
  const rows = await executor
    .select()
    .from(visits)
    .where(and(where, IS_SNAPSHOT_VISIBLE_TO_COURIER))
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map(buildHistoryEntry);
}

/** The bounds on `occurredAt` hold in every time zone, and limit the index scan. */
function buildDateCondition({ from, to }: HistoryQuery): SQL | undefined {
  return and(
    from ? gte(visits.businessDate, from) : undefined,
    from ? gte(visits.occurredAt, `${addCalendarDays(from, -1)}T00:00:00Z`) : undefined,
    to ? lte(visits.businessDate, to) : undefined,
    to ? lt(visits.occurredAt, `${addCalendarDays(to, 2)}T00:00:00Z`) : undefined,
  );
}

function buildExactCodeCondition(query: SearchQuery): SQL {
  return sql`(${buildExactReceiptCondition(query, SEARCH_COLUMNS.receiptNumber)}
    or ${query.code} in (${visits.scannedValue}, snapshot ->> 'accountNumber', snapshot ->> 'customerId'))`;
}

function buildSearch(query: SearchQuery): { condition: SQL | undefined; rank: SQL<number> } {
  const isExactCode = buildExactCodeCondition(query);
  return {
    condition: or(buildTermsCondition(query, SEARCH_COLUMNS), isExactCode),
    rank: buildSearchRank(query, SEARCH_COLUMNS, isExactCode),
  };
}

/** Limits a search for a whole receipt number or QR value to that order's visits, by index. */
async function buildCodeCondition(
  executor: QueryExecutor,
  courierId: string,
  query: SearchQuery,
): Promise<SQL | undefined> {
  if (query.compactCode.length < MIN_UNAMBIGUOUS_CODE_LENGTH) return undefined;
  const rows = await executor
    .select({ id: visits.id })
    .from(orders)
    .innerJoin(visits, eq(visits.orderId, orders.id))
    .where(
      and(
        or(buildExactReceiptCondition(query, orders.receiptNumber), eq(orders.qrValue, query.code)),
        eq(visits.courierId, courierId),
        buildExactCodeCondition(query),
      ),
    );
  return rows.length > 0
    ? buildAnyCondition(
        visits.id,
        rows.map(({ id }) => id),
      )
    : undefined;
}

export async function listHistory(
  executor: QueryExecutor,
  courierId: string,
  query: HistoryQuery,
): Promise<Page<HistoryEntry>> {
  const position = decodeCursor(query.cursor, rankedPositionSchema);
  const searchQuery = parseSearch(query.search);
  const search = searchQuery && buildSearch(searchQuery);
  const codeCondition = searchQuery && (await buildCodeCondition(executor, courierId, searchQuery));
  const isOlder =
    position && sql`(${visits.occurredAt}, ${visits.id}) < (${position[0]}, ${position[1]})`;
  const selection = executor
    .select({ visit: visits, rank: search?.rank ?? sql<number>`0` })
    .from(visits)
    .$dynamic();
  const rows = await (search ? selection.crossJoinLateral(SNAPSHOT_SEARCH_TEXT) : selection)
    .where(
      and(
        eq(visits.courierId, courierId),
        IS_SNAPSHOT_VISIBLE_TO_COURIER,
        buildDateCondition(query),
        codeCondition ?? search?.condition,
        search && position ? sql`(${search.rank}, ${isOlder}) > (${position[2]}, false)` : isOlder,
      ),
    )
    .orderBy(...(search ? [search.rank] : []), ...NEWEST_FIRST)
    .limit(query.limit + 1);
  return createPage(rows, query.limit, {
    getItem: ({ visit }) => buildHistoryEntry(visit),
    getPosition: ({ visit, rank }) => [visit.occurredAt, visit.id, rank],
  });
}
