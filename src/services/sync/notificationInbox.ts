import { MAX_UPLOAD_BATCH_SIZE, type Notification } from '@constancia/domain';
import { and, desc, eq } from 'drizzle-orm';
import type { StoreApi } from 'zustand/vanilla';
import type { SyncApi } from '../api/syncApi';
import { matchAnyValue, upsertRows } from '../storage/batchStatements';
import type { LocalDatabase, Transaction } from '../storage/localDatabase';
import { notifications } from '../storage/schema';
import type { SyncEvents } from './syncEvents';

/** The inbox shows this many of the newest notifications. */
const INBOX_SIZE = 100;
/** After a long time offline, only the newest notifications interrupt the user. */
const MAX_ANNOUNCEMENT_COUNT = 3;

export interface Inbox {
  database: LocalDatabase;
  /** Newest first. */
  store: StoreApi<Notification[]>;
  events: SyncEvents;
}

export async function loadNotifications({ store }: Inbox, transaction: Transaction): Promise<void> {
  const rows = await transaction
    .select()
    .from(notifications)
    .orderBy(desc(notifications.receivedAt))
    .limit(INBOX_SIZE);
  const inbox = rows.map((row) => ({ ...row.content, read: row.readState !== 'unread' }));
  transaction.afterCommit(() => store.setState(inbox, true));
}

/** Stores notifications, given newest first. One that arrives twice is announced once. */
export function storeNotifications(
  inbox: Inbox,
  received: Notification[],
  { shouldAnnounce }: { shouldAnnounce: boolean },
): Promise<void> {
  return inbox.database.write(async (transaction) => {
    const receivedIds = received.map(({ id }) => id);
    const storedRows = await transaction
      .select({ id: notifications.id, readState: notifications.readState })
      .from(notifications)
      .where(matchAnyValue(notifications.id, receivedIds));
    const readStateById = new Map(storedRows.map(({ id, readState }) => [id, readState]));
    const changed = received.filter(
      ({ id, read }) => !readStateById.has(id) || (read && readStateById.get(id) !== 'read'),
    );
    if (changed.length === 0) return;

    const rows = changed.map((content) => ({
      id: content.id,
      receivedAt: new Date(content.receivedAt).toISOString(),
      readState: content.read ? ('read' as const) : ('unread' as const),
      content,
    }));
    await upsertRows(transaction, notifications, rows);
    await loadNotifications(inbox, transaction);
    if (!shouldAnnounce) return;
    const announced = changed.filter(({ read }) => !read).slice(0, MAX_ANNOUNCEMENT_COUNT);
    for (const notification of announced.reverse()) {
      transaction.afterCommit(() =>
        inbox.events.emitEvent({ type: 'notification_received', notification }),
      );
    }
  });
}

export async function downloadNotifications(
  inbox: Inbox,
  api: SyncApi,
  { shouldAnnounce }: { shouldAnnounce: boolean },
): Promise<void> {
  const { items } = await api.listNotifications({ limit: INBOX_SIZE });
  if (items.length > 0) await storeNotifications(inbox, items, { shouldAnnounce });
}

export function markNotificationsRead(inbox: Inbox, ids: string[]): Promise<void> {
  return inbox.database.write(async (transaction) => {
    await transaction
      .update(notifications)
      .set({ readState: 'read_locally' })
      .where(and(matchAnyValue(notifications.id, ids), eq(notifications.readState, 'unread')));
    await loadNotifications(inbox, transaction);
  });
}

export async function uploadReadReceipts({ database }: Inbox, api: SyncApi): Promise<void> {
  for (;;) {
    const rows = await database.read((db) =>
      db
        .select({ id: notifications.id })
        .from(notifications)
        .where(eq(notifications.readState, 'read_locally'))
        .limit(MAX_UPLOAD_BATCH_SIZE),
    );
    if (rows.length === 0) return;
    const ids = rows.map(({ id }) => id);
    await api.markNotificationsRead(ids);
    await database.write((db) =>
      db
        .update(notifications)
        .set({ readState: 'read' })
        .where(matchAnyValue(notifications.id, ids)),
    );
  }
}
