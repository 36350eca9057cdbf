import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_DIRECTORY } from '../resource-paths';

/** Applies pending migrations in one transaction. An advisory lock serialises concurrent callers. */
export async function migrateDatabase(
  databaseUrl: string,
  migrationsDirectory: string = MIGRATIONS_DIRECTORY,
): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('constancia_migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: migrationsDirectory });
  } finally {
    await client.end();
  }
}
