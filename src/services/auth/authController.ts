import type { Language } from '@constancia/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BiometricLabels, BiometricResult } from '../../platform/device';
import { checkServerHealth, exchangeAuthorizationCode } from '../api/accountApi';
import { reportUnexpectedError } from '../tasks/failureLog';
import type { AuthEvent, AuthFailure, AuthPhase, AuthStatus } from './authStatus';
import { INITIAL_AUTH_STATUS, reduceAuthStatus } from './authStatus';
import { createAuthStorage, type SignInRecord } from './authStorage';
import { findOfflineUnlockRecord } from './offlineUnlock';
import { startServerMonitor } from './serverMonitor';
import { createSessionLifecycle, type AuthPlatform } from './sessionLifecycle';
import { createTokenRevoker } from './tokenRevoker';

/** No function rejects: a failure appears in `store`. */
export interface AuthController {
  store: StoreApi<AuthStatus>;
  start(): Promise<void>;
  /** Releases timers and the database. The user stays signed in for the next `start`. */
  stop(): Promise<void>;
  signIn(language: Language): Promise<void>;
  unlockOffline(labels: BiometricLabels): Promise<void>;
  signOut(): Promise<void>;
  recordActivity(): void;
  /** The time until the lock, or 0 without an open session. */
  getRemainingMs(): number;
}

const BIOMETRIC_FAILURES: Record<Exclude<BiometricResult, 'passed'>, AuthFailure | null> = {
  cancelled: null,
  failed: 'biometric_failed',
  unavailable: 'biometric_failed',
  locked_out: 'biometric_locked_out',
};

export function createAuthController(platform: AuthPlatform): AuthController {
  const baseUrl = platform.apiBaseUrl;
  const store = createStore(() => INITIAL_AUTH_STATUS);
  const storage = createAuthStorage(platform);
  const tokenRevoker = createTokenRevoker(baseUrl);
  const lifecycle = createSessionLifecycle({ platform, storage, tokenRevoker, dispatch });
  let stopServerMonitor: (() => void) | undefined;

  function dispatch(event: AuthEvent): void {
    store.setState((state) => reduceAuthStatus(state, event), true);
    if (event.type === 'phase_entered') restartServerMonitor(event.phase);
  }

  function restartServerMonitor(phase: AuthPhase): void {
    stopServerMonitor?.();
    const needsSignIn =
      phase.status === 'signed_in' ? !phase.session.hasToken : phase.status !== 'restoring';
    stopServerMonitor = needsSignIn
      ? startServerMonitor({ platform, checkServer, onResult: publishServerCheck })
      : undefined;
  }

  async function checkServer(): Promise<boolean> {
    return checkServerHealth({ baseUrl, deviceId: await storage.getDeviceId() });
  }

  async function publishServerCheck(isReachable: boolean): Promise<void> {
    if (isReachable) tokenRevoker.retryRevocations();
    await lifecycle.waitForStorage();
    // An unreadable record must not block the sign-in that replaces it.
    const record = await findOfflineUnlockRecord(platform, storage).catch(() => null);
    dispatch({ type: 'server_checked', isReachable, isOfflineUnlockPermitted: record !== null });
  }

  function beginSession(record: SignInRecord, token: string | null): Promise<AuthFailure | null> {
    return lifecycle.beginSession(record, token).then(
      () => null,
      (error: unknown) => {
        reportUnexpectedError(error);
        return 'storage_failed';
      },
    );
  }

  async function signIn(language: Language): Promise<AuthFailure | null> {
    // A browser shows its own error page for an unreachable server, and has no 10 s timeout.
    const isReachable = await checkServer();
    await publishServerCheck(isReachable);
    if (!isReachable) return 'sign_in_failed';
    const deviceId = await storage.getDeviceId();
    const result = await platform.signInBrowser.requestAuthorization({ deviceId, language });
    if (result.type === 'cancelled') return null;
    if (result.type === 'failed') {
      const { errorCode } = result;
      const isRefusal = errorCode === 'role_missing' || errorCode === 'account_deactivated';
      return isRefusal ? errorCode : 'sign_in_failed';
    }
    const { token, profile } = await exchangeAuthorizationCode(
      { baseUrl, deviceId },
      { code: result.code, codeVerifier: result.codeVerifier },
    );
    const signedInAtMs = platform.idleClock.getWallTimeMs();
    return beginSession({ profile, signedInAtMs, status: 'signed_in' }, token);
  }

  async function unlockOffline(labels: BiometricLabels): Promise<AuthFailure | null> {
    if (!store.getState().canUnlockOffline) return null;
    const result = await platform.biometrics.authenticate(labels);
    if (result !== 'passed') return BIOMETRIC_FAILURES[result];
    // The window can close while the lock screen or the prompt is open.
    const record = await findOfflineUnlockRecord(platform, storage);
    if (record) return beginSession({ ...record, status: 'unlocked_offline' }, null);
    await publishServerCheck(false);
    return null;
  }

  async function runAttempt(
    attempt: NonNullable<AuthStatus['pendingAttempt']>,
    operation: () => Promise<AuthFailure | null>,
  ): Promise<void> {
    if (store.getState().pendingAttempt) return;
    dispatch({ type: 'attempt_started', attempt });
    const failure = await operation().catch((error: unknown): AuthFailure => {
      reportUnexpectedError(error);
      return 'sign_in_failed';
    });
    dispatch({ type: 'attempt_finished', failure });
  }

  return {
    store,
    async start() {
      try {
        await lifecycle.restoreSession();
      } catch (error) {
        reportUnexpectedError(error);
        dispatch({ type: 'phase_entered', phase: { status: 'signed_out' } });
        dispatch({ type: 'attempt_finished', failure: 'storage_failed' });
      }
    },
    stop: () => lifecycle.suspendSession().catch(reportUnexpectedError),
    signIn: (language) => runAttempt('sign_in', () => signIn(language)),
    unlockOffline: (labels) => runAttempt('offline_unlock', () => unlockOffline(labels)),
    signOut: () => lifecycle.endSession('sign_out'),
    recordActivity: () => lifecycle.getMonitor()?.recordActivity(),
    getRemainingMs: () => lifecycle.getMonitor()?.getRemainingMs() ?? 0,
  };
}
