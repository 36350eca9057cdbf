import {
  addCalendarDays,
  entityIdSchema,
  isOpenStatus,
  SYNC_WINDOW_DAYS,
  type OrderChanges,
} from '@constancia/domain';
import { and, arrayContains, eq, gt, gte, inArray, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Caller } from '../auth/caller';
import { ORDER_ACTIVE_UNTIL, orders } from '../database/schema/orders';
import { customers, zones } from '../database/schema/organization';
import { REVIEW_OPEN_UNTIL, visits } from '../database/schema/visits';
import {
  activeXidsSchema,
  buildAfterSnapshotCondition,
  compareXids,
  readSnapshot,
  xidSchema,
} from '../database/snapshot';
import { getToday, type AppDependencies } from '../dependencies';
import { decodeCursor, encodeCursor } from '../http/cursor';
import { ProblemError } from '../http/problem';
import { selectHistoryEntries } from '../visits/list-history';
import { buildOrderJson, IS_OPEN_ORDER, STATUS_HISTORY_JSON } from './order-expressions';

// On the bare ids, the planner would scan every courier's history in primary key order.
const ORDER_SORT_KEY = sql`not (${IS_OPEN_ORDER}), ${orders.id} || ''`;
const VISIT_SORT_KEY = sql`${visits.id} || ''`;

/**
 * One pass pages through the rows written after the snapshot that `sinceXid` ends. `nextXid`
 * ends the snapshot in which the pass began, so whatever commits during the pass, on an earlier
 * page too, belongs to the next one.
 */
const positionSchema = z.object({
  epoch: z.string(),
  sinceXid: xidSchema.optional(),
  sinceActiveXids: activeXidsSchema,
  nextXid: xidSchema.optional(),
  nextActiveXids: activeXidsSchema,
  /** Open orders come first, so that a first page fills the route. */
  lastOrder: z.object({ isClosed: z.boolean(), id: entityIdSchema }).optional(),
  lastVisitId: entityIdSchema.optional(),
});
type Position = z.infer<typeof positionSchema>;

export async function listOrderChanges(
  dependencies: AppDependencies,
  caller: Caller,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<OrderChanges> {
  const { database, config } = dependencies;
  const today = getToday(dependencies);
  const windowStart = addCalendarDays(today, -SYNC_WINDOW_DAYS);
  const windowStartTime = sql`${windowStart}::timestamp at time zone ${config.BUSINESS_TIME_ZONE}`;

  const receivedPosition = decodeCursor(cursor, positionSchema);
  const { epoch, endXid, activeXids } = await readSnapshot(database);
  const position: Position = receivedPosition?.epoch === epoch ? receivedPosition : { epoch };
  const { sinceXid, sinceActiveXids = [], lastOrder, lastVisitId } = position;
  const { nextXid, nextActiveXids } = position.nextXid
    ? position
    : { nextXid: endXid, nextActiveXids: activeXids };
  if (sinceXid && compareXids(sinceXid, endXid) > 0) {
    throw new ProblemError('invalid_cursor', `cursor: sinceXid=${sinceXid} is in the future`);
  }
  const since = sinceXid ? { endXid: sinceXid, activeXids: sinceActiveXids } : undefined;

  const isAssigned = eq(orders.courierId, caller.id);
  const wasAssigned = and(
    sql`${orders.formerCourierIds} <> '{}'`,
    arrayContains(orders.formerCourierIds, [caller.id]),
  );
  const orderCondition = since
    ? and(or(isAssigned, wasAssigned), buildAfterSnapshotCondition(orders.changeXid, since))
    : and(isAssigned, gte(ORDER_ACTIVE_UNTIL, windowStartTime));
  // An older visit is sent while its review is open or recent, because the phone may be waiting for it.
  const visitCondition = since
    ? buildAfterSnapshotCondition(visits.changeXid, since)
    : or(
        gte(visits.occurredAt, windowStartTime),
        and(sql`${visits.reviewState} <> 'none'`, gte(REVIEW_OPEN_UNTIL, windowStartTime)),
      );

  const orderPage = database
    .select()
    .from(orders)
    .where(
      and(
        orderCondition,
        lastOrder && sql`(${ORDER_SORT_KEY}) > (${lastOrder.isClosed}, ${lastOrder.id})`,
      ),
    )
    .orderBy(ORDER_SORT_KEY)
    .limit(limit)
    .as('orders');
  // Orders are read first, so that the later snapshot holds the visit that finished each one.
  const orderRows = await database
    .select({ order: buildOrderJson(today), statusHistory: STATUS_HISTORY_JSON })
    .from(orderPage)
    .innerJoin(customers, eq(customers.id, orderPage.customerId))
    .innerJoin(zones, eq(zones.id, orderPage.zoneId))
    .orderBy(ORDER_SORT_KEY);
  const historyEntries = await selectHistoryEntries(database, {
    where: and(
      eq(visits.courierId, caller.id),
      visitCondition,
      lastVisitId ? gt(VISIT_SORT_KEY, lastVisitId) : undefined,
    ),
    orderBy: [VISIT_SORT_KEY],
    limit,
  });

  const changedOrders = orderRows.map(({ order, statusHistory }) => ({ ...order, statusHistory }));
  const items = changedOrders.filter((order) => order.courierId === caller.id);
  const { id, name, polygon, geometry, contractorId } = zones;
  const changedZones = await database
    .select({ id, name, polygon, geometry, contractorId })
    .from(zones)
    .where(
      or(
        inArray(zones.id, [...new Set(items.map((order) => order.zoneId))]),
        and(
          inArray(zones.id, caller.zoneIds ?? []),
          since && buildAfterSnapshotCondition(zones.changeXid, since),
        ),
      ),
    );

  const endOrder = changedOrders.at(-1);
  const hasMore = changedOrders.length === limit || historyEntries.length === limit;
  const nextPosition: Position = hasMore
    ? {
        ...position,
        nextXid,
        nextActiveXids,
        lastOrder: endOrder
          ? { isClosed: !isOpenStatus(endOrder.status), id: endOrder.id }
          : lastOrder,
        lastVisitId: historyEntries.at(-1)?.visit.id ?? lastVisitId,
      }
    : { epoch, sinceXid: nextXid, sinceActiveXids: nextActiveXids };
  return {
    items,
    removedOrderIds: changedOrders
      .filter((order) => order.courierId !== caller.id)
      .map((order) => order.id),
    zones: changedZones,
    historyEntries,
    nextCursor: encodeCursor(nextPosition),
    hasMore,
    databaseEpoch: epoch,
  };
}
