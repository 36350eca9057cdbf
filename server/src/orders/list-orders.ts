import {
  addCalendarDays,
  entityIdSchema,
  getStatusSortRank,
  isOpenStatus,
  MAX_POSTGRES_INTEGER,
  ORDER_STATUSES,
  parseSearch,
  SYNC_WINDOW_DAYS,
  type OrderCounts,
  type OrderListQuery,
  type OrderPage,
} from '@constancia/domain';
import {
  and,
  count,
  eq,
  getTableColumns,
  gte,
  inArray,
  isNull,
  lte,
  not,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { z } from 'zod';
import type { Caller } from '../auth/caller';
import { ORDER_CONTRACTOR_ID } from '../cycles/bill-query';
import type { QueryExecutor } from '../database/client';
import { orders } from '../database/schema/orders';
import { customers, users, zones } from '../database/schema/organization';
import { createPage, decodeCursor } from '../http/cursor';
import {
  buildEffectiveStatus,
  buildOrderAccessCondition,
  buildOrderJson,
  buildOverdueCondition,
  IS_OPEN_ORDER,
  OPEN_UNTIL,
} from './order-expressions';
import { planOrderSearch } from './search-orders';

const FACETS = ['status', 'zone', 'priority'] as const;
const positionSchema = z.tuple([z.array(z.int32()).length(4), entityIdSchema]);

const SORT_VALUES: Record<OrderListQuery['sort'], SQL> = {
  route: sql`0`,
  priority: sql`case ${orders.priority} when 'high' then 0 when 'normal' then 1 else 2 end`,
  due_date: sql`${orders.scheduledDate} - date '2000-01-01'`,
};

// Byte order, which is also how the phone compares ids.
const SORTED_ID = sql`${orders.id} collate "C"`;

function buildSortKey(sort: OrderListQuery['sort'], searchRank: SQL, today: string): SQL<number[]> {
  const ranks = ORDER_STATUSES.map(
    (status) => `when '${status}' then ${getStatusSortRank(status, sort)}`,
  );
  return sql`array[
    ${searchRank},
    case ${buildEffectiveStatus(today)} ${sql.raw(ranks.join(' '))} end,
    ${SORT_VALUES[sort]},
    coalesce(${orders.routeSequence}, ${MAX_POSTGRES_INTEGER})]`;
}

/** Every filter except `scope`, `search` and those of `FACETS`. */
function buildFilterCondition(
  caller: Caller,
  query: OrderListQuery,
  today: string,
): SQL | undefined {
  const isOverdue = buildOverdueCondition(today);
  return and(
    buildOrderAccessCondition(caller),
    query.courier ? eq(orders.courierId, query.courier) : undefined,
    query.from ? gte(orders.scheduledDate, query.from) : undefined,
    query.to ? lte(orders.scheduledDate, query.to) : undefined,
    query.overdue ? isOverdue : undefined,
    query.overdue === false ? not(isOverdue) : undefined,
    query.cycle ? eq(orders.cycle, query.cycle) : undefined,
    query.customer ? eq(orders.customerId, query.customer) : undefined,
    query.contractor && inArray(ORDER_CONTRACTOR_ID, query.contractor),
    query.proofIssue &&
      or(
        ...query.proofIssue.map((issue) =>
          issue === 'none' ? isNull(orders.proofIssue) : eq(orders.proofIssue, issue),
        ),
      ),
  );
}

/** PostgreSQL reads an OR as a bitmap, which visits each page of the table once. */
function buildRecentCondition(windowStart: string): SQL {
  return sql`(${OPEN_UNTIL} = 'infinity' or (${OPEN_UNTIL} >= ${windowStart} and ${OPEN_UNTIL} < 'infinity'))`;
}

async function countOrders(
  executor: QueryExecutor,
  baseCondition: SQL | undefined,
  query: OrderListQuery,
  today: string,
): Promise<OrderCounts> {
  const groups = await executor
    .select({
      status: buildEffectiveStatus(today),
      zone: orders.zoneId,
      priority: orders.priority,
      orderCount: count(),
    })
    .from(orders)
    .where(baseCondition)
    .groupBy(sql`1, 2, 3`);

  const sumGroups = (matchingGroups: typeof groups): number =>
    matchingGroups.reduce((total, group) => total + group.orderCount, 0);
  const filterGroups = (ignoredFacet?: string): typeof groups =>
    groups.filter((group) =>
      FACETS.every(
        (facet) =>
          facet === ignoredFacet || (query[facet]?.some((value) => value === group[facet]) ?? true),
      ),
    );
  const countByValue = (facet: (typeof FACETS)[number]): Record<string, number> => {
    const counts = new Map<string, number>();
    for (const group of filterGroups(facet)) {
      counts.set(group[facet], (counts.get(group[facet]) ?? 0) + group.orderCount);
    }
    return Object.fromEntries(counts);
  };
  return {
    total: sumGroups(filterGroups()),
    status: countByValue('status'),
    zone: countByValue('zone'),
    priority: countByValue('priority'),
  };
}

export async function listOrders(
  executor: QueryExecutor,
  caller: Caller,
  query: OrderListQuery,
  today: string,
): Promise<OrderPage> {
  const position = decodeCursor(query.cursor, positionSchema);
  const filterCondition = buildFilterCondition(caller, query, today);
  const windowStart =
    query.scope === 'recent' ? `${addCalendarDays(today, -SYNC_WINDOW_DAYS)}T00:00:00Z` : null;
  const searchQuery = parseSearch(query.search);
  const search =
    searchQuery &&
    (await planOrderSearch(executor, {
      query: searchQuery,
      filterCondition,
      windowStart,
    }));
  const baseCondition =
    search?.condition ??
    and(filterCondition, windowStart ? buildRecentCondition(windowStart) : undefined);
  const sortKey = buildSortKey(query.sort, search?.rank ?? sql`0`, today);
  // The page keeps the table's name, so that the joins and the JSON are computed for its rows only.
  const page = executor
    .select({ ...getTableColumns(orders), sortKey: sortKey.as('sort_key') })
    .from(orders)
    .where(
      and(
        baseCondition,
        query.status && inArray(buildEffectiveStatus(today), query.status),
        query.status?.every(isOpenStatus) ? IS_OPEN_ORDER : undefined,
        query.zone && inArray(orders.zoneId, query.zone),
        query.priority && inArray(orders.priority, query.priority),
        position &&
          sql`(${sortKey}, ${SORTED_ID}) > (${sql.param(position[0])}::int[], ${position[1]})`,
      ),
    )
    .orderBy(sql`sort_key`, SORTED_ID)
    .limit(query.limit + 1)
    .as('orders');

  const [rows, counts] = await Promise.all([
    executor
      .select({
        order: buildOrderJson(today),
        courierName: users.name,
        sortKey: sql<number[]>`to_json(${page.sortKey})`,
      })
      .from(page)
      .innerJoin(customers, eq(customers.id, page.customerId))
      .innerJoin(zones, eq(zones.id, page.zoneId))
      .innerJoin(users, eq(users.id, page.courierId))
      .orderBy(sql`sort_key`, SORTED_ID),
    query.includeCounts ? countOrders(executor, baseCondition, query, today) : undefined,
  ]);
  return {
    ...createPage(rows, query.limit, {
      getItem: (row) => row.order,
      getPosition: (row) => [row.sortKey, row.order.id],
    }),
    counts,
    courierNames: Object.fromEntries(
      rows.slice(0, query.limit).map(({ order, courierName }) => [order.courierId, courierName]),
    ),
    isTruncated: search?.isTruncated,
  };
}
