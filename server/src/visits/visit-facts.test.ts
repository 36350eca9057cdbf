import { describe, expect, it } from 'vitest';
import { setUpIntegrationSuite } from '../integration/testing/integration-suite';
import { CUSTOMER_POSITION, ZONE_POLYGON } from '../testing/fixtures';
import { SUITE_TIME } from '../testing/suite-server';
import { bindVisitActions } from '../testing/visit-actions';

const { server, team, putItems, storeCustomer, createOrderItem } = setUpIntegrationSuite();
const { deliverOrder, reportIncident, reopenOrder, readOrder, readReviewItem, getBody } =
  bindVisitActions(team);

const getTime = (minutes: number) =>
  new Date(Date.parse(SUITE_TIME) + minutes * 60_000).toISOString();

async function importItems(resourceName: string, item: object) {
  const { status, body } = await putItems(resourceName, [item]);
  expect(status, body.detail).toBe(200);
}

async function importOrder() {
  const customer = await storeCustomer();
  const item = createOrderItem(customer);
  await importItems('orders', item);
  const expectedSnapshot = {
    receiptNumber: item.receiptNumber,
    customerId: customer.id,
    customerName: 'Rosa Muñoz',
    accountNumber: null,
    address: 'Jr. Risso 120',
    ...CUSTOMER_POSITION,
    dueDate: '2027-01-07',
    highValue: false,
    zoneId: team.zone.id,
    zoneName: 'Lince',
    contractorId: 'contractor_1',
    courierName: 'Ana Quispe',
    isReconstructed: false,
  };
  return { customer, item, order: await readOrder(item), expectedSnapshot };
}

async function changeEveryFact({ customer, item }) {
  const newHolder = { name: 'Julio Paz', address: 'Av. Brasil 9', accountNumber: '7', lat: -12.09 };
  await importItems('customers', { ...customer, ...newHolder });
  await importItems('orders', {
    ...item,
    receiptNumber: `R-${item.id}`,
    dueDate: '2027-01-01',
    highValue: true,
    requiredProof: ['signature'],
  });
  const zone = { id: team.zone.id, name: 'Lince Sur', contractorId: 'contractor_2' };
  await importItems('zones', { ...zone, polygon: ZONE_POLYGON });
  await importItems('users', { id: team.courier.id, role: 'courier', name: 'Ana Quispe de Paz' });
}

describe("a visit's snapshot", () => {
  it('stays in Review and History after imports change every fact', async () => {
    const imported = await importOrder();
    const visit = await deliverOrder(imported.order);

    await changeEveryFact(imported);

    const { expectedSnapshot } = imported;
    const item = await readReviewItem(visit);
    expect([item.snapshot, item.courierName]).toEqual([expectedSnapshot, 'Ana Quispe']);
    const { receiptNumber, customerName, address, zoneName } = expectedSnapshot;
    expect((await getBody('/history', team.courier)).items).toMatchObject([
      { receiptNumber, customerName, address, zoneName },
    ]);
  });

  it('holds the facts at the scan when the upload follows the imports', async () => {
    const imported = await importOrder();
    server.setTime(getTime(20));
    await changeEveryFact(imported);

    const visit = await deliverOrder(imported.order, { capturedAt: getTime(10) });

    expect(visit).toMatchObject({ distanceM: 0, onTime: true, reviewReasons: [] });
    expect((await readReviewItem(visit)).snapshot).toEqual(imported.expectedSnapshot);
  });

  it('takes the values in force between two changes, and the customer of that time', async () => {
    const { customer, item, order } = await importOrder();
    for (const minutes of [10, 30, 40]) {
      server.setTime(getTime(minutes));
      await importItems('customers', { ...customer, name: `Holder ${minutes}` });
    }
    await importItems('orders', { ...item, customerId: (await storeCustomer()).id });

    const incident = await reportIncident(order, { createdAt: getTime(20) });

    expect((await readReviewItem(incident)).snapshot).toMatchObject({
      customerId: customer.id,
      customerName: 'Holder 10',
    });
  });

  it('never names a holder from before the order existed', async () => {
    const customer = await storeCustomer();
    await importItems('customers', { ...customer, name: 'Julio Paz' });
    server.setTime(getTime(10));
    const item = createOrderItem(customer);
    await importItems('orders', item);

    const visit = await deliverOrder(await readOrder(item), { capturedAt: '2010-01-01T12:00:00Z' });

    expect((await readReviewItem(visit)).snapshot.customerName).toBe('Julio Paz');
  });

  it("has a closed order's own customer data, and the new data after a reopening", async () => {
    const { customer, order } = await importOrder();
    await reportIncident(order);
    server.setTime(getTime(10));
    await importItems('customers', { ...customer, name: 'Julio Paz' });
    server.setTime(getTime(20));

    const visit = await deliverOrder({ ...order, version: 2 }, { capturedAt: getTime(20) });

    expect((await readReviewItem(visit)).snapshot.customerName).toBe('Rosa Muñoz');
    expect((await reopenOrder(order)).customer.name).toBe('Julio Paz');
    expect((await getBody('/orders?search=julio')).items).toMatchObject([{ id: order.id }]);
  });
});

describe("a zone's area", () => {
  it('is read again after the zone changes', async () => {
    const deliverNewOrder = async () => deliverOrder(await team.createOrder());
    expect((await deliverNewOrder()).reviewReasons).toEqual([]);
    const { id, name, contractorId } = team.zone;
    const polygon = ZONE_POLYGON.map(([lat, lng]) => [lat + 0.015, lng]);

    await importItems('zones', { id, name, contractorId, polygon });

    expect((await deliverNewOrder()).reviewReasons).toEqual(['outside_zone_polygon']);
  });
});
