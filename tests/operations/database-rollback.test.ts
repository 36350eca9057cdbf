import { join } from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { createBackup } from '../../server/src/backup/create-backup';
import { restoreBackup } from '../../server/src/backup/restore-backup';
import { migrateDatabase } from '../../server/src/database/migrate';
import { createFeedReader } from '../../server/src/integration/testing/feed-reader';
import { createApiClient } from '../../server/src/testing/api-client';
import { createApiKeyFixture, createTeamFixture } from '../../server/src/testing/fixtures';
import { createDeliveryRequest, createJpegFixture } from '../../server/src/testing/requests';
import { createInstallation, startCluster, startPhone } from './testing/installation';
import { createTemporaryDirectory, runCli, runProgram } from './testing/operator';

const WAIT_OPTIONS = { timeout: 60_000, interval: 100 };

async function startCompany() {
  const cluster = await startCluster();
  await migrateDatabase(cluster.url);
  const installation = await createInstallation('directory', { DATABASE_URL: cluster.url });
  const server = await installation.startServer({ LOG_LEVEL: 'silent' });
  const team = await createTeamFixture(server);
  const apiKey = await createApiKeyFixture(server);
  return {
    ...installation,
    cluster,
    server,
    team,
    apiKey,
    reader: createFeedReader(apiKey.api),
    createOrders: (length: number) => Promise.all(Array.from({ length }, () => team.createOrder())),
    readEpoch: async () => (await team.courier.api.get('/me')).body.databaseEpoch,
    deliverNewOrder: async () =>
      team.courier.api.post('/deliveries', createDeliveryRequest(await team.createOrder())),
  };
}

const waitForRowCount = ({ queryRows }, tableName: string, expectedRowCount: number) =>
  vi.waitFor(
    async () => expect(await queryRows(`select from ${tableName}`)).toHaveLength(expectedRowCount),
    WAIT_OPTIONS,
  );

const listEventIds = (events, expectedType: string) =>
  events.filter(({ type }) => type === expectedType).map(({ id }) => id);

/** Returns the address of the copy. */
async function copyToNewCluster(databaseUrl: string) {
  const dumpPath = join(await createTemporaryDirectory(), 'database.dump');
  const { url } = await startCluster();
  await runProgram(['pg_dump', '--format=custom', `--file=${dumpPath}`, databaseUrl], {});
  expect((await runProgram(['pg_restore', `--dbname=${url}`, dumpPath], {})).stderr).toBe('');
  return url;
}

const CONSUME_TRANSACTION_IDS =
  'do $$ begin for i in 1..5000 loop perform pg_current_xact_id(); commit; end loop; end $$';

describe('PostgreSQL returning to an earlier state under a running server', () => {
  it.each([
    ['a snapshot of the running cluster', {}],
    ['a copy of the stopped cluster', { isCold: true }],
    ['a promoted replica or point-in-time recovery', { isStandby: true }],
  ])('loses no acknowledged delivery and no event with %s', async (_, options) => {
    const company = await startCompany();
    const { cluster, server, team, reader } = company;
    const orders = await company.createOrders(20);
    const phone = await startPhone(server, team.courier.id);
    await cluster.createSnapshot(options);
    const earlierEpoch = await company.readEpoch();
    for (const { id } of orders) await phone.deliverOrder(id, { isSigned: true });
    await phone.waitUntilUploaded();
    await reader.readAvailableEvents();
    const earlierEvents = reader.events.splice(0);

    await cluster.restoreSnapshot(options);
    await phone.session.sync.syncNow();

    await waitForRowCount(company, 'evidence_files', 20);
    await reader.readAvailableEvents();
    expect(await company.readEpoch()).not.toBe(earlierEpoch);
    expect(await company.queryRows("select from orders where status = 'delivered'")).toHaveLength(
      20,
    );
    expect(listEventIds(reader.events, 'delivery').sort()).toEqual(
      listEventIds(earlierEvents, 'delivery').sort(),
    );
    const statusIds = listEventIds([...earlierEvents, ...reader.events], 'status_change');
    expect(new Set(statusIds).size).toBe(statusIds.length);
  });

  it('repeats the key and session commands that the rollback undid', async () => {
    const { cluster, config, server, team } = await startCompany();
    const createKeyClient = async (name: string) =>
      createApiClient(server.url, (await runCli(['create-api-key', name], config)).stdout.trim());
    const oldKeyClient = await createKeyClient('billing');
    await cluster.createSnapshot();
    await runCli(['revoke-api-key', 'billing'], config);
    const newKeyClient = await createKeyClient('billing');
    await runCli(['revoke-sessions', team.courier.id], config);

    await cluster.restoreSnapshot();

    const clients = [oldKeyClient, newKeyClient, team.courier.api, team.otherCourier.api];
    const responses = await Promise.all(clients.map(({ get }) => get('/orders')));
    expect(responses.map(({ status }) => status)).toEqual([401, 200, 401, 200]);
  });
});

describe('a restart of PostgreSQL that loses nothing', () => {
  it('keeps the epoch when it is clean, and repeats no event and ends no session after a crash', async () => {
    const { cluster, reader, readEpoch, deliverNewOrder } = await startCompany();
    const expectedEpoch = await readEpoch();
    for (let restartCount = 0; restartCount < 2; restartCount += 1) {
      await cluster.shutDown();
      await cluster.start();
      expect(await readEpoch()).toBe(expectedEpoch);
    }
    const responses = [await deliverNewOrder()];
    await reader.readAvailableEvents();
    responses.push(await deliverNewOrder());

    await cluster.crash();
    responses.push(await deliverNewOrder());

    await reader.readAvailableEvents();
    expect(listEventIds(reader.events, 'delivery')).toEqual(
      responses.map(({ body }) => `delivery:${body.id}`),
    );
  });
});

describe('a plain pg_dump and pg_restore into a new cluster', () => {
  it('keeps phones, the feed and backups up to date', async () => {
    const source = await startCompany();
    await source.queryRows(CONSUME_TRANSACTION_IDS);
    const orders = await source.createOrders(3);
    const phone = await startPhone(source.server, source.team.courier.id);
    await source.reader.readAvailableEvents();
    await createBackup(source);

    const DATABASE_URL = await copyToNewCluster(source.cluster.url);
    const target = await createInstallation('directory', { ...source.config, DATABASE_URL });
    const server = await target.startServer();

    expect((await createApiClient(server.url, source.team.courier.token).get('/me')).status).toBe(
      401,
    );
    await phone.signIn(server);
    const team = await createTeamFixture(server);
    const newOrder = await team.createOrder({ courierId: source.team.courier.id });
    const photos = [await createJpegFixture()];
    for (const { id } of orders) await phone.deliverOrder(id, { isSigned: true, photos });
    await waitForRowCount(target, 'evidence_files', 6);
    await phone.session.sync.syncNow();
    expect(phone.getOrder(newOrder.id)).toBeDefined();

    const reader = createFeedReader(
      createApiClient(server.url, source.apiKey.token),
      source.reader,
    );
    await reader.readAvailableEvents();
    expect(listEventIds(reader.events, 'delivery')).toHaveLength(3);

    await createBackup(target);
    expect(await restoreBackup(await target.createRestoreTarget())).toMatchObject({
      evidenceFileCount: 6,
      damagedEvidencePaths: [],
    });
  });

  it('is noticed from the transaction ids when no server had marked the database', async () => {
    const source = await startCompany();
    await source.queryRows(CONSUME_TRANSACTION_IDS);
    const { body: delivery } = await source.deliverNewOrder();
    const DATABASE_URL = await copyToNewCluster(source.cluster.url);
    const target = await createInstallation('directory', { DATABASE_URL });
    await target.queryRows('update instance_marker set location = null, server_started_at = null');

    const server = await target.startServer();

    const reader = createFeedReader(createApiClient(server.url, source.apiKey.token));
    await reader.readAvailableEvents();
    expect(listEventIds(reader.events, 'delivery')).toEqual([`delivery:${delivery.id}`]);
    expect(reader.events.at(-1).data.details).toEqual({ cause: 'dump_restored' });
  });
});
