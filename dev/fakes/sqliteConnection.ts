import { openSqliteConnection as openNativeConnection } from '../../src/platform/native/sqliteConnection';
import type { SqliteConnection } from '../../src/platform/storage';

/** The real adapter. Without shared memory, a browser gets the phone's WAL mode only under this lock. */
export async function openSqliteConnection(storageName: string): Promise<SqliteConnection> {
  const connection = await openNativeConnection(storageName);
  await connection.executeScript('PRAGMA locking_mode = EXCLUSIVE');
  return connection;
}
