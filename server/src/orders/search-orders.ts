import { MAX_RECENT_MATCH_COUNT, type SearchQuery } from '@constancia/domain';
import { and, eq, gte, inArray, like, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../database/client';
import { buildAnyCondition } from '../database/expressions';
import { orders } from '../database/schema/orders';
import { customers } from '../database/schema/organization';
import { OPEN_UNTIL } from './order-expressions';
import {
  buildCompactText,
  buildExactReceiptCondition,
  buildSearchRank,
  buildTermsCondition,
  type SearchColumns,
} from './search-expressions';

const TRIGRAM_LENGTH = 3;

const SEARCH_COLUMNS: SearchColumns = {
  searchText: orders.searchText,
  receiptNumber: orders.receiptNumber,
  address: sql`coalesce(orders.frozen_customer ->> 'address',
    (select address from customers where customers.id = orders.customer_id))`,
};

interface OrderSearchOptions {
  query: SearchQuery;
  /** Applies to every match. */
  filterCondition: SQL | undefined;
  /** An order closed before this time matches only by an exact code. Null for no limit. */
  windowStart: string | null;
}

export interface OrderSearch {
  /** Selects the matches, and includes `filterCondition`. */
  condition: SQL;
  rank: SQL<number>;
  isTruncated: boolean;
}

export async function planOrderSearch(
  executor: QueryExecutor,
  { query, filterCondition, windowStart }: OrderSearchOptions,
): Promise<OrderSearch> {
  /** A union, because PostgreSQL can use a different index for each of its branches. */
  const selectIds = (...alternatives: (SQL | undefined)[]): SQL =>
    sql.join(
      alternatives.map(
        (condition) => sql`select id from ${orders} where ${and(filterCondition, condition)}`,
      ),
      sql` union `,
    );
  const accountHolders = executor
    .select({ id: customers.id })
    .from(customers)
    .where(eq(customers.accountNumber, query.code));
  const { rows: exactRows } = await executor.execute<{ id: string }>(
    selectIds(
      buildExactReceiptCondition(query, orders.receiptNumber),
      eq(orders.qrValue, query.code),
      eq(orders.customerId, query.code),
      inArray(orders.customerId, accountHolders),
    ),
  );
  const exactIds = exactRows.map(({ id }) => id);
  const isExactCode = buildAnyCondition(orders.id, exactIds);
  const termsCondition = buildTermsCondition(query, SEARCH_COLUMNS);
  const rank = buildSearchRank(query, SEARCH_COLUMNS, isExactCode);

  if (windowStart === null) {
    const trigramConditions = query.terms
      .filter(({ compactValue }) => compactValue.length >= TRIGRAM_LENGTH)
      .map(({ compactValue }) => like(buildCompactText(orders.searchText), `%${compactValue}%`));
    const matchIds = selectIds(isExactCode, and(...trigramConditions, termsCondition));
    return { condition: sql`${orders.id} in (${matchIds})`, rank, isTruncated: false };
  }

  // OFFSET keeps the scan in index order, so that it stops at the limit. The trigram index is not
  // used, because its entries for common trigrams grow with the table.
  const textRows = await executor
    .select({ id: sql<string>`id` })
    .from(
      sql`(select * from ${orders} where ${and(filterCondition, gte(OPEN_UNTIL, windowStart))}
        order by ${OPEN_UNTIL} desc offset 0) as orders`,
    )
    .where(termsCondition)
    .limit(MAX_RECENT_MATCH_COUNT + 1);
  const textIds = textRows.slice(0, MAX_RECENT_MATCH_COUNT).map(({ id }) => id);
  return {
    condition: buildAnyCondition(orders.id, [...exactIds, ...textIds]),
    rank,
    isTruncated: textRows.length > textIds.length,
  };
}
