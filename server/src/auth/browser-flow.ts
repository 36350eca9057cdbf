import type { AuthorizeQuery, SignInErrorCode } from '@constancia/domain';
import { eq } from 'drizzle-orm';
import { computeSha256 } from '../checksum';
import { signInAttempts, signInCodes } from '../database/schema/auth';
import { users } from '../database/schema/organization';
import type { AppDependencies } from '../dependencies';
import { ProblemError } from '../http/problem';
import { deleteAbandonedSignIns } from './expired-state';
import { createOidcClient, describeProviderError } from './oidc-client';
import { generateSecret } from './sessions';
import { recordSignInFailure } from './sign-in-audit';

/** The time that a user has on the provider's pages. */
const SIGN_IN_ATTEMPT_LIFETIME_MS = 10 * 60_000;

type AppRequest = Pick<typeof signInAttempts.$inferSelect, 'redirectUri' | 'appState' | 'deviceId'>;

/** Each step returns the URL that the browser opens next. Any API process can serve either. */
export interface BrowserFlow {
  startSignIn(query: AuthorizeQuery): Promise<string>;
  finishSignIn(state: string, queryString: string): Promise<string>;
}

function buildAppUrl(request: AppRequest, name: 'code' | 'error', value: string): string {
  const url = new URL(request.redirectUri);
  url.searchParams.set(name, value);
  url.searchParams.set('state', request.appState);
  return url.href;
}

export function createBrowserFlow({
  config,
  database,
  clock,
  logger,
}: AppDependencies): BrowserFlow {
  const oidcClient = createOidcClient(config);

  function logProviderError(error: unknown): null {
    logger.warn({ error: describeProviderError(error) }, 'OpenID Connect sign-in failed');
    return null;
  }

  async function refuseSignIn(
    request: AppRequest,
    reason: SignInErrorCode,
    userId: string | null = null,
  ): Promise<string> {
    const { deviceId } = request;
    await recordSignInFailure(database, { reason, userId, deviceId, at: clock.now() });
    return buildAppUrl(request, 'error', reason);
  }

  async function startSignIn(query: AuthorizeQuery): Promise<string> {
    if (!config.APP_REDIRECT_URIS.includes(query.redirect_uri)) {
      throw new ProblemError('invalid_redirect_uri', 'redirect_uri is not in APP_REDIRECT_URIS');
    }
    const appRequest = {
      redirectUri: query.redirect_uri,
      appState: query.state,
      deviceId: query.device_id ?? null,
    };
    const state = generateSecret();
    const secrets = { nonce: generateSecret(), codeVerifier: generateSecret() };
    const providerUrl = await oidcClient
      .buildAuthorizationUrl({ state, ...secrets }, query.ui_locales)
      .catch(logProviderError);
    if (!providerUrl) return refuseSignIn(appRequest, 'provider_error');

    await deleteAbandonedSignIns(database, clock.now());
    await database.insert(signInAttempts).values({
      ...appRequest,
      ...secrets,
      stateHash: computeSha256(state),
      appCodeChallenge: query.code_challenge,
      createdAt: clock.now().toISOString(),
    });
    return providerUrl.href;
  }

  async function finishSignIn(state: string, queryString: string): Promise<string> {
    const [attempt] = await database
      .delete(signInAttempts)
      .where(eq(signInAttempts.stateHash, computeSha256(state)))
      .returning();
    if (!attempt) throw new ProblemError('invalid_grant', 'state is unknown or was already used');
    const elapsedMs = Math.max(0, clock.now().getTime() - Date.parse(attempt.createdAt));
    if (elapsedMs >= SIGN_IN_ATTEMPT_LIFETIME_MS) return refuseSignIn(attempt, 'attempt_expired');

    // The user can remove prompt=login from the URL, so the login must postdate this attempt.
    const maxLoginAgeS = Math.ceil(elapsedMs / 1000) + config.OIDC_LOGIN_AGE_TOLERANCE_S;
    const identity = await oidcClient
      .fetchIdentity({ ...attempt, state }, { queryString, maxLoginAgeS })
      .catch(logProviderError);
    if (!identity) return refuseSignIn(attempt, 'provider_error');

    const { userId, name, role } = identity;
    if (!role) return refuseSignIn(attempt, 'role_missing', userId);
    const [user] = await database.select().from(users).where(eq(users.id, userId));
    if (user && !user.active) return refuseSignIn(attempt, 'account_deactivated', userId);

    const code = generateSecret();
    await database.insert(signInCodes).values({
      codeHash: computeSha256(code),
      appCodeChallenge: attempt.appCodeChallenge,
      deviceId: attempt.deviceId,
      userId,
      name,
      role,
      createdAt: clock.now().toISOString(),
    });
    return buildAppUrl(attempt, 'code', code);
  }

  return { startSignIn, finishSignIn };
}
