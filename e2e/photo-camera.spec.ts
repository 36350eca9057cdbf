import {
  confirmDelivery,
  openProof,
  waitForDoubleTapInterval,
  waitForVisits,
} from './testing/delivery-steps';
import { expect, test } from './testing/fixtures';

test("the app's own camera adds a photo, and hears the ring meanwhile", async ({
  server,
  team,
  openPhone,
}) => {
  const [order] = await team.createOrders(1);
  const phone = await openPhone(team.courier, { device: { photoResult: 'viewfinder' } });
  const { page } = phone;
  const camera = page.getByTestId('photo-camera');
  await openProof(phone, order);
  await page.getByTestId('relation-holder').click();

  await page.getByTestId('add-photo').click();
  await expect(camera.getByTestId('ring-scanner-input')).toBeFocused();
  await phone.takeSounds();
  await phone.sendRingCode('GN0000000XXXX');
  await expect.poll(phone.takeSounds).toEqual(['error']);
  await camera.getByRole('button', { name: 'Close' }).click();
  await expect(camera).toHaveCount(0);

  await page.getByTestId('add-photo').click();
  await expect(camera.locator('video')).toHaveJSProperty('readyState', 4);
  await page.getByTestId('photo-shutter').click();
  await expect(page.getByTestId('remove-photo')).toHaveCount(1);
  await waitForDoubleTapInterval(phone);
  await confirmDelivery(phone);

  const [visit] = await waitForVisits(server, team.courier, 1);
  await expect
    .poll(() =>
      server.queryRows('select 1 from evidence_files where path = any($1)', [visit.photo_paths]),
    )
    .toHaveLength(1);
});
