import { randomBytes } from 'node:crypto';
import { buildOrderSearchText, type Polygon, type Role } from '@constancia/domain';
import { createApiKey, createSession } from '../auth/sessions';
import { getFirstRow } from '../database/client';
import { orders, statusHistory } from '../database/schema/orders';
import { customers, users, zones } from '../database/schema/organization';
import { getToday, type AppDependencies } from '../dependencies';
import { createApiClient } from './api-client';

export type FixtureServer = Pick<AppDependencies, 'database' | 'clock' | 'config'> & {
  url: string;
};

/** The default customer's position, at the centre of the default zone. */
export const CUSTOMER_POSITION = { lat: -12.085, lng: -77.035 };
export const ZONE_POLYGON: Polygon = [
  [-12.095, -77.045],
  [-12.095, -77.025],
  [-12.075, -77.025],
  [-12.075, -77.045],
];
export const TEST_DEVICE_ID = 'test-device';

export function generateTestId(prefix: string) {
  return `${prefix}_${randomBytes(8).toString('hex')}`;
}

export async function createZoneFixture(
  server: FixtureServer,
  values: Partial<typeof zones.$inferInsert> = {},
) {
  const defaults = {
    id: generateTestId('z'),
    name: 'Lince',
    polygon: ZONE_POLYGON,
    contractorId: 'contractor_1',
  };
  return getFirstRow(
    await server.database
      .insert(zones)
      .values({ ...defaults, ...values })
      .returning(),
  );
}

/** Creates a signed-in user with an API client. */
export async function createUserFixture(
  server: FixtureServer,
  role: Role,
  values: Partial<typeof users.$inferInsert> = {},
) {
  const name = role === 'courier' ? 'Ana Quispe' : 'Sofía Vargas';
  const defaults = { id: generateTestId('u'), name, role, dailyGoal: 20 };
  const user = getFirstRow(
    await server.database
      .insert(users)
      .values({ ...defaults, ...values })
      .returning(),
  );
  return { ...user, ...(await createSessionFixture(server, user.id)) };
}
export type UserFixture = Awaited<ReturnType<typeof createUserFixture>>;

export async function createSessionFixture(server: FixtureServer, userId: string) {
  const session = { userId, deviceId: TEST_DEVICE_ID, now: server.clock.now() };
  const { token } = await createSession(server.database, session);
  return { token, api: createApiClient(server.url, token) };
}

export async function createApiKeyFixture(server: FixtureServer) {
  const token = await createApiKey(server.database, generateTestId('key'), server.clock.now());
  return { token, api: createApiClient(server.url, token) };
}

export type OrderFixtureValues = Partial<typeof orders.$inferInsert> & {
  customer?: Partial<typeof customers.$inferInsert>;
};

export async function createOrderFixture(
  server: FixtureServer,
  {
    customer: customerValues,
    ...values
  }: OrderFixtureValues & { zoneId: string; courierId: string },
) {
  const { database } = server;
  const now = server.clock.now().toISOString();
  const customer = {
    id: generateTestId('c'),
    name: 'Rosa Huamán Torres',
    address: 'Av. Arequipa 2450, Dpto. 302',
    zoneId: values.zoneId,
    ...CUSTOMER_POSITION,
    ...customerValues,
  };
  const serialNumber = randomBytes(5).toString('hex').toUpperCase();
  const receiptNumber = values.receiptNumber ?? `S001-${serialNumber}`;
  await database.insert(customers).values(customer);
  const defaults = {
    id: generateTestId('o'),
    receiptNumber,
    qrValue: `GN${serialNumber}`,
    customerId: customer.id,
    dueDate: getToday(server),
    searchText: buildOrderSearchText(receiptNumber, customer),
    statusChangedAt: now,
    // Tests record visits of earlier days, which must not predate the order.
    createdAt: '2020-01-01T00:00:00.000Z',
    updatedAt: now,
  };
  const order = getFirstRow(
    await database
      .insert(orders)
      .values({ ...defaults, ...values })
      .returning(),
  );
  await database
    .insert(statusHistory)
    .values({ orderId: order.id, event: 'assigned', status: 'pending', occurredAt: now });
  return { ...order, customer };
}
export type OrderFixture = Awaited<ReturnType<typeof createOrderFixture>>;

/** Creates a zone of its own with two couriers and a supervisor, so that tests can share a database. */
export async function createTeamFixture(server: FixtureServer) {
  const zone = await createZoneFixture(server);
  const zoneIds = [zone.id];
  const [courier, otherCourier, supervisor] = await Promise.all([
    createUserFixture(server, 'courier', { zoneIds }),
    createUserFixture(server, 'courier', { zoneIds, name: 'Luis Mendoza' }),
    createUserFixture(server, 'supervisor', { zoneIds }),
  ]);
  const createOrder = (values: OrderFixtureValues = {}) =>
    createOrderFixture(server, { zoneId: zone.id, courierId: courier.id, ...values });
  return { zone, courier, otherCourier, supervisor, createOrder };
}
export type TeamFixture = Awaited<ReturnType<typeof createTeamFixture>>;
