import { describe, expect, it } from 'vitest';
import {
  dropRequest,
  forwardUnchanged,
  interceptRoute,
  respondWithProblem,
} from '../../src/services/testing/faultProxy';
import { startScenario } from './testing/in-memory-scenario';

const respondWith = (status: number, contentType: string, body: string) => () => ({
  status,
  headers: { 'content-type': contentType },
  body,
});
const respondWithPage = (status: number) => respondWith(status, 'text/html', '<html>Proxy</html>');

describe('a proxy that fails only photos', () => {
  it.each([
    ['413', respondWithPage(413), { state: 'refused', lastError: 'payload_too_large' }],
    ['403', respondWithPage(403), { state: 'queued', lastError: 'invalid_response' }],
    ['a closed connection', dropRequest, { state: 'queued', lastError: 'network_error' }],
  ])('with %s causes one upload for each photo', async (_name, fault, expectedItem) => {
    const { phone, network } = await startScenario({ orderCount: 20 });
    network.interceptor = interceptRoute('POST /photos', fault);
    for (const { id } of phone.listOrders()) {
      await phone.deliverOrder(id, { photos: [Buffer.from('photo')] });
      await phone.waitUntilIdle();
    }
    expect(network.countRequests('POST /photos')).toBe(20);
    expect(phone.listItems()).toMatchObject(Array(20).fill(expectedItem));
    expect(phone.getStatus().isOnline).toBe(true);

    network.interceptor = forwardUnchanged;
    await phone.session.sync.syncNow();
    expect(phone.listItems()).toEqual([]);
  });
});

describe('a failed download', () => {
  it.each([
    ['service_unavailable', respondWithProblem('service_unavailable'), true],
    ['unsupported_response', respondWith(200, 'application/json', '{"orders":[]}'), true],
    ['invalid_response', respondWithPage(401), false],
  ])('is reported as %s until one succeeds', async (downloadError, fault, isOnline) => {
    const { phone, network } = await startScenario();
    network.interceptor = fault;
    await phone.session.sync.syncNow();
    expect(phone.getStatus()).toMatchObject({ downloadError, isOnline });

    network.interceptor = forwardUnchanged;
    await phone.session.sync.syncNow();
    expect(phone.getStatus()).toMatchObject({ downloadError: null, isOnline: true });
    expect(phone.unauthorizedCount).toBe(0);
  });
});

it("stores a newer server's unknown value, and skips its unknown kind of visit", async () => {
  const { phone, network } = await startScenario();
  network.interceptor = interceptRoute('GET /orders/changes', async (_request, forwardRequest) => {
    const page = JSON.parse(String((await forwardRequest()).body));
    for (const order of page.items) order.priority = 'urgent';
    for (const entry of page.historyEntries)
      Object.assign(entry.visit, { id: 'v2', kind: 'reading' });
    return respondWith(200, 'application/json', JSON.stringify(page))();
  });
  await phone.deliverOrder('o1');
  await phone.waitUntilUploaded();
  await phone.session.sync.syncNow();
  expect(phone.getOrder('o1').priority).toBe('urgent');
  expect(phone.getStatus().downloadError).toBeNull();
});
