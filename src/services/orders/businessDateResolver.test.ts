import { getBusinessDate } from '@constancia/domain';
import { expect, it } from 'vitest';
import { createBusinessDateResolver } from './businessDateResolver';

it.each([
  ['America/Lima', '2027-01-05'],
  ['America/Santiago', '2027-04-02'],
  ['America/Santiago', '2027-09-03'],
  ['Asia/Kathmandu', '2027-01-05'],
  ['Europe/London', '2027-03-26'],
  ['Europe/London', '2027-10-29'],
  ['Pacific/Kiritimati', '2027-01-05'],
])('agrees with getBusinessDate in %s for four days from %s', (timeZone, firstDate) => {
  const timestamps = Array.from(
    { length: 4 * 96 },
    (_, index) => Date.parse(firstDate) + index * 900_000,
  )
    .flatMap((timeMs) => [timeMs - 1, timeMs])
    .map((timeMs) => new Date(timeMs).toISOString());
  expect(timestamps.map(Date.parse).map(createBusinessDateResolver(timeZone))).toEqual(
    timestamps.map((timestamp) => getBusinessDate(timestamp, timeZone)),
  );
});
