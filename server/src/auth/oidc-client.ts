import * as openid from 'openid-client';
import type { Config } from '../config';
import { parseIdentity, readClaim, type Identity } from './identity';

const PROVIDER_TIMEOUT_S = 10;
const CLIENT_AUTH_METHODS = {
  client_secret_basic: openid.ClientSecretBasic,
  client_secret_post: openid.ClientSecretPost,
};

/** The secrets of one round trip to the provider. The app's own state and verifier are separate. */
export interface ProviderRequest {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface OidcClient {
  buildAuthorizationUrl(request: ProviderRequest, language?: string): Promise<URL>;
  /** Rejects unless the provider confirms a login that is at most `maxLoginAgeS` old. */
  fetchIdentity(
    request: ProviderRequest,
    callback: { queryString: string; maxLoginAgeS: number },
  ): Promise<Identity>;
}

export function createOidcClient(config: Config): OidcClient {
  const issuerUrl = new URL(config.OIDC_ISSUER);
  const callbackUrl = `${config.PUBLIC_URL.replace(/\/$/, '')}/auth/callback`;
  const claimPaths = [config.OIDC_USER_ID_CLAIM, config.OIDC_NAME_CLAIM, config.OIDC_ROLE_CLAIM];
  let discovery: Promise<openid.Configuration> | undefined;

  // Lazy and repeated after a failure, so that uploads continue while the provider is down.
  function discoverProvider(): Promise<openid.Configuration> {
    discovery ??= openid
      .discovery(
        issuerUrl,
        config.OIDC_CLIENT_ID,
        undefined,
        CLIENT_AUTH_METHODS[config.OIDC_CLIENT_AUTH_METHOD](config.OIDC_CLIENT_SECRET),
        {
          timeout: PROVIDER_TIMEOUT_S,
          // The configuration accepts http: only for a loopback issuer.
          execute: issuerUrl.protocol === 'http:' ? [openid.allowInsecureRequests] : [],
        },
      )
      .catch((error: unknown) => {
        discovery = undefined;
        throw error;
      });
    return discovery;
  }

  return {
    async buildAuthorizationUrl({ state, nonce, codeVerifier }, language) {
      return openid.buildAuthorizationUrl(await discoverProvider(), {
        redirect_uri: callbackUrl,
        scope: config.OIDC_SCOPES,
        state,
        nonce,
        code_challenge: await openid.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
        // The browser's cookie outlives the lock, and must not sign the next person in.
        prompt: 'login',
        max_age: '0',
        ...(language && { ui_locales: language }),
      });
    },

    async fetchIdentity({ state, nonce, codeVerifier }, { queryString, maxLoginAgeS }) {
      const provider = await discoverProvider();
      const tokens = await openid.authorizationCodeGrant(
        provider,
        new URL(callbackUrl + queryString),
        {
          expectedState: state,
          expectedNonce: nonce,
          pkceCodeVerifier: codeVerifier,
          maxAge: maxLoginAgeS,
        },
      );
      const idToken = tokens.claims();
      if (!idToken) throw new Error('The token response has no id_token');
      const needsUserInfo =
        provider.serverMetadata().userinfo_endpoint &&
        claimPaths.some((path) => readClaim(idToken, path) === undefined);
      const userInfo = needsUserInfo
        ? await openid.fetchUserInfo(provider, tokens.access_token, idToken.sub)
        : {};
      return parseIdentity({ ...userInfo, ...idToken }, config);
    },
  };
}

/** Describes a failure for the log, with the provider's error code and without its response body. */
export function describeProviderError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const providerCode = 'error' in error ? ` (error=${error.error})` : '';
  const cause = error.cause instanceof Error ? `: ${error.cause.message}` : '';
  return error.message + providerCode + cause;
}
