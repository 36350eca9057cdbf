import { reassignOrder } from '../../server/src/testing/requests';
import { deliverOrder } from '../testing/delivery-steps';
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
