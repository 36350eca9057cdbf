import { createIncidentRequest } from '../server/src/testing/requests';
import { deliverOrder } from './testing/delivery-steps';
import { expect, test } from './testing/fixtures';
import { createPastDeliveries } from './testing/history-fixture';

// 19:30 on Thursday in Lima is already Friday both in UTC and on the phone, which is set to Tokyo.
const CLOCK_TIME = '2027-01-08T00:30:00Z';

test('acceptance 11: productivity', async ({ server, team, openPhone }) => {
  server.setTime(CLOCK_TIME);
  await createPastDeliveries(server, team, Array(9).fill(Date.parse('2027-01-07T15:00:00Z')));
  const [order, ...rejectedOrders] = await team.createOrders(3);
  for (const rejectedOrder of rejectedOrders) {
    await team.courier.api.post('/incidents', createIncidentRequest(rejectedOrder));
  }
  const phone = await openPhone(team.courier, { clockTime: CLOCK_TIME, timezoneId: 'Asia/Tokyo' });
  const { page } = phone;
  await page.getByRole('tab', { name: 'Productivity' }).click();
  await expect(page.getByRole('group', { name: 'Pending: 1,' })).toBeVisible();

  await phone.setDevice({ isOffline: true });
  await deliverOrder(phone, order);
  await expect(page.getByTestId('day-progress')).toContainText('10 of 12 delivered');
  await page.getByRole('tab', { name: 'Productivity' }).click();

  await expect(page.getByRole('group', { name: 'Efficiency' })).toContainText('83 %');
  await expect(page.getByTestId('daily-goal')).toContainText(/50 %.*10 of 20/);
  await expect(page.getByRole('group', { name: 'Completed: 10,' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Thursday, 7 January: 10 deliveries' })).toBeVisible();

  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByTestId('history-day')).toHaveText(
    /Today, 7 Jan.*10 delivered · 2 incidents/,
  );
  await expect(
    page.getByTestId('history-row').filter({ hasText: order.receiptNumber }),
  ).toContainText(/19:3\d/);
});

test("Productivity shows the phone's figures while downloads are running", async ({
  server,
  team,
  openPhone,
}) => {
  await createPastDeliveries(server, team, [Date.now()]);
  const phone = await openPhone(null);
  const { page } = phone;
  let releaseDownload;
  const release = new Promise((resolve) => (releaseDownload = resolve));
  await page.route('**/orders/changes*', (route) => release.then(() => route.continue()));
  await page.route('**/history?*', () => {});
  await phone.signIn(team.courier);
  await page.getByRole('tab', { name: 'Productivity' }).click();
  await expect(page.getByText('Your work is still downloading')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Completed: 0,' })).toBeVisible();

  releaseDownload();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByTestId('history-row')).toBeVisible();
  await expect(page.getByText('Downloading earlier visits…')).toBeVisible();
  await page.getByRole('tab', { name: 'Productivity' }).click();
  await expect(page.getByRole('group', { name: 'Completed: 1,' })).toBeVisible();
});
