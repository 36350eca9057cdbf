import { addCalendarDays } from '@constancia/domain';
import {
  addPhotos,
  pressOrderAction,
  waitForDoubleTapInterval,
  waitForVisits,
} from './testing/delivery-steps';
import { expect, test } from './testing/fixtures';

test('acceptance 7: Incident', async ({ team, server, openPhone }) => {
  const order = await team.createOrder({ status: 'en_route' });
  // Ten minutes before midnight in Lima, so that tomorrow comes before the inactivity lock.
  const clockTime = `${order.dueDate}T23:50:00-05:00`;
  const tomorrow = addCalendarDays(order.dueDate, 1);
  server.setTime(clockTime);
  const phone = await openPhone(team.courier, { clockTime });
  const { page } = phone;
  await pressOrderAction(phone, 'Incident');
  await page.getByRole('radio', { name: 'Customer absent' }).click();
  await page.getByRole('radio', { name: 'Reschedule' }).click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.getByRole('button', { name: 'Save incident' }).click();
  await expect(page.getByTestId('order-row')).toContainText('Rescheduled');
  expect(await waitForVisits(server, team.courier, 1)).toMatchObject([
    { reason: 'customer_absent', outcome: 'rescheduled', lat: expect.any(Number) },
  ]);
  expect(
    await server.queryRows('select status, rescheduled_to::text from orders where id = $1', [
      order.id,
    ]),
  ).toEqual([{ status: 'rescheduled', rescheduled_to: tomorrow }]);

  await phone.setDevice({ isOffline: true });
  await page.clock.fastForward('11:00');
  await expect(page.getByTestId('order-row')).toContainText('Pending');
});

test("an incident's note survives a restart, and leaving asks first", async ({
  team,
  server,
  openPhone,
}) => {
  const order = await team.createOrder({ status: 'en_route' });
  const phone = await openPhone(team.courier, { device: { location: 'none' } });
  const { page } = phone;
  const noteField = page.getByLabel('Note (required)');
  await pressOrderAction(phone, 'Deliver');
  await page.getByRole('button', { name: "Can't read the code" }).click();
  await page.getByRole('button', { name: 'Report an incident' }).click();
  await expect(noteField).toHaveValue('The QR code on the receipt cannot be read.');
  await noteField.clear();
  await waitForDoubleTapInterval(phone);
  await page.getByRole('button', { name: 'Save incident' }).click();
  await expect(page.getByText('Describe what happened')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await page.getByRole('button', { name: 'Incident', exact: true }).click();
  await page.getByRole('radio', { name: 'Other', exact: true }).click();
  await noteField.fill('The receipt is torn');
  await addPhotos(phone, 1);
  await page.reload();
  await page.getByRole('button', { name: 'Resume' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  const expectedDate = addCalendarDays(order.dueDate, 10);
  await page.getByRole('radio', { name: 'Another date' }).click();
  await phone.pickDate(expectedDate);
  await page.getByRole('button', { name: 'Save incident' }).click();

  await expect(page.getByTestId('order-row')).toBeVisible();
  await expect(page.getByTestId('draft-banner')).toHaveCount(0);
  expect(await waitForVisits(server, team.courier, 1)).toMatchObject([
    { note: 'The receipt is torn', lat: null, photo_paths: [expect.any(String)] },
  ]);
  expect((await team.courier.api.get(`/orders/${order.id}`)).body.rescheduledTo).toBe(expectedDate);
});
