import { addCalendarDays } from '@constancia/domain';
import { computeCertificateReference } from '../server/src/certificate/certificate-reference';
import { getToday } from '../server/src/dependencies';
import { expect, test } from './testing/fixtures';
import { createCycleFixture, createEarlierBills } from './testing/supervisor-fixtures';
import { getButton, holdRequests, openOrder, openTab } from './testing/supervisor-steps';

test('a slow search shows no earlier row, and cancels the request that it supersedes', async ({
  team,
  openPhone,
}) => {
  const [firstOrder, secondOrder] = await team.createOrders(2, (index) => ({
    customer: { name: ['Elena Ccori', 'Julio Paredes'][index] },
  }));
  const { page } = await openPhone(team.supervisor);
  const rows = page.getByTestId('order-row');
  await openTab(page, 'Team');
  await page.getByRole('searchbox').fill('Ccori');
  await expect(rows).toContainText([firstOrder.receiptNumber]);
  await expect(rows).toContainText([team.courier.name]);

  const releaseRequests = await holdRequests(page, ({ pathname }) => pathname === '/orders');
  const [supersededRequest] = await Promise.all([
    page.waitForRequest(/search=Jul/),
    page.getByRole('searchbox').fill('Jul'),
  ]);
  await expect(page.getByTestId('team-list').getByLabel('Loading')).toBeVisible();
  await expect(rows).toHaveCount(0);
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request === supersededRequest),
    page.getByRole('searchbox').fill('Julio Paredes'),
  ]);
  releaseRequests();
  await expect(rows).toContainText([secondOrder.receiptNumber]);
});

test('free text says that it covers open and recent orders, and can cover all dates', async ({
  team,
  server,
  openPhone,
}) => {
  const dueDate = addCalendarDays(getToday(server), -90);
  const closedAt = `${dueDate}T17:00:00.000Z`;
  await team.createOrder({
    status: 'rejected',
    dueDate,
    statusChangedAt: closedAt,
    updatedAt: closedAt,
  });
  const { page } = await openPhone(team.supervisor);
  await openTab(page, 'Team');
  await page.getByRole('searchbox').fill('Huaman');
  await expect(page.getByText(/^Searching open orders and the last 7 days/)).toBeVisible();
  await expect(page.getByText('Nothing found')).toBeVisible();
  await getButton(page, 'All dates').click();
  await expect(page.getByTestId('order-row')).toContainText(['Rosa Huamán Torres']);
});

test("an account or a customer id opens the bills, and a reference the certificate's visit", async ({
  team,
  server,
  openPhone,
}) => {
  const { delivery, orders } = await createCycleFixture(server, team);
  const { customer, receiptNumber } = orders.onTime;
  await createEarlierBills(server, orders.onTime);
  await server.queryRows(`update customers set name = 'New Holder' where id = $1`, [customer.id]);
  const { page } = await openPhone(team.supervisor);
  await openTab(page, 'Team');
  for (const text of [customer.accountNumber, customer.id]) {
    await page.getByRole('searchbox').fill(text);
    await expect(page.getByTestId('bill-row')).toHaveText([
      new RegExp(`${receiptNumber}Delivered on time`),
      /Open.*2026-12-P07/,
      /Open.*2026-11-P07/,
    ]);
    await expect(page.getByTestId('order-row')).toHaveCount(0);
  }

  const reference = computeCertificateReference(delivery.id);
  await page.getByRole('searchbox').fill(reference.toLowerCase());
  await getButton(page, new RegExp(`^Certificate ${reference}, ${receiptNumber}`)).click();
  await expect(page.getByRole('heading', { name: customer.name })).toBeVisible();
  await getButton(page, 'Back').click();

  await test.step('an incident has a certificate', async () => {
    await openOrder(page, orders.notDelivered.receiptNumber);
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      getButton(page, 'Share certificate').click(),
    ]);
    expect(download.suggestedFilename()).toContain(orders.notDelivered.receiptNumber);
    await getButton(page, 'Back').click();
  });

  await test.step('a cancelled order offers no change', async () => {
    await openOrder(page, orders.cancelled.receiptNumber);
    await expect(page.getByText(/^The company cancelled this receipt/)).toBeVisible();
    await expect(getButton(page, /^(Reassign|Reopen|Change priority)$/)).toHaveCount(0);
    await getButton(page, 'Customer’s bills').click();
    await expect(page.getByTestId('bill-row')).toHaveText([/Cancelled/]);
  });
});
