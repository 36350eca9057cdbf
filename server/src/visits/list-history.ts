import {
  clientIdSchema,
  getVisitTime,
  timestampSchema,
  type HistoryEntry,
  type HistoryQuery,
  type Page,
} from '@constancia/domain';
import { and, desc, eq, gte, lte, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { QueryExecutor } from '../database/client';
import { orders } from '../database/schema/orders';
import { customers, zones } from '../database/schema/organization';
import { visits } from '../database/schema/visits';
import { createPage, decodeCursor } from '../http/cursor';
import { buildSearchCondition } from '../orders/order-expressions';
import { serializeVisit } from './serialize-visit';

export const visitPositionSchema = z.tuple([timestampSchema, clientIdSchema]);

export async function selectHistoryEntries(
  executor: QueryExecutor,
  { where, orderBy, limit }: { where: SQL | undefined; orderBy: SQL[]; limit: number },
): Promise<HistoryEntry[]> {
  const rows = await executor
    .select({
      visit: visits,
      receiptNumber: orders.receiptNumber,
      customerName: customers.name,
      address: customers.address,
      zoneName: zones.name,
    })
    .from(visits)
    .innerJoin(orders, eq(orders.id, visits.orderId))
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .innerJoin(zones, eq(zones.id, visits.zoneId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map((row) => ({ ...row, visit: serializeVisit(row.visit) }));
}

export async function listHistory(
  executor: QueryExecutor,
  courierId: string,
  query: HistoryQuery,
): Promise<Page<HistoryEntry>> {
  const position = decodeCursor(query.cursor, visitPositionSchema);
  const entries = await selectHistoryEntries(executor, {
    where: and(
      eq(visits.courierId, courierId),
      query.from ? gte(visits.businessDate, query.from) : undefined,
      query.to ? lte(visits.businessDate, query.to) : undefined,
      buildSearchCondition(query.search),
      position && sql`(${visits.occurredAt}, ${visits.id}) < (${position[0]}, ${position[1]})`,
    ),
    orderBy: [desc(visits.occurredAt), desc(visits.id)],
    limit: query.limit + 1,
  });
  return createPage(entries, query.limit, {
    getItem: (entry) => entry,
    getPosition: ({ visit }) => [getVisitTime(visit), visit.id],
  });
}
