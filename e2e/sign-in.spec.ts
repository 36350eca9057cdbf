import { once } from 'node:events';
import { createServer } from 'node:http';
import { deliverOrder } from './testing/delivery-steps';
import { expect, test } from './testing/fixtures';
import { createPhone } from './testing/phone';
import { startTestStack } from './testing/test-stack';

test('acceptance 1: sign-in routing', async ({ team, openPhone }) => {
  await team.createOrder({ routeSequence: 1, customer: { name: 'Julio Paredes' } });
  await team.createOrder({
    routeSequence: 2,
    customer: { name: 'Elena Muñoz', address: 'Jr. Risso 318' },
  });
  await team.createOrder({ courierId: team.otherCourier.id });
  const { page, submitSignIn, signIn } = await openPhone(null);

  await submitSignIn({ id: 'no-role' });
  await expect(page.getByRole('alert')).toContainText('This account has no access');

  await signIn(team.courier);
  await expect(page.getByRole('tab', { name: 'Orders', selected: true })).toBeVisible();
  await expect(page.getByTestId('order-row')).toHaveText([/Julio Paredes/, /Elena Muñoz/]);
});

test("the chosen language reaches the provider's page, and closing it is no failure", async ({
  openPhone,
}) => {
  const { page } = await openPhone(null);
  await page.getByRole('radio', { name: 'Español' }).click();
  const signInButton = page.getByRole('button', { name: 'Acceso corporativo' });
  const [popup] = await Promise.all([page.waitForEvent('popup'), signInButton.click()]);
  await expect(popup.getByRole('heading', { name: 'Elige una cuenta' })).toBeVisible();
  await popup.close();
  await expect(signInButton).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a shared phone uploads work after its owner has signed out, and a 401 signs the next user out', async ({
  server,
  team,
  openPhone,
}) => {
  const order = await team.createOrder();
  const getServerStatus = async () =>
    (await team.supervisor.api.get(`/orders/${order.id}`)).body.status;
  const phone = await openPhone(team.courier);
  const { page } = phone;
  await phone.waitForOrders(1);
  await phone.setDevice({ isOffline: true });
  await deliverOrder(phone, order);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog')).toContainText('1 delivery is safe on this phone');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Corporate sign-in' }).click();
  await expect(page.getByRole('alert')).toContainText('Sign-in failed, try again');

  await phone.setDevice({ isOffline: false });
  await phone.signIn(team.supervisor);
  await expect(page.getByRole('tab', { name: 'Dashboard', selected: true })).toBeVisible();
  await expect(page.getByTestId('sync-banner')).toHaveCount(0);

  phone.allowRequestFailures(401);
  await server.queryRows(
    `update sessions set revoked_at = now() where user_id = $1 and device_id <> 'test-device'`,
    [team.supervisor.id],
  );
  await page.reload();
  await expect(page.getByRole('button', { name: 'Corporate sign-in' })).toBeVisible();
  await expect.poll(getServerStatus).toBe('delivered');
});

test('sign-in fails when the provider hangs or goes down after a good attempt', async ({
  browser,
}) => {
  let isHanging = false;
  const provider = createServer((request, response) => {
    if (isHanging) return;
    const issuer = `http://${request.headers.host}`;
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify({ issuer, authorization_endpoint: `${issuer}/login` }));
  }).listen(0, '127.0.0.1');
  await once(provider, 'listening');
  const stack = await startTestStack({
    IDENTITY_PUBLIC_URL: `http://127.0.0.1:${provider.address().port}`,
    LOG_LEVEL: 'silent',
  });
  const { page, context } = await createPhone(browser, stack.appUrl);
  const signInButton = page.getByTestId('sign-in-button');
  const openPopup = async () =>
    (await Promise.all([page.waitForEvent('popup'), signInButton.click()]))[0];
  async function expectFailure() {
    const popup = await openPopup();
    await expect.poll(() => popup.isClosed(), { timeout: 30_000 }).toBe(true);
    await expect(page.getByRole('alert')).toContainText('Sign-in failed, try again');
  }

  try {
    const popup = await openPopup();
    await popup.waitForURL('**/login?*');
    await popup.close();

    isHanging = true;
    await expectFailure();
    provider.close().closeAllConnections();
    await expectFailure();
  } finally {
    provider.close().closeAllConnections();
    await context.close();
    await stack.stop();
  }
});
