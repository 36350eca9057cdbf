import { sql } from 'drizzle-orm';
import { runTransaction, type QueryExecutor } from '../database/client';
import { migrateDatabase } from '../database/migrate';
import { markLostFiles } from '../evidence/lost-files';
import { replayAccessJournal } from '../recovery/access-journal';
import { revokeRestoredCredentials, startEpoch } from '../recovery/start-epoch';
import { replaceMarker } from '../recovery/verify-instance';
import { mapStorageKeys } from '../storage/evidence-storage';
import { recordBackup, type BackupDependencies } from './create-backup';
import { restoreDatabaseDump } from './database-dump';
import { copyEvidenceFiles, getBackupEvidenceKey, listEvidencePages } from './evidence-copy';
import { readManifest } from './manifest';

export interface RestoreResult {
  backupId: string;
  evidenceFileCount: number;
  /** Files of which the evidence storage holds no intact copy after the restore. */
  damagedEvidencePaths: string[];
}

async function verifyDatabaseIsEmpty(executor: QueryExecutor): Promise<void> {
  const { rowCount } = await executor.execute(
    sql`select from pg_tables where schemaname in ('public', 'drizzle')`,
  );
  if (rowCount) {
    throw new Error(`Expected an empty database at DATABASE_URL, found tableCount=${rowCount}`);
  }
}

async function restoreEvidence(
  { evidenceStorage, backupStorage }: BackupDependencies,
  transaction: QueryExecutor,
): Promise<Omit<RestoreResult, 'backupId'>> {
  const source = mapStorageKeys(backupStorage, getBackupEvidenceKey);
  const damagedEvidencePaths: string[] = [];
  let evidenceFileCount = 0;
  for await (const files of listEvidencePages(transaction)) {
    const result = await copyEvidenceFiles(files, { source, destination: evidenceStorage });
    damagedEvidencePaths.push(...result.damagedPaths);
    evidenceFileCount += result.intactFiles.length;
  }
  return { evidenceFileCount, damagedEvidencePaths };
}

/** Restores `backupId`, by default the newest backup, into an empty database. */
export async function restoreBackup(
  dependencies: BackupDependencies,
  backupId?: string,
): Promise<RestoreResult> {
  const { config, database, backupStorage, clock } = dependencies;
  await verifyDatabaseIsEmpty(database);
  const manifest = await readManifest(backupStorage, backupId);
  if (!manifest) {
    throw new Error(`BACKUP_URL holds no backup${backupId ? ` with id=${backupId}` : ''}`);
  }
  await restoreDatabaseDump(backupStorage, manifest.dumpParts, config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL);
  const evidenceResult = await runTransaction(database, (transaction) =>
    restoreEvidence(dependencies, transaction),
  );
  await markLostFiles(dependencies, evidenceResult.damagedEvidencePaths);

  await runTransaction(database, async (transaction) => {
    const now = clock.now();
    await startEpoch(transaction, manifest.databaseEpoch, now);
    await replaceMarker(transaction);
    await revokeRestoredCredentials(transaction, now);
    await replayAccessJournal(transaction, backupStorage, now);
    await recordBackup(transaction, manifest, { action: 'backup.restored', at: now });
  });
  // A dump carries no planner statistics.
  await database.execute(sql`analyze`);
  return { backupId: manifest.id, ...evidenceResult };
}
