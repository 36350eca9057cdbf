import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseConfig } from '../config';
import { startServer, type DependencyOverrides, type RunningServer } from '../start-server';
import { createTestDatabase } from './test-database';

/** Every required setting except the database and the evidence directory. */
export const TEST_ENVIRONMENT = {
  PORT: '0',
  PUBLIC_URL: 'http://127.0.0.1:3000',
  LOG_LEVEL: 'error',
  DATABASE_POOL_SIZE: '12',
  BUSINESS_TIME_ZONE: 'America/Lima',
  BACKUP_URL: 'disabled',
  OIDC_ISSUER: 'https://identity.invalid',
  OIDC_CLIENT_ID: 'constancia',
  OIDC_CLIENT_SECRET: 'test-client-secret',
};

export interface TestServer extends RunningServer {
  url: string;
  /** Fixes the server's clock; null returns it to the system's. */
  setTime(time: string | Date | null): void;
}

/** Starts the real server on a free port, on a throwaway database unless DATABASE_URL is given. */
export async function startTestServer(
  environment: Record<string, string> = {},
  overrides: DependencyOverrides = {},
): Promise<TestServer> {
  const testDatabase = environment.DATABASE_URL ? null : await createTestDatabase();
  const evidenceDirectory = await mkdtemp(join(tmpdir(), 'constancia-evidence-'));
  let fixedTime: string | Date | null = null;
  const config = parseConfig({
    ...TEST_ENVIRONMENT,
    DATABASE_URL: testDatabase?.databaseUrl,
    EVIDENCE_URL: evidenceDirectory,
    ...environment,
  });
  const clock = { now: () => new Date(fixedTime ?? Date.now()) };
  const server = await startServer(config, { clock, ...overrides });
  return {
    ...server,
    url: `http://127.0.0.1:${server.port}`,
    setTime: (time) => void (fixedTime = time),
    async stop() {
      await server.stop();
      await testDatabase?.dropDatabase();
      await rm(evidenceDirectory, { recursive: true, force: true });
    },
  };
}
