import type { StatusStep } from '@constancia/domain';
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
import { buildNextUpdatedAt } from '../orders/order-expressions';
import type { OrderRecord } from '../orders/order-updates';
import { buildFactsJson } from '../orders/record-revisions';
import type { VisitRow } from './serialize-visit';
import type { VisitFacts } from './visit-facts';

const ORDER_COLUMNS = {
  id: orders.id,
  courierId: orders.courierId,
  formerCourierIds: orders.formerCourierIds,
  qrValue: orders.qrValue,
  unattendedAllowed: orders.unattendedAllowed,
  status: orders.status,
  statusChangedAt: orders.statusChangedAt,
  rescheduledTo: orders.rescheduledTo,
  proofIssue: orders.proofIssue,
  frozenCustomer: orders.frozenCustomer,
  version: orders.version,
  createdAt: orders.createdAt,
  changeXid: orders.changeXid,
};

export interface OrderLookup extends Pick<OrderRecord, keyof typeof ORDER_COLUMNS> {
  facts: VisitFacts;
  /** When the latest of `facts` changed. */
  revisedAt: string | null;
  zoneChangeXid: string;
  isVisitStored: boolean;
}

export interface VisitWrite {
  row: VisitRow;
  order: OrderLookup;
  step: StatusStep;
  deviceId: string | null;
}

export interface VisitStatements {
  /** Reads both in one snapshot, so that a concurrent repeat is never mistaken for a conflict. */
  findOrder(orderId: string, visitId: string, courierId: string): Promise<OrderLookup | undefined>;
  /** Returns false, and writes nothing, when the order changed or the id was stored meanwhile. */
  insertVisit(write: VisitWrite): Promise<boolean>;
}

/** A parameter that takes its value from the `write` placeholder. */
function bindParameter(sqlType: string, mapToDriverValue: (write: VisitWrite) => unknown): SQL {
  const parameter = sql.param<unknown, unknown>(sql.placeholder('write'), { mapToDriverValue });
  return sql`${parameter}::${sql.raw(sqlType)}`;
}

function bindValue(column: Column, getValue: (write: VisitWrite) => unknown): SQL {
  return bindParameter(column.getSQLType(), (write) => column.mapToDriverValue(getValue(write)));
}

function bindVisitField(field: keyof VisitRow): SQL {
  return bindValue(visits[field], ({ row }) => row[field]);
}

/** The order's field after the visit. */
function bindOrderField(field: keyof typeof ORDER_COLUMNS & keyof StatusStep['changes']): SQL {
  return bindValue(orders[field], ({ order, step: { changes } }) =>
    field in changes ? changes[field] : order[field],
  );
}

/** Publishes the event that `getEvent` returns, if any. */
function buildNotifyCall(getEvent: (write: VisitWrite) => ServerEvent | null): SQL {
  const payload = bindParameter('text', (write) => {
    const event = getEvent(write);
    return event && JSON.stringify(event);
  });
  return sql`(select pg_notify(${EVENT_CHANNEL}, payload) from (select ${payload} as payload) as event
    where payload is not null)`;
}

function isDuplicateVisitError(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError && cause.constraint === 'visits_pkey';
}

/** The hot path: two prepared statements, the second of which is the whole transaction. */
export function prepareVisitStatements(database: Database): VisitStatements {
  // One JSON column is cheaper for the driver and Drizzle to decode than thirty columns.
  const orderQuery = database
    .select({
      order: buildJsonObject<OrderLookup>({
        ...ORDER_COLUMNS,
        facts: buildJsonObject<VisitFacts>({
          order: buildFactsJson('order'),
          customer: buildFactsJson('customer'),
          zone: buildFactsJson('zone'),
          courier: buildFactsJson('user'),
        }),
        revisedAt: sql`greatest(${orders.revisedAt}, ${customers.revisedAt}, ${zones.revisedAt}, ${users.revisedAt})`,
        zoneChangeXid: zones.changeXid,
        isVisitStored: sql<boolean>`exists (select from ${visits} where ${visits.id} = ${sql.placeholder('visitId')})`,
      }),
    })
    .from(orders)
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .innerJoin(zones, eq(zones.id, orders.zoneId))
    .innerJoin(users, eq(users.id, sql.placeholder('courierId')))
    .where(eq(orders.id, sql.placeholder('orderId')))
    .prepare('find_visited_order');

  const updatedOrder = database.$with('updated_order').as(
    database
      .update(orders)
      .set({
        status: bindOrderField('status'),
        statusChangedAt: bindOrderField('statusChangedAt'),
        rescheduledTo: bindOrderField('rescheduledTo'),
        proofIssue: bindOrderField('proofIssue'),
        version: bindOrderField('version'),
        updatedAt: buildNextUpdatedAt(bindVisitField('receivedAt')),
      })
      .where(
        and(
          eq(orders.id, bindVisitField('orderId')),
          eq(
            orders.changeXid,
            bindValue(orders.changeXid, ({ order }) => order.changeXid),
          ),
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
      .select(sql`select ${sql.join(columnValues, sql`, `)} from updated_order`)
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
    .select({
      zoneEvent: buildNotifyCall(({ row }) => ({ type: 'zone_changed', zoneId: row.zoneId })),
      assigneeEvent: buildNotifyCall(({ row, order: { courierId: userId } }) =>
        userId === row.courierId ? null : { type: 'user_changed', userId },
      ),
    })
    .from(sql`visit`)
    .prepare('insert_visit');

  return {
    findOrder: async (orderId, visitId, courierId) =>
      (await orderQuery.execute({ orderId, visitId, courierId }))[0]?.order,
    async insertVisit(write) {
      const values = {
        write,
        deviceId: write.deviceId,
        transitions: write.step.history.map(({ status }) => status),
      };
      try {
        return (await insertStatement.execute(values)).length > 0;
      } catch (error) {
        if (isDuplicateVisitError(error)) return false;
        throw error;
      }
    },
  };
}
