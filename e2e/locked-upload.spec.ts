import { generateTestId } from '../server/src/testing/fixtures';
import { deliverOrder } from './testing/delivery-steps';
import { expect, test } from './testing/fixtures';

const LOCK_TIMEOUT_MS = 15 * 60_000;

async function lockWithTwoDeliveries({ server, team, openPhone }) {
  const orders = await team.createOrders(2);
  const phone = await openPhone(team.courier);
  await phone.waitForOrders(2);
  await phone.setDevice({ isOffline: true });
  await deliverOrder(phone, orders[0], { photoCount: 1 });
  await deliverOrder(phone, orders[1]);
  await phone.advanceIdleTime(LOCK_TIMEOUT_MS);
  const notice = phone.page.getByTestId('unsent-work');
  await expect(notice).toContainText('2 deliveries are safe on this phone');
  await expect(notice).toContainText('nobody has to sign in');

  const listStoredVisits = () =>
    server.queryRows(
      `select outcome_state, path is not null as has_file
       from visits left join evidence_files on visit_id = id where courier_id = $1 order by 2`,
      [team.courier.id],
    );
  const expectUploads = () =>
    expect.poll(listStoredVisits, { timeout: 60_000 }).toEqual([
      { outcome_state: 'applied', has_file: false },
      { outcome_state: 'applied', has_file: true },
    ]);
  return { phone, page: phone.page, orders, notice, expectUploads };
}

test('offline deliveries upload from the lock screen', async ({ server, team, openPhone }) => {
  const scenario = await lockWithTwoDeliveries({ server, team, openPhone });
  await scenario.phone.setDevice({ isOffline: false });
  await scenario.expectUploads();
  await expect(scenario.notice).toHaveCount(0);
  await expect(scenario.page.getByRole('heading', { name: 'Session locked' })).toBeVisible();
});

test('offline deliveries upload while a second courier is signed in', async ({
  server,
  team,
  openPhone,
}) => {
  const scenario = await lockWithTwoDeliveries({ server, team, openPhone });
  const { phone, page, orders, notice } = scenario;
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  await page.route('**/deliveries', (route) => release.then(() => route.continue()));
  await phone.setDevice({ isOffline: false });
  await phone.signIn(team.otherCourier);

  await page.getByTestId('sync-banner').getByText('2 pending from other users').click();
  await expect(notice).toContainText('2 deliveries are safe on this phone');
  await expect(page.getByText('Everything is uploaded')).toHaveCount(0);
  await expect(page.getByText(orders[0].customer.name)).toHaveCount(0);

  releaseRequests();
  await scenario.expectUploads();
  await expect(page.getByText('Everything is uploaded')).toBeVisible();
});

test('the background task notifies of unsent work and of unread messages', async ({
  server,
  team,
  openPhone,
}) => {
  const { phone, expectUploads } = await lockWithTwoDeliveries({ server, team, openPhone });
  const readSystemEvents = async () => JSON.stringify(await phone.listSystemEvents());
  await phone.runBackgroundTask();
  expect(await readSystemEvents()).toContain('Work on this phone is not uploaded yet');

  const alert = { id: generateTestId('a'), courierId: team.courier.id, message: 'Avoid Risso' };
  await team.supervisor.api.post('/alerts', alert);
  await phone.setDevice({ isOffline: false });
  await phone.runBackgroundTask();
  await expectUploads();
  expect(await readSystemEvents()).toContain('You have 1 unread message');
  expect(await readSystemEvents()).not.toContain(alert.message);
});

test('the lock screen names a route start, and its owner once the token is revoked', async ({
  server,
  team,
  openPhone,
}) => {
  await team.createOrder();
  const phone = await openPhone(team.courier);
  const { page } = phone;
  await page.getByTestId('order-row').click();
  await phone.setDevice({ isOffline: true });
  await page.getByRole('button', { name: 'Start route' }).click();
  await expect(page.getByRole('button', { name: 'Start route' })).toHaveCount(0);
  await phone.advanceIdleTime(LOCK_TIMEOUT_MS);
  const notice = page.getByTestId('unsent-work');
  await expect(notice).toContainText('1 route start is safe on this phone');

  phone.allowRequestFailures(401);
  const statement = 'update upload_tokens set revoked_at = now() where user_id = $1';
  await server.queryRows(statement, [team.courier.id]);
  await phone.setDevice({ isOffline: false });
  await expect(notice).toContainText(`Waiting for ${team.courier.name} to sign in here.`);
});
