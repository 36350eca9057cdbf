import { openDatabaseAsync } from 'expo-sqlite';
import type { SqliteConnection, SqliteValue } from '../storage';

export async function openSqliteConnection(storageName: string): Promise<SqliteConnection> {
  // A cached connection would share its transaction with a session that is still closing.
  const database = await openDatabaseAsync(`${storageName}.db`, { useNewConnection: true });
  return {
    executeScript: (sql) => database.execAsync(sql),
    async executeStatement(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqliteValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
