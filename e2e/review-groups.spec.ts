import { createIncidentRequest, decideReview } from '../server/src/testing/requests';
import { expect, test } from './testing/fixtures';
import { createSupervisor, recordDistantDeliveries } from './testing/supervisor-fixtures';
import {
  chooseOption,
  confirmDialog,
  getButton,
  getReviewCards,
  getReviewGroups,
  openOrder,
  openTab,
} from './testing/supervisor-steps';

const readReview = async (team, { visit }) =>
  (await team.supervisor.api.get(`/reviews/${visit.id}`)).body;

test('"Select all" takes all 82 visits, and accepts none that has an integrity signal', async ({
  team,
  server,
  openPhone,
}) => {
  for (const order of await team.createOrders(80)) {
    await team.courier.api.post('/incidents', createIncidentRequest(order));
  }
  await recordDistantDeliveries(server, team, 2, { locationMocked: true });
  const { page } = await openPhone(team.supervisor);
  await openTab(page, 'Review');
  await expect(getReviewGroups(page)).toContainText([
    /Simulated location.*Yesterday.*2 deliveries.*Ana Quispe/,
    /Refused.*80 incidents/,
  ]);

  await page.getByRole('checkbox', { name: 'By group' }).uncheck();
  await getButton(page, 'Select several').click();
  await getButton(page, 'Select all (82)').click();
  await getButton(page, 'Accept 82').click();
  await expect(page.getByText(/^2 visits with an integrity signal are left out/)).toBeVisible();
  await confirmDialog(page, 'Accept 80 incidents?', 'Accept');
  await expect(page.getByText('2 waiting')).toBeVisible();
  await expect
    .poll(async () => (await team.supervisor.api.get('/reviews')).body.counts)
    .toEqual({ delivery: 2, incident: 0 });

  await page.getByRole('checkbox', { name: 'By group' }).check();
  await getButton(page, /^Reject 2: Simulated location/).click();
  await page.getByRole('textbox', { name: 'Comment' }).fill('Simulated position');
  await confirmDialog(page, 'Reject 2 deliveries?', 'Reject');
  await expect(getReviewGroups(page)).toHaveText([/No longer waiting here/]);
  await expect
    .poll(async () => (await team.supervisor.api.get('/orders?status=pending')).body.items)
    .toHaveLength(2);
});

test('an analyst verifies positions for a delivery and for a group, and undoes one', async ({
  team,
  server,
  openPhone,
}) => {
  const deliveries = await recordDistantDeliveries(server, team, 4);
  const listSourceFlags = () =>
    Promise.all(
      deliveries.map(
        async (delivery) => (await readReview(team, delivery)).isVerifiedPositionSource,
      ),
    );
  const { page } = await openPhone(team.supervisor);
  await openTab(page, 'Review');
  await getButton(page, `Accept: ${deliveries[0].order.customer.name}`).click();
  await page.getByRole('checkbox', { name: 'Use this position for the address' }).check();
  await confirmDialog(page, 'Accept this delivery?', 'Accept');
  await getButton(page, `Accept: ${deliveries[1].order.customer.name}`).click();
  await confirmDialog(page, 'Accept this delivery?', 'Accept');

  await page.getByRole('checkbox', { name: 'By group' }).check();
  await getReviewGroups(page).getByText('2 deliveries').click();
  await getButton(page, 'Accept 2').click();
  await page.getByRole('checkbox', { name: 'Use these positions for the addresses' }).check();
  await confirmDialog(page, 'Accept 2 deliveries?', 'Accept');
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await expect.poll(listSourceFlags).toEqual([true, false, true, true]);

  await openOrder(page, deliveries[0].order.receiptNumber);
  await getButton(page, 'Open in Review').click();
  await getButton(page, 'Undo').click();
  await confirmDialog(page, 'Undo the verified position?', 'Undo');
  await expect.poll(listSourceFlags).toEqual([false, false, true, true]);
  await expect(getButton(page, 'Undo')).toHaveCount(0);
});

test("a contractor's lead can only reject a signal, and an analyst changes that decision", async ({
  team,
  server,
  openPhone,
}) => {
  const lead = await createSupervisor(server, team, { contractorId: team.zone.contractorId });
  const [mocked] = await recordDistantDeliveries(server, team, 1, { locationMocked: true });
  await recordDistantDeliveries(server, team, 1, { courier: team.otherCourier });
  const { page: leadPage } = await openPhone(lead);
  await openTab(leadPage, 'Review');
  await expect(getButton(leadPage, `Analyst only: ${mocked.order.customer.name}`)).toBeDisabled();
  await getButton(leadPage, /^Accept: /).click();
  await expect(leadPage.getByTestId('decision-marker')).toContainText('Accepted');
  await getButton(leadPage, /^Reject: /).click();
  await leadPage.getByRole('textbox', { name: 'Comment' }).fill('Simulated position');
  await leadPage.getByRole('checkbox', { name: 'Also reopen the order' }).uncheck();
  await confirmDialog(leadPage, 'Reject this delivery?', 'Reject');
  await chooseOption(leadPage, /^Show: /, 'Decided');
  await getReviewCards(leadPage).getByText('Rejected in review').click();
  await expect(leadPage.getByTestId('visit-evidence')).toBeVisible();
  await expect(getButton(leadPage, 'Change decision')).toHaveCount(0);

  const { page } = await openPhone(team.supervisor);
  await openOrder(page, mocked.order.receiptNumber);
  await getButton(page, 'Open in Review').click();
  await getButton(page, 'Change decision').click();
  await page.getByRole('textbox', { name: 'Comment' }).fill('The customer confirmed it');
  await confirmDialog(page, 'Accept this delivery?', 'Accept');
  await expect(page.getByRole('group', { name: 'Decisions' })).toContainText(
    /Accepted · Sofía Vargas.*The customer confirmed it.*Rejected · Ricardo Montoya.*Simulated/,
  );
  expect((await readReview(team, mocked)).visit.outcomeState).toBe('applied');
});

test('a read-only supervisor sees and shares, and is offered no change', async ({
  team,
  server,
  openPhone,
}) => {
  const [verified, pending] = await recordDistantDeliveries(server, team, 2);
  await decideReview(team.supervisor, verified.visit.id, 'accepted', '', {
    updateCustomerPosition: true,
  });
  await team.createOrder();
  const { page } = await openPhone(await createSupervisor(server, team, { readOnly: true }));
  const writeButtons = getButton(
    page,
    /^(Accept|Reject|Select several|Send alert|Move orders|Reassign|Reopen|Change|Undo)\b/,
  );
  await expect(page.getByText(/· Read-only$/)).toBeVisible();
  await openTab(page, 'Review');
  await expect(getReviewCards(page)).toContainText([pending.order.receiptNumber]);
  await expect(writeButtons).toHaveCount(0);

  await openTab(page, 'Team');
  await getButton(page, /^Ana Quispe/).click();
  await expect(page.getByTestId('order-row')).toHaveCount(3);
  await expect(writeButtons).toHaveCount(0);
  await page.getByTestId('order-row').filter({ hasText: verified.order.receiptNumber }).click();
  await Promise.all([page.waitForEvent('download'), getButton(page, 'Share certificate').click()]);
  await expect(writeButtons).toHaveCount(0);
  await getButton(page, 'Open in Review').click();
  await expect(page.getByText('The address uses the position of this delivery.')).toBeVisible();
  await expect(writeButtons).toHaveCount(0);
});
