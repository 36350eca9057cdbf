import type { Order } from '@constancia/domain';
import type { OrderLookup } from '../../orders/orderRepository';
import { listUsLayoutCodes } from './keyboardLayouts';

export type ScanRefusal =
  | { type: 'delivered' | 'rejected' | 'rescheduled' | 'cancelled'; order: Order }
  | { type: 'mismatched' | 'unknown'; isLayoutSuspected: boolean }
  | { type: 'reassigned' };

export type ScanClassification = { type: 'matched'; order: Order } | ScanRefusal;

/** The courier's orders, each with its effective status. */
interface OrderIndexes {
  orderById: OrderLookup<Order>;
  orderByQrValue: OrderLookup<Order>;
}

/** Checks `code` against the order with `expectedOrderId` or, without one, against every order. */
export function classifyScan(
  code: string,
  { orderById, orderByQrValue }: OrderIndexes,
  expectedOrderId?: string,
): ScanClassification {
  if (expectedOrderId !== undefined && !orderById.has(expectedOrderId))
    return { type: 'reassigned' };

  function findOrder(qrValue: string): Order | undefined {
    const order = orderByQrValue.get(qrValue);
    return expectedOrderId === undefined || order?.id === expectedOrderId ? order : undefined;
  }

  const order = findOrder(code);
  if (!order) {
    return {
      type: expectedOrderId === undefined ? 'unknown' : 'mismatched',
      isLayoutSuspected: listUsLayoutCodes(code).some(findOrder),
    };
  }
  const { status } = order;
  return { type: status === 'pending' || status === 'en_route' ? 'matched' : status, order };
}
