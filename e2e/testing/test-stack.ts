import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startBackend } from '../../dev/scripts/backend';
import { findFreePort, LOOPBACK_ADDRESS } from '../../dev/scripts/ports';
import { bindQueryRows } from '../../server/src/testing/query-rows';
import { createTestDatabase } from '../../server/src/testing/test-database';
import { serveWebExport } from './web-export';

/** Starts the real server, the identity provider and the web export on a throwaway database. */
export async function startTestStack(environment: Record<string, string> = {}) {
  const { databaseUrl, dropDatabase } = await createTestDatabase();
  const evidenceDirectory = await mkdtemp(join(tmpdir(), 'constancia-evidence-'));
  const apiPort = await findFreePort();
  const webServer = await serveWebExport(`http://${LOOPBACK_ADDRESS}:${apiPort}`);
  let clockOffsetMs = 0;
  const backend = await startBackend(
    {
      databaseUrl,
      evidenceDirectory,
      apiPort,
      identityPort: 0,
      appPort: webServer.port,
      environment: { LOG_LEVEL: 'error', DATABASE_POOL_SIZE: '8', ...environment },
    },
    { clock: { now: () => new Date(Date.now() + clockOffsetMs) } },
  );
  return {
    ...backend,
    appUrl: `http://${LOOPBACK_ADDRESS}:${webServer.port}`,
    /** Moves the server's clock, which keeps running. Null returns it to the system's. */
    setTime(time: string | number | Date | null) {
      clockOffsetMs = time === null ? 0 : new Date(time).getTime() - Date.now();
    },
    queryRows: bindQueryRows(() => backend.database),
    async stop() {
      webServer.stop();
      await backend.stop();
      await dropDatabase();
      await rm(evidenceDirectory, { recursive: true, force: true });
    },
  };
}
export type TestStack = Awaited<ReturnType<typeof startTestStack>>;
