import { describe, expect, it, vi } from 'vitest';
import { revokeUserTokens } from '../../server/src/auth/upload-tokens';
import { generateTestId } from '../../server/src/testing/fixtures';
import { bindQueryRows } from '../../server/src/testing/query-rows';
import { createJpegFixture, createStatusRequest } from '../../server/src/testing/requests';
import { runBackgroundUpload } from '../../src/features/sync/backgroundUpload';
import { openServerClock } from '../../src/services/clock/serverClock';
import { getStorageName } from '../../src/services/storage/storageName';
import { createIncidentInput } from '../../src/services/testing/fixtures';
import { setUpDeviceSuite, WAIT_OPTIONS } from './testing/auth-device';

vi.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));

const { environment, startSignedInDevice } = setUpDeviceSuite();
const queryRows = bindQueryRows(() => environment.server.database);
const waitFor = (readValue) => expect.poll(readValue, WAIT_OPTIONS);
const selectOwnRows = (query) => (device) => queryRows(query, [device.team.courier.id]);
const listVisits = selectOwnRows('select * from visits where courier_id = $1');
const listDeviceStatuses = selectOwnRows('select * from device_statuses where user_id = $1');
const listValidTokens = selectOwnRows(
  'select * from upload_tokens where user_id = $1 and revoked_at is null',
);

async function lockWithDelivery() {
  const device = await startSignedInDevice();
  await device.queueDelivery();
  await device.lockApp();
  return device;
}

describe('a locked phone', () => {
  it('uploads route starts, visits, files and audit entries with nobody signed in', async () => {
    const device = await startSignedInDevice();
    const { team } = device;
    const session = device.getSession();
    const { id: startedOrderId } = await team.createOrder();
    const photoPath = `${team.courier.id}.jpg`;
    await session.data.evidenceFiles.writeFile(photoPath, await createJpegFixture());
    const { orderId } = await device.queueDelivery({ photoPaths: [photoPath] });
    await session.commands.startRoute(startedOrderId);
    await device.lockApp();
    await device.restartApp();
    await waitFor(() => device.getSummary().work.countByKind).toEqual({ delivery: 1, status: 1 });

    device.setOnline(true);
    await waitFor(() => device.getSummary().work.totalCount).toBe(0);
    await device.waitForAuditActions([
      'session.signed_in',
      'session.locked',
      'session.revoked_on_lock',
    ]);
    expect(await listVisits(device)).toMatchObject([
      { outcome_state: 'applied', review_state: 'none' },
    ]);
    expect((await team.supervisor.api.get(`/photos/${photoPath}`)).status).toBe(200);
    expect((await team.supervisor.api.get(`/orders/${startedOrderId}`)).body.status).toBe(
      'en_route',
    );
    await waitFor(() => listDeviceStatuses(device)).toMatchObject([{ unsent_count: 0 }]);
    expect(device.getStatus()).toBe('locked');
    for (const { headers } of device.network.requests)
      expect(headers['X-App-Version']).toBe('1.0.0');

    device.network.responseDelayByUrl.set('/orders/changes', () =>
      Promise.reject(new Error('Lost')),
    );
    await device.signIn();
    expect(await device.getSession().orders.findOrder(orderId)).toMatchObject({
      status: 'delivered',
      isUnsent: false,
    });
  });

  it('counts an incident and a draft as such, and no customer data', async () => {
    const device = await startSignedInDevice();
    const [order, draftOrder] = [await device.team.createOrder(), await device.team.createOrder()];
    const { capture, commands, orders, sync } = device.getSession();
    await sync.syncNow();
    device.setOnline(false);
    await commands.reportIncident(createIncidentInput(await orders.findOrder(order.id)));
    capture.startUnscannedProof(await orders.findOrder(draftOrder.id));
    await device.lockApp();

    await waitFor(() => device.getSummary().draftCount).toBe(1);
    expect(device.getSummary().work.countByKind).toEqual({ incident: 1 });
    expect(JSON.stringify(device.getSummary())).not.toMatch(/Huamán|Arequipa|S001/);
  });

  it('uploads an item whose delay ends after the lock', async () => {
    const device = await startSignedInDevice();
    const order = await device.team.createOrder();
    const { data, sync } = device.getSession();
    const payload = createStatusRequest(order, 'en_route');
    const item = { kind: 'status', orderId: order.id, subject: null, payload, delayMs: 1000 };
    await sync.commitWrite((db) => data.outbox.enqueueItems(db, [item]));
    await device.lockApp();
    const listOrders = selectOwnRows('select status from orders where courier_id = $1');
    await waitFor(() => listOrders(device)).toEqual([{ status: 'en_route' }]);
  });

  it('uploads when the server answers again, although connectivity never changed', async () => {
    const device = await lockWithDelivery();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldClearNativeTimers: true });
    try {
      await device.restartApp();
      await vi.advanceTimersByTimeAsync(30 * 60_000);
      device.network.isOnline = true;
      vi.advanceTimersByTime(30_000);
    } finally {
      vi.useRealTimers();
    }
    await waitFor(() => listVisits(device)).toHaveLength(1);
  });
});

describe('the upload token', () => {
  it('is revoked after a sign-out, once the outbox is empty', async () => {
    const device = await startSignedInDevice();
    await device.queueDelivery();
    await device.controller.signOut();
    const releaseResponse = await device.holdNextResponse('/deliveries');
    expect(await listValidTokens(device)).toHaveLength(1);
    expect(await listDeviceStatuses(device)).toMatchObject([{ unsent_count: 1 }]);

    releaseResponse();
    await waitFor(() => listValidTokens(device)).toEqual([]);
    await waitFor(() => device.platform.deviceState.secrets.size).toBe(0);
    expect(device.getSummary()).toBeUndefined();
  });

  it('is replaced at each sign-in, and not at a restart', async () => {
    const device = await startSignedInDevice();
    const [firstToken] = await listValidTokens(device);
    await device.restartApp();
    await device.getSession().sync.syncNow();
    expect(await listValidTokens(device)).toEqual([firstToken]);

    await device.lockApp();
    await device.signIn();
    await waitFor(() => listValidTokens(device)).toEqual([expect.not.objectContaining(firstToken)]);
  });

  it('pauses only its own outbox after a 401, until the owner signs in', async () => {
    const device = await lockWithDelivery();
    const { courier, otherCourier } = device.team;
    await revokeUserTokens(environment.server.database, { userId: courier.id }, new Date());
    device.network.isOnline = true;
    await device.signIn(otherCourier.id);
    device.setOnline(true);

    await waitFor(device.getSummary).toMatchObject({
      tokenSignInTimeMs: null,
      owner: { name: courier.name },
      work: { totalCount: 1 },
    });
    await device.getSession().sync.syncNow();
    expect(await listVisits(device)).toEqual([]);

    await device.controller.signOut();
    await device.signIn();
    await waitFor(() => listVisits(device)).toHaveLength(1);
  });

  it("sends a deactivated courier's visit to Review", async () => {
    const device = await startSignedInDevice();
    await device.queueDelivery();
    await selectOwnRows('update users set active = false where id = $1')(device);
    device.setOnline(true);
    await waitFor(() => listVisits(device)).toMatchObject([
      { review_reasons: ['courier_inactive'] },
    ]);
    expect(device.getStatus()).toBe('expired');
  });

  it('sends the visit of a courier who now signs in as a supervisor', async () => {
    const device = await lockWithDelivery();
    device.accounts[0].role = 'supervisor';
    device.network.isOnline = true;
    await device.signIn();
    await device.waitForUploads();
    expect(await listVisits(device)).toMatchObject([{ review_reasons: ['courier_inactive'] }]);
  });
});

it('shows an outbox that version 1.0.2 left as waiting, and uploads it for its owner', async () => {
  const device = await startSignedInDevice();
  const { keyValueStorage, deviceState } = device.platform;
  const storageName = getStorageName(device.team.courier.id);
  await device.queueDelivery();
  await device.controller.stop();
  await keyValueStorage.removeItem('auth/sign-in');
  await keyValueStorage.removeItem(`${storageName}/outbox`);
  await keyValueStorage.setItem(`${storageName}/unsent-count`, '1');
  deviceState.secrets.clear();
  device.setOnline(true);
  await device.restartApp();
  await waitFor(device.getSummary).toMatchObject({
    owner: null,
    tokenSignInTimeMs: null,
    work: { countByKind: { delivery: 1 } },
  });

  await device.signIn();
  await waitFor(() => listVisits(device)).toHaveLength(1);
});

describe('runBackgroundUpload', () => {
  async function runTask({ platform }, signal = new AbortController().signal) {
    const scheduleNotification = vi.spyOn(platform.localNotifications, 'scheduleNotification');
    scheduleNotification.mockClear();
    await runBackgroundUpload(platform, signal);
    return scheduleNotification.mock.calls.map(([{ title, body }]) => `${title}. ${body}`);
  }

  it('uploads and revokes with no app running, and announces unread messages once', async () => {
    const device = await lockWithDelivery();
    const { courier, supervisor } = device.team;
    const alert = { id: generateTestId('a'), courierId: courier.id, message: 'Skip Av. Arequipa' };
    await supervisor.api.post('/alerts', alert);
    await device.controller.stop();
    device.network.isOnline = true;

    expect(await runTask(device)).toEqual([
      'You have 1 unread message. Open Constancia to see what has changed.',
    ]);
    expect(await listVisits(device)).toHaveLength(1);
    expect(await runTask(device)).toEqual([]);
    await device.waitForAuditActions([
      'session.signed_in',
      'session.locked',
      'session.revoked_on_lock',
    ]);
  });

  it('announces a new message after a session in which the last one was read', async () => {
    const device = await startSignedInDevice();
    const { courier, supervisor } = device.team;
    for (const message of ['First', 'Second']) {
      await device.lockApp();
      await supervisor.api.post('/alerts', {
        id: generateTestId('a'),
        courierId: courier.id,
        message,
      });
      await waitFor(() => runTask(device)).toEqual([expect.stringContaining('1 unread message')]);
      await device.signIn();
      const ids = (await courier.api.get('/notifications')).body.items.map(({ id }) => id);
      await courier.api.post('/notifications/read', { ids });
    }
  });

  it("anchors the phone's clock to the server's", async () => {
    const device = await lockWithDelivery();
    const { platform } = device;
    await device.controller.stop();
    Object.assign(platform.systemClock, { getWallTimeMs: () => 0, getMonotonicTimeMs: () => 0 });
    const startedAtMs = Date.now();
    device.network.isOnline = true;
    await runTask(device);
    expect((await openServerClock(platform)).getTimeMs()).toBeGreaterThanOrEqual(startedAtMs);
  });

  it('reminds once of work that it could not send', async () => {
    const device = await lockWithDelivery();
    await device.controller.stop();
    expect(await runTask(device)).toEqual([
      'Work on this phone is not uploaded yet. Open Constancia where there is a connection.',
    ]);
    expect(await runTask(device)).toEqual([]);
  });

  it('stops when its time expires, and the next run stores no duplicate', async () => {
    const device = await lockWithDelivery();
    await device.controller.stop();
    const expiry = new AbortController();
    device.network.isOnline = true;
    device.network.responseDelayByUrl.set('/deliveries', async () => expiry.abort());
    await runTask(device, expiry.signal);
    expect(device.getSummary().work.totalCount).toBe(1);

    await runTask(device);
    expect(device.getSummary().work.totalCount).toBe(0);
    expect(await listVisits(device)).toHaveLength(1);
  });

  it.each([
    [5, 'signed_in'],
    [20, 'locked'],
  ])('uploads beside an app that has been idle for %i minutes', async (idleMinutes, status) => {
    const device = await startSignedInDevice();
    await device.queueDelivery();
    device.platform.idleClock.advanceTime(idleMinutes * 60_000);
    device.network.isOnline = true;
    await runTask(device);
    expect(await listVisits(device)).toHaveLength(1);
    expect(device.getStatus()).toBe(status);
  });
});
