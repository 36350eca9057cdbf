import { isOpenStatus, MAX_PAGE_SIZE, ORDER_STATUSES, type Profile } from '@constancia/domain';
import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import type { HttpClient } from '../api/httpClient';
import { createOrdersApi, type OrdersApi } from '../api/ordersApi';
import { createSupervisionApi, type SupervisionApi } from '../api/supervisionApi';
import type { LocalDatabase } from '../storage/localDatabase';
import { runInBackground } from '../tasks/failureLog';
import { ACKNOWLEDGED_WRITES_KEY, trackAcknowledgedWrites } from './acknowledgedWrites';
import { buildRouteStop, sortRouteStops, type RouteStop } from './orderMoves';
import {
  createSupervisorCommands,
  type SupervisorCommandDependencies,
  type SupervisorCommands,
} from './supervisorCommands';
import { createSupervisorDrafts, type SupervisorDrafts } from './supervisorDrafts';

export interface SupervisionService
  extends SupervisorCommands, SupervisionApi, Pick<OrdersApi, 'listOrders' | 'getOrder'> {
  drafts: SupervisorDrafts;
  /** Returns all of the courier's open orders in the caller's zones, in walking order. */
  listRouteStops(courierId: string, signal?: AbortSignal): Promise<RouteStop[]>;
}

interface SupervisionDependencies extends SupervisorCommandDependencies {
  http: HttpClient;
  database: LocalDatabase;
  profile: StoreApi<Profile>;
  queryClient: QueryClient;
}

/** Every server result is limited to the caller's zones, so none is valid after they change. */
function resetQueriesOnZoneChange(profile: StoreApi<Profile>, queryClient: QueryClient): void {
  profile.subscribe(({ zoneIds }, previous) => {
    if (String(zoneIds) === String(previous.zoneIds)) return;
    runInBackground(
      queryClient.resetQueries({
        predicate: ({ queryKey }) => queryKey[0] !== ACKNOWLEDGED_WRITES_KEY[0],
      }),
    );
  });
}

/** A supervisor reads from the server, and writes through the outbox. */
export function createSupervisionService(
  dependencies: SupervisionDependencies,
): SupervisionService {
  const { database, http, outbox, profile, queryClient } = dependencies;
  const { listOrders, getOrder } = createOrdersApi(http);
  if (profile.getState().role === 'supervisor') {
    trackAcknowledgedWrites(outbox, queryClient);
    resetQueriesOnZoneChange(profile, queryClient);
  }

  async function listRouteStops(courier: string, signal?: AbortSignal): Promise<RouteStop[]> {
    const query = { courier, status: ORDER_STATUSES.filter(isOpenStatus), limit: MAX_PAGE_SIZE };
    const stopById = new Map<string, RouteStop>();
    let cursor: string | undefined;
    do {
      const page = await listOrders({ ...query, cursor }, signal);
      for (const order of page.items) stopById.set(order.id, buildRouteStop(order));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return sortRouteStops([...stopById.values()]);
  }

  return {
    listOrders,
    getOrder,
    listRouteStops,
    drafts: createSupervisorDrafts(database),
    ...createSupervisionApi(http),
    ...createSupervisorCommands(dependencies),
  };
}
