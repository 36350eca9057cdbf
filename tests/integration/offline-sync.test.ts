import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createJpegFixture } from '../../server/src/testing/requests';
import { setUpServerSuite } from '../../server/src/testing/suite-server';
import { startTestServer } from '../../server/src/testing/test-server';
import { dropResponse, forwardUnchanged } from '../../src/services/testing/faultProxy';
import { SIGNATURE_FIXTURE } from '../../src/services/testing/fixtures';
import { waitUntil } from '../../src/services/testing/waitUntil';
import { startSyncedPhone } from './testing/server-phone';

const { server, team, queryRows } = setUpServerSuite({}, { time: null });

async function startPhone(user, apiServer = server) {
  const phone = await startSyncedPhone(apiServer, user.id);
  onTestFinished(phone.stop);
  return phone;
}

const writeOrder = (order, route, values) =>
  team.supervisor.api.post(`/orders/${order.id}/${route}`, { id: randomUUID(), ...values });
const readOrder = async (order) => (await team.supervisor.api.get(`/orders/${order.id}`)).body;

async function deliverWhileOffline() {
  const order = await team.createOrder();
  const phone = await startPhone(team.courier);
  const photos = await Promise.all(
    ['red', 'green', 'blue'].map((color) => createJpegFixture(color)),
  );
  phone.setOnline(false);
  await phone.session.commands.startRoute(order.id);
  return { order, phone, delivery: await phone.deliverOrder(order.id, { photos, isSigned: true }) };
}

describe('offline sync on the real server', () => {
  it('counts two offline deliveries as 2 pending, and uploads both on reconnection', async () => {
    const secondOrder = await team.createOrder();
    const { order, phone } = await deliverWhileOffline();
    await phone.deliverOrder(secondOrder.id, { isSigned: true });
    expect(phone.getStatus().pendingCount).toBe(2);

    phone.setOnline(true);
    await phone.waitUntilUploaded();
    for (const detail of await Promise.all([order, secondOrder].map(readOrder))) {
      expect(detail).toMatchObject({ status: 'delivered', visits: [{ reviewState: 'none' }] });
    }
  });

  it('keeps a reassignment, and sends the whole offline proof for review', async () => {
    const { order, phone, delivery } = await deliverWhileOffline();
    await writeOrder(order, 'assignment', { courierId: team.otherCourier.id });

    phone.setOnline(true);
    await phone.waitUntilIdle();
    expect(await readOrder(order)).toMatchObject({
      courierId: team.otherCourier.id,
      status: 'pending',
      visits: [{ id: delivery.id, reviewState: 'pending', reviewReasons: ['order_conflict'] }],
    });
    expect(phone.listItems()).toMatchObject([{ state: 'superseded' }, { state: 'held' }]);
    expect(phone.events).toContainEqual(expect.objectContaining({ type: 'order_reassigned' }));
    expect(phone.listOrders()).toEqual([]);

    const { session } = await startPhone(team.supervisor);
    expect(await session.evidence.readSignature(delivery.signaturePath)).toEqual(SIGNATURE_FIXTURE);
    for (const path of delivery.photoPaths) {
      expect(Buffer.from(await session.api.downloadEvidence(path))).toEqual(
        delivery.files.get(path),
      );
    }

    const { body: item } = await team.supervisor.api.get(`/reviews/${delivery.id}`);
    await session.supervision.decideVisit(item, { decision: 'accepted' });
    await waitUntil(() => phone.getStatus().heldCount === 0);
    expect(await readOrder(order)).toMatchObject({ status: 'delivered' });
    expect(phone.listItems()).toEqual([]);
  });

  it('has no conflict with a priority change made while offline', async () => {
    const { order, phone } = await deliverWhileOffline();
    await writeOrder(order, 'priority', { priority: 'high' });

    phone.setOnline(true);
    await phone.waitUntilUploaded();
    expect(await readOrder(order)).toMatchObject({
      status: 'delivered',
      visits: [{ reviewReasons: [] }],
    });
    expect(phone.listItems()).toEqual([]);
    await waitUntil(() => phone.getOrder(order.id).priority === 'high');
  });

  it('stores one delivery and one audit entry when the response is lost', async () => {
    const order = await team.createOrder();
    const phone = await startPhone(team.courier);
    phone.network.interceptor = dropResponse;
    const { id } = await phone.deliverOrder(order.id);
    await waitUntil(() => phone.listItems()[0].lastError);
    expect(await readOrder(order)).toMatchObject({ status: 'delivered' });

    phone.network.interceptor = forwardUnchanged;
    await phone.session.sync.syncNow();
    await phone.waitUntilUploaded();
    expect(await readOrder(order)).toMatchObject({ visits: [{ id, outcomeState: 'applied' }] });
    expect(
      await queryRows('select action, device_id from audit_entries where entity_id = $1', [id]),
    ).toEqual([{ action: 'delivery.recorded', device_id: 'test-device' }]);
  });

  it('pushes writes made through one API server to a phone on another', async () => {
    const order = await team.createOrder();
    const secondServer = await startTestServer({ DATABASE_URL: server.config.DATABASE_URL });
    onTestFinished(secondServer.stop);
    const phone = await startPhone(team.otherCourier, secondServer);
    await waitUntil(() => phone.getStatus().isPushConnected);

    const { session } = await startPhone(team.supervisor);
    await session.supervision.reassignOrder(await readOrder(order), team.otherCourier.id);
    await waitUntil(() => phone.getOrder(order.id) && phone.events.length === 1);
    await session.supervision.sendAlert({
      zoneId: team.zone.id,
      message: 'Av. Arequipa está cerrada',
    });
    await waitUntil(() => phone.events.length === 2);

    expect(phone.events).toMatchObject([
      { notification: { type: 'assignment', orderId: order.id } },
      { notification: { type: 'alert', body: 'Av. Arequipa está cerrada' } },
    ]);
  });

  it('uploads the audit entries of an offline day in batches', async () => {
    const phone = await startPhone(team.courier);
    phone.setOnline(false);
    for (let index = 0; index < 501; index += 1) {
      await phone.session.sync.recordAudit('scan.mismatched', `order-${index}`);
    }
    phone.setOnline(true);
    await phone.waitUntilIdle();

    expect(phone.network.countRequests('POST /audit-entries')).toBe(2);
    expect(
      await queryRows('select 1 from audit_entries where user_id = $1', [team.courier.id]),
    ).toHaveLength(501);
  });

  it('learns from the push stream that its session was revoked', async () => {
    const phone = await startPhone(team.courier);
    await waitUntil(() => phone.getStatus().isPushConnected);
    await phone.session.api.endSession('sign_out');
    await waitUntil(() => phone.unauthorizedCount > 0);
    expect(phone.unauthorizedCount).toBe(1);
  });
});
