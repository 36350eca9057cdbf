import type { Page } from '@playwright/test';
import { deliverOrder, openProof } from './testing/delivery-steps';
import { expect, test } from './testing/fixtures';
import { submitNewPin, TEST_PIN } from './testing/pin-steps';

const MINUTE_MS = 60_000;

const getLockHeading = (page: Page) => page.getByRole('heading', { name: 'Session locked' });
const getPageTimeMs = (page: Page) => page.evaluate(() => Date.now());
const pauseClock = async (page: Page) => page.clock.pauseAt((await getPageTimeMs(page)) + 10_000);

test('acceptance 8: inactivity lock', async ({ team, openPhone }) => {
  const [firstOrder, secondOrder, draftOrder] = await Promise.all(
    [1, 2, 3].map((routeSequence) => team.createOrder({ routeSequence })),
  );
  const countServerDeliveries = async () =>
    (await team.courier.api.get('/history')).body.items.length;
  const phone = await openPhone(team.courier, { clockTime: Date.now() });
  const { page } = phone;
  await phone.waitForOrders(3);
  await phone.setDevice({ isOffline: true });
  await deliverOrder(phone, firstOrder);
  await deliverOrder(phone, secondOrder);
  await openProof(phone, draftOrder);

  await pauseClock(page);
  await page.getByTestId('receiver-name').fill('Marta Salas');
  await page.clock.fastForward('14:59');
  await expect(page.getByTestId('lock-warning')).toContainText('The app locks in under 2 minutes');
  await expect(page.getByTestId('confirm-delivery')).toBeVisible();
  await page.clock.runFor(1000);
  await expect(getLockHeading(page)).toBeVisible();
  await expect(page.getByText(draftOrder.customer.name)).toHaveCount(0);

  await page.clock.resume();
  await page.reload();
  await expect(page.getByText('2 deliveries are safe on this phone')).toBeVisible();
  await expect(page.getByText('1 draft is not confirmed yet')).toBeVisible();
  await expect(page.getByText('Signing in needs a connection')).toBeVisible();
  expect(await countServerDeliveries()).toBe(0);

  await phone.setDevice({ isOffline: false });
  await phone.signIn(team.courier);
  await expect.poll(countServerDeliveries).toBe(2);
  await page.getByTestId('draft-banner').getByText('Resume').click();
  await expect(page.getByTestId('receiver-name')).toHaveValue('Marta Salas');
});

test('a touch and a ring scan postpone the lock, which removes the camera and sheets', async ({
  team,
  openPhone,
}) => {
  await team.createOrder();
  const phone = await openPhone(team.courier, { clockTime: Date.now() });
  const { page } = phone;
  const warning = page.getByText('The app locks in under 2 minutes');

  await phone.advanceIdleTime(14 * MINUTE_MS);
  await expect(warning).toBeVisible();
  await page.getByRole('heading', { name: 'Orders', exact: true }).click();
  await expect(warning).toHaveCount(0);

  await page.getByRole('tab', { name: 'Scan' }).click();
  await phone.advanceIdleTime(14 * MINUTE_MS);
  await phone.sendRingCode('UNKNOWN1');
  await expect(page.getByTestId('scan-result')).toBeVisible();
  await phone.advanceIdleTime(14 * MINUTE_MS);
  await expect(warning).toBeVisible();
  await expect(page.locator('video')).toHaveCount(1);
  await phone.advanceIdleTime(MINUTE_MS);
  await expect(getLockHeading(page)).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);

  await phone.signIn(team.courier);
  await page.getByRole('button', { name: /^Status/ }).click();
  const applyButton = page.getByRole('dialog').getByRole('button', { name: 'Apply' });
  await expect(applyButton).toBeInViewport({ ratio: 1 });
  // As after sleep: the wall clock has moved, and the first touch comes before any timer.
  await pauseClock(page);
  await page.clock.setSystemTime((await getPageTimeMs(page)) + 15 * MINUTE_MS);
  await applyButton.click();
  await expect(getLockHeading(page)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a PIN chosen at sign-in unlocks offline, and the deliveries then upload by themselves', async ({
  server,
  team,
  openPhone,
}) => {
  server.config.OFFLINE_UNLOCK_HOURS = 8;
  const order = await team.createOrder();
  const phone = await openPhone(team.courier);
  const { page } = phone;
  await submitNewPin(page, '123456', '123457');
  await expect(page.getByText('That PIN is too easy to guess.')).toBeVisible();
  await expect(page.getByText('The two PINs are different.')).toBeVisible();
  await submitNewPin(page);
  await phone.waitForOrders(1);
  await phone.setDevice({ isOffline: true, biometricResult: 'unavailable' });
  await phone.advanceIdleTime(15 * MINUTE_MS);

  await page.getByLabel('Your PIN').fill('000001');
  await expect(page.getByText('Wrong PIN. 4 tries left.')).toBeVisible();
  await expect(page.getByLabel('Your PIN')).toHaveValue('');
  await page.getByLabel('Your PIN').fill(TEST_PIN);
  await deliverOrder(phone, order);
  const banner = page.getByTestId('sync-banner');
  await expect(banner).toContainText('1 pending · Sign in to update orders');
  await phone.setDevice({ isOffline: false });
  await expect(banner).not.toContainText('pending');
  expect((await team.courier.api.get(`/orders/${order.id}`)).body.status).toBe('delivered');

  await banner.click();
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: 'Sign in to update orders', exact: true }).click(),
  ]);
  await popup.locator(`[data-account-id="${team.courier.id}"]`).click({ noWaitAfter: true });
  await expect(page.getByRole('tab', { name: 'Orders', selected: true })).toBeVisible();
  await expect(banner).toHaveCount(0);
});
