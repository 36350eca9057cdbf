import { eq } from 'drizzle-orm';
import type { Queryable } from './localDatabase';
import { syncState } from './schema';

export type SyncStateKey =
  | 'changesCursor'
  | 'databaseEpoch'
  | 'historyRanges'
  | 'lastSyncAt'
  | 'queryCache'
  | 'supervisorDrafts'
  | 'departedOrderIds'
  | 'newestNotificationId'
  | 'fullVerificationDate';

export async function readSyncState(db: Queryable, key: SyncStateKey): Promise<string | null> {
  const [row] = await db.select().from(syncState).where(eq(syncState.key, key));
  return row?.value ?? null;
}

export async function writeSyncState(
  db: Queryable,
  key: SyncStateKey,
  value: string,
): Promise<void> {
  await db
    .insert(syncState)
    .values({ key, value })
    .onConflictDoUpdate({ target: syncState.key, set: { value } });
}

export async function deleteSyncState(db: Queryable, key: SyncStateKey): Promise<void> {
  await db.delete(syncState).where(eq(syncState.key, key));
}
