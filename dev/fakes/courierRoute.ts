import type { Order, Role, Zone } from '@constancia/domain';
import { createStore } from 'zustand/vanilla';
import { findNextStop, isDeliverable } from '../../src/services/orders/nextStop';
import type { UserSession } from '../../src/services/session/userSession';

export interface CourierRoute {
  role: Role | null;
  orders: readonly Order[];
  /** The order at whose door the simulated courier stands, with its receipt in hand. */
  currentOrder: Order | null;
}

export const courierRoute = createStore<CourierRoute>(() => ({
  role: null,
  orders: [],
  currentOrder: null,
}));

let session: UserSession | null = null;
let unsubscribeFromOrders: (() => void) | undefined;
let selectedOrderId: string | undefined;

const getSequence = ({ routeSequence }: Order): number => routeSequence ?? Number.MAX_SAFE_INTEGER;

export function listDeliverableOrders(orders: readonly Order[]): Order[] {
  return orders.filter(isDeliverable).sort((left, right) => getSequence(left) - getSequence(right));
}

/** Without `orderId`, or with one that the phone lacks, the route's next stop is current. */
function selectOrder(orderId?: string): void {
  selectedOrderId = orderId;
  const { orders = [], orderById } = session?.stores.orders.getState() ?? {};
  const currentOrder =
    orderById?.get(orderId ?? '') ?? findNextStop(orders, null, new Set()) ?? null;
  courierRoute.setState({
    role: session?.stores.profile.getState().role ?? null,
    orders,
    currentOrder,
  });
}

export function selectAdjacentOrder(offset: 1 | -1): void {
  const { orders, currentOrder } = courierRoute.getState();
  const candidates = listDeliverableOrders(orders);
  const index = candidates.findIndex(({ id }) => id === currentOrder?.id);
  selectOrder(candidates.at((index + offset) % candidates.length)?.id);
}

function handleOrdersChange(): void {
  const { currentOrder } = courierRoute.getState();
  const { orders = [], orderById } = session?.stores.orders.getState() ?? {};
  const selectedOrder = orderById?.get(selectedOrderId ?? '');
  const isJustFinished =
    currentOrder && selectedOrder && isDeliverable(currentOrder) && !isDeliverable(selectedOrder);
  selectOrder(
    isJustFinished ? findNextStop(orders, selectedOrder, new Set())?.id : selectedOrderId,
  );
}

export function trackSession(nextSession: UserSession | null): void {
  unsubscribeFromOrders?.();
  session = nextSession;
  // Deferred, so that the simulation's own work does not delay the app's subscribers.
  unsubscribeFromOrders = session?.stores.orders.subscribe(() =>
    queueMicrotask(handleOrdersChange),
  );
  selectOrder();
}

export function getSession(): UserSession | null {
  return session;
}

export function trackScreen(screen?: { params?: { orderId?: string } }): void {
  const orderId = screen?.params?.orderId;
  if (orderId !== selectedOrderId) selectOrder(orderId);
}

/** Moves the courier to the address of a receipt just before the app learns of its scan. */
export function trackScannedCode(code: string): void {
  const order = session?.stores.orders.getState().orderByQrValue.get(code.trim());
  if (order) selectOrder(order.id);
}

export function findZone(zoneId: string): Zone | undefined {
  return session?.stores.zones.getState().find(({ id }) => id === zoneId);
}
