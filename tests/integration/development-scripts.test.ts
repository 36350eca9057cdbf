import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { expect, it, onTestFinished, vi } from 'vitest';
import { assertPortFree, findFreePort, LOOPBACK_ADDRESS } from '../../dev/scripts/ports';
import { readDevSettings } from '../../dev/scripts/settings';
import { createDatabase } from '../../server/src/database/client';
import { createApiClient } from '../../server/src/testing/api-client';
import { createTestDatabase } from '../../server/src/testing/test-database';

/** Returns a free port with a free successor, below the range that outgoing connections take. */
async function findApiPort() {
  const port = randomInt(20_000, 30_000);
  return Promise.all(
    [port, port + 1].map((value) => assertPortFree(value, 'the test', 'PORT')),
  ).then(() => port, findApiPort);
}

function startScript(scriptName, environment, scriptArguments = []) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', `dev/scripts/${scriptName}.ts`, ...scriptArguments],
    {
      env: { PATH: process.env.PATH, ...environment },
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  );
  onTestFinished(() => void child.kill('SIGKILL'));
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr'])
    child[name].on('data', (chunk) => (output[name] += chunk));
  return {
    child,
    output,
    result: once(child, 'close').then(([exitCode]) => ({ exitCode, ...output })),
  };
}

async function createEnvironmentWithoutPostgres() {
  return {
    PORT: await findApiPort(),
    APP_PORT: await findFreePort(),
    DATABASE_URL: `postgres://postgres:secret@${LOOPBACK_ADDRESS}:${await findFreePort()}/constancia_dev`,
  };
}

it('exits with one message when PostgreSQL is unreachable', async () => {
  const environment = await createEnvironmentWithoutPostgres();
  const { exitCode, stdout, stderr } = await startScript('start-development', environment).result;

  expect([exitCode, stdout]).toEqual([1, '']);
  expect(stderr).toMatch(
    /^Cannot connect to PostgreSQL at .* Start PostgreSQL, or set DATABASE_URL.*\n$/,
  );
  expect(stderr).toContain(new URL(environment.DATABASE_URL).host);
  expect(stderr).not.toContain('secret');
});

it.each([
  ['PORT', 0],
  ['PORT', 1],
  ['APP_PORT', 0],
])('exits with one message when %s + %i is in use', async (variableName, offset) => {
  const environment = await createEnvironmentWithoutPostgres();
  const port = environment[variableName] + offset;
  const listener = createServer().listen(port, LOOPBACK_ADDRESS);
  onTestFinished(() => void listener.close());

  expect(await startScript('start-development', environment).result).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringMatching(
      new RegExp(`^Port ${port}, .* is in use.* set ${variableName} .*\n$`),
    ),
  });
});

it.each([
  { PORT: 'abc' },
  { APP_PORT: '70000' },
  { APP_PORT: '3001' },
  { DATABASE_URL: 'localhost' },
])('names the variable of the invalid setting %o', (environment) => {
  expect(() => readDevSettings(environment)).toThrow(`Invalid ${Object.keys(environment)}`);
});

it('creates and seeds an absent database, serves it to a printed token and stops on SIGINT', async () => {
  const { databaseUrl, dropDatabase } = await createTestDatabase({ migrate: false });
  await dropDatabase();
  const environment = { DATABASE_URL: databaseUrl, PORT: await findApiPort() };
  onTestFinished(async () => {
    await dropDatabase();
    await rm(readDevSettings(environment).evidenceDirectory, { recursive: true, force: true });
  });

  const { child, output, result } = startScript('start-development', environment, ['--api-only']);
  await vi.waitFor(() => expect(output.stdout, output.stderr).toContain('is running'), 100_000);
  const { stdout: token } = await startScript('print-token', environment, ['sofia']).result;
  const api = createApiClient(`http://${LOOPBACK_ADDRESS}:${environment.PORT}`, token.trim());
  const { items } = (await api.get('/reviews')).body;
  const { visit } = items.find((item) => item.visit.photoPaths.length === 3);
  for (const path of [visit.signaturePath, ...visit.photoPaths]) {
    expect((await api.get(`/photos/${path}`)).status).toBe(200);
  }

  child.kill('SIGINT');
  expect((await result).exitCode).toBe(0);
}, 180_000);

it.each([
  ['reset-database', []],
  ['print-token', ['ana']],
  ['start-development', ['--api-only']],
])(
  '%s refuses a database that it did not seed, and leaves it unchanged',
  async (scriptName, scriptArguments) => {
    const { databaseUrl, dropDatabase } = await createTestDatabase({ migrate: false });
    const { $client: pool } = createDatabase(databaseUrl);
    onTestFinished(() => pool.end().then(dropDatabase));
    await pool.query("create table users as select 'ana' as id");
    const environment = { DATABASE_URL: databaseUrl, PORT: await findApiPort() };

    expect(await startScript(scriptName, environment, scriptArguments).result).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringContaining('did not seed'),
    });
    expect((await pool.query('select relname from pg_stat_user_tables')).rows).toEqual([
      { relname: 'users' },
    ]);
  },
);
