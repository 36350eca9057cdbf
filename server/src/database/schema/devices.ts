import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../column-types';

/** What each phone last reported about one courier's outbox. */
export const deviceStatuses = pgTable(
  'device_statuses',
  {
    userId: text().notNull(),
    deviceId: text().notNull(),
    lastContactAt: isoTimestamp().notNull(),
    unsentCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.deviceId] })],
);
