import { generateTestId } from '../../server/src/testing/fixtures';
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

test('lasting messages', async ({ server, team, openPhone }) => {
  server.config.MIN_APP_VERSION = '99.0.0';
  await team.createOrders(4);
  const { page, advanceIdleTime, waitForOrders } = await openPhone(team.courier);
  await waitForOrders(4);
  await captureScreen(page, 'update-request');
  await page.getByRole('button', { name: 'Dismiss' }).click();

  for (const message of [
    'Av. Arequipa está cerrada entre las cuadras 20 y 24. Usa Petit Thouars.',
    'Llama a la base.',
  ]) {
    await team.supervisor.api.post('/alerts', {
      id: generateTestId('a'),
      courierId: team.courier.id,
      message,
    });
  }
  await expect(page.getByText('1 more alert')).toBeVisible();
  await advanceIdleTime(13 * 60_000);
  await captureScreen(page, 'pinned-alert');

  for (const text of ['Petit Thouars', 'Llama a la base']) {
    await page.getByTestId('pinned-alert').filter({ hasText: text }).getByRole('button').click();
  }
  const message = 'Avenida cerrada por obras hoy. '.repeat(10).slice(0, 300);
  await team.supervisor.api.post('/alerts', {
    id: generateTestId('a'),
    courierId: team.courier.id,
    message,
  });
  await expect(page.getByTestId('pinned-alert')).toContainText('obras');
  await captureScreen(page, 'pinned-alert-longest');
});
