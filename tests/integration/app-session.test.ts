import { sql } from 'drizzle-orm';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createApiClient } from '../../server/src/testing/api-client';
import { createJpegFixture } from '../../server/src/testing/requests';
import { createMemoryKeyValueStorage } from '../../src/services/testing/nodePlatform';
import { setUpDeviceSuite, WAIT_OPTIONS } from './testing/auth-device';

const { environment, startDevice, startSignedInDevice } = setUpDeviceSuite();
afterEach(() => void vi.restoreAllMocks());

const createTokenClient = (token) => createApiClient(environment.server.url, token);
const getTokenStatus = async (token) => (await createTokenClient(token).get('/me')).status;
const waitForRevocation = (token) =>
  expect.poll(() => getTokenStatus(token), WAIT_OPTIONS).toBe(401);
const waitForUnsentCount = (device, count) =>
  expect.poll(() => device.getSummary().work.totalCount, WAIT_OPTIONS).toBe(count);
const mockConsoleError = () => vi.spyOn(console, 'error').mockImplementation(() => {});

describe('signing in', () => {
  it('opens one session when the button is pressed twice', async () => {
    const device = await startDevice();
    await Promise.all([device.signIn(), device.signIn()]);
    expect(device.getSession().stores.profile.getState().id).toBe(device.team.courier.id);
    expect(device.getState().phase.needsPin).toBe(false);
    await device.waitForAuditActions(['session.signed_in']);
  });

  it('fails without opening the browser when the server is unreachable', async () => {
    const device = await startDevice();
    const openBrowser = vi.spyOn(device.platform.signInBrowser, 'requestAuthorization');
    device.network.isOnline = false;
    await device.controller.signIn('en');
    expect(device.getState().failure).toBe('sign_in_failed');
    expect(openBrowser).not.toHaveBeenCalled();
  });

  it('reports an account with no role, and no failure after a cancelled attempt', async () => {
    const device = await startDevice();
    await device.signIn(environment.addAccount({ role: null }).id);
    expect(device.getState().failure).toBe('role_missing');
    device.platform.signInBrowser.requestAuthorization = async () => ({ type: 'cancelled' });
    await device.controller.signIn('en');
    expect(device.getState()).toMatchObject({ phase: { status: 'signed_out' }, failure: null });
  });

  it('resumes at the next start when the process ended during the authorization', async () => {
    const device = await startDevice();
    const { sessionRequest } = await environment.authorizeAccount(device.team.courier.id);
    device.platform.signInBrowser.resumeAuthorization = async () => ({
      type: 'authorized',
      ...sessionRequest,
    });
    await device.restartApp();
    expect(device.getSession().stores.profile.getState().id).toBe(device.team.courier.id);
  });

  it('keeps no token when the database cannot be opened, and succeeds on a retry', async () => {
    const device = await startDevice();
    mockConsoleError();
    vi.spyOn(device.platform, 'openSqliteConnection').mockRejectedValueOnce(new Error('Disk full'));
    await device.signIn();
    expect(device.getState().failure).toBe('storage_failed');
    expect(device.platform.deviceState.token).toBeNull();
    await device.signIn();
    expect(device.getStatus()).toBe('signed_in');
  });

  it('puts no token in a log, URL, SQLite table or settings entry', async () => {
    const device = await startDevice();
    const spies = [
      vi.spyOn(device.platform.keyValueStorage, 'setItem'),
      ...(['log', 'info', 'warn', 'error'] as const).map((level) => vi.spyOn(console, level)),
    ];
    const fetchSpy = vi.spyOn(globalThis, 'fetch');
    await device.signIn();
    await device.queueDelivery();
    const rows = await device.getSession().data.database.read(async (database) => {
      const tables = await database.values(sql`select name from sqlite_master where type='table'`);
      return Promise.all(
        tables.map(([name]) => database.values(sql`select * from ${sql.identifier(name)}`)),
      );
    });
    const { token, secrets } = device.platform.deviceState;
    device.setOnline(true);
    await device.waitForUploads();
    await expect.poll(() => secrets.size, WAIT_OPTIONS).toBe(2);
    const storedTokens = [...secrets.values()];
    await device.controller.signOut();
    await waitForRevocation(token);

    const { requests } = device.network;
    const observedText = JSON.stringify([
      rows,
      spies.map((spy) => spy.mock.calls),
      fetchSpy.mock.calls.map(([url]) => url),
      requests.map(({ url, params }) => [url, params]),
      environment.logLines,
    ]);
    for (const text of ['Rosa Huamán', '/notifications/stream', 'Request completed']) {
      expect(observedText).toContain(text);
    }
    for (const storedToken of storedTokens) expect(observedText).not.toContain(storedToken);
    const exchangeBody = JSON.parse(requests.find(({ url }) => url === '/auth/session').data);
    expect(environment.logLines.join()).not.toContain(exchangeBody.code);
  });
});

describe('a restart', () => {
  it('within 15 minutes opens offline, and does not count as activity', async () => {
    const device = await startSignedInDevice();
    await device.queueDelivery();
    await device.restartApp(14);
    await device.getSession().sync.syncNow();
    expect(device.getSession().stores.syncStatus.getState().pendingCount).toBe(1);
    expect(device.controller.getRemainingMs()).toBe(60_000);
    device.setOnline(true);
    await device.waitForUploads();
  });

  it.each([
    ['after 15 minutes', 15],
    ['with the clock set back', -1],
  ])('%s locks, revokes the token and counts unsent work', async (_name, downtimeMinutes) => {
    const device = await startSignedInDevice();
    const { token } = device.platform.deviceState;
    await device.queueDelivery();
    await device.restartApp(downtimeMinutes);
    expect(device.getStatus()).toBe('locked');
    await waitForUnsentCount(device, 1);
    expect(device.platform.deviceState.token).toBeNull();
    device.setOnline(true);
    await waitForRevocation(token);
  });

  it.each(['none', 'token', 'record'])(
    'stays locked with both clocks at the last activity; failing write: %s',
    async (failingWrite) => {
      const device = await startSignedInDevice();
      await device.getSession().sync.syncNow();
      const { secureStorage, keyValueStorage } = device.platform;
      mockConsoleError();
      const spies = {
        token: vi.spyOn(secureStorage, 'removeItem'),
        record: vi.spyOn(keyValueStorage, 'setItem'),
      };
      spies[failingWrite]?.mockRejectedValueOnce(new Error('Storage failed'));
      device.advanceIdleMinutes(15);
      device.advanceIdleMinutes(-15);
      await device.restartApp();
      expect(device.getStatus()).toBe('locked');
    },
  );

  it('after a reinstall discards the token that the keychain kept', async () => {
    const device = await startSignedInDevice();
    const { token } = device.platform.deviceState;
    await device.controller.stop();
    Object.assign(device.platform.keyValueStorage, createMemoryKeyValueStorage());
    await device.restartApp();
    expect(device.getStatus()).toBe('signed_out');
    expect(device.platform.deviceState.token).toBeNull();
    await waitForRevocation(token);
  });

  it('with a damaged sign-in record still allows signing in', async () => {
    const device = await startDevice();
    mockConsoleError();
    await device.platform.keyValueStorage.setItem('auth/sign-in', '{"profile":');
    await device.restartApp();
    await device.signIn();
    expect(device.getStatus()).toBe('signed_in');
  });

  it('with an unreadable keychain does not sign the user out', async () => {
    const device = await startSignedInDevice();
    vi.spyOn(device.platform.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Locked'));
    await device.restartApp();
    expect(device.getSession().hasToken).toBe(false);
    await device.restartApp();
    expect(device.getSession().hasToken).toBe(true);
  });
});

describe('the end of a session', () => {
  it('by a lock keeps the outbox, revokes on reconnection and is audited', async () => {
    const device = await startSignedInDevice();
    const { deviceState } = device.platform;
    const { token } = deviceState;
    deviceState.visibleNotificationCount = 2;
    await device.getSession().settings.updateSettings({ biometricEnabled: true });
    await device.queueDelivery();

    device.advanceIdleMinutes(15);
    expect(device.getStatus()).toBe('locked');
    await waitForUnsentCount(device, 1);
    await expect.poll(() => device.getState().isServerReachable, WAIT_OPTIONS).toBe(false);
    expect(device.getState().unlockMethods).toEqual([]);
    expect(deviceState).toMatchObject({ token: null, visibleNotificationCount: 0 });

    device.setOnline(true);
    await waitForRevocation(token);
    await device.signIn();
    await device.waitForUploads();
    await device.waitForAuditActions([
      'session.signed_in',
      'session.locked',
      'session.revoked_on_lock',
      'session.signed_in',
    ]);
  });

  it('by an offline sign-out is audited, and its token is revoked after a restart', async () => {
    const device = await startSignedInDevice();
    const { token } = device.platform.deviceState;
    device.setOnline(false);
    await device.controller.signOut();
    await new Promise(setImmediate);
    await device.restartApp();
    expect(device.getState().phase).toEqual({ status: 'signed_out' });

    device.setOnline(true);
    await waitForRevocation(token);
    await device.waitForAuditActions([
      'session.signed_in',
      'session.signed_out_offline',
      'session.signed_out',
    ]);
  });

  it('by several 401 responses together signs out once and keeps the outbox', async () => {
    const device = await startSignedInDevice();
    await device.queueDelivery();
    const { api } = device.getSession();
    const deleteToken = vi.spyOn(device.platform.secureStorage, 'removeItem');
    const { token } = device.platform.deviceState;
    await createTokenClient(token).sendRequest('DELETE', '/auth/session');

    device.setOnline(true);
    await Promise.allSettled([api.getProfile(), api.listOrders(), api.listNotifications()]);
    expect(device.getStatus()).toBe('expired');

    await device.signIn();
    await device.waitForUploads();
    expect(deleteToken.mock.calls.filter(([key]) => key === 'session-token')).toHaveLength(1);
    expect((await device.team.courier.api.get('/history')).body.items).toHaveLength(1);
  });
});

describe('a second user of the phone', () => {
  it.each(['lock', 'sign-out'])(
    "gets no request, row, photo or late response from the first user's %s during an upload",
    async (endCause) => {
      const device = await startSignedInDevice();
      const { network, team } = device;
      const firstSession = device.getSession();
      const photoPath = `${team.courier.id}.jpg`;
      await firstSession.data.evidenceFiles.writeFile(photoPath, await createJpegFixture());
      const { orderId } = await device.queueDelivery({ photoPaths: [photoPath] });
      const releaseResponse = await device.holdNextResponse('/deliveries');

      if (endCause === 'lock') device.advanceIdleMinutes(15);
      else await device.controller.signOut();
      await device.signIn(team.otherCourier.id);
      network.requests.length = 0;
      releaseResponse();
      // The system camera returns its photo to the session that opened it.
      await firstSession.data.evidenceFiles.importPhoto('file:///cache/photo.jpg', 'late.jpg');

      const secondSession = device.getSession();
      await secondSession.sync.syncNow();
      expect(secondSession.stores.orders.getState().orders).toEqual([]);
      expect(secondSession.sync.listOutboxItems()).toEqual([]);
      expect(await secondSession.orders.findOrder(orderId)).toBeNull();
      expect(await secondSession.data.evidenceFiles.hasFile(photoPath)).toBe(false);
      expect(await secondSession.data.evidenceFiles.hasFile('late.jpg')).toBe(false);
      await expect.poll(device.getSummary, WAIT_OPTIONS).toBeUndefined();
      const secondUserUploads = network.requests
        .filter(({ url }) => url === '/deliveries' || url === '/photos')
        .filter(({ headers }) => headers.Authorization.includes(device.platform.deviceState.token));
      expect(secondUserUploads).toEqual([]);

      const { body: order } = await team.supervisor.api.get(`/orders/${orderId}`);
      expect(order).toMatchObject({
        status: 'delivered',
        visits: [{ courierId: team.courier.id }],
      });
      expect((await team.supervisor.api.get(`/photos/${photoPath}`)).status).toBe(200);
    },
  );
});
