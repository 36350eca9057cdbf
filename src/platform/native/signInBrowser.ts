import { AuthRequest, type AuthSessionResult } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import type { AuthorizationResult, SignInBrowser } from '../device';

/** The server's `APP_REDIRECT_URIS` lists this exact value. */
export const NATIVE_REDIRECT_URI = 'constancia://auth';
export const LATE_REDIRECT_TIMEOUT_MS = 1000;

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

function toAuthorizationResult(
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

export function createSignInBrowser({
  apiBaseUrl,
  redirectUri = NATIVE_REDIRECT_URI,
}: {
  apiBaseUrl: string;
  redirectUri?: string;
}): SignInBrowser {
  return {
    async requestAuthorization({ deviceId, language }) {
      // A request keeps its verifier and state, so each attempt needs its own.
      const request = new AuthRequest({
        clientId: 'constancia',
        redirectUri,
        state: randomUUID(),
        extraParams: { device_id: deviceId, ui_locales: language },
      });
      const result = await promptForRedirect(request, `${apiBaseUrl}/auth/authorize`);
      return toAuthorizationResult(result, request.codeVerifier);
    },
  };
}
