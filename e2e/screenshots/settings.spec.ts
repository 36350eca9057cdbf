import { deliverOrder } from '../testing/delivery-steps';
import { captureScreen, expect, test } from './fixtures';

test("a courier's settings", async ({ team, openPhone }) => {
  const [order] = await team.createOrders(2);
  const phone = await openPhone(team.courier);
  const { page } = phone;
  await phone.waitForOrders(2);
  await phone.setDevice({ isOffline: true });
  await deliverOrder(phone, order);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureScreen(page, 'settings');

  await page.getByRole('button', { name: 'Theme' }).click();
  await captureScreen(page, 'settings-theme');
  await page.getByRole('button', { name: 'Close' }).click();

  const signOutButton = page.getByRole('button', { name: 'Sign out' });
  await signOutButton.scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');
  await signOutButton.click();
  await expect(page.getByText('1 delivery is safe on this phone')).toBeVisible();
  await captureScreen(page, 'settings-sign-out');
});

test('the scanner test', async ({ team, openPhone }) => {
  const [order] = await team.createOrders(1);
  const phone = await openPhone(team.courier);
  const { page } = phone;
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Test the scanner' }).click();
  await phone.presentCodeToCamera(order.qrValue);
  await expect(page.getByText('The scanner works')).toBeVisible();
  await captureScreen(page, 'scanner-test');

  await phone.setDevice({ camera: 'denied' });
  await page.getByRole('radio', { name: 'Ring scanner' }).click();
  await captureScreen(page, 'scanner-test-ring');
  await page.getByRole('radio', { name: 'Camera' }).click();
  await expect(page.getByText('The camera is not available')).toBeVisible();
  await captureScreen(page, 'scanner-test-camera-denied');
});

test("a supervisor's settings", async ({ seed, openPhone }) => {
  const { page } = await openPhone(seed.sofia);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen(page, 'settings-supervisor');
});
