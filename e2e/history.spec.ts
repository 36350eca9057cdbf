import { readFile } from 'node:fs/promises';
import { DAY_MS } from '@constancia/domain';
import { parse } from 'csv-parse/sync';
import { expect, test } from './testing/fixtures';
import { createPastDeliveries } from './testing/history-fixture';

test('acceptance 12: export', async ({ server, team, openPhone }) => {
  // Two days apart, so that most of them are older than a new phone's first download.
  const timesMs = Array.from({ length: 12 }, (_, index) => Date.now() - index * 2 * DAY_MS);
  const orders = await createPastDeliveries(server, team, timesMs);
  const phone = await openPhone(team.courier);
  const { page } = phone;
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByText('12 visits')).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export CSV' }).click(),
  ]);
  const rows = parse(await readFile(await download.path()), { bom: true });
  expect(rows).toHaveLength(13);
  expect(rows.map((row) => row[2])).toEqual([
    'Receipt number',
    ...orders.map(({ receiptNumber }) => receiptNumber),
  ]);
  await expect
    .poll(() =>
      server.queryRows('select action from audit_entries where user_id = $1', [team.courier.id]),
    )
    .toContainEqual({ action: 'history.exported' });

  await test.step('offline, History names its period and opens the oldest visit', async () => {
    await phone.setDevice({ isOffline: true });
    await expect(page.getByText(/This phone holds your history since/)).toBeVisible();
    await page.getByRole('searchbox').fill(orders[11].receiptNumber);
    await expect(page.getByTestId('history-row')).toHaveCount(1);
    await page.getByTestId('history-row').click();
    await expect(page.getByTestId('visit-evidence')).toContainText(orders[11].customer.name);
  });
});

test('History warns before an incomplete export, then completes itself online', async ({
  server,
  team,
  openPhone,
}) => {
  const timesMs = Array.from(
    { length: 100 },
    (_, index) => Date.now() - (index < 3 ? 0 : 20 * DAY_MS) - index * 1000,
  );
  const orders = await createPastDeliveries(server, team, timesMs);
  const phone = await openPhone(team.courier);
  const { page } = phone;
  await phone.waitForOrders(3);
  await phone.setDevice({ isOffline: true });
  await page.getByRole('tab', { name: 'History' }).click();

  await page.getByRole('button', { name: 'Export CSV' }).click();
  await expect(page.getByText(/some visits may be missing/)).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export 3 visits' }).click(),
  ]);
  expect(parse(await readFile(await download.path()))).toHaveLength(4);

  await phone.setDevice({ isOffline: false });
  await expect(page.getByText('100 visits')).toBeVisible();
  const list = page.getByTestId('history-list');
  await expect(async () => {
    await list.evaluate((element) => (element.scrollTop = element.scrollHeight));
    expect(await list.textContent()).toContain(orders.at(-1).receiptNumber);
  }).toPass();
});

test('History searches all dates, and says when it cannot', async ({ server, team, openPhone }) => {
  const [, order] = await createPastDeliveries(server, team, [
    Date.now(),
    Date.now() - 300 * DAY_MS,
  ]);
  const phone = await openPhone(team.courier);
  const { page } = phone;
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByText('1 visit', { exact: true })).toBeVisible();
  await phone.setDevice({ isOffline: true });
  await page.getByRole('searchbox').fill(order.customer.address);
  await page.getByRole('button', { name: 'Search all dates' }).click();
  await expect(page.getByText('Older visits were not searched')).toBeVisible();

  await phone.setDevice({ isOffline: false });
  await expect(page.getByText('All your visits were searched.')).toBeVisible();
  await expect(page.getByTestId('history-row')).toContainText(order.receiptNumber);
});
