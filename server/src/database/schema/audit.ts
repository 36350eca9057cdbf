import { sql } from 'drizzle-orm';
import { bigint, index, jsonb, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { CURRENT_TRANSACTION_ID, isoTimestamp, transactionId } from '../column-types';

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    /** The id that a phone gave to an entry of its own. */
    clientId: text(),
    userId: text(),
    action: text().notNull(),
    entityId: text().notNull(),
    at: isoTimestamp().notNull(),
    deviceId: text(),
    details: jsonb().$type<Record<string, unknown>>(),
    createdXid: transactionId().notNull().default(CURRENT_TRANSACTION_ID),
  },
  (table) => [
    index('audit_entries_feed_index').on(table.createdXid, table.id),
    index('audit_entries_review_index')
      .on(table.createdXid, table.id)
      .where(sql`action like 'review.%'`),
    index('audit_entries_position_index')
      .on(table.createdXid, table.id)
      .where(sql`action like 'customer.position%'`),
    index('audit_entries_revocation_index')
      .on(table.at)
      .where(sql`action = 'session.revoked'`),
    index('audit_entries_decision_index')
      .on(table.entityId)
      .where(sql`action in ('review.accepted', 'review.rejected')`),
    uniqueIndex('audit_entries_client_id_index')
      .on(table.userId, table.clientId)
      .where(sql`client_id is not null`),
  ],
);

/** The first result of each write that has a client-generated id, other than a visit. */
export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: text().notNull(),
    id: text().notNull(),
    requestHash: text().notNull(),
    response: jsonb(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
