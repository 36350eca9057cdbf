import { setTimeout as sleep } from 'node:timers/promises';
import type { Random } from '../../dev/seed/random';
import { computeSha256 } from '../../server/src/checksum';
import type { TestServer } from '../../server/src/testing/test-server';
import {
  dropRequest,
  dropResponse,
  duplicateRequest,
  type Interceptor,
} from '../../src/services/testing/faultProxy';
import { createTestPhone } from '../../src/services/testing/testPhone';
import { signInUser } from '../integration/testing/server-phone';
import type { ApiCluster } from './api-cluster';
import type { FaultCounts } from './fault-counts';

const NETWORK_FAULT_PROBABILITY = 0.025;
const DUPLICATE_DELAY_MS = 1500;
const MAX_ONLINE_BACKLOG = 10;
const BACKLOG_POLL_INTERVAL_MS = 100;
const MAX_BACKLOG_WAIT_MS = 3000;

/** A copy that arrives after the phone has moved on to the order's later writes. */
const duplicateLater: Interceptor = (_request, forwardRequest) => {
  sleep(DUPLICATE_DELAY_MS)
    .then(forwardRequest)
    .catch(() => undefined);
  return forwardRequest();
};

const NETWORK_FAULTS = [
  ['droppedRequests', dropRequest],
  ['droppedResponses', dropResponse],
  ['duplicatedRequests', duplicateRequest],
  ['delayedDuplicates', duplicateLater],
] as const;

export interface ConfirmedDelivery {
  id: string;
  orderId: string;
  courierId: string;
  sha256ByPath: Map<string, string>;
}

export interface Simulation {
  controlServer: TestServer;
  cluster: ApiCluster;
  faultCounts: FaultCounts;
  photo: Buffer;
  confirmedDeliveries: ConfirmedDelivery[];
  /** Aborts when the run is interrupted, fails or reaches its time limit. */
  signal: AbortSignal;
}

export async function startCourier(simulation: Simulation, courierId: string, random: Random) {
  const { cluster, faultCounts, signal } = simulation;
  let requestCount = 0;
  const phone = await createTestPhone(() => cluster.selectProcessUrl(requestCount++));
  await phone.openSession(await signInUser(simulation.controlServer, courierId));
  await phone.waitUntilIdle();

  phone.network.interceptor = (request, forwardRequest) => {
    const fault = NETWORK_FAULTS.find(() => random.sampleBoolean(NETWORK_FAULT_PROBABILITY));
    if (!fault || request.route === 'GET /notifications/stream') return forwardRequest();
    faultCounts[fault[0]] += 1;
    return fault[1](request, forwardRequest);
  };

  /** Returns false when no order is open. Rejects when the phone crashes before the commit. */
  async function deliverNextOrder(): Promise<boolean> {
    const order = phone.listOrders().find(({ status }) => status !== 'delivered');
    if (!order) return false;
    if (random.sampleBoolean(0.2)) await phone.session.commands.startRoute(order.id);
    // Decoders ignore bytes after a JPEG's end marker, and they make every checksum distinct.
    const photo = Buffer.concat([simulation.photo, Buffer.from(`${courierId}/${order.id}`)]);
    const evidence = { photos: [photo], isSigned: random.sampleBoolean(0.3) };
    const { id, files } = await phone.deliverOrder(order.id, evidence);
    const sha256ByPath = new Map([...files].map(([path, bytes]) => [path, computeSha256(bytes)]));
    simulation.confirmedDeliveries.push({ id, orderId: order.id, courierId, sha256ByPath });
    return true;
  }

  /** Keeps the courier near the upload rate, so that faults meet new deliveries throughout. */
  async function waitForBacklog(): Promise<void> {
    const deadlineMs = Date.now() + MAX_BACKLOG_WAIT_MS;
    do await sleep(BACKLOG_POLL_INTERVAL_MS, undefined, { signal });
    while (
      !phone.network.isOffline &&
      !phone.hasCrashed() &&
      phone.getStatus().pendingCount > MAX_ONLINE_BACKLOG &&
      Date.now() < deadlineMs
    );
  }

  async function restartAfterCrash(): Promise<void> {
    if (!phone.hasCrashed()) return;
    faultCounts.phoneCrashes += 1;
    await phone.openSession();
  }

  return {
    id: courierId,
    phone,

    async deliverOrders(deliveryCount: number): Promise<void> {
      for (let confirmedCount = 0; confirmedCount < deliveryCount;) {
        await waitForBacklog();
        await restartAfterCrash();
        const { isOffline } = phone.network;
        if (random.sampleBoolean(isOffline ? 0.15 : 0.03)) {
          phone.setOnline(isOffline);
          if (!isOffline) phone.network.dropConnections();
          if (!isOffline) faultCounts.offlinePeriods += 1;
        }
        if (random.sampleBoolean(0.03)) phone.scheduleCrash(random.sampleInteger(0, 20));
        try {
          if (await deliverNextOrder()) confirmedCount += 1;
        } catch (error) {
          if (!phone.hasCrashed()) throw error;
        }
      }
      await restartAfterCrash();
      phone.scheduleCrash(Infinity);
      phone.setOnline(true);
    },
  };
}

export type SimulatedCourier = Awaited<ReturnType<typeof startCourier>>;
