import { captureScreen, expect, test } from './fixtures';

test('the inbox', async ({ seed, openPhone }) => {
  const { page, waitForOrders } = await openPhone(seed.ana);
  await waitForOrders(seed.ana.todayStopCount);
  await page.getByRole('button', { name: /^Notifications, \d+ unread/ }).click();
  await captureScreen(page, 'notifications');
});

test('the empty inbox', async ({ team, openPhone }) => {
  const { page } = await openPhone(team.courier);
  await page.getByRole('button', { name: 'Notifications' }).click();
  await expect(page.getByText('No notifications')).toBeVisible();
  await captureScreen(page, 'notifications-empty');
});
