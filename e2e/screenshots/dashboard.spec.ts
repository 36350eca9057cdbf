import { createUserFixture } from '../../server/src/testing/fixtures';
import { chooseOption, getButton, getVisibleText } from '../testing/supervisor-steps';
import { captureScreen, expect, test } from './fixtures';

test('Dashboard', async ({ seed, openPhone }) => {
  const { page } = await openPhone(seed.sofia);
  await expect(getButton(page, /^Overdue: /)).toBeVisible();
  await captureScreen(page, 'dashboard');
  await page.getByRole('group', { name: 'Incidents by reason' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-charts');

  await page.getByRole('radio', { name: 'Heat map' }).click();
  await expect(page.getByTestId('heat-cell').first()).toBeVisible();
  await captureScreen(page, 'dashboard-heat-map');
  await chooseOption(page, /^Period: /, 'Last 30 days');
  await chooseOption(page, /^Zone: /, 'Lince');
  await expect(getButton(page, 'Out-of-zone delivery').first()).toBeVisible();
  await captureScreen(page, 'dashboard-heat-map-zone');

  await page.getByRole('radio', { name: 'Progress' }).click();
  await page.getByRole('group', { name: 'Deliveries per day' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-date-range');
});

test('Dashboard when empty, offline and failing', async ({ team, openPhone }) => {
  const { page, setDevice } = await openPhone(team.supervisor);
  await expect(getButton(page, /^Overdue: 0/)).toBeVisible();
  await captureScreen(page, 'dashboard-empty');
  await setDevice({ isOffline: true });
  await expect(getVisibleText(page, /^\W Last updated: /)).toBeVisible();
  await captureScreen(page, 'dashboard-offline');
  await page.getByRole('radio', { name: 'Heat map' }).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'dashboard-error');
});

test('Dashboard without zones', async ({ server, openPhone }) => {
  const { page } = await openPhone(await createUserFixture(server, 'supervisor'));
  await expect(page.getByText('No zones assigned')).toBeVisible();
  await captureScreen(page, 'dashboard-no-zones');
});
