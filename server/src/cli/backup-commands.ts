import type { Command } from 'commander';
import { createBackup, type BackupDependencies } from '../backup/create-backup';
import { listBackupIds } from '../backup/manifest';
import { restoreBackup } from '../backup/restore-backup';
import { BACKUP_DISABLED, configSchema, loadEnvironment, parseSettings } from '../config';
import { createDatabase } from '../database/client';
import { systemClock } from '../dependencies';
import { createStorage } from '../storage/create-storage';
import { createEvidenceStorage } from '../storage/evidence-storage';
import { runWithDatabase } from './connection';

const settingsSchema = configSchema.pick({
  DATABASE_URL: true,
  EVIDENCE_URL: true,
  BACKUP_URL: true,
});

function createDependencies(): Omit<BackupDependencies, 'database'> {
  const config = parseSettings(settingsSchema, loadEnvironment());
  if (config.BACKUP_URL === BACKUP_DISABLED) {
    throw new Error(`Expected a directory or a bucket, received BACKUP_URL=${BACKUP_DISABLED}`);
  }
  return {
    config,
    evidenceStorage: createEvidenceStorage(config.EVIDENCE_URL),
    backupStorage: createStorage(config.BACKUP_URL),
    clock: systemClock,
  };
}

function verifyNoDamagedEvidence(result: {
  damagedEvidencePaths: string[];
  unnamedDamagedEvidenceCount?: number;
  copyError?: string;
}): void {
  const { damagedEvidencePaths, unnamedDamagedEvidenceCount, copyError } = result;
  if (damagedEvidencePaths.length === 0) return;
  const lines = ['These evidence files are missing or altered:'].concat(damagedEvidencePaths);
  if (unnamedDamagedEvidenceCount) lines.push(`and ${unnamedDamagedEvidenceCount} more`);
  if (copyError) lines.push(`First storage error: ${copyError}`);
  throw new Error(lines.join('\n'));
}

async function runBackup(): Promise<void> {
  const dependencies = createDependencies();
  const manifest = await runWithDatabase((database) => createBackup({ ...dependencies, database }));
  if (!manifest) throw new Error('Cannot acquire advisory lock: lockName=constancia_backup');
  console.log(`Created backup ${manifest.id}. New evidence files: ${manifest.newEvidenceCount}`);
  verifyNoDamagedEvidence(manifest);
}

async function printBackupIds(): Promise<void> {
  for (const id of await listBackupIds(createDependencies().backupStorage)) console.log(id);
}

async function runRestore(backupId: string | undefined): Promise<void> {
  const dependencies = createDependencies();
  const database = createDatabase(dependencies.config.DATABASE_URL);
  const result = await restoreBackup({ ...dependencies, database }, backupId).finally(() =>
    database.$client.end(),
  );
  console.log(`Restored backup ${result.backupId}. Evidence files: ${result.evidenceFileCount}`);
  verifyNoDamagedEvidence(result);
}

export function addBackupCommands(program: Command): void {
  program
    .command('create-backup')
    .description('write the database and the new evidence files to BACKUP_URL')
    .action(runBackup);
  program
    .command('list-backups')
    .description('print the ids of the complete backups at BACKUP_URL, oldest first')
    .action(printBackupIds);
  program
    .command('restore-backup')
    .description('restore into the empty database at DATABASE_URL and into EVIDENCE_URL')
    .argument('[backupId]', 'an id from list-backups (default: the newest)')
    .action(runRestore);
}
