import { createDeliveryRequest } from '../../server/src/testing/requests';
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
