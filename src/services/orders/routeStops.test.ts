import { expect, it } from 'vitest';
import { groupIntoStops, isSameBuilding } from './routeStops';
import { clusterStops } from './stopClusters';
import { createLocalOrder } from './testing/localOrderFixture';

it.each([
  ['Av. Arequipa 2450, Dpto. 302', { address: 'AV AREQUIPA 2450 DPTO 401' }, true],
  ['Jr. Junín 40', { address: 'Jr. Junin 40' }, true],
  ['Jr. Risso 318', { address: 'Jr. Risso 318 Int. B' }, true],
  ['Mz. E Lt. 2 - Piso 1', { address: 'Mz. E Lt. 2, piso 2, Of. 3' }, true],
  ['Av. Arequipa 2450, Dpto. 302', { address: 'Av. Arequipa 245, Dpto. 302' }, false],
  ['AA.HH. Zona 4, Mz. E Lt. 2', { address: 'AA.HH. Zona 4, Mz. E Lt. 3' }, false],
  ['Calle Interior 10', { address: 'Calle Interior 12' }, false],
  ['Urb. 2 Internacional 10', { address: 'Urb. 2 Internacional 12' }, false],
  ['Av. Central S/N', { address: 'Av. Central S/N', lat: -12.13 }, false],
])('compares the building of %s with %j: %s', (address, customer, isSame) => {
  expect(
    isSameBuilding(
      createLocalOrder('a', { customer: { address } }),
      createLocalOrder('b', { customer }),
    ),
  ).toBe(isSame);
});

it.each([3, 14.6, 17, 25])(
  'puts each positioned stop in exactly one cluster at zoom=%d',
  (zoom) => {
    const orders = Array.from({ length: 5000 }, (_, index) =>
      createLocalOrder(`o${index}`, {
        customer: {
          address: `Av. Lima ${index}`,
          lat: index < 7 ? null : -12.1 + (index % 50) / 5000,
          lng: -77.04 + Math.floor(index / 100) / 5000,
        },
      }),
    );
    const clusters = clusterStops(
      groupIntoStops(orders),
      zoom,
    )({ south: -13, north: -12, west: -78, east: -77 });
    const ids = clusters.flatMap(({ listStops }) => listStops().map(([{ id }]) => id));

    expect(ids.sort()).toEqual(
      orders
        .slice(7)
        .map(({ id }) => id)
        .sort(),
    );
    expect(clusters.length).toBeLessThanOrEqual(zoom < 20 ? 400 : 2500);
  },
);
