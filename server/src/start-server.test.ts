import { describe, expect, it, vi } from 'vitest';
import { createApiClient } from './testing/api-client';
import { createDeliveryRequest } from './testing/requests';
import { setUpServerSuite, SUITE_TIME } from './testing/suite-server';
import { startTestServer } from './testing/test-server';

const ALLOWED_ORIGIN = 'https://platform.example';
const { server, team, queryRows } = setUpServerSuite({ CORS_ORIGINS: ALLOWED_ORIGIN });

async function startSecondServer(environment = {}) {
  const { DATABASE_URL } = server.config;
  const secondServer = await startTestServer({ DATABASE_URL, LOG_LEVEL: 'silent', ...environment });
  secondServer.setTime(SUITE_TIME);
  return { ...secondServer, courierApi: createApiClient(secondServer.url, team.courier.token) };
}

/** Returns the function that releases the lock. */
async function lockOrder(orderId: string) {
  const client = await server.database.$client.connect();
  await client.query('begin');
  await client.query('select from orders where id = $1 for update', [orderId]);
  return () => client.query('rollback').finally(() => client.release());
}

describe('response headers', () => {
  it.each(['/health', '/me', '/missing', '/docs'])('protect %s', async (path) => {
    const { headers } = await createApiClient(server.url).get(path);

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
    });
  });

  it.each([
    [ALLOWED_ORIGIN, ALLOWED_ORIGIN],
    [`${ALLOWED_ORIGIN}.other.example`, null],
  ])('allow origin %s: %s', async (origin, expectedHeader) => {
    const { sendRequest } = createApiClient(server.url);

    for (const method of ['OPTIONS', 'GET']) {
      const { headers } = await sendRequest(method, '/health', undefined, { Origin: origin });
      expect(headers.get('Access-Control-Allow-Origin')).toBe(expectedHeader);
    }
  });
});

describe('GET /docs', () => {
  it('loads every asset from this server, and describes the batch items', async () => {
    const { get } = createApiClient(server.url);

    const assetPaths = String((await get('/docs')).body).match(/(?<=(src|href)=")(?!data:)[^"]+/g);
    const { paths } = (await get('/openapi.json')).body;

    expect(assetPaths).toHaveLength(3);
    for (const path of assetPaths) expect((await get(`/${path}`)).status).toBe(200);
    expect(JSON.stringify(paths['/integration/orders'].put.requestBody)).toContain('qrValue');
  });
});

describe('startServer', () => {
  it('ends a statement at STATEMENT_TIMEOUT_MS with a status that the phone retries', async () => {
    const { courierApi, stop } = await startSecondServer({ STATEMENT_TIMEOUT_MS: '250' });
    const order = await team.createOrder();
    const releaseLock = await lockOrder(order.id);

    const { status } = await courierApi.post('/deliveries', createDeliveryRequest(order));
    await Promise.all([releaseLock(), stop()]);

    expect(status).toBe(503);
  });

  it('finishes a request in flight when it stops, and accepts no new one', async () => {
    const { courierApi, stop } = await startSecondServer();
    const order = await team.createOrder();
    const releaseLock = await lockOrder(order.id);
    const pendingResponse = courierApi.post('/deliveries', createDeliveryRequest(order));
    const waitingQuery =
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
    await vi.waitUntil(async () => (await queryRows(waitingQuery)).length, { timeout: 20_000 });

    const stopping = stop();
    await expect(courierApi.get('/health')).rejects.toThrow();
    await Promise.all([releaseLock(), stopping]);

    expect((await pendingResponse).body).toMatchObject({ orderId: order.id, kind: 'delivery' });
  });
});
