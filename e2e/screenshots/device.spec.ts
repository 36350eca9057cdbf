import { eq } from 'drizzle-orm';
import { zones } from '../../server/src/database/schema/organization';
import { openProof } from '../testing/delivery-steps';
import { captureScreen, expect, test } from './fixtures';

const createSquareRing = (lng: number, lat: number, side: number) =>
  [0, 1, 3, 2, 0].map((corner) => [lng + side * (corner % 2), lat + side * Math.floor(corner / 2)]);

test("Android's photo camera", async ({ team, openPhone }) => {
  const [order] = await team.createOrders(1);
  const phone = await openPhone(team.courier, { device: { photoResult: 'viewfinder' } });
  const { page } = phone;
  await openProof(phone, order);
  await page.getByTestId('add-photo').click();
  await expect(page.getByTestId('photo-shutter')).toBeEnabled();
  await captureScreen(page, 'photo-camera');
});

test('the map without tiles, in a zone with two parts and a hole', async ({
  server,
  team,
  openPhone,
}) => {
  const coordinates = [
    [createSquareRing(-77.045, -12.095, 0.02), createSquareRing(-77.038, -12.082, 0.003)],
    [createSquareRing(-77.023, -12.095, 0.006)],
  ];
  await server.database
    .update(zones)
    .set({ geometry: { type: 'MultiPolygon', coordinates } })
    .where(eq(zones.id, team.zone.id));
  await team.createOrders(400);
  const phone = await openPhone(team.courier, { device: { hasStreetMap: false } });
  const { page } = phone;
  await phone.waitForOrders(400);
  await page.getByRole('button', { name: 'Show map' }).click();
  await captureScreen(page, 'map-without-tiles');
  await page.getByRole('button', { name: 'Zoom out' }).click();
  await captureScreen(page, 'map-zone-parts');
});
