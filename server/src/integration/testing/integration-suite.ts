import { beforeAll } from 'vitest';
import type { ApiClient } from '../../testing/api-client';
import { createApiKeyFixture, CUSTOMER_POSITION, generateTestId } from '../../testing/fixtures';
import { setUpServerSuite } from '../../testing/suite-server';

/** Adds an API key and builders of batch items to the server suite. */
export function setUpIntegrationSuite() {
  const suite = setUpServerSuite();
  const { server, team } = suite;
  const api = {} as ApiClient;
  beforeAll(async () => void Object.assign(api, (await createApiKeyFixture(server)).api));

  const putItems = (resourceName: string, items: unknown[]) =>
    api.put(`/integration/${resourceName}`, { items });

  async function storeCustomer() {
    const customer = {
      id: generateTestId('c'),
      name: 'Rosa Muñoz',
      address: 'Jr. Risso 120',
      zoneId: team.zone.id,
      ...CUSTOMER_POSITION,
    };
    await putItems('customers', [customer]);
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

  return { ...suite, api, putItems, storeCustomer, createOrderItem, readOrder };
}
