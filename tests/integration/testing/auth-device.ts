import axios, { type InternalAxiosRequestConfig } from 'axios';
import { afterAll, beforeAll, expect, onTestFinished, vi } from 'vitest';
import { createTeamFixture } from '../../../server/src/testing/fixtures';
import { createAuthController } from '../../../src/services/auth/authController';
import { createAuthStorage } from '../../../src/services/auth/authStorage';
import { createAuthPlatform, MINUTE_MS } from '../../../src/services/auth/testing/authPlatform';
import { getStorageName } from '../../../src/services/storage/storageName';
import { hasUploadToken } from '../../../src/services/sync/outboxRegistry';
import { waitUntil } from '../../../src/services/testing/waitUntil';
import { createDeliveryInput } from '../../../src/services/testing/fixtures';
import {
  createSignInAttempt,
  startSignInEnvironment,
  type SignInEnvironment,
} from './sign-in-environment';

/** Routes the app's axios requests through switches that last until the test ends. */
function interceptRequests() {
  const defaultAdapter = axios.defaults.adapter;
  const sendRequest = axios.getAdapter(defaultAdapter);
  const network = {
    isOnline: true,
    requests: [] as InternalAxiosRequestConfig[],
    /** Delays the response to a URL, after the server has handled the request. */
    responseDelayByUrl: new Map<string, () => Promise<unknown>>(),
  };
  axios.defaults.adapter = async (config) => {
    if (!network.isOnline) throw new Error('The simulated network is down');
    network.requests.push(config);
    const response = await sendRequest(config);
    await network.responseDelayByUrl.get(config.url)?.();
    return response;
  };
  onTestFinished(() => void (axios.defaults.adapter = defaultAdapter));
  return network;
}

async function startDevice(environment: SignInEnvironment) {
  const team = await createTeamFixture(environment.server);
  const accounts = [team.courier, team.otherCourier].map(({ id }) =>
    environment.addAccount({ id }),
  );
  const network = interceptRequests();
  const platform = createAuthPlatform({ apiBaseUrl: environment.server.url });
  const getState = () => device.controller.store.getState();

  const device = {
    team,
    accounts,
    network,
    platform,
    controller: createAuthController(platform),
    getState,
    getStatus: () => getState().phase.status,
    getSession() {
      const { phase } = getState();
      if (phase.status !== 'signed_in') throw new Error(`No session with status=${phase.status}`);
      return phase.session;
    },
    /** The summary of the first courier's outbox. */
    getSummary: () =>
      device.controller.outboxSummaries
        .getState()
        .find(({ storageName }) => storageName === getStorageName(team.courier.id)),
    /** Goes online, and resolves to the function that releases the next response to `url`. */
    holdNextResponse: (url: string) =>
      new Promise<() => void>((resolve) => {
        network.responseDelayByUrl.set(url, () => {
          network.responseDelayByUrl.delete(url);
          return new Promise(resolve);
        });
        device.setOnline(true);
      }),
    async lockApp() {
      device.advanceIdleMinutes(15);
      // The simulated storage works in microtasks, so the session has closed after one macrotask.
      await new Promise(setImmediate);
    },
    setOnline(isOnline: boolean) {
      network.isOnline = isOnline;
      platform.setConnected(isOnline);
    },
    advanceIdleMinutes(minuteCount: number) {
      platform.idleClock.advanceTime(minuteCount * MINUTE_MS);
      platform.setForeground(true);
    },
    async restartApp(downtimeMinutes = 0) {
      await device.controller.stop();
      platform.idleClock.shiftWallTime(downtimeMinutes * MINUTE_MS);
      device.controller = createAuthController(platform);
      await device.controller.start();
    },
    signIn(accountId = team.courier.id) {
      platform.signInBrowser.requestAuthorization = async ({ deviceId }) => {
        const attempt = createSignInAttempt({ device_id: deviceId });
        const result = await environment.authorizeAccount(accountId, { attempt });
        return result.appQuery.error
          ? { type: 'failed', errorCode: result.appQuery.error }
          : { type: 'authorized', ...result.sessionRequest };
      };
      return device.controller.signIn('en');
    },
    /** Downloads a new order, goes offline and delivers it. */
    async queueDelivery(values = {}) {
      const { id } = await team.createOrder();
      const session = device.getSession();
      await session.sync.syncNow();
      device.setOnline(false);
      const delivery = createDeliveryInput(await session.orders.findOrder(id), values);
      await session.commands.confirmDelivery([delivery]);
      return delivery;
    },
    waitForUploads: () =>
      expect
        .poll(() => device.getSession().stores.syncStatus.getState().pendingCount, WAIT_OPTIONS)
        .toBe(0),
    async waitForAuditActions(expectedActions: string[]) {
      const deviceId = await createAuthStorage(platform).getDeviceId();
      await vi.waitFor(async () => {
        const actions = (await environment.listAuditEntries(deviceId)).map(({ action }) => action);
        const sessionActions = actions.filter((action) => action.startsWith('session.'));
        expect(sessionActions.sort()).toEqual(expectedActions.toSorted());
      }, WAIT_OPTIONS);
    },
  };
  await device.controller.start();
  onTestFinished(() => device.controller.stop());
  return device;
}

export const WAIT_OPTIONS = { timeout: 20_000, interval: 20 };

/** Gives a test file a server and a provider, and simulated phones that run the app's own sign-in. */
export function setUpDeviceSuite(variables?: Record<string, string>) {
  const environment = {} as SignInEnvironment;
  beforeAll(async () => void Object.assign(environment, await startSignInEnvironment(variables)));
  afterAll(() => environment.stop?.());
  return {
    environment,
    startDevice: () => startDevice(environment),
    async startSignedInDevice() {
      const device = await startDevice(environment);
      await device.signIn();
      await waitUntil(() => hasUploadToken(device.getSummary()));
      return device;
    },
  };
}
