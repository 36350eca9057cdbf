import { DAY_MS, INBOX_SIZE, MAX_UPLOAD_BATCH_SIZE, type Notification } from '@constancia/domain';
import { and, desc, eq, inArray, lt, ne, notInArray, or, type SQLWrapper } from 'drizzle-orm';
import type { StoreApi } from 'zustand/vanilla';
import type { SyncApi } from '../api/syncApi';
import { matchAnyValue, upsertRows } from '../storage/batchStatements';
import type { LocalDatabase, Queryable, Transaction } from '../storage/localDatabase';
import { notifications } from '../storage/schema';
import { readSyncState, writeSyncState } from '../storage/syncState';
import type { SyncEvents } from './syncEvents';

/** A download stops at the page that reaches this far before the newest notification. */
const MAX_CATCH_UP_MS = 14 * DAY_MS;
/** After a long time offline, only alerts and the newest notifications interrupt the user. */
const MAX_ANNOUNCEMENT_COUNT = 3;

export interface Inbox {
  database: LocalDatabase;
  /** Newest first. */
  store: StoreApi<Notification[]>;
  events: SyncEvents;
}

function selectNewestIds(db: Queryable): SQLWrapper {
  const { id, receivedAt } = notifications;
  return db.select({ id }).from(notifications).orderBy(desc(receivedAt)).limit(INBOX_SIZE);
}

export async function deleteNotificationsBefore(db: Queryable, cutoff: string): Promise<void> {
  const { id, receivedAt, readState } = notifications;
  await db
    .delete(notifications)
    .where(
      and(
        lt(receivedAt, cutoff),
        ne(readState, 'read_locally'),
        notInArray(id, selectNewestIds(db)),
      ),
    );
}

export async function loadNotifications({ store }: Inbox, transaction: Transaction): Promise<void> {
  const { id, receivedAt, readState } = notifications;
  const rows = await transaction
    .select()
    .from(notifications)
    .where(or(eq(readState, 'unread'), inArray(id, selectNewestIds(transaction))))
    .orderBy(desc(receivedAt));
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
    const announced = changed
      .filter(({ read }) => !read)
      .filter(({ type }, index) => type === 'alert' || index < MAX_ANNOUNCEMENT_COUNT);
    for (const notification of announced.reverse()) {
      transaction.afterCommit(() =>
        inbox.events.emitEvent({ type: 'notification_received', notification }),
      );
    }
  });
}

/** Reads pages until it reaches the newest notification of the previous download. */
export async function downloadNotifications(
  inbox: Inbox,
  api: SyncApi,
  { shouldAnnounce }: { shouldAnnounce: boolean },
): Promise<void> {
  const { database } = inbox;
  let page = await api.listNotifications({ limit: INBOX_SIZE });
  const [newest] = page.items;
  if (!newest) return;
  const knownId = await database.read((db) => readSyncState(db, 'newestNotificationId'));
  const oldestTimeMs = Date.parse(newest.receivedAt) - MAX_CATCH_UP_MS;
  const endsDownload = ({ id, receivedAt }: Notification): boolean =>
    id === knownId || Date.parse(receivedAt) < oldestTimeMs;
  const received = [...page.items];
  while (page.nextCursor && !page.items.some(endsDownload)) {
    page = await api.listNotifications({ limit: INBOX_SIZE, cursor: page.nextCursor });
    received.push(...page.items);
  }
  await storeNotifications(inbox, received, { shouldAnnounce });
  if (newest.id === knownId) return;
  await database.write((db) => writeSyncState(db, 'newestNotificationId', newest.id));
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
