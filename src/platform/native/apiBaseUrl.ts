const HTTPS_BASE_URL = /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i;

/** Returns the address without a trailing slash. Every request to it carries the bearer token. */
export function parseApiBaseUrl(apiUrl: string | undefined): string {
  if (!apiUrl || !HTTPS_BASE_URL.test(apiUrl)) {
    throw new Error(
      `Invalid EXPO_PUBLIC_API_URL=${apiUrl}: expected an https:// URL without credentials, query or fragment`,
    );
  }
  return apiUrl.replace(/\/+$/, '');
}
