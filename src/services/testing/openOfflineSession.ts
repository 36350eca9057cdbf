import { buildOrderSearchText, type Profile, type SyncedOrder } from '@constancia/domain';
import { upsertRows } from '../storage/batchStatements';
import { openLocalDatabase } from '../storage/localDatabase';
import * as tables from '../storage/schema';
import { writeSyncState } from '../storage/syncState';
import { createUserSession } from '../session/createUserSession';
import type { SessionPlatform } from '../session/createUserSession';
import { getStorageName } from '../storage/storageName';
import { createProfileFixture } from './fixtures';
import { createNodePlatform } from './nodePlatform';

interface OfflineSessionOptions {
  orders?: SyncedOrder[];
  profile?: Profile;
  /** Pass the same platform again to simulate a restart. */
  platform?: SessionPlatform;
}

/** Opens a real session that holds `orders` and has no token, so that it sends nothing. */
export async function openOfflineSession({
  orders = [],
  profile = createProfileFixture(),
  platform = createNodePlatform(),
}: OfflineSessionOptions = {}) {
  const connection = await platform.openSqliteConnection(getStorageName(profile.id));
  const database = await openLocalDatabase(connection);
  const rows = orders.map((content) => ({
    id: content.id,
    content,
    searchText: buildOrderSearchText(content.receiptNumber, content.customer),
    isHidden: false,
  }));
  await database.write(async (db) => {
    await upsertRows(db, tables.orders, rows);
    await writeSyncState(db, 'lastSyncAt', new Date().toISOString());
  });
  await database.close();
  return createUserSession(platform, profile, null, { deviceId: 'device-1', onUnauthorized() {} });
}
