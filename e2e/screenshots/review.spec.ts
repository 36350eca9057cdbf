import {
  applyReviewFilter,
  chooseOption,
  getButton,
  getReviewCards,
  getVisibleText,
  openTab,
} from '../testing/supervisor-steps';
import { captureScreen, expect, test } from './fixtures';

test('Review', async ({ seed, openPhone }) => {
  const { page, setDevice } = await openPhone(seed.sofia);
  await openTab(page, 'Review');
  await expect(getReviewCards(page).first()).toBeVisible();
  await expect(getReviewCards(page).getByLabel('Loading')).toHaveCount(0);
  await captureScreen(page, 'review');

  await getButton(page, 'Select incidents').click();
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'review-selection');
  await getButton(page, 'Cancel').click();

  await page.getByRole('radio', { name: 'Deliveries' }).click();
  await chooseOption(page, /^Show: /, 'Decided');
  await expect(page.getByText('Accepted in review').first()).toBeVisible();
  await captureScreen(page, 'review-decided');

  await chooseOption(page, /^Show: /, 'Waiting');
  await applyReviewFilter(page, 'Courier', 'Carla Rojas');
  await expect(getVisibleText(page, /^\W Unlikely travel speed/).first()).toBeAttached();
  await setDevice({ isOffline: true });
  await expect(page.getByTestId('review-list').getByText(/^\W Last updated: /)).toBeVisible();
  await captureScreen(page, 'review-offline');
  await getVisibleText(page, /^\W Unlikely travel speed/)
    .first()
    .click();
  await expect(page.getByTestId('visit-evidence')).toBeVisible();
  await captureScreen(page, 'review-detail-signal-offline');
});

test('Review detail', async ({ seed, openPhone }) => {
  const { page } = await openPhone(seed.sofia);
  await getButton(page, /^Out of zone: /).click();
  await getReviewCards(page).first().getByRole('button').first().click();
  await expect(page.getByTestId('visit-evidence')).toBeVisible();
  await captureScreen(page, 'review-detail');
  await getButton(page, 'Photo 3 of 3').scrollIntoViewIfNeeded();
  await captureScreen(page, 'review-detail-evidence');
  await getButton(page, /^Reject: /).click();
  await getButton(page, 'Reject').click();
  await expect(page.getByText('Say why you are rejecting it')).toBeVisible();
  await captureScreen(page, 'review-reject');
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
