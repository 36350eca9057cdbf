import {
  createDeliveryRequest,
  createIncidentRequest,
  decideReview,
} from '../server/src/testing/requests';
import { deliverOrder } from './testing/delivery-steps';
import { expect, test } from './testing/fixtures';
import { createSupervisor } from './testing/supervisor-fixtures';
import {
  applyReviewFilter,
  chooseOption,
  confirmDialog,
  getButton,
  getReviewCards,
  getVisibleText,
  holdRequests,
  openOrder,
  openTab,
  reassignOpenOrder,
} from './testing/supervisor-steps';

test('acceptance 5: out of zone', async ({ team, server, openPhone }) => {
  const order = await team.createOrder();
  const [{ page }, courier] = await Promise.all([
    openPhone(team.supervisor),
    openPhone(team.courier, { device: { location: 'outside_zone' } }),
  ]);
  await expect(getButton(page, /^Out of zone: 0,/)).toBeVisible();
  await courier.waitForOrders(1);
  await deliverOrder(courier, order, { withSignature: true, photoCount: 3 });

  await expect(getButton(page, /^Out of zone: 1,/)).toBeVisible();
  const [visit] = (await team.supervisor.api.get(`/orders/${order.id}`)).body.visits;
  expect(visit).toMatchObject({ outOfZone: true, reviewState: 'pending' });
  await expect
    .poll(() =>
      server.queryRows('select path from evidence_files where path = any($1)', [
        [visit.signaturePath, ...visit.photoPaths],
      ]),
    )
    .toHaveLength(4);
  await openTab(page, 'Review');
  await expect(getReviewCards(page)).toContainText([/Out of zone.*Rosa Huamán Torres/]);

  await test.step('the supervisor sees the signature and opens all three photos', async () => {
    await getReviewCards(page).getByRole('button').first().click();
    await expect(page.getByText('The receipt was scanned outside the Lince zone.')).toBeVisible();
    await expect(page.getByRole('img', { name: 'Signature' })).toBeVisible();
    const photoUris = new Set();
    for (const name of ['Photo 1 of 3', 'Photo 2 of 3', 'Photo 3 of 3']) {
      await getButton(page, name).click();
      await expect(getButton(page, 'Next photo')).toBeVisible();
      const photo = page.locator(`img[alt="${name}"]:visible`).last();
      await expect
        .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
        .toBeGreaterThan(0);
      photoUris.add(await photo.getAttribute('src'));
      await getButton(page, 'Close').click();
    }
    expect(photoUris.size).toBe(3);
  });

  await test.step('a rejection notifies the courier and reopens the order', async () => {
    await getButton(page, /^Reject: /).click();
    await getButton(page, 'Reject').click();
    await expect(page.getByText('Say why you are rejecting it')).toBeVisible();
    await page.getByRole('textbox', { name: 'Comment' }).fill('This is another street');
    await expect(page.getByRole('checkbox', { name: 'Also reopen the order' })).toBeChecked();
    await confirmDialog(page, 'Reject this delivery?', 'Reject');
    await expect(page.getByText('Nothing to review')).toBeVisible();
    await expect(courier.page.getByTestId('order-row')).toContainText('Pending');
    await courier.page.getByRole('button', { name: /^Notifications/ }).dispatchEvent('click');
    await expect(getVisibleText(courier.page, /This is another street/).first()).toBeVisible();
  });
});

test('a delivery made offline survives a reassignment and is accepted', async ({
  team,
  openPhone,
}) => {
  const order = await team.createOrder();
  const [{ page }, courier] = await Promise.all([
    openPhone(team.supervisor),
    openPhone(team.courier),
  ]);
  const readOrder = async () => (await team.supervisor.api.get(`/orders/${order.id}`)).body;
  courier.allowRequestFailures(409);
  await courier.waitForOrders(1);
  await courier.setDevice({ isOffline: true });
  await deliverOrder(courier, order);

  await openOrder(page, order.receiptNumber);
  await reassignOpenOrder(page, team.otherCourier.name);
  await expect.poll(readOrder).toMatchObject({ courierId: team.otherCourier.id });

  await courier.page.getByTestId('sync-banner').click();
  await courier.setDevice({ isOffline: false });
  await expect(courier.page.getByText('Order reassigned', { exact: true })).toBeVisible();
  await expect(courier.page.getByText('Order reassigned, waiting for review')).toBeVisible();
  expect(await readOrder()).toMatchObject({ status: 'pending', courierId: team.otherCourier.id });

  await getButton(page, 'Open in Review').click();
  await expect(
    page.getByText('Accepting marks the order delivered and credits Ana Quispe.'),
  ).toBeVisible();
  await getButton(page, /^Accept: /).click();
  await expect(page.getByTestId('order-summary')).toContainText('Delivered');
  await expect(courier.page.getByText('Everything is uploaded')).toBeVisible();
  expect(await readOrder()).toMatchObject({
    status: 'delivered',
    visits: [{ courierId: team.courier.id, outcomeState: 'applied', reviewState: 'accepted' }],
  });
});

test('of two simultaneous supervisors, the first stands and the second is told', async ({
  team,
  server,
  openPhone,
}) => {
  const firstSupervisor = await createSupervisor(server, team);
  const order = await team.createOrder();
  const delivery = createDeliveryRequest(order, { locationMocked: true });
  await team.courier.api.post('/deliveries', delivery);
  const { page, allowRequestFailures } = await openPhone(team.supervisor);
  allowRequestFailures(409);

  await openTab(page, 'Review');
  await getButton(page, /^Reject: /).click();
  await page.getByRole('textbox', { name: 'Comment' }).fill('Simulated position');
  await decideReview(firstSupervisor, delivery.id, 'accepted');
  await confirmDialog(page, 'Reject this delivery?', 'Reject');

  await expect(page.getByTestId('toast')).toContainText(
    'Another supervisor has already decided this.',
  );
  await chooseOption(page, /^Show: /, 'Decided');
  await expect(getReviewCards(page)).toContainText([/Accepted in review.*Ricardo Montoya/]);
  expect((await team.supervisor.api.get(`/orders/${order.id}`)).body.status).toBe('delivered');
});

test('filtered incidents are accepted together offline, and sent on reconnection', async ({
  team,
  server,
  openPhone,
}) => {
  for (const [courier, reason] of [
    [team.courier, 'refused'],
    [team.courier, 'refused'],
    [team.courier, 'wrong_address'],
    [team.otherCourier, 'refused'],
  ] as const) {
    const order = await team.createOrder({ courierId: courier.id });
    await courier.api.post('/incidents', createIncidentRequest(order, { reason }));
  }
  const listAcceptedVisits = () =>
    server.queryRows(
      `select courier_id, reason from visits where zone_id = $1 and review_state = 'accepted'`,
      [team.zone.id],
    );
  const { page, setDevice } = await openPhone(team.supervisor);
  await openTab(page, 'Review');
  await applyReviewFilter(page, 'Reason', 'Refused');
  await applyReviewFilter(page, 'Courier', team.courier.name);
  await expect(getReviewCards(page)).toHaveCount(2);

  await setDevice({ isOffline: true });
  await getButton(page, 'Select several').click();
  await getButton(page, 'Select all (2)').click();
  await getButton(page, 'Accept 2').click();
  await confirmDialog(page, 'Accept 2 incidents?', 'Accept');
  await expect(page.getByTestId('toast')).toContainText('Change waiting to be sent');
  await expect(getReviewCards(page)).toContainText(Array(2).fill('Accepted · Not sent yet'));
  await expect(page.getByRole('radio', { name: 'Incidents 0' })).toBeVisible();
  expect(await listAcceptedVisits()).toEqual([]);

  await setDevice({ isOffline: false });
  await expect
    .poll(listAcceptedVisits)
    .toEqual(Array(2).fill({ courier_id: team.courier.id, reason: 'refused' }));

  await test.step('a double tap accepts one item', async () => {
    await expect(page.getByTestId('sync-banner')).toHaveCount(0);
    await getButton(page, 'Update list').click();
    await getButton(page, 'Clear filters').click();
    await expect(getReviewCards(page)).toHaveCount(2);
    await getButton(page, /^Accept: /)
      .first()
      .dblclick();
    await expect.poll(listAcceptedVisits).toHaveLength(3);
    await expect(getButton(page, /^Accept: /)).toBeEnabled();
  });
});

async function recordIncidents(team, incidentCount: number) {
  const orders = await team.createOrders(incidentCount);
  const visits = [];
  for (const [index, order] of orders.entries()) {
    const createdAt = new Date(Date.parse(order.updatedAt) - incidentCount + index).toISOString();
    const request = createIncidentRequest(order, { createdAt });
    visits.push((await team.courier.api.post('/incidents', request)).body);
  }
  return { orders, visits };
}

test('a card that another supervisor decides stays in place, so a late tap decides nothing', async ({
  team,
  server,
  openPhone,
}) => {
  const { orders, visits } = await recordIncidents(team, 3);
  const { page, setDevice } = await openPhone(team.supervisor);
  const cards = getReviewCards(page);
  const listCardBoxes = () => Promise.all([0, 1, 2].map((index) => cards.nth(index).boundingBox()));
  await openTab(page, 'Review');
  await expect(cards).toContainText(orders.map(({ receiptNumber }) => receiptNumber));
  const acceptButton = getButton(page, /^Accept: /).first();
  await acceptButton.hover();
  const initialBoxes = await listCardBoxes();

  await decideReview(await createSupervisor(server, team), visits[0].id, 'accepted');
  await expect(cards.first()).toContainText('Accepted · Ricardo Montoya');
  await page.mouse.down();
  await page.mouse.up();
  expect(await listCardBoxes()).toEqual(initialBoxes);
  await expect(getButton(page, /^Accept: /)).toHaveCount(2);

  await acceptButton.click();
  await expect(page.getByTestId('toast')).toContainText(
    `Incident accepted${orders[1].receiptNumber}`,
  );
  await expect(cards.nth(1)).toContainText('Accepted · Sofía Vargas');
  await setDevice({ isOffline: true });
  await expect(getVisibleText(page, /Last updated: /).last()).toBeVisible();
  expect(await listCardBoxes()).toEqual(initialBoxes);
  expect((await team.supervisor.api.get('/reviews')).body.items).toMatchObject([
    { visit: { id: visits[2].id } },
  ]);
  await getButton(page, 'Update list').click();
  await expect(cards).toHaveCount(1);
});

test('a decided row is gone after a change of segment, before the list is refreshed', async ({
  team,
  openPhone,
}) => {
  const { orders } = await recordIncidents(team, 2);
  const { page } = await openPhone(team.supervisor);
  await openTab(page, 'Review');
  await page.getByRole('radio', { name: 'Incidents 2' }).click();
  await expect(getReviewCards(page)).toHaveCount(2);
  const releaseRequests = await holdRequests(
    page,
    ({ pathname, search }) => pathname === '/reviews' && search !== '',
  );

  await getButton(page, /^Accept: /)
    .first()
    .click();
  await expect(page.getByTestId('toast')).toContainText('Incident accepted');
  await page.getByRole('radio', { name: 'All 1' }).click();
  await expect(getReviewCards(page)).toHaveText([new RegExp(orders[1].receiptNumber)]);
  releaseRequests();
});

test('a Dashboard card opens Review at its top', async ({ team, openPhone }) => {
  await recordIncidents(team, 10);
  const { page } = await openPhone(team.supervisor);
  const list = page.getByTestId('review-list');
  await getButton(page, /^Open incidents: 10,/).click();
  await expect(getReviewCards(page).nth(2)).toBeVisible();
  await list.evaluate((element) => void (element.scrollTop = 800));
  await expect(page.getByRole('radio', { name: 'Incidents 10' })).not.toBeInViewport();

  await openTab(page, 'Dashboard');
  await getButton(page, /^Open incidents: 10,/).click();
  await expect.poll(() => list.evaluate((element) => element.scrollTop)).toBe(0);
});

test('a half-written comment survives the lock, and a proof rejected without reopening is counted', async ({
  team,
  openPhone,
}) => {
  const order = await team.createOrder();
  await team.courier.api.post(
    '/deliveries',
    createDeliveryRequest(order, { locationMocked: true }),
  );
  const phone = await openPhone(team.supervisor);
  const { page } = phone;
  const commentField = page.getByRole('textbox', { name: 'Comment' });
  await openTab(page, 'Review');
  await getButton(page, /^Reject: /).click();
  await commentField.fill('The position was');
  await phone.advanceIdleTime(15 * 60_000);
  await phone.signIn(team.supervisor);

  await openTab(page, 'Review');
  await getButton(page, /^Reject: /).click();
  await expect(commentField).toHaveValue('The position was');
  await page.getByRole('checkbox', { name: 'Also reopen the order' }).uncheck();
  await confirmDialog(page, 'Reject this delivery?', 'Reject');

  await openTab(page, 'Dashboard');
  await expect(getButton(page, /^Delivered: 0 %, 0 of 1/)).toBeVisible();
  await expect(page.getByText('1 delivered order has a rejected proof')).toBeVisible();
  await getButton(page, 'View').click();
  await expect(page.getByTestId('order-row')).toContainText([order.receiptNumber]);
});
