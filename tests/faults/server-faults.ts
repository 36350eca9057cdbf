import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Mutex } from 'async-mutex';
import type { Random } from '../../dev/seed/random';
import { visits } from '../../server/src/database/schema/visits';
import type { UserFixture } from '../../server/src/testing/fixtures';
import type { TestCluster } from '../../server/src/testing/test-cluster';
import { API_PROCESS_COUNT } from './api-cluster';
import type { SharedPhone, Simulation } from './shared-phone';

const FAULT_INTERVAL_MS = 2500;
const FAULT_POLL_INTERVAL_MS = 20;
const MAX_FAULT_DURATION_MS = 3000;
const REASSIGNMENT_INTERVAL_MS = 400;
/** For each phone in each interval. */
const SWAP_PROBABILITY = 0.2;

/** The other faults need PostgreSQL, which the rollback stops. */
const serverFaultMutex = new Mutex();

/** Cycles through the server's faults once, and then while `isRunning` returns true. */
export async function injectServerFaults(
  { cluster, faultCounts }: Simulation,
  random: Random,
  isRunning: () => boolean,
): Promise<void> {
  /** Repeats `action` until the fault has taken effect `hitCount` more times. */
  async function injectFaultUntilCount(
    name: keyof typeof faultCounts,
    hitCount: number,
    action: () => Promise<void>,
  ): Promise<void> {
    const targetCount = faultCounts[name] + hitCount;
    const deadlineMs = Date.now() + MAX_FAULT_DURATION_MS;
    while (faultCounts[name] < targetCount && Date.now() < deadlineMs) {
      await action();
      await sleep(FAULT_POLL_INTERVAL_MS);
    }
  }

  const faults = [
    () =>
      injectFaultUntilCount('interruptedTransactions', 10, () =>
        cluster.terminateConnections({ includeIdle: false }),
      ),
    async () => {
      await injectFaultUntilCount('fullStorageErrors', 20, () => cluster.setStorageFull(true));
      await cluster.setStorageFull(false);
    },
    () => cluster.restartProcess(random.sampleInteger(0, API_PROCESS_COUNT - 1)),
    () => cluster.terminateConnections({ includeIdle: true }),
  ];
  for (let index = 0; index < faults.length || isRunning(); index += 1) {
    await serverFaultMutex.runExclusive(faults[index % faults.length]!);
    await sleep(FAULT_INTERVAL_MS);
  }
}

/**
 * Returns PostgreSQL, after 60 % of the deliveries, to a snapshot taken after 30 %. Resolves to the
 * orders started by then: a delivery that overtakes its lost route start is held for review.
 */
export async function rollBackDatabase(
  { confirmedDeliveries, controlServer, faultCounts, signal, startedOrderIds }: Simulation,
  postgres: TestCluster,
  deliveryCount: number,
): Promise<string[]> {
  async function waitUntil(condition: () => boolean | Promise<boolean>): Promise<void> {
    while (!(await condition())) await sleep(100, undefined, { signal });
  }
  const countVisits = () => controlServer.database.$count(visits);
  await waitUntil(() => confirmedDeliveries.length >= 0.3 * deliveryCount);
  await postgres.createSnapshot();
  await waitUntil(() => confirmedDeliveries.length >= 0.6 * deliveryCount);
  const previousCount = await countVisits();
  await serverFaultMutex.runExclusive(() => postgres.restoreSnapshot());
  faultCounts.rolledBackDeliveries = Math.max(0, previousCount - (await countVisits()));
  return [...startedOrderIds];
}

/**
 * Swaps orders between two couriers while `isRunning` returns true, choosing orders that are
 * delivered but unsent, or next on the route. Returns the ids of the reassigned orders.
 */
export async function reassignOrders(
  { faultCounts }: Simulation,
  supervisor: UserFixture,
  phones: SharedPhone[],
  random: Random,
  isRunning: () => boolean,
): Promise<Set<string>> {
  const reassignedOrderIds = new Set<string>();

  async function moveOrder(orderId: string | undefined, courierId: string): Promise<boolean> {
    if (!orderId || reassignedOrderIds.has(orderId)) return false;
    const request = { id: randomUUID(), courierId };
    const { status, body } = await supervisor.api.post(`/orders/${orderId}/assignment`, request);
    if (body.code === 'invalid_transition') return false;
    // A 5xx comes from the rollback, and leaves unknown whether the write was committed.
    if (status !== 200 && status < 500)
      throw new Error(`Reassignment failed: ${JSON.stringify(body)}`);
    reassignedOrderIds.add(orderId);
    faultCounts.reassignments += 1;
    return true;
  }

  async function swapOrders(index: number): Promise<void> {
    const [source, target] = [phones[index]!, phones[(index + 1) % phones.length]!];
    const orders = source.phone.listOrders();
    const contestedOrder =
      orders.findLast(({ isUnsent }) => isUnsent) ??
      orders.find(({ status }) => status === 'pending');
    if (await moveOrder(contestedOrder?.id, target.getCourierId())) {
      const replacement = target.phone
        .listOrders()
        .findLast(({ id, status }) => status === 'pending' && !reassignedOrderIds.has(id));
      await moveOrder(replacement?.id, source.getCourierId());
    }
  }

  while (isRunning()) {
    const indexes = [...phones.keys()].filter(() => random.sampleBoolean(SWAP_PROBABILITY));
    await Promise.all(indexes.map(swapOrders));
    await sleep(REASSIGNMENT_INTERVAL_MS);
  }
  return reassignedOrderIds;
}
