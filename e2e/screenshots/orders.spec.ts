import { reassignOrder } from '../../server/src/testing/requests';
import { deliverOrder } from '../testing/delivery-steps';
import { captureScreen, expect, test } from './fixtures';

test('order list', async ({ seed, openPhone }) => {
  const phone = await openPhone(seed.ana);
  const { page } = phone;
  await page.getByTestId('day-progress').waitFor();
  await captureScreen(page, 'orders');

  await page.getByRole('button', { name: 'Status', exact: true }).click();
  await page.getByRole('checkbox', { name: /^Rescheduled/ }).click();
  await page.getByRole('checkbox', { name: /^En route/ }).click();
  await captureScreen(page, 'orders-status-filter');
  await page.getByRole('button', { name: 'Apply' }).click();
  await captureScreen(page, 'orders-filtered');

  await page.getByRole('button', { name: 'Date', exact: true }).click();
  await captureScreen(page, 'orders-date-filter');
  await page.getByRole('radio', { name: 'Today' }).click();
  await page.getByRole('searchbox').fill('Av. Inexistente');
  await captureScreen(page, 'orders-no-match');
  await page.getByRole('button', { name: 'Show all orders' }).click();

  await phone.setDevice({ location: 'denied' });
  await page.getByRole('button', { name: /^Sort by/ }).click();
  await captureScreen(page, 'orders-sort');
  await page.getByRole('radio', { name: 'Nearest first' }).click();
  await captureScreen(page, 'orders-no-position');

  await page.getByRole('button', { name: 'Open settings' }).click();
  await phone.setDevice({ location: 'at_address', isOffline: true });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByTestId('order-row').first()).toContainText(/\d k?m/);
  await captureScreen(page, 'orders-nearest-offline');
});

test('order list without orders', async ({ team, openPhone }) => {
  const phone = await openPhone(null);
  const { page } = phone;
  phone.allowRequestFailures('ERR_FAILED');
  let failDownload;
  const failure = new Promise((resolve) => (failDownload = resolve));
  await page.route('**/orders/changes*', (route) => failure.then(() => route.abort()));
  await phone.signIn(team.courier);
  await captureScreen(page, 'orders-loading');

  failDownload();
  await page.getByText('Your orders could not be downloaded').waitFor();
  await captureScreen(page, 'orders-error');

  await page.unrouteAll();
  await page.reload();
  await page.getByText('No orders assigned').waitFor();
  await captureScreen(page, 'orders-empty');
});

test('order detail', async ({ team, openPhone }) => {
  const [order, otherOrder] = await team.createOrders(2, () => ({
    priority: 'high',
    highValue: true,
  }));
  const phone = await openPhone(team.courier);
  const { page } = phone;
  const openOrder = ({ customer }) => page.getByRole('button', { name: customer.name }).click();

  await openOrder(otherOrder);
  await captureScreen(page, 'order-pending');
  await page.getByRole('button', { name: 'Start route' }).click();
  await captureScreen(page, 'order-en-route');
  await reassignOrder(team.supervisor, otherOrder.id, team.otherCourier.id);
  await page.getByRole('button', { name: 'Back to orders' }).waitFor();
  await captureScreen(page, 'order-reassigned');
  await page.getByRole('button', { name: 'Back to orders' }).click();

  await phone.setDevice({ isOffline: true });
  await deliverOrder(phone, order, { withSignature: true, photoCount: 3 });
  await captureScreen(page, 'orders-unsent');
  await openOrder(order);
  const photoTile = page.getByRole('button', { name: 'Photo 2 of 3' });
  await photoTile.scrollIntoViewIfNeeded();
  await captureScreen(page, 'order-delivered');
  await photoTile.click();
  await captureScreen(page, 'photo-viewer');
});

test('order list after an interrupted first download', async ({ seed, openPhone }) => {
  const phone = await openPhone(null);
  phone.allowRequestFailures('ERR_FAILED');
  await phone.page.route(/orders\/changes.*cursor=/, (route) => route.abort());
  await phone.signIn(seed.ana);
  await phone.page.getByText('Some of your orders have not downloaded yet.').waitFor();
  await captureScreen(phone.page, 'orders-incomplete');
});
