import { generateTestId } from '../server/src/testing/fixtures';
import { createDeliveryRequest, reassignOrder } from '../server/src/testing/requests';
import { deliverOrder, waitForVisits } from './testing/delivery-steps';
import { expect, test } from './testing/fixtures';
import { getButton, openTab, reassignOpenOrder } from './testing/supervisor-steps';

test('3 refused changes of 8 stay on the banner until they are dismissed', async ({
  team,
  openPhone,
}) => {
  test.slow();
  const orders = await team.createOrders(8);
  const phone = await openPhone(team.supervisor, { viewport: { width: 390, height: 1800 } });
  const { page } = phone;
  const openOrder = ({ receiptNumber }) =>
    page.getByTestId('order-row').filter({ hasText: receiptNumber }).click();
  await openTab(page, 'Team');
  await page.getByTestId('courier-card').filter({ hasText: team.courier.name }).click();
  await expect(page.getByTestId('order-row')).toHaveCount(8);
  await phone.setDevice({ isOffline: true });
  for (const order of orders) {
    await openOrder(order);
    await reassignOpenOrder(page, team.otherCourier.name);
    await getButton(page, 'Back').click();
  }
  for (const order of orders.slice(0, 3)) {
    await team.courier.api.post('/deliveries', createDeliveryRequest(order));
  }

  phone.allowRequestFailures(409, 422);
  await phone.setDevice({ isOffline: false });
  const banner = page.getByTestId('sync-banner').filter({ visible: true });
  await expect(banner).toContainText('3 changes not applied');
  await expect(banner).not.toContainText('pending');
  await page.reload();
  await banner.filter({ hasText: '3 changes not applied' }).click();
  await expect(page.getByTestId('queue-card')).toHaveCount(3);
  await getButton(page, 'Dismiss all').click();
  await expect(page.getByTestId('sync-status')).toContainText('Nothing pending');
});

test('Sync now with a failing server says that the list may be out of date', async ({
  team,
  openPhone,
}) => {
  await team.createOrder();
  const phone = await openPhone(team.courier);
  const { page } = phone;
  await phone.waitForOrders(1);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Sync queue' }).click();
  phone.allowRequestFailures(503);
  await page.route('**/orders/changes*', (route) => route.fulfill({ status: 503 }));
  await getButton(page, 'Sync now').click();
  await expect(page.getByTestId('sync-status')).toContainText('The list may be out of date');
  await expect(page.getByText('Everything is uploaded')).toHaveCount(0);

  await page.unroute('**/orders/changes*');
  await getButton(page, 'Sync now').click();
  await expect(page.getByText('Everything is uploaded')).toBeVisible();
});

test('an alert stays until it is acknowledged, and nothing replaces the lock warning', async ({
  team,
  openPhone,
}) => {
  const { courier, supervisor } = team;
  const order = await team.createOrder({ courierId: team.otherCourier.id, priority: 'normal' });
  const phone = await openPhone(courier);
  const { page } = phone;
  const [alert, warning] = [page.getByTestId('pinned-alert'), page.getByTestId('lock-warning')];
  await expect(page.getByText('No orders assigned')).toBeVisible();
  await phone.advanceIdleTime(13 * 60_000);
  await expect(warning).toBeVisible();

  const message = 'Gas leak on Risso';
  await supervisor.api.post('/alerts', { id: generateTestId('a'), courierId: courier.id, message });
  await reassignOrder(supervisor, order.id, courier.id);
  await supervisor.api.post(`/orders/${order.id}/priority`, {
    id: generateTestId('p'),
    priority: 'high',
  });
  await expect(page.getByTestId('toast')).toContainText('Priority');
  await expect(alert).toContainText(message);
  await expect(warning).toBeVisible();

  await page.reload();
  await alert.getByRole('button', { name: 'Got it' }).click();
  await expect(alert).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Notifications, 2 unread' })).toBeVisible();
});

test('an app below the minimum version asks for an update, and still uploads', async ({
  server,
  team,
  openPhone,
}) => {
  server.config.MIN_APP_VERSION = '99.0.0';
  const order = await team.createOrder();
  const phone = await openPhone(team.courier);
  const { page } = phone;
  await page.getByTestId('update-request').getByRole('button', { name: 'Dismiss' }).click();
  await phone.waitForOrders(1);
  await deliverOrder(phone, order);
  await waitForVisits(server, team.courier, 1);
  await expect(page.getByTestId('sync-banner')).toContainText('Update Constancia');
});

test('a delivery of a receipt that was cancelled meanwhile names the cancellation', async ({
  server,
  team,
  openPhone,
}) => {
  const order = await team.createOrder();
  const phone = await openPhone(team.courier);
  phone.allowRequestFailures(409);
  await phone.waitForOrders(1);
  await phone.setDevice({ isOffline: true });
  await deliverOrder(phone, order);
  await server.queryRows(
    `update orders set status = 'cancelled', version = version + 1 where id = $1`,
    [order.id],
  );
  // A download that never ends leaves the 409 as the only source of the cause.
  await phone.context.route('**/orders/changes*', () => undefined);
  await phone.setDevice({ isOffline: false });

  await expect(phone.page.getByTestId('toast')).toContainText('Receipt cancelled');
});
