import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { forwardUnchanged, respondWithProblem } from '../../src/services/testing/faultProxy';
import { createOrderFixture } from '../../src/services/testing/fixtures';
import { startScenario, SUPERVISOR } from './testing/in-memory-scenario';

/** The first three of the orders `o0` to `o7` are closed, so a change of them is refused. */
async function startSupervisor() {
  const orders = Array.from({ length: 8 }, (_, index) =>
    createOrderFixture({ id: `o${index}`, status: index < 3 ? 'delivered' : 'pending' }),
  );
  const scenario = await startScenario({ orders, credentials: SUPERVISOR });
  const { data, sync } = scenario.phone.session;
  async function queueReassignment(orderId: string) {
    const payload = { id: randomUUID(), courierId: 'courier-2' };
    const item = { kind: 'assignment', orderId, payload, subject: null };
    await sync.commitWrite((db) => data.outbox.enqueueItems(db, [item]));
    return payload.id;
  }
  const listWrittenOrderIds = () =>
    scenario.network.requestedRoutes.flatMap(
      (route) => /^POST \/orders\/(\w+)/.exec(route)?.[1] ?? [],
    );
  return { ...scenario, orders, sync, queueReassignment, listWrittenOrderIds };
}

describe("a supervisor's writes", () => {
  it('arrive in order, and 3 refusals of 8 stay counted until they are dismissed', async () => {
    const { phone, orders, queueReassignment, listWrittenOrderIds } = await startSupervisor();
    const orderIds = orders.map(({ id }) => id).reverse();
    phone.setOnline(false);
    for (const id of orderIds) await queueReassignment(id);
    phone.setOnline(true);
    await phone.waitUntilIdle();
    expect(listWrittenOrderIds()).toEqual(orderIds);

    vi.setSystemTime(Date.now() + 40 * 86_400_000);
    await phone.openSession();
    await phone.waitUntilIdle();
    expect(phone.getStatus()).toMatchObject({ pendingCount: 0, notAppliedCount: 3 });
    for (const { id } of phone.listItems()) await phone.session.sync.dismissOutboxItem(id);
    expect(phone.getStatus().notAppliedCount).toBe(0);
  });

  it('wait behind a failing one, until she discards it', async () => {
    const { phone, network, sync, advanceTime, queueReassignment, listWrittenOrderIds } =
      await startSupervisor();
    network.interceptor = (request, forwardRequest) =>
      request.route.includes('/o3/') ? respondWithProblem('internal_error')() : forwardRequest();
    const failingItemId = await queueReassignment('o3');
    await queueReassignment('o4');
    await advanceTime(13 * 60_000);
    expect(new Set(listWrittenOrderIds())).toEqual(new Set(['o3']));

    await sync.dismissOutboxItem(failingItemId);
    await phone.waitUntilUploaded();
    expect(listWrittenOrderIds().at(-1)).toBe('o4');
  });
});

describe('waitForOutcome', () => {
  it.each([
    ['an accepted write', 'o3', forwardUnchanged, { type: 'sent' }],
    ['a 503', 'o3', respondWithProblem('service_unavailable'), { type: 'queued' }],
    ['a refusal', 'o0', forwardUnchanged, { type: 'refused', errorCode: 'invalid_transition' }],
  ])('reports %s, which no event repeats', async (_name, orderId, interceptor, expectedOutcome) => {
    const { phone, network, sync, queueReassignment } = await startSupervisor();
    network.interceptor = interceptor;
    expect(await sync.waitForOutcome([await queueReassignment(orderId)])).toMatchObject(
      expectedOutcome,
    );
    await phone.waitUntilIdle();
    expect(phone.events).toEqual([]);
  });

  it('reports a slow write as queued, and its later refusal by an event', async () => {
    const { phone, sync, holdResponses, queueReassignment } = await startSupervisor();
    const { waitUntilHeld, releaseResponses } = holdResponses('POST /orders/o0/assignment');
    const outcome = sync.waitForOutcome([await queueReassignment('o0')]);
    await waitUntilHeld();
    await vi.advanceTimersByTimeAsync(3000);
    expect(await outcome).toEqual({ type: 'queued' });
    releaseResponses();
    await phone.waitUntilIdle();
    expect(phone.events).toMatchObject([{ type: 'write_superseded' }]);
  });
});
