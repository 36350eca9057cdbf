import { createAccountApi, type AccountApi } from './accountApi';
import { type HttpClient } from './httpClient';
import { createOrdersApi, type OrdersApi } from './ordersApi';
import { createSupervisionApi, type SupervisionApi } from './supervisionApi';
import { createSyncApi, type SyncApi } from './syncApi';

/** A failed request rejects with `ApiError`. */
export type ApiClient = AccountApi & OrdersApi & SupervisionApi & SyncApi;

export function createApiClient(http: HttpClient): ApiClient {
  return {
    ...createAccountApi(http),
    ...createOrdersApi(http),
    ...createSupervisionApi(http),
    ...createSyncApi(http),
  };
}
