import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { generateTestId } from '../../../server/src/testing/fixtures';
import { createTestDatabase } from '../../../server/src/testing/test-database';

type Environment = Record<string, string>;

export const TEST_S3_URL = process.env.TEST_S3_URL;
export const STORAGE_KINDS = TEST_S3_URL ? ['directory', 'bucket'] : ['directory'];

/** The program sees `environment` and PATH, and no other variable. */
export function runProgram(
  [program, ...options]: string[],
  environment: Environment,
  cwd?: string,
) {
  return new Promise<{ exitCode: unknown; stdout: string; stderr: string }>((resolve) => {
    const env = { PATH: process.env.PATH, ...environment };
    execFile(program, options, { env, cwd }, (error, stdout, stderr) =>
      resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}

export function runCli(commandLine: string[], environment: Environment) {
  return runProgram(
    [process.execPath, '--import', 'tsx', 'server/src/cli.ts', ...commandLine],
    environment,
  );
}

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'constancia-operations-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

export async function createStorageUrl(storageKind = 'directory') {
  if (storageKind === 'directory') return createTemporaryDirectory();
  const url = new URL(TEST_S3_URL);
  url.pathname += `/${generateTestId('test')}`;
  return url.href;
}

export async function createDatabaseUrl({ migrate }: { migrate: boolean }) {
  const { databaseUrl, dropDatabase } = await createTestDatabase({ migrate });
  onTestFinished(dropDatabase);
  return databaseUrl;
}
