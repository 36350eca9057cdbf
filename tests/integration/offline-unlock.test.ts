import { describe, expect, it, vi } from 'vitest';
import { MINUTE_MS } from '../../src/services/auth/testing/authPlatform';
import { setUpDeviceSuite, WAIT_OPTIONS } from './testing/auth-device';

const { startSignedInDevice } = setUpDeviceSuite({ OFFLINE_UNLOCK_HOURS: '8' });
const PROMPT_LABELS = { promptMessage: 'Unlock', cancelLabel: 'Cancel' };

const waitForReachability = (device, isReachable) =>
  expect.poll(() => device.getState().isServerReachable, WAIT_OPTIONS).toBe(isReachable);

async function lockOffline({
  biometricEnabled = true,
  biometricResult = 'passed',
  idleMinutes = 15,
} = {}) {
  const device = await startSignedInDevice();
  device.platform.deviceState.biometricResult = biometricResult;
  await device.queueDelivery();
  await device.getSession().settings.updateSettings({ biometricEnabled });
  device.advanceIdleMinutes(idleMinutes);
  await waitForReachability(device, false);
  return device;
}

describe('offline unlock by biometrics', () => {
  it('opens local work without a session, and uploads but downloads nothing', async () => {
    const device = await lockOffline();
    await device.controller.unlockWithBiometrics(PROMPT_LABELS);
    expect(device.getSession().hasToken).toBe(false);
    expect(device.platform.deviceState.token).toBeNull();

    device.network.requests.length = 0;
    device.setOnline(true);
    await device.getSession().sync.syncNow();
    await device.waitForUploads();
    expect(device.network.requests.filter(({ url }) => url.startsWith('/orders'))).toEqual([]);
    await device.waitForAuditActions([
      'session.signed_in',
      'session.locked',
      'session.unlocked_offline',
      'session.revoked_on_lock',
    ]);
  });

  it('survives a restart, locks again, and does not extend its own window', async () => {
    const device = await lockOffline({ idleMinutes: 7 * 60 + 50 });
    await device.restartApp();
    await waitForReachability(device, false);
    await device.controller.unlockWithBiometrics(PROMPT_LABELS);
    await device.restartApp(5);
    expect(device.getStatus()).toBe('signed_in');

    device.advanceIdleMinutes(10);
    await waitForReachability(device, false);
    expect(device.getState()).toMatchObject({
      phase: { status: 'locked' },
      unlockMethods: [],
    });
  });

  it.each([
    ['the user has not enabled biometrics', { biometricEnabled: false }, null],
    ['the device has no biometrics', { biometricResult: 'unavailable' }, null],
    ['the window has closed', { idleMinutes: 8 * 60 }, null],
    ['the prompt is cancelled', { biometricResult: 'cancelled' }, null],
    ['the check fails', { biometricResult: 'failed' }, 'biometric_failed'],
    ['the sensor is locked out', { biometricResult: 'locked_out' }, 'biometric_locked_out'],
  ])('stays locked when %s', async (_name, options, failure) => {
    const device = await lockOffline(options);
    await device.controller.unlockWithBiometrics(PROMPT_LABELS);
    expect(device.getState()).toMatchObject({ phase: { status: 'locked' }, failure });
  });

  it.each([
    ['the window closes', 8 * 60],
    ['the clock is set back', -16],
  ])('is withdrawn when %s on the lock screen', async (_name, offsetMinutes) => {
    const device = await lockOffline();
    expect(device.getState().unlockMethods).toEqual(['biometrics']);
    device.platform.idleClock.shiftWallTime(offsetMinutes * MINUTE_MS);
    await device.controller.unlockWithBiometrics(PROMPT_LABELS);
    expect(device.getStatus()).toBe('locked');
    expect(device.getState().unlockMethods).toEqual([]);
  });

  it('depends on reaching the server, not on the reported connectivity', async () => {
    const device = await lockOffline();
    device.setOnline(true);
    await waitForReachability(device, true);
    await device.controller.unlockWithBiometrics(PROMPT_LABELS);
    expect(device.getStatus()).toBe('locked');

    device.network.isOnline = false;
    await device.signIn();
    await device.controller.unlockWithBiometrics(PROMPT_LABELS);
    expect(device.getStatus()).toBe('signed_in');
  });

  it('keeps local work open after a failed sign-in, and closes it for another user', async () => {
    const device = await lockOffline();
    await device.controller.unlockWithBiometrics(PROMPT_LABELS);
    const offlineSession = device.getSession();
    await device.signIn();
    expect(device.getSession()).toBe(offlineSession);

    device.setOnline(true);
    await device.signIn(device.team.otherCourier.id);
    expect(device.getSession().sync.listOutboxItems()).toEqual([]);
    await expect(offlineSession.orders.findOrder('o_1')).rejects.toThrow();
  });

  it('can be tried again after the database failed to open', async ({ onTestFinished }) => {
    const device = await lockOffline();
    await device.restartApp();
    await waitForReachability(device, false);
    onTestFinished(vi.spyOn(console, 'error').mockImplementation(() => {}).mockRestore);
    vi.spyOn(device.platform, 'openSqliteConnection').mockRejectedValueOnce(new Error('Disk full'));
    await device.controller.unlockWithBiometrics(PROMPT_LABELS);
    expect(device.getState().failure).toBe('storage_failed');
    await device.controller.unlockWithBiometrics(PROMPT_LABELS);
    expect(device.getStatus()).toBe('signed_in');
  });

  it('is not offered after a sign-out', async () => {
    const device = await lockOffline();
    await device.controller.unlockWithBiometrics(PROMPT_LABELS);
    await device.controller.signOut();
    await waitForReachability(device, false);
    await device.controller.unlockWithBiometrics(PROMPT_LABELS);
    expect(device.getStatus()).toBe('signed_out');
  });
});

describe('offline unlock by PIN', () => {
  const PIN = '481906';

  async function lockWithPin() {
    const device = await startSignedInDevice();
    expect(device.getState().phase.needsPin).toBe(true);
    await device.controller.choosePin(PIN);
    device.platform.deviceState.biometricResult = 'unavailable';
    device.setOnline(false);
    await device.lockApp();
    await waitForReachability(device, false);
    return device;
  }

  async function enterWrongPins(device, count: number) {
    for (let index = 0; index < count; index += 1) await device.controller.unlockWithPin('481907');
  }

  it('needs no biometrics, restores its attempts, and is stored only as a hash', async () => {
    const device = await lockWithPin();
    for (let round = 0; round < 2; round += 1) {
      await enterWrongPins(device, 4);
      expect(device.getState()).toMatchObject({
        remainingPinAttemptCount: 1,
        unlockMethods: ['pin'],
      });
      await device.controller.unlockWithPin(PIN);
      expect(device.getSession().hasToken).toBe(false);
      await device.lockApp();
      await waitForReachability(device, false);
    }
    expect(JSON.stringify([...device.platform.deviceState.secrets])).not.toContain(`"${PIN}`);
  });

  it('requires a sign-in and a new PIN after five wrong tries, across restarts', async () => {
    const device = await lockOffline();
    await device.controller.unlockWithBiometrics(PROMPT_LABELS);
    await device.controller.choosePin(PIN);
    await device.lockApp();
    for (const count of [3, 2]) {
      await device.restartApp();
      await waitForReachability(device, false);
      await enterWrongPins(device, count);
    }
    expect(device.getState()).toMatchObject({ failure: 'pin_locked_out', unlockMethods: [] });
    await device.restartApp();
    await waitForReachability(device, false);
    await device.controller.unlockWithPin(PIN);
    expect(device.getStatus()).toBe('locked');

    device.setOnline(true);
    await device.signIn();
    expect(device.getState().phase.needsPin).toBe(true);
  });

  it('is chosen once by each user, and opens no other user', async () => {
    const device = await lockWithPin();
    device.setOnline(true);
    await device.signIn(device.team.otherCourier.id);
    expect(device.getState().phase.needsPin).toBe(true);
    await device.controller.choosePin('735102');
    device.setOnline(false);
    await device.lockApp();
    await waitForReachability(device, false);
    await device.controller.unlockWithPin(PIN);
    expect(device.getState()).toMatchObject({
      phase: { status: 'locked' },
      remainingPinAttemptCount: 4,
    });

    device.setOnline(true);
    await device.signIn();
    expect(device.getState().phase.needsPin).toBe(false);
  });

  it("is refused once the policy's time has passed on the lock screen", async () => {
    const device = await lockWithPin();
    device.platform.idleClock.advanceTime(8 * 60 * MINUTE_MS);
    await device.controller.unlockWithPin(PIN);
    expect(device.getState()).toMatchObject({ phase: { status: 'locked' }, unlockMethods: [] });
  });

  it('cannot be short, repeated or a sequence', async () => {
    const { controller } = await startSignedInDevice();
    for (const pin of ['48190', '48190a', '777777', '123456', '654321']) {
      await expect(controller.choosePin(pin)).rejects.toThrow('Invalid PIN');
    }
  });
});
