import { getVisitTime, type IntegrationEvent } from '@constancia/domain';
import { and, eq, like, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { QueryExecutor } from '../database/client';
import { auditEntries } from '../database/schema/audit';
import { statusHistory } from '../database/schema/orders';
import { visits } from '../database/schema/visits';
import { serializeVisit } from '../visits/serialize-visit';

export interface EventRow {
  xid: string;
  rowId: string | number;
  event: IntegrationEvent;
}

interface RowSelection {
  where: SQL | undefined;
  orderBy: PgColumn[];
  limit: number;
}

/** The feed reads the tables that writes already fill, so no write can omit its event. */
interface EventSource {
  table: { id: PgColumn; createdXid: PgColumn };
  listRows(executor: QueryExecutor, selection: RowSelection): Promise<EventRow[]>;
}

const visitSource: EventSource = {
  table: visits,
  async listRows(executor, { where, orderBy, limit }) {
    const query = executor.select().from(visits).where(where);
    return (await query.orderBy(...orderBy).limit(limit)).map((row) => {
      const data = serializeVisit(row);
      const { kind, id, orderId } = data;
      const fields = { id: `${kind}:${id}`, occurredAt: getVisitTime(data), orderId };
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
  async listRows(executor, { where, orderBy, limit }) {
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

const auditSource: EventSource = {
  table: auditEntries,
  async listRows(executor, { where, orderBy, limit }) {
    const query = executor.select().from(auditEntries).where(where);
    return (await query.orderBy(...orderBy).limit(limit)).map((row) => {
      const { id, createdXid, clientId, ...entry } = row;
      const data = { id: String(id), ...entry };
      return {
        xid: createdXid,
        rowId: id,
        event: { type: 'audit_entry', id: `audit_entry:${id}`, occurredAt: entry.at, data },
      };
    });
  },
};

const reviewSource: EventSource = {
  table: auditEntries,
  async listRows(executor, { where, orderBy, limit }) {
    const query = executor
      .select({ entry: auditEntries, visit: visits })
      .from(auditEntries)
      .innerJoin(visits, eq(visits.id, auditEntries.entityId))
      .where(and(where, like(auditEntries.action, 'review.%')));
    return (await query.orderBy(...orderBy).limit(limit)).map(({ entry, visit }) => ({
      xid: entry.createdXid,
      rowId: entry.id,
      event: {
        type: 'review',
        id: `review:${entry.id}`,
        occurredAt: entry.at,
        orderId: visit.orderId,
        data: serializeVisit(visit),
      },
    }));
  },
};

/** A transaction's events follow this order. Cursors hold an index into it. */
export const EVENT_SOURCES = [visitSource, statusSource, auditSource, reviewSource];
