import { describe, expect, it, onTestFinished } from 'vitest';
import { parseConfig } from '../../server/src/config';
import { createTeamFixture } from '../../server/src/testing/fixtures';
import {
  createSignInAttempt,
  startSignInEnvironment,
  startTestIdentityProvider,
} from './testing/sign-in-environment';

async function startEnvironment(variables: Record<string, string> = {}) {
  const environment = await startSignInEnvironment(variables);
  onTestFinished(async () => void (await environment.stop()));
  return environment;
}

describe('the identity provider', () => {
  it('is read through configured claim names and role values', async () => {
    const { addAccount, signIn, authorizeAccount } = await startEnvironment({
      OIDC_CLIENT_AUTH_METHOD: 'client_secret_basic',
      OIDC_USER_ID_CLAIM: 'oid',
      OIDC_ROLE_CLAIM: 'realm_access.roles',
      OIDC_SUPERVISOR_ROLES: 'analyst, contractor-lead',
    });
    const claims = { oid: 'E-1042', realm_access: { roles: ['staff', 'contractor-lead'] } };
    const { profile } = await signIn(addAccount({ claims }).id);
    expect(profile).toMatchObject({ id: 'E-1042', role: 'supervisor' });

    const accountWithoutId = addAccount({ claims: { realm_access: claims.realm_access } });
    expect((await authorizeAccount(accountWithoutId.id)).appQuery.error).toBe('provider_error');
  });

  it('can be down without affecting sessions, and is found when it returns', async () => {
    const { provider, server, anonymousApi } = await startEnvironment();
    const { courier } = await createTeamFixture(server);
    const getRedirectUrl = async () =>
      (await anonymousApi.get(createSignInAttempt().authorizePath)).headers.get('Location');

    await provider.close();
    expect(await getRedirectUrl()).toContain('constancia://auth?error=provider_error');
    expect((await courier.api.get('/me')).status).toBe(200);

    const restarted = await startTestIdentityProvider([], Number(new URL(provider.issuer).port));
    onTestFinished(() => restarted.close());
    expect(await getRedirectUrl()).toContain(provider.issuer);
  });

  it.each(['http://login.example.com', 'http://localhost.example.com', 'http://localhost:1@a.b'])(
    'cannot be at %s',
    (issuer) => {
      expect(() => parseConfig({ OIDC_ISSUER: issuer })).toThrow('OIDC_ISSUER: Expected https://');
    },
  );
});

describe('the sign-in rate limit', () => {
  it('admits a depot of 200 couriers behind one address', async () => {
    const { addAccount, signIn } = await startEnvironment();
    const accountIds = Array.from({ length: 200 }, () => addAccount().id);
    const signedInIds = [];
    for (let index = 0; index < accountIds.length; index += 20) {
      const sessions = await Promise.all(
        accountIds.slice(index, index + 20).map((id) => signIn(id)),
      );
      signedInIds.push(...sessions.map(({ profile }) => profile.id));
    }
    expect(signedInIds).toEqual(accountIds);
  });

  it.each([
    ['0', ['192.0.2.1', '192.0.2.2', '192.0.2.3'], [302, 400, 429]],
    ['1', ['192.0.2.1', '192.0.2.2', '192.0.2.3'], [302, 400, 400]],
    ['1', ['192.0.2.1', '192.0.2.2, 192.0.2.1', '192.0.2.3, 192.0.2.1'], [302, 400, 429]],
  ])(
    'with TRUSTED_PROXY_COUNT=%s answers X-Forwarded-For %j with %j',
    async (proxyCount, forwardedAddresses, expectedStatuses) => {
      const { anonymousApi } = await startEnvironment({
        SIGN_IN_RATE_LIMIT_PER_MINUTE: '2',
        TRUSTED_PROXY_COUNT: proxyCount,
      });
      const requests = [
        ['GET', createSignInAttempt().authorizePath, undefined],
        ['GET', '/auth/callback?state=unknown', undefined],
        ['POST', '/auth/session', {}],
      ] as const;
      const statuses = [];
      for (const [index, [method, path, body]] of requests.entries()) {
        const headers = { 'X-Forwarded-For': forwardedAddresses[index] };
        statuses.push((await anonymousApi.sendRequest(method, path, body, headers)).status);
      }
      expect(statuses).toEqual(expectedStatuses);
    },
  );
});
