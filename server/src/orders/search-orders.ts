import { MAX_RECENT_MATCH_COUNT, type OrderListScope, type SearchQuery } from '@constancia/domain';
import { and, desc, eq, inArray, like, sql, type SQL } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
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
  scope: OrderListScope;
  /** Applies to every match. */
  filterCondition: SQL | undefined;
  /** Does not apply to an order that has the exact code. */
  scopeCondition: SQL | undefined;
}

export interface OrderSearch {
  /** Selects the matches, and includes both conditions of the options. */
  condition: SQL;
  rank: SQL<number>;
  isTruncated: boolean;
}

export async function planOrderSearch(
  executor: QueryExecutor,
  { query, scope, filterCondition, scopeCondition }: OrderSearchOptions,
): Promise<OrderSearch> {
  const selectIds = (...conditions: (SQL | undefined)[]) =>
    executor
      .select({ id: orders.id })
      .from(orders)
      .where(and(filterCondition, ...conditions));
  const accountHolders = executor
    .select({ id: customers.id })
    .from(customers)
    .where(eq(customers.accountNumber, query.code));
  const exactRows = await union(
    selectIds(buildExactReceiptCondition(query, orders.receiptNumber)),
    selectIds(eq(orders.qrValue, query.code)),
    selectIds(eq(orders.customerId, query.code)),
    selectIds(inArray(orders.customerId, accountHolders)),
  );
  const exactIds = exactRows.map(({ id }) => id);
  const isExactCode = buildAnyCondition(orders.id, exactIds);
  const termsCondition = buildTermsCondition(query, SEARCH_COLUMNS);
  const rank = buildSearchRank(query, SEARCH_COLUMNS, isExactCode);

  if (scope === 'all') {
    const trigramConditions = query.terms
      .filter(({ compactValue }) => compactValue.length >= TRIGRAM_LENGTH)
      .map(({ compactValue }) => like(buildCompactText(orders.searchText), `%${compactValue}%`));
    const matchIds = union(selectIds(isExactCode), selectIds(...trigramConditions, termsCondition));
    return { condition: inArray(orders.id, matchIds), rank, isTruncated: false };
  }

  // Omits the trigram index, whose entries for common trigrams grow with the table.
  const textRows = await selectIds(scopeCondition, termsCondition)
    .orderBy(desc(OPEN_UNTIL))
    .limit(MAX_RECENT_MATCH_COUNT + 1);
  const textIds = textRows.slice(0, MAX_RECENT_MATCH_COUNT).map(({ id }) => id);
  return {
    condition: buildAnyCondition(orders.id, [...exactIds, ...textIds]),
    rank,
    isTruncated: textRows.length > textIds.length,
  };
}
