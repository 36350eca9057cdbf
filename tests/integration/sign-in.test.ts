import { profileSchema } from '@constancia/domain';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createHttpBrowser } from '../../dev/identity-provider/testing/http-browser';
import { signInAttempts, signInCodes } from '../../server/src/database/schema/auth';
import { users } from '../../server/src/database/schema/organization';
import { createApiClient } from '../../server/src/testing/api-client';
import { createTeamFixture } from '../../server/src/testing/fixtures';
import { startTestServer } from '../../server/src/testing/test-server';
import {
  APP_REDIRECT_URI,
  createSignInAttempt,
  startSignInEnvironment,
  type SignInEnvironment,
} from './testing/sign-in-environment';

let environment: SignInEnvironment;

beforeAll(async () => {
  environment = await startSignInEnvironment();
});
afterAll(() => environment.stop());
afterEach(() => {
  environment.server.setTime(null);
  vi.useRealTimers();
});

const exchangeCode = (request) => environment.anonymousApi.post('/auth/session', request);
const deactivateUser = (id) =>
  environment.server.database.update(users).set({ active: false }).where(eq(users.id, id));
const listFailureReasons = async (deviceId) =>
  (await environment.listAuditEntries(deviceId))
    .filter(({ action }) => action === 'session.sign_in_failed')
    .map(({ details }) => details.reason);
const INVALID_GRANT = { status: 400, body: { code: 'invalid_grant' } };

async function startAttempt(browser = createHttpBrowser(), query = {}) {
  const attempt = createSignInAttempt(query);
  const providerUrl = await browser.followRedirect(environment.server.url + attempt.authorizePath);
  return { ...attempt, browser, providerUrl: new URL(providerUrl) };
}

describe('a successful sign-in', () => {
  it('echoes the state, returns the profile with its zones and is audited', async () => {
    const { courier, zone } = await createTeamFixture(environment.server);
    const session = await environment.signIn(environment.addAccount({ id: courier.id }).id);

    expect(session.appQuery).toEqual({ code: expect.any(String), state: session.state });
    expect(profileSchema.parse(session.profile)).toEqual(session.profile);
    expect(session.profile).toMatchObject({
      id: courier.id,
      role: 'courier',
      dailyGoal: 20,
      zones: [{ id: zone.id, polygon: zone.polygon }],
      businessTimeZone: 'America/Lima',
      offlineUnlockHours: 0,
    });
    expect((await session.api.get('/me')).body).toEqual(session.profile);
    expect(await environment.listAuditEntries(session.deviceId)).toMatchObject([
      { action: 'session.signed_in', userId: courier.id },
    ]);
  });

  it('creates an unknown user with no zones', async () => {
    const { id } = environment.addAccount({ name: 'Sofía Ñañez', role: 'supervisor' });
    const { profile } = await environment.signIn(id);
    expect(profile).toMatchObject({ id, name: 'Sofía Ñañez', role: 'supervisor', zoneIds: [] });
  });

  it("applies the provider's new role and ends the sessions that had the old one", async () => {
    const account = environment.addAccount();
    const courierSession = await environment.signIn(account.id);
    account.role = 'supervisor';
    expect((await environment.signIn(account.id)).profile.role).toBe('supervisor');
    expect((await courierSession.api.get('/me')).status).toBe(401);
  });

  it("replaces the user's session on the same device only", async () => {
    const { id } = environment.addAccount();
    const replacedSession = await environment.signIn(id);
    const otherDeviceSession = await environment.signIn(id);
    const attempt = createSignInAttempt({ device_id: replacedSession.deviceId });
    await environment.signIn(id, { attempt });
    expect((await replacedSession.api.get('/me')).status).toBe(401);
    expect((await otherDeviceSession.api.get('/me')).status).toBe(200);
  });

  it('completes when another API process serves the callback', async () => {
    const { DATABASE_URL, OIDC_ISSUER } = environment.server.config;
    const otherServer = await startTestServer({ DATABASE_URL, OIDC_ISSUER });
    onTestFinished(() => otherServer.stop());
    const { browser, providerUrl, codeVerifier } = await startAttempt();
    const callbackUrl = await browser.chooseAccount(providerUrl.href, environment.addAccount().id);
    const callbackPath = environment.getCallbackPath(callbackUrl);
    const { headers } = await createApiClient(otherServer.url).get(callbackPath);
    const code = new URL(headers.get('Location')).searchParams.get('code');
    expect((await exchangeCode({ code, codeVerifier })).status).toBe(200);
  });
});

describe('GET /auth/authorize', () => {
  it.each([
    'https://other.example/',
    `${APP_REDIRECT_URI}/`,
    `${APP_REDIRECT_URI}.other.example`,
    `${APP_REDIRECT_URI}?next=1`,
    APP_REDIRECT_URI.toUpperCase(),
  ])('refuses the unlisted redirect %s without redirecting', async (redirectUri) => {
    const { authorizePath } = createSignInAttempt({ redirect_uri: redirectUri });
    const response = await environment.anonymousApi.get(authorizePath);
    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_redirect_uri' } });
    expect(response.headers.has('Location')).toBe(false);
  });

  it('refuses the plain PKCE method', async () => {
    const { authorizePath } = createSignInAttempt({ code_challenge_method: 'plain' });
    expect((await environment.anonymousApi.get(authorizePath)).status).toBe(400);
  });

  it('deletes attempts and codes that were abandoned over an hour ago', async () => {
    const { database, setTime } = environment.server;
    await startAttempt();
    await environment.authorizeAccount(environment.addAccount().id);
    setTime(new Date(Date.now() + 61 * 60_000));
    await startAttempt();
    expect(await database.$count(signInAttempts)).toBe(1);
    expect(await database.$count(signInCodes)).toBe(0);
  });
});

describe('GET /auth/callback', () => {
  it('refuses a wrong state and a state that was already used', async () => {
    const { browser, providerUrl } = await startAttempt();
    const callbackUrl = await browser.chooseAccount(providerUrl.href, environment.addAccount().id);
    const callbackPath = environment.getCallbackPath(callbackUrl);
    const { get } = environment.anonymousApi;
    expect(await get(callbackPath.replace('state=', 'state=x'))).toMatchObject(INVALID_GRANT);
    expect((await get(callbackPath)).status).toBe(302);
    expect(await get(callbackPath)).toMatchObject(INVALID_GRANT);
  });

  it.each(['nonce', 'code_challenge'])('refuses a login made with another %s', async (name) => {
    const { browser, providerUrl, state, deviceId } = await startAttempt();
    providerUrl.searchParams.set(name, 'a'.repeat(43));
    const callbackUrl = await browser.chooseAccount(providerUrl.href, environment.addAccount().id);
    expect(await environment.openCallback(callbackUrl)).toEqual({ error: 'provider_error', state });
    expect(await listFailureReasons(deviceId)).toEqual(['provider_error']);
  });

  it('returns a user who took 10 minutes to the app with an error', async () => {
    const { browser, providerUrl } = await startAttempt();
    const callbackUrl = await browser.chooseAccount(providerUrl.href, environment.addAccount().id);
    environment.server.setTime(new Date(Date.now() + 10 * 60_000));
    expect((await environment.openCallback(callbackUrl)).error).toBe('attempt_expired');
  });

  it('refuses an account with no role, although the company loaded it as a courier', async () => {
    const { courier } = await createTeamFixture(environment.server);
    environment.addAccount({ id: courier.id, role: null });
    const { appQuery, state, deviceId } = await environment.authorizeAccount(courier.id);
    expect(appQuery).toEqual({ error: 'role_missing', state });
    expect(await environment.listAuditEntries(deviceId)).toEqual([
      { action: 'session.sign_in_failed', userId: courier.id, details: { reason: 'role_missing' } },
    ]);
  });

  it('refuses a deactivated user, their token, and a code issued earlier', async () => {
    const { id } = environment.addAccount();
    const { api } = await environment.signIn(id);
    const { sessionRequest } = await environment.authorizeAccount(id);
    await deactivateUser(id);
    expect((await environment.authorizeAccount(id)).appQuery.error).toBe('account_deactivated');
    expect(await exchangeCode(sessionRequest)).toMatchObject(INVALID_GRANT);
    expect((await api.get('/me')).status).toBe(401);
  });
});

describe("after a lock, with the provider's cookie still in the browser", () => {
  async function signInAndLock() {
    const browser = createHttpBrowser();
    const { id } = environment.addAccount({ name: 'Ana <b>Quispe</b>' });
    const { api } = await environment.signIn(id, { browser });
    await api.sendRequest('DELETE', '/auth/session?reason=lock');
    return browser;
  }

  it("the provider asks for the account again, in the app's language", async () => {
    const { browser, providerUrl } = await startAttempt(await signInAndLock(), {
      ui_locales: 'es',
    });
    const { html } = await browser.openUrl(await browser.followRedirect(providerUrl.href));
    expect(html).toContain('Elige una cuenta');
    expect(html).toContain('Ana &lt;b&gt;Quispe');
  });

  it('another user can sign in', async () => {
    const { id } = environment.addAccount();
    expect((await environment.signIn(id, { browser: await signInAndLock() })).profile.id).toBe(id);
  });

  async function authorizeByCookie(maxAge: string, loginAgeMinutes: number) {
    const browser = await signInAndLock();
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + loginAgeMinutes * 60_000 });
    const { providerUrl } = await startAttempt(browser);
    providerUrl.searchParams.delete('prompt');
    providerUrl.searchParams.set('max_age', maxAge);
    const callbackUrl = await browser.followRedirect(providerUrl.href);
    expect(callbackUrl).toContain('/auth/callback?code=');
    return environment.openCallback(callbackUrl);
  }

  it.each(['', '3600'])('a URL edited to max_age=%s and no prompt is refused', async (maxAge) => {
    expect((await authorizeByCookie(maxAge, 1)).error).toBe('provider_error');
  });

  it.each([
    [5, 'code'],
    [15, 'error'],
  ])('the largest tolerance answers a login aged %i minutes with %s', async (ageMinutes, name) => {
    const { config } = environment.server;
    config.OIDC_LOGIN_AGE_TOLERANCE_S = 600;
    onTestFinished(() => void (config.OIDC_LOGIN_AGE_TOLERANCE_S = 0));
    expect(await authorizeByCookie('3600', ageMinutes)).toHaveProperty(name);
  });
});

describe('POST /auth/session', () => {
  const authorizeNewAccount = () => environment.authorizeAccount(environment.addAccount().id);

  it('refuses a wrong verifier, which spends the code', async () => {
    const { sessionRequest, deviceId } = await authorizeNewAccount();
    const wrongRequest = { ...sessionRequest, codeVerifier: 'a'.repeat(43) };
    expect(await exchangeCode(wrongRequest)).toMatchObject(INVALID_GRANT);
    expect(await listFailureReasons(deviceId)).toEqual(['verifier_mismatch']);
    expect(await exchangeCode(sessionRequest)).toMatchObject(INVALID_GRANT);
  });

  it('accepts a code once, also from concurrent requests', async () => {
    const { sessionRequest } = await authorizeNewAccount();
    const responses = await Promise.all([1, 2, 3, 4].map(() => exchangeCode(sessionRequest)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
  });

  it.each([
    [59_999, 200, []],
    [60_000, 400, ['code_expired']],
  ])('answers a code aged %i ms with %i', async (ageMs, expectedStatus, expectedReasons) => {
    const issuedAtMs = Date.now();
    environment.server.setTime(new Date(issuedAtMs));
    const { sessionRequest, deviceId } = await authorizeNewAccount();
    environment.server.setTime(new Date(issuedAtMs + ageMs));
    expect((await exchangeCode(sessionRequest)).status).toBe(expectedStatus);
    expect(await listFailureReasons(deviceId)).toEqual(expectedReasons);
  });
});
