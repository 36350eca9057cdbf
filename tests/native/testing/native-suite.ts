import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll, expect, onTestFinished } from 'vitest';
import { createHttpBrowser } from '../../../dev/identity-provider/testing/http-browser';
import { startBackend, type Backend } from '../../../dev/scripts/backend';
import { findFreePort } from '../../../dev/scripts/ports';
import {
  createTeamFixture,
  CUSTOMER_POSITION,
  type OrderFixture,
} from '../../../server/src/testing/fixtures';
import { createDeliveryRequest } from '../../../server/src/testing/requests';
import { createTestDatabase } from '../../../server/src/testing/test-database';
import {
  launchApp,
  loadBuild,
  type AppProcess,
  type Build,
  type LaunchOptions,
} from './launch-app';
import { BUNDLED_API_URL, type PlatformName } from './native-export';
import { createPhoneState } from './phone-state';

/** Starts the real server for the enclosing suite. Returns the function that sets up one test. */
export function setUpNativeSuite(platformName: PlatformName) {
  let build: Build;
  let server: Backend;
  let clockOffsetMs = 0;
  const getTimeMs = () => Date.now() + clockOffsetMs;

  beforeAll(async () => {
    build = loadBuild(platformName);
    const { databaseUrl, dropDatabase } = await createTestDatabase();
    const evidenceDirectory = await mkdtemp(join(tmpdir(), 'constancia-evidence-'));
    server = await startBackend(
      {
        databaseUrl,
        evidenceDirectory,
        apiPort: await findFreePort(),
        identityPort: 0,
        appPort: 0,
        environment: { LOG_LEVEL: 'error', DATABASE_POOL_SIZE: '8' },
      },
      { clock: { now: () => new Date(getTimeMs()) } },
    );
    return async () => {
      await server.stop();
      await dropDatabase();
      await rm(evidenceDirectory, { recursive: true, force: true });
    };
  });

  return async function createScenario() {
    const phone = await createPhoneState({
      platformName,
      serverUrl: server.url,
      position: CUSTOMER_POSITION,
      getTimeMs,
    });
    const team = await createTeamFixture(server);
    let latestApp: AppProcess | undefined;
    onTestFinished(() => {
      latestApp?.kill();
      expect([...phone.faults]).toEqual([]);
    });

    /** Signs in at the identity provider, and returns the redirect without delivering it. */
    async function authorizeUser(app: AppProcess, user: { id: string }) {
      phone.browser = null;
      await app.pressView('sign-in-button');
      const { url } = await app.waitUntil('system browser', () => phone.browser);
      const browser = createHttpBrowser();
      const providerUrl = await browser.followRedirect(url.replace(BUNDLED_API_URL, server.url));
      return browser.followRedirect(await browser.chooseAccount(providerUrl, user.id));
    }

    return {
      phone,
      team,
      /** Uploads a delivery from another phone of the courier. */
      async deliverOrder(order: OrderFixture, values: object) {
        const capturedAt = new Date(getTimeMs()).toISOString();
        const request = createDeliveryRequest(order, { capturedAt, ...values });
        expect((await team.courier.api.post('/deliveries', request)).status).toBe(201);
        return request;
      },
      listVisits: async (order: OrderFixture) =>
        (await team.supervisor.api.get(`/orders/${order.id}`)).body.visits,
      async readPhoto(path: string) {
        const headers = { Authorization: `Bearer ${team.supervisor.token}` };
        const response = await fetch(`${server.url}/photos/${path}`, { headers });
        return response.ok ? Buffer.from(await response.arrayBuffer()) : null;
      },
      advanceTime: (durationMs: number) => void (clockOffsetMs += durationMs),
      /** Kills the phone's previous process, if it has one. */
      launchApp(options?: LaunchOptions) {
        latestApp?.kill();
        return (latestApp = launchApp(build, phone, options));
      },
      authorizeUser,
      async signIn(app: AppProcess, user: { id: string }) {
        const redirectUrl = await authorizeUser(app, user);
        phone.browser!.redirectToApp(redirectUrl);
      },
    };
  };
}
