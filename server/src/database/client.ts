import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & { $client: pg.Pool };
/** The pool or a transaction. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

export interface DatabaseOptions {
  poolSize?: number;
  statementTimeoutMs?: number;
  logger?: Logger;
}

export function createDatabase(databaseUrl: string, options: DatabaseOptions = {}): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'constancia',
    max: options.poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: options.statementTimeoutMs,
    keepAlive: true,
    // JIT compilation takes longer than any of the report queries that would trigger it.
    options: '-c TimeZone=UTC -c jit=off',
  });
  // Without a listener, a lost connection is an uncaught exception, whether idle or checked out.
  const logError = (error: Error): void =>
    options.logger?.warn({ reason: error.message }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** Use this rather than `database.transaction`, which leaks its connection when BEGIN fails. */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: QueryExecutor) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle({ client, casing: 'snake_case' }).transaction(operation);
  } finally {
    client.release();
  }
}

/** Returns the row of a query that always has one. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected at least one row, received rowCount=0');
  return row;
}
