import type { Language } from '@constancia/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AuthorizationResult, BiometricLabels, BiometricResult } from '../../platform/device';
import { checkServerHealth, exchangeAuthorizationCode } from '../api/accountApi';
import { ApiError } from '../api/apiError';
import type { HttpClientOptions } from '../api/httpClient';
import type { OutboxSummary } from '../sync/outboxRegistry';
import { reportUnexpectedError, runInBackground } from '../tasks/failureLog';
import type { AuthEvent, AuthFailure, AuthPhase, AuthStatus } from './authStatus';
import { INITIAL_AUTH_STATUS, reduceAuthStatus } from './authStatus';
import type { SignInRecord } from './authStorage';
import { checkPin, storePin } from './offlinePin';
import { findOfflineUnlockRecord, listUnlockMethods } from './offlineUnlock';
import { getPhoneServices } from './phoneServices';
import { startServerMonitor } from './serverMonitor';
import { createSessionLifecycle, type AuthPlatform } from './sessionLifecycle';

/** Only `choosePin` rejects. Any other failure appears in `store`. */
export interface AuthController {
  store: StoreApi<AuthStatus>;
  outboxSummaries: StoreApi<OutboxSummary[]>;
  start(): Promise<void>;
  /** Releases timers and the database. The user stays signed in for the next `start`. */
  stop(): Promise<void>;
  signIn(language: Language): Promise<void>;
  /** Sets the signed-in user's PIN for offline unlock. */
  choosePin(pin: string): Promise<void>;
  finishPinSetup(): void;
  unlockWithPin(pin: string): Promise<void>;
  unlockWithBiometrics(labels: BiometricLabels): Promise<void>;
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
  const store = createStore(() => INITIAL_AUTH_STATUS);
  const { storage, tokenRevoker, registry } = getPhoneServices(platform);
  const lifecycle = createSessionLifecycle(platform, dispatchEvent);
  let stopServerMonitor: (() => void) | undefined;

  function dispatchEvent(event: AuthEvent): void {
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

  async function getClientOptions(): Promise<HttpClientOptions> {
    const { apiBaseUrl: baseUrl, appVersion } = platform;
    return { baseUrl, appVersion, deviceId: await storage.getDeviceId() };
  }

  async function checkServer(): Promise<boolean> {
    return checkServerHealth(await getClientOptions());
  }

  async function publishServerCheck(isReachable: boolean): Promise<void> {
    await lifecycle.waitForStorage();
    if (isReachable) runInBackground(tokenRevoker.sendRevocations());
    // An unreadable record must not block the sign-in that replaces it.
    const permittedMethods = await listUnlockMethods(platform, storage).catch(() => []);
    dispatchEvent({ type: 'server_checked', isReachable, permittedMethods });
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

  async function completeSignIn(result: AuthorizationResult): Promise<AuthFailure | null> {
    if (result.type === 'cancelled') return null;
    if (result.type === 'failed') {
      const { errorCode } = result;
      const isRefusal = errorCode === 'role_missing' || errorCode === 'account_deactivated';
      return isRefusal ? errorCode : 'sign_in_failed';
    }
    const request = { code: result.code, codeVerifier: result.codeVerifier };
    const { token, profile } = await exchangeAuthorizationCode(await getClientOptions(), request);
    const signedInAtMs = platform.idleClock.getWallTimeMs();
    return beginSession({ profile, signedInAtMs, status: 'signed_in' }, token);
  }

  async function signIn(language: Language): Promise<AuthFailure | null> {
    // A browser shows its own error page for an unreachable server, and has no 10 s timeout.
    const isReachable = await checkServer();
    await publishServerCheck(isReachable);
    if (!isReachable) return 'sign_in_failed';
    const deviceId = await storage.getDeviceId();
    return completeSignIn(
      await platform.signInBrowser.requestAuthorization({ deviceId, language }),
    );
  }

  /** Reads the record again, because its window can close while the lock screen is open. */
  async function unlockOffline(): Promise<AuthFailure | null> {
    const record = await findOfflineUnlockRecord(platform, storage);
    if (record) return beginSession({ ...record, status: 'unlocked_offline' }, null);
    await publishServerCheck(false);
    return null;
  }

  async function unlockWithBiometrics(labels: BiometricLabels): Promise<AuthFailure | null> {
    const result = await platform.biometrics.authenticate(labels);
    return result === 'passed' ? unlockOffline() : BIOMETRIC_FAILURES[result];
  }

  async function unlockWithPin(pin: string): Promise<AuthFailure | null> {
    const record = await storage.readRecord();
    if (!record) return null;
    const { isCorrect, remainingAttemptCount } = await checkPin(platform, record.profile.id, pin);
    if (isCorrect) return unlockOffline();
    dispatchEvent({ type: 'pin_refused', remainingAttemptCount });
    if (remainingAttemptCount > 0) return null;
    // Also withdraws the biometric unlock. The next sign-in stores the company's policy again.
    await storage.writeRecord({ ...record, profile: { ...record.profile, offlineUnlockHours: 0 } });
    await publishServerCheck(false);
    return 'pin_locked_out';
  }

  async function runAttempt(
    attempt: NonNullable<AuthStatus['pendingAttempt']>,
    operation: () => Promise<AuthFailure | null>,
  ): Promise<void> {
    const { pendingAttempt, unlockMethods } = store.getState();
    if (pendingAttempt || (attempt !== 'sign_in' && !unlockMethods.includes(attempt))) return;
    dispatchEvent({ type: 'attempt_started', attempt });
    const failure = await operation().catch((error: unknown): AuthFailure => {
      reportUnexpectedError(error);
      const isUnsupported = error instanceof ApiError && error.code === 'unsupported_response';
      return isUnsupported ? 'update_required' : 'sign_in_failed';
    });
    dispatchEvent({ type: 'attempt_finished', failure });
  }

  /** Android can end the process while the browser or an authenticator is in the foreground. */
  async function resumeSignIn(): Promise<void> {
    const result = await platform.signInBrowser.resumeAuthorization();
    if (result) await runAttempt('sign_in', () => completeSignIn(result));
  }

  return {
    store,
    outboxSummaries: registry.store,
    async start() {
      await lifecycle.restoreSession().catch((error: unknown) => {
        reportUnexpectedError(error);
        dispatchEvent({ type: 'phase_entered', phase: { status: 'signed_out' } });
        dispatchEvent({ type: 'attempt_finished', failure: 'storage_failed' });
      });
      runInBackground(tokenRevoker.sendRevocations());
      await resumeSignIn().catch(reportUnexpectedError);
    },
    stop: () => lifecycle.suspendSession().catch(reportUnexpectedError),
    signIn: (language) => runAttempt('sign_in', () => signIn(language)),
    async choosePin(pin) {
      const { phase } = store.getState();
      if (phase.status !== 'signed_in') throw new Error(`No session with status=${phase.status}`);
      await storePin(platform, phase.session.stores.profile.getState().id, pin);
    },
    finishPinSetup: () => dispatchEvent({ type: 'pin_setup_finished' }),
    unlockWithPin: (pin) => runAttempt('pin', () => unlockWithPin(pin)),
    unlockWithBiometrics: (labels) => runAttempt('biometrics', () => unlockWithBiometrics(labels)),
    signOut: () => lifecycle.endSession('sign_out'),
    recordActivity: () => lifecycle.getMonitor()?.recordActivity(),
    getRemainingMs: () => lifecycle.getMonitor()?.getRemainingMs() ?? 0,
  };
}
