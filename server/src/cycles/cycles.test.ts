import { buffer } from 'node:stream/consumers';
import { billSchema, cycleReportSchema, ORDER_RESULTS } from '@constancia/domain';
import { and, eq } from 'drizzle-orm';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { orders } from '../database/schema/orders';
import { listAllPages, setUpIntegrationSuite } from '../integration/testing/integration-suite';
import { createTeamFixture, generateTestId } from '../testing/fixtures';
import {
  createDeliveryRequest,
  createIncidentRequest,
  decideReview,
  reassignOrder,
} from '../testing/requests';
import { ORDER_CONTRACTOR_ID } from './bill-query';
import { generateCycleCsv } from './cycle-csv';

const {
  server,
  team,
  api,
  queryRows,
  putItems,
  createZoneItem,
  createOrderItem,
  storeCustomer,
  storeOrder,
} = setUpIntegrationSuite();

async function readCsvRows(cycle: string, query = '') {
  const { body } = await api.get(`/reports/cycles/${cycle}/orders.csv${query}`);
  return Papa.parse(body.toString(), { header: true, skipEmptyLines: true }).data;
}

async function deliverOrder(orderValues, deliveryValues = {}) {
  const stored = await storeOrder(orderValues);
  const delivery = createDeliveryRequest(stored.order, deliveryValues);
  await team.courier.api.post('/deliveries', delivery);
  return { ...stored, delivery };
}

describe("a cycle's results", () => {
  it('give each order one result, alike in the report, the list and the CSV', async () => {
    const cycle = generateTestId('cycle');
    const orderByResult = {
      delivered_on_time: await deliverOrder({ cycle }),
      delivered_late: await deliverOrder({ cycle, dueDate: '2027-01-06' }),
      in_review: await deliverOrder({ cycle }, { locationMocked: true }),
      proof_rejected: await deliverOrder({ cycle }, { locationMocked: true }),
      not_delivered: await storeOrder({ cycle }),
      open: await storeOrder({ cycle }),
      cancelled: await storeOrder({ cycle, cancelled: true }),
    };
    await decideReview(
      team.supervisor,
      orderByResult.proof_rejected.delivery.id,
      'rejected',
      'Simulated',
    );
    await team.courier.api.post(
      '/incidents',
      createIncidentRequest(orderByResult.not_delivered.order),
    );

    const totals = { total: 7, ...Object.fromEntries(ORDER_RESULTS.map((result) => [result, 1])) };
    expect(cycleReportSchema.parse((await api.get(`/reports/cycles/${cycle}`)).body)).toEqual({
      cycle,
      firstDueDate: '2027-01-06',
      lastDueDate: '2027-01-07',
      totals,
      contractors: [{ id: 'contractor_1', name: 'contractor_1', totals }],
      zones: [{ id: team.zone.id, name: team.zone.name, totals }],
      couriers: [{ id: team.courier.id, name: team.courier.name, totals }],
    });
    for (const [result, { item }] of Object.entries(orderByResult)) {
      const expected = [
        { orderId: item.id, result, customerName: 'Rosa Muñoz', dueDate: item.dueDate },
      ];
      const bills = await listAllPages(
        team.supervisor.api,
        `/reports/cycles/${cycle}/orders?result=${result}`,
      );
      expect(billSchema.array().parse(bills)).toMatchObject(expected);
      expect(await readCsvRows(cycle, `?result=${result}`)).toMatchObject(expected);
    }
  });

  it('stay with the contractor of the visit or the cancellation, while open orders move', async () => {
    const cycle = generateTestId('cycle');
    await deliverOrder({ cycle });
    await storeOrder({ cycle, cancelled: true });
    await storeOrder({ cycle });
    server.setTime('2027-01-07T16:00:00Z');

    await putItems('zones', [createZoneItem({ contractorId: 'contractor_2' })]);

    expect((await api.get(`/reports/cycles/${cycle}`)).body.contractors).toMatchObject([
      { id: 'contractor_1', totals: { total: 2, delivered_on_time: 1, cancelled: 1 } },
      { id: 'contractor_2', totals: { total: 1, open: 1 } },
    ]);
    expect(
      await server.database
        .select({ status: orders.status })
        .from(orders)
        .where(and(eq(orders.cycle, cycle), eq(ORDER_CONTRACTOR_ID, 'contractor_2'))),
    ).toEqual([{ status: 'pending' }]);
    expect(await readCsvRows(cycle, '?contractor=contractor_2')).toMatchObject([
      { result: 'open' },
    ]);
  });

  it('list a delivery that arrived after a reassignment under its own courier', async () => {
    const cycle = generateTestId('cycle');
    const { order } = await storeOrder({ cycle });
    const delivery = createDeliveryRequest(order);
    await reassignOrder(team.supervisor, order.id, team.otherCourier.id);
    await team.courier.api.post('/deliveries', delivery);
    const query = `?courier=${team.courier.id}`;

    expect(await readCsvRows(cycle, query)).toMatchObject([
      { result: 'in_review', visitId: delivery.id },
    ]);
    await decideReview(team.supervisor, delivery.id, 'accepted');
    expect(await readCsvRows(cycle, query)).toMatchObject([{ result: 'delivered_on_time' }]);
  });

  it("cover only the caller's zones, and refuse an unknown cycle", async () => {
    const otherTeam = await createTeamFixture(server);
    const cycles = ['2026-11', '2026-12', '2027-01'];
    for (const cycle of cycles) await team.createOrder({ cycle });
    for (const cycle of ['2027-01', '2027-02']) await otherTeam.createOrder({ cycle });
    const { get } = team.supervisor.api;

    expect(await listAllPages(team.supervisor.api, '/reports/cycles')).toEqual(
      cycles.toReversed().map((id) => ({ id })),
    );
    expect((await get('/reports/cycles/2027-01')).body.totals.total).toBe(1);
    expect((await api.get('/reports/cycles/2027-01')).body.totals.total).toBe(2);
    expect((await get('/reports/cycles/2027-02')).status).toBe(404);
    expect((await api.get('/reports/cycles/2027-13/orders.csv')).status).toBe(404);
  });
});

describe("a cycle's CSV", () => {
  it('has each order once across pages, neutralizes formulae and is audited', async () => {
    const cycle = generateTestId('cycle');
    const customer = await storeCustomer({ name: '=1+1', address: 'Mz. "E",\nLt. 2' });
    const items = Array.from({ length: 2001 }, (_, index) =>
      createOrderItem(customer, { cycle, receiptNumber: `00${index % 7}` }),
    );
    await putItems('orders', items);

    const rows = await readCsvRows(cycle);

    expect(rows.map(({ orderId }) => orderId).sort()).toEqual(items.map(({ id }) => id).sort());
    expect(rows[0]).toMatchObject({
      receiptNumber: '000',
      customerName: "'=1+1",
      address: customer.address,
    });
    expect(
      await queryRows('select action from audit_entries where entity_id = $1', [cycle]),
    ).toEqual([{ action: 'cycle.exported' }]);
  });

  it('fails when a load moves an order between its pages', async () => {
    const cycle = generateTestId('cycle');
    const { item } = await storeOrder({ cycle });
    const chunks = generateCycleCsv(server.database, cycle, eq(orders.cycle, cycle));
    await chunks.next();

    await putItems('orders', [{ ...item, receiptNumber: 'A-1' }]);

    await expect(buffer(chunks)).rejects.toThrow('during its export');
  });
});

describe('GET /reports/bills', () => {
  it('lists 12 months of bills by account number or customer id, newest first', async () => {
    const accountNumber = generateTestId('account');
    const { item, customer } = await deliverOrder({});
    await putItems('customers', [{ ...customer, accountNumber, name: 'Julia Ortiz' }]);
    await putItems(
      'orders',
      ['2026-01-06', '2026-01-07'].map((dueDate) => createOrderItem(customer, { dueDate })),
    );

    for (const identifier of [accountNumber, customer.id]) {
      expect(
        (await team.supervisor.api.get(`/reports/bills?customer=${identifier}`)).body.items,
      ).toMatchObject([
        {
          name: 'Julia Ortiz',
          accountNumber,
          bills: [
            { orderId: item.id, result: 'delivered_on_time', customerName: customer.name },
            { dueDate: '2026-01-07', result: 'open', customerName: 'Julia Ortiz' },
          ],
        },
      ]);
    }
    expect((await api.get('/reports/bills?customer=Julia')).body.items).toEqual([]);
  });
});
