import {
  ORDER_STATUSES,
  PRIORITIES,
  PROOF_ISSUES,
  PROOF_KINDS,
  STATUS_HISTORY_EVENTS,
  type Order,
} from '@constancia/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import { CURRENT_TRANSACTION_ID, isoTimestamp, transactionId } from '../column-types';
import { customers, users, zones } from './organization';

export const orderStatusEnum = pgEnum('order_status', ORDER_STATUSES);
export const priorityEnum = pgEnum('order_priority', PRIORITIES);

export const ORDER_ACTIVE_UNTIL = sql`(case when status in ('pending', 'en_route', 'rescheduled') then 'infinity' else status_changed_at end)`;

export const orders = pgTable(
  'orders',
  {
    id: text().primaryKey(),
    receiptNumber: text().notNull(),
    /** Unique through a hash exclusion constraint, because a long code exceeds a B-tree entry. */
    qrValue: text().notNull(),
    customerId: text()
      .notNull()
      .references(() => customers.id),
    zoneId: text()
      .notNull()
      .references(() => zones.id),
    courierId: text()
      .notNull()
      .references(() => users.id),
    /** Earlier assignees, who may still upload what they recorded offline. */
    formerCourierIds: text().array().notNull().default([]),
    priority: priorityEnum().notNull().default('normal'),
    highValue: boolean().notNull().default(false),
    unattendedAllowed: boolean().notNull().default(false),
    requiredProof: text({ enum: PROOF_KINDS }).array().notNull().default([]),
    cycle: text(),
    status: orderStatusEnum().notNull().default('pending'),
    proofIssue: text({ enum: PROOF_ISSUES }),
    /** Set when the customer changes while the order is closed, and cleared when it reopens. */
    frozenCustomer: jsonb().$type<Order['customer']>(),
    dueDate: date().notNull(),
    rescheduledTo: date(),
    scheduledDate: date()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(rescheduled_to, due_date)`),
    routeSequence: integer(),
    /** The result of `buildOrderSearchText`. */
    searchText: text().notNull(),
    statusChangedAt: isoTimestamp().notNull(),
    createdAt: isoTimestamp().notNull(),
    updatedAt: isoTimestamp().notNull(),
    revisedAt: isoTimestamp(),
    version: integer().notNull().default(1),
    changeXid: transactionId()
      .notNull()
      .default(CURRENT_TRANSACTION_ID)
      .$onUpdate(() => CURRENT_TRANSACTION_ID),
  },
  (table) => [
    index('orders_courier_change_index').on(table.courierId, table.changeXid),
    index('orders_courier_schedule_index').on(table.courierId, table.scheduledDate),
    index('orders_receipt_index').on(table.receiptNumber),
    index('orders_cycle_index')
      .on(table.cycle, table.zoneId, table.receiptNumber, table.id)
      .where(sql`cycle is not null`),
    index('orders_customer_index').on(table.customerId, table.dueDate),
    index('orders_unfrozen_customer_index')
      .on(table.customerId)
      .where(sql`frozen_customer is null`),
    index('orders_courier_download_index').on(table.courierId, ORDER_ACTIVE_UNTIL),
    index('orders_progress_index').on(
      table.zoneId,
      table.scheduledDate,
      table.courierId,
      table.status,
      table.proofIssue,
    ),
    index('orders_rejected_proof_index')
      .on(table.zoneId)
      .where(sql`proof_issue = 'rejected'`),
    index('orders_search_index')
      .using('gin', sql`lower(regexp_replace(search_text, '[^A-Za-z0-9]', '', 'g')) gin_trgm_ops`)
      // Bounds the pending list that one delivery can be made to merge.
      .with({ gin_pending_list_limit: 512 }),
    index('orders_receipt_search_index').on(
      sql`lower(regexp_replace(receipt_number, '[^A-Za-z0-9]', '', 'g'))`,
    ),
    index('orders_recent_index').on(ORDER_ACTIVE_UNTIL, table.zoneId, table.courierId),
    index('orders_open_index')
      .on(table.zoneId, table.courierId, table.dueDate, table.scheduledDate)
      // A deduplicated entry cannot be marked dead while one of its orders is still open.
      .with({ deduplicate_items: false })
      .where(sql`status in ('pending', 'en_route', 'rescheduled')`),
    index('orders_moved_change_index')
      .on(table.changeXid)
      .where(sql`former_courier_ids <> '{}'`),
    check(
      'orders_rescheduled_date_check',
      sql`status <> 'rescheduled' or rescheduled_to is not null`,
    ),
  ],
);

export const statusHistory = pgTable(
  'status_history',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    orderId: text()
      .notNull()
      .references(() => orders.id),
    event: text({ enum: STATUS_HISTORY_EVENTS }).notNull(),
    status: orderStatusEnum().notNull(),
    occurredAt: isoTimestamp().notNull(),
    userId: text(),
    fromCourierId: text(),
    toCourierId: text(),
    createdXid: transactionId().notNull().default(CURRENT_TRANSACTION_ID),
  },
  (table) => [
    index('status_history_order_index').on(table.orderId),
    index('status_history_feed_index').on(table.createdXid, table.id),
  ],
);
