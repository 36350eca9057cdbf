import { generateKeyPairSync, sign } from 'node:crypto';
import { once } from 'node:events';
import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { expect, it, onTestFinished } from 'vitest';
import { parseConfig } from '../config';
import { TEST_ENVIRONMENT } from '../testing/test-server';
import { createOidcClient, describeProviderError } from './oidc-client';

const REQUEST = { state: 'state', nonce: 'nonce', codeVerifier: 'v'.repeat(43) };
const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

function signToken(claims) {
  const content = [{ alg: 'RS256' }, claims]
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  return `${content}.${sign('sha256', Buffer.from(content), privateKey).toString('base64url')}`;
}

/** Starts a provider whose ID token holds `claims`, and whose userinfo endpoint answers 401. */
async function startProvider(claims = {}, settings = {}) {
  const provider = { isHanging: false };
  const app = new Hono();
  const server = serve({
    fetch: app.fetch,
    hostname: '127.0.0.1',
    port: 0,
    overrideGlobalObjects: false,
  });
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  const issuer = `http://127.0.0.1:${server.address().port}`;
  const nowS = Math.floor(Date.now() / 1000);
  const idToken = signToken({
    iss: issuer,
    aud: TEST_ENVIRONMENT.OIDC_CLIENT_ID,
    sub: 'ana',
    iat: nowS,
    exp: nowS + 600,
    auth_time: nowS,
    nonce: REQUEST.nonce,
    ...claims,
  });
  app
    .post('/token', ({ json }) =>
      json({ access_token: 'token', token_type: 'bearer', id_token: idToken }),
    )
    .get('/userinfo', ({ body }) => body(null, 401))
    .get('/.well-known/*', ({ json }) =>
      provider.isHanging
        ? new Promise(() => {})
        : json({
            issuer,
            authorization_endpoint: `${issuer}/authorize`,
            token_endpoint: `${issuer}/token`,
            userinfo_endpoint: `${issuer}/userinfo`,
          }),
    );
  const client = createOidcClient(
    parseConfig({
      ...TEST_ENVIRONMENT,
      DATABASE_URL: 'postgres://127.0.0.1/unused',
      EVIDENCE_URL: './unused',
      OIDC_ISSUER: issuer,
      ...settings,
    }),
  );
  const fetchIdentity = (query = 'code=code') =>
    client.fetchIdentity(REQUEST, { queryString: `?state=state&${query}`, maxLoginAgeS: 120 });
  return { client, provider, fetchIdentity };
}

it.each([
  [
    'a base64 subject',
    { sub: '/Zm9v+YmFy/cXV4=', name: 'Ana', roles: 'courier' },
    '/Zm9v+YmFy/cXV4=',
  ],
  ['roles as an object', { name: 'Ana', roles: { courier: { 7: 'example.com' } } }, 'ana'],
  ['no name, which userinfo refuses', { roles: ['courier'] }, 'ana'],
])('accepts a token with %s', async (_description, claims, expectedUserId) => {
  const { fetchIdentity } = await startProvider(claims);

  expect(await fetchIdentity()).toMatchObject({ userId: expectedUserId, role: 'courier' });
});

it('fails when userinfo refuses a claim that is required', async () => {
  const { fetchIdentity } = await startProvider({ name: 'Ana' });

  await expect(fetchIdentity()).rejects.toThrow('unexpected HTTP response status code');
});

it('requests a new login with a positive max_age, and refuses an older one', async () => {
  const { client, fetchIdentity } = await startProvider({
    roles: 'courier',
    auth_time: Math.floor(Date.now() / 1000) - 900,
  });
  const { searchParams } = await client.buildAuthorizationUrl(REQUEST);

  expect(Object.fromEntries(searchParams)).toMatchObject({ prompt: 'login', max_age: '60' });
  expect(await fetchIdentity().catch(describeProviderError)).toContain('too much time has elapsed');
});

it('reports a provider that hangs after an earlier sign-in', async () => {
  const { client, provider } = await startProvider();
  await client.buildAuthorizationUrl(REQUEST);
  provider.isHanging = true;

  await expect(client.buildAuthorizationUrl(REQUEST)).rejects.toThrow('timed out');
});

it("describes a refusal with the provider's own description", async () => {
  const { fetchIdentity } = await startProvider();

  expect(
    await fetchIdentity('error=access_denied&error_description=Not+assigned').catch(
      describeProviderError,
    ),
  ).toContain('error=access_denied, error_description=Not assigned');
});
