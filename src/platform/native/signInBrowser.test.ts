import { createHash } from 'node:crypto';
import { getLinkingURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import {
  createSignInBrowser,
  LATE_REDIRECT_TIMEOUT_MS,
  NATIVE_REDIRECT_URI,
} from './signInBrowser';

// expo-auth-session is real here. Only the native modules under it are replaced.
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const openBrowser = jest.mocked(openAuthSessionAsync);
const urlListeners = new Set();

const getLastQuery = () => new URL(openBrowser.mock.lastCall[0]).searchParams;
const buildRedirectUrl = (query) =>
  `${NATIVE_REDIRECT_URI}?${new URLSearchParams({ state: getLastQuery().get('state'), ...query })}`;
const mockRedirect = (query) =>
  openBrowser.mockImplementation(async () => ({ type: 'success', url: buildRedirectUrl(query) }));
const emitUrl = (url) => urlListeners.forEach((listener) => listener({ url }));
const secureValues = new Map();
const createBrowser = () =>
  createSignInBrowser({
    apiBaseUrl: 'https://api.example.com',
    secureStorage: {
      getItem: async (key) => secureValues.get(key) ?? null,
      setItem: async (key, value) => void secureValues.set(key, value),
      removeItem: async (key) => void secureValues.delete(key),
    },
  });
const requestAuthorization = () =>
  createBrowser().requestAuthorization({ deviceId: 'device-1', language: 'es' });

/** Leaves the storage as a process that ends while the browser is open would. */
async function interruptAuthorization() {
  let storedEntries;
  openBrowser.mockImplementation(async () => {
    storedEntries = [...secureValues];
    return { type: 'cancel' };
  });
  await requestAuthorization();
  storedEntries.forEach(([key, value]) => secureValues.set(key, value));
}

function resumeFromUrl(initialUrl) {
  getLinkingURL.mockReturnValue(initialUrl);
  return createBrowser().resumeAuthorization();
}

beforeEach(() => {
  secureValues.clear();
  jest.useFakeTimers();
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_type, listener) => {
    urlListeners.add(listener);
    return { remove: () => urlListeners.delete(listener) };
  });
});

afterEach(() => {
  expect(urlListeners.size).toBe(0);
  jest.useRealTimers();
});

describe('createSignInBrowser', () => {
  it('sends the challenge to the browser and returns the code with its verifier', async () => {
    mockRedirect({ code: 'code-1' });
    const result = await requestAuthorization();

    expect(result).toMatchObject({ type: 'authorized', code: 'code-1' });
    const [url, redirectUri, options] = openBrowser.mock.lastCall;
    expect(url).toContain('https://api.example.com/auth/authorize?');
    expect(url).not.toContain(result.codeVerifier);
    expect(redirectUri).toBe(NATIVE_REDIRECT_URI);
    expect(options.preferEphemeralSession).toBe(true);
    expect(Object.fromEntries(getLastQuery())).toMatchObject({
      code_challenge: createHash('sha256').update(result.codeVerifier).digest('base64url'),
      code_challenge_method: 'S256',
      device_id: 'device-1',
      ui_locales: 'es',
    });
  });

  it('uses a new state and verifier for each attempt', async () => {
    mockRedirect({ code: 'code-1' });
    const firstResult = await requestAuthorization();
    const firstState = getLastQuery().get('state');
    const secondResult = await requestAuthorization();
    expect(secondResult.codeVerifier).not.toBe(firstResult.codeVerifier);
    expect(getLastQuery().get('state')).not.toBe(firstState);
  });

  it.each([
    [{ code: 'code-1', state: 'other-state' }, 'state_mismatch'],
    [{ error: 'role_missing' }, 'role_missing'],
    [{}, 'invalid_response'],
  ])('fails for the redirect %j', async (query, errorCode) => {
    mockRedirect(query);
    expect(await requestAuthorization()).toEqual({ type: 'failed', errorCode });
  });

  it('accepts a redirect that Android delivers after it reported dismiss', async () => {
    openBrowser.mockResolvedValue({ type: 'dismiss' });
    const result = requestAuthorization();
    await jest.advanceTimersByTimeAsync(LATE_REDIRECT_TIMEOUT_MS - 1);
    emitUrl('constancia://orders/1');
    emitUrl(buildRedirectUrl({ code: 'late-code' }));
    expect(await result).toMatchObject({ type: 'authorized', code: 'late-code' });
  });

  it.each(['cancel', 'dismiss'])('reports %s without a redirect as cancelled', async (type) => {
    openBrowser.mockResolvedValue({ type });
    const result = requestAuthorization();
    await jest.advanceTimersByTimeAsync(LATE_REDIRECT_TIMEOUT_MS);
    expect(await result).toEqual({ type: 'cancelled' });
  });
});

describe('resumeAuthorization', () => {
  it('completes, once, a request whose redirect launched a new process', async () => {
    await interruptAuthorization();
    const initialUrl = buildRedirectUrl({ code: 'code-1' });
    const { code, codeVerifier } = await resumeFromUrl(initialUrl);

    expect(code).toBe('code-1');
    expect(createHash('sha256').update(codeVerifier).digest('base64url')).toBe(
      getLastQuery().get('code_challenge'),
    );
    expect(await resumeFromUrl(initialUrl)).toBeNull();
  });

  it('ignores the redirect of another request, and reports a refusal of its own', async () => {
    await interruptAuthorization();
    expect(await resumeFromUrl(buildRedirectUrl({ code: 'code-1', state: 'other' }))).toBeNull();
    expect(await resumeFromUrl(buildRedirectUrl({ error: 'role_missing' }))).toEqual({
      type: 'failed',
      errorCode: 'role_missing',
    });
  });

  it.each([null, 'constancia://orders/1'])('returns null for initialUrl=%s', async (initialUrl) => {
    await interruptAuthorization();
    expect(await resumeFromUrl(initialUrl)).toBeNull();
  });

  it('keeps no verifier after a request has ended', async () => {
    mockRedirect({ code: 'code-1' });
    await requestAuthorization();
    expect(secureValues.size).toBe(0);
  });
});
