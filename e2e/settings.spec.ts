import { expect, test } from './testing/fixtures';

test('language and the biometric option, changed offline, follow the profile to another phone', async ({
  team,
  openPhone,
}) => {
  const phone = await openPhone(team.courier);
  const { page } = phone;
  await page.getByRole('tab', { name: 'Settings' }).click();
  await phone.setDevice({ isOffline: true });
  await page.getByRole('switch', { name: 'Biometric check' }).click();
  await page.getByRole('switch', { name: 'Sound' }).click();
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();

  await phone.setDevice({ isOffline: false });
  await expect
    .poll(async () => (await team.courier.api.get('/me')).body)
    .toMatchObject({ language: 'es', biometricEnabled: true });

  const { page: otherPage } = await openPhone(team.courier);
  await otherPage.getByRole('tab', { name: 'Ajustes' }).click();
  await expect(otherPage.getByRole('switch', { name: 'Verificación biométrica' })).toBeChecked();
  await expect(otherPage.getByRole('switch', { name: 'Sonido' })).toBeChecked();
});

test('default filters apply to Orders, and the scanner test records nothing', async ({
  team,
  openPhone,
}) => {
  const [order] = await team.createOrders(3, (index) =>
    index === 0 ? { priority: 'high', qrValue: `GN-${team.zone.id.replace(/[\W_]/g, '')}` } : {},
  );
  const phone = await openPhone(team.courier);
  const { page } = phone;
  const orderRows = page.getByTestId('order-row').filter({ visible: true });
  await expect(orderRows).toHaveCount(3);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Priority' }).click();
  await page.getByRole('checkbox', { name: 'High' }).click();
  await page.getByRole('button', { name: 'Apply' }).click();

  await page.getByRole('button', { name: 'Scanner mode' }).click();
  await page.getByRole('radio', { name: 'Ring scanner' }).click();
  await page.getByRole('button', { name: 'Test the scanner' }).click();
  await expect(page.getByText('Pair the scanner in Bluetooth settings')).toBeVisible();
  // A US scanner's hyphen arrives as an apostrophe under a Spanish keyboard layout.
  await phone.sendRingCode(order.qrValue.replace('-', "'"));
  await expect(page.getByText('Some characters arrive changed')).toBeVisible();
  await phone.sendRingCode(order.qrValue);
  await expect(page.getByText(`Receipt ${order.receiptNumber}`)).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(orderRows).toHaveText([/Pending/]);
});
