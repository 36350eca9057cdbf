import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, open, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { TEST_ENVIRONMENT } from './test-server';

const SOURCE_ENTRY_PATH = fileURLToPath(new URL('../main.ts', import.meta.url));

/** Starts the production entry point in a process of its own: the source, or else `bundlePath`. */
export async function startServerProcess(
  environment: Record<string, string> & { DATABASE_URL: string },
  bundlePath?: string,
) {
  const directory = await mkdtemp(join(tmpdir(), 'constancia-server-'));
  const logPath = join(directory, 'server.log');
  const logFile = await open(logPath, 'a');
  const child = spawn(
    process.execPath,
    bundlePath ? [bundlePath] : ['--import', 'tsx', SOURCE_ENTRY_PATH],
    {
      cwd: bundlePath && directory,
      env: {
        PATH: process.env.PATH,
        ...TEST_ENVIRONMENT,
        EVIDENCE_URL: join(directory, 'evidence'),
        ...environment,
        LOG_LEVEL: 'info',
      },
      stdio: ['ignore', logFile.fd, logFile.fd],
    },
  );
  const exited = once(child, 'exit');
  await logFile.close();
  const readLog = () => readFile(logPath, 'utf8');

  let port: string | undefined;
  while (!port) {
    const hasExited = await Promise.race([exited, sleep(50)]);
    if (hasExited) throw new Error(`The server exited at startup:\n${await readLog()}`);
    port = /"port":(\d+),"msg":"Server listening"/.exec(await readLog())?.[1];
  }

  return {
    url: `http://127.0.0.1:${port}`,
    port: Number(port),
    readLog,
    sendSignal: (signal: NodeJS.Signals) => child.kill(signal),
    readResidentMemoryMb: () =>
      Number(execFileSync('ps', ['-o', 'rss=', '-p', String(child.pid)])) / 1024,
    /** Returns the exit code, or null when the signal killed the process. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      const [exitCode] = await exited;
      await rm(directory, { recursive: true, force: true });
      return exitCode;
    },
  };
}
export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
