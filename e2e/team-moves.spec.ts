import { createUserFixture } from '../server/src/testing/fixtures';
import { createDeliveryRequest, reassignOrder } from '../server/src/testing/requests';
import { expect, test } from './testing/fixtures';
import { createSupervisor } from './testing/supervisor-fixtures';
import {
  chooseOption,
  confirmDialog,
  getButton,
  getVisibleText,
  holdRequests,
  openOrder,
  openTab,
  reassignOpenOrder,
} from './testing/supervisor-steps';

const createThirdCourier = (server, team) =>
  createUserFixture(server, 'courier', { name: 'Carla Rojas', zoneIds: [team.zone.id] });

async function listRouteIds(server, courier) {
  const statement = 'select id from orders where courier_id = $1 order by route_sequence';
  return (await server.queryRows(statement, [courier.id])).map(({ id }) => id);
}

test('600 open orders move to two couriers in at most 8 taps from Team', async ({
  team,
  server,
  openPhone,
}) => {
  const thirdCourier = await createThirdCourier(server, team);
  const orderIds = (await team.createOrders(600)).map(({ id }) => id);
  const { page } = await openPhone(team.supervisor);
  const writePaths: string[] = [];
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (request.method() === 'POST' && pathname.startsWith('/orders')) writePaths.push(pathname);
  });
  await openTab(page, 'Team');
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    document.addEventListener('pointerdown', () => counter.count++, true);
    return counter;
  });

  await getButton(page, /^Ana Quispe/).click();
  await getButton(page, 'Move orders').click();
  await page.getByRole('checkbox', { name: 'All 600' }).click();
  await getButton(page, 'Move 600').click();
  await page.getByRole('checkbox', { name: /^Luis Mendoza/ }).click();
  await page.getByRole('checkbox', { name: /^Carla Rojas/ }).click();
  await expect(page.getByRole('checkbox', { name: /^Carla Rojas/ })).toContainText(
    'Gets 300 · Stops 301–600',
  );
  await confirmDialog(page, 'Move to', 'Move 600 orders');

  expect((await taps.jsonValue()).count).toBe(7);
  await expect.poll(() => listRouteIds(server, thirdCourier)).toEqual(orderIds.slice(300));
  await expect.poll(() => listRouteIds(server, team.otherCourier)).toEqual(orderIds.slice(0, 300));
  expect(writePaths).toEqual(Array(2).fill('/orders/bulk-assignment'));
  for (const { api } of [team.otherCourier, thirdCourier]) {
    expect((await api.get('/notifications')).body.items).toHaveLength(1);
  }
  await expect(getVisibleText(page, 'No orders assigned')).toBeVisible();
});

test('a range of stops moves offline, and an order delivered meanwhile is reported', async ({
  team,
  server,
  openPhone,
}) => {
  const orders = await team.createOrders(70);
  const { page, setDevice } = await openPhone(team.supervisor);
  await openTab(page, 'Team');
  const routeResponse = page.waitForResponse(/limit=1000/);
  await getButton(page, /^Ana Quispe/).click();
  await (await routeResponse).finished();
  await setDevice({ isOffline: true });

  await getButton(page, 'Move orders').click();
  await getButton(page, 'Range of stops').click();
  await page.getByRole('textbox', { name: 'First stop' }).fill('66');
  await confirmDialog(page, 'Range of stops', 'Select');
  await getButton(page, 'Move 5').click();
  await page.getByRole('checkbox', { name: /^Luis Mendoza/ }).click();
  await confirmDialog(page, 'Move to', 'Move 5 orders');

  await getButton(page, 'Move orders').click();
  await expect(page.getByRole('checkbox', { name: 'All 65' })).toBeVisible();
  await page.getByRole('checkbox', { name: /^Stop 1,/ }).click();
  await page.getByRole('checkbox', { name: /^Stop 3,/ }).click();
  await chooseOption(page, 'Change priority', 'High');
  await expect(page.getByTestId('order-row').first()).toContainText('High');

  const { lat, lng } = orders[69].customer;
  await team.courier.api.post('/deliveries', createDeliveryRequest(orders[69], { lat, lng }));
  await setDevice({ isOffline: false });
  await expect
    .poll(async () => (await team.supervisor.api.get('/orders?priority=high')).body.items)
    .toMatchObject([{ id: orders[0].id }, { id: orders[2].id }]);
  expect(await listRouteIds(server, team.otherCourier)).toEqual(
    orders.slice(65, 69).map(({ id }) => id),
  );
  await page.getByTestId('sync-banner').filter({ visible: true }).click();
  await expect(getVisibleText(page, orders[69].receiptNumber).first()).toBeVisible();
});

test('an old offline reassignment is refused after a newer one, and she is told', async ({
  team,
  server,
  openPhone,
}) => {
  const thirdCourier = await createThirdCourier(server, team);
  const order = await team.createOrder();
  const { page, allowRequestFailures, setDevice } = await openPhone(team.supervisor);
  allowRequestFailures(409);
  await openOrder(page, order.receiptNumber);
  await setDevice({ isOffline: true });
  await reassignOpenOrder(page, team.otherCourier.name);
  await reassignOrder(await createSupervisor(server, team), order.id, thirdCourier.id);

  await setDevice({ isOffline: false });
  await expect(page.getByTestId('sync-banner').filter({ visible: true })).toContainText(
    '1 change not applied',
  );
  await expect(page.getByText('From Ana Quispe to Carla Rojas')).toBeVisible();
  expect(await listRouteIds(server, thirdCourier)).toEqual([order.id]);
});

test('a reassigned row is gone on going back, before the list is refreshed', async ({
  team,
  openPhone,
}) => {
  const [, remainingOrder] = await team.createOrders(2);
  const { page } = await openPhone(team.supervisor);
  await openTab(page, 'Team');
  await getButton(page, /^Ana Quispe/).click();
  await page.getByTestId('order-row').first().click();
  const releaseRequests = await holdRequests(page, ({ pathname }) => pathname === '/orders');
  await reassignOpenOrder(page, team.otherCourier.name);
  await expect(page.getByText('From Ana Quispe to Luis Mendoza')).toBeVisible();
  await expect(page.getByTestId('order-summary')).not.toContainText('Not sent yet');

  await getButton(page, 'Back').dispatchEvent('click');
  await expect(page.getByTestId('order-row').filter({ visible: true })).toHaveText([
    new RegExp(remainingOrder.receiptNumber),
  ]);
  releaseRequests();
});
