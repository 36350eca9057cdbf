import { Socket } from 'node:net';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { DatabaseConnectionError, isLockTimeout } from './query-error';

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_TIMEOUT_MS = 10_000;
/** With the system's default, a job's connection to a lost host keeps its advisory lock for 2 hours. */
const KEEP_ALIVE_DELAY_S = 60;
/** Releases the locks of a process that stalls inside a transaction. */
export const IDLE_TRANSACTION_TIMEOUT_MS = 15_000;
/** PostgreSQL answers a statement by its timeout, so a longer silence is a lost connection. */
const RESPONSE_MARGIN_MS = 5000;

export type Database = NodePgDatabase & { $client: LockRetryPool };
/** The pool or a transaction. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

export interface DatabaseOptions {
  poolSize?: number;
  statementTimeoutMs?: number;
  lockTimeoutMs?: number;
  /** For this long, a statement or transaction that reaches `lockTimeoutMs` is run again. */
  lockRetryPeriodMs?: number;
  /** Runs on each new connection, before any other query. */
  verifyConnection?(connection: QueryExecutor): Promise<void>;
  logger?: Logger;
}

/** Between attempts, a write that waits for a lock gives its connection to the next in the queue. */
class LockRetryPool extends pg.Pool {
  lockRetryPeriodMs = 0;

  async retryAfterLockTimeout<Result>(attempt: () => Promise<Result>): Promise<Result> {
    const deadlineMs = performance.now() + this.lockRetryPeriodMs;
    for (;;) {
      try {
        return await attempt();
      } catch (error) {
        if (!isLockTimeout(error) || performance.now() >= deadlineMs) throw error;
      }
    }
  }

  override query = ((query: pg.QueryConfig, values?: unknown[]) =>
    this.retryAfterLockTimeout(() => super.query(query, values))) as pg.Pool['query'];
}

const backendIdByClient = new WeakMap<pg.ClientBase, number>();

/** Returns the id of a pooled client's server process. The protocol's own is false behind PgBouncer. */
export function getBackendId(client: pg.ClientBase): number | undefined {
  return backendIdByClient.get(client);
}

export function createExecutor(client: Pick<pg.Pool, 'query'>): NodePgDatabase {
  return drizzle({ client: client as pg.Pool, casing: 'snake_case' });
}

async function configureConnection(client: pg.ClientBase, options: DatabaseOptions): Promise<void> {
  const settings = {
    TimeZone: 'UTC',
    // JIT compilation takes longer than any of the report queries that would trigger it.
    jit: 'off',
    statement_timeout: options.statementTimeoutMs,
    lock_timeout: options.lockTimeoutMs,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    tcp_keepalives_idle: KEEP_ALIVE_DELAY_S,
  };
  // PgBouncer refuses these as startup parameters.
  const { rows } = await client.query<{ backendId: number }>(
    'select pg_backend_pid() as "backendId", set_config(key, value, false) from json_each_text($1)',
    [JSON.stringify(settings)],
  );
  backendIdByClient.set(client, getFirstRow(rows).backendId);
  await options.verifyConnection?.(createExecutor(client));
}

function createSocket({ statementTimeoutMs }: DatabaseOptions): Socket {
  const socket = new Socket();
  if (!statementTimeoutMs) return socket;
  const timeoutMs = statementTimeoutMs + RESPONSE_MARGIN_MS;
  return socket.setTimeout(timeoutMs, () =>
    socket.destroy(new Error(`PostgreSQL did not answer within timeoutMs=${timeoutMs}`)),
  );
}

export function createDatabase(databaseUrl: string, options: DatabaseOptions = {}): Database {
  const pool = new LockRetryPool({
    connectionString: databaseUrl,
    application_name: 'constancia',
    max: options.poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Closes an idle connection before its socket's timeout reports it as lost.
    idleTimeoutMillis: Math.min(IDLE_CONNECTION_TIMEOUT_MS, options.statementTimeoutMs ?? Infinity),
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_S * 1000,
    stream: () => createSocket(options),
    onConnect: (client) => configureConnection(client, options),
  });
  pool.lockRetryPeriodMs = options.lockRetryPeriodMs ?? 0;
  // Without a listener, a lost connection is an uncaught exception, whether idle or checked out.
  const logError = (error: Error): void =>
    options.logger?.warn({ reason: error.message }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return createExecutor(pool) as Database;
}

/** Use this rather than `database.transaction`, which leaks its connection when BEGIN fails. */
export function runTransaction<Result>(
  { $client: pool }: Database,
  operation: (transaction: QueryExecutor) => Promise<Result>,
): Promise<Result> {
  return pool.retryAfterLockTimeout(async () => {
    const client = await pool.connect().catch((cause: Error) => {
      throw new DatabaseConnectionError(cause.message, { cause });
    });
    try {
      return await createExecutor(client).transaction(operation);
    } finally {
      client.release();
    }
  });
}

/** Returns the row of a query that always has one. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected at least one row, received rowCount=0');
  return row;
}
