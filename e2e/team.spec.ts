import { readFile } from 'node:fs/promises';
import { users } from '../server/src/database/schema/organization';
import { generateTestId } from '../server/src/testing/fixtures';
import { createDeliveryRequest } from '../server/src/testing/requests';
import { expect, test } from './testing/fixtures';
import {
  chooseOption,
  confirmDialog,
  getButton,
  getVisibleText,
  openOrder,
  openTab,
  reassignOpenOrder,
} from './testing/supervisor-steps';

test('acceptance 10: push', async ({ team, openPhone }) => {
  const order = await team.createOrder({ courierId: team.otherCourier.id });
  const [{ page }, courier] = await Promise.all([
    openPhone(team.supervisor),
    openPhone(team.courier),
  ]);
  const courierToast = courier.page.getByTestId('toast');
  await expect(courier.page.getByText('No orders assigned')).toBeVisible();
  await openTab(page, 'Team');

  await test.step('an alert reaches the couriers of a zone', async () => {
    await getButton(page, 'Send alert').click();
    await page.getByRole('radio', { name: 'A whole zone' }).click();
    await chooseOption(page, 'Choose a zone', 'Lince, 2 couriers');
    await page.getByRole('textbox', { name: 'Message' }).fill('Av. Arenales is closed');
    await getButton(page, 'Back').click();
    await confirmDialog(page, 'Discard this alert?', 'Keep editing');
    await getButton(page, 'Send').click();
    await expect(courierToast).toContainText('Av. Arenales is closed');
  });

  await getButton(page, /^Luis Mendoza/).click();
  await page.getByTestId('order-row').click();
  await reassignOpenOrder(page, team.courier.name);
  await expect(courierToast).toContainText('New order assigned', { timeout: 30_000 });
  await expect(courier.page.getByTestId('order-row')).toContainText(order.customer.name);

  await chooseOption(page, 'Change priority', 'High');
  await expect(courierToast).toContainText('Priority changed');
  await expect(courier.page.getByTestId('order-row')).toContainText('High');

  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'No orders assigned')).toBeVisible();
});

test('a reassignment made offline shows at once and survives a restart', async ({
  team,
  openPhone,
}) => {
  const [order] = await team.createOrders(2);
  const { page, setDevice } = await openPhone(team.supervisor, { clockTime: Date.now() });
  const deliveredCard = getButton(page, /^Delivered: 0 %, 0 of 2/);
  await expect(deliveredCard).toBeVisible();
  // Runs the timer that saves the results for offline use.
  await page.clock.fastForward(5000);
  await openTab(page, 'Team');
  await getButton(page, /^Ana Quispe/).click();
  await expect(page.getByTestId('order-row')).toHaveCount(2);

  await setDevice({ isOffline: true });
  await page.getByTestId('order-row').filter({ hasText: order.customer.name }).click();
  await reassignOpenOrder(page, team.otherCourier.name);
  await expect(page.getByTestId('order-summary')).toContainText('Not sent yet');
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('order-list')).toContainText(/Last updated: .*1 order ·/);
  await expect(page.getByTestId('order-row')).toHaveCount(1);

  await page.reload();
  await expect(page.getByTestId('sync-banner')).toContainText('1 pending');
  await expect(deliveredCard).toBeVisible();
  await setDevice({ isOffline: false });
  await expect
    .poll(async () => (await team.supervisor.api.get(`/orders/${order.id}`)).body.courierId)
    .toBe(team.otherCourier.id);
});

test('a supervisor finds a receipt, shares its certificate and reopens it', async ({
  team,
  server,
  openPhone,
}) => {
  const [order] = await team.createOrders(3);
  const delivery = createDeliveryRequest(order);
  await team.courier.api.post('/deliveries', delivery);
  await team.supervisor.api.sendRequest('PATCH', '/me', { biometricEnabled: true });
  const { page, setDevice } = await openPhone(team.supervisor, {
    device: { biometricResult: 'cancelled' },
  });
  await openOrder(page, order.receiptNumber);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share certificate').click(),
  ]);
  expect(download.suggestedFilename()).toBe(`certificate-${order.receiptNumber}.pdf`);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-.*%%EOF\n$/s);
  await expect
    .poll(() =>
      server.queryRows('select action from audit_entries where entity_id = $1', [delivery.id]),
    )
    .toContainEqual({ action: 'certificate.shared' });

  await getButton(page, 'Reopen').click();
  await confirmDialog(page, 'Reopen this order?', 'Reopen');
  await expect(page.getByTestId('toast')).toContainText('Your identity was not confirmed');
  await expect(page.getByTestId('order-summary')).toContainText('Delivered');

  await setDevice({ biometricResult: 'passed' });
  await getButton(page, 'Reopen').click();
  await confirmDialog(page, 'Reopen this order?', 'Reopen');
  await expect(page.getByText('Order reopened afterwards')).toBeVisible();
  await expect(page.getByTestId('order-summary')).toContainText('Pending');
});

test('each courier picker searches 1,000 couriers and renders few', async ({
  team,
  server,
  openPhone,
}) => {
  await server.database.insert(users).values(
    Array.from({ length: 998 }, (_, index) => ({
      id: generateTestId('u'),
      name: index === 0 ? 'Zoe Muñoz' : `Courier ${index}`,
      role: 'courier' as const,
      dailyGoal: 20,
      zoneIds: [team.zone.id],
    })),
  );
  const order = await team.createOrder();
  const { page } = await openPhone(team.supervisor);
  async function selectCourier(role: 'radio' | 'checkbox') {
    const picker = page.getByRole('dialog');
    const options = picker.getByRole(role);
    await expect(options.nth(3)).toBeVisible();
    expect(await options.count()).toBeLessThan(30);
    await picker.getByRole('searchbox').fill('xyz');
    await expect(picker).toContainText('No courier matches “xyz”.');
    await picker.getByRole('searchbox').fill('munoz');
    await expect(options).toHaveText([/Zoe Muñoz/]);
    await options.click();
  }

  await openTab(page, 'Review');
  await getButton(page, 'Courier').click();
  await selectCourier('checkbox');
  await confirmDialog(page, 'Courier', 'Apply');
  await expect(getButton(page, 'Courier · 1')).toBeVisible();

  await openTab(page, 'Team');
  await getButton(page, 'Send alert').click();
  await getButton(page, 'Choose a courier').click();
  await selectCourier('radio');
  await expect(getButton(page, 'Choose a courier: Zoe Muñoz')).toBeVisible();
  await getButton(page, 'Back').click();

  await openOrder(page, order.receiptNumber);
  await getButton(page, 'Reassign').click();
  await selectCourier('radio');
  await confirmDialog(page, 'Reassign to', 'Reassign to Zoe Muñoz');
  await expect(page.getByTestId('toast')).toContainText('Reassigned to Zoe Muñoz');
});

test("default filters apply to a courier's list, and not to a Dashboard figure's", async ({
  team,
  openPhone,
}) => {
  await team.createOrders(3, (index) => (index === 0 ? { priority: 'high' } : {}));
  const { page } = await openPhone(team.supervisor);
  const orderRows = page.getByTestId('order-row');
  await openTab(page, 'Settings');
  await getButton(page, 'Priority').click();
  await page.getByRole('checkbox', { name: 'High' }).click();
  await confirmDialog(page, 'Priority', 'Apply');

  await openTab(page, 'Team');
  await getButton(page, /^Ana Quispe/).click();
  await expect(orderRows).toHaveText([/High/]);
  await getButton(page, 'Back').click();

  await openTab(page, 'Dashboard');
  await getButton(page, /^Lince/).click();
  await expect(orderRows).toHaveCount(3);
});
