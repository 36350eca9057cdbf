import * as openid from 'openid-client';
import type { Config } from '../config';
import { parseIdentity, readClaim, type Identity } from './identity';

/** Leaves the app time to report a provider that hangs within its 10 s. */
const PROVIDER_TIMEOUT_S = 7;
/** Makes a provider send `auth_time`. With 0, Entra ID issues a token that has already expired. */
const REQUESTED_MAX_AGE_S = 60;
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
  const requiredClaimPaths = [config.OIDC_USER_ID_CLAIM, config.OIDC_ROLE_CLAIM];
  let discovery: Promise<openid.Configuration> | undefined;
  let knownProvider: openid.Configuration | undefined;

  // Runs before each redirect to the provider, so that one which is down is reported to the app.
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
      .then((provider) => {
        // A configuration caches the provider's keys, so it is kept while the metadata is unchanged.
        const isChanged =
          JSON.stringify(provider.serverMetadata()) !==
          JSON.stringify(knownProvider?.serverMetadata());
        if (isChanged) knownProvider = provider;
        return provider;
      })
      .finally(() => (discovery = undefined));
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
        max_age: String(REQUESTED_MAX_AGE_S),
        ...(language && { ui_locales: language }),
      });
    },

    async fetchIdentity({ state, nonce, codeVerifier }, { queryString, maxLoginAgeS }) {
      const provider = knownProvider ?? (await discoverProvider());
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
      const isMissing = (path: string): boolean => readClaim(idToken, path) === undefined;
      const isUserInfoRequired = requiredClaimPaths.some(isMissing);
      const isUserInfoUseful = isUserInfoRequired || isMissing(config.OIDC_NAME_CLAIM);
      if (!isUserInfoUseful || !provider.serverMetadata().userinfo_endpoint) {
        return parseIdentity(idToken, config);
      }
      const userInfo = await openid
        .fetchUserInfo(provider, tokens.access_token, idToken.sub)
        .catch((error: unknown) => {
          if (isUserInfoRequired) throw error;
          return {};
        });
      return parseIdentity({ ...userInfo, ...idToken }, config);
    },
  };
}

/** Describes a failure for the log, with the provider's error code and description. */
export function describeProviderError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const { error: code, error_description: description } =
    error as Partial<openid.ResponseBodyError>;
  const providerCode = code ? ` (error=${code}, error_description=${description ?? ''})` : '';
  const cause = error.cause instanceof Error ? `: ${error.cause.message}` : '';
  return error.message + providerCode + cause;
}
