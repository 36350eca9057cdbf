import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { MIGRATIONS_DIRECTORY } from '../resource-paths';

const UNDEFINED_TABLE_CODE = '42P01';

async function countRows(client: pg.Client, tableName: string): Promise<number> {
  try {
    return (await client.query(`select from ${tableName}`)).rowCount ?? 0;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE_CODE) return 0;
    throw error;
  }
}

/** Throws, with the remedy, unless the database is reachable and ready for this build. */
export async function verifyDatabaseSchema(databaseUrl: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} ` +
        `(${error.message || error.code}). Check DATABASE_URL.`,
    );
  });
  try {
    const pendingCount =
      readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).length -
      (await countRows(client, 'drizzle.__drizzle_migrations'));
    if (pendingCount > 0) {
      throw new Error(`The database has pendingMigrationCount=${pendingCount}. Run migrate first.`);
    }
    if ((await countRows(client, 'database_state')) === 0) {
      throw new Error('The restore did not finish. Run restore-backup on an empty database.');
    }
  } finally {
    await client.end();
  }
}
