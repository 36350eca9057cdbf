import type {
  BulkWriteResult,
  DeviceAuditAction,
  HistoryEntry,
  Notification,
  OutcomeState,
  SyncedOrder,
  VisitOutcome,
  Zone,
} from '@constancia/domain';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The server's last known state. Queued changes are overlaid in memory, never written here. */
export const orders = sqliteTable('orders', {
  id: text('id').primaryKey(),
  content: text('content', { mode: 'json' }).$type<SyncedOrder>().notNull(),
  searchText: text('search_text').notNull(),
  /** True once the order has left the courier. */
  isHidden: integer('is_hidden', { mode: 'boolean' }).notNull(),
});

export const zones = sqliteTable('zones', {
  id: text('id').primaryKey(),
  content: text('content', { mode: 'json' }).$type<Zone>().notNull(),
});

export const visits = sqliteTable(
  'visits',
  {
    id: text('id').primaryKey(),
    orderId: text('order_id').notNull(),
    outcome: text('outcome').$type<VisitOutcome>().notNull(),
    /** `applied` while the visit is queued. */
    outcomeState: text('outcome_state').$type<OutcomeState>().notNull(),
    /** In UTC, so that the column sorts chronologically. */
    occurredAt: text('occurred_at').notNull(),
    businessDate: text('business_date').notNull(),
    searchText: text('search_text').notNull(),
    /** True once a download has supplied the row; an upload's response may then be older. */
    isDownloaded: integer('is_downloaded', { mode: 'boolean' }).notNull(),
    entry: text('entry', { mode: 'json' }).$type<HistoryEntry>().notNull(),
  },
  (table) => [
    index('visits_order_id_index').on(table.orderId),
    // Covers History's search, which then reads no JSON.
    index('visits_date_index').on(
      table.businessDate,
      table.occurredAt,
      table.id,
      table.outcome,
      table.searchText,
    ),
  ],
);

export const drafts = sqliteTable('drafts', {
  orderId: text('order_id').primaryKey(),
  content: text('content', { mode: 'json' }).notNull(),
  updatedAt: text('updated_at').notNull(),
});

export const outbox = sqliteTable(
  'outbox',
  {
    sequence: integer('sequence').primaryKey({ autoIncrement: true }),
    id: text('id').notNull().unique(),
    kind: text('kind').notNull(),
    orderId: text('order_id'),
    state: text('state').notNull(),
    attempts: integer('attempts').notNull().default(0),
    nextAttemptAtMs: integer('next_attempt_at_ms'),
    lastError: text('last_error'),
    createdAt: text('created_at').notNull(),
    completedAt: text('completed_at'),
    skippedRecords: text('skipped_records', { mode: 'json' }).$type<BulkWriteResult['skipped']>(),
    subject: text('subject', { mode: 'json' }),
    payload: text('payload', { mode: 'json' }).notNull(),
  },
  (table) => [index('outbox_state_index').on(table.state, table.completedAt)],
);

/** Local evidence files that the server also holds, and that may therefore be evicted. */
export const evidenceCopies = sqliteTable('evidence_copies', {
  path: text('path').primaryKey(),
  acknowledgedAt: text('acknowledged_at').notNull(),
});

/** Evidence files that may not be on disk yet. A row has either `sourcePath` or `contentBase64`. */
export const evidenceJournal = sqliteTable('evidence_journal', {
  path: text('path').primaryKey(),
  writtenAtMs: integer('written_at_ms').notNull(),
  sourcePath: text('source_path'),
  contentBase64: text('content_base64'),
});

export const notifications = sqliteTable(
  'notifications',
  {
    id: text('id').primaryKey(),
    receivedAt: text('received_at').notNull(),
    readState: text('read_state').$type<'unread' | 'read_locally' | 'read'>().notNull(),
    content: text('content', { mode: 'json' }).$type<Notification>().notNull(),
  },
  (table) => [index('notifications_received_at_index').on(table.receivedAt)],
);

export const auditEntries = sqliteTable(
  'audit_entries',
  {
    id: text('id').primaryKey(),
    action: text('action').$type<DeviceAuditAction>().notNull(),
    entityId: text('entity_id').notNull(),
    at: text('at').notNull(),
    uploadedAt: text('uploaded_at'),
  },
  (table) => [index('audit_entries_uploaded_at_index').on(table.uploadedAt)],
);

export const syncState = sqliteTable('sync_state', {
  key: text('key').primaryKey(),
  value: text('value').notNull(),
});
