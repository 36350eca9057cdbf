import { GS1_CODE, MULTILINE_CODE, PAYMENT_CODE } from '../packages/domain/src/testing/bill-codes';
import {
  addPhotos,
  confirmDelivery,
  openScan,
  pressOrderAction,
  waitForVisits,
} from './testing/delivery-steps';
import { expect, test } from './testing/fixtures';

test('a ring scan counts on Orders and Order detail, and the holder takes two more taps', async ({
  team,
  server,
  openPhone,
}) => {
  const orders = await team.createOrders(3);
  const phone = await openPhone(team.courier);
  const { page } = phone;
  await phone.waitForOrders(3);
  await phone.sendRingCode(orders[2].qrValue);
  await page.getByRole('radio', { name: 'Holder' }).click();
  await confirmDelivery(phone);

  await page.getByTestId('order-row').filter({ hasText: orders[0].customer.address }).click();
  await phone.sendRingCode(orders[1].qrValue);
  await expect(page.getByTestId('scan-result')).toContainText('Code does not match this order');
  await page.getByRole('button', { name: 'Close' }).click();
  await phone.sendRingCode(orders[0].qrValue);
  await page.getByRole('radio', { name: 'Holder' }).click();
  await confirmDelivery(phone);

  expect(await phone.takeSounds()).toEqual(['success', 'success', 'error', 'success', 'success']);
  expect(await waitForVisits(server, team.courier, 2)).toMatchObject([
    { order_id: orders[2].id },
    { order_id: orders[0].id },
  ]);
});

test('a cancelled receipt scanned into the search box is named, and the search stays', async ({
  team,
  openPhone,
}) => {
  const [, order] = await team.createOrders(2, (index) =>
    index === 1 ? { status: 'cancelled' } : {},
  );
  const phone = await openPhone(team.courier);
  const { page } = phone;
  await phone.waitForOrders(2);
  await page.getByRole('searchbox').fill('Av.');
  await page.evaluate((code) => window.simulator!.typeRingCode(code), order.qrValue);
  await expect(page.getByTestId('scan-result')).toContainText('This receipt was cancelled');
  await expect(page.getByTestId('ring-scanner-input')).toBeFocused();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('searchbox')).toHaveValue('Av.');
});

test('a ring scan on Proof offers its receipt, and changes no field and presses no button', async ({
  team,
  server,
  openPhone,
}) => {
  const orders = await team.createOrders(4);
  const phone = await openPhone(team.courier);
  const { page } = phone;
  const nameField = page.getByLabel("Receiver's name");
  await phone.waitForOrders(4);
  await phone.sendRingCode(orders[0].qrValue);
  await page.getByRole('radio', { name: 'Holder' }).click();
  await addPhotos(phone, 3);
  await page.getByTestId('remove-photo').first().dblclick();
  await phone.sendRingCode(orders[1].qrValue);

  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('dialog').getByTestId('ring-scanner-input')).toBeFocused();
  await phone.sendRingCode(orders[2].qrValue);
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByTestId('ring-scanner-input')).toHaveCount(1);

  await nameField.fill('Julio Portero');
  await page.evaluate((code) => window.simulator!.typeRingCode(code), orders[3].qrValue);
  await expect(page.getByTestId('scan-offer')).toContainText('Add 3 receipts');
  await expect(nameField).toHaveValue('Julio Portero');
  await expect(page.getByTestId('remove-photo')).toHaveCount(2);
  expect(await phone.takeSounds()).toEqual(['success', 'prompt', 'prompt', 'prompt']);

  await page.getByRole('button', { name: 'Add to this proof' }).click();
  await expect(page.getByTestId('scan-summary')).toContainText(
    orders.map(({ customer }) => customer.name),
  );
  await page.getByTestId('other-relation-neighbour').click();
  await page.getByRole('button', { name: `Remove receipt ${orders[1].receiptNumber}` }).dblclick();
  await confirmDelivery(phone);
  expect(await waitForVisits(server, team.courier, 3)).toMatchObject(
    ['holder', 'neighbour', 'neighbour'].map((relation) => ({
      receiver_name: 'Julio Portero',
      receiver_relation: relation,
    })),
  );
});

test('the ring reads multi-line and GS1 codes, and one tap corrects its keyboard for good', async ({
  team,
  server,
  openPhone,
}) => {
  const codes = [MULTILINE_CODE, GS1_CODE, '20|14|S001|48.50|', '20|14|S002|61.20|'].map(
    (code) => `${code}${team.zone.id}`,
  );
  await team.createOrders(4, (index) => ({ qrValue: codes[index], unattendedAllowed: true }));
  const phone = await openPhone(team.courier, { device: { hasSymbologyPrefix: true } });
  const { page } = phone;
  await openScan(phone, 'Ring scanner', 'Mailbox');
  for (const code of codes.slice(0, 2)) await phone.sendRingCode(code);
  await expect(page.getByTestId('continuous-count')).toHaveText('2');
  expect(await phone.takeSounds()).toEqual(['success', 'success']);

  await phone.setDevice({ ringLayout: 'spain' });
  await phone.sendRingCode(codes[2]);
  await expect(page.getByTestId('scan-result')).toContainText(
    'The scanner changes some characters',
  );
  await page.getByRole('button', { name: 'Correct it on this phone' }).click();
  await page.reload();
  await openScan(phone, 'Mailbox');
  await phone.sendRingCode(codes[2]);
  await expect(page.getByTestId('continuous-count')).toHaveText('1');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Test the scanner' }).click();
  await phone.setDevice({ isCapsLockOn: true });
  await phone.sendRingCode(codes[3]);
  await expect(page.getByText('Caps Lock is on.')).toBeVisible();
  await expect(page.getByText('The scanner works')).toHaveCount(0);
  await page.getByRole('button', { name: 'Correct it on this phone' }).click();
  await expect(page.getByText('The scanner works')).toBeVisible();
  expect(await waitForVisits(server, team.courier, 3)).toMatchObject(
    Array(3).fill({ outcome_state: 'applied' }),
  );
});

test("a payment code beside the receipt's causes no error sound and no audit entry", async ({
  team,
  server,
  openPhone,
}) => {
  const order = await team.createOrder();
  const phone = await openPhone(team.courier);
  await pressOrderAction(phone, 'Deliver');
  await phone.presentCodeToCamera(PAYMENT_CODE, order.qrValue);
  await phone.page.getByRole('radio', { name: 'Holder' }).click();
  expect(await phone.takeSounds()).toEqual(['success']);
  await confirmDelivery(phone);
  await waitForVisits(server, team.courier, 1);
  expect(
    await server.queryRows('select action from audit_entries where user_id = $1', [
      team.courier.id,
    ]),
  ).not.toContainEqual({ action: 'scan.mismatched' });
});

test("a stop's receipts go into one proof, which opens after the last of them", async ({
  team,
  server,
  openPhone,
}) => {
  const orders = await team.createOrders(3, (index) =>
    index < 2 ? { customer: { address: `Av. Arequipa 10, Dpto. 10${index}` } } : {},
  );
  const phone = await openPhone(team.courier);
  const { page } = phone;
  await page.getByRole('button', { name: /^Deliver all at/ }).click();
  for (const index of [0, 2]) await phone.sendRingCode(orders[index].qrValue);
  await expect(page.getByText('1 of 2 receipts')).toBeVisible();
  await expect(page.getByTestId('scan-result')).toContainText('another address');
  await phone.sendRingCode(orders[1].qrValue);
  await page.getByLabel("Receiver's name").fill('Abel Ríos');
  await page.getByRole('radio', { name: 'Doorman' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('draft-banner')).toContainText('Unfinished delivery of 2 receipts');
  await page.getByRole('button', { name: 'Resume' }).click();
  await confirmDelivery(phone);
  await waitForVisits(server, team.courier, 2);
});

test('at 360 × 720 with 130 % text, a camera run keeps the frame and the result in view', async ({
  team,
  openPhone,
}) => {
  const orders = await team.createOrders(3, (index) => ({ unattendedAllowed: index > 0 }));
  const phone = await openPhone(team.courier, {
    viewport: { width: 360, height: 720 },
    device: { fontScale: 1.3 },
  });
  const { page } = phone;
  await openScan(phone, 'Mailbox');
  await phone.sendRingCode(orders[0].qrValue);
  await phone.setDevice({ isStorageFull: true });
  await page.getByTestId('add-photo').click();
  await expect(page.getByTestId('photo-failure')).toBeInViewport({ ratio: 1 });
  await phone.setDevice({ isStorageFull: false });
  await page.getByRole('button', { name: 'Back' }).click();
  await phone.sendRingCode(orders[1].qrValue);
  await expect(page.getByTestId('scan-result')).toContainText('Delivered');
  await expect(page.getByTestId('next-stop')).toContainText(
    `Skipped address${orders[0].customer.address}`,
  );

  await expect(async () => {
    let previousBottom = 0;
    for (const testId of ['next-stop', 'scan-frame', 'scan-result', 'draft-banner']) {
      const element = page.getByTestId(testId).filter({ visible: true });
      await expect(element).toBeInViewport({ ratio: 0.99 });
      const { y, height } = (await element.boundingBox())!;
      expect(y).toBeGreaterThanOrEqual(previousBottom);
      previousBottom = y + height;
    }
  }).toPass();
});
