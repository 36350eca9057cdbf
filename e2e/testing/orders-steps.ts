import type { DateRange } from '@constancia/domain';
import type { Page } from '@playwright/test';
import type { Phone } from './phone';

/** Returns each heading, and each row's label up to its first comma, from top to bottom. */
export function listRowLabels(page: Page) {
  return page
    .getByTestId('order-list')
    .locator('[role=heading], [data-testid=order-row], [aria-expanded]')
    .evaluateAll((elements) =>
      // The list recycles its views, so the document's order differs from the screen's.
      elements
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map((element) => element.ariaLabel?.split(',')[0] ?? element.textContent),
    );
}

export async function chooseOrderDates(phone: Phone, { from, to }: DateRange) {
  const clickButton = (name: RegExp) => phone.page.getByRole('button', { name }).click();
  await clickButton(/^Date/);
  await clickButton(/^From:/);
  await phone.pickDate(from);
  await clickButton(/^To:/);
  await phone.pickDate(to);
  await clickButton(/^Apply$/);
}
