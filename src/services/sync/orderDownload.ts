import { MAX_PAGE_SIZE, type OrderChanges } from '@constancia/domain';
import { ApiError } from '../api/apiError';
import type { Transaction } from '../storage/localDatabase';
import { readSyncState, writeSyncState } from '../storage/syncState';
import { resetHistoryCoverage } from '../visits/historyCoverage';
import type { SessionContext } from '../session/sessionContext';
import { storeVisits } from '../visits/visitStorage';
import { adoptDatabaseEpoch } from './databaseEpoch';
import { storeZones } from '../orders/zoneRepository';

// A small first page puts rows on the screen while the rest downloads.
const FIRST_PAGE_SIZE = 100;

async function storePage(
  context: SessionContext,
  transaction: Transaction,
  page: OrderChanges,
  isFirstPage: boolean,
): Promise<void> {
  const { orders, outbox } = context;
  await storeZones(context, transaction, page.zones);
  await orders.storeDownloadedOrders(transaction, page, isFirstPage);
  await storeVisits(context, transaction, page.historyEntries, { isDownloaded: true });
  await writeSyncState(transaction, 'changesCursor', page.nextCursor);
  if (isFirstPage) await resetHistoryCoverage(transaction, context.stores.businessDate.getState());

  for (const { visit } of page.historyEntries) {
    if (visit.reviewState === 'pending') continue;
    const item = outbox.listOrderItems(visit.orderId).find(({ id }) => id === visit.id);
    if (item?.state !== 'held') continue;
    await outbox.dismissSupersededPredecessors(transaction, item);
    await outbox.updateItems(transaction, [item.id], { state: 'sent', lastError: null });
  }
}

async function requestPage(
  context: SessionContext,
  cursor: string | null,
): Promise<{ page: OrderChanges; isFirstPage: boolean }> {
  try {
    const query = cursor === null ? { limit: FIRST_PAGE_SIZE } : { cursor, limit: MAX_PAGE_SIZE };
    return { page: await context.api.listOrderChanges(query), isFirstPage: cursor === null };
  } catch (error) {
    // A cursor that the server cannot read would otherwise block every later download.
    const isCursorRefused = cursor !== null && error instanceof ApiError && error.status === 400;
    if (isCursorRefused && error.kind === 'refused') return requestPage(context, null);
    throw error;
  }
}

/** Stores each page with its cursor in one transaction, so an interrupted download resumes. */
export async function downloadOrderChanges(
  context: SessionContext,
  onEpochChange: () => void,
): Promise<void> {
  const { database, stores } = context;
  // A new phone has no cursor to read, so its request leaves before the first screen renders.
  const isEmpty =
    !stores.syncStatus.getState().lastSyncAt && !stores.orders.getState().orders.length;
  const cursor = isEmpty ? null : await database.read((db) => readSyncState(db, 'changesCursor'));
  let response: Awaited<ReturnType<typeof requestPage>> | null = await requestPage(context, cursor);
  while (response) {
    const page: OrderChanges = response.page;
    const isFirstPage: boolean = response.isFirstPage;
    // The next page downloads while this one is stored.
    [response] = await Promise.all([
      page.hasMore ? requestPage(context, page.nextCursor) : null,
      database.write(async (transaction) => {
        const isNewEpoch = await adoptDatabaseEpoch(context, transaction, page.databaseEpoch);
        await storePage(context, transaction, page, isFirstPage || isNewEpoch);
        if (isNewEpoch) transaction.afterCommit(onEpochChange);
      }),
    ]);
  }
}
