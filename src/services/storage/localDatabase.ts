import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqliteConnection } from '../../platform/storage';
import migrationScripts from './migrations/scripts.json';

export type Queryable = SqliteRemoteDatabase;

/** Registers an in-memory update. It runs after COMMIT and before the next database operation. */
export type AfterCommit = (callback: () => void) => void;

export interface Transaction extends Queryable {
  afterCommit: AfterCommit;
}

/** Operations run one at a time, so calling `read` or `write` inside another one deadlocks. */
export interface LocalDatabase {
  read<Result>(operation: (db: Queryable) => PromiseLike<Result>): Promise<Result>;
  /** Runs `operation` in one transaction. */
  write<Result>(operation: (transaction: Transaction) => PromiseLike<Result>): Promise<Result>;
  /** Waits for the operations that were already requested. Later ones reject. */
  close(): Promise<void>;
}

export class DatabaseClosedError extends Error {
  override name = 'DatabaseClosedError';
}

// synchronous=FULL makes a confirmed delivery survive a power loss. iOS also needs fullfsync,
// because its fsync leaves data in the drive's cache. The 16 MB page cache holds the index that
// History searches, which outgrows the default 2 MB at about 12,000 visits.
// busy_timeout is first because journal_mode reads the file, which a closing session can have locked.
const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  PRAGMA cache_size = -16384;
  PRAGMA foreign_keys = ON;`;

async function runTransaction<Result>(
  connection: SqliteConnection,
  operation: () => PromiseLike<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and a failing ROLLBACK would hide the cause.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(connection: SqliteConnection): Promise<void> {
  const [row] = await connection.executeStatement('PRAGMA user_version', []);
  const appliedCount = Number(row?.[0]);
  for (const [index, script] of migrationScripts.entries()) {
    if (index < appliedCount) continue;
    await runTransaction(connection, () =>
      connection.executeScript(`${script}\nPRAGMA user_version = ${index + 1};`),
    );
  }
}

export async function openLocalDatabase(connection: SqliteConnection): Promise<LocalDatabase> {
  try {
    await connection.executeScript(CONNECTION_PRAGMAS);
    await applyMigrations(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const mutex = new Mutex();
  let isClosed = false;
  let commitCallbacks: (() => void)[] = [];
  const db = drizzle(async (sql, parameters, method) => {
    const rows = await connection.executeStatement(sql, parameters);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  const afterCommit: AfterCommit = (callback) => commitCallbacks.push(callback);
  const transaction = Object.assign(db, { afterCommit });

  function runExclusive<Result>(operation: () => PromiseLike<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      if (isClosed) throw new DatabaseClosedError('The session database is closed');
      return operation();
    });
  }

  return {
    read: (operation) => runExclusive(() => operation(db)),
    write: (operation) =>
      runExclusive(async () => {
        commitCallbacks = [];
        const result = await runTransaction(connection, () => operation(transaction));
        for (const callback of commitCallbacks) {
          try {
            callback();
          } catch (error) {
            // A store subscriber that throws must not make a committed write look failed.
            console.error('afterCommit callback failed', error);
          }
        }
        return result;
      }),
    close: () =>
      runExclusive(() => {
        isClosed = true;
        return connection.close();
      }),
  };
}
