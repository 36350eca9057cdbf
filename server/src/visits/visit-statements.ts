import type { OrderStatus, VisitSnapshot, ZoneArea } from '@constancia/domain';
import { and, eq, getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import pg from 'pg';
import type { Database } from '../database/client';
import { CURRENT_TRANSACTION_ID } from '../database/column-types';
import { buildJsonObject } from '../database/expressions';
import { unwrapQueryError } from '../database/query-error';
import { auditEntries } from '../database/schema/audit';
import { orders, statusHistory } from '../database/schema/orders';
import { customers, users, zones } from '../database/schema/organization';
import { visits } from '../database/schema/visits';
import { EVENT_CHANNEL, type ServerEvent } from '../notifications/events';
import { buildNextUpdatedAt, CUSTOMER_LAT, CUSTOMER_LNG } from '../orders/order-expressions';
import type { OrderRecord } from '../orders/order-updates';
import type { VisitRow } from './serialize-visit';

const ORDER_COLUMNS = {
  id: orders.id,
  zoneId: orders.zoneId,
  courierId: orders.courierId,
  formerCourierIds: orders.formerCourierIds,
  qrValue: orders.qrValue,
  highValue: orders.highValue,
  unattendedAllowed: orders.unattendedAllowed,
  status: orders.status,
  dueDate: orders.dueDate,
  rescheduledTo: orders.rescheduledTo,
  version: orders.version,
  requiredProof: orders.requiredProof,
};

export type VisitedOrder = Pick<OrderRecord, keyof typeof ORDER_COLUMNS> &
  ZoneArea & { snapshot: VisitSnapshot };

type OrderLookupResult = VisitedOrder & { isVisitStored: boolean };

export interface VisitStatements {
  /** Reads both in one snapshot, so that a concurrent repeat is never mistaken for a conflict. */
  findOrder(
    orderId: string,
    visitId: string,
    courierId: string,
  ): Promise<OrderLookupResult | undefined>;
  /** Returns false, and writes nothing, when the order changed or the id was stored meanwhile. */
  insertVisit(row: VisitRow, transitions: OrderStatus[], deviceId: string | null): Promise<boolean>;
}

/** A parameter that takes its value from a field of the `row` placeholder. */
function bindVisitField(field: keyof VisitRow): SQL {
  const column: Column = visits[field];
  const encoder = { mapToDriverValue: (row: VisitRow) => column.mapToDriverValue(row[field]) };
  return sql`${sql.param<unknown, unknown>(sql.placeholder('row'), encoder)}::${sql.raw(column.getSQLType())}`;
}

function isDuplicateVisitError(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError && cause.constraint === 'visits_pkey';
}

/** The hot path: two prepared statements, the second of which is the whole transaction. */
export function prepareVisitStatements(database: Database): VisitStatements {
  // One JSON column is cheaper for the driver and Drizzle to decode than fifteen columns.
  const orderQuery = database
    .select({
      order: buildJsonObject<OrderLookupResult>({
        ...ORDER_COLUMNS,
        snapshot: buildJsonObject<VisitSnapshot>({
          receiptNumber: orders.receiptNumber,
          customerId: orders.customerId,
          customerName: customers.name,
          accountNumber: customers.accountNumber,
          address: customers.address,
          lat: CUSTOMER_LAT,
          lng: CUSTOMER_LNG,
          dueDate: orders.dueDate,
          highValue: orders.highValue,
          zoneId: orders.zoneId,
          zoneName: zones.name,
          contractorId: zones.contractorId,
          courierName: sql`(select ${users.name} from ${users} where ${users.id} = ${sql.placeholder('courierId')})`,
          isReconstructed: sql`false`,
        }),
        geometry: zones.geometry,
        polygon: zones.polygon,
        isVisitStored: sql<boolean>`exists (select from ${visits} where ${visits.id} = ${sql.placeholder('visitId')})`,
      }),
    })
    .from(orders)
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .innerJoin(zones, eq(zones.id, orders.zoneId))
    .where(eq(orders.id, sql.placeholder('orderId')))
    .prepare('find_visited_order');

  const isApplied = sql`${bindVisitField('outcomeState')} = 'applied'`;
  const updatedOrder = database.$with('updated_order').as(
    database
      .update(orders)
      .set({
        status: sql`${sql.placeholder('status')}::order_status`,
        rescheduledTo: sql`coalesce(${bindVisitField('rescheduledTo')}, ${orders.rescheduledTo})`,
        statusChangedAt: bindVisitField('occurredAt'),
        updatedAt: buildNextUpdatedAt(bindVisitField('receivedAt')),
        version: bindVisitField('orderVersion'),
      })
      .where(
        and(
          isApplied,
          eq(orders.id, bindVisitField('orderId')),
          eq(orders.version, sql`${bindVisitField('orderVersion')} - 1`),
        ),
      )
      .returning({ id: orders.id }),
  );
  const columnValues = Object.entries(getTableColumns(visits)).map(([field, column]) =>
    column.default === CURRENT_TRANSACTION_ID
      ? CURRENT_TRANSACTION_ID
      : bindVisitField(field as keyof VisitRow),
  );
  const { id, kind, orderId, courierId, occurredAt, receivedAt } = visits;
  const visit = database.$with('visit').as(
    database
      .insert(visits)
      .select(
        sql`select ${sql.join(columnValues, sql`, `)} where not ${isApplied} or exists (select from updated_order)`,
      )
      .returning({ id, kind, orderId, courierId, occurredAt, receivedAt }),
  );
  const history = database.$with('history', {}).as(sql`
    insert into ${statusHistory} (order_id, event, status, occurred_at, user_id)
    select order_id, 'status_changed', unnest(${sql.placeholder('transitions')}::order_status[]), occurred_at, courier_id
    from visit`);
  const audit = database.$with('audit', {}).as(sql`
    insert into ${auditEntries} (user_id, action, entity_id, at, device_id)
    select courier_id, kind || '.recorded', id, received_at, ${sql.placeholder('deviceId')}::text
    from visit`);
  const insertStatement = database
    .with(updatedOrder, visit, history, audit)
    .select({ published: sql`pg_notify(${EVENT_CHANNEL}, ${sql.placeholder('event')})` })
    .from(sql`visit`)
    .prepare('insert_visit');

  return {
    findOrder: async (orderId, visitId, courierId) =>
      (await orderQuery.execute({ orderId, visitId, courierId }))[0]?.order,
    async insertVisit(row, transitions, deviceId) {
      const event = JSON.stringify({
        type: 'zone_changed',
        zoneId: row.zoneId,
      } satisfies ServerEvent);
      const values = { row, status: row.outcome, transitions, deviceId, event };
      try {
        return (await insertStatement.execute(values)).length > 0;
      } catch (error) {
        if (isDuplicateVisitError(error)) return false;
        throw error;
      }
    },
  };
}
