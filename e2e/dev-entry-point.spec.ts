import { confirmDelivery } from './testing/delivery-steps';
import { monitorErrors } from './testing/error-monitor';
import { expect, test } from './testing/fixtures';

test('the panel delivers the next receipt at its address, offline, in the frame', async ({
  server,
  team,
  openPhone,
}) => {
  const [, order] = await team.createOrders(2, (index) => ({
    customer: { lat: -12.085, lng: -77.04 + index * 0.01 },
  }));
  const phone = await openPhone(team.courier, { viewport: { width: 1280, height: 900 } });
  const app = phone.getAppFrame();
  const panel = phone.page.getByRole('complementary', { name: 'Dev panel' });
  const listVisits = () =>
    server.queryRows(
      'select order_id, scan_method, out_of_zone from visits where courier_id = $1',
      [team.courier.id],
    );

  await phone.waitForOrders(2);
  await panel.getByRole('button', { name: 'Offline' }).click();
  await app.getByRole('tab', { name: 'Scan' }).click();
  await expect(app.getByTestId('ring-scanner-input')).toBeFocused();
  await panel.getByRole('button', { name: 'Next receipt' }).click();
  await expect(panel.getByRole('img', { name: `QR code ${order.qrValue}` })).toBeVisible();
  await panel.getByRole('button', { name: 'Scan with ring' }).click();
  await app.getByTestId('relation-holder').click();
  await confirmDelivery(phone);
  await expect(app.getByText('1 pending')).toBeVisible();
  expect(await listVisits()).toEqual([]);

  await panel.getByRole('button', { name: 'Online' }).click();
  await expect
    .poll(listVisits)
    .toEqual([{ order_id: order.id, scan_method: 'ring', out_of_zone: false }]);
});

test('a second tab links to a second origin, and takes over when the first closes', async ({
  server,
  openPhone,
}) => {
  const { page, context } = await openPhone(null);
  await expect(page.getByTestId('sign-in-button')).toBeVisible();
  const secondTab = await context.newPage();
  await secondTab.goto(server.appUrl);

  const link = secondTab.getByRole('link', { name: 'Open a second phone' });
  await expect(link).toHaveAttribute('href', `http://localhost:${new URL(server.appUrl).port}/`);
  await page.close();
  await expect(secondTab.getByTestId('sign-in-button')).toBeVisible();
});

test('the error monitor reports everything except declared request failures', async ({
  context,
  page,
}) => {
  const { allowRequestFailures, listErrors } = monitorErrors(context);
  // Playwright answers every request itself, so none is sent.
  await context.route('**', (route) => {
    const status = Number(new URL(route.request().url()).pathname.slice(1)) || 200;
    return route.fulfill({ status, contentType: 'text/html', body: '' });
  });
  await page.goto('http://localhost/');
  allowRequestFailures(409);

  await page.evaluate(async () => {
    for (const url of ['/409', '/500', 'http://unlisted.localhost/']) await fetch(url);
    console.error('Failed to load resource: a status of 409');
    reportError(new Error('Thrown by the page'));
  });

  await expect
    .poll(() => listErrors().sort())
    .toEqual([
      expect.stringContaining('Console error: Failed to load resource: a status of 409'),
      expect.stringContaining('status of 500'),
      'Request left loopback: http://unlisted.localhost/',
      expect.stringContaining('Uncaught exception: Error: Thrown by the page'),
    ]);
});
