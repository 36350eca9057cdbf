import { expect, it, onTestFinished, vi } from 'vitest';
import { listBackupIds } from '../../server/src/backup/manifest';
import { startServerProcess } from '../../server/src/testing/server-process';
import { createInstallation } from './testing/installation';

it('makes one scheduled backup with three processes, after their connections were cut', async () => {
  const { config, backupStorage, queryRows } = await createInstallation();
  const servers = await Promise.all(
    [1, 2, 3].map(() => startServerProcess({ ...config, BACKUP_SCHEDULE: '* * * * *' })),
  );
  onTestFinished(async () => void (await Promise.all(servers.map(({ stop }) => stop('SIGKILL')))));
  const [{ time }] = await queryRows(`
    select now()::text as time, count(pg_terminate_backend(pid)) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);

  await vi.waitUntil(
    async () => (await queryRows(`select from backups where started_at > '${time}'`)).length,
    { timeout: 150_000, interval: 500 },
  );
  const logs = await Promise.all(servers.map(({ readLog }) => readLog()));
  const exitCodes = await Promise.all(servers.map(({ stop }) => stop()));

  const minutes = (await listBackupIds(backupStorage)).map((id) => id.slice(0, 13));
  expect(minutes).toEqual([...new Set(minutes)]);
  expect(logs.join()).not.toContain('Backup skipped');
  expect(exitCodes).toEqual([0, 0, 0]);
});
