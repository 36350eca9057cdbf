import { expect, it } from 'vitest';
import { clusterPoints } from './pointClusters';

const createPoints = (latitudes) => latitudes.map((lat) => ({ lat, lng: -77 }));

it.each([
  [[-12, -12, -12.0002], [3]],
  [
    [-12, -12.01, -12.0002, -12.001],
    [3, 1],
  ],
])('merges the latitudes %o into pins with the counts %o', (latitudes, expectedCounts) => {
  expect(clusterPoints(createPoints(latitudes)).map(({ count }) => count)).toEqual(expectedCounts);
});
