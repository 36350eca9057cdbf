import {
  addPhotos,
  drawSignature,
  openProof,
  openScan,
  pressOrderAction,
} from '../testing/delivery-steps';
import { captureScreen, expect, test } from './fixtures';

test('scan', async ({ team, openPhone }) => {
  const [order] = await team.createOrders(1, () => ({ status: 'en_route' }));
  const phone = await openPhone(team.courier, {
    device: { location: 'services_disabled', camera: 'denied' },
  });
  const { page } = phone;
  await pressOrderAction(phone, 'Deliver');
  await captureScreen(page, 'scan-location-off');
  await phone.setDevice({ location: 'play_services_missing' });
  await page.getByText('This phone has no Google Play services').waitFor();
  await captureScreen(page, 'scan-no-play-services');
  await phone.setDevice({ location: 'at_address' });
  await page.getByText('Camera access is off').waitFor();
  await captureScreen(page, 'scan-camera-denied');
  await page.getByRole('radio', { name: 'Ring scanner' }).click();
  await captureScreen(page, 'scan-ring');
  await phone.setDevice({ camera: 'simulated' });
  await page.getByRole('radio', { name: 'Camera' }).click();
  await captureScreen(page, 'scan');
  await phone.sendRingCode('GN0000000');
  await captureScreen(page, 'scan-mismatch');
  await page.getByRole('radio', { name: 'Ring scanner' }).click();
  await captureScreen(page, 'scan-ring-mismatch');
  await phone.sendRingCode(order.qrValue.toLowerCase());
  await captureScreen(page, 'scan-altered');
  await page.getByRole('button', { name: "Can't read the code" }).click();
  await captureScreen(page, 'scan-unreadable');
  await page.getByRole('button', { name: 'Deliver with a photo' }).click();
  await phone.setDevice({ camera: 'denied' });
  await page.getByTestId('add-photo').click();
  await captureScreen(page, 'proof-unreadable');
});

test('continuous scanning', async ({ team, openPhone }) => {
  const orders = await team.createOrders(40, (index) => ({
    unattendedAllowed: index !== 9,
    customer: { accessNote: index === 5 ? 'Reja verde, detrás del mercado' : null },
  }));
  const phone = await openPhone(team.courier, { clockTime: Date.now() });
  const { page } = phone;
  await openScan(phone, 'Mailbox');
  for (const { qrValue } of orders.slice(0, 5)) await phone.sendRingCode(qrValue);
  await expect(page.getByTestId('continuous-count')).toHaveText('5');
  await captureScreen(page, 'scan-continuous');

  await page.getByRole('radio', { name: 'Ring scanner' }).click();
  await phone.setDevice({ location: 'none' });
  await page.clock.fastForward(11_000);
  for (const { qrValue } of orders.slice(6, 8)) await phone.sendRingCode(qrValue);
  await captureScreen(page, 'scan-continuous-no-fix');
  await page.getByTestId('run-list').click();
  await captureScreen(page, 'scan-run');
  await page.getByRole('button', { name: 'Report a mistake' }).first().click();
  await captureScreen(page, 'mistake');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  for (const { qrValue } of orders.slice(9, 11)) await phone.sendRingCode(qrValue);
  await page.getByRole('button', { name: 'Keep as a draft' }).click();
  for (const name of ['Back', 'Back', 'Close']) await page.getByRole('button', { name }).click();
  await page.getByRole('button', { name: 'Resume' }).click();
  await captureScreen(page, 'drafts');
});

test('proof', async ({ team, openPhone }) => {
  const orders = await team.createOrders(3);
  const phone = await openPhone(team.courier);
  const { page } = phone;
  await openProof(phone, orders[0]);
  await captureScreen(page, 'proof-empty');
  await page.getByRole('radio', { name: 'Holder' }).click();
  await drawSignature(phone);
  await addPhotos(phone, 1);
  await captureScreen(page, 'proof');

  await phone.sendRingCode(orders[0].qrValue);
  await captureScreen(page, 'proof-rescan');
  await phone.sendRingCode(orders[1].qrValue);
  await captureScreen(page, 'proof-offer');
  await page.getByRole('button', { name: 'Add to this proof' }).click();
  await page.getByRole('button', { name: 'Add receipt' }).click();
  await phone.sendRingCode(orders[2].qrValue);
  await captureScreen(page, 'scan-add-receipts');
  await page.getByRole('button', { name: 'Done' }).click();
  await captureScreen(page, 'proof-several-receipts');
  await page.getByRole('button', { name: 'Discard' }).click();
  await captureScreen(page, 'proof-discard');
});

test('proof warnings', async ({ team, openPhone }) => {
  const [order] = await team.createOrders(1, () => ({ unattendedAllowed: true }));
  const phone = await openPhone(team.courier, {
    clockTime: Date.now(),
    device: { location: 'none' },
  });
  const { page } = phone;
  await openProof(phone, order);
  await page.clock.fastForward(16_000);
  await captureScreen(page, 'proof-no-fix');
  await phone.setDevice({ location: 'outside_zone' });
  await page.getByRole('button', { name: 'Confirm delivery' }).click();
  await captureScreen(page, 'proof-out-of-zone-invalid');

  // A contact with the server would reset the time. A tap between the steps prevents the lock.
  await phone.setDevice({ isOffline: true });
  for (let stepIndex = 0; stepIndex < 3; stepIndex++) {
    await page.clock.fastForward('10:10');
    await page.getByRole('radio', { name: 'Mailbox' }).click();
  }
  await expect(page.getByText('Scanned over 30 minutes ago')).toBeVisible();
  await captureScreen(page, 'proof-late');
});

test('required proof', async ({ team, openPhone }) => {
  const [order] = await team.createOrders(1, () => ({
    requiredProof: ['signature', 'photo', 'receiver_document'],
  }));
  const phone = await openPhone(team.courier, {
    clockTime: Date.now(),
    device: { location: 'weak' },
  });
  const { page } = phone;
  await openProof(phone, order);
  await page.clock.fastForward(16_000);
  await expect(page.getByText('Weak GPS signal')).toBeVisible();
  await captureScreen(page, 'proof-weak-fix');
  await page.getByRole('radio', { name: 'Holder' }).click();
  await page.getByRole('button', { name: 'Confirm delivery' }).click();
  await captureScreen(page, 'proof-required');
});

test('incident', async ({ team, openPhone }) => {
  await team.createOrders(1);
  const phone = await openPhone(team.courier);
  const { page } = phone;
  await pressOrderAction(phone, 'Incident');
  await page.getByRole('button', { name: 'Save incident' }).click();
  await captureScreen(page, 'incident-invalid');
  await page.getByRole('radio', { name: 'Customer absent' }).click();
  await captureScreen(page, 'incident');
  await page.getByRole('radio', { name: 'Refused' }).click();
  await page.getByTestId('incident-note').fill('Dice que ya no es cliente y no quiso recibirlo.');
  await addPhotos(phone, 2);
  await captureScreen(page, 'incident-rejected');
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'incident-leave');
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Save incident' }).click();
  await page.getByTestId('order-row').click();
  await captureScreen(page, 'order-after-incident');
});
