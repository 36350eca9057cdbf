import type { DeviceAuditAction, SessionEndReason } from '@constancia/domain';
import { Mutex } from 'async-mutex';
import type { Platform } from '../../platform/platform';
import { readClocks } from '../clock/clockReading';
import { insertAuditEntry } from '../outbox/deviceAudit';
import type { SessionPlatform } from '../session/createUserSession';
import { createUserSession } from '../session/createUserSession';
import type { UserSession } from '../session/userSession';
import { openLocalDatabase } from '../storage/localDatabase';
import { getStorageName } from '../storage/storageName';
import { readUnsentCount } from '../sync/unsentCount';
import { reportUnexpectedError, runInBackground } from '../tasks/failureLog';
import type { AuthEvent, AuthPhase } from './authStatus';
import type { AuthStorage, SignInRecord } from './authStorage';
import {
  computeRemainingMs,
  startInactivityMonitor,
  type InactivityMonitor,
} from './inactivityMonitor';
import type { TokenRevoker } from './tokenRevoker';

export type AuthPlatform = SessionPlatform &
  Pick<
    Platform,
    'tokenStorage' | 'signInBrowser' | 'biometrics' | 'idleClock' | 'localNotifications'
  >;

export type SessionEndCause = SessionEndReason | 'unauthorized';

interface SessionLifecycleOptions {
  platform: AuthPlatform;
  storage: AuthStorage;
  tokenRevoker: TokenRevoker;
  dispatch(event: AuthEvent): void;
}

export interface SessionLifecycle {
  /** Enters the phase that the previous process left, without waiting for the network. */
  restoreSession(): Promise<void>;
  /** Stores and opens a new session, in place of the open one if there is one. */
  beginSession(record: SignInRecord, token: string | null): Promise<void>;
  /** The phase changes before this returns. It never rejects. */
  endSession(cause: SessionEndCause): Promise<void>;
  /** Releases the open session's resources and leaves it stored, as the end of the process does. */
  suspendSession(): Promise<void>;
  /** Resolves once the storage reflects every phase entered so far. */
  waitForStorage(): Promise<void>;
  getMonitor(): InactivityMonitor | undefined;
}

interface OpenSession {
  session: UserSession;
  token: string | null;
  monitor: InactivityMonitor;
  getRecord(): SignInRecord;
  subscriptions: (() => void)[];
}

/** Opens and closes one user's session at a time, and keeps the device's storage in step. */
export function createSessionLifecycle(options: SessionLifecycleOptions): SessionLifecycle {
  const { platform, storage, tokenRevoker, dispatch } = options;
  const { tokenStorage, idleClock } = platform;
  const mutex = new Mutex();
  const enterPhase = (phase: AuthPhase): void => dispatch({ type: 'phase_entered', phase });
  let current: OpenSession | null = null;

  async function attachSession(record: SignInRecord, token: string | null): Promise<void> {
    const lastActivity = await storage.readLastActivity();
    const session = await createUserSession(platform, record.profile, token, {
      deviceId: await storage.getDeviceId(),
      onUnauthorized: () => void endSession('unauthorized'),
    });
    const { profile, settings } = session.stores;
    // The setting applies at once, whereas the profile has it only after an upload.
    const getRecord = (): SignInRecord => ({
      ...record,
      profile: { ...profile.getState(), biometricEnabled: settings.getState().biometricEnabled },
    });
    const saveRecord = (): void =>
      runInBackground(mutex.runExclusive(() => storage.writeRecord(getRecord())));
    const monitor = startInactivityMonitor({
      platform,
      lastActivity,
      saveLastActivity: (reading) => runInBackground(storage.writeLastActivity(reading)),
      onWarningChange: (isLockImminent) =>
        dispatch({ type: 'lock_warning_changed', isLockImminent }),
      onTimeout: () => void endSession('lock'),
    });
    const subscriptions = [
      monitor.stop,
      profile.subscribe(saveRecord),
      settings.subscribe(({ biometricEnabled }, previous) => {
        if (biometricEnabled !== previous.biometricEnabled) saveRecord();
      }),
    ];
    current = { session, token, monitor, getRecord, subscriptions };
    enterPhase({ status: 'signed_in', session });
  }

  function detachSession(): OpenSession | null {
    const detached = current;
    current = null;
    detached?.subscriptions.forEach((unsubscribe) => unsubscribe());
    return detached;
  }

  /** Either storage write alone prevents a restore, so a failure of one does not skip the other. */
  async function clearCredentials(lockedRecord: SignInRecord | null): Promise<void> {
    const operations = [
      storage.writeRecord(lockedRecord && { ...lockedRecord, status: 'locked' }),
      tokenStorage.deleteToken(),
      // Notifications in the system tray can hold addresses.
      platform.localNotifications.clearNotifications(),
    ];
    await Promise.all(operations.map((operation) => operation.catch(reportUnexpectedError)));
  }

  async function revokeToken(token: string | null, reason: SessionEndReason): Promise<boolean> {
    if (!token) return false;
    return tokenRevoker.revokeToken({ token, reason, deviceId: await storage.getDeviceId() });
  }

  /** Stores the entry in the user's own database, from which it uploads when they return. */
  function recordSessionEvent(record: SignInRecord, action: DeviceAuditAction): Promise<void> {
    const userId = record.profile.id;
    return mutex.runExclusive(async () => {
      if (current?.getRecord().profile.id === userId) {
        return current.session.sync.recordAudit(action, userId);
      }
      const connection = await platform.openSqliteConnection(getStorageName(userId));
      const database = await openLocalDatabase(connection);
      await database
        .write((transaction) =>
          insertAuditEntry(transaction, platform.generateId(), action, userId),
        )
        .finally(() => database.close());
    });
  }

  async function reportSessionEnd(
    record: SignInRecord,
    token: string | null,
    reason: SessionEndReason,
  ): Promise<void> {
    if (reason === 'lock') {
      await Promise.all([revokeToken(token, reason), recordSessionEvent(record, 'session.locked')]);
    } else if (!(await revokeToken(token, reason))) {
      await recordSessionEvent(record, 'session.signed_out_offline');
    }
  }

  async function endSession(cause: SessionEndCause): Promise<void> {
    const ended = detachSession();
    if (!ended) return;
    const record = ended.getRecord();
    const closing = mutex.runExclusive(async () => {
      await clearCredentials(cause === 'lock' ? record : null);
      await ended.session.dispose().catch(reportUnexpectedError);
    });
    if (cause === 'sign_out') {
      enterPhase({ status: 'signed_out' });
    } else {
      enterPhase({
        status: cause === 'lock' ? 'locked' : 'expired',
        role: record.profile.role,
        unsentCount: ended.session.stores.syncStatus.getState().pendingCount,
      });
    }
    await closing;
    if (cause !== 'unauthorized') runInBackground(reportSessionEnd(record, ended.token, cause));
  }

  async function restoreSession(): Promise<void> {
    // Created here, before any concurrent caller can ask for it.
    await storage.getDeviceId();
    const record = await storage.readRecord();
    // An unreadable keychain leaves local work open, and uploads wait for a sign-in or a restart.
    const token = await tokenStorage.readToken().catch(() => undefined);
    if (!record) {
      await clearCredentials(null);
      runInBackground(revokeToken(token ?? null, 'sign_out'));
      return enterPhase({ status: 'signed_out' });
    }

    const lastActivity = await storage.readLastActivity();
    if (computeRemainingMs(lastActivity, readClocks(idleClock)) > 0) {
      if (record.status === 'unlocked_offline') return attachSession(record, null);
      if (record.status === 'signed_in' && token !== null) {
        return attachSession(record, token ?? null);
      }
    }

    await clearCredentials(record);
    if (record.status !== 'locked') {
      runInBackground(reportSessionEnd(record, token ?? null, 'lock'));
    }
    const { id, role } = record.profile;
    enterPhase({ status: 'locked', role, unsentCount: await readUnsentCount(platform, id) });
  }

  async function suspendSession(): Promise<void> {
    const suspended = detachSession();
    enterPhase({ status: 'restoring' });
    await suspended?.session.dispose();
  }

  async function beginSession(record: SignInRecord, token: string | null): Promise<void> {
    try {
      if (current) await suspendSession();
      if (token) {
        // In this order, no crash can pair one user's record with another user's token.
        await storage.writeRecord(null);
        await tokenStorage.writeToken(token);
      }
      await storage.writeLastActivity(readClocks(idleClock));
      await storage.writeRecord(record);
      await attachSession(record, token);
      if (!token) runInBackground(recordSessionEvent(record, 'session.unlocked_offline'));
    } catch (error) {
      // A failed offline unlock stays locked, so that it can be tried again without a connection.
      await clearCredentials(token ? null : record);
      if (token) enterPhase({ status: 'signed_out' });
      runInBackground(revokeToken(token, 'sign_out'));
      throw error;
    }
  }

  return {
    restoreSession: () => mutex.runExclusive(restoreSession),
    beginSession: (record, token) => mutex.runExclusive(() => beginSession(record, token)),
    suspendSession: () => mutex.runExclusive(suspendSession),
    endSession,
    waitForStorage: () => mutex.waitForUnlock(),
    getMonitor: () => current?.monitor,
  };
}
