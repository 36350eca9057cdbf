import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { migrateDatabase } from '../database/migrate';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/constancia_dev';

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one statement on the server's maintenance database. */
export async function runMaintenanceQuery(
  databaseUrl: string,
  text: string,
  values: unknown[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const { host, username } = new URL(databaseUrl);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} as ${username} (${error.message || error.code}). ` +
        'Start PostgreSQL, or set DATABASE_URL to a server and a user that can create databases.',
    );
  });
  return client.query(text, values).finally(() => client.end());
}

export interface TestDatabase {
  databaseUrl: string;
  dropDatabase(): Promise<void>;
}

/** Creates a throwaway database on the server that DATABASE_URL names. */
export async function createTestDatabase({ migrate = true } = {}): Promise<TestDatabase> {
  const serverUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  const databaseName = `constancia_test_${randomBytes(8).toString('hex')}`;
  await runMaintenanceQuery(serverUrl, `create database ${databaseName}`);
  const databaseUrl = replaceDatabaseName(serverUrl, databaseName);
  if (migrate) await migrateDatabase(databaseUrl);
  return {
    databaseUrl,
    async dropDatabase() {
      await runMaintenanceQuery(serverUrl, `drop database if exists ${databaseName} with (force)`);
    },
  };
}
