import { addJobAdhoc } from 'graphile-worker';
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

it('repeats at the next start a backup that a shutdown interrupted', async () => {
  const { config, database, queryRows } = await createInstallation();
  const waitForRow = (query: string) =>
    vi.waitUntil(async () => (await queryRows(query)).length, { timeout: 60_000, interval: 200 });
  const lockHolder = await database.$client.connect();
  onTestFinished(() => lockHolder.release(true));
  await lockHolder.query('begin; lock table idempotency_keys');
  await addJobAdhoc({ connectionString: config.DATABASE_URL }, 'create_backup');
  const firstServer = await startServerProcess(config);
  onTestFinished(async () => void (await firstServer.stop('SIGKILL')));
  await waitForRow(`select from pg_stat_activity
    where datname = current_database() and application_name = 'pg_dump'`);

  expect(await firstServer.stop()).toBe(0);
  expect(await queryRows('select from backups')).toEqual([]);
  await lockHolder.query('rollback');
  const secondServer = await startServerProcess(config);
  onTestFinished(async () => void (await secondServer.stop()));

  await waitForRow('select from backups');
});
