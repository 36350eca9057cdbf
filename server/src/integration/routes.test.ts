import { MAX_BATCH_ITEM_COUNT } from '@constancia/domain';
import { describe, expect, it } from 'vitest';
import {
  createApiKeyFixture,
  createSessionFixture,
  CUSTOMER_POSITION,
  generateTestId,
  ZONE_POLYGON,
} from '../testing/fixtures';
import { createDeliveryRequest, createStatusRequest } from '../testing/requests';
import { createFeedReader } from './testing/feed-reader';
import { createUserItem, listAllPages, setUpIntegrationSuite } from './testing/integration-suite';

const {
  server,
  team,
  api,
  queryRows,
  putItems,
  createZoneItem,
  createCustomerItem,
  createOrderItem,
  storeCustomer,
  storeOrder,
  readOrder,
} = setUpIntegrationSuite();

const readChangeXid = async ({ id }) =>
  BigInt((await queryRows('select change_xid from orders where id = $1', [id]))[0].change_xid);

describe('every batch route', () => {
  it.each(['zones', 'users', 'customers', 'orders'])('%s refuses a bad request', async (name) => {
    const path = `/integration/${name}`;

    expect((await team.supervisor.api.put(path, { items: [] })).status).toBe(403);
    expect((await api.put(path, [])).body.code).toBe('validation_failed');
    expect((await putItems(name, Array(MAX_BATCH_ITEM_COUNT + 1).fill({}))).status).toBe(400);
    const { errors } = (await putItems(name, [null, { polygon: Array(200_000).fill(1) }])).body;
    expect(errors.slice(0, 2)).toMatchObject([{ field: 'item' }, { field: 'polygon' }]);
    expect((await putItems(name, [])).body.createdCount).toBe(0);
  });

  it('refuses bytes that are not UTF-8, and accepts a byte order mark', async () => {
    const { token } = await createApiKeyFixture(server);
    const text = JSON.stringify({ items: [createCustomerItem()] });
    const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
    const sendBytes = async (body) =>
      (await fetch(`${server.url}/integration/customers`, { method: 'PUT', headers, body })).json();

    expect(await sendBytes(Buffer.from(text, 'latin1'))).toMatchObject({
      status: 400,
      detail: expect.stringContaining('UTF-8'),
    });
    expect(await sendBytes(Buffer.from(`\uFEFF${text}`))).toMatchObject({ createdCount: 1 });
  });

  it('names an unknown field of an item or of the body, and an unknown parameter', async () => {
    const item = createCustomerItem({ lat: undefined, lng: undefined, latitude: -12.08 });

    expect((await putItems('customers', [item])).body).toMatchObject({
      status: 422,
      errors: [{ index: 0, field: 'latitude', cause: 'Unknown field' }],
    });
    expect(
      (await api.put('/integration/customers', { items: [], dryRun: true })).body,
    ).toMatchObject({ status: 422, errors: [{ field: 'dryRun' }] });
    expect((await putItems('customers?dryrun=true', [])).body).toMatchObject({
      status: 400,
      detail: expect.stringContaining('dryrun'),
    });
  });

  it('accepts, unchanged, each record that the API returns', async () => {
    const { order, customer } = await storeOrder();
    const expectedIds = { zones: team.zone.id, users: team.courier.id, customers: customer.id };

    for (const [name, expectedId] of Object.entries(expectedIds)) {
      const items = await listAllPages(api, `/integration/${name}`);
      expect(items.map(({ id }) => id)).toContain(expectedId);
      expect(items).toHaveLength((await queryRows(`select from ${name}`)).length);
      expect((await putItems(name, items)).body.unchangedCount).toBe(items.length);
    }
    expect((await putItems('orders', [order])).body.unchangedCount).toBe(1);
  });

  it('answers a dry run as it answers the load, and stores nothing', async () => {
    const customer = createCustomerItem({ lat: 0, lng: 0 });
    const batches = {
      zones: [createZoneItem({ id: generateTestId('z') })],
      users: [createUserItem(team.otherCourier, { active: false })],
      customers: [customer],
      orders: [createOrderItem(customer)],
    };
    const countRows = () =>
      queryRows('select count(*) from audit_entries union all select count(*) from notifications');

    for (const [name, items] of Object.entries(batches)) {
      const rowCounts = await countRows();
      const { body } = await putItems(`${name}?dryRun=true`, items);
      expect(await countRows()).toEqual(rowCounts);
      expect(body.unchangedCount).toBe(0);
      expect((await putItems(name, items)).body).toEqual(body);
    }
  });
});

describe('PUT /integration/zones', () => {
  it('refuses a polygon that crosses itself or is too short', async () => {
    const polygons = [
      [0, 2, 1, 3],
      [0, 1],
    ].map((indexes) => indexes.map((index) => ZONE_POLYGON[index]));

    const { body } = await putItems(
      'zones',
      polygons.map((polygon) => createZoneItem({ polygon })),
    );

    expect(body.errors).toMatchObject([
      { index: 0, field: 'polygon', cause: expect.stringContaining('crosses') },
      { index: 1, field: 'polygon' },
    ]);
  });

  it('names the first invalid point of each long polygon', async () => {
    const items = [0, 4321].map((validPointCount) => ({
      id: generateTestId('z'),
      name: 'Zone',
      polygon: Array(5000).fill([0, 999]).fill([0, 0], 0, validPointCount),
    }));
    expect((await putItems('zones', items)).body.errors).toMatchObject([
      { index: 0, field: 'polygon.0.1' },
      { index: 1, field: 'polygon.4321.1' },
    ]);
  });

  it('sends a new name to phones with the orders that they hold, and with no older one', async () => {
    const openOrder = await team.createOrder();
    const oldOrder = await team.createOrder({
      status: 'delivered',
      statusChangedAt: '2026-11-01T00:00:00Z',
    });

    expect((await putItems('zones', [createZoneItem()])).body.unchangedCount).toBe(1);
    await putItems('zones', [createZoneItem({ name: 'Lince Norte' })]);

    expect((await readOrder(openOrder)).zoneName).toBe('Lince Norte');
    expect(await readChangeXid(openOrder)).toBeGreaterThan(BigInt(openOrder.changeXid));
    expect(await readChangeXid(oldOrder)).toBe(BigInt(oldOrder.changeXid));
  });
});

describe('PUT /integration/users', () => {
  it('keeps the preferences that a user chose in the app', async () => {
    const user = { id: generateTestId('u'), name: 'Eva', role: 'courier', language: 'es' };
    await putItems('users', [user, { ...user, id: generateTestId('u'), zoneIds: [team.zone.id] }]);
    const { api: userApi } = await createSessionFixture(server, user.id);
    await userApi.sendRequest('PATCH', '/me', { language: 'en' });

    await putItems('users', [{ ...user, dailyGoal: 45 }]);

    expect((await userApi.get('/me')).body).toMatchObject({
      language: 'en',
      dailyGoal: 45,
      zoneIds: [],
    });
  });

  it.each([{ active: false }, { role: 'supervisor' }])(
    'ends sessions for good on %o',
    async (change) => {
      await putItems('users', [createUserItem(team.courier, change)]);
      await putItems('users', [createUserItem(team.courier, { active: true })]);

      expect((await team.courier.api.get('/me')).status).toBe(401);
      expect((await team.otherCourier.api.get('/me')).status).toBe(200);
    },
  );

  it("sets a supervisor's contractor and read-only access, and keeps them when omitted", async () => {
    const access = { contractorId: 'reparto-sur', readOnly: true };

    await putItems('users', [createUserItem(team.supervisor, access)]);
    await putItems('users', [createUserItem(team.supervisor, { dailyGoal: 1 })]);

    expect((await team.supervisor.api.get('/me')).body).toMatchObject(access);
  });

  it('names an unknown zone', async () => {
    const { body } = await putItems('users', [
      createUserItem(team.courier, { zoneIds: [team.zone.id, 'z9'] }),
    ]);

    expect(body.errors).toEqual([{ index: 0, field: 'zoneIds', cause: 'Unknown zone with id=z9' }]);
  });
});

describe('PUT /integration/customers', () => {
  it('carries a correction to the phone and to search, without a new version', async () => {
    const order = await team.createOrder();

    await putItems('customers', [{ ...order.customer, name: 'Inés "Ñusta" O\'Brien\\' }]);

    expect((await team.courier.api.get('/orders?search=nusta')).body.items).toMatchObject([
      { version: order.version, customer: { name: 'Inés "Ñusta" O\'Brien\\' } },
    ]);
    expect(await readChangeXid(order)).toBeGreaterThan(BigInt(order.changeXid));
  });

  it('audits each write with the key and the previous values', async () => {
    const customer = await storeCustomer();
    const { id, lat, lng } = customer;

    expect((await putItems('customers', [{ ...customer, lat: null }])).status).toBe(422);
    await putItems('customers', [{ ...customer, lat: null, lng: null }]);

    const apiKeyName = expect.stringMatching(/^key_/);
    expect(
      await queryRows(
        'select action, details from audit_entries where entity_id = $1 order by id',
        [id],
      ),
    ).toEqual([
      { action: 'customer.created', details: { apiKeyName } },
      {
        action: 'customer.updated',
        details: { apiKeyName, changes: { lat: null, lng: null }, previous: { lat, lng } },
      },
    ]);
  });

  it('copies no name, address or access note into the audit log', async () => {
    const { item, customer } = await storeOrder();

    await putItems('customers', [
      { ...customer, name: 'Pedro Zevallos', address: 'Jr. Otro 9', accessNote: 'Reja verde' },
    ]);
    await putItems('orders', [{ ...item, receiptNumber: 'S002-1' }]);

    const entries = await queryRows('select details from audit_entries where entity_id = any($1)', [
      [customer.id, item.id],
    ]);
    expect(entries).toHaveLength(4);
    expect(JSON.stringify(entries)).not.toMatch(/zevallos|otro|reja|rosa|risso/i);
    expect((await readOrder(item)).customer.accessNote).toBe('Reja verde');
  });

  it('leaves a closed order its customer, and off the phones, until it is reopened', async () => {
    const { item, order, customer } = await storeOrder();
    await team.courier.api.post('/deliveries', createDeliveryRequest(order));
    const changeXid = await readChangeXid(item);

    for (const name of ['Pedro Zevallos', 'Julia Ortiz'])
      await putItems('customers', [{ ...customer, name }]);

    const delivered = await readOrder(item);
    expect(delivered.customer).toEqual(order.customer);
    expect(await readChangeXid(item)).toBe(changeXid);
    await team.supervisor.api.post(
      `/orders/${item.id}/status`,
      createStatusRequest(delivered, 'pending'),
    );
    expect((await team.courier.api.get('/orders?search=ortiz')).body.items).toMatchObject([
      { customer: { name: 'Julia Ortiz' } },
    ]);
  });

  it.each([
    [[{}], true],
    [[{ name: 'Pedro Zevallos' }], true],
    [[{ lat: 0, lng: 0 }, {}], true],
    [[{ address: 'JR.\u00a0RISSO  120' }], true],
    [[{ address: 'Jr. Otro 9' }], false],
    [[{ lat: -12.08 }], false],
    [[{ lat: null, lng: null }, { lat: -12.08 }], false],
  ])('with the changes %j leaves isPositionVerified=%s', async (changes, isPositionVerified) => {
    const { item, order, customer } = await storeOrder();
    const nextItem = createOrderItem(customer);
    const delivery = createDeliveryRequest(order, { lat: CUSTOMER_POSITION.lat - 0.005 });
    await putItems('orders', [nextItem]);
    await team.courier.api.post('/deliveries', delivery);
    const decision = {
      id: item.id,
      visitId: delivery.id,
      decision: 'accepted',
      updateCustomerPosition: true,
    };
    await team.supervisor.api.post('/reviews', decision);

    for (const change of changes) await putItems('customers', [{ ...customer, ...change }]);

    const reader = createFeedReader(api);
    await reader.readAvailableEvents();
    const actions = reader.events
      .filter(({ type, data }) => type === 'customer_position' && data.entityId === customer.id)
      .map(({ data }) => data.action);
    expect((await readOrder(nextItem)).customer).toMatchObject({ isPositionVerified });
    expect(actions).toEqual([
      'customer.position_verified',
      ...(isPositionVerified ? [] : ['customer.position_cleared']),
    ]);
  });
});
