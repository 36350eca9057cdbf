import { randomUUID } from 'node:crypto';
import type { Profile, SyncedOrder } from '@constancia/domain';
import { onTestFinished, vi } from 'vitest';
import { startInMemoryServer } from '../../../dev/in-memory-server/start-in-memory-server';
import { createApiClient } from '../../../src/services/api/apiClient';
import { createHttpClient } from '../../../src/services/api/httpClient';
import type { SessionPlatform } from '../../../src/services/session/createUserSession';
import { interceptRoute, type ProxyResponse } from '../../../src/services/testing/faultProxy';
import { createOrderFixture, createProfileFixture } from '../../../src/services/testing/fixtures';
import { createTestPhone, type Credentials } from '../../../src/services/testing/testPhone';
import { waitUntil } from '../../../src/services/testing/waitUntil';

const createCredentials = (values: Partial<Profile>): Credentials => {
  const profile = createProfileFixture(values);
  return { profile, token: profile.id };
};

export const COURIER = createCredentials({ id: 'courier-1' });
export const OTHER_COURIER = createCredentials({ id: 'courier-2' });
export const SUPERVISOR = createCredentials({ id: 'supervisor-1', role: 'supervisor' });

interface ScenarioOptions {
  /** Creates the orders `o1`, `o2` and so on, unless `orders` is given. */
  orderCount?: number;
  orders?: SyncedOrder[];
  credentials?: Credentials;
  createPushChannel?: SessionPlatform['createPushChannel'];
}

const createUnavailablePushChannel = () => ({
  register: () => Promise.reject(new Error('Push is unavailable')),
  onMessage: () => () => {},
  unregister: async () => {},
});

/** Starts the in-memory server and a synced phone. Timers are fake until the test ends. */
export async function startScenario({
  orderCount = 2,
  orders = Array.from({ length: orderCount }, (_, index) =>
    createOrderFixture({ id: `o${index + 1}` }),
  ),
  credentials = COURIER,
  createPushChannel = createUnavailablePushChannel,
}: ScenarioOptions = {}) {
  vi.useFakeTimers({
    toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'Date'],
  });
  const users = [COURIER, OTHER_COURIER, SUPERVISOR].map(({ profile }) => profile);
  const server = await startInMemoryServer({ users, orders });
  const phone = await createTestPhone(() => server.url, { createPushChannel });
  onTestFinished(async () => {
    await phone.stop();
    await server.stop();
    vi.useRealTimers();
    vi.restoreAllMocks();
  });
  await phone.openSession(credentials);
  await phone.waitUntilIdle();
  const supervisorApi = createApiClient(
    createHttpClient({
      baseUrl: server.url,
      deviceId: 'supervisor-device',
      token: SUPERVISOR.token,
    }),
  );

  return {
    phone,
    network: phone.network,
    server: server.state,
    supervisorApi,
    reassignOrder: (orderId: string, { profile }: Credentials) =>
      supervisorApi.assignOrder(orderId, { id: randomUUID(), courierId: profile.id }),
    decideReview: (visitId: string, decision: 'accepted' | 'rejected') =>
      supervisorApi.decideReview({ id: randomUUID(), visitId, decision, comment: 'Checked' }),

    /** Advances in steps, and lets requests finish between them so that none times out. */
    async advanceTime(durationMs: number, stepMs = 10_000) {
      for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= stepMs) {
        await phone.waitUntilIdle();
        await vi.advanceTimersByTimeAsync(Math.min(stepMs, remainingMs));
      }
      await phone.waitUntilIdle();
    },

    /** The server handles the route's requests, and their responses wait to be released. */
    holdResponses(route: string) {
      const releaseCallbacks: (() => void)[] = [];
      phone.network.interceptor = interceptRoute(route, async (_request, forwardRequest) => {
        const response = await forwardRequest();
        return new Promise<ProxyResponse>((resolve) => {
          releaseCallbacks.push(() => resolve(response));
        });
      });
      return {
        waitUntilHeld: (count = 1) => waitUntil(() => releaseCallbacks.length >= count),
        releaseResponses: () => releaseCallbacks.splice(0).forEach((release) => release()),
      };
    },
  };
}
