import { generateTestId } from '../server/src/testing/fixtures';
import { reassignOrder } from '../server/src/testing/requests';
import { deliverOrder } from './testing/delivery-steps';
import { expect, test } from './testing/fixtures';

test('acceptance 2: status filter', async ({ team, openPhone }) => {
  await team.createOrders(5, (index) => ({
    status: index < 3 ? 'pending' : 'delivered',
    customer: { name: index === 0 ? 'Elena Muñoz Vega' : `Cliente ${index}` },
  }));
  const phone = await openPhone(team.courier);
  const { page } = phone;
  const rows = page.getByTestId('order-row');
  await expect(rows).toHaveCount(5);

  await page.getByRole('button', { name: 'Status', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Pending 3' }).click();
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(rows).toHaveText([/Pending/, /Pending/, /Pending/]);

  await test.step('the filter and the orders survive an offline restart', async () => {
    await phone.setDevice({ isOffline: true });
    await page.reload();
    await expect(rows).toHaveCount(3);
    await page.getByRole('searchbox').pressSequentially('munoz');
    await expect(rows).toHaveText([/Elena Muñoz Vega/]);
    await page.getByRole('button', { name: 'Clear filters' }).click();
    await expect(rows).toHaveCount(5);
  });
});

test('the scroll position survives a delivery and a sync', async ({ team, openPhone }) => {
  const orders = await team.createOrders(60, (index) => ({ customer: { name: `Door ${index}` } }));
  const phone = await openPhone(team.courier, { viewport: { width: 320, height: 568 } });
  const { page } = phone;
  const list = page.getByTestId('order-list');
  const getRow = (index) => list.getByRole('button', { name: `Door ${index},` });
  const readScrollOffset = () => list.evaluate((element) => element.scrollTop);
  await expect(getRow(0)).toBeInViewport({ ratio: 1 });

  await list.evaluate((element) => (element.scrollTop = 2400));
  await getRow(20).evaluate((element) => element.scrollIntoView());
  const expectedOffset = await readScrollOffset();
  expect(expectedOffset).toBeGreaterThan(2000);

  await deliverOrder(phone, orders[20]);
  await expect(getRow(21)).toBeInViewport();
  await expect(getRow(20)).not.toBeInViewport();
  expect(await readScrollOffset()).toBe(expectedOffset);

  await team.supervisor.api.post(`/orders/${orders[21].id}/priority`, {
    id: generateTestId('p'),
    priority: 'high',
  });
  await expect(getRow(21)).toContainText('High');
  expect(await readScrollOffset()).toBe(expectedOffset);
});

test('scrolling reaches the last order, and returns to the same search', async ({
  team,
  openPhone,
}) => {
  await team.createOrders(130, (index) => ({
    priority: index % 4 === 0 ? 'high' : 'normal',
    customer: { name: `${index < 120 ? 'Door' : 'Other'} ${index}` },
  }));
  const { page } = await openPhone(team.courier);
  const list = page.getByTestId('order-list');
  await page.getByRole('searchbox').pressSequentially('door');
  await expect(list.getByRole('heading')).toContainText('120 orders');

  await expect(async () => {
    await list.evaluate((element) => element.scrollBy(0, 4000));
    await expect(list.getByRole('button', { name: 'Door 119,' })).toBeInViewport({ timeout: 200 });
  }).toPass();
  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(list.getByRole('button', { name: 'Door 0,' })).toBeInViewport();
  await expect(page.getByRole('searchbox')).toHaveValue('door');
  await page.getByRole('button', { name: 'Priority', exact: true }).click();
  await expect(page.getByRole('checkbox', { name: 'High 30' })).toBeVisible();
});

test('rows fill the screen in order, at any height, scrolled or not', async ({
  team,
  openPhone,
}) => {
  await team.createOrders(40, (index) => ({ customer: { name: `Door ${index}` } }));
  const { page } = await openPhone(team.courier);
  const list = page.getByTestId('order-list');
  const expectFilledScreen = () =>
    expect(async () => {
      const rows = await page
        .getByTestId('order-row')
        .evaluateAll((elements) =>
          elements
            .map((row) => ({ ...row.getBoundingClientRect().toJSON(), label: row.ariaLabel }))
            .sort((left, right) => left.top - right.top),
        );
      const listBox = await list.boundingBox();
      // A screen reader scrolls on only if the last row is not entirely visible.
      expect(rows.at(-1).bottom).toBeGreaterThan(listBox.y + listBox.height);
      for (const [index, { label, top }] of rows.entries()) {
        expect(label).toContain(`Door ${index},`);
        if (index > 0) expect(top - rows[index - 1].bottom).toBe(10);
      }
    }).toPass({ timeout: 5000 });

  await expectFilledScreen();
  for (const height of [1400, 480, 893]) {
    await page.setViewportSize({ width: 390, height });
    await expectFilledScreen();
    for (const offset of [30, 0]) {
      await list.evaluate((element, top) => (element.scrollTop = top), offset);
      await expectFilledScreen();
    }
  }

  await page.getByRole('searchbox').fill('no such customer');
  await expect(page.getByText('No match for these filters')).toBeInViewport();
  await page.getByRole('button', { name: 'Clear search' }).click();
  await expectFilledScreen();
});

test('Order detail starts the route, opens maps, and shows evidence and a reassignment', async ({
  team,
  openPhone,
}) => {
  const [order, otherOrder] = await team.createOrders(2);
  const phone = await openPhone(team.courier);
  const { page } = phone;
  const clickButton = (name) => page.getByRole('button', { name }).click();

  await clickButton(otherOrder.customer.name);
  await expect(page.getByText(otherOrder.qrValue)).toBeVisible();
  await clickButton('Start route');
  await expect(page.getByRole('listitem')).toHaveText([/En route.*You/, /Assigned/]);
  await clickButton('Open in maps');
  const { lat, lng } = otherOrder.customer;
  expect(await phone.listSystemEvents()).toContainEqual(
    expect.objectContaining({ type: 'maps', destination: { lat, lng } }),
  );

  const readServerStatus = async () =>
    (await team.courier.api.get(`/orders/${otherOrder.id}`)).body.status;
  await expect.poll(readServerStatus).toBe('en_route');
  await reassignOrder(team.supervisor, otherOrder.id, team.otherCourier.id);
  await expect(
    page.getByText(`Receipt ${otherOrder.receiptNumber} is no longer on your route.`),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Deliver' })).toBeHidden();
  await clickButton('Back to orders');

  await deliverOrder(phone, order, { withSignature: true, photoCount: 2 });
  await clickButton(`${order.customer.name}, ${order.customer.address}`);
  await expect(page.getByRole('img', { name: 'Signature' })).toBeVisible();
  await clickButton('Photo 1 of 2');
  await clickButton('Next photo');
  await expect(page.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();
  await page.mouse.move(80, 400);
  await page.mouse.down();
  await page.mouse.move(300, 400, { steps: 5 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'Photo 1 of 2' })).toBeVisible();
});
