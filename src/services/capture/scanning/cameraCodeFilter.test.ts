import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { PAYMENT_CODE } from '../../../../packages/domain/src/testing/bill-codes';
import { createCameraCodeFilter } from './cameraCodeFilter';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Each scene is a duration and the codes in view. Codes that start with GN are on the route. */
function listReportedCodes(scenes) {
  const reportedCodes = [];
  const filter = createCameraCodeFilter({
    isRouteCode: (code) => code.startsWith('GN'),
    onCode: (code) => reportedCodes.push(code),
  });
  for (const [durationMs, ...codes] of scenes) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
      codes.forEach(filter.recordCode);
      vi.advanceTimersByTime(100);
    }
  }
  return reportedCodes;
}

it.each([
  ['two receipts stay in view', [[30_000, 'GN1', 'GN2']], ['GN1', 'GN2']],
  ['a receipt returns', [[100, 'GN1'], [2500], [100, 'GN1']], ['GN1', 'GN1']],
  ['another code is read first', [[5000, 'pay', 'GN1']], ['GN1']],
  [
    'another code enters the frame earlier',
    [
      [800, 'pay'],
      [5000, 'pay', 'GN1'],
    ],
    ['GN1'],
  ],
  [
    'another code enters the frame later, and leaves last',
    [
      [800, 'GN1'],
      [800, 'GN1', 'pay'],
      [5000, 'pay'],
    ],
    ['GN1'],
  ],
  ['only a payment code is in view', [[5000, PAYMENT_CODE]], []],
  ['only an unknown code is in view', [[5000, 'other']], ['other']],
])('reports the right codes when %s', (_name, scenes, expectedCodes) => {
  expect(listReportedCodes(scenes)).toEqual(expectedCodes);
});
