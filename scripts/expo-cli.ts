import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import type { Readable } from 'node:stream';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

// With these, the CLI uses no network and asks no question.
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // Headless mode would skip this check, with a warning.
  EXPO_NO_WEB_SETUP: '0',
  BROWSER: 'none',
};

export function spawnExpo(
  projectDirectory: string,
  commandArguments: string[],
  environment: Record<string, string | undefined> = {},
): ChildProcessByStdio<null, Readable, Readable> {
  // Without ipv4first, `--localhost` can listen on ::1 alone.
  return spawn(
    process.execPath,
    ['--dns-result-order=ipv4first', EXPO_CLI_PATH, ...commandArguments],
    {
      cwd: projectDirectory,
      env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  );
}

/** Runs an Expo command to its end. Its output appears only in the error of a failure. */
export async function runExpo(
  projectDirectory: string,
  commandArguments: string[],
  environment?: Record<string, string>,
): Promise<void> {
  const child = spawnExpo(projectDirectory, commandArguments, environment);
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const [exitCode] = await once(child, 'close');
  if (exitCode !== 0) {
    throw new Error(`${output}\nexpo ${commandArguments.join(' ')} failed: exitCode=${exitCode}`);
  }
}
