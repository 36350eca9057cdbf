import { createUserFixture } from '../../server/src/testing/fixtures';
import { createDeliveryRequest } from '../../server/src/testing/requests';
import { chooseOption, getButton, getVisibleText } from '../testing/supervisor-steps';
import { captureScreen, expect, test } from './fixtures';

test('Dashboard', async ({ seed, openPhone }) => {
  const { page } = await openPhone(seed.sofia);
  await expect(getButton(page, /^Overdue: /)).toBeVisible();
  await captureScreen(page, 'dashboard');
  await page.getByRole('group', { name: 'Incidents by reason' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-charts');

  await page.getByRole('radio', { name: 'Heat map' }).click();
  await expect(page.getByTestId('heat-cell').first()).toBeVisible();
  await captureScreen(page, 'dashboard-heat-map');
  await chooseOption(page, /^Period: /, 'Last 30 days');
  await chooseOption(page, /^Zone: /, 'Lince');
  await expect(getButton(page, /out-of-zone deliver/i).first()).toBeVisible();
  await captureScreen(page, 'dashboard-heat-map-zone');

  await page.getByRole('radio', { name: 'Progress' }).click();
  await page.getByRole('group', { name: 'Deliveries per day' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-date-range');
});

test('Cycles', async ({ seed, openPhone }) => {
  const { page } = await openPhone(seed.sofia);
  const contractors = page.getByRole('group', { name: 'By contractor' });
  await page.getByRole('radio', { name: 'Cycles' }).click();
  await expect(contractors).toBeVisible();
  await captureScreen(page, 'cycles');
  await page.getByRole('group', { name: 'By zone' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'cycles-breakdown');
  await contractors.getByRole('button').first().click();
  await expect(getButton(page, /^Delivered on time: /)).toBeVisible();
  await captureScreen(page, 'cycle-contractor');
  await getButton(page, /^Delivered on time: /).click();
  await expect(page.getByTestId('bill-row').first()).toBeVisible();
  await captureScreen(page, 'cycle-orders');
});

test('the deliveries behind a pin', async ({ team, openPhone }) => {
  for (const order of await team.createOrders(3)) {
    await team.courier.api.post('/deliveries', createDeliveryRequest(order, { lat: -12.055 }));
  }
  const { page } = await openPhone(team.supervisor);
  await page.getByRole('radio', { name: 'Heat map' }).click();
  await getButton(page, '3 out-of-zone deliveries').click();
  await expect(getButton(page, /Ana Quispe/)).toHaveCount(3);
  await captureScreen(page, 'dashboard-pin');
});

test('Dashboard when empty, offline and failing', async ({ team, openPhone }) => {
  const { page, setDevice } = await openPhone(team.supervisor);
  await expect(getButton(page, /^Overdue: 0/)).toBeVisible();
  await captureScreen(page, 'dashboard-empty');
  await page.getByRole('radio', { name: 'Cycles' }).click();
  await expect(page.getByText('No billing cycles yet')).toBeVisible();
  await captureScreen(page, 'cycles-empty');
  await page.getByRole('radio', { name: 'Progress' }).click();
  await setDevice({ isOffline: true });
  await expect(getVisibleText(page, /^\W Last updated: /)).toBeVisible();
  await captureScreen(page, 'dashboard-offline');
  await page.getByRole('radio', { name: 'Heat map' }).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'dashboard-error');
});

test('Dashboard without zones', async ({ server, openPhone }) => {
  const { page } = await openPhone(await createUserFixture(server, 'supervisor'));
  await expect(page.getByText('No zones assigned')).toBeVisible();
  await captureScreen(page, 'dashboard-no-zones');
});
