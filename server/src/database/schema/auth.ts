import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../column-types';
import { users } from './organization';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id),
    deviceId: text(),
    createdAt: isoTimestamp().notNull(),
    expiresAt: isoTimestamp().notNull(),
    revokedAt: isoTimestamp(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

export const apiKeys = pgTable('api_keys', {
  keyHash: text().primaryKey(),
  name: text().notNull(),
  createdAt: isoTimestamp().notNull(),
  revokedAt: isoTimestamp(),
});
