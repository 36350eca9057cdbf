import { spawn } from 'node:child_process';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { findFreePort } from '../../dev/scripts/ports';
import { createBackup } from '../../server/src/backup/create-backup';
import { restoreBackup } from '../../server/src/backup/restore-backup';
import { migrateDatabase } from '../../server/src/database/migrate';
import { createReadExecutor } from '../../server/src/database/request-pools';
import { createTeamFixture } from '../../server/src/testing/fixtures';
import { createServiceDirectory } from '../../server/src/testing/test-cluster';
import { runMaintenanceQuery } from '../../server/src/testing/test-database';
import { createInstallation, deliverWithPhoto, startCluster } from './testing/installation';

/** Returns PgBouncer's address for the role `owner`, without a database name. */
async function startPgBouncer(clusterPort: number) {
  const spawnOptions = await createServiceDirectory();
  const port = await findFreePort();
  const settings = [
    '[databases]',
    `* = host=127.0.0.1 port=${clusterPort}`,
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${port}`,
    'unix_socket_dir =',
    'auth_type = trust',
    'auth_file = users.txt',
  ];
  await writeFile(join(spawnOptions.cwd, 'pgbouncer.ini'), settings.join('\n'));
  await writeFile(join(spawnOptions.cwd, 'users.txt'), '"owner" ""\n');
  const child = spawn('pgbouncer', ['pgbouncer.ini'], {
    ...spawnOptions,
    env: { PATH: `${process.env.PATH}:/usr/sbin` },
    stdio: 'ignore',
  });
  onTestFinished(async () => {
    child.kill();
    await rm(spawnOptions.cwd, { recursive: true });
  });
  const url = `postgres://owner@127.0.0.1:${port}`;
  await vi.waitFor(() => runMaintenanceQuery(url, 'select'), { timeout: 60_000 });
  return url;
}

it('migrates, serves, cancels, backs up and restores through PgBouncer, with no superuser', async () => {
  const cluster = await startCluster();
  await runMaintenanceQuery(cluster.url, 'create role owner login');
  for (const name of ['source', 'target']) {
    await runMaintenanceQuery(cluster.url, `create database ${name} owner owner`);
  }
  const url = await startPgBouncer(cluster.port);
  await migrateDatabase(`${url}/source`);
  const source = await createInstallation('directory', { DATABASE_URL: `${url}/source` });
  const server = await source.startServer();

  await deliverWithPhoto(await createTeamFixture(server));
  const { rows } = await server.database.execute('show statement_timeout');
  expect(rows).toEqual([{ statement_timeout: '30s' }]);

  const abortController = new AbortController();
  const read = createReadExecutor(server, { raw: abortController, query: () => undefined })
    .execute('select pg_sleep(25)')
    .catch(({ cause }) => cause.message);
  const sleepQuery = "select from pg_stat_activity where wait_event = 'PgSleep'";
  await vi.waitUntil(async () => (await source.queryRows(sleepQuery)).length, { timeout: 20_000 });
  abortController.abort();
  expect(await read).toContain('user request');

  await createBackup(source);
  const target = await createInstallation('directory', {
    DATABASE_URL: `${url}/target`,
    BACKUP_URL: source.config.BACKUP_URL,
  });
  expect(await restoreBackup(target)).toMatchObject({ evidenceFileCount: 1 });
});
