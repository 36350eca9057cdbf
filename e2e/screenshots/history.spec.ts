import { DAY_MS } from '@constancia/domain';
import { createDeliveryRequest } from '../../server/src/testing/requests';
import { createPastDeliveries } from '../testing/history-fixture';
import { captureScreen, expect, test } from './fixtures';

test('history', async ({ seed, openPhone }) => {
  const phone = await openPhone(seed.ana);
  const { page } = phone;
  await page.getByTestId('day-progress').waitFor();
  await phone.setDevice({ isOffline: true });
  await page.getByRole('tab', { name: 'History' }).click();
  await captureScreen(page, 'history-offline');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  await captureScreen(page, 'history-export-incomplete');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await phone.setDevice({ isOffline: false });
  await expect(page.getByTestId('history-list').getByRole('status')).toBeHidden();
  await captureScreen(page, 'history');
  await page.getByTestId('history-row').filter({ hasText: 'Delivered' }).first().click();
  await captureScreen(page, 'visit-delivery');
});

test('history without visits, and a visit without its files', async ({ team, openPhone }) => {
  const order = await team.createOrder();
  const phone = await openPhone(team.courier);
  const { page } = phone;
  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByText('No visits in this period').waitFor();
  await captureScreen(page, 'history-empty');

  phone.allowRequestFailures(404);
  const evidence = { signaturePath: `${order.id}.json`, photoPaths: [`${order.id}.jpg`] };
  await team.courier.api.post(
    '/deliveries',
    createDeliveryRequest(order, { ...evidence, lat: -12.1 }),
  );
  await page.reload();
  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByTestId('history-row').click();
  await expect(page.getByText('Not uploaded yet')).toHaveCount(2);
  await captureScreen(page, 'visit-not-uploaded');
});

test('history with visits that do not count, and a search of all dates', async ({
  server,
  team,
  openPhone,
}) => {
  const timesMs = [0, 1000, 2000, 200 * DAY_MS].map((ageMs) => Date.now() - ageMs);
  const orders = await createPastDeliveries(server, team, timesMs);
  const statement = 'update visits set outcome_state = $1, review_state = $2 where order_id = $3';
  await server.queryRows(statement, ['reopened', 'none', orders[1].id]);
  await server.queryRows(statement, ['not_applied', 'rejected', orders[2].id]);
  const { page } = await openPhone(team.courier);
  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByText('3 visits').waitFor();
  await captureScreen(page, 'history-not-counted');

  await page.getByRole('searchbox').fill(orders[3].customer.name);
  await page.getByRole('button', { name: 'Search all dates' }).click();
  await page.getByText('All your visits were searched.').waitFor();
  await captureScreen(page, 'history-all-dates');
});
