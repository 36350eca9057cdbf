import { sql } from 'drizzle-orm';
import { boolean, check, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../column-types';

/** One row. A restore replaces `epoch`, which invalidates every cursor. */
export const databaseState = pgTable(
  'database_state',
  {
    singleton: boolean().primaryKey().default(true),
    epoch: uuid().notNull().defaultRandom(),
    /** The epoch of the restored backup. */
    previousEpoch: uuid(),
    /** Transaction ids of `previousEpoch` from this one on became `RESTORED_RECENT_XID`. */
    previousEpochBoundaryXid: text(),
  },
  () => [check('database_state_singleton_check', sql`singleton`)],
);

/** Completed backups. */
export const backups = pgTable('backups', {
  id: text().primaryKey(),
  startedAt: isoTimestamp().notNull(),
  damagedEvidenceCount: integer().notNull(),
});
