import { readFile } from 'node:fs/promises';
import { addCalendarDays, MAX_HEAT_CELL_COUNT } from '@constancia/domain';
import type { Page } from '@playwright/test';
import { createApiKeyFixture, createZoneFixture } from '../server/src/testing/fixtures';
import {
  createDeliveryRequest,
  createIncidentRequest,
  decideReview,
} from '../server/src/testing/requests';
import { expect, test } from './testing/fixtures';
import { createCycleFixture, CYCLE_ID, getYesterdayTime } from './testing/supervisor-fixtures';
import { chooseOption, getButton, getVisibleText, openTab } from './testing/supervisor-steps';

/** Scrolls a virtualised list through all of its pages, and counts the distinct customers. */
async function countListedCustomers(page: Page, listTestId: string) {
  const list = page.getByTestId(listTestId);
  const names = new Set<string>();
  await expect(async () => {
    const { text, isAtEnd } = await list.evaluate(async (element) => {
      element.scrollTop += element.clientHeight / 2;
      await new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve)));
      return {
        text: element.innerText,
        isAtEnd:
          element.scrollTop + element.clientHeight >= element.scrollHeight - 1 &&
          !element.querySelector('[aria-label="Loading"]'),
      };
    });
    for (const [name] of text.matchAll(/Customer \d+/g)) names.add(name);
    expect(isAtEnd).toBe(true);
  }).toPass({ intervals: [20] });
  return names.size;
}

test('each count updates live, and equals its list and an SQL count', async ({
  team,
  server,
  openPhone,
}) => {
  const today = (await team.createOrder({ customer: { name: 'Customer 100' } })).dueDate;
  const orders = await team.createOrders(90, (index) => ({
    dueDate: addCalendarDays(today, index % 4 === 0 ? 0 : -1),
    customer: { name: `Customer ${index}` },
  }));
  const { page } = await openPhone(team.supervisor);
  await expect(page.getByText(/^Live · 1 zone · Today$/)).toBeVisible();
  await expect(getButton(page, /^Open incidents: 0,/)).toBeVisible();

  for (const [index, order] of orders.slice(0, 18).entries()) {
    const position = { lat: order.customer.lat + (index % 2) * 0.01, lng: order.customer.lng };
    const rescheduling = { outcome: 'rescheduled', rescheduledTo: addCalendarDays(today, 1) };
    const { body: visit } = await (index < 11
      ? team.courier.api.post('/deliveries', createDeliveryRequest(order, position))
      : team.courier.api.post(
          '/incidents',
          createIncidentRequest(order, index % 2 ? rescheduling : {}),
        ));
    if (index === 1 || index === 11) await decideReview(team.supervisor, visit.id, 'accepted');
  }

  const figures = [
    {
      label: 'Delivered: \\d+ %,',
      list: 'order-list',
      expectedCount: 3,
      source: `orders where status = 'delivered' and due_date = '${today}'`,
    },
    {
      label: 'Overdue:',
      list: 'order-list',
      expectedCount: 58,
      source: `orders where status not in ('delivered', 'rejected') and due_date < '${today}'`,
    },
    {
      label: 'Out of zone:',
      list: 'review-list',
      expectedCount: 4,
      source: `visits where out_of_zone and review_state = 'pending'`,
    },
    {
      label: 'Open incidents:',
      list: 'review-list',
      expectedCount: 6,
      source: `visits where kind = 'incident' and review_state = 'pending'`,
    },
  ];
  for (const { label, list, source, expectedCount } of figures) {
    const rows = await server.queryRows(`select count(*)::int from ${source} and zone_id = $1`, [
      team.zone.id,
    ]);
    expect(rows, label).toEqual([{ count: expectedCount }]);
    await getButton(page, new RegExp(`^${label} ${expectedCount}\\b`)).click();
    expect(await countListedCustomers(page, list), label).toBe(expectedCount);
    await (list === 'order-list' ? getButton(page, 'Back').click() : openTab(page, 'Dashboard'));
  }
});

test('the heat map draws thousands of deliveries as cells of the visible region', async ({
  team,
  server,
  openPhone,
}) => {
  const [order] = await team.createOrders(3000);
  const delivery = createDeliveryRequest(order, { lat: -12.07 });
  await team.courier.api.post('/deliveries', delivery);
  await server.queryRows(
    `insert into visits
     select copy.* from visits template
     join orders on orders.zone_id = template.zone_id and orders.id <> template.order_id
     join customers on customers.id = orders.customer_id,
     jsonb_populate_record(template, jsonb_build_object(
       'id', orders.id, 'order_id', orders.id, 'lat', customers.lat, 'lng', customers.lng,
       'out_of_zone', false, 'review_state', 'none', 'review_reasons', '{}')) copy
     where template.id = $1`,
    [delivery.id],
  );
  const { page } = await openPhone(team.supervisor);
  const totalText = page.getByText('3,000 deliveries');
  await page.getByRole('radio', { name: 'Heat map' }).click();
  await expect(totalText).toBeVisible();
  const cellCount = await page.getByTestId('heat-cell').count();
  expect(cellCount).toBeGreaterThan(10);
  expect(cellCount).toBeLessThanOrEqual(MAX_HEAT_CELL_COUNT);

  await getButton(page, 'Zoom in').click();
  await expect(totalText).toBeHidden();
  await getButton(page, 'Show the whole area').click();
  await expect(totalText).toBeVisible();

  await page.mouse.move(40, 450);
  await page.mouse.down();
  await page.mouse.move(280, 450, { steps: 8 });
  await page.mouse.up();
  await expect(totalText).toBeHidden();
  await getButton(page, 'Show the whole area').click();
  await getButton(page, 'Out-of-zone delivery').click();
  await expect(page.getByRole('heading', { name: order.customer.name })).toBeVisible();
});

test('the heat map counts and reaches three deliveries on one point 2.2 km outside the zone', async ({
  team,
  openPhone,
}) => {
  const orders = [await team.createOrder(), await team.createOrder(), await team.createOrder()];
  for (const order of orders) {
    await team.courier.api.post('/deliveries', createDeliveryRequest(order, { lat: -12.055 }));
  }
  const { page } = await openPhone(team.supervisor);
  const pin = getButton(page, '3 out-of-zone deliveries');
  await page.getByRole('radio', { name: 'Heat map' }).click();
  await expect(page.getByText('3 deliveries')).toBeVisible();
  await expect(pin).toHaveText('3');

  await getButton(page, 'Zoom in').click();
  await getButton(page, 'Show 3 more').click();
  await pin.click();
  for (const { receiptNumber } of orders) await expect(page.getByText(receiptNumber)).toBeVisible();
  await page.getByText(orders[1].receiptNumber).click();
  await expect(page.getByTestId('visit-evidence')).toBeVisible();
});

test("yesterday's bar follows a late upload within a minute", async ({
  team,
  server,
  openPhone,
}) => {
  const [firstOrder, secondOrder] = [await team.createOrder(), await team.createOrder()];
  const deliverOrder = (order) =>
    team.courier.api.post(
      '/deliveries',
      createDeliveryRequest(order, { capturedAt: getYesterdayTime(server) }),
    );
  await deliverOrder(firstOrder);
  const { page } = await openPhone(team.supervisor, { clockTime: Date.now() });
  const chart = page.getByRole('group', { name: 'Deliveries per day' });
  await expect(chart.getByLabel(/, 1 delivery/)).toBeAttached();
  await expect(page.getByText(/^Live/)).toBeVisible();

  await deliverOrder(secondOrder);
  await page.clock.fastForward(30_000);
  await expect(chart.getByLabel(/, 2 deliveries/)).toBeAttached();
});

test("the screens follow a change of the supervisor's zones", async ({
  team,
  server,
  openPhone,
}) => {
  const polygon = team.zone.polygon.map(([lat, lng]) => [lat - 0.1, lng]);
  const newZone = await createZoneFixture(server, { name: 'Chorrillos', polygon });
  const customer = { lat: -12.185, lng: -77.035 };
  const order = await team.createOrder({ zoneId: newZone.id, customer });
  await team.courier.api.post('/deliveries', createDeliveryRequest(order, { lat: -12.18 }));
  const { page } = await openPhone(team.supervisor);
  await page.getByRole('radio', { name: 'Heat map' }).click();
  await expect(page.getByText('0 deliveries')).toBeVisible();
  await expect(page.getByText(/^Live/)).toBeVisible();
  await getButton(page, 'Zoom in').click();

  const { id, name, role } = team.supervisor;
  const { api } = await createApiKeyFixture(server);
  const items = [{ id, name, role, zoneIds: [newZone.id] }];
  expect((await api.sendRequest('PUT', '/integration/users', { items })).status).toBe(200);
  await expect(page.getByText('1 delivery', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Out-of-zone delivery')).toBeInViewport();
  await page.getByRole('radio', { name: 'Progress' }).click();
  await expect(
    page.getByRole('group', { name: 'Progress by zone' }).getByRole('button'),
  ).toHaveText([/^Chorrillos/]);
  await openTab(page, 'Team');
  await expect(page.getByText('No couriers in your zones')).toBeVisible();
});

test('reports filter by contractor and courier, and a cycle drills down to its export', async ({
  team,
  server,
  openPhone,
}) => {
  const { analyst, orders } = await createCycleFixture(server, team);
  const { page } = await openPhone(analyst);
  await expect(getButton(page, /^Delivered: 25 %, 2 of 8/)).toBeVisible();
  await chooseOption(page, /^Contractor: /, 'Andina');
  await expect(getButton(page, /^Delivered: 0 %, 0 of 3/)).toBeVisible();
  await getButton(page, /^Open incidents: 0,/).click();
  await expect(page.getByText('Nothing for these filters')).toBeVisible();
  await openTab(page, 'Dashboard');
  await chooseOption(page, /^Contractor: /, 'All contractors');
  await chooseOption(page, /^Courier: /, team.courier.name);
  await expect(getButton(page, /^Delivered: 40 %, 2 of 5/)).toBeVisible();
  await getButton(page, /^Lince: /).click();
  await expect(page.getByTestId('order-list')).toContainText('5 orders');
  await getButton(page, 'Back').click();

  await page.getByRole('radio', { name: 'Cycles' }).click();
  const contractors = page.getByRole('group', { name: 'By contractor' });
  await expect(contractors.getByTestId('result-bar')).toHaveCount(2);
  await expect(getButton(page, 'Andina: 0 %, Open 3')).toBeVisible();
  await expect(getButton(page, 'Open: 4')).toBeVisible();
  await getButton(
    page,
    /^contractor_1: 33 %, Delivered on time 1, Delivered late 1, In review 1, Proof rejected 1, Not delivered 1, Open 1, Cancelled 1$/,
  ).click();
  await getButton(page, 'Open: 1').click();
  await expect(getVisibleText(page, `Cycle ${CYCLE_ID} · contractor_1`)).toBeVisible();
  await expect(page.getByTestId('bill-row')).toHaveText([new RegExp(orders.open.receiptNumber)]);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export CSV').click(),
  ]);
  expect(download.suggestedFilename()).toBe(`cycle-${CYCLE_ID}-contractor_1-open.csv`);
  const lines = (await readFile(await download.path(), 'utf8')).trim().split('\n');
  expect(lines).toEqual([
    expect.stringContaining('orderId'),
    expect.stringContaining(orders.open.id),
  ]);
  await page.getByTestId('bill-row').click();
  await expect(page.getByTestId('order-summary')).toContainText(orders.open.customer.name);
});
