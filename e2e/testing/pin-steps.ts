import type { Page } from '@playwright/test';

export const TEST_PIN = '481906';

export async function submitNewPin(page: Page, pin = TEST_PIN, repeatedPin = pin) {
  await page.getByTestId('new-pin').fill(pin);
  await page.getByTestId('repeated-pin').fill(repeatedPin);
  await page.getByTestId('save-pin').click();
}
