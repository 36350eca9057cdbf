import { decideReview } from '../../server/src/testing/requests';
import { createSupervisor, recordDistantDeliveries } from '../testing/supervisor-fixtures';
import {
  applyReviewFilter,
  chooseOption,
  confirmDialog,
  getButton,
  getReviewCards,
  getReviewGroups,
  getVisibleText,
  openOrder,
  openTab,
} from '../testing/supervisor-steps';
import { captureScreen, expect, test } from './fixtures';

test('Review', async ({ seed, openPhone }) => {
  const { page, setDevice } = await openPhone(seed.sofia);
  await openTab(page, 'Review');
  await expect(page.getByText(/^\d+ waiting$/)).toBeVisible();
  await page.getByRole('checkbox', { name: 'By group' }).uncheck();
  await expect(getReviewCards(page).first()).toBeVisible();
  await expect(getReviewCards(page).getByLabel('Loading')).toHaveCount(0);
  await captureScreen(page, 'review');

  await getButton(page, 'Select several').click();
  await getReviewCards(page).getByRole('checkbox').nth(0).click();
  await getReviewCards(page).getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'review-selection');
  await getButton(page, 'Cancel selection').click();

  await page.getByRole('radio', { name: 'Deliveries' }).click();
  await chooseOption(page, /^Show: /, 'Decided');
  await expect(page.getByText('Accepted in review').first()).toBeVisible();
  await captureScreen(page, 'review-decided');

  await chooseOption(page, /^Show: /, 'Waiting');
  await applyReviewFilter(page, 'Reason', 'Unlikely travel speed');
  await expect(getVisibleText(page, /^\W Unlikely travel speed/).first()).toBeAttached();
  await setDevice({ isOffline: true });
  await expect(getVisibleText(page, /^\W Last updated: /).last()).toBeVisible();
  await captureScreen(page, 'review-offline');
  await getVisibleText(page, /^\W Unlikely travel speed/)
    .first()
    .click();
  await expect(page.getByTestId('visit-evidence')).toBeVisible();
  await captureScreen(page, 'review-detail-signal-offline');
});

test('Review detail', async ({ seed, server, openPhone }) => {
  const [order] = await server.queryRows(
    `select orders.receipt_number from orders join visits on visits.order_id = orders.id
     where cardinality(photo_paths) = 3 and out_of_zone and review_state = 'pending'`,
  );
  const { page } = await openPhone(seed.sofia);
  await openOrder(page, order.receipt_number);
  await getButton(page, 'Open in Review').click();
  await expect(getButton(page, /^Reject: /)).toBeVisible();
  await captureScreen(page, 'review-detail');
  await getButton(page, 'Photo 3 of 3').scrollIntoViewIfNeeded();
  await captureScreen(page, 'review-detail-evidence');
  await getButton(page, /^Reject: /).click();
  await getButton(page, 'Reject').click();
  await expect(page.getByText('Say why you are rejecting it')).toBeVisible();
  await captureScreen(page, 'review-reject');
});

test('Review by group', async ({ seed, openPhone }) => {
  const { page, allowRequestFailures } = await openPhone(seed.sofia);
  // One seeded delivery has the reason evidence_missing.
  allowRequestFailures(404);
  await openTab(page, 'Review');
  await expect(page.getByText(/^\d+ waiting$/)).toBeVisible();
  await page.getByRole('checkbox', { name: 'By group' }).check();
  await expect(getReviewGroups(page).first()).toBeVisible();
  await captureScreen(page, 'review-groups');
  await getButton(page, 'Select several').click();
  await getButton(page, /^Select all/).click();
  await getButton(page, /^Accept \d+$/).click();
  await captureScreen(page, 'review-groups-accept');
  await getButton(page, 'Cancel').click();

  await applyReviewFilter(page, 'Courier', seed.mateo.name);
  await applyReviewFilter(page, 'Reason', 'Far from the address');
  await getReviewGroups(page)
    .getByText(/^\d+ deliveries$/)
    .last()
    .click();
  await expect(getReviewCards(page).first()).toBeVisible();
  await captureScreen(page, 'review-group');
});

test("a contractor's lead, and a changed decision", async ({ team, server, openPhone }) => {
  const lead = await createSupervisor(server, team, { contractorId: team.zone.contractorId });
  const [{ visit }] = await recordDistantDeliveries(server, team, 1);
  await recordDistantDeliveries(server, team, 1, { locationMocked: true });
  const { page: leadPage } = await openPhone(lead);
  await openTab(leadPage, 'Review');
  await expect(getReviewCards(leadPage)).toHaveCount(2);
  await decideReview(team.supervisor, visit.id, 'rejected', 'This is another street');
  await expect(leadPage.getByTestId('decision-marker')).toContainText('Rejected');
  await captureScreen(leadPage, 'review-contractor');

  const { page } = await openPhone(team.supervisor);
  await openTab(page, 'Review');
  await chooseOption(page, /^Show: /, 'Decided');
  await getReviewCards(page).click();
  await getButton(page, 'Change decision').click();
  await page.getByRole('textbox', { name: 'Comment' }).fill('The customer confirmed the door');
  await page.getByRole('checkbox', { name: /^Use this position/ }).check();
  await captureScreen(page, 'review-change-decision');
  await confirmDialog(page, 'Accept this delivery?', 'Accept');
  await expect(page.getByTestId('toast')).toBeVisible();
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureScreen(page, 'review-verified-position');
  await getButton(page, 'Share certificate').scrollIntoViewIfNeeded();
  await captureScreen(page, 'review-decisions');
});

test('Review when failing and empty', async ({ team, openPhone }) => {
  const { page, setDevice } = await openPhone(team.supervisor);
  await setDevice({ isOffline: true });
  await openTab(page, 'Review');
  await expect(page.getByText('Review could not be loaded')).toBeVisible();
  await captureScreen(page, 'review-error');
  await setDevice({ isOffline: false });
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await captureScreen(page, 'review-empty');
});
