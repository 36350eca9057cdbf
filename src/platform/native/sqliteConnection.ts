import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqliteConnection, SqliteValue } from '../storage';

const MAX_CACHED_STATEMENTS = 64;
// Batch inserts are longer, differ with each row count, and would retain their large parameters.
const MAX_CACHED_SQL_LENGTH = 1500;

export async function openSqliteConnection(storageName: string): Promise<SqliteConnection> {
  // A cached connection would share its transaction with a session that is still closing.
  const database = await openDatabaseAsync(`${storageName}.db`, { useNewConnection: true });
  // Reusing a prepared statement saves two of its three or four calls to the native module.
  const statementBySql = new Map<string, SQLiteStatement>();
  return {
    executeScript: (sql) => database.execAsync(sql),
    async executeStatement(sql, parameters) {
      const statement = statementBySql.get(sql) ?? (await database.prepareAsync(sql));
      statementBySql.delete(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqliteValue>>(parameters);
        const rows = await result.getAllAsync();
        if (sql.length <= MAX_CACHED_SQL_LENGTH && statementBySql.size < MAX_CACHED_STATEMENTS) {
          statementBySql.set(sql, statement);
        }
        return rows;
      } finally {
        if (!statementBySql.has(sql)) await statement.finalizeAsync();
      }
    },
    async close() {
      for (const statement of statementBySql.values()) await statement.finalizeAsync();
      statementBySql.clear();
      await database.closeAsync();
    },
  };
}
