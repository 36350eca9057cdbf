import { rm } from 'node:fs/promises';
import { getBusinessDate } from '@constancia/domain';
import { gt } from 'drizzle-orm';
import pg from 'pg';
import { createDatabase, type Database } from '../../server/src/database/client';
import { migrateDatabase } from '../../server/src/database/migrate';
import { orders } from '../../server/src/database/schema/orders';
import { users } from '../../server/src/database/schema/organization';
import { createEvidenceStorage } from '../../server/src/storage/evidence-storage';
import { runMaintenanceQuery } from '../../server/src/testing/test-database';
import { BUSINESS_TIME_ZONE } from '../seed/business-time';
import { seedDatabase } from '../seed/seed-database';
import type { DevSettings } from './settings';

async function warnIfOutdated(database: Database): Promise<void> {
  const today = getBusinessDate(Date.now(), BUSINESS_TIME_ZONE);
  if ((await database.$count(orders, gt(orders.dueDate, today))) > 0) return;
  console.error('The sample data is from an earlier day. `npm run dev:reset` recreates it.');
}

/** The comment on a database that these scripts seeded. */
const SEED_MARKER = 'Constancia sample data';

/** Throws when the database holds tables that these scripts did not seed. False when it is absent. */
async function verifyDevelopmentDatabase({
  databaseUrl,
  databaseName,
}: DevSettings): Promise<boolean> {
  const { rows } = await runMaintenanceQuery(
    databaseUrl,
    "select shobj_description(oid, 'pg_database') as comment from pg_database where datname = $1",
    [databaseName],
  );
  if (rows.length === 0) return false;
  if (rows[0].comment === SEED_MARKER) return true;

  const { $client: pool } = createDatabase(databaseUrl);
  const { rowCount } = await pool
    .query('select from pg_stat_user_tables')
    .finally(() => pool.end());
  if (rowCount === 0) return true;
  throw new Error(
    `Refusing to use databaseName=${databaseName}: it has tableCount=${rowCount} that the development scripts did not seed. Set DATABASE_URL to a database that is empty or does not exist yet.`,
  );
}

/** Creates the database if it is absent, migrates it, and seeds it if it has no users. */
export async function prepareDatabase(settings: DevSettings): Promise<void> {
  const { databaseUrl, databaseName, evidenceDirectory } = settings;
  const identifier = pg.escapeIdentifier(databaseName);
  if (!(await verifyDevelopmentDatabase(settings))) {
    await runMaintenanceQuery(databaseUrl, `create database ${identifier}`);
  }
  await runMaintenanceQuery(databaseUrl, `comment on database ${identifier} is '${SEED_MARKER}'`);
  await migrateDatabase(databaseUrl);

  const database = createDatabase(databaseUrl);
  try {
    if ((await database.$count(users)) > 0) return await warnIfOutdated(database);
    // Standard output is reserved for a script's result, such as a token.
    console.error(`Seeding ${databaseName} with today's sample data…`);
    await rm(evidenceDirectory, { recursive: true, force: true });
    await seedDatabase(
      { database, evidenceStorage: createEvidenceStorage(evidenceDirectory) },
      new Date(),
    );
  } finally {
    await database.$client.end();
  }
}

export async function dropDatabase(settings: DevSettings): Promise<void> {
  const { databaseUrl, databaseName } = settings;
  await verifyDevelopmentDatabase(settings);
  await runMaintenanceQuery(
    databaseUrl,
    `drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`,
  );
}
