import { expect, it, onTestFinished } from 'vitest';
import { notifications } from '../../server/src/database/schema/notifications';
import {
  createApiKeyFixture,
  createZoneFixture,
  generateTestId,
} from '../../server/src/testing/fixtures';
import { setUpServerSuite } from '../../server/src/testing/suite-server';
import {
  forwardUnchanged,
  interceptRoute,
  respondWithProblem,
} from '../../src/services/testing/faultProxy';
import { waitUntil } from '../../src/services/testing/waitUntil';
import { startSyncedPhone } from './testing/server-phone';

const { server, team, queryRows } = setUpServerSuite({}, { time: null });

async function startPhone({ id }) {
  const phone = await startSyncedPhone(server, id);
  onTestFinished(phone.stop);
  return phone;
}

it('downloads an alert that 104 notifications followed while the phone was offline', async () => {
  const phone = await startPhone(team.courier);
  const userId = team.courier.id;
  phone.setOnline(false);
  phone.network.dropConnections();
  await waitUntil(() => !phone.getStatus().isPushConnected);
  await team.supervisor.api.post('/alerts', {
    id: generateTestId('a'),
    courierId: userId,
    message: 'Gas leak',
  });
  const content = { event: 'orders_assigned', orderCount: 2 };
  const row = { userId, content, receivedAt: new Date(Date.now() + 1000).toISOString() };
  await server.database.insert(notifications).values(Array(104).fill(row));

  phone.setOnline(true);
  await phone.session.sync.syncNow();
  const inbox = phone.session.stores.notifications.getState();
  expect(inbox).toHaveLength(105);
  expect(inbox.at(-1)).toMatchObject({ body: 'Gas leak', read: false });
  expect(phone.events.map(({ notification }) => notification.type)).toEqual([
    'alert',
    ...Array(3).fill('assignment'),
  ]);
});

it("applies a supervisor's new zones and permissions while she is signed in", async () => {
  const phone = await startPhone(team.supervisor);
  await waitUntil(() => phone.getStatus().isPushConnected);
  const [zone, { api }] = await Promise.all([
    createZoneFixture(server),
    createApiKeyFixture(server),
  ]);
  const { id, name, role } = team.supervisor;
  await api.put('/integration/users', {
    items: [{ id, name, role, zoneIds: [zone.id], readOnly: true }],
  });

  const { profile, zones } = phone.session.stores;
  await waitUntil(() => zones.getState()[0].id === zone.id);
  expect(zones.getState()).toHaveLength(1);
  expect(profile.getState()).toMatchObject({ readOnly: true, zones: [{ id: zone.id }] });
});

it('lists the records that a bulk write skipped, across a restart, until they are dismissed', async () => {
  const orders = [await team.createOrder(), await team.createOrder({ status: 'delivered' })];
  const phone = await startPhone(team.supervisor);
  const { data, sync } = phone.session;
  const payload = {
    id: generateTestId('b'),
    priority: 'high',
    orderIds: orders.map(({ id }) => id),
  };
  await sync.commitWrite((db) =>
    data.outbox.enqueueItems(db, [
      { kind: 'bulk_priority', orderId: null, subject: null, payload },
    ]),
  );
  await phone.waitUntilUploaded();
  await phone.openSession();

  expect(phone.listItems()).toMatchObject([
    { skippedRecords: [{ receiptNumber: orders[1].receiptNumber }] },
  ]);
  expect(phone.getStatus().notAppliedCount).toBe(1);
  await phone.session.sync.dismissOutboxItem(payload.id);
  expect(phone.getStatus().notAppliedCount).toBe(0);
});

it('reports a backlog and its end, and nothing for a delivery that uploads at once', async () => {
  const orders = [await team.createOrder(), await team.createOrder()];
  const phone = await startPhone(team.courier);
  const readUnsentCount = async () =>
    (await queryRows('select * from device_statuses where user_id = $1', [team.courier.id]))[0]
      .unsent_count;
  await phone.deliverOrder(orders[0].id);
  await phone.waitUntilIdle();
  expect(phone.network.countRequests('PUT /me/device-status')).toBe(1);

  phone.network.interceptor = interceptRoute(
    'POST /deliveries',
    respondWithProblem('internal_error'),
  );
  await phone.deliverOrder(orders[1].id);
  await phone.session.sync.syncNow();
  expect(await readUnsentCount()).toBe(1);
  await phone.waitUntilIdle();
  phone.network.interceptor = forwardUnchanged;
  await phone.session.sync.flushOutbox();
  await waitUntil(async () => (await readUnsentCount()) === 0);
});
