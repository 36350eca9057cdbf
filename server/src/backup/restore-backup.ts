import { sql } from 'drizzle-orm';
import { revokeSessions } from '../auth/sessions';
import { runTransaction, type QueryExecutor } from '../database/client';
import { migrateDatabase } from '../database/migrate';
import { signInAttempts, signInCodes } from '../database/schema/auth';
import { databaseState } from '../database/schema/operations';
import { mapStorageKeys } from '../storage/evidence-storage';
import { recordBackup, type BackupDependencies } from './create-backup';
import { restoreDatabaseDump } from './database-dump';
import { copyEvidenceFiles, getBackupEvidenceKey, listEvidencePages } from './evidence-copy';
import { readManifest, type BackupManifest } from './manifest';
import { advanceEventSequences, renumberTransactionIds } from './renumber';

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

async function startNewEpoch(
  transaction: QueryExecutor,
  manifest: BackupManifest,
  now: Date,
): Promise<void> {
  const boundaryXid = await renumberTransactionIds(transaction, manifest.oldestActiveXid);
  await advanceEventSequences(transaction, now);
  await revokeSessions(transaction, undefined, now);
  await transaction.delete(signInAttempts);
  await transaction.delete(signInCodes);
  await transaction
    .insert(databaseState)
    .values({ previousEpoch: manifest.databaseEpoch, previousEpochBoundaryXid: boundaryXid });
  await recordBackup(transaction, manifest, { action: 'backup.restored', at: now });
}

/** Restores `backupId`, by default the newest backup, into an empty database. */
export async function restoreBackup(
  { config, database, evidenceStorage, backupStorage, clock }: BackupDependencies,
  backupId?: string,
): Promise<RestoreResult> {
  await verifyDatabaseIsEmpty(database);
  const manifest = await readManifest(backupStorage, backupId);
  if (!manifest) {
    throw new Error(`BACKUP_URL holds no backup${backupId ? ` with id=${backupId}` : ''}`);
  }
  await restoreDatabaseDump(backupStorage, manifest.dumpParts, config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL);

  const source = mapStorageKeys(backupStorage, getBackupEvidenceKey);
  const damagedEvidencePaths: string[] = [];
  let evidenceFileCount = 0;
  for await (const files of listEvidencePages(database)) {
    const result = await copyEvidenceFiles(files, { source, destination: evidenceStorage });
    damagedEvidencePaths.push(...result.damagedPaths);
    evidenceFileCount += result.intactFiles.length;
  }

  await runTransaction(database, (transaction) =>
    startNewEpoch(transaction, manifest, clock.now()),
  );
  // A dump carries no planner statistics.
  await database.execute(sql`analyze`);
  return { backupId: manifest.id, evidenceFileCount, damagedEvidencePaths };
}
