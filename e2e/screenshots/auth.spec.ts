import { deliverOrder } from '../testing/delivery-steps';
import { captureScreen, expect, test } from './fixtures';

const MINUTE_MS = 60_000;

test('sign-in', async ({ openPhone }) => {
  const { page, submitSignIn, setDevice } = await openPhone(null);
  await expect(page.getByTestId('sign-in-button')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await submitSignIn({ id: 'no-role' });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-no-role');

  await setDevice({ isOffline: true });
  await page.getByTestId('sign-in-button').click();
  await expect(page.getByText('Sign-in failed, try again')).toBeVisible();
  await captureScreen(page, 'sign-in-offline');
});

test('inactivity lock', async ({ server, team, openPhone }) => {
  server.config.OFFLINE_UNLOCK_HOURS = 8;
  await team.courier.api.sendRequest('PATCH', '/me', { biometricEnabled: true });
  const orders = await team.createOrders(6);
  const phone = await openPhone(team.courier);
  const { page } = phone;
  await phone.waitForOrders(orders.length);
  await phone.setDevice({ isOffline: true });
  for (const order of orders.slice(0, 2)) await deliverOrder(phone, order);

  await phone.advanceIdleTime(13 * MINUTE_MS);
  await expect(page.getByText('The app locks in under 2 minutes')).toBeVisible();
  await captureScreen(page, 'lock-warning');

  await phone.advanceIdleTime(2 * MINUTE_MS);
  await expect(page.getByTestId('offline-unlock-button')).toBeVisible();
  await captureScreen(page, 'lock-offline-unlock');

  await phone.setDevice({ isOffline: false });
  await expect(page.getByTestId('offline-unlock-button')).toHaveCount(0);
  await captureScreen(page, 'lock');
});
