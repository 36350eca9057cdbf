import { addCalendarDays, DAY_MS } from '@constancia/domain';
import { getToday } from '../server/src/dependencies';
import { confirmDelivery, deliverOrder } from './testing/delivery-steps';
import { expect, test } from './testing/fixtures';
import { createPastDeliveries } from './testing/history-fixture';
import { chooseOrderDates, listRowLabels } from './testing/orders-steps';

const LOCK_TIMEOUT_MS = 15 * 60_000;

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const expectRows = (page, expectedLabels) =>
  expect.poll(() => listRowLabels(page)).toEqual(expectedLabels);

test("the list shows today's work as stops, and says what it leaves out", async ({
  server,
  team,
  openPhone,
}) => {
  const yesterday = addCalendarDays(getToday(server), -1);
  const values = [
    {
      status: 'delivered',
      dueDate: yesterday,
      statusChangedAt: `${yesterday}T15:00:00Z`,
      customer: { name: 'Earlier' },
    },
    { status: 'delivered', customer: { name: 'Done' } },
    { status: 'cancelled', customer: { name: 'Cancelled' } },
    { dueDate: yesterday, customer: { name: 'Overdue' } },
    { customer: { name: 'Flat 1', address: 'Av. Lima 9, Dpto. 101' } },
    { customer: { name: 'Flat 2', address: 'Av. Lima 9, Dpto. 201', lat: null, lng: null } },
  ];
  await team.createOrders(values.length, (index) => values[index]);
  const { page } = await openPhone(team.courier, { viewport: { width: 390, height: 1400 } });
  await expectRows(page, [
    '4 orders · Route order',
    'Overdue',
    'Av. Lima 9',
    'Finished today · 1',
    'Done',
  ]);
  await expect(page.getByTestId('day-progress')).toContainText('1 of 4 delivered');

  await expect(
    page.getByText('2 orders that were cancelled or finished before today'),
  ).toBeVisible();
  await clickButton(page, 'Show');
  await expect
    .poll(() => listRowLabels(page))
    .toEqual(expect.arrayContaining(['Cancelled', 'Earlier']));
  await expect(page.getByText(/Orders finished before .* are not included/)).toBeVisible();
  await clickButton(page, 'Hide');

  await clickButton(page, 'Date');
  await page.getByRole('radio', { name: 'Today' }).click();
  const overdueNotice = page.getByTestId('overdue-notice');
  await expect(overdueNotice).toContainText('1 overdue order is not shown');
  await overdueNotice.getByRole('button').click();
  await clickButton(page, 'Av. Lima 9, 2 receipts');
  await expectRows(page, [
    '4 orders · Route order',
    'Overdue',
    'Av. Lima 9',
    'Flat 1',
    'Flat 2',
    'Finished today · 1',
    'Done',
  ]);
});

test('a stop starts one proof for its receipts', async ({ team, openPhone }) => {
  const orders = await team.createOrders(2, (index) => ({
    customer: { address: `Av. Lima 9, Dpto. ${index + 1}01`, lat: -12.085, lng: -77.035 },
  }));
  const phone = await openPhone(team.courier);
  const { page } = phone;
  await clickButton(page, 'Deliver all at Av. Lima 9');
  for (const { qrValue } of orders) await phone.sendRingCode(qrValue);
  await page.getByTestId('relation-doorman').click();
  await page.getByTestId('receiver-name').fill('Julio Portero');
  await confirmDelivery(phone);

  await expect(page.getByTestId('day-progress')).toContainText('2 of 2 delivered');
});

test('dates before the sync window come from the server, and every chip stays in view', async ({
  server,
  team,
  openPhone,
}) => {
  const [order] = await createPastDeliveries(server, team, Array(3).fill(Date.now() - 12 * DAY_MS));
  await team.createOrders(1);
  const phone = await openPhone(team.courier, { viewport: { width: 320, height: 640 } });
  const { page } = phone;
  await page.getByTestId('day-progress').waitFor();
  await phone.setDevice({ isOffline: true });
  await chooseOrderDates(phone, { from: addCalendarDays(order.dueDate, -2), to: order.dueDate });
  await expect(page.getByText(/Orders finished before .* are missing/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Priority', exact: true })).toBeInViewport({
    ratio: 1,
  });

  await phone.setDevice({ isOffline: false });
  await expect(page.getByRole('heading', { name: '3 orders' })).toBeVisible();
  await page.getByRole('searchbox').fill(order.receiptNumber.replace('-', ''));
  await expect(page.getByTestId('order-row')).toHaveCount(1);
  await page.getByTestId('order-row').click();
  await expect(page.getByTestId('visit-evidence')).toContainText(order.customer.name);
});

test('a date preset moves with the day, and cleared defaults return', async ({
  server,
  team,
  openPhone,
}) => {
  const clockTime = '2027-01-07T23:50:00-05:00';
  server.setTime(clockTime);
  await team.createOrders(2, (index) => ({
    dueDate: `2027-01-0${8 + index}`,
    customer: { name: `Due ${8 + index}` },
  }));
  const phone = await openPhone(team.courier, { clockTime });
  const { page } = phone;
  await phone.waitForOrders(2);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(page, 'Date');
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.getByRole('tab', { name: 'Orders' }).click();
  await clickButton(page, 'Clear filters');
  await expectRows(page, ['2 orders · Route order', 'Due 8', 'Due 9']);
  await clickButton(page, 'Use my defaults');
  await expectRows(page, ['1 order · Route order', 'Due 8']);

  await clickButton(page, 'Clear filters');
  await phone.setDevice({ isOffline: true });
  await page.clock.fastForward('11:00');
  await expectRows(page, ['1 order · Route order', 'Due 9']);
});

test('the progress card opens the skipped stops, until they are served', async ({
  team,
  openPhone,
}) => {
  const orders = await team.createOrders(3, (index) => ({ customer: { name: `Door ${index}` } }));
  const phone = await openPhone(team.courier);
  const { page } = phone;
  await deliverOrder(phone, orders[1]);
  await page.getByRole('button', { name: 'You skipped 1 stop' }).click();
  await expectRows(page, ['Door 0']);

  await deliverOrder(phone, orders[0]);
  await expectRows(page, [
    '3 orders · Route order',
    'Door 2',
    'Finished today · 2',
    'Door 0',
    'Door 1',
  ]);
  await expect(page.getByText(/You skipped/)).toBeHidden();
});

test('the list returns to its position after the lock, and to the nearest stop after a delivery', async ({
  team,
  openPhone,
}) => {
  const orders = await team.createOrders(80, (index) => ({ customer: { name: `Door ${index}` } }));
  const phone = await openPhone(team.courier);
  const { page } = phone;
  const list = page.getByTestId('order-list');
  const getRow = (index) => list.getByRole('button', { name: `Door ${index},` });
  const moveToOrder = ({ customer: { lat, lng } }) => phone.setDevice({ location: { lat, lng } });
  await getRow(0).waitFor();
  await list.evaluate((element) => (element.scrollTop = 4000));
  const position = await page.waitForFunction(
    () => window.simulator.getSession().stores.settings.getState().orderListPosition,
  );
  const { orderId } = await position.jsonValue();
  const row = getRow(orders.findIndex(({ id }) => id === orderId) + 1);
  const expectedBox = await row.boundingBox();

  await phone.advanceIdleTime(LOCK_TIMEOUT_MS);
  await phone.signIn(team.courier);
  await expect.poll(() => row.boundingBox()).toEqual(expectedBox);

  await page.getByRole('tab', { name: 'Orders' }).click();
  await moveToOrder(orders[10]);
  await page.getByRole('button', { name: /^Sort by/ }).click();
  await page.getByRole('radio', { name: 'Nearest first' }).click();
  await expect(getRow(10)).toBeInViewport();
  await list.evaluate((element) => (element.scrollTop = 4000));
  await moveToOrder(orders[60]);
  await deliverOrder(phone, orders[59]);
  await expect(getRow(60)).toBeInViewport();
});

test('the map clusters the remaining stops under the filters, and delivers the next one', async ({
  team,
  openPhone,
}) => {
  const orders = await team.createOrders(120, (index) => ({
    status: index === 0 ? 'delivered' : 'pending',
    priority: [30, 110].includes(index) ? 'high' : 'normal',
    customer: {
      accessNote: index === 1 ? 'Green gate' : null,
      ...(index > 117 && { lat: null, lng: null }),
    },
  }));
  const phone = await openPhone(team.courier);
  const { page } = phone;
  const card = page.getByTestId('map-stop');
  const clusters = page.getByRole('button', { name: /^\d+ stops$/ });
  const readLargestCount = async () =>
    Math.max(0, ...(await clusters.allTextContents()).map(Number));
  await page.getByTestId('day-progress').waitFor();
  await phone.setDevice({ isOffline: true });
  await clickButton(page, 'Show map');
  await expect(page.getByText('119 stops left')).toBeVisible();
  await expect(page.getByText('2 stops have no position')).toBeVisible();
  await expect(card).toContainText(
    new RegExp(`Next stop · ${orders[1].customer.name}.*Green gate`),
  );
  await expect(page.getByRole('button', { name: 'Go to my position' })).toBeEnabled();

  await clusters.first().waitFor();
  const initialCount = await readLargestCount();
  await clusters.nth(1).click();
  await expect.poll(readLargestCount).toBeLessThan(initialCount);

  await clickButton(page, 'Priority');
  await page.getByRole('checkbox', { name: 'High 2' }).click();
  await clickButton(page, 'Apply');
  await expect(page.getByText('2 stops left')).toBeVisible();
  const { address, lat, lng, name } = orders[110].customer;
  await clickButton(page, address);
  await expect(card).toContainText(name);
  await clickButton(page, 'Show list');
  await expect(page.getByRole('heading', { name: '2 orders' })).toBeVisible();
  await clickButton(page, 'Show map');
  await clickButton(page, 'Open in maps');
  expect(await phone.listSystemEvents()).toContainEqual(
    expect.objectContaining({ type: 'maps', destination: { lat, lng } }),
  );
  await clickButton(page, 'Deliver');
  await phone.sendRingCode(orders[110].qrValue);
  await expect(page.getByTestId('confirm-delivery')).toBeVisible();
});

test('Order detail explains required proof, the way in, a proof issue and a cancellation', async ({
  team,
  openPhone,
}) => {
  const cases = [
    [{ requiredProof: ['signature', 'photo'] }, 'Signature · Photo'],
    [{ customer: { accessNote: 'Behind the market' } }, 'Behind the market'],
    [{ proofIssue: 'in_review' }, 'A delivery of this receipt is waiting for a supervisor'],
    [{ status: 'cancelled' }, 'The company cancelled this receipt'],
  ];
  const orders = await team.createOrders(cases.length, (index) => cases[index][0]);
  const { page } = await openPhone(team.courier);
  for (const [index, { receiptNumber }] of orders.entries()) {
    await page.getByRole('searchbox').fill(receiptNumber);
    await page.getByRole('button', { name: receiptNumber }).click();
    await expect(page.getByText(cases[index][1])).toBeVisible();
    await clickButton(page, 'Back');
  }
});
