import { deliverOrder } from './testing/delivery-steps';
import { expect, test } from './testing/fixtures';

test('acceptance 6: offline sync', async ({ team, openPhone }) => {
  const orders = await team.createOrders(2);
  const phone = await openPhone(team.courier);
  const { page } = phone;
  await phone.waitForOrders(2);
  const readServerOrders = () =>
    Promise.all(
      orders.map(async ({ id }) => (await team.supervisor.api.get(`/orders/${id}`)).body),
    );

  await phone.setDevice({ isOffline: true });
  await deliverOrder(phone, orders[0], { withSignature: true, photoCount: 1 });
  await deliverOrder(phone, orders[1]);
  const banner = page.getByTestId('sync-banner');
  await expect(banner).toContainText('2 pending · No connection');
  await page.reload();
  await expect(banner).toContainText('2 pending');
  expect((await readServerOrders()).flatMap(({ visits }) => visits)).toEqual([]);

  await phone.setDevice({ isOffline: false });
  await expect(banner).toBeHidden({ timeout: 60_000 });
  const serverOrders = await readServerOrders();
  const expectedOrder = { status: 'delivered', visits: [{ kind: 'delivery' }] };
  expect(serverOrders).toMatchObject([expectedOrder, expectedOrder]);
  const { signaturePath, photoPaths } = serverOrders[0].visits[0];
  for (const path of [signaturePath, photoPaths[0]]) {
    expect((await team.supervisor.api.get(`/photos/${path}`)).status).toBe(200);
  }
});

test("explains a proxy's HTML page in the sync queue, and uploads on Retry", async ({
  team,
  openPhone,
}) => {
  const [order] = await team.createOrders(1);
  const phone = await openPhone(team.courier);
  const { page } = phone;
  await phone.waitForOrders(1);
  await page.route('**/deliveries', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Captive portal</h1>' }),
  );
  await deliverOrder(phone, order);

  await page.getByTestId('sync-banner').click();
  const card = page.getByTestId('queue-card');
  await expect(card).toContainText(order.receiptNumber);
  await expect(card).toContainText('The network did not let the request through.');
  await expect(page.getByText('Captive portal')).toHaveCount(0);

  await page.unroute('**/deliveries');
  await card.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Everything is uploaded')).toBeVisible();
  expect((await team.supervisor.api.get(`/orders/${order.id}`)).body.status).toBe('delivered');
});
