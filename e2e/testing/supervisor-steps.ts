import type { Page } from '@playwright/test';

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const getReviewCards = (page: Page) =>
  page.getByTestId('review-card').filter({ visible: true });

export const getReviewGroups = (page: Page) =>
  page.getByTestId('review-group').filter({ visible: true });

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Opens the order from the Team tab's search. */
export async function openOrder(page: Page, receiptNumber: string) {
  await openTab(page, 'Team');
  await page.getByRole('searchbox').fill('');
  await page.getByTestId('courier-card').first().waitFor();
  await page.getByRole('searchbox').fill(receiptNumber);
  await page.getByTestId('order-row').click();
  await page.getByTestId('order-summary').waitFor();
}

/** Presses a button of the dialog or sheet with this title, and waits until it has closed. */
export async function confirmDialog(page: Page, title: string, buttonName: string | RegExp) {
  const dialog = page.getByRole('dialog', { name: title, exact: true });
  await dialog.getByRole('button', { name: buttonName, exact: true }).click();
  await dialog.waitFor({ state: 'detached' });
}

/** Reassigns the open order. */
export async function reassignOpenOrder(page: Page, courierName: string) {
  await getButton(page, 'Reassign').click();
  await page.getByRole('radio', { name: new RegExp(`^${courierName}, \\d+ open`) }).click();
  await confirmDialog(page, 'Reassign to', `Reassign to ${courierName}`);
}

export async function applyReviewFilter(page: Page, filterName: string, optionName: string) {
  await getButton(page, filterName).click();
  await page.getByRole('checkbox', { name: new RegExp(`^${optionName}(,|$)`) }).click();
  await confirmDialog(page, filterName, 'Apply');
}

/** Opens a sheet of radio options with a button, and selects one. */
export async function chooseOption(page: Page, buttonName: string | RegExp, optionName: string) {
  await getButton(page, buttonName).click();
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Holds the page's matching requests until the returned function is called. */
export async function holdRequests(page: Page, isMatch: (url: URL) => boolean) {
  let releaseRequests!: () => void;
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(isMatch, async (route) => {
    await release;
    await route.continue();
  });
  return releaseRequests;
}
