import { createHash, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Random } from '../../dev/seed/random';
import { computeSha256 } from '../../server/src/checksum';
import { signInCodes } from '../../server/src/database/schema/auth';
import type { TestServer } from '../../server/src/testing/test-server';
import { createAuthController } from '../../src/services/auth/authController';
import { getPhoneServices } from '../../src/services/auth/phoneServices';
import { createAuthPlatform, MINUTE_MS } from '../../src/services/auth/testing/authPlatform';
import {
  dropRequest,
  dropResponse,
  duplicateRequest,
  forwardUnchanged,
  type Interceptor,
} from '../../src/services/testing/faultProxy';
import { createTestPhone } from '../../src/services/testing/testPhone';
import type { ApiCluster } from './api-cluster';
import type { FaultCounts } from './fault-counts';

const NETWORK_FAULT_PROBABILITY = 0.025;
const DUPLICATE_DELAY_MS = 1500;
const MAX_ONLINE_BACKLOG = 10;
const POLL_INTERVAL_MS = 100;
const MAX_BACKLOG_WAIT_MS = 3000;
const CODE_VERIFIER = 'v'.repeat(43);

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
  startedOrderIds: Set<string>;
  /** Aborts when the run is interrupted, fails or reaches its time limit. */
  signal: AbortSignal;
}

/** Stores the code with which the browser's part of a sign-in ends. */
async function authorizeCourier({ database }: TestServer, userId: string) {
  const code = randomUUID();
  return database
    .insert(signInCodes)
    .values({
      codeHash: computeSha256(code),
      appCodeChallenge: createHash('sha256').update(CODE_VERIFIER).digest('base64url'),
      userId,
      name: userId,
      role: 'courier',
      createdAt: new Date().toISOString(),
    })
    .then(
      () => ({ type: 'authorized', code, codeVerifier: CODE_VERIFIER }) as const,
      () => ({ type: 'failed', errorCode: 'provider_error' }) as const,
    );
}

/** Starts the app's own sign-in, session and uploader on one phone that `courierIds` share. */
export async function startSharedPhone(
  simulation: Simulation,
  courierIds: string[],
  random: Random,
) {
  const { cluster, controlServer, faultCounts, signal } = simulation;
  let requestCount = 0;
  const phone = await createTestPhone(() => cluster.selectProcessUrl(requestCount++));
  const platform = createAuthPlatform(phone.platform);
  const controller = createAuthController(platform);
  const waitOneInterval = () => sleep(POLL_INTERVAL_MS, undefined, { signal });
  let courierId = courierIds[0]!;
  platform.signInBrowser.requestAuthorization = () => authorizeCourier(controlServer, courierId);
  controller.store.subscribe(({ phase }) => {
    if (phase.status === 'signed_in') phone.session = phase.session;
  });
  const isSignedIn = () => controller.store.getState().phase.status === 'signed_in';
  await controller.start();
  await controller.signIn('en');
  await phone.waitUntilIdle();

  phone.network.interceptor = (request, forwardRequest) => {
    const hasUploadToken = request.headers.authorization?.startsWith('Bearer upload.');
    if (hasUploadToken && request.route === 'POST /deliveries')
      faultCounts.uploadTokenDeliveries += 1;
    const fault = NETWORK_FAULTS.find(() => random.sampleBoolean(NETWORK_FAULT_PROBABILITY));
    if (!fault || request.route === 'GET /notifications/stream') return forwardRequest();
    faultCounts[fault[0]] += 1;
    return fault[1](request, forwardRequest);
  };

  /** Returns false when no order is open. Rejects when the session ends before the commit. */
  async function deliverNextOrder(): Promise<boolean> {
    const order = phone
      .listOrders()
      .find(({ status, proofIssue }) => status !== 'delivered' && !proofIssue);
    if (!order) return false;
    if (random.sampleBoolean(0.2)) {
      simulation.startedOrderIds.add(order.id);
      await phone.session.commands.startRoute(order.id);
    }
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
    do await waitOneInterval();
    while (
      !phone.network.isOffline &&
      !phone.hasCrashed() &&
      isSignedIn() &&
      phone.getStatus().pendingCount > MAX_ONLINE_BACKLOG &&
      Date.now() < deadlineMs
    );
  }

  async function restartAfterCrash(): Promise<void> {
    if (!phone.hasCrashed()) return;
    faultCounts.phoneCrashes += 1;
    await controller.stop();
    phone.scheduleCrash(Infinity);
    await controller.start();
  }

  /** The system ends the app, and later runs its task for less time than the task needs. */
  async function interruptBackgroundRun(): Promise<void> {
    await controller.stop();
    phone.setOnline(true);
    const expiry = AbortSignal.timeout(random.sampleInteger(5, 150));
    await getPhoneServices(platform).uploader.uploadAll(expiry);
    if (expiry.aborted) faultCounts.interruptedBackgroundRuns += 1;
    await controller.start();
  }

  async function endSession({ isUserChange }: { isUserChange: boolean }): Promise<void> {
    if (isUserChange && random.sampleBoolean(0.5)) {
      await controller.signOut();
    } else {
      platform.idleClock.advanceTime(15 * MINUTE_MS);
      controller.recordActivity();
      faultCounts.locks += 1;
    }
    if (random.sampleBoolean(0.5)) await interruptBackgroundRun();
    if (!isUserChange) return;
    courierId = courierIds.find((id) => id !== courierId)!;
    faultCounts.userChanges += 1;
  }

  async function runStep(): Promise<boolean> {
    const { isOffline } = phone.network;
    if (random.sampleBoolean(isOffline ? 0.15 : 0.03)) {
      phone.setOnline(isOffline);
      if (!isOffline) phone.network.dropConnections();
      if (!isOffline) faultCounts.offlinePeriods += 1;
    }
    if (random.sampleBoolean(0.03)) phone.scheduleCrash(random.sampleInteger(0, 20));
    if (!isSignedIn()) {
      await controller.signIn('en');
      return false;
    }
    const isDelivered = await deliverNextOrder().catch((error) => {
      if (!phone.hasCrashed() && isSignedIn()) throw error;
      return false;
    });
    if (random.sampleBoolean(0.05)) await endSession({ isUserChange: random.sampleBoolean(0.5) });
    return isDelivered;
  }

  return {
    phone,
    getCourierId: () => courierId,

    async deliverOrders(deliveryCount: number): Promise<void> {
      for (let confirmedCount = 0; confirmedCount < deliveryCount;) {
        await waitForBacklog();
        await restartAfterCrash();
        if (await runStep()) confirmedCount += 1;
      }
      await restartAfterCrash();
      phone.scheduleCrash(Infinity);
      phone.setOnline(true);
    },

    /** Ends the faults and signs each courier in once. Nobody taps Retry or Sync now. */
    async collectFinalStates() {
      phone.network.interceptor = forwardUnchanged;
      await sleep(DUPLICATE_DELAY_MS);
      const states = [];
      for (courierId of courierIds) {
        await controller.signOut();
        await controller.signIn('en');
        while (phone.getStatus().isSyncing) await waitOneInterval();
        phone.platform.setForeground(true);
        while (phone.getStatus().isSyncing) await waitOneInterval();
        states.push({ courierId, orders: phone.listOrders(), ...phone.getStatus() });
      }
      return states;
    },

    async stop(): Promise<void> {
      await controller.stop();
      await phone.stop();
    },
  };
}

export type SharedPhone = Awaited<ReturnType<typeof startSharedPhone>>;
export type FinalState = Awaited<ReturnType<SharedPhone['collectFinalStates']>>[number];
