import type { Profile } from '@constancia/domain';
import { Mutex } from 'async-mutex';
import type { Platform } from '../../platform/platform';
import { readClocks } from '../clock/clockReading';
import { storeAuditEntry } from '../outbox/deviceAudit';
import { createUserSession, type SessionPlatform } from '../session/createUserSession';
import type { UserSession } from '../session/userSession';
import { getStorageName } from '../storage/storageName';
import type { LocalData } from '../sync/localData';
import { hasUploadToken } from '../sync/outboxRegistry';
import { NOTIFIED_STATE_KEY } from '../sync/unsentReminder';
import { reportUnexpectedError, runInBackground } from '../tasks/failureLog';
import type { AuthEvent, AuthPhase } from './authStatus';
import type { SignInRecord } from './authStorage';
import {
  computeRemainingMs,
  startInactivityMonitor,
  type InactivityMonitor,
} from './inactivityMonitor';
import { hasPin } from './offlinePin';
import { getPhoneServices } from './phoneServices';
import { startUploadTokenRenewal } from './uploadTokenRenewal';

export type AuthPlatform = SessionPlatform &
  Pick<
    Platform,
    'secureStorage' | 'signInBrowser' | 'biometrics' | 'idleClock' | 'localNotifications'
  >;

const STATUS_BY_END_CAUSE = {
  sign_out: 'signed_out',
  lock: 'locked',
  unauthorized: 'expired',
} as const;
type SessionEndCause = keyof typeof STATUS_BY_END_CAUSE;

export interface SessionLifecycle {
  /** Enters the phase that the previous process left, without waiting for the network. */
  restoreSession(): Promise<void>;
  /** Stores and opens a new session, in place of the open one if there is one. */
  beginSession(record: SignInRecord, token: string | null): Promise<void>;
  /** The phase changes before this returns. It never rejects. */
  endSession(cause: SessionEndCause): Promise<void>;
  /** Stops uploads and closes the session but leaves it stored, as the end of the process does. */
  suspendSession(): Promise<void>;
  /** Resolves once the storage reflects every phase entered so far. */
  waitForStorage(): Promise<void>;
  getMonitor(): InactivityMonitor | undefined;
}

interface OpenSession {
  session: UserSession & { data: LocalData };
  token: string | null;
  monitor: InactivityMonitor;
  getRecord(): SignInRecord;
  subscriptions: (() => void)[];
}

/** Opens and closes one user's session at a time, and keeps the device's storage in step. */
export function createSessionLifecycle(
  platform: AuthPlatform,
  dispatch: (event: AuthEvent) => void,
): SessionLifecycle {
  const services = getPhoneServices(platform);
  const { storage, tokenRevoker, registry, uploader } = services;
  const { idleClock } = platform;
  const mutex = new Mutex();
  const enterPhase = (phase: AuthPhase): void => dispatch({ type: 'phase_entered', phase });
  let current: OpenSession | null = null;

  async function isPinRequired({ id, role, offlineUnlockHours }: Profile): Promise<boolean> {
    if (role !== 'courier' || offlineUnlockHours === 0) return false;
    // An unreadable keychain could not store a new PIN either.
    return !(await hasPin(platform, id).catch(() => true));
  }

  async function attachSession(record: SignInRecord, token: string | null): Promise<void> {
    const { id: userId, role } = record.profile;
    const lastActivity = await storage.readLastActivity();
    const needsPin = token !== null && (await isPinRequired(record.profile));
    const sendsCourierWrites = token !== null && role === 'courier';
    const { session } = await uploader.attachSession(record.profile, async () => {
      const session = await createUserSession(platform, record.profile, token, {
        deviceId: await storage.getDeviceId(),
        onUnauthorized: () => void endSession('unauthorized'),
        phoneUploader: {
          hasToken: () => hasUploadToken(registry.findSummary(getStorageName(userId))),
          retryAll: () => uploader.retryAll(),
        },
      });
      // Timers stop in the background, so a background run can precede an overdue lock.
      const flushOutbox = (): Promise<void> =>
        current?.monitor.getRemainingMs() === 0 ? endSession('lock') : session.sync.flushOutbox();
      return { session, data: session.data, sendsCourierWrites, flushOutbox };
    });
    const { profile, settings, syncStatus } = session.stores;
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
    if (sendsCourierWrites) {
      subscriptions.push(startUploadTokenRenewal(services, record, session.api, syncStatus));
    }
    current = { session, token, monitor, getRecord, subscriptions };
    enterPhase({ status: 'signed_in', session, needsPin });
  }

  function takeCurrentSession(): OpenSession | null {
    const openSession = current;
    current = null;
    openSession?.subscriptions.forEach((unsubscribe) => unsubscribe());
    return openSession;
  }

  /** Either storage write alone prevents a restore, so a failure of one does not skip the other. */
  async function clearCredentials(
    lockedRecord: SignInRecord | null,
    validToken: string | null | undefined,
  ): Promise<void> {
    if (validToken) {
      const reason = lockedRecord ? 'lock' : 'sign_out';
      await tokenRevoker.storeRevocation(validToken, reason).catch(reportUnexpectedError);
    }
    const operations = [
      storage.writeRecord(lockedRecord && { ...lockedRecord, status: 'locked' }),
      storage.writeToken(null),
      // Notifications in the system tray can hold addresses.
      platform.localNotifications.clearNotifications(),
      platform.keyValueStorage.removeItem(NOTIFIED_STATE_KEY),
    ];
    await Promise.all(operations.map((operation) => operation.catch(reportUnexpectedError)));
  }

  async function endSession(cause: SessionEndCause): Promise<void> {
    const endedSession = takeCurrentSession();
    if (!endedSession) return;
    const { session, token } = endedSession;
    const record = endedSession.getRecord();
    const closePromise = mutex.runExclusive(async () => {
      await clearCredentials(
        cause === 'lock' ? record : null,
        cause === 'unauthorized' ? null : token,
      );
      async function closeSession(): Promise<void> {
        // The server audits an online sign-out itself, when it revokes the token.
        const isOffline = !session.stores.syncStatus.getState().isOnline;
        if (cause === 'lock' || (cause === 'sign_out' && isOffline)) {
          const action = cause === 'lock' ? 'session.locked' : 'session.signed_out_offline';
          await storeAuditEntry(session.data, action).catch(reportUnexpectedError);
        }
        await session.dispose().catch(reportUnexpectedError);
      }
      await uploader.detachSession(closeSession, { isSignedOut: cause === 'sign_out' });
    });
    enterPhase({ status: STATUS_BY_END_CAUSE[cause] });
    await closePromise.catch(reportUnexpectedError);
    runInBackground(tokenRevoker.sendRevocations());
  }

  async function restoreSession(): Promise<void> {
    // Created here, before any concurrent caller can ask for it.
    await storage.getDeviceId();
    const record = await storage.readRecord();
    // An unreadable keychain leaves local work open, and uploads wait for a sign-in or a restart.
    const token = await storage.readToken().catch(() => undefined);
    if (!record) {
      await clearCredentials(null, token);
      return enterPhase({ status: 'signed_out' });
    }

    const lastActivity = await storage.readLastActivity();
    if (computeRemainingMs(lastActivity, readClocks(idleClock)) > 0) {
      if (record.status === 'unlocked_offline') return attachSession(record, null);
      if (record.status === 'signed_in' && token !== null) {
        return attachSession(record, token ?? null);
      }
    }

    await clearCredentials(record, token);
    await uploader.registerLockedOwner(record.profile).catch(reportUnexpectedError);
    if (record.status !== 'locked') {
      runInBackground(uploader.recordAudit(record.profile.id, 'session.locked'));
    }
    enterPhase({ status: 'locked' });
  }

  async function closeCurrentSession(): Promise<void> {
    const openSession = takeCurrentSession();
    enterPhase({ status: 'restoring' });
    if (openSession) await uploader.detachSession(openSession.session.dispose);
  }

  async function beginSession(record: SignInRecord, token: string | null): Promise<void> {
    try {
      if (current) await closeCurrentSession();
      if (token) {
        // In this order, no crash can pair one user's record with another user's token.
        await storage.writeRecord(null);
        await storage.writeToken(token);
      }
      await storage.writeLastActivity(readClocks(idleClock));
      await storage.writeRecord(record);
      await attachSession(record, token);
      if (!token)
        runInBackground(uploader.recordAudit(record.profile.id, 'session.unlocked_offline'));
    } catch (error) {
      // A failed offline unlock stays locked, so that it can be tried again without a connection.
      await clearCredentials(token ? null : record, token);
      if (token) enterPhase({ status: 'signed_out' });
      throw error;
    }
  }

  return {
    restoreSession: () =>
      mutex.runExclusive(() => restoreSession().finally(() => uploader.start())),
    beginSession: (record, token) => mutex.runExclusive(() => beginSession(record, token)),
    suspendSession: () =>
      mutex.runExclusive(() => closeCurrentSession().finally(() => uploader.stop())),
    endSession,
    waitForStorage: () => mutex.waitForUnlock(),
    getMonitor: () => current?.monitor,
  };
}
