import type { HonoRequest } from 'hono';
import type pg from 'pg';
import {
  createDatabase,
  createExecutor,
  getBackendId,
  IDLE_TRANSACTION_TIMEOUT_MS,
  type Database,
  type DatabaseOptions,
  type QueryExecutor,
} from './client';

const UPLOAD_POOL_SHARE = 3 / 8;
const CONTROL_POOL_SHARE = 1 / 8;
const SEARCH_POOL_SHARE = 1 / 8;
const RESERVED_STATEMENT_TIMEOUT_MS = 10_000;
/** Outlasts a stalled transaction, so that an import behind one still succeeds. */
const SHARED_LOCK_TIMEOUT_MS = IDLE_TRANSACTION_TIMEOUT_MS + 5000;
const UPLOAD_LOCK_TIMEOUT_MS = 300;
const UPLOAD_LOCK_RETRY_PERIOD_MS = 8000;

/** Separate pools, so that exhausting one leaves the requests of the others unaffected. */
export type RequestPools = {
  shared: Database;
  /** Bounds the processors that text searches, which arrive at each key, can occupy. */
  search: Database;
  /** For couriers' writes. */
  uploads: Database;
  /** For authentication, the health check and cancellations, which wait for no lock. */
  control: Database;
};

/** Divides `poolSize` connections among the pools, each of which gets at least one. */
export function createRequestPools(
  databaseUrl: string,
  options: DatabaseOptions & { poolSize: number; statementTimeoutMs: number },
): RequestPools {
  const computeSize = (share: number): number => Math.max(1, Math.floor(options.poolSize * share));
  const uploadPoolSize = computeSize(UPLOAD_POOL_SHARE);
  const controlPoolSize = computeSize(CONTROL_POOL_SHARE);
  const searchPoolSize = computeSize(SEARCH_POOL_SHARE);
  const reservedOptions = {
    ...options,
    statementTimeoutMs: Math.min(options.statementTimeoutMs, RESERVED_STATEMENT_TIMEOUT_MS),
  };
  return {
    shared: createDatabase(databaseUrl, {
      ...options,
      poolSize: Math.max(1, options.poolSize - uploadPoolSize - controlPoolSize - searchPoolSize),
      lockTimeoutMs: SHARED_LOCK_TIMEOUT_MS,
    }),
    search: createDatabase(databaseUrl, {
      ...options,
      poolSize: searchPoolSize,
      lockTimeoutMs: SHARED_LOCK_TIMEOUT_MS,
    }),
    uploads: createDatabase(databaseUrl, {
      ...reservedOptions,
      poolSize: uploadPoolSize,
      lockTimeoutMs: UPLOAD_LOCK_TIMEOUT_MS,
      lockRetryPeriodMs: UPLOAD_LOCK_RETRY_PERIOD_MS,
    }),
    control: createDatabase(databaseUrl, { ...reservedOptions, poolSize: controlPoolSize }),
  };
}

/** Returns an executor for reads, whose queries PostgreSQL cancels when `request`'s client leaves. */
export function createReadExecutor(
  { pools }: { pools: RequestPools },
  request: Pick<HonoRequest, 'raw' | 'query'>,
): QueryExecutor {
  const { signal } = request.raw;
  const { $client: pool } = request.query('search') ? pools.search : pools.shared;

  async function runQuery(query: pg.QueryConfig, values?: unknown[]): Promise<pg.QueryResult> {
    const client = await pool.connect();
    let cancellation: Promise<unknown> | undefined;
    const cancelQuery = (): void => {
      cancellation = pools.control.$client
        .query('select pg_cancel_backend($1)', [getBackendId(client)])
        // The statement's timeout remains.
        .catch(() => undefined);
    };
    try {
      signal.throwIfAborted();
      signal.addEventListener('abort', cancelQuery);
      return await client.query(query, values);
    } finally {
      signal.removeEventListener('abort', cancelQuery);
      // A cancellation still in flight would reach the connection's next query.
      await cancellation;
      client.release();
    }
  }

  return createExecutor({ query: runQuery as pg.Pool['query'] });
}
