import { describe, expect, it, onTestFinished } from 'vitest';
import { createDeliveryInput, createOrderFixture, createProfileFixture } from '../testing/fixtures';
import { openOfflineSession } from '../testing/openOfflineSession';
import { createAuthStorage } from './authStorage';
import { findOfflineUnlockRecord } from './offlineUnlock';
import { createSessionLifecycle } from './sessionLifecycle';
import { createAuthPlatform, MINUTE_MS } from './testing/authPlatform';

/** A phone that booted an hour ago, with an open session and one unsent delivery. */
async function startPhone() {
  const platform = createAuthPlatform();
  const { idleClock } = platform;
  idleClock.advanceTime(60 * MINUTE_MS);
  const order = createOrderFixture();
  const profile = createProfileFixture({ biometricEnabled: true, offlineUnlockHours: 8 });
  const session = await openOfflineSession({ platform, profile, orders: [order] });
  await session.commands.confirmDelivery([createDeliveryInput(order)]);
  await session.dispose();

  let phase;
  const storage = createAuthStorage(platform);
  const lifecycle = createSessionLifecycle(platform, (event) => (phase = event.phase ?? phase));
  const record = { profile, signedInAtMs: idleClock.getWallTimeMs(), status: 'unlocked_offline' };
  await lifecycle.beginSession(record, null);
  onTestFinished(lifecycle.suspendSession);
  return {
    platform,
    idleClock,
    getPhase: () => phase,
    getRemainingMs: () => lifecycle.getMonitor().getRemainingMs(),
    canUnlockOffline: async () => (await findOfflineUnlockRecord(platform, storage)) !== null,
    unlockSession: () => lifecycle.beginSession(record, null),
    async restartApp({ downtimeMinutes = 0, rewindMinutes = 0, hasRebooted = false }) {
      await lifecycle.suspendSession();
      if (hasRebooted) idleClock.resetMonotonicTime();
      idleClock.advanceTime(downtimeMinutes * MINUTE_MS);
      idleClock.shiftWallTime(-rewindMinutes * MINUTE_MS);
      await lifecycle.restoreSession();
    },
  };
}

describe('restoreSession', () => {
  it.each([false, true])(
    'counts the time for which the app was closed, with hasRebooted=%s',
    async (hasRebooted) => {
      const phone = await startPhone();
      await phone.restartApp({ downtimeMinutes: 14, hasRebooted });
      expect(phone.getRemainingMs()).toBe(MINUTE_MS);
    },
  );

  it.each([
    { downtimeMinutes: 20, rewindMinutes: 20 },
    { downtimeMinutes: 20, rewindMinutes: 10 },
    { downtimeMinutes: 20, rewindMinutes: 20, hasRebooted: true },
    { downtimeMinutes: 15, hasRebooted: true },
  ])('locks and keeps unsent work after %o', async (restart) => {
    const phone = await startPhone();
    await phone.restartApp(restart);
    expect(phone.getPhase()).toEqual({ status: 'locked' });
    await phone.unlockSession();
    expect(phone.getPhase().session.sync.listOutboxItems()).toMatchObject([{ kind: 'delivery' }]);
  });

  it('continues from the last activity that version 1.0.0 stored', async () => {
    const { platform, idleClock, ...phone } = await startPhone();
    await platform.keyValueStorage.setItem('auth/last-activity', String(idleClock.getWallTimeMs()));
    await phone.restartApp({ downtimeMinutes: 14 });
    expect(phone.getRemainingMs()).toBe(MINUTE_MS);
    await phone.restartApp({ downtimeMinutes: 1 });
    expect(phone.getPhase().status).toBe('locked');
    expect(await phone.canUnlockOffline()).toBe(true);
  });

  it('locks when no activity is stored', async () => {
    const phone = await startPhone();
    await phone.platform.keyValueStorage.removeItem('auth/last-activity');
    await phone.restartApp({});
    expect(phone.getPhase().status).toBe('locked');
  });
});

it.each([
  [{ downtimeMinutes: 20, hasRebooted: true }, true],
  [{ downtimeMinutes: 9 * 60, rewindMinutes: 2 * 60 }, false],
])('after %o, the availability of offline unlock is %s', async (restart, isExpected) => {
  const phone = await startPhone();
  await phone.restartApp(restart);
  expect(await phone.canUnlockOffline()).toBe(isExpected);
});
