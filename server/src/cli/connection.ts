import { configSchema, loadEnvironment, parseSettings } from '../config';
import { createDatabase, type Database } from '../database/client';
import { verifyDatabaseSchema } from '../database/verify-schema';
import { systemClock } from '../dependencies';
import { writeAccessJournal } from '../recovery/access-journal';
import { createJournalStorage } from '../recovery/journal-storage';
import { verifyInstance } from '../recovery/verify-instance';

const journalSettingsSchema = configSchema.pick({ BACKUP_URL: true, EVIDENCE_URL: true });

export function readDatabaseUrl(): string {
  return parseSettings(configSchema.pick({ DATABASE_URL: true }), loadEnvironment()).DATABASE_URL;
}

/** Afterwards writes the recovery journal, which without storage settings is left to the server. */
export async function runWithDatabase<Result>(
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  const databaseUrl = readDatabaseUrl();
  await verifyDatabaseSchema(databaseUrl);
  const { data: journalSettings } = journalSettingsSchema.safeParse(loadEnvironment());
  const journal = journalSettings ? createJournalStorage(journalSettings) : null;
  const database = createDatabase(databaseUrl, {
    verifyConnection: (connection) => verifyInstance(connection, { journal, clock: systemClock }),
  });
  try {
    const result = await operation(database);
    // The command has taken effect, so this failure must not hide its result.
    if (journal) {
      await writeAccessJournal(database, journal).catch(({ message }: Error) =>
        console.warn(`Cannot write the recovery journal; the server will retry: ${message}`),
      );
    }
    return result;
  } finally {
    await database.$client.end();
  }
}
