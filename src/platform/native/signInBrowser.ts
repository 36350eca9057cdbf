import { AuthRequest, type AuthSessionResult } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';
import type { AuthorizationResult, SignInBrowser } from '../device';
import type { SecureStorage } from '../storage';

/** The server's `APP_REDIRECT_URIS` lists this exact value. */
export const NATIVE_REDIRECT_URI = 'constancia://auth';
export const LATE_REDIRECT_TIMEOUT_MS = 1000;
const PENDING_REQUEST_KEY = 'pending-sign-in';

interface PendingRequest {
  state: string;
  codeVerifier: string;
}

/** Android can report the return to the foreground, as `dismiss`, before it delivers the redirect. */
async function promptForRedirect(
  request: AuthRequest,
  authorizationEndpoint: string,
): Promise<AuthSessionResult> {
  let resolveRedirectUrl: (url: string | null) => void;
  const redirectUrl = new Promise<string | null>((resolve) => {
    resolveRedirectUrl = resolve;
  });
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (url.startsWith(request.redirectUri)) resolveRedirectUrl(url);
  });
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const result = await request.promptAsync(
      { authorizationEndpoint },
      // iOS only. On Android the server's prompt=login keeps a cookie from signing anyone in.
      { preferEphemeralSession: true },
    );
    if (result.type !== 'dismiss') return result;
    timer = setTimeout(() => resolveRedirectUrl(null), LATE_REDIRECT_TIMEOUT_MS);
    const url = await redirectUrl;
    return url ? request.parseReturnUrl(url) : result;
  } finally {
    clearTimeout(timer);
    subscription.remove();
  }
}

function convertToAuthorizationResult(
  result: AuthSessionResult,
  codeVerifier: string | undefined,
): AuthorizationResult {
  if (result.type === 'cancel' || result.type === 'dismiss') return { type: 'cancelled' };
  if (result.type === 'success' && result.params.code && codeVerifier) {
    return { type: 'authorized', code: result.params.code, codeVerifier };
  }
  const error = result.type === 'error' ? result.error : null;
  return { type: 'failed', errorCode: error?.code ?? 'invalid_response' };
}

interface SignInBrowserOptions {
  apiBaseUrl: string;
  secureStorage: SecureStorage;
  redirectUri?: string;
}

export function createSignInBrowser({
  apiBaseUrl,
  secureStorage,
  redirectUri = NATIVE_REDIRECT_URI,
}: SignInBrowserOptions): SignInBrowser {
  const createRequest = (state: string, extraParams?: Record<string, string>): AuthRequest =>
    new AuthRequest({ clientId: 'constancia', redirectUri, state, extraParams });

  return {
    async requestAuthorization({ deviceId, language }) {
      // A request keeps its verifier and state, so each attempt needs its own.
      const request = createRequest(randomUUID(), { device_id: deviceId, ui_locales: language });
      // Generates codeVerifier.
      await request.getAuthRequestConfigAsync();
      const { state, codeVerifier } = request;
      await secureStorage.setItem(PENDING_REQUEST_KEY, JSON.stringify({ state, codeVerifier }));
      try {
        const result = await promptForRedirect(request, `${apiBaseUrl}/auth/authorize`);
        return convertToAuthorizationResult(result, codeVerifier);
      } finally {
        await secureStorage.removeItem(PENDING_REQUEST_KEY);
      }
    },

    async resumeAuthorization() {
      // Android recreates a killed activity with its first intent and passes the redirect to
      // onNewIntent, which React Native's getInitialURL does not see.
      const url = getLinkingURL();
      if (!url?.startsWith(redirectUri)) return null;
      const pendingRequestJson = await secureStorage.getItem(PENDING_REQUEST_KEY);
      if (pendingRequestJson === null) return null;
      const { state, codeVerifier } = JSON.parse(pendingRequestJson) as PendingRequest;
      // A launch from Recents repeats the redirect of an earlier request.
      if (new URL(url).searchParams.get('state') !== state) return null;
      await secureStorage.removeItem(PENDING_REQUEST_KEY);
      return convertToAuthorizationResult(createRequest(state).parseReturnUrl(url), codeVerifier);
    },
  };
}
