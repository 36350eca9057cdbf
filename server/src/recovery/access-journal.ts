import { DAY_MS, timestampSchema } from '@constancia/domain';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import { revokeUserTokens } from '../auth/upload-tokens';
import { computeSha256 } from '../checksum';
import type { QueryExecutor } from '../database/client';
import { listLostPeriods } from '../database/epoch';
import { auditEntries } from '../database/schema/audit';
import { apiKeys } from '../database/schema/auth';
import type { ListableStorage } from '../storage/object-storage';

const ENTRY_DIRECTORY = 'recovery/access';
const ALL_USERS_ID = '*';
/** Covers a journal that could not be read when the epoch started. */
const REPLAY_PERIOD_MS = DAY_MS;

const entrySchema = z.union([
  z.object({
    apiKey: z.object({
      keyHash: z.string(),
      name: z.string(),
      readOnly: z.boolean(),
      createdAt: timestampSchema,
      revokedAt: timestampSchema.nullable(),
    }),
  }),
  /** One run of `revoke-sessions`. */
  z.object({ userId: z.string(), revokedAt: timestampSchema }),
]);
type Entry = z.infer<typeof entrySchema>;

async function listDatabaseEntries(executor: QueryExecutor): Promise<Entry[]> {
  const { entityId, at, action } = auditEntries;
  return [
    ...(await executor.select({ apiKey: apiKeys }).from(apiKeys)),
    ...(await executor
      .select({ userId: entityId, revokedAt: at })
      .from(auditEntries)
      .where(sql`${action} = 'session.revoked'`)),
  ];
}

async function listJournalEntries(journal: ListableStorage): Promise<Entry[]> {
  const names = await journal.listObjectNames(ENTRY_DIRECTORY);
  const contents = await Promise.all(
    names
      .filter((name) => name.endsWith('.json'))
      .map((name) => journal.readObject(`${ENTRY_DIRECTORY}/${name}`)),
  );
  return contents.flatMap((content) =>
    content ? entrySchema.parse(JSON.parse(new TextDecoder().decode(content))) : [],
  );
}

/** Repeats the access commands that the database has lost. */
export async function replayAccessJournal(
  executor: QueryExecutor,
  journal: ListableStorage,
  now: Date,
): Promise<void> {
  const lostPeriods = await listLostPeriods(executor);
  for (const entry of await listJournalEntries(journal)) {
    if ('userId' in entry) {
      const userId = entry.userId === ALL_USERS_ID ? undefined : entry.userId;
      await revokeUserTokens(executor, { userId, createdBefore: entry.revokedAt }, now);
      continue;
    }
    const { keyHash, createdAt, revokedAt } = entry.apiKey;
    // Any other unknown key belongs to another database that has used this storage.
    if (
      lostPeriods.some((period) => period.lastWriteAt <= createdAt && createdAt <= period.endedAt)
    ) {
      await executor.insert(apiKeys).values(entry.apiKey).onConflictDoNothing();
    }
    if (!revokedAt) continue;
    await executor
      .update(apiKeys)
      .set({ revokedAt })
      .where(and(eq(apiKeys.keyHash, keyHash), isNull(apiKeys.revokedAt)));
  }
}

/** Writes the entries that the journal lacks. An entry's name is its checksum. */
export async function writeAccessJournal(
  executor: QueryExecutor,
  journal: ListableStorage,
): Promise<void> {
  const storedNames = new Set(await journal.listObjectNames(ENTRY_DIRECTORY));
  for (const entry of await listDatabaseEntries(executor)) {
    const content = Buffer.from(JSON.stringify(entry));
    const name = `${computeSha256(content)}.json`;
    if (!storedNames.has(name)) await journal.createObject(`${ENTRY_DIRECTORY}/${name}`, content);
  }
}

export async function synchronizeAccessJournal(
  executor: QueryExecutor,
  journal: ListableStorage,
  now: Date,
): Promise<void> {
  const lostPeriods = await listLostPeriods(executor);
  if (lostPeriods.some(({ endedAt }) => now.getTime() - Date.parse(endedAt) < REPLAY_PERIOD_MS)) {
    await replayAccessJournal(executor, journal, now);
  }
  await writeAccessJournal(executor, journal);
}
