import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createDeliveryInput, createOrderFixture } from '../testing/fixtures';
import { openOfflineSession } from '../testing/openOfflineSession';
import { createHistoryEntry, openSessionWithVisits } from '../testing/openSessionWithVisits';
import { listDailyOutcomes } from './dailyOutcomes';

const readDays = (session, today) =>
  session.data.database.read((db) => listDailyOutcomes(db, today));

describe('listDailyOutcomes', () => {
  it('returns seven days, oldest first, with zeros for a day without visits', async () => {
    const session = await openSessionWithVisits([
      createHistoryEntry('delivered', '2026-12-31T15:00:00Z'),
      createHistoryEntry('delivered', '2027-01-01T15:00:00Z'),
    ]);
    const days = await readDays(session, '2027-01-07');
    expect(days.map(({ delivered }) => delivered)).toEqual([1, 0, 0, 0, 0, 0, 0]);
  });

  it('counts each visit that History counts, and skips conflicting and reopened visits', async () => {
    const visit = { orderId: 'order-1' };
    const session = await openSessionWithVisits([
      createHistoryEntry('rescheduled', '2027-01-06T15:00:00Z', { visit }),
      createHistoryEntry('delivered', '2027-01-07T16:00:00Z', { visit }),
      createHistoryEntry('rejected', '2027-01-07T15:00:00Z', { visit }),
      createHistoryEntry('delivered', '2027-01-07T15:00:00Z', {
        visit: { outcomeState: 'not_applied' },
      }),
      createHistoryEntry('delivered', '2027-01-07T15:00:00Z', {
        visit: { outcomeState: 'reopened' },
      }),
    ]);
    expect((await readDays(session, '2027-01-07')).slice(-2)).toEqual([
      { date: '2027-01-06', delivered: 0, rejected: 0, rescheduled: 1 },
      { date: '2027-01-07', delivered: 1, rejected: 1, rescheduled: 0 },
    ]);
  });

  it.each([
    ['America/Lima', 19],
    ['UTC', 0],
    ['Asia/Tokyo', 9],
  ])(
    'counts a queued delivery at 19:30 in Lima on that date, on a phone set to %s',
    async (phoneTimeZone, expectedPhoneHour) => {
      vi.stubEnv('TZ', phoneTimeZone);
      onTestFinished(() => void vi.unstubAllEnvs());
      const capturedAt = '2027-01-08T00:30:00.000Z';
      expect(new Date(capturedAt).getHours()).toBe(expectedPhoneHour);

      const order = createOrderFixture();
      const session = await openOfflineSession({ orders: [order] });
      onTestFinished(session.dispose);
      await session.commands.confirmDelivery([createDeliveryInput(order, { capturedAt })]);

      expect((await readDays(session, '2027-01-08')).slice(-2)).toMatchObject([
        { date: '2027-01-07', delivered: 1 },
        { date: '2027-01-08', delivered: 0 },
      ]);
      const filter = { range: { from: '2027-01-07', to: '2027-01-07' }, search: '' };
      expect((await session.history.createExport(filter, 'en')).content).toContain(
        '2027-01-07,19:30:00',
      );
    },
  );
});
