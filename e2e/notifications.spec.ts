import type { Locator } from '@playwright/test';
import { generateTestId } from '../server/src/testing/fixtures';
import { reassignOrder } from '../server/src/testing/requests';
import { expect, test } from './testing/fixtures';

async function expectToastBelow(control: Locator) {
  const toast = control.page().getByTestId('toast');
  // Waits until the toast has stopped moving and can receive its own tap.
  await toast.click({ trial: true });
  const [toastBox, controlBox] = await Promise.all([toast.boundingBox(), control.boundingBox()]);
  expect(toastBox!.y).toBeGreaterThanOrEqual(controlBox!.y + controlBox!.height);
  expect(toastBox!.y + toastBox!.height).toBeLessThan(control.page().viewportSize()!.height / 2);
}

test('the inbox counts unread notifications and opens their order, and a lock removes an alert', async ({
  team,
  openPhone,
}) => {
  const order = await team.createOrder({ courierId: team.otherCourier.id, priority: 'normal' });
  const phone = await openPhone(team.courier);
  const { page } = phone;
  const toast = page.getByTestId('toast');
  const sendAlert = (message: string) =>
    team.supervisor.api.post('/alerts', {
      id: generateTestId('a'),
      courierId: team.courier.id,
      message,
    });
  await expect(page.getByText('No orders assigned')).toBeVisible();

  await reassignOrder(team.supervisor, order.id, team.courier.id);
  await expect(toast).toContainText('New order assigned');
  await expectToastBelow(page.getByRole('button', { name: /^Notifications/ }));
  await sendAlert('<b>Road works</b> on {{street}}');
  await page.getByRole('button', { name: 'Got it' }).click();
  await team.supervisor.api.post(`/orders/${order.id}/priority`, {
    id: generateTestId('p'),
    priority: 'high',
  });
  await expect(toast).toContainText('Priority');
  await page.getByRole('button', { name: 'Notifications, 2 unread' }).click();
  const cards = page.getByTestId('notification-card');
  await expect(cards.filter({ hasText: '<b>Road works</b> on {{street}}' })).toBeVisible();

  await cards.filter({ hasText: 'New order assigned' }).click();
  await expect(page.getByText(order.qrValue)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: '1 unread' })).toBeVisible();
  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await expect
    .poll(async () => (await team.courier.api.get('/notifications')).body.items)
    .toMatchObject(Array(3).fill({ read: true }));

  await sendAlert('Call the depot');
  await expect(page.getByTestId('pinned-alert')).toContainText('Call the depot');
  await reassignOrder(team.supervisor, order.id, team.otherCourier.id);
  await expect(toast).toContainText('Order reassigned');
  await expectToastBelow(page.getByRole('button', { name: 'Back' }));
  await phone.advanceIdleTime(15 * 60_000);
  await expect(page.getByText('Session locked')).toBeVisible();
  expect(await toast.or(page.getByTestId('pinned-alert')).count()).toBe(0);
});
