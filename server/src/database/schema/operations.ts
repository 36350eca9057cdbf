import { sql } from 'drizzle-orm';
import { boolean, check, pgTable, uuid } from 'drizzle-orm/pg-core';

/** One row. A restore replaces `epoch`, which invalidates every cursor. */
export const databaseState = pgTable(
  'database_state',
  {
    singleton: boolean().primaryKey().default(true),
    epoch: uuid().notNull().defaultRandom(),
  },
  () => [check('database_state_singleton_check', sql`singleton`)],
);
