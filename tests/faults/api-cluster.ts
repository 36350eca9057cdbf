import { mkdtemp, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServerProcess, type ServerProcess } from '../../server/src/testing/server-process';
import type { TestServer } from '../../server/src/testing/test-server';
import type { FaultCounts } from './fault-counts';

export const API_PROCESS_COUNT = 2;
const APPLICATION_NAME = 'constancia-fault-injection';

/** Runs the production entry point in several processes, on the database of `controlServer`. */
export async function startApiCluster(controlServer: TestServer, faultCounts: FaultCounts) {
  const { config, database } = controlServer;
  const controlDirectory = await mkdtemp(join(tmpdir(), 'constancia-faults-'));
  const markerPath = join(controlDirectory, 'disk-is-full');
  const counterPath = join(controlDirectory, 'failed-writes');
  await writeFile(counterPath, '');
  const databaseUrl = new URL(config.DATABASE_URL);
  databaseUrl.searchParams.set('application_name', APPLICATION_NAME);
  const processByIndex = new Map<number, ServerProcess>();
  const unexpectedExits: string[] = [];

  async function startProcess(index: number): Promise<void> {
    const serverProcess = await startServerProcess({
      DATABASE_URL: databaseUrl.href,
      EVIDENCE_URL: config.EVIDENCE_URL,
      // A simulated phone does a day's work in a few minutes.
      RATE_LIMIT_PER_MINUTE: '1000000',
      NODE_OPTIONS: `--import=${new URL('full-disk-preload.mjs', import.meta.url)}`,
      FULL_DISK_MARKER_PATH: markerPath,
      FULL_DISK_COUNTER_PATH: counterPath,
    });
    processByIndex.set(index, serverProcess);
  }

  async function killProcess(index: number): Promise<void> {
    const serverProcess = processByIndex.get(index)!;
    const logTail = (await serverProcess.readLog()).slice(-2000);
    processByIndex.delete(index);
    const exitCode = await serverProcess.stop('SIGKILL');
    if (exitCode !== null) unexpectedExits.push(`exitCode=${exitCode}: ${logTail}`);
  }

  const cluster = {
    unexpectedExits,

    /** Like a load balancer, it alternates between the processes that are up. */
    selectProcessUrl(requestIndex: number): string {
      const processes = [...processByIndex.values()];
      return processes[requestIndex % processes.length]!.url;
    },

    async restartProcess(index: number): Promise<void> {
      await killProcess(index);
      faultCounts.killedProcesses += 1;
      await startProcess(index);
    },

    /** Terminates the cluster's connections: those inside a write transaction, or all of them. */
    async terminateConnections({ includeIdle }: { includeIdle: boolean }): Promise<void> {
      const { rows } = await database.$client.query(
        `select backend_xid is not null as "isWriting", pg_terminate_backend(pid)
         from pg_stat_activity
         where datname = current_database() and application_name = $1
           and ($2 or backend_xid is not null)`,
        [APPLICATION_NAME, includeIdle],
      );
      faultCounts.terminatedConnections += rows.length;
      faultCounts.interruptedTransactions += rows.filter((row) => row.isWriting).length;
    },

    async setStorageFull(isFull: boolean): Promise<void> {
      await (isFull ? writeFile(markerPath, '') : rm(markerPath));
      faultCounts.fullStorageErrors = (await stat(counterPath)).size;
    },

    async stop(): Promise<void> {
      await Promise.all([...processByIndex.keys()].map(killProcess));
      await rm(controlDirectory, { recursive: true, force: true });
    },
  };

  try {
    for (let index = 0; index < API_PROCESS_COUNT; index += 1) await startProcess(index);
  } catch (error) {
    await cluster.stop();
    throw error;
  }
  return cluster;
}

export type ApiCluster = Awaited<ReturnType<typeof startApiCluster>>;
