import type { NotificationContent } from '@constancia/domain';
import { bigint, boolean, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../column-types';
import { orders } from './orders';
import { users } from './organization';

export const notifications = pgTable(
  'notifications',
  {
    /** Random, so that a restored database cannot reuse an id that a phone already holds. */
    id: text()
      .primaryKey()
      .$defaultFn(() => crypto.randomUUID()),
    sequenceNumber: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    userId: text()
      .notNull()
      .references(() => users.id),
    orderId: text().references(() => orders.id),
    content: jsonb().$type<NotificationContent>().notNull(),
    receivedAt: isoTimestamp().notNull(),
    read: boolean().notNull().default(false),
  },
  (table) => [index('notifications_user_index').on(table.userId, table.sequenceNumber)],
);
