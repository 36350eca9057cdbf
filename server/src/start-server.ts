import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { destination, pino, type Logger } from 'pino';
import { createApp } from './app';
import type { Config } from './config';
import { createRequestPools } from './database/request-pools';
import { systemClock, type AppDependencies } from './dependencies';
import { startPushHub } from './notifications/push-hub';
import { createJournalStorage } from './recovery/journal-storage';
import { verifyInstance } from './recovery/verify-instance';
import { createEvidenceStorage } from './storage/evidence-storage';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_SWEEP_INTERVAL_MS = 50;
// Longer than a reverse proxy's usual 60 s, so that the proxy closes an idle connection first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const LOG_BUFFER_BYTES = 4096;
const LOG_FLUSH_INTERVAL_MS = 100;

export interface RunningServer extends AppDependencies {
  port: number;
  /** Finishes the requests in flight, then releases every connection. */
  stop(): Promise<void>;
}

export type DependencyOverrides = Partial<
  Pick<AppDependencies, 'clock' | 'logger' | 'evidenceStorage'>
>;

/** Without the buffer, each line is a round trip to the thread pool. pino flushes it on exit. */
function createLogger({ LOG_LEVEL }: Config): Logger {
  return pino(
    { level: LOG_LEVEL },
    destination({ sync: false, minLength: LOG_BUFFER_BYTES, periodicFlush: LOG_FLUSH_INTERVAL_MS }),
  );
}

export async function startServer(
  config: Config,
  overrides: DependencyOverrides = {},
): Promise<RunningServer> {
  const {
    clock = systemClock,
    logger = createLogger(config),
    evidenceStorage = createEvidenceStorage(config.EVIDENCE_URL),
  } = overrides;
  const journal = createJournalStorage(config);
  const pools = createRequestPools(config.DATABASE_URL, {
    poolSize: config.DATABASE_POOL_SIZE,
    statementTimeoutMs: config.STATEMENT_TIMEOUT_MS,
    verifyConnection: (connection) => verifyInstance(connection, { journal, clock, logger }),
    logger,
  });
  const pushHub = await startPushHub({
    databaseUrl: config.DATABASE_URL,
    database: pools.control,
    clock,
    logger,
  });
  const dependencies = {
    config,
    database: pools.shared,
    pools,
    evidenceStorage,
    pushHub,
    clock,
    logger,
  };
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    getRequestListener(createApp(dependencies).fetch),
  );

  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  function closeIdleConnections(): void {
    server.closeIdleConnections();
    // Node counts a connection as idle only after its first request.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  async function stop(): Promise<void> {
    const closed = new Promise((resolve) => server.close(resolve));
    const sweepTimer = setInterval(closeIdleConnections, IDLE_SWEEP_INTERVAL_MS);
    const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await Promise.all([pushHub.close(), closed]);
    clearInterval(sweepTimer);
    clearTimeout(deadlineTimer);
    await Promise.all(Object.values(pools).map((pool) => pool.$client.end()));
  }

  try {
    await once(server.listen(config.PORT, config.HOST), 'listening');
  } catch (error) {
    await stop();
    throw error;
  }
  return { ...dependencies, port: (server.address() as AddressInfo).port, stop };
}
