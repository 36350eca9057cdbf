import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createReadExecutor } from '../../server/src/database/request-pools';
import { MAX_ACTIVE_XID_COUNT } from '../../server/src/database/snapshot';
import { migrateDatabase } from '../../server/src/database/migrate';
import { createFeedReader } from '../../server/src/integration/testing/feed-reader';
import { createApiClient } from '../../server/src/testing/api-client';
import { createApiKeyFixture, createTeamFixture } from '../../server/src/testing/fixtures';
import { openTransaction } from '../../server/src/testing/open-transaction';
import { createDeliveryRequest, createStatusRequest } from '../../server/src/testing/requests';
import { startServerProcess } from '../../server/src/testing/server-process';
import { createInstallation, deliverWithPhoto, startCluster } from './testing/installation';

const WAIT_OPTIONS = { timeout: 60_000, interval: 100 };

async function startCompany(settings = {}, environment = {}) {
  const installation = await createInstallation('directory', settings);
  const server = await installation.startServer({
    LOG_LEVEL: 'silent',
    DATABASE_POOL_SIZE: '',
    ...environment,
  });
  const team = await createTeamFixture(server);
  const countBackends = async (condition: string) =>
    (
      await installation.queryRows(
        `select from pg_stat_activity where datname = current_database() and ${condition}`,
      )
    ).length;
  return {
    ...installation,
    server,
    team,
    countBackends,
    createOrders: (length: number) => Promise.all(Array.from({ length }, () => team.createOrder())),
  };
}

const listStatuses = async (requests) => (await Promise.all(requests)).map(({ status }) => status);

/** Returns a TCP relay to PostgreSQL whose open connections can be made to drop every byte. */
async function startRelay(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const { hostname, port } = url;
  const sockets = [];
  const relay = createServer((client) => {
    const upstream = connect(Number(port || 5432), hostname);
    for (const socket of [client, upstream]) sockets.push(socket.on('error', () => undefined));
    client.pipe(upstream).pipe(client);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  onTestFinished(() => {
    for (const socket of sockets) socket.destroy();
    relay.close();
  });
  url.host = `127.0.0.1:${relay.address().port}`;
  return {
    url: url.href,
    dropTraffic: () => sockets.forEach((socket) => socket.unpipe().resume()),
  };
}

describe('one fault', () => {
  it('a process stalled inside an import delays only the orders that it locked', async () => {
    const { config, server, team, createOrders, countBackends } = await startCompany();
    const [unrelatedOrder, ...orders] = await createOrders(21);
    const { token } = await createApiKeyFixture(server);
    const stalledProcess = await startServerProcess({ DATABASE_URL: config.DATABASE_URL });
    onTestFinished(async () => void (await stalledProcess.stop('SIGKILL')));
    const tableLock = await openTransaction(config.DATABASE_URL, 'lock orders in share mode');
    const items = orders.map(({ id, receiptNumber, qrValue, customerId, courierId, dueDate }) => {
      return { id, receiptNumber, qrValue, customerId, courierId, dueDate, routeSequence: 1 };
    });
    createApiClient(stalledProcess.url, token)
      .put('/integration/orders', { items })
      .catch(() => undefined);
    await vi.waitUntil(
      () => countBackends("wait_event = 'relation' and query like '%route_sequence%'"),
      WAIT_OPTIONS,
    );
    stalledProcess.sendSignal('SIGSTOP');
    await tableLock.commit();

    const { api } = team.courier;
    const deliveries = orders.map((order) => createDeliveryRequest(order));
    const sendDeliveries = () =>
      listStatuses(deliveries.map((body) => api.post('/deliveries', body)));
    const blockedStatuses = sendDeliveries();
    await vi.waitUntil(() => countBackends("wait_event = 'transactionid'"), WAIT_OPTIONS);

    expect(
      await listStatuses([
        api.get('/health'),
        api.get('/me'),
        api.post('/deliveries', createDeliveryRequest(unrelatedOrder)),
      ]),
    ).toEqual([200, 200, 201]);
    expect(await countBackends("state = 'idle in transaction'")).toBeGreaterThan(0);
    expect(await blockedStatuses).toContain(503);
    await vi.waitUntil(
      async () => !(await countBackends("state = 'idle in transaction'")),
      WAIT_OPTIONS,
    );
    expect(await sendDeliveries()).toEqual(Array(20).fill(201));
  });

  it('connections that stop answering give 503 and are replaced', async () => {
    const { config } = await createInstallation();
    const relay = await startRelay(config.DATABASE_URL);
    const { team } = await startCompany(config, {
      DATABASE_URL: relay.url,
      STATEMENT_TIMEOUT_MS: '3000',
    });
    const { api } = team.supervisor;
    await api.get('/reports');

    relay.dropTraffic();

    const statuses = await listStatuses(Array.from({ length: 16 }, () => api.get('/me')));
    expect(new Set(statuses).add(200)).toEqual(new Set([200, 503]));
    expect(await listStatuses([api.get('/health'), api.get('/reports')])).toEqual([200, 200]);
  });

  it("slow reads leave couriers' writes their connections, and end with their requests", async () => {
    const { server, team, countBackends } = await startCompany();
    const order = await team.createOrder();
    const abortController = new AbortController();
    const startReads = (search?: string) => {
      const executor = createReadExecutor(server, { raw: abortController, query: () => search });
      return Promise.allSettled(
        Array.from({ length: 20 }, () => executor.execute('select pg_sleep(25)')),
      );
    };
    const countReads = () => countBackends("wait_event = 'PgSleep'");
    const searches = startReads('rosa');
    await vi.waitUntil(async () => (await countReads()) === 2, WAIT_OPTIONS);
    expect((await team.courier.api.get('/orders/changes')).status).toBe(200);
    const reports = startReads();
    await vi.waitUntil(async () => (await countReads()) === 8, WAIT_OPTIONS);

    const { body: startedOrder } = await team.courier.api.post(
      `/orders/${order.id}/status`,
      createStatusRequest(order, 'en_route'),
    );
    expect(startedOrder.status).toBe('en_route');
    await deliverWithPhoto({ ...team, createOrder: () => startedOrder });
    abortController.abort();

    expect(
      [...(await searches), ...(await reports)].filter(({ status }) => status === 'fulfilled'),
    ).toEqual([]);
    expect(await countReads()).toBe(0);
  });

  it.each([
    ['supervisor', '/orders?search=rosa&scope=recent'],
    ['supervisor', '/reports'],
    ['courier', '/history?search=rosa'],
  ])("a %s's abandoned GET %s is cancelled in PostgreSQL", async (role, path) => {
    const { config, server, team, countBackends } = await startCompany();
    await openTransaction(config.DATABASE_URL, 'lock orders, visits');
    const abortController = new AbortController();
    const cancelQuery = vi.spyOn(server.pools.control.$client, 'query');
    const headers = { Authorization: `Bearer ${team[role].token}` };
    fetch(server.url + path, { headers, signal: abortController.signal }).catch(() => undefined);
    const countWaiting = () => countBackends("wait_event = 'relation'");
    await vi.waitUntil(countWaiting, WAIT_OPTIONS);

    abortController.abort();

    await vi.waitUntil(async () => !(await countWaiting()), WAIT_OPTIONS);
    expect(cancelQuery).toHaveBeenCalledWith('select pg_cancel_backend($1)', expect.anything());
  });

  it('write transactions left open in another database delay no event and repeat no row', async () => {
    const cluster = await startCluster();
    await migrateDatabase(cluster.url);
    const { server, team, createOrders } = await startCompany({ DATABASE_URL: cluster.url });
    const openForeignTransaction = () =>
      openTransaction(new URL('postgres', cluster.url).href, 'select pg_current_xact_id()');
    await openForeignTransaction();
    const orders = await createOrders(30);
    const reader = createFeedReader((await createApiKeyFixture(server)).api, { limit: 20 });
    const countDeliveryEvents = () =>
      reader
        .readAvailableEvents()
        .then(() => reader.events.filter(({ type }) => type === 'delivery').length);
    const { api } = team.courier;
    let { body: page } = await api.get('/orders/changes');
    async function deliverAndDownload(order) {
      await api.post('/deliveries', createDeliveryRequest(order));
      page = (await api.get(`/orders/changes?cursor=${page.nextCursor}`)).body;
      expect(page.items.map(({ id }) => id)).toEqual([order.id]);
    }

    for (const order of orders.slice(0, 20)) await deliverAndDownload(order);
    expect(await countDeliveryEvents()).toBe(20);

    // More than a cursor can list delay the feed, which still loses nothing.
    const transactions = await Promise.all(
      Array.from({ length: MAX_ACTIVE_XID_COUNT }, openForeignTransaction),
    );
    await deliverAndDownload(orders[20]);
    await countDeliveryEvents();
    for (const { commit } of transactions) await commit();
    expect(await countDeliveryEvents()).toBe(21);
  });

  it("one client behind the proxy cannot exhaust another's sign-in limit by default", async () => {
    const { server } = await startCompany({}, { SIGN_IN_RATE_LIMIT_PER_MINUTE: '1' });
    const statuses = [];

    for (const address of ['192.0.2.1', '192.0.2.2, 192.0.2.1', '192.0.2.2']) {
      const headers = { 'X-Forwarded-For': address };
      statuses.push((await createApiClient(server.url).post('/auth/session', {}, headers)).status);
    }

    expect(statuses).toEqual([400, 429, 400]);
  });
});
