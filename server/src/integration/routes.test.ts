import { MAX_BATCH_ITEM_COUNT } from '@constancia/domain';
import { describe, expect, it } from 'vitest';
import { createSessionFixture, generateTestId, ZONE_POLYGON } from '../testing/fixtures';
import { setUpIntegrationSuite } from './testing/integration-suite';

const { server, team, api, queryRows, putItems, storeCustomer, readOrder } =
  setUpIntegrationSuite();

const readChangeXid = async ({ id }) =>
  BigInt((await queryRows('select change_xid from orders where id = $1', [id]))[0].change_xid);

describe('every batch route', () => {
  it.each(['zones', 'users', 'customers', 'orders'])('%s refuses a bad request', async (name) => {
    const path = `/integration/${name}`;

    expect((await team.supervisor.api.put(path, { items: [] })).status).toBe(403);
    expect((await api.put(path, [])).body.code).toBe('validation_failed');
    expect((await putItems(name, Array(MAX_BATCH_ITEM_COUNT + 1).fill({}))).status).toBe(400);
    expect((await putItems(name, [null, { polygon: Array(200_000).fill(1) }])).body).toMatchObject({
      errors: [{ field: 'item' }, { field: 'polygon' }],
    });
    expect((await putItems(name, [])).body.createdCount).toBe(0);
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
      polygons.map((polygon) => ({ ...team.zone, polygon })),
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

    expect((await putItems('zones', [team.zone])).body.unchangedCount).toBe(1);
    await putItems('zones', [{ ...team.zone, name: 'Lince Norte' }]);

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
      await putItems('users', [{ ...team.courier, ...change }]);
      await putItems('users', [team.courier]);

      expect((await team.courier.api.get('/me')).status).toBe(401);
      expect((await team.otherCourier.api.get('/me')).status).toBe(200);
    },
  );

  it('names an unknown zone', async () => {
    const { body } = await putItems('users', [{ ...team.courier, zoneIds: [team.zone.id, 'z9'] }]);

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
});
