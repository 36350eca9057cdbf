import { sql } from 'drizzle-orm';
import { recordAudit } from '../audit/record-audit';
import { runExclusively } from '../database/advisory-lock';
import { getFirstRow, runTransaction, type Database, type QueryExecutor } from '../database/client';
import { readDatabasePosition } from '../database/epoch';
import { backups } from '../database/schema/operations';
import type { Clock } from '../dependencies';
import { markLostFiles } from '../evidence/lost-files';
import type { ListableStorage, ObjectStorage } from '../storage/object-storage';
import { writeDatabaseDump } from './database-dump';
import { backUpEvidence } from './evidence-backup';
import { createBackupId, writeManifest, type BackupManifest } from './manifest';

export interface BackupDependencies {
  config: { DATABASE_URL: string };
  database: Database;
  evidenceStorage: ObjectStorage;
  backupStorage: ListableStorage;
  clock: Clock;
  signal?: AbortSignal;
}

/** The dump and the list of evidence files come from one snapshot, so they agree under write load. */
async function writeSnapshot(
  dependencies: BackupDependencies,
  snapshot: QueryExecutor,
): Promise<BackupManifest> {
  const { config, backupStorage, clock, signal } = dependencies;
  const startedAt = clock.now();
  const backupId = createBackupId(startedAt);
  await snapshot.execute(sql`set transaction isolation level repeatable read, read only`);
  await snapshot.execute(sql`set local idle_in_transaction_session_timeout = 0`);
  const { rows } = await snapshot.execute<{ id: string }>(sql`select pg_export_snapshot() as id`);
  const { epoch, oldestActiveXid } = await readDatabasePosition(snapshot);
  const snapshotId = getFirstRow(rows).id;
  const databaseUrl = config.DATABASE_URL;
  return {
    formatVersion: 1,
    id: backupId,
    startedAt: startedAt.toISOString(),
    databaseEpoch: epoch,
    oldestActiveXid,
    dumpParts: await writeDatabaseDump(backupStorage, {
      databaseUrl,
      snapshotId,
      backupId,
      signal,
    }),
    ...(await backUpEvidence(dependencies, snapshot, backupId)),
  };
}

export async function recordBackup(
  executor: QueryExecutor,
  { id, startedAt, damagedEvidencePaths, unnamedDamagedEvidenceCount }: BackupManifest,
  auditEvent: { action: string; at: Date },
): Promise<void> {
  const damagedEvidenceCount = damagedEvidencePaths.length + unnamedDamagedEvidenceCount;
  await executor.insert(backups).values({ id, startedAt, damagedEvidenceCount });
  await recordAudit(executor, null, { ...auditEvent, entityId: id });
}

/** Returns null, and does nothing, while another process is making a backup. */
export function createBackup(dependencies: BackupDependencies): Promise<BackupManifest | null> {
  const { database, backupStorage, clock } = dependencies;
  return runExclusively(database, 'constancia_backup', async () => {
    const manifest = await runTransaction(database, (snapshot) =>
      writeSnapshot(dependencies, snapshot),
    );
    await writeManifest(backupStorage, manifest);
    await runTransaction(database, (transaction) =>
      recordBackup(transaction, manifest, { action: 'backup.created', at: clock.now() }),
    );
    await markLostFiles(dependencies, manifest.damagedEvidencePaths);
    return manifest;
  });
}
