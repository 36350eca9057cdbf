import { expect } from '@playwright/test';
import type { Phone } from './phone';
import type { TestStack } from './test-stack';

interface ScannableOrder {
  qrValue: string;
}

/** Scans from the centre tab with the ring, and waits for Proof. */
export async function openProof(phone: Phone, order: ScannableOrder) {
  const app = phone.getAppFrame();
  await app.waitForFunction(
    (code) =>
      window.simulator!.courierRoute.getState().orders.some(({ qrValue }) => qrValue === code),
    order.qrValue,
  );
  await app.getByRole('tab', { name: /^(Scan|Escanear)$/ }).click();
  await phone.sendRingCode(order.qrValue);
  await expect(app.getByTestId('confirm-delivery')).toBeVisible();
}

/** Draws two strokes on the open Proof. */
export async function drawSignature({ page, getAppFrame }: Phone) {
  const pad = getAppFrame().getByTestId('signature-pad');
  await pad.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await pad.boundingBox())!;
  // Pairs of percentages of the pad's width and height.
  const strokes = [
    '20,76 23,44 27,20 33,22 33,40 24,52 30,58 35,74 41,62 43,48 39,50 41,72 48,66 53,44 55,72 61,52 64,70 72,62 83,48',
    '44,34 55,31 68,27',
  ];
  for (const stroke of strokes) {
    for (const [index, point] of stroke.split(' ').entries()) {
      const [xPercent, yPercent] = point.split(',').map(Number);
      await page.mouse.move(x + (width * xPercent) / 100, y + (height * yPercent) / 100);
      if (index === 0) await page.mouse.down();
    }
    await page.mouse.up();
  }
}

/** Confirms the open Proof, and waits until it has been saved on the phone. */
export async function confirmDelivery(phone: Phone) {
  const confirmButton = phone.getAppFrame().getByTestId('confirm-delivery');
  await confirmButton.click();
  await expect(confirmButton).toHaveCount(0);
  await waitForDoubleTapInterval(phone);
}

/** The app ignores a second tap on the position of Confirm or Save within 400 ms. */
export const waitForDoubleTapInterval = ({ page }: Phone) => page.waitForTimeout(400);

/** Opens Scan from the centre tab, and selects each of its named options. */
export async function openScan({ page }: Phone, ...optionNames: string[]) {
  await page.getByRole('tab', { name: 'Scan' }).click();
  for (const name of optionNames) await page.getByRole('radio', { name }).click();
  await page.getByText(/GPS ±/).waitFor();
}

/** Delivers to the holder, from any tab and in either language, and ends on Orders. */
export async function deliverOrder(
  phone: Phone,
  order: ScannableOrder,
  { withSignature = false, photoCount = 0 } = {},
) {
  const app = phone.getAppFrame();
  await openProof(phone, order);
  await app.getByTestId('relation-holder').click();
  if (withSignature) await drawSignature(phone);
  await addPhotos(phone, photoCount);
  await confirmDelivery(phone);
}

/** Takes photos on the open Proof or Incident. */
export async function addPhotos(phone: Phone, photoCount: number) {
  const app = phone.getAppFrame();
  const removeButtons = app.getByTestId('remove-photo');
  const initialCount = await removeButtons.count();
  for (let index = 1; index <= photoCount; index++) {
    await app.getByTestId('add-photo').filter({ visible: true }).click();
    await expect(removeButtons).toHaveCount(initialCount + index);
  }
}

/** Opens the first order of the list, and presses one of its actions. */
export async function pressOrderAction({ page }: Phone, actionName: string) {
  await page.getByTestId('order-row').first().click();
  await page.getByRole('button', { name: actionName, exact: true }).click();
}

/** Returns the courier's rows of the visits table, oldest first, once there are `expectedCount`. */
export async function waitForVisits(
  server: TestStack,
  courier: { id: string },
  expectedCount: number,
) {
  const listVisits = () =>
    server.queryRows('select * from visits where courier_id = $1 order by occurred_at', [
      courier.id,
    ]);
  await expect
    .poll(async () => (await listVisits()).length, { timeout: 60_000 })
    .toBe(expectedCount);
  return listVisits();
}
