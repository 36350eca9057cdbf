import type { Role } from '@constancia/domain';
import type { OrderLookup } from '../../services/orders/orderRepository';

/** A courier can open only an order that is still theirs; a supervisor reads it from the server. */
export function canOpenOrder(
  orderId: string | null,
  role: Role,
  localOrderById: OrderLookup,
): orderId is string {
  return orderId !== null && (role === 'supervisor' || localOrderById.has(orderId));
}
