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

/** Creates the database if it is absent, migrates it, and seeds it if it has no users. */
export async function prepareDatabase({
  databaseUrl,
  databaseName,
  evidenceDirectory,
}: DevSettings): Promise<void> {
  const { rowCount } = await runMaintenanceQuery(
    databaseUrl,
    'select from pg_database where datname = $1',
    [databaseName],
  );
  if (rowCount === 0) {
    await runMaintenanceQuery(databaseUrl, `create database ${pg.escapeIdentifier(databaseName)}`);
  }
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

export async function dropDatabase({ databaseUrl, databaseName }: DevSettings): Promise<void> {
  await runMaintenanceQuery(
    databaseUrl,
    `drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`,
  );
}
