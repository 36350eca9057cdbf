import { MAX_PAGE_SIZE, type OrderChanges } from '@constancia/domain';
import type { StoreApi } from 'zustand/vanilla';
import { ApiError } from '../api/apiError';
import type { SyncApi } from '../api/syncApi';
import type { Transaction } from '../storage/localDatabase';
import { readSyncState, writeSyncState } from '../storage/syncState';
import { resetHistoryCoverage } from '../visits/historyCoverage';
import { adoptDatabaseEpoch } from './databaseEpoch';
import type { LocalData } from './localData';
import type { SyncStatus } from './syncStatus';

// A small first page puts rows on the screen while the rest downloads.
const FIRST_PAGE_SIZE = 100;

interface DownloadDependencies extends LocalData {
  api: SyncApi;
  businessDate: StoreApi<string>;
  status: StoreApi<SyncStatus>;
}

async function storePage(
  { orders, outbox, visits, zones, businessDate }: DownloadDependencies,
  transaction: Transaction,
  page: OrderChanges,
  isFirstPage: boolean,
): Promise<void> {
  await zones.storeZones(transaction, page.zones);
  await orders.storeDownloadedOrders(transaction, page, isFirstPage);
  await visits.storeVisits(transaction, page.historyEntries, { isDownloaded: true });
  await writeSyncState(transaction, 'changesCursor', page.nextCursor);
  if (isFirstPage) await resetHistoryCoverage(transaction, businessDate.getState());

  for (const { visit } of page.historyEntries) {
    if (visit.reviewState === 'pending') continue;
    const item = outbox.listOrderItems(visit.orderId).find(({ id }) => id === visit.id);
    if (item?.state !== 'held') continue;
    await outbox.dismissRouteStarts(transaction, item, 'superseded');
    await outbox.updateItems(transaction, [item.id], { state: 'sent', lastError: null });
  }
}

interface PageResponse {
  page: OrderChanges;
  isFirstPage: boolean;
}

async function requestPage(api: SyncApi, cursor: string | null): Promise<PageResponse> {
  try {
    const query = cursor === null ? { limit: FIRST_PAGE_SIZE } : { cursor, limit: MAX_PAGE_SIZE };
    return { page: await api.listOrderChanges(query), isFirstPage: cursor === null };
  } catch (error) {
    // A cursor that the server cannot read would otherwise block every later download.
    const isCursorRefused = cursor !== null && error instanceof ApiError && error.status === 400;
    if (isCursorRefused && error.kind === 'refused') return requestPage(api, null);
    throw error;
  }
}

/**
 * Stores each page with its cursor in one transaction, so an interrupted download resumes. It stops
 * at a new epoch, whose page would show the orders of lost visits as open again.
 */
export async function downloadOrderChanges(
  dependencies: DownloadDependencies,
): Promise<'done' | 'new_epoch'> {
  const { api, database, orders, outbox, status } = dependencies;
  orders.recordDownloadStart();
  // A new phone has no cursor to read, so its request leaves before the first screen renders.
  const isEmpty = !status.getState().lastSyncAt && !orders.store.getState().orders.length;
  const cursor = isEmpty ? null : await database.read((db) => readSyncState(db, 'changesCursor'));
  let response: PageResponse | null = await requestPage(api, cursor);
  while (response) {
    const page: OrderChanges = response.page;
    const isFirstPage: boolean = response.isFirstPage;
    // The next page downloads while this one is stored.
    const [nextResponse, isNewEpoch]: [PageResponse | null, boolean] = await Promise.all([
      page.hasMore ? requestPage(api, page.nextCursor) : null,
      database.write(async (transaction) => {
        if (await adoptDatabaseEpoch(outbox, transaction, page.databaseEpoch)) return true;
        await storePage(dependencies, transaction, page, isFirstPage);
        return false;
      }),
    ]);
    if (isNewEpoch) return 'new_epoch';
    response = nextResponse;
  }
  return 'done';
}
