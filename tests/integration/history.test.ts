import { addCalendarDays } from '@constancia/domain';
import { expect, it, onTestFinished, vi } from 'vitest';
import { getToday } from '../../server/src/dependencies';
import { createDeliveryRequest } from '../../server/src/testing/requests';
import { setUpServerSuite } from '../../server/src/testing/suite-server';
import { startSyncedPhone } from './testing/server-phone';

const { server, team } = setUpServerSuite({}, { time: null });

it('completes the history of a new phone, and resumes after an interrupted page', async () => {
  const getPastDate = (dayCount) => addCalendarDays(getToday(server), -dayCount);
  for (const dayCount of [1, 10, 12, 12, 20, 40]) {
    const capturedAt = `${getPastDate(dayCount)}T19:30:00-05:00`;
    await team.courier.api.post(
      '/deliveries',
      createDeliveryRequest(await team.createOrder(), { capturedAt }),
    );
  }
  const { session, stop } = await startSyncedPhone(server, team.courier.id);
  onTestFinished(stop);
  const range = { from: getPastDate(29), to: getPastDate(0) };
  const readLocalHistory = async () => ({
    visitCount: (await session.history.readListing({ range, search: '' }, 1)).visitCount,
    completeSince: (await session.history.readCoverage(range)).completeSince,
  });
  expect(await readLocalHistory()).toEqual({ visitCount: 1, completeSince: getPastDate(6) });

  // The first page ends between the two visits of one day, which must not count as complete.
  const { listHistory } = session.api;
  const listSmallPage = (query) => listHistory({ ...query, limit: 2 });
  const listHistorySpy = vi
    .spyOn(session.api, 'listHistory')
    .mockImplementation(listSmallPage)
    .mockImplementationOnce(listSmallPage)
    .mockRejectedValueOnce(new Error('Connection lost'));
  await expect(session.history.downloadMissingDays(range)).rejects.toThrow('Connection lost');
  expect(await readLocalHistory()).toEqual({ visitCount: 3, completeSince: getPastDate(11) });

  await session.history.downloadMissingDays(range);
  expect(await readLocalHistory()).toEqual({ visitCount: 5, completeSince: range.from });

  listHistorySpy.mockClear();
  await session.history.downloadMissingDays(range);
  expect(listHistorySpy).not.toHaveBeenCalled();

  listHistorySpy.mockRestore();
  const allDates = { range: null, search: 'arequipa' };
  expect((await session.history.readListing(allDates, 1)).visitCount).toBe(5);
  expect(await session.history.downloadMatches(allDates.search)).toBe(true);
  expect(await session.history.planExport(allDates)).toMatchObject({
    rowCount: 6,
    hasMissingDays: false,
  });
});
