import { once } from 'node:events';
import { createServer } from 'node:http';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createAuthController } from './authController';
import { createAuthPlatform } from './testing/authPlatform';

const AUTHORIZATION = { type: 'authorized', code: 'code', codeVerifier: 'verifier' } as const;

describe('createAuthController', () => {
  it('asks for an update when it cannot parse the new session', async () => {
    const server = createServer((_request, response) =>
      response.setHeader('Content-Type', 'application/json').end('{}'),
    ).listen(0, '127.0.0.1');
    await once(server, 'listening');
    onTestFinished(() => server.close().closeAllConnections());
    const platform = createAuthPlatform({
      apiBaseUrl: `http://127.0.0.1:${server.address().port}`,
    });
    platform.signInBrowser.requestAuthorization = async () => AUTHORIZATION;
    const { store, signIn } = createAuthController(platform);
    await signIn('en');
    expect(store.getState().failure).toBe('update_required');
  });

  it.each(['/health', '/auth/session'])('fails when %s is silent for 10 s', async (silentPath) => {
    const server = createServer((request, response) =>
      request.url === silentPath ? server.emit('ignored') : response.end('{}'),
    ).listen(0, '127.0.0.1');
    await once(server, 'listening');
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => {
      vi.useRealTimers();
      server.close().closeAllConnections();
    });
    const platform = createAuthPlatform({
      apiBaseUrl: `http://127.0.0.1:${server.address().port}`,
    });
    platform.signInBrowser.requestAuthorization = async () => AUTHORIZATION;
    const { store, signIn } = createAuthController(platform);

    const attempt = signIn('en');
    await once(server, 'ignored');
    await vi.advanceTimersByTimeAsync(9999);
    expect(store.getState()).toMatchObject({ pendingAttempt: 'sign_in', failure: null });
    await vi.advanceTimersByTimeAsync(1);
    await attempt;
    expect(store.getState()).toMatchObject({ pendingAttempt: null, failure: 'sign_in_failed' });
  });
});
