import { sql } from 'drizzle-orm';
import { boolean, check, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../column-types';

/** One row. A restore replaces `epoch`, which invalidates every cursor. */
export const databaseState = pgTable(
  'database_state',
  {
    singleton: boolean().primaryKey().default(true),
    epoch: uuid().notNull().defaultRandom(),
  },
  () => [check('database_state_singleton_check', sql`singleton`)],
);

/** Completed backups. */
export const backups = pgTable('backups', {
  id: text().primaryKey(),
  startedAt: isoTimestamp().notNull(),
  damagedEvidenceCount: integer().notNull(),
});

/** The epochs that this database's data went through. Writes between the two times may be lost. */
export const pastEpochs = pgTable('past_epochs', {
  epoch: uuid().primaryKey(),
  lastWriteAt: isoTimestamp().notNull(),
  endedAt: isoTimestamp().notNull(),
});

/** One row. The table is unlogged, so PostgreSQL empties it in a crash recovery or a promotion. */
export const instanceMarker = pgTable('instance_marker', {
  id: uuid().primaryKey().defaultRandom(),
  /** The cluster, database and table ids, which a dump does not preserve. */
  location: text(),
  serverStartedAt: isoTimestamp(),
});

/** Files that the evidence storage has lost. The upload digest omits them, so phones resend them. */
export const lostEvidenceFiles = pgTable('lost_evidence_files', { path: text().primaryKey() });
