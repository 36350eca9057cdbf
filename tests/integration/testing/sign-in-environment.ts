import { createHash, randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { pino } from 'pino';
import { startIdentityProvider } from '../../../dev/identity-provider/start-identity-provider';
import type { TestAccount } from '../../../dev/identity-provider/test-account';
import { createHttpBrowser } from '../../../dev/identity-provider/testing/http-browser';
import { auditEntries } from '../../../server/src/database/schema/audit';
import { createApiClient } from '../../../server/src/testing/api-client';
import { generateTestId } from '../../../server/src/testing/fixtures';
import { startTestServer, TEST_ENVIRONMENT } from '../../../server/src/testing/test-server';

export const APP_REDIRECT_URI = 'constancia://auth';

export function startTestIdentityProvider(accounts: TestAccount[], port = 0) {
  return startIdentityProvider({
    port,
    host: '127.0.0.1',
    clientId: TEST_ENVIRONMENT.OIDC_CLIENT_ID,
    clientSecret: TEST_ENVIRONMENT.OIDC_CLIENT_SECRET,
    redirectUris: [`${TEST_ENVIRONMENT.PUBLIC_URL}/auth/callback`],
    listAccounts: () => accounts,
  });
}

/** What the app generates for one sign-in. */
export function createSignInAttempt(query: Record<string, string> = {}) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const authorizeQuery = {
    redirect_uri: APP_REDIRECT_URI,
    state: generateTestId('state'),
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    device_id: generateTestId('device'),
    ...query,
  };
  return {
    codeVerifier,
    authorizeQuery,
    state: authorizeQuery.state,
    deviceId: authorizeQuery.device_id,
    authorizePath: `/auth/authorize?${new URLSearchParams(authorizeQuery)}`,
  };
}

/** Starts the real server and the identity provider that it trusts. */
export async function startSignInEnvironment(environment: Record<string, string> = {}) {
  const accounts: TestAccount[] = [];
  const logLines: string[] = [];
  const provider = await startTestIdentityProvider(accounts);
  const server = await startTestServer(
    { OIDC_ISSUER: provider.issuer, ...environment },
    { logger: pino({ level: 'debug' }, { write: (line) => void logLines.push(line) }) },
  );
  const anonymousApi = createApiClient(server.url);

  function addAccount(values: Partial<TestAccount> = {}) {
    const account: TestAccount = {
      id: generateTestId('u'),
      name: 'Ana Quispe',
      role: 'courier',
      ...values,
    };
    accounts.push(account);
    return account;
  }

  /** Stands for the reverse proxy that forwards PUBLIC_URL to a server's own port. */
  const getCallbackPath = (callbackUrl: string) => `/auth/callback${new URL(callbackUrl).search}`;

  async function openCallback(callbackUrl: string) {
    const { headers } = await anonymousApi.get(getCallbackPath(callbackUrl));
    return Object.fromEntries(new URL(headers.get('Location')).searchParams);
  }

  /** Runs the browser's part of a sign-in, and returns the query that reaches the app. */
  async function authorizeAccount(
    accountId: string,
    { attempt = createSignInAttempt(), browser = createHttpBrowser() } = {},
  ) {
    const providerUrl = await browser.followRedirect(server.url + attempt.authorizePath);
    const callbackUrl = await browser.chooseAccount(providerUrl, accountId);
    const appQuery = await openCallback(callbackUrl);
    const sessionRequest = { code: appQuery.code, codeVerifier: attempt.codeVerifier };
    return { ...attempt, providerUrl, callbackUrl, appQuery, sessionRequest };
  }

  async function signIn(...parameters: Parameters<typeof authorizeAccount>) {
    const authorization = await authorizeAccount(...parameters);
    const { body } = await anonymousApi.post('/auth/session', authorization.sessionRequest);
    return { ...authorization, ...body, api: createApiClient(server.url, body.token) };
  }

  function listAuditEntries(deviceId: string) {
    const { action, userId, details } = auditEntries;
    return server.database
      .select({ action, userId, details })
      .from(auditEntries)
      .where(eq(auditEntries.deviceId, deviceId))
      .orderBy(auditEntries.id);
  }

  return {
    provider,
    server,
    anonymousApi,
    logLines,
    addAccount,
    getCallbackPath,
    openCallback,
    authorizeAccount,
    signIn,
    listAuditEntries,
    stop: () => Promise.all([server.stop(), provider.close()]),
  };
}

export type SignInEnvironment = Awaited<ReturnType<typeof startSignInEnvironment>>;
