import { METERS_PER_DEGREE_LATITUDE } from '@constancia/domain';
import { CUSTOMER_POSITION } from '../server/src/testing/fixtures';
import {
  addPhotos,
  confirmDelivery,
  drawSignature,
  openProof,
  pressOrderAction,
  waitForVisits,
} from './testing/delivery-steps';
import { expect, test } from './testing/fixtures';

test('acceptance 3: Wrong code', async ({ team, server, openPhone }) => {
  const order = await team.createOrder({ status: 'en_route', routeSequence: 1 });
  const otherOrder = await team.createOrder({
    routeSequence: 2,
    customer: { address: 'Jr. Risso 120' },
  });
  const phone = await openPhone(team.courier);
  const { page } = phone;
  await pressOrderAction(phone, 'Deliver');
  await phone.presentCodeToCamera(otherOrder.qrValue);
  await expect(page.getByText('Code does not match this order', { exact: true })).toBeVisible();

  await expect
    .poll(() =>
      server.queryRows('select action from audit_entries where entity_id = $1', [order.id]),
    )
    .toEqual([{ action: 'scan.mismatched' }]);
  await waitForVisits(server, team.courier, 0);
  await page.reload();
  await expect(page.getByTestId('order-row').first()).toContainText('En route');
  await expect(page.getByTestId('draft-banner')).toHaveCount(0);
});

test('acceptance 4: Ring delivery', async ({ team, server, openPhone }) => {
  const order = await team.createOrder();
  const position = { lat: -12.0851, lng: -77.0349 };
  const phone = await openPhone(team.courier, { device: { location: position } });
  const { page } = phone;
  await pressOrderAction(phone, 'Start route');
  await page.getByRole('button', { name: 'Deliver', exact: true }).click();
  await page.getByRole('radio', { name: 'Ring scanner' }).click();
  await expect(page.getByText('Pair the scanner in Bluetooth settings')).toBeVisible();

  const beforeScanMs = Date.now();
  await phone.sendRingCode(order.qrValue);
  await page.getByRole('button', { name: 'Confirm delivery' }).click();
  const afterScanMs = Date.now();
  await expect(page.getByText('Enter a name of 2 to 80 characters')).toBeVisible();
  await expect(page.getByText('Choose who received it')).toBeVisible();
  await page.getByLabel("Receiver's name").fill('Inés Huamán');
  await page.getByRole('radio', { name: 'Family' }).click();
  await drawSignature(phone);
  await page.getByRole('button', { name: 'Confirm delivery' }).dblclick();
  await expect(page.getByTestId('order-row')).toContainText('Delivered');
  await expect(page.getByRole('heading', { name: 'Scan the receipt' })).toHaveCount(0);

  const [visit] = await waitForVisits(server, team.courier, 1);
  expect(visit).toMatchObject({
    ...position,
    scan_method: 'ring',
    receiver_name: 'Inés Huamán',
    receiver_relation: 'family',
    out_of_zone: false,
    review_state: 'none',
  });
  expect(new Date(visit.occurred_at).getTime()).toBeGreaterThanOrEqual(beforeScanMs);
  expect(new Date(visit.occurred_at).getTime()).toBeLessThanOrEqual(afterScanMs);
  expect((await team.courier.api.get(`/orders/${order.id}`)).body.status).toBe('delivered');
  await expect
    .poll(
      async () =>
        (await team.courier.api.get(`/photos/${visit.signature_path}`)).body.strokes?.length,
    )
    .toBe(2);
  expect(
    await server.queryRows('select action from audit_entries where user_id = $1', [
      team.courier.id,
    ]),
  ).toContainEqual({ action: 'delivery.recorded' });

  await page.reload();
  await page.getByRole('tab', { name: 'Scan' }).click();
  await phone.sendRingCode(order.qrValue);
  await expect(page.getByText(/^Already delivered at \d\d:\d\d$/)).toBeVisible();
});

test('acceptance 9: High value', async ({ team, server, openPhone }) => {
  const order = await team.createOrder({ highValue: true });
  const phone = await openPhone(team.courier, { device: { biometricResult: 'cancelled' } });
  const { page } = phone;
  await openProof(phone, order);
  await page.getByRole('radio', { name: 'Holder' }).click();
  await page.getByRole('button', { name: 'Confirm delivery' }).click();
  await expect(page.getByText('The delivery was not saved')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('order-row')).toContainText('Pending');
  await waitForVisits(server, team.courier, 0);

  await phone.setDevice({ biometricResult: 'passed' });
  await page.getByRole('button', { name: 'Resume' }).click();
  await confirmDelivery(phone);
  expect(await waitForVisits(server, team.courier, 1)).toMatchObject([
    { biometric_passed: true, review_state: 'none' },
  ]);
});

test('a delivery 500 m outside the zone is warned about and saved for review', async ({
  team,
  server,
  openPhone,
}) => {
  const order = await team.createOrder();
  const phone = await openPhone(team.courier, { device: { location: 'outside_zone' } });
  await openProof(phone, order);
  await expect(phone.page.getByText('Scanned out of zone')).toBeVisible();
  await phone.page.getByRole('radio', { name: 'Holder' }).click();
  await confirmDelivery(phone);
  expect(await waitForVisits(server, team.courier, 1)).toMatchObject([
    { out_of_zone: true, review_state: 'pending', receiver_name: order.customer.name },
  ]);
});

test("confirming 300 m away and two minutes later stores the scan's time and position", async ({
  team,
  server,
  openPhone,
}) => {
  const order = await team.createOrder();
  const phone = await openPhone(team.courier, {
    clockTime: Date.now(),
    device: { location: CUSTOMER_POSITION },
  });
  const { page } = phone;
  await openProof(phone, order);
  await expect(page.getByText('In zone, 0 m away')).toBeVisible();
  const afterScanMs = await page.evaluate(() => Date.now());

  await phone.setDevice({
    location: {
      ...CUSTOMER_POSITION,
      lat: CUSTOMER_POSITION.lat + 300 / METERS_PER_DEGREE_LATITUDE,
    },
  });
  await page.clock.fastForward('02:00');
  await page.getByRole('radio', { name: 'Holder' }).click();
  await confirmDelivery(phone);

  const [visit] = await waitForVisits(server, team.courier, 1);
  expect(visit).toMatchObject({ ...CUSTOMER_POSITION, out_of_zone: false });
  expect(new Date(visit.occurred_at).getTime()).toBeLessThanOrEqual(afterScanMs);
});

test('a draft resumes after a restart, and is held for review when its order was reassigned', async ({
  team,
  server,
  openPhone,
}) => {
  const order = await team.createOrder();
  const phone = await openPhone(team.courier);
  const { page } = phone;
  phone.allowRequestFailures(409);
  await openProof(phone, order);
  await page.getByLabel("Receiver's name").fill('Teo Salas');
  await page.getByRole('radio', { name: 'Neighbour' }).click();
  await drawSignature(phone);
  await addPhotos(phone, 1);
  const expectedSummary = await page.getByTestId('scan-summary').textContent();

  await addPhotos(phone, 1);
  await page.reload();
  await page.getByRole('button', { name: 'Resume' }).click();
  await expect(page.getByTestId('scan-summary')).toHaveText(expectedSummary!);
  await expect(page.getByText('Photos · 2 of 3')).toBeVisible();

  await team.supervisor.api.post(`/orders/${order.id}/assignment`, {
    id: order.id,
    courierId: team.otherCourier.id,
  });
  await expect(page.getByTestId('proof-notice')).toContainText('Order reassigned');
  await confirmDelivery(phone);
  const [visit] = await waitForVisits(server, team.courier, 1);
  expect(visit).toMatchObject({
    receiver_name: 'Teo Salas',
    receiver_relation: 'neighbour',
    review_reasons: ['order_conflict'],
  });
  await expect
    .poll(() => server.queryRows('select path from evidence_files where visit_id = $1', [visit.id]))
    .toHaveLength(3);
});

test('a delivery recovers from denied permissions, no GPS signal and a full disk', async ({
  team,
  server,
  openPhone,
}) => {
  const order = await team.createOrder({ status: 'en_route' });
  const phone = await openPhone(team.courier, {
    clockTime: Date.now(),
    device: { location: 'denied', camera: 'denied' },
  });
  const { page } = phone;
  await pressOrderAction(phone, 'Deliver');
  await expect(page.getByText('Location access is off')).toBeVisible();
  await phone.sendRingCode(order.qrValue);
  await expect(page.getByTestId('scan-result')).toContainText('Not recorded');
  await phone.setDevice({ location: 'none' });
  await page.getByRole('button', { name: 'Use the ring scanner' }).click();
  await phone.sendRingCode(order.qrValue);
  await page.getByRole('radio', { name: 'Holder' }).click();

  await page.clock.fastForward(16_000);
  await expect(page.getByText('No GPS signal')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Confirm delivery' })).toBeDisabled();
  await phone.setDevice({ location: 'at_address', isStorageFull: true });
  await drawSignature(phone);
  await page.getByRole('button', { name: 'Confirm delivery' }).click();
  await expect(page.getByTestId('proof-notice')).toContainText('out of space');

  await phone.setDevice({ isStorageFull: false });
  await confirmDelivery(phone);
  expect(await waitForVisits(server, team.courier, 1)).toMatchObject([
    { review_reasons: ['late_location_fix'] },
  ]);
});
