import { describe, expect, it } from 'vitest';
import { createHistoryEntry, openSessionWithVisits } from '../testing/openSessionWithVisits';

const entries = [
  createHistoryEntry('delivered', '2027-01-07T09:00:00-05:00', { receiptNumber: 'R3' }),
  createHistoryEntry('rescheduled', '2027-01-06T23:59:59-05:00', {
    receiptNumber: 'R2',
    address: 'Jr. Junín 40',
  }),
  createHistoryEntry('rejected', '2027-01-07T10:00:00-05:00', { receiptNumber: 'R4' }),
  createHistoryEntry('delivered', '2027-01-05T12:00:00-05:00', { receiptNumber: 'R1' }),
];

async function readListing({ search = '', limit = 10 }) {
  const { history } = await openSessionWithVisits(entries);
  const filter = { range: { from: '2027-01-06', to: '2027-01-07' }, search };
  const { items, visitCount } = await history.readListing(filter, limit);
  return { visitCount, items: items.map((item) => item.entry?.receiptNumber ?? item) };
}

describe('readListing', () => {
  const newestDay = { date: '2027-01-07', visitCount: 2, deliveredCount: 1, incidentCount: 1 };

  it("groups the range's visits under their day, newest first", async () => {
    expect(await readListing({})).toEqual({
      visitCount: 3,
      items: [
        newestDay,
        'R4',
        'R3',
        { date: '2027-01-06', visitCount: 1, deliveredCount: 0, incidentCount: 1 },
        'R2',
      ],
    });
  });

  it('counts rows beyond the limit in the totals', async () => {
    expect(await readListing({ limit: 1 })).toEqual({ visitCount: 3, items: [newestDay, 'R4'] });
  });

  it.each([
    ['r3', 1],
    ['40 JUNIN', 1],
    ['r1', 0],
    ['%', 0],
    ['_', 0],
    ["' or 1=1 --", 0],
  ])('matches search=%j literally, in %i visits', async (search, expectedCount) => {
    expect((await readListing({ search })).visitCount).toBe(expectedCount);
  });

  it('finds a visit that was stored after the previous search', async () => {
    const { history, data } = await openSessionWithVisits(entries);
    const filter = { range: null, search: 'junin' };
    expect((await history.readListing(filter, 10)).visitCount).toBe(1);

    const entry = createHistoryEntry('delivered', '2026-03-01T15:00:00Z', {
      address: 'Jr. Junín 2',
    });
    await data.database.write((transaction) =>
      data.visits.storeMissingVisits(transaction, [entry]),
    );

    expect((await history.readListing(filter, 10)).visitCount).toBe(2);
  });
});
