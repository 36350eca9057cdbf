import { readFile } from 'node:fs/promises';
import { users } from '../server/src/database/schema/organization';
import { deviceStatuses } from '../server/src/database/schema/devices';
import { generateTestId } from '../server/src/testing/fixtures';
import { createDeliveryRequest, reassignOrder } from '../server/src/testing/requests';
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
    await expect(courier.page.getByTestId('pinned-alert')).toContainText('Av. Arenales is closed');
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
  await expect(page.getByTestId('visit-evidence')).toContainText('Order reopened');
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

test('an alert survives the lock, and is reported as queued while the server answers 503', async ({
  team,
  openPhone,
}) => {
  const phone = await openPhone(team.supervisor);
  const { page } = phone;
  const messageField = page.getByRole('textbox', { name: 'Message' });
  await openTab(page, 'Team');
  await getButton(page, 'Send alert').click();
  await chooseOption(page, 'Choose a courier', team.courier.name);
  await messageField.fill('Av. Arenales is');
  await phone.advanceIdleTime(15 * 60_000);
  await phone.signIn(team.supervisor);

  await getButton(page, 'Continue').click();
  await expect(messageField).toHaveValue('Av. Arenales is');
  await expect(getButton(page, `Choose a courier: ${team.courier.name}`)).toBeVisible();
  phone.allowRequestFailures(503);
  await page.route('**/alerts', (route) =>
    route.fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await getButton(page, 'Send').click();
  await expect(page.getByTestId('toast')).toContainText('Alert waiting to be sent');
  await expect(page.getByTestId('sync-banner')).toContainText('1 pending');
  await expect(page.getByText('You have an unfinished alert')).toHaveCount(0);
});

test('Team lists first the couriers who need help, and says why', async ({
  team,
  server,
  openPhone,
}) => {
  await team.createOrder();
  await team.createOrders(7, () => ({ courierId: team.otherCourier.id }));
  await server.queryRows('update users set active = false where id = $1', [team.otherCourier.id]);
  await server.database.insert(deviceStatuses).values({
    userId: team.courier.id,
    deviceId: 'phone-1',
    lastContactAt: new Date(Date.now() - 20 * 60_000).toISOString(),
    unsentCount: 12,
  });
  // The age of the contact is by the server's clock.
  const { page } = await openPhone(team.supervisor, { clockTime: Date.now() + 25 * 60_000 });
  await openTab(page, 'Team');
  await expect(page.getByTestId('courier-card')).toContainText([
    /Luis Mendoza.*Inactive.*7 open orders to move/,
    /Ana Quispe.*Last contact: 2\d min ago.*12 unsent/,
  ]);
  await getButton(page, /^Luis Mendoza/).click();
  await expect(getButton(page, 'Move orders')).toBeVisible();
});

test("an order's history names both couriers, and its map shows the scan", async ({
  team,
  openPhone,
}) => {
  const order = await team.createOrder();
  const { body: movedOrder } = await reassignOrder(team.supervisor, order.id, team.otherCourier.id);
  await team.otherCourier.api.post(
    '/deliveries',
    createDeliveryRequest(movedOrder, { lat: -12.084 }),
  );
  const { page } = await openPhone(team.supervisor);
  await openOrder(page, order.receiptNumber);
  await expect(page.getByText('From Ana Quispe to Luis Mendoza')).toBeVisible();
  await expect(page.getByLabel(/^Map of .* and the captured point$/)).toBeVisible();
  await expect(page.getByTestId('order-summary')).toContainText(/Address.*Captured point/);
});
