import { addCalendarDays, MAX_HEAT_CELL_COUNT } from '@constancia/domain';
import type { Page } from '@playwright/test';
import {
  createDeliveryRequest,
  createIncidentRequest,
  decideReview,
} from '../server/src/testing/requests';
import { expect, test } from './testing/fixtures';
import { getButton, openTab } from './testing/supervisor-steps';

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
