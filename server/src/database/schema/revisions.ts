import { sql } from 'drizzle-orm';
import { bigint, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../column-types';

/**
 * The values that a change replaced, from which a late upload gets the facts at its scan. The
 * record's own `revisedAt` is its latest `replacedAt`.
 */
export const recordRevisions = pgTable(
  'record_revisions',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    entityName: text({ enum: ['zone', 'user', 'customer', 'order'] }).notNull(),
    entityId: text().notNull(),
    replacedAt: isoTimestamp().notNull(),
    previousValues: jsonb().$type<Record<string, unknown>>().notNull(),
  },
  (table) => [
    index('record_revisions_entity_index').on(table.entityId, table.replacedAt),
    index('record_revisions_receipt_index')
      .on(sql`(previous_values ->> 'receiptNumber')`)
      .where(sql`previous_values ->> 'receiptNumber' is not null`),
  ],
);
