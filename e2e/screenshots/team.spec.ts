import { computeCertificateReference } from '../../server/src/certificate/certificate-reference';
import { createUserFixture } from '../../server/src/testing/fixtures';
import {
  confirmDialog,
  getButton,
  getVisibleText,
  openOrder,
  openTab,
} from '../testing/supervisor-steps';
import { captureScreen, expect, test } from './fixtures';

test("Team and a courier's orders", async ({ seed, openPhone }) => {
  const { page, setDevice } = await openPhone(seed.sofia);
  await openTab(page, 'Team');
  await expect(getButton(page, /^Ana Quispe/)).toBeVisible();
  await captureScreen(page, 'team');
  await getButton(page, /^Ana Quispe/).click();
  await expect(page.getByTestId('order-row').first()).toBeVisible();
  await captureScreen(page, 'team-orders');
  await page.getByTestId('order-row').first().click();
  await expect(getButton(page, 'Reassign')).toBeVisible();
  await captureScreen(page, 'team-order');
  await getButton(page, 'Reassign').click();
  await page.getByRole('radio', { name: /^Luis Mendoza/ }).click();
  await captureScreen(page, 'team-reassign');

  // Offline, so that the shared seed stays unchanged.
  await setDevice({ isOffline: true });
  await confirmDialog(page, 'Reassign to', 'Reassign to Luis Mendoza');
  await expect(getVisibleText(page, 'Not sent yet')).toBeVisible();
  await captureScreen(page, 'team-order-offline');
});

test('Move orders', async ({ seed, openPhone }) => {
  const { page } = await openPhone(seed.sofia);
  await openTab(page, 'Team');
  await page.getByRole('searchbox').fill(seed.mateo.name);
  await page.getByTestId('courier-card').filter({ hasText: seed.mateo.name }).click();
  await getButton(page, 'Move orders').click();
  await getButton(page, 'Range of stops').click();
  await page.getByRole('textbox', { name: 'Last stop' }).fill('500');
  await captureScreen(page, 'move-orders-range');
  await confirmDialog(page, 'Range of stops', 'Select');
  await page
    .getByRole('checkbox', { name: /^Stop / })
    .first()
    .click();
  await captureScreen(page, 'move-orders');
  await getButton(page, /^Move \d+$/).click();
  await page.getByRole('checkbox', { name: /^Luis Mendoza/ }).click();
  await page.getByRole('checkbox', { name: /^Valeria Campos/ }).click();
  await captureScreen(page, 'move-orders-couriers');
});

test('a delivered order and an alert', async ({ seed, server, openPhone }) => {
  const [order] = await server.queryRows(
    `select visits.id, orders.receipt_number from orders join visits on visits.order_id = orders.id
     where cardinality(photo_paths) = 3 and visits.courier_id = $1`,
    [seed.ana.id],
  );
  const { page, advanceIdleTime, signIn } = await openPhone(seed.sofia);
  await openOrder(page, order.receipt_number);
  await captureScreen(page, 'team-order-delivered');
  await getButton(page, 'Back').click();
  await page.getByRole('searchbox').fill('Arequipa');
  await expect(getButton(page, 'All dates')).toBeVisible();
  await captureScreen(page, 'team-search');
  await page.getByRole('searchbox').fill(computeCertificateReference(order.id));
  await expect(getButton(page, /^Certificate /)).toBeVisible();
  await captureScreen(page, 'team-search-certificate');
  await page.getByRole('searchbox').fill('7000001');
  await expect(page.getByTestId('bill-row').first()).toBeVisible();
  await captureScreen(page, 'team-search-account');

  await getButton(page, 'Send alert').click();
  await getButton(page, 'Send').click();
  await expect(page.getByText('Write the message')).toBeVisible();
  await captureScreen(page, 'send-alert-errors');
  await getButton(page, 'Choose a courier').click();
  await expect(page.getByRole('radio', { name: /^Ana Quispe/ })).toBeVisible();
  await captureScreen(page, 'send-alert-courier');

  await page.getByRole('radio', { name: /^Ana Quispe/ }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Av. Arenales is');
  await advanceIdleTime(15 * 60_000);
  await signIn(seed.sofia);
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'send-alert-restored');
});

test('Team when failing and empty', async ({ server, openPhone }) => {
  const { page, setDevice } = await openPhone(await createUserFixture(server, 'supervisor'));
  await setDevice({ isOffline: true });
  await openTab(page, 'Team');
  await expect(page.getByText('The team could not be loaded')).toBeVisible();
  await captureScreen(page, 'team-error');
  await setDevice({ isOffline: false });
  await expect(page.getByText('No couriers in your zones')).toBeVisible();
  await captureScreen(page, 'team-empty');
});
