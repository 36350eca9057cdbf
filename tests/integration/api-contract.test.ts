import { createHash, randomUUID } from 'node:crypto';
import { addCalendarDays, type Order } from '@constancia/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { startInMemoryServer } from '../../dev/in-memory-server/start-in-memory-server';
import { createTeamFixture } from '../../server/src/testing/fixtures';
import { createEvidenceForm, createJpegFixture } from '../../server/src/testing/requests';
import { startTestServer, type TestServer } from '../../server/src/testing/test-server';
import { createApiClient, type ApiClient } from '../../src/services/api/apiClient';
import { createHttpClient } from '../../src/services/api/httpClient';
import {
  createDeliveryInput,
  createIncidentInput,
  createOrderFixture,
} from '../../src/services/testing/fixtures';
import { COURIER, OTHER_COURIER, SUPERVISOR } from '../sync/testing/in-memory-scenario';

let realServer: TestServer;
beforeAll(async () => void (realServer = await startTestServer()));
afterAll(() => realServer.stop());

// Each returns a courier with three pending orders, another courier and their supervisor.
async function seedRealServer() {
  const { courier, otherCourier, supervisor, createOrder } = await createTeamFixture(realServer);
  await Promise.all([createOrder(), createOrder(), createOrder()]);
  return { baseUrl: realServer.url, users: [courier, otherCourier, supervisor] };
}

async function seedInMemoryServer() {
  const users = [COURIER, OTHER_COURIER, SUPERVISOR];
  const server = await startInMemoryServer({
    users: users.map(({ profile }) => profile),
    orders: [createOrderFixture(), createOrderFixture(), createOrderFixture()],
  });
  onTestFinished(server.stop);
  return { baseUrl: server.url, users };
}

const buildDelivery = (order, values = {}) => ({
  ...createDeliveryInput(order),
  version: order.version,
  ...values,
});
const buildIncident = (order, values = {}) => ({
  ...createIncidentInput(order, values),
  version: order.version,
});
const changeStatus = (api, { id, version }, status) =>
  api.changeStatus(id, { id: randomUUID(), status, version, occurredAt: new Date().toISOString() });

describe.each([
  ['the real server', seedRealServer],
  ['the in-memory server', seedInMemoryServer],
])('API contract: %s', (_, seedServer) => {
  let courier: ApiClient,
    otherCourier: ApiClient,
    supervisor: ApiClient,
    unauthenticatedClient: ApiClient;
  let orders: Order[];
  let order: Order;

  beforeEach(async () => {
    const { baseUrl, users } = await seedServer();
    [courier, otherCourier, supervisor, unauthenticatedClient] = [
      ...users,
      { token: 'unknown' },
    ].map(({ token }) =>
      createApiClient(createHttpClient({ baseUrl, token, deviceId: 'test-device' })),
    );
    orders = (await courier.listOrders()).items;
    [order] = orders;
  });

  const readOrder = async () =>
    (await supervisor.listOrders()).items.find(({ id }) => id === order.id);
  const reassignOrder = async () =>
    supervisor.assignOrder(order.id, {
      id: randomUUID(),
      courierId: (await otherCourier.getProfile()).id,
    });

  it('refuses an unknown token, a wrong role, a foreign order and an invalid body', async () => {
    await expect(unauthenticatedClient.getProfile()).rejects.toMatchObject({
      kind: 'unauthorized',
    });
    await expect(courier.listTeam()).rejects.toMatchObject({ status: 403, code: 'forbidden' });
    await expect(otherCourier.createDelivery(buildDelivery(order))).rejects.toMatchObject({
      code: 'not_found',
    });
    await expect(courier.createDelivery(buildDelivery(order, { lat: 91 }))).rejects.toMatchObject({
      kind: 'refused',
      code: 'validation_failed',
    });
  });

  it('combines filter values with OR and parameters with AND', async () => {
    await changeStatus(courier, orders[0], 'en_route');
    await courier.createDelivery(buildDelivery(orders[1]));
    await supervisor.changePriority(order.id, { id: randomUUID(), priority: 'high' });
    const countOrders = async (query) => (await courier.listOrders(query)).items.length;

    expect(await countOrders({ status: ['pending', 'en_route'] })).toBe(2);
    expect(await countOrders({ status: ['pending', 'en_route'], priority: ['high'] })).toBe(1);
    expect(await countOrders({ zone: [order.zoneId], to: order.dueDate })).toBe(3);
    expect(await countOrders({ from: addCalendarDays(order.dueDate, 1) })).toBe(0);
  });

  it('refuses a stale status change with the current order', async () => {
    expect(await changeStatus(courier, order, 'en_route')).toMatchObject({ version: 2 });
    await expect(changeStatus(courier, order, 'en_route')).rejects.toMatchObject({
      status: 409,
      problem: { code: 'order_conflict', order: { status: 'en_route', version: 2 } },
    });
  });

  it('replays a repeated id whatever its version, and refuses other content', async () => {
    const request = buildDelivery(order);
    const delivery = await courier.createDelivery(request);
    expect(delivery).toMatchObject({ orderVersion: 2, reviewReasons: [], reviewState: 'none' });
    expect(await courier.createDelivery({ ...request, version: 9 })).toEqual(delivery);
    await expect(courier.createDelivery({ ...request, accuracyM: 1 })).rejects.toMatchObject({
      code: 'idempotency_mismatch',
    });
    expect(await readOrder()).toMatchObject({ status: 'delivered', version: 2 });
  });

  it('stores a file once, and only after its visit', async () => {
    const [path, photo] = [`${randomUUID()}.jpg`, await createJpegFixture()];
    const uploadFile = (content) => courier.uploadEvidence(createEvidenceForm(path, content));
    await expect(uploadFile(photo)).rejects.toMatchObject({ code: 'not_found' });
    const request = buildDelivery(order, { photoPaths: [path] });
    const listStoredPaths = async () =>
      (await courier.listUploads(request.capturedAt.slice(0, 10))).paths;
    await courier.createDelivery(request);
    await expect(courier.downloadEvidence(path)).rejects.toMatchObject({ code: 'not_found' });
    expect(await listStoredPaths()).toEqual([]);

    const sha256 = createHash('sha256').update(photo).digest('hex');
    expect(await uploadFile(photo)).toEqual({ path, sha256, byteCount: photo.length });
    expect(await uploadFile(photo)).toMatchObject({ sha256 });
    expect(await listStoredPaths()).toEqual([path]);
    expect(Buffer.from(await supervisor.downloadEvidence(path))).toEqual(photo);
    await expect(uploadFile(await createJpegFixture('red'))).rejects.toMatchObject({ status: 422 });
  });

  it("holds a former courier's delivery, and applies it when it is accepted", async () => {
    await reassignOrder();
    const request = buildDelivery(order);
    await expect(courier.createDelivery(request)).rejects.toMatchObject({
      status: 409,
      problem: { visit: { outcomeState: 'not_applied', reviewReasons: ['order_conflict'] } },
    });
    expect(await readOrder()).toMatchObject({ status: 'pending', version: 2 });

    const acceptVisit = () =>
      supervisor.decideReview({ id: randomUUID(), visitId: request.id, decision: 'accepted' });
    await acceptVisit();
    expect(await readOrder()).toMatchObject({ status: 'delivered', version: 3 });
    await expect(acceptVisit()).rejects.toMatchObject({ code: 'review_already_decided' });
    await expect(courier.createDelivery(request)).rejects.toMatchObject({
      problem: { visit: { outcomeState: 'applied', reviewState: 'accepted', orderVersion: 3 } },
    });
  });

  it('lets only a supervisor reopen a finished order, which cannot be reassigned', async () => {
    await courier.createIncident(buildIncident(order));
    const rejected = await readOrder();
    await expect(reassignOrder()).rejects.toMatchObject({ code: 'invalid_transition' });
    await expect(changeStatus(courier, rejected, 'pending')).rejects.toMatchObject({ status: 422 });
    expect(await changeStatus(supervisor, rejected, 'pending')).toMatchObject({ version: 3 });
  });

  it('refuses an invalid reschedule date, and does not announce an unchanged priority', async () => {
    const rescheduledTo = addCalendarDays(order.dueDate, 90);
    await expect(
      courier.createIncident(buildIncident(order, { outcome: 'rescheduled', rescheduledTo })),
    ).rejects.toMatchObject({ code: 'invalid_reschedule_date' });

    await supervisor.changePriority(order.id, { id: randomUUID(), priority: order.priority });
    expect((await courier.listNotifications()).items).toEqual([]);
  });

  it('withdraws a mistaken delivery, and reopens its order with the rejection', async () => {
    const { id: visitId } = await courier.createDelivery(buildDelivery(order));
    await courier.reportMistake({ id: randomUUID(), visitId, reportedAt: order.updatedAt });
    expect(await readOrder()).toMatchObject({ status: 'delivered', proofIssue: 'in_review' });

    const rejection = { decision: 'rejected', comment: 'Wrong bill', reopen: true } as const;
    await supervisor.decideReview({ id: randomUUID(), visitId, ...rejection });
    expect(await readOrder()).toMatchObject({ status: 'pending', proofIssue: null, version: 3 });
  });

  it('pages through changes, then reports removals and visits', async () => {
    const firstPage = await courier.listOrderChanges({ limit: 2 });
    const lastPage = await courier.listOrderChanges({ limit: 2, cursor: firstPage.nextCursor });
    expect(firstPage).toMatchObject({ items: [{}, {}], hasMore: true, zones: [{}] });
    expect(lastPage).toMatchObject({ items: [{}], hasMore: false });

    await reassignOrder();
    const { id } = await courier.createDelivery(buildDelivery(orders[1]));
    expect(await courier.listOrderChanges({ cursor: lastPage.nextCursor })).toMatchObject({
      removedOrderIds: [order.id],
      historyEntries: [{ visit: { id }, receiptNumber: orders[1].receiptNumber }],
    });
  });

  it('notifies both couriers of a reassignment', async () => {
    await reassignOrder();
    const [assigned] = (await otherCourier.listNotifications()).items;
    expect(assigned).toMatchObject({ orderId: order.id, content: { event: 'order_assigned' } });
    expect(await otherCourier.markNotificationsRead([assigned.id])).toEqual({ updatedCount: 1 });
    expect((await courier.listNotifications()).items).toMatchObject([
      { content: { event: 'order_unassigned' }, read: false },
    ]);
  });

  it('reports progress and team figures', async () => {
    const rescheduledTo = addCalendarDays(order.dueDate, 2);
    await courier.createDelivery(buildDelivery(orders[0], { lat: -12.3 }));
    await courier.createIncident(
      buildIncident(orders[1], { outcome: 'rescheduled', rescheduledTo }),
    );

    expect(await supervisor.getReport()).toMatchObject({
      zones: [{ progress: { total: 2, delivered: 1, pending: 1 } }],
      outOfZoneCount: 1,
      openIncidentCount: 1,
      onTimeCount: 1,
      deliveriesByDay: [{ date: order.dueDate, count: 1 }],
      incidentsByReason: [{ reason: 'customer_absent', count: 1 }],
    });
    const { items } = await supervisor.listTeam();
    expect(items.find(({ id }) => id === order.courierId)).toMatchObject({
      openCount: 2,
      efficiencyPercent: 50,
      goalPercent: 5,
    });
  });
});
