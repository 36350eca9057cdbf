import { describe, expect, it, onTestFinished } from 'vitest';
import { generateTestId } from '../../server/src/testing/fixtures';
import {
  createDeliveryRequest,
  createIncidentRequest,
  decideReview,
} from '../../server/src/testing/requests';
import { setUpServerSuite } from '../../server/src/testing/suite-server';
import { signInUser, startSyncedPhone } from './testing/server-phone';

const { server, team, queryRows } = setUpServerSuite({}, { time: null });

async function startPhone({ id }) {
  const phone = await startSyncedPhone(server, id);
  onTestFinished(phone.stop);
  return phone;
}

async function syncUntilIdle(phone) {
  await phone.waitUntilIdle();
  phone.network.requestedRoutes.length = 0;
  await phone.session.sync.syncNow();
  await phone.waitUntilIdle();
}

/** Skips the triggers that forbid deletion, as a fault below the database would. */
const loseRows = (statements: string) =>
  queryRows(`begin; set local session_replication_role = replica; ${statements}; commit`);

describe('the digest of acknowledged uploads', () => {
  async function deliverTwoOrders() {
    const orders = [await team.createOrder(), await team.createOrder()];
    const phone = await startPhone(team.courier);
    const deliveries = [];
    for (const { id } of orders) deliveries.push(await phone.deliverOrder(id, { isSigned: true }));
    await phone.waitUntilUploaded();
    return { phone, deliveries };
  }

  it('costs one request while the server has everything', async () => {
    const { phone } = await deliverTwoOrders();
    await syncUntilIdle(phone);
    const routes = phone.network.requestedRoutes.filter((route) => /uploads|POST/.test(route));
    expect(routes).toEqual(['GET /uploads/digest']);
  });

  it('resends exactly the visit and the file that were lost in the same epoch', async () => {
    const { phone, deliveries } = await deliverTwoOrders();
    const [lostVisit] = deliveries;
    await loseRows(`
      delete from evidence_files where visit_id in ('${lostVisit.id}', '${deliveries[1].id}');
      delete from visits where id = '${lostVisit.id}';
      update orders set status = 'pending', version = 1 where id = '${lostVisit.orderId}'`);
    await syncUntilIdle(phone);

    expect(['POST /deliveries', 'POST /photos'].map(phone.network.countRequests)).toEqual([1, 2]);
    for (const { orderId, signaturePath } of deliveries) {
      expect((await team.supervisor.api.get(`/orders/${orderId}`)).body.status).toBe('delivered');
      expect((await team.supervisor.api.get(`/photos/${signaturePath}`)).status).toBe(200);
    }
    expect(phone.listItems()).toEqual([]);
  });

  it('resends a visit whose assignment was lost, and stops listing it once it is rejected', async () => {
    const { phone, deliveries } = await deliverTwoOrders();
    const [{ id, orderId }] = deliveries;
    await loseRows(`
      delete from evidence_files where visit_id = '${id}';
      delete from visits where id = '${id}';
      update orders set status = 'pending', version = 1, courier_id = '${team.otherCourier.id}'
      where id = '${orderId}'`);
    await syncUntilIdle(phone);
    expect(phone.listItems()).toMatchObject([{ state: 'held', lastError: 'assignment_unknown' }]);

    await decideReview(team.supervisor, id, 'rejected', 'Not your order');
    await syncUntilIdle(phone);
    expect(phone.listItems()).toEqual([]);
  });

  it("reads a day's list once when the courier also used another phone", async () => {
    const { phone } = await deliverTwoOrders();
    await team.courier.api.post('/deliveries', createDeliveryRequest(await team.createOrder()));
    await syncUntilIdle(phone);
    expect(['GET /uploads', 'POST /deliveries'].map(phone.network.countRequests)).toEqual([1, 0]);
    await syncUntilIdle(phone);
    expect(phone.network.countRequests('GET /uploads')).toBe(0);
  });
});

it.each(['review', 'bulk_review'])(
  'keeps a resent %s waiting until the courier has resent its visit',
  async (kind) => {
    const incident = createIncidentRequest(await team.createOrder());
    const phone = await startPhone(team.supervisor);
    const credentials = await signInUser(server, team.supervisor.id);
    const target = kind === 'review' ? { visitId: incident.id } : { visitIds: [incident.id] };
    const payload = {
      id: generateTestId('r'),
      decision: 'rejected',
      comment: 'Go again',
      ...target,
    };
    const orderId = kind === 'review' ? incident.orderId : null;
    phone.setOnline(false);
    const { data, sync } = phone.session;
    await sync.commitWrite((db) =>
      data.outbox.enqueueItems(db, [{ kind, orderId, payload, subject: null }]),
    );
    await phone.openSession({
      ...credentials,
      profile: { ...credentials.profile, databaseEpoch: 'new' },
    });
    phone.setOnline(true);
    await syncUntilIdle(phone);
    expect(phone.listItems()).toMatchObject([{ kind, lastError: 'not_found' }]);
    expect(phone.getStatus()).toMatchObject({ pendingCount: 1, notAppliedCount: 0 });

    await team.courier.api.post('/incidents', incident);
    await syncUntilIdle(phone);
    const { visit } = (await team.supervisor.api.get(`/reviews/${incident.id}`)).body;
    expect(visit).toMatchObject({ reviewState: 'rejected', reviewComment: 'Go again' });
    expect(phone.listItems()).toEqual([]);
  },
);

it('stores for review a visit that was confirmed after its assignment was lost', async () => {
  const { id: orderId } = await team.createOrder();
  const phone = await startPhone(team.courier);
  await loseRows(
    `update orders set courier_id = '${team.otherCourier.id}' where id = '${orderId}'`,
  );
  await phone.deliverOrder(orderId);
  await syncUntilIdle(phone);
  expect(phone.listItems()).toMatchObject([{ state: 'held', lastError: 'assignment_unknown' }]);
});
