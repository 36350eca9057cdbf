import { deliverOrder, openProof } from '../testing/delivery-steps';
import { submitNewPin, TEST_PIN } from '../testing/pin-steps';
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
  await expect(page.getByTestId('new-pin')).toBeVisible();
  await captureScreen(page, 'choose-pin');
  await submitNewPin(page, '111111', '1');
  await captureScreen(page, 'choose-pin-errors');
  await submitNewPin(page);
  await phone.waitForOrders(orders.length);
  await phone.setDevice({ isOffline: true });
  for (const order of orders.slice(0, 2)) await deliverOrder(phone, order);

  await phone.advanceIdleTime(13 * MINUTE_MS);
  await expect(page.getByText('The app locks in under 2 minutes')).toBeVisible();
  await captureScreen(page, 'lock-warning');

  await phone.advanceIdleTime(2 * MINUTE_MS);
  await expect(page.getByTestId('offline-unlock-button')).toBeVisible();
  await captureScreen(page, 'lock-offline-unlock');

  await page.getByTestId('unlock-pin').fill(TEST_PIN);
  await openProof(phone, orders[2]);
  await page.getByTestId('receiver-name').fill('Marta Salas');
  await phone.setDevice({ biometricResult: 'unavailable' });
  await phone.advanceIdleTime(15 * MINUTE_MS);
  await page.getByTestId('unlock-pin').fill('000001');
  await expect(page.getByText('Wrong PIN')).toBeVisible();
  await captureScreen(page, 'lock-wrong-pin');

  await page.getByTestId('unlock-pin').fill(TEST_PIN);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Change PIN' }).click();
  await captureScreen(page, 'change-pin');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'sign-out-unfinished-work');

  phone.allowRequestFailures(401);
  await server.queryRows('update upload_tokens set revoked_at = now() where user_id = $1', [
    team.courier.id,
  ]);
  await phone.advanceIdleTime(15 * MINUTE_MS);
  await phone.setDevice({ isOffline: false });
  await expect(page.getByText('Waiting for')).toBeVisible();
  await expect(page.getByTestId('unlock-pin')).toHaveCount(0);
  await captureScreen(page, 'lock');
});
