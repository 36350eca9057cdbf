import { describe, expect, it, vi } from 'vitest';
import { SYNC_INTERVAL_MS } from '../../src/services/sync/syncScheduler';
import {
  dropRequest,
  forwardUnchanged,
  interceptRoute,
  respondWithProblem,
} from '../../src/services/testing/faultProxy';
import { startScenario } from './testing/in-memory-scenario';
import { waitUntil } from '../../src/services/testing/waitUntil';

const PHOTOS = ['first', 'second', 'third'].map((text) => Buffer.from(text));
const failDeliveries = (code) => interceptRoute('POST /deliveries', respondWithProblem(code));

async function startWithFlaggedDelivery() {
  const scenario = await startScenario();
  scenario.network.interceptor = failDeliveries('internal_error');
  await scenario.phone.deliverOrder('o1');
  await scenario.advanceTime(13 * 60_000);
  expect(scenario.phone.listItems()).toMatchObject([{ state: 'flagged' }]);
  scenario.network.interceptor = forwardUnchanged;
  return scenario;
}

describe('retries', () => {
  it.each([
    ['a 500', failDeliveries('internal_error'), 'internal_error'],
    ['a 408', failDeliveries('request_timeout'), 'request_timeout'],
    ['a 429', failDeliveries('rate_limited'), 'rate_limited'],
    ['a network error', dropRequest, 'network_error'],
  ])('retries %s after 30 s, 2 min and 10 min, then flags it', async (_, fault, lastError) => {
    const { phone, network, advanceTime } = await startScenario();
    network.interceptor = fault;
    await phone.deliverOrder('o1');

    for (const [index, delayMs] of [30_000, 120_000, 600_000].entries()) {
      await advanceTime(delayMs - 1);
      expect(network.countRequests('POST /deliveries')).toBe(index + 1);
      await advanceTime(1);
      expect(network.countRequests('POST /deliveries')).toBe(index + 2);
    }
    await advanceTime(20 * 60_000);

    expect(network.countRequests('POST /deliveries')).toBe(4);
    expect(phone.listItems()).toMatchObject([{ state: 'flagged', attempts: 4, lastError }]);
    expect(phone.getStatus()).toMatchObject({ pendingCount: 1, failedCount: 1 });
  });

  it.each([
    ['Retry', ({ phone }) => phone.session.sync.retryOutboxItem(phone.listItems()[0].id)],
    ['Sync now', ({ phone }) => phone.session.sync.syncNow()],
    ['a new sign-in', ({ phone }) => phone.openSession()],
    ['a reconnection', ({ phone }) => [false, true].forEach(phone.setOnline)],
    [
      'a successful request after an outage',
      async ({ server, advanceTime }) => {
        server.failureMode = 'offline';
        await advanceTime(SYNC_INTERVAL_MS);
        server.failureMode = null;
        await advanceTime(SYNC_INTERVAL_MS);
      },
    ],
  ])('sends a flagged item after %s', async (_, trigger) => {
    const scenario = await startWithFlaggedDelivery();
    await trigger(scenario);
    await scenario.phone.waitUntilUploaded();
    expect(scenario.server.visits.size).toBe(1);
  });

  it('does not wait for a retry time that a rewound clock has made distant', async () => {
    const { phone, network, server, advanceTime } = await startScenario();
    network.interceptor = failDeliveries('internal_error');
    await phone.deliverOrder('o1');
    await phone.waitUntilIdle();
    network.interceptor = forwardUnchanged;
    vi.setSystemTime(Date.now() - 24 * 60 * 60_000);
    await advanceTime(30_000);
    expect(server.visits.size).toBe(1);
  });

  it('stops a flush after a few consecutive failures instead of trying every item', async () => {
    const { phone, network } = await startScenario({ orderCount: 60 });
    phone.setOnline(false);
    for (const { id } of phone.listOrders()) await phone.deliverOrder(id);
    network.interceptor = respondWithProblem('service_unavailable');
    phone.setOnline(true);
    await phone.waitUntilIdle();
    expect(network.countRequests('POST /deliveries')).toBeLessThan(10);
  });

  it('does not repeat a request in a loop when its result cannot be stored', async () => {
    const { phone, network, holdResponses } = await startScenario();
    const logError = vi.spyOn(console, 'error').mockImplementation(() => {});
    const { waitUntilHeld, releaseResponses } = holdResponses('POST /deliveries');
    await phone.deliverOrder('o1');
    await waitUntilHeld();
    vi.spyOn(phone.session.data.database, 'write').mockRejectedValue(new Error('disk is full'));
    releaseResponses();
    await phone.waitUntilIdle();

    expect(network.countRequests('POST /deliveries')).toBe(1);
    expect(phone.listItems()).toMatchObject([{ state: 'queued' }]);
    expect(logError).toHaveBeenCalledOnce();
  });
});

describe('scheduling', () => {
  it('keeps five orders in flight, and sends records before photos', async () => {
    const { phone, network, holdResponses } = await startScenario({ orderCount: 12 });
    phone.setOnline(false);
    for (const { id } of phone.listOrders()) await phone.deliverOrder(id, { isSigned: true });
    const { waitUntilHeld, releaseResponses } = holdResponses('POST /deliveries');
    phone.setOnline(true);

    for (const expectedCount of [5, 10]) {
      await waitUntilHeld(5);
      expect(network.countRequests('POST /deliveries')).toBe(expectedCount);
      expect(network.countRequests('POST /photos')).toBe(0);
      releaseResponses();
    }
  });

  it.each([
    [3000, 5],
    [7000, 2],
    [25_000, 1],
  ])(
    'keeps one of five slow photos, and after %i ms sends %i at a time',
    async (durationMs, expectedCount) => {
      const { phone, server, holdResponses } = await startScenario({ orderCount: 9 });
      const { waitUntilHeld, releaseResponses } = holdResponses('POST /photos');
      for (const { id } of phone.listOrders().slice(0, 8)) {
        await phone.deliverOrder(id, { photos: PHOTOS.slice(0, 1) });
        await waitUntil(() => phone.listItems().every(({ kind }) => kind === 'photo'));
        await waitUntilHeld();
      }
      await vi.advanceTimersByTimeAsync(2000);
      const uploadFile = vi.spyOn(phone.session.api, 'uploadEvidence');

      vi.setSystemTime(Date.now() + durationMs - 2000);
      releaseResponses();
      await waitUntil(() => phone.listItems().length < 8);
      expect(uploadFile).toHaveBeenCalledTimes(expectedCount);
      expect(phone.listItems().map(({ attempts }) => attempts)).toEqual(Array(7).fill(0));
      const { id } = await phone.deliverOrder('o9');
      await waitUntil(() => server.visits.has(id));
    },
  );

  it('sends a new record while every photo upload hangs', async () => {
    const { phone, server, holdResponses } = await startScenario({ orderCount: 9 });
    const { waitUntilHeld } = holdResponses('POST /photos');
    for (const { id } of phone.listOrders().slice(0, 8)) {
      await phone.deliverOrder(id, { isSigned: true });
    }
    await waitUntil(() => phone.listItems().every(({ kind }) => kind === 'photo'));
    await waitUntilHeld(5);
    const { id } = await phone.deliverOrder('o9');
    await waitUntil(() => !phone.getOrder('o9').isUnsent);
    expect(server.visits.has(id)).toBe(true);
    expect(phone.listItems().map(({ attempts }) => attempts)).toEqual(Array(8).fill(0));
  });
});

describe('field failures', () => {
  it('sends the item after the process dies during its request', async () => {
    const { phone, network, server } = await startScenario();
    network.interceptor = interceptRoute('POST /deliveries', () => new Promise(() => {}));
    const { id } = await phone.deliverOrder('o1');
    await waitUntil(() => network.countRequests('POST /deliveries'));
    network.interceptor = forwardUnchanged;

    await phone.openSession();
    await phone.waitUntilUploaded();
    expect([...server.visits.keys()]).toEqual([id]);
  });

  it.each([200, 401, 403, 409, 502])('keeps the item queued after an HTML %i', async (status) => {
    const { phone, network } = await startScenario();
    const headers = { 'content-type': 'text/html' };
    network.interceptor = () => ({ status, headers, body: '<html>Sign in to Wi-Fi</html>' });
    await phone.deliverOrder('o1');
    await phone.waitUntilIdle();

    expect(phone.listItems()).toMatchObject([{ state: 'queued', attempts: 1 }]);
    expect(JSON.stringify(phone.listItems())).not.toContain('<');
    expect(phone.unauthorizedCount).toBe(0);
  });

  it('delivers when photo 2 of 3 fails, and retries only that photo', async () => {
    const { phone, network, server, advanceTime } = await startScenario();
    network.interceptor = (request, forwardRequest) =>
      request.body.includes('second')
        ? respondWithProblem('internal_error')(request, forwardRequest)
        : forwardRequest();
    const { photoPaths } = await phone.deliverOrder('o1', { photos: PHOTOS });
    await phone.waitUntilIdle();
    expect(server.orders.get('o1').status).toBe('delivered');
    expect([...server.files.keys()]).toEqual([photoPaths[0], photoPaths[2]]);

    network.interceptor = forwardUnchanged;
    await advanceTime(30_000);
    expect(server.files.size).toBe(3);
    expect(network.countRequests('POST /photos')).toBe(4);
    expect(network.countRequests('POST /deliveries')).toBe(1);
  });

  it.each([
    ['validation_failed', { state: 'refused', lastError: 'validation_failed' }],
    ['unauthenticated', { state: 'queued', attempts: 0 }],
    ['payload_too_large', { state: 'refused', lastError: 'payload_too_large' }],
    ['internal_error', { state: 'queued', attempts: 1 }],
  ])('keeps the payload and the files after %s', async (code, expectedItem) => {
    const { phone, network, server } = await startScenario();
    network.interceptor = failDeliveries(code);
    const { id } = await phone.deliverOrder('o1', { photos: PHOTOS, isSigned: true });
    await phone.waitUntilIdle();
    await phone.session.sync.dismissOutboxItem(id);
    expect(phone.listItems()[0]).toMatchObject({ id, ...expectedItem });
    expect(phone.getOrder('o1').status).toBe('delivered');
    expect(network.countRequests('POST /photos')).toBe(0);

    network.interceptor = forwardUnchanged;
    await phone.openSession();
    await phone.waitUntilUploaded();
    expect(server.visits.get(id)).toMatchObject({ receiverName: 'Ana Muñoz' });
    expect(server.files.size).toBe(4);
  });

  it('reports a missing file, and uploads the others', async () => {
    const { phone, server } = await startScenario();
    phone.setOnline(false);
    const { photoPaths } = await phone.deliverOrder('o1', { photos: PHOTOS });
    await phone.session.data.evidenceFiles.deleteFile(photoPaths[0]);
    phone.setOnline(true);
    await phone.waitUntilIdle();
    expect(phone.listItems()).toMatchObject([{ state: 'refused', lastError: 'file_missing' }]);
    expect(server.files.size).toBe(2);
  });

  it.each([
    ['foregrounding', ({ phone }) => phone.platform.setForeground(true)],
    ['the 5-minute sync', ({ advanceTime }) => advanceTime(SYNC_INTERVAL_MS)],
  ])('uploads on %s although connectivity wrongly reports offline', async (_, trigger) => {
    const scenario = await startScenario();
    const { phone } = scenario;
    phone.platform.setConnected(false);
    await phone.deliverOrder('o1');
    expect(phone.getStatus()).toMatchObject({ isOnline: false, isSyncing: false });

    await trigger(scenario);
    await phone.waitUntilUploaded();
    expect(phone.getStatus().isOnline).toBe(true);
  });

  it('uploads 800 deliveries of eight offline hours on reconnection, with no input', async () => {
    const { phone, server, advanceTime } = await startScenario({ orderCount: 800 });
    phone.setOnline(false);
    for (const [index, { id }] of phone.listOrders().entries()) {
      await phone.deliverOrder(id);
      if (index % 100 === 99) await advanceTime(60 * 60_000, SYNC_INTERVAL_MS);
      if (index === 399) await phone.openSession();
    }
    expect(phone.getStatus()).toMatchObject({ pendingCount: 800, failedCount: 0 });
    expect(phone.listItems().filter(({ attempts }) => attempts > 0)).toEqual([]);

    phone.setOnline(true);
    await phone.waitUntilUploaded();
    expect(server.visits.size).toBe(800);
  });
});
