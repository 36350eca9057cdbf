import { reassignOrder } from '../../server/src/testing/requests';
import { deliverOrder } from '../testing/delivery-steps';
import { confirmDialog, getButton, openTab } from '../testing/supervisor-steps';
import { captureScreen, expect, test } from './fixtures';

test('the sync queue', async ({ team, openPhone }) => {
  const orders = await team.createOrders(3);
  const phone = await openPhone(team.courier);
  const { page } = phone;
  await phone.waitForOrders(3);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sync queue' }).click();
  await captureScreen(page, 'sync-queue-empty');
  await page.getByRole('button', { name: 'Back' }).click();

  await phone.setDevice({ isOffline: true });
  await deliverOrder(phone, orders[0], { withSignature: true, photoCount: 2 });
  await deliverOrder(phone, orders[1]);
  await page.getByRole('button', { name: '2 pending' }).click();
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureScreen(page, 'sync-queue-offline');

  await reassignOrder(team.supervisor, orders[1].id, team.otherCourier.id);
  phone.allowRequestFailures(409, 503);
  await page.route('**/photos', (route) => route.fulfill({ status: 503 }));
  await phone.setDevice({ isOffline: false });
  await expect(page.getByTestId('toast')).toContainText('Order reassigned');
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureScreen(page, 'sync-queue-failures');
});

test("a failed sync, and another user's work", async ({ team, openPhone }) => {
  const [order] = await team.createOrders(1);
  const phone = await openPhone(team.courier);
  const { page } = phone;
  async function openSyncQueue() {
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Sync queue' }).click();
  }
  await phone.waitForOrders(1);
  phone.allowRequestFailures(503);
  await page.route(/orders\/changes|deliveries/, (route) => route.fulfill({ status: 503 }));
  await openSyncQueue();
  await page.getByRole('button', { name: 'Sync now' }).click();
  await expect(page.getByText('The last sync failed')).toBeVisible();
  await captureScreen(page, 'sync-queue-out-of-date');

  await page.getByRole('button', { name: 'Back' }).click();
  await deliverOrder(phone, order);
  await phone.advanceIdleTime(15 * 60_000);
  await phone.signIn(team.supervisor);
  await openSyncQueue();
  await captureScreen(page, 'sync-queue-other-user');
});

test('a move that skipped some orders', async ({ server, team, openPhone }) => {
  await team.createOrders(12);
  const { page } = await openPhone(team.supervisor);
  await openTab(page, 'Team');
  await getButton(page, /^Ana Quispe/).click();
  await getButton(page, 'Move orders').click();
  await page.getByRole('checkbox', { name: 'All 12' }).click();
  await getButton(page, 'Move 12').click();
  await page.getByRole('checkbox', { name: /^Luis Mendoza/ }).click();
  await server.queryRows(
    `update orders set status = 'delivered' where courier_id = $1 and route_sequence <= 8`,
    [team.courier.id],
  );
  await confirmDialog(page, 'Move to', 'Move 12 orders');
  await expect(page.getByTestId('toast')).toBeHidden();
  await page.getByTestId('sync-banner').filter({ visible: true }).click();
  await captureScreen(page, 'sync-queue-skipped');
});
