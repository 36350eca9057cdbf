import {
  COURIER_LIST,
  getOrderId,
  getScannedValue,
  ORDER_READERS,
  OUT_OF_SCOPE_FILTERED,
  type RouteEntry,
} from './route-access';

export const ORDER_ROUTES: Record<string, RouteEntry> = {
  'GET /orders': {
    access: { ...ORDER_READERS, ...OUT_OF_SCOPE_FILTERED },
    buildRequest: ({ zone, courier }) => ({ query: { zone: zone.id, courier: courier.id } }),
    getPrivateText: getOrderId,
  },
  'GET /orders/changes': { access: COURIER_LIST, getPrivateText: getOrderId },
  'GET /orders/{id}': {
    access: ORDER_READERS,
    buildRequest: ({ order }) => ({ path: { id: order.id } }),
    getPrivateText: ({ order }) => order.qrValue,
  },
  'GET /history': { access: COURIER_LIST, getPrivateText: getScannedValue },
};
