import { and, gte, inArray, lt, sql } from 'drizzle-orm';
import { recordAudit } from '../audit/record-audit';
import { runExclusively } from '../database/advisory-lock';
import { getFirstRow, runTransaction, type Database, type QueryExecutor } from '../database/client';
import { readDatabasePosition } from '../database/epoch';
import { backups } from '../database/schema/operations';
import { evidenceFiles } from '../database/schema/visits';
import type { Clock } from '../dependencies';
import { mapStorageKeys } from '../storage/evidence-storage';
import type { ListableStorage, ObjectStorage } from '../storage/object-storage';
import { writeDatabaseDump } from './database-dump';
import { copyEvidenceFiles, getBackupEvidenceKey, listEvidencePages } from './evidence-copy';
import {
  createBackupId,
  readManifest,
  writeBackupFile,
  writeManifest,
  type BackupFile,
  type BackupManifest,
} from './manifest';

/** More than this indicates a wrong or unmounted evidence storage. */
const MAX_DAMAGED_EVIDENCE_COUNT = 10_000;

export interface BackupDependencies {
  config: { DATABASE_URL: string };
  database: Database;
  evidenceStorage: ObjectStorage;
  backupStorage: ListableStorage;
  clock: Clock;
  signal?: AbortSignal;
}

type EvidenceSummary = Pick<
  BackupManifest,
  'evidenceChecksumLists' | 'newEvidenceCount' | 'damagedEvidencePaths'
>;

async function copyNewEvidence(
  { evidenceStorage, backupStorage, signal }: BackupDependencies,
  snapshot: QueryExecutor,
  { backupId, epoch }: { backupId: string; epoch: string },
): Promise<EvidenceSummary> {
  const previous = await readManifest(backupStorage);
  const conditions =
    previous?.databaseEpoch === epoch
      ? [
          and(
            inArray(evidenceFiles.path, previous.damagedEvidencePaths),
            lt(evidenceFiles.createdXid, previous.oldestActiveXid),
          ),
          gte(evidenceFiles.createdXid, previous.oldestActiveXid),
        ]
      : [undefined];
  const destination = mapStorageKeys(backupStorage, getBackupEvidenceKey);
  const evidenceChecksumLists: BackupFile[] = [];
  const damagedPaths = new Set<string>();
  let newEvidenceCount = 0;

  for (const condition of conditions) {
    for await (const files of listEvidencePages(snapshot, condition)) {
      const result = await copyEvidenceFiles(files, {
        source: evidenceStorage,
        destination,
        signal,
      });
      for (const path of result.damagedPaths) damagedPaths.add(path);
      if (damagedPaths.size > MAX_DAMAGED_EVIDENCE_COUNT) {
        throw new Error(`Over ${MAX_DAMAGED_EVIDENCE_COUNT} files are missing from EVIDENCE_URL`);
      }
      const lines = result.intactFiles.map(
        (file) => `${file.sha256}  ${getBackupEvidenceKey(file.path)}\n`,
      );
      const location = { backupId, name: 'evidence.sha256', index: evidenceChecksumLists.length };
      evidenceChecksumLists.push(
        await writeBackupFile(backupStorage, location, Buffer.from(lines.join(''))),
      );
      newEvidenceCount += lines.length;
    }
  }
  return { evidenceChecksumLists, newEvidenceCount, damagedEvidencePaths: [...damagedPaths] };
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
    ...(await copyNewEvidence(dependencies, snapshot, { backupId, epoch })),
  };
}

export async function recordBackup(
  executor: QueryExecutor,
  { id, startedAt, damagedEvidencePaths }: BackupManifest,
  auditEvent: { action: string; at: Date },
): Promise<void> {
  const damagedEvidenceCount = damagedEvidencePaths.length;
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
    return manifest;
  });
}
