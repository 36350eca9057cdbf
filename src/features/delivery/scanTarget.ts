import type { OrderLookup } from '../../services/orders/orderRepository';
import { isDeliverable } from '../../services/orders/nextStop';
import type { ScanTarget } from '../../services/capture/scanRouter';
import type { RootStackParamList } from '../../types/navigation';

export type StackRoute = {
  [Name in keyof RootStackParamList]: { name: Name; params: RootStackParamList[Name] };
}[keyof RootStackParamList];

export function getScanTarget(route: StackRoute | undefined, orderById: OrderLookup): ScanTarget {
  if (route?.name === 'Proof') return { type: 'proof', draftId: route.params.draftId };
  if (route?.name === 'OrderDetail') {
    const order = orderById.get(route.params.orderId);
    if (order && isDeliverable(order)) return { type: 'order', orderId: order.id };
  }
  if (route?.name === 'Scan') {
    const { orderId, draftId, stopOrderIds } = route.params ?? {};
    if (draftId ?? stopOrderIds) return { type: 'receipts', draftId, orderIds: stopOrderIds };
    if (orderId) return { type: 'order', orderId };
  }
  return { type: 'route' };
}
