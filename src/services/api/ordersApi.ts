import * as domain from '@constancia/domain';
import { TRANSFER_TIMEOUT_MS, type HttpClient } from './httpClient';

/** Reads orders, visits and evidence on demand. */
export interface OrdersApi {
  listOrders(
    query?: Partial<domain.OrderListQuery>,
    signal?: AbortSignal,
  ): Promise<domain.OrderPage>;
  getOrder(orderId: string): Promise<domain.OrderDetail>;
  listHistory(
    query?: Partial<domain.HistoryQuery>,
    signal?: AbortSignal,
  ): Promise<domain.Page<domain.HistoryEntry>>;
  downloadEvidence(path: string): Promise<Uint8Array>;
}

export function buildOrderUrl(orderId: string, suffix = ''): string {
  return `/orders/${encodeURIComponent(orderId)}${suffix}`;
}

export function createOrdersApi({ getJson, requestBytes }: HttpClient): OrdersApi {
  return {
    listOrders: (query, signal) => getJson(domain.orderPageSchema, '/orders', query, signal),
    getOrder: (orderId) => getJson(domain.orderDetailSchema, buildOrderUrl(orderId)),
    listHistory: (query, signal) => getJson(domain.historyPageSchema, '/history', query, signal),
    downloadEvidence: (path) =>
      requestBytes(domain.getEvidenceMimeType(path), {
        url: `/photos/${path}`,
        timeout: TRANSFER_TIMEOUT_MS,
      }),
  };
}
