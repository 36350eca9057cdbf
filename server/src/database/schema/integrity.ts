import { sql } from 'drizzle-orm';
import { boolean, check, pgTable } from 'drizzle-orm/pg-core';
import { isoTimestamp, transactionId } from '../column-types';

/** At most one row. The routes of deliveries with a lower `createdXid` have been evaluated. */
export const integrityProgress = pgTable(
  'integrity_progress',
  {
    singleton: boolean().primaryKey().default(true),
    nextXid: transactionId().notNull(),
  },
  () => [check('integrity_progress_singleton_check', sql`singleton`)],
);

/** At most one row. Visits received up to `checkedUntil` have been checked for missing files. */
export const evidenceCheckProgress = pgTable(
  'evidence_check_progress',
  { singleton: boolean().primaryKey().default(true), checkedUntil: isoTimestamp().notNull() },
  () => [check('evidence_check_progress_singleton_check', sql`singleton`)],
);
