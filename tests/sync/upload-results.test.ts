import { addCalendarDays } from '@constancia/domain';
import { describe, expect, it, vi } from 'vitest';
import {
  dropRequest,
  dropResponse,
  interceptRoute,
  respondWithProblem,
} from '../../src/services/testing/faultProxy';
import { createIncidentInput, createOrderFixture } from '../../src/services/testing/fixtures';
import { COURIER, OTHER_COURIER, startScenario, SUPERVISOR } from './testing/in-memory-scenario';
import { waitUntil } from '../../src/services/testing/waitUntil';
import { findHistoryEntry } from '../../src/services/visits/visitQueries';

const listStates = (phone) => phone.listItems().map(({ kind, state }) => `${kind}:${state}`);
const readVisit = async (phone, visitId) =>
  (await phone.session.data.database.read((db) => findHistoryEntry(db, visitId))).visit;

async function rescheduleAndWaitOneDay(phone) {
  const rescheduledTo = addCalendarDays(phone.session.stores.businessDate.getState(), 1);
  await phone.session.commands.reportIncident(
    createIncidentInput(phone.getOrder('o1'), { outcome: 'rescheduled', rescheduledTo }),
  );
  await phone.waitUntilIdle();
  vi.setSystemTime(Date.now() + 24 * 60 * 60_000);
  phone.platform.setForeground(true);
  await phone.waitUntilIdle();
}

describe('versions', () => {
  it("sends each item with its predecessor's version", async () => {
    const { phone, server } = await startScenario();
    phone.setOnline(false);
    await phone.session.commands.startRoute('o1');
    await rescheduleAndWaitOneDay(phone);
    await phone.session.commands.startRoute('o1');
    await phone.deliverOrder('o1');
    expect(phone.listItems().map(({ payload }) => payload.version)).toEqual([1, 1, 1, 1]);

    phone.setOnline(true);
    await phone.waitUntilUploaded();
    expect(server.orders.get('o1')).toMatchObject({ status: 'delivered', version: 5 });
    expect(phone.listItems()).toEqual([]);
  });

  it("never uses a conflicting predecessor's version to make the delivery look fresh", async () => {
    const { phone, server, reassignOrder } = await startScenario();
    phone.setOnline(false);
    await phone.session.commands.startRoute('o1');
    await rescheduleAndWaitOneDay(phone);
    await phone.deliverOrder('o1');
    await reassignOrder('o1', OTHER_COURIER);
    await reassignOrder('o1', COURIER);

    phone.setOnline(true);
    await phone.waitUntilIdle();
    expect(listStates(phone)).toEqual(['status:superseded', 'incident:held', 'delivery:held']);
    expect(server.orders.get('o1')).toMatchObject({ status: 'pending', version: 3 });
    expect(phone.getOrder('o1')).toMatchObject({ status: 'pending', version: 3 });
  });

  it('sends a later visit past a refused one, which then masks nothing', async () => {
    const { phone, network } = await startScenario();
    const refuse = respondWithProblem('invalid_reschedule_date');
    network.interceptor = interceptRoute('POST /incidents', refuse);
    await rescheduleAndWaitOneDay(phone);
    await phone.deliverOrder('o1');
    await phone.waitUntilIdle();
    expect(listStates(phone)).toEqual(['incident:refused']);
    expect(phone.getOrder('o1')).toMatchObject({ status: 'delivered', version: 2 });
  });
});

describe('a visit that is held for review', () => {
  it('uploads its files, is not counted as pending, and leaves with the decision', async () => {
    const { phone, server, decideReview } = await startScenario();
    server.failureMode = 'conflict';
    const { id } = await phone.deliverOrder('o1', { isSigned: true });
    await phone.waitUntilIdle();
    expect(phone.getStatus()).toMatchObject({ pendingCount: 0, heldCount: 1 });
    expect(phone.events).toMatchObject([{ type: 'order_reassigned', item: { id, state: 'held' } }]);
    expect(server.files.size).toBe(1);

    await decideReview(id, 'rejected');
    await phone.session.sync.syncNow();
    expect(phone.listItems()).toEqual([]);
    expect(await readVisit(phone, id)).toMatchObject({ reviewComment: 'Checked' });
  });

  it('is not announced as reassigned when it only needs approval', async () => {
    const { phone } = await startScenario();
    await phone.session.commands.reportIncident(createIncidentInput(phone.getOrder('o1')));
    phone.network.interceptor = interceptRoute('GET /orders/changes', dropRequest);
    await phone.deliverOrder('o1');
    await phone.waitUntilUploaded();
    expect(phone.listItems()).toMatchObject([{ state: 'held', lastError: 'approval_required' }]);
    expect(phone.getOrder('o1')).toMatchObject({ status: 'rejected', proofIssue: 'in_review' });
    expect(phone.events).toEqual([]);
  });

  it('can be confirmed after the order has left the courier', async () => {
    const { phone, server, reassignOrder } = await startScenario();
    await reassignOrder('o1', OTHER_COURIER);
    await phone.session.sync.syncNow();

    const { id } = await phone.deliverOrder('o1');
    await phone.waitUntilUploaded();
    expect(server.visits.get(id).reviewReasons).toEqual(['order_conflict']);
    expect(phone.getOrder('o1')).toBeUndefined();
  });

  it('clears at once when a replay finds it decided', async () => {
    const { phone, network, server, decideReview } = await startScenario();
    server.failureMode = 'conflict';
    network.interceptor = dropResponse;
    const { id } = await phone.deliverOrder('o1');
    await phone.waitUntilIdle();
    await decideReview(id, 'accepted');

    network.interceptor = interceptRoute('GET /orders/changes', dropRequest);
    await phone.session.sync.retryOutboxItem(id);
    expect(phone.listItems()).toEqual([]);
    expect(phone.getOrder('o1').status).toBe('delivered');
    expect(phone.events).toEqual([]);
  });

  it('clears when the decision is downloaded before the 409 arrives', async () => {
    const { phone, server, decideReview, holdResponses } = await startScenario();
    server.failureMode = 'conflict';
    const { waitUntilHeld, releaseResponses } = holdResponses('POST /deliveries');
    const { id } = await phone.deliverOrder('o1');
    await waitUntilHeld();
    await decideReview(id, 'accepted');
    phone.platform.setForeground(true);
    await waitUntil(async () => (await readVisit(phone, id)).reviewState === 'accepted');

    releaseResponses();
    await phone.waitUntilUploaded();
    expect(phone.listItems()).toEqual([]);
    expect(await readVisit(phone, id)).toMatchObject({ reviewState: 'accepted' });
  });
});

it("keeps an order in review between a mistake report's response and the next download", async () => {
  const { phone, network } = await startScenario();
  const { id } = await phone.deliverOrder('o1');
  await phone.waitUntilUploaded();
  await phone.session.sync.syncNow();
  network.interceptor = interceptRoute('GET /orders/changes', dropRequest);
  await phone.session.commands.reportMistake(id);
  await phone.waitUntilUploaded();
  expect(phone.listItems()).toEqual([]);
  expect(phone.getOrder('o1').proofIssue).toBe('in_review');
});

it("keeps an unsent mistake report on its visit through the delivery's response and a download", async () => {
  const { phone, network } = await startScenario();
  phone.setOnline(false);
  const { id } = await phone.deliverOrder('o1');
  await phone.session.commands.reportMistake(id);
  network.interceptor = interceptRoute('POST /mistakes', respondWithProblem('internal_error'));
  phone.setOnline(true);
  await phone.waitUntilIdle();
  await phone.session.sync.syncNow();
  expect(listStates(phone)).toEqual(['mistake:queued']);
  expect((await readVisit(phone, id)).reviewReasons).toEqual(['mistake_reported']);
});

describe("a supervisor's writes", () => {
  it('supersedes a refused write, tells the user, and sends the next one', async () => {
    const order = createOrderFixture({ id: 'o1' });
    const { phone, server } = await startScenario({ orders: [order], credentials: SUPERVISOR });
    await phone.session.supervision.reassignOrder(order, 'supervisor-1');
    await phone.session.supervision.changePriority(order, 'high');
    await phone.waitUntilUploaded();

    expect(server.orders.get('o1')).toMatchObject({ courierId: 'courier-1', priority: 'high' });
    expect(phone.events).toMatchObject([
      { type: 'write_superseded', item: { kind: 'assignment', lastError: 'courier_not_eligible' } },
    ]);
    await phone.session.sync.dismissOutboxItem(phone.listItems()[0].id);
    expect(phone.listItems()).toEqual([]);
  });

  it("does not give a stale reopening the version in a priority change's response", async () => {
    const order = createOrderFixture({
      id: 'o1',
      status: 'rescheduled',
      rescheduledTo: '2999-01-01',
      version: 4,
    });
    const { phone, server } = await startScenario({ orders: [order], credentials: SUPERVISOR });
    await phone.session.supervision.changePriority(order, 'high');
    await phone.session.supervision.reopenOrder({ ...order, status: 'rejected', version: 2 });
    await phone.waitUntilUploaded();
    expect(server.orders.get('o1')).toMatchObject({ status: 'rescheduled', priority: 'high' });
    expect(listStates(phone)).toEqual(['status:superseded']);
  });

  it('drops a rejection and its reopening when another supervisor decided first', async () => {
    const { phone, server, decideReview } = await startScenario();
    const incident = createIncidentInput(phone.getOrder('o1'));
    await phone.session.commands.reportIncident(incident);
    await phone.waitUntilUploaded();
    await decideReview(incident.id, 'accepted');

    await phone.openSession(SUPERVISOR);
    const order = server.orders.get('o1');
    const item = { order, visit: { ...incident, reviewState: 'pending' }, snapshot: {} };
    await phone.session.supervision.decideVisit(item, {
      decision: 'rejected',
      comment: 'Go again',
    });
    await phone.session.supervision.reopenOrder(server.orders.get('o1'));
    await phone.waitUntilUploaded();
    expect(server.orders.get('o1').status).toBe('rejected');
    expect(phone.events).toMatchObject([{ type: 'review_already_decided' }]);
  });
});
