import type { HttpClient } from '../api/httpClient';
import { createOrdersApi, type OrdersApi } from '../api/ordersApi';
import { createSupervisionApi, type SupervisionApi } from '../api/supervisionApi';
import type { LocalDatabase } from '../storage/localDatabase';
import {
  createSupervisorCommands,
  type SupervisorCommandDependencies,
  type SupervisorCommands,
} from './supervisorCommands';

export type SupervisionService = SupervisorCommands &
  SupervisionApi &
  Pick<OrdersApi, 'listOrders' | 'getOrder'>;

interface SupervisionDependencies extends SupervisorCommandDependencies {
  http: HttpClient;
  database: LocalDatabase;
}

/** A supervisor reads from the server, and writes through the outbox. */
export function createSupervisionService(
  dependencies: SupervisionDependencies,
): SupervisionService {
  const { listOrders, getOrder } = createOrdersApi(dependencies.http);
  return {
    listOrders,
    getOrder,
    ...createSupervisionApi(dependencies.http),
    ...createSupervisorCommands(dependencies),
  };
}
