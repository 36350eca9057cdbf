import { describe, expect, it } from 'vitest';
import { createApiClient } from '../../server/src/testing/api-client';
import { createInstallation } from './testing/installation';
import { runCli } from './testing/operator';

describe('the operator commands', () => {
  it('print their help without any setting', async () => {
    const { exitCode, stdout } = await runCli(['--help'], {});

    expect(exitCode).toBe(0);
    expect(stdout).toMatch(/migrate.*create-api-key.*revoke-sessions.*restore-backup/s);
  });

  it('refuse a mistake with one line, and audit only what they did', async () => {
    const { config, queryRows } = await createInstallation();
    const { stdout: apiKey } = await runCli(['create-api-key', 'billing'], config);

    for (const [commandLine, expectedMessage] of [
      ['create-api-key billing', 'An active API key has name=billing'],
      ['revoke-api-key biling', 'No active API key has name=biling'],
      ['revoke-sessions', 'Expected either a userId or --all'],
      ['restore-backup', 'Expected an empty database'],
    ]) {
      expect(await runCli(commandLine.split(' '), config)).toEqual({
        exitCode: 1,
        stdout: '',
        stderr: expect.stringMatching(`^${expectedMessage}.*\n$`),
      });
    }

    expect(await queryRows('select action from audit_entries')).toEqual([
      { action: 'api_key.created' },
    ]);
    expect(JSON.stringify(await queryRows('select * from api_keys'))).not.toContain(apiKey.trim());
  });

  it('create a key that reads and cannot write', async () => {
    const { config, startServer } = await createInstallation();
    const { stdout } = await runCli(['create-api-key', 'auditor', '--scope', 'read'], config);
    const api = createApiClient((await startServer()).url, stdout.trim());

    expect((await api.get('/integration/events')).status).toBe(200);
    expect((await api.put('/integration/orders', { items: [] })).status).toBe(403);
  });
});
