import { beforeAll, expect } from 'vitest';
import type { ApiClient } from '../../testing/api-client';
import { createApiKeyFixture, CUSTOMER_POSITION, generateTestId } from '../../testing/fixtures';
import { setUpServerSuite } from '../../testing/suite-server';

/** Adds an API key and builders of batch items to the server suite. */
export function setUpIntegrationSuite(environment?: Record<string, string>) {
  const suite = setUpServerSuite(environment);
  const { server, team } = suite;
  const api = {} as ApiClient;
  beforeAll(async () => void Object.assign(api, (await createApiKeyFixture(server)).api));

  const putItems = (resourceName: string, items: unknown[]) =>
    api.put(`/integration/${resourceName}`, { items });

  const createCustomerItem = (values = {}) => ({
    id: generateTestId('c'),
    name: 'Rosa Muñoz',
    address: 'Jr. Risso 120',
    zoneId: team.zone.id,
    ...CUSTOMER_POSITION,
    ...values,
  });

  /** The item of the test's own zone. */
  function createZoneItem(values = {}) {
    const { id, name, polygon, contractorId } = team.zone;
    return { id, name, polygon, contractorId, ...values };
  }

  async function storeCustomer(values = {}) {
    const customer = createCustomerItem(values);
    expect((await putItems('customers', [customer])).body.createdCount).toBe(1);
    return customer;
  }

  function createOrderItem(customer: { id: string }, values = {}) {
    const id = generateTestId('o');
    return {
      id,
      receiptNumber: `S001-${id}`,
      qrValue: `GN${id}`,
      customerId: customer.id,
      courierId: team.courier.id,
      dueDate: '2027-01-07',
      ...values,
    };
  }

  const readOrder = async ({ id }: { id: string }) => (await api.get(`/orders/${id}`)).body;

  async function storeOrder(values = {}) {
    const customer = await storeCustomer();
    const item = createOrderItem(customer, values);
    expect((await putItems('orders', [item])).body.createdCount).toBe(1);
    return { item, customer, order: await readOrder(item) };
  }

  return {
    ...suite,
    api,
    putItems,
    createZoneItem,
    createCustomerItem,
    storeCustomer,
    createOrderItem,
    storeOrder,
    readOrder,
  };
}

export const createUserItem = ({ id, name, role }, values = {}) => ({ id, name, role, ...values });

export const listNotificationContents = async (user: { api: ApiClient }) =>
  (await user.api.get('/notifications')).body.items.map(({ content }) => content);

export async function listAllPages(api: ApiClient, path: string, limit = 2) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const separator = path.includes('?') ? '&' : '?';
    const { body } = await api.get(
      `${path}${separator}limit=${limit}${cursor && `&cursor=${cursor}`}`,
    );
    items.push(...body.items);
    cursor = body.nextCursor;
  }
  return items;
}
