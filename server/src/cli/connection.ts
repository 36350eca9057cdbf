import { configSchema, loadEnvironment, parseSettings } from '../config';
import { createDatabase, type Database } from '../database/client';
import { verifyDatabaseSchema } from '../database/verify-schema';

export function readDatabaseUrl(): string {
  return parseSettings(configSchema.pick({ DATABASE_URL: true }), loadEnvironment()).DATABASE_URL;
}

export async function runWithDatabase<Result>(
  operation: (database: Database) => Promise<Result>,
  { verifySchema = true } = {},
): Promise<Result> {
  const databaseUrl = readDatabaseUrl();
  if (verifySchema) await verifyDatabaseSchema(databaseUrl);
  const database = createDatabase(databaseUrl);
  try {
    return await operation(database);
  } finally {
    await database.$client.end();
  }
}
