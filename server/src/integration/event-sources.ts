import {
  EVENT_TYPES,
  getVisitResult,
  VISIT_KINDS,
  type EventType,
  type IntegrationEvent,
} from '@constancia/domain';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { QueryExecutor } from '../database/client';
import { auditEntries } from '../database/schema/audit';
import { statusHistory } from '../database/schema/orders';
import { visits } from '../database/schema/visits';
import { serializeVisit, type VisitRow } from '../visits/serialize-visit';

export interface EventRow {
  xid: string;
  rowId: string | number;
  event: IntegrationEvent;
}

interface RowSelection {
  where: SQL | undefined;
  orderBy: PgColumn[];
  limit: number;
  /** Defaults to every type. */
  types?: readonly EventType[];
}

/** The feed reads the tables that writes already fill, so no write can omit its event. */
interface EventSource {
  table: { id: PgColumn; createdXid: PgColumn };
  listRows(executor: QueryExecutor, selection: RowSelection): Promise<EventRow[]>;
}

// Literal patterns, so that the planner can match the partial indexes.
const IS_REVIEW_ENTRY = sql`${auditEntries.action} like 'review.%'`;
const IS_POSITION_ENTRY = sql`${auditEntries.action} like 'customer.position%'`;

function serializeVisitData(row: VisitRow): Extract<IntegrationEvent, { type: 'review' }>['data'] {
  const { snapshot, receivedAt } = row;
  return Object.assign(serializeVisit(row), { snapshot, receivedAt, result: getVisitResult(row) });
}

const visitSource: EventSource = {
  table: visits,
  async listRows(executor, { where, orderBy, limit, types = EVENT_TYPES }) {
    const kinds = VISIT_KINDS.filter((kind) => types.includes(kind));
    const query = executor
      .select()
      .from(visits)
      .where(and(where, inArray(visits.kind, kinds)));
    return (await query.orderBy(...orderBy).limit(limit)).map((row) => {
      const data = serializeVisitData(row);
      const { kind, id, orderId, occurredAt } = row;
      const fields = { id: `${kind}:${id}`, occurredAt, orderId };
      const event: IntegrationEvent =
        data.kind === 'delivery'
          ? { type: 'delivery', ...fields, data }
          : { type: 'incident', ...fields, data };
      return { xid: row.createdXid, rowId: id, event };
    });
  },
};

const statusSource: EventSource = {
  table: statusHistory,
  async listRows(executor, { where, orderBy, limit, types = EVENT_TYPES }) {
    if (!types.includes('status_change')) return [];
    const query = executor.select().from(statusHistory).where(where);
    return (await query.orderBy(...orderBy).limit(limit)).map((row) => {
      const { id, orderId, occurredAt, event, status, userId } = row;
      const data = { sequenceNumber: id, event, status, userId };
      return {
        xid: row.createdXid,
        rowId: id,
        event: { type: 'status_change', id: `status_change:${id}`, occurredAt, orderId, data },
      };
    });
  },
};

function createAuditSource(
  type: 'audit_entry' | 'customer_position',
  condition?: SQL,
): EventSource {
  return {
    table: auditEntries,
    async listRows(executor, { where, orderBy, limit, types = EVENT_TYPES }) {
      if (!types.includes(type)) return [];
      const query = executor.select().from(auditEntries).where(and(where, condition));
      return (await query.orderBy(...orderBy).limit(limit)).map((row) => {
        const { id, createdXid, clientId, ...entry } = row;
        const data = { id: String(id), ...entry };
        return {
          xid: createdXid,
          rowId: id,
          event: { type, id: `${type}:${id}`, occurredAt: entry.at, data },
        };
      });
    },
  };
}

const reviewSource: EventSource = {
  table: auditEntries,
  async listRows(executor, { where, orderBy, limit, types = EVENT_TYPES }) {
    if (!types.includes('review')) return [];
    const query = executor
      .select({ entry: auditEntries, visit: visits })
      .from(auditEntries)
      .innerJoin(visits, eq(visits.id, auditEntries.entityId))
      .where(and(where, IS_REVIEW_ENTRY));
    return (await query.orderBy(...orderBy).limit(limit)).map(({ entry, visit }) => ({
      xid: entry.createdXid,
      rowId: entry.id,
      event: {
        type: 'review',
        id: `review:${entry.id}`,
        occurredAt: entry.at,
        orderId: visit.orderId,
        data: serializeVisitData(visit),
      },
    }));
  },
};

/** A transaction's events follow this order. Cursors hold an index into it. */
export const EVENT_SOURCES = [
  visitSource,
  statusSource,
  createAuditSource('audit_entry'),
  reviewSource,
  createAuditSource('customer_position', IS_POSITION_ENTRY),
];
