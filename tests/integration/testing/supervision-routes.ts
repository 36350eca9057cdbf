import {
  buildWrite,
  buildZoneQuery,
  getCourierId,
  SUPERVISOR_LIST,
  SUPERVISOR_WRITE,
  type RouteEntry,
} from './route-access';

export const SUPERVISION_ROUTES: Record<string, RouteEntry> = {
  'POST /orders/{id}/assignment': {
    access: SUPERVISOR_WRITE,
    buildRequest: ({ order, otherCourier }) => ({
      path: { id: order.id },
      body: buildWrite({ courierId: otherCourier.id }),
    }),
  },
  'POST /orders/{id}/priority': {
    access: SUPERVISOR_WRITE,
    buildRequest: ({ order }) => ({
      path: { id: order.id },
      body: buildWrite({ priority: 'high' }),
    }),
  },
  'GET /reports': {
    access: SUPERVISOR_LIST,
    buildRequest: buildZoneQuery,
    getPrivateText: () => '"delivered":1',
  },
  'GET /reports/heat-map': {
    access: SUPERVISOR_LIST,
    buildRequest: buildZoneQuery,
    getPrivateText: () => '"lat":',
  },
  'GET /team': { access: SUPERVISOR_LIST, getPrivateText: getCourierId },
};
