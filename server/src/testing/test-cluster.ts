import { execFile, execFileSync } from 'node:child_process';
import { appendFile, chown, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { findFreePort } from '../../../dev/scripts/ports';

const readOutput = (program: string, ...options: string[]) =>
  execFileSync(program, options, { encoding: 'utf8' }).trim();

/** Returns a new directory, and the spawn options of its owner. PostgreSQL refuses to run as root. */
export async function createServiceDirectory() {
  const cwd = await mkdtemp(join(tmpdir(), 'constancia-service-'));
  if (process.getuid() !== 0) return { cwd };
  const [uid, gid] = ['-u', '-g'].map((option) => Number(readOutput('id', option, 'nobody')));
  await chown(cwd, uid, gid);
  return { cwd, uid, gid };
}

/** Starts a PostgreSQL cluster of the caller's own. `url` names an empty database in it. */
export async function startTestCluster(settings: Record<string, string> = {}) {
  const programDirectory = readOutput('pg_config', '--bindir');
  const spawnOptions = await createServiceDirectory();
  const dataDirectory = join(spawnOptions.cwd, 'data');
  const snapshotDirectory = join(spawnOptions.cwd, 'snapshot');
  const logPath = join(spawnOptions.cwd, 'postgresql.log');
  const port = await findFreePort();
  const url = `postgres://postgres@127.0.0.1:${port}/constancia`;

  const runProgram = (program: string, ...options: string[]) =>
    promisify(execFile)(program, options, {
      ...spawnOptions,
      env: {
        PATH: `${programDirectory}:${process.env.PATH}`,
        PGDATA: dataDirectory,
        PGHOST: '127.0.0.1',
        PGPORT: String(port),
        PGUSER: 'postgres',
      },
    });
  const startCluster = () => runProgram('pg_ctl', 'start', `--log=${logPath}`);
  const shutDown = (mode = 'fast') => runProgram('pg_ctl', 'stop', `--mode=${mode}`);

  await runProgram('initdb', '--no-sync', '--username=postgres', '--locale=C.UTF-8');
  const lines = Object.entries({ unix_socket_directories: '', fsync: 'off', ...settings }).map(
    ([name, value]) => `${name} = '${value}'\n`,
  );
  await appendFile(join(dataDirectory, 'postgresql.conf'), lines.join(''));
  await startCluster();
  await runProgram('createdb', 'constancia');

  return {
    url,
    port,
    logPath,
    start: startCluster,
    shutDown,
    /** Copies the running cluster, or with `isCold` the cleanly stopped one. */
    async createSnapshot({ isCold = false } = {}) {
      if (isCold) {
        await shutDown();
        await runProgram('cp', '-a', dataDirectory, snapshotDirectory);
        await startCluster();
      } else {
        await runProgram('pg_basebackup', '--no-sync', '-c', 'fast', '-D', snapshotDirectory);
      }
    },
    /** Replaces the cluster with its snapshot. `isStandby` starts it as a replica and promotes it. */
    async restoreSnapshot({ isStandby = false } = {}) {
      await shutDown('immediate');
      await rm(dataDirectory, { recursive: true });
      await rename(snapshotDirectory, dataDirectory);
      if (isStandby) await runProgram('touch', join(dataDirectory, 'standby.signal'));
      await startCluster();
      if (isStandby) await runProgram('pg_ctl', 'promote');
    },
    /** Restarts through crash recovery, which loses no committed transaction. */
    async crash() {
      await shutDown('immediate');
      await startCluster();
    },
    /** Also deletes the cluster. */
    async stop() {
      await shutDown('immediate').finally(() => rm(spawnOptions.cwd, { recursive: true }));
    },
  };
}
export type TestCluster = Awaited<ReturnType<typeof startTestCluster>>;
