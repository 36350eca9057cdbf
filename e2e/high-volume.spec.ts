import {
  addPhotos,
  confirmDelivery,
  drawSignature,
  openProof,
  waitForVisits,
} from './testing/delivery-steps';
import { expect, test } from './testing/fixtures';

const SCAN_COUNT = 200;

test('continuous scanning: 200 ring scans offline with no tap give 200 deliveries', async ({
  team,
  server,
  openPhone,
}) => {
  test.slow();
  const orders = await team.createOrders(SCAN_COUNT + 1, (index) => ({
    unattendedAllowed: index < SCAN_COUNT,
  }));
  const inPersonOrder = orders.pop()!;
  const phone = await openPhone(team.courier);
  const { page } = phone;
  await phone.waitForOrders(SCAN_COUNT + 1);
  await phone.setDevice({ isOffline: true });
  await page.getByRole('tab', { name: 'Scan' }).click();
  await page.getByRole('radio', { name: 'Ring scanner' }).click();
  await page.getByRole('radio', { name: 'Mailbox' }).click();

  await phone.sendRingCode(orders.map(({ qrValue }) => qrValue).join('\n'));
  await expect(page.getByTestId('continuous-count')).toHaveText(String(SCAN_COUNT), {
    timeout: 120_000,
  });
  await expect(page.getByTestId('next-stop')).toContainText(inPersonOrder.customer.address);
  await phone.sendRingCode(orders[0].qrValue);
  await expect(page.getByTestId('scan-result')).toContainText('Already delivered at');
  await waitForVisits(server, team.courier, 0);

  await phone.setDevice({ isOffline: false });
  expect(await waitForVisits(server, team.courier, SCAN_COUNT)).toMatchObject(
    orders.map(({ id, customer }) => ({
      order_id: id,
      handover_method: 'mailbox',
      outcome_state: 'applied',
      lng: customer.lng,
      out_of_zone: false,
    })),
  );

  await phone.sendRingCode(inPersonOrder.qrValue);
  await page.getByRole('radio', { name: 'Holder' }).click();
  await expect(page.getByRole('radio', { name: 'Mailbox' })).toHaveCount(0);
  await confirmDelivery(phone);
  await expect(page.getByText('No more stops on your route')).toBeVisible();
});

test('a doorman signs once for several receipts', async ({ team, server, openPhone }) => {
  const orders = await team.createOrders(4);
  const phone = await openPhone(team.courier);
  const { page } = phone;
  await openProof(phone, orders[0]);
  await page.getByLabel("Receiver's name").fill('Abel Ríos');
  await page.getByRole('radio', { name: 'Doorman' }).click();
  await page.getByRole('button', { name: 'Add receipt' }).click();
  for (const index of [1, 2, 3, 0]) await phone.sendRingCode(orders[index].qrValue);
  await expect(page.getByText('Already scanned')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: `Remove receipt ${orders.pop()!.receiptNumber}` }).click();
  await drawSignature(phone);
  await addPhotos(phone, 1);
  await page.getByRole('button', { name: 'Confirm 3 deliveries' }).click();

  const visits = await waitForVisits(server, team.courier, 3);
  expect(visits).toMatchObject(
    orders.map(({ id, customer }) => ({
      order_id: id,
      lng: customer.lng,
      receiver_name: 'Abel Ríos',
      receiver_relation: 'doorman',
    })),
  );
  expect(new Set(visits.map((visit) => new Date(visit.occurred_at).getTime())).size).toBe(3);
  // One signature and one photo, each stored once per delivery.
  await expect
    .poll(() =>
      server.queryRows(
        'select count(distinct visit_id)::int as visit_count from evidence_files where visit_id = any($1) group by sha256',
        [visits.map(({ id }) => id)],
      ),
    )
    .toEqual([{ visit_count: 3 }, { visit_count: 3 }]);
});
