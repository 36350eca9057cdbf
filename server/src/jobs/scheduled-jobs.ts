import { DAY_MS } from '@constancia/domain';
import type { CronItemOptions } from 'graphile-worker';
import { deleteExpiredSignInState } from '../auth/expired-state';
import { createBackup } from '../backup/create-backup';
import { BACKUP_DISABLED } from '../config';
import { runTransaction } from '../database/client';
import type { AppDependencies } from '../dependencies';
import { evaluateChangedRoutes } from '../integrity/evaluate-routes';
import { flagMissingEvidence } from '../integrity/missing-evidence';
import { returnDueOrdersToPending } from '../orders/return-to-pending';
import { synchronizeAccessJournal } from '../recovery/access-journal';
import { createJournalStorage } from '../recovery/journal-storage';
import { verifyInstance } from '../recovery/verify-instance';
import { createStorage } from '../storage/create-storage';

export interface ScheduledJob {
  name: string;
  /** Five cron fields, in UTC. */
  schedule: string;
  options?: CronItemOptions;
  runJob(signal: AbortSignal): Promise<unknown>;
}

async function runBackupJob(dependencies: AppDependencies, signal: AbortSignal): Promise<void> {
  const { config, logger } = dependencies;
  const backupStorage = createStorage(config.BACKUP_URL);
  const manifest = await createBackup({ ...dependencies, backupStorage, signal });
  if (!manifest) return logger.warn('Backup skipped: another one is running');
  const { id: backupId, newEvidenceCount, damagedEvidencePaths } = manifest;
  const damagedEvidenceCount = damagedEvidencePaths.length;
  const level = damagedEvidenceCount > 0 ? 'error' : 'info';
  logger[level]({ backupId, newEvidenceCount, damagedEvidenceCount }, 'Backup completed');
}

export function listScheduledJobs(dependencies: AppDependencies): ScheduledJob[] {
  const { config, database, clock, logger } = dependencies;
  const journal = createJournalStorage(config);
  const jobs: ScheduledJob[] = [
    {
      name: 'return_due_orders_to_pending',
      // Midnight falls on a quarter hour in every time zone.
      schedule: '*/15 * * * *',
      runJob: () => returnDueOrdersToPending(database, dependencies),
    },
    {
      name: 'evaluate_changed_routes',
      schedule: '* * * * *',
      runJob: (signal) => evaluateChangedRoutes(dependencies, signal),
    },
    {
      name: 'flag_missing_evidence',
      schedule: '*/10 * * * *',
      runJob: (signal) => flagMissingEvidence(dependencies, signal),
    },
    {
      name: 'delete_expired_sign_in_state',
      schedule: '20 * * * *',
      runJob: () => deleteExpiredSignInState(database, clock.now()),
    },
    {
      name: 'update_recovery_journal',
      schedule: '* * * * *',
      async runJob() {
        // Finds a restore that left the connections open.
        await runTransaction(database, (transaction) =>
          verifyInstance(transaction, { journal, clock, logger }),
        );
        await synchronizeAccessJournal(database, journal, clock.now());
      },
    },
  ];
  if (config.BACKUP_URL !== BACKUP_DISABLED) {
    jobs.push({
      name: 'create_backup',
      schedule: config.BACKUP_SCHEDULE,
      // A backup that fell due while every process was down runs at the next start.
      options: { backfillPeriod: 7 * DAY_MS },
      runJob: (signal) => runBackupJob(dependencies, signal),
    });
  }
  return jobs;
}
