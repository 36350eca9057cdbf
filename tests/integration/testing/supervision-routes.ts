import { createDeliveryRequest, decideReview } from '../../../server/src/testing/requests';
import {
  buildWrite,
  buildZoneQuery,
  getCourierId,
  SUPERVISOR_LIST,
  SUPERVISOR_WRITE,
  type RouteEntry,
} from './route-access';
import type { Scenario } from './route-scenario';

const BULK_WRITE = { ...SUPERVISOR_WRITE, otherSupervisor: 'filtered' } as const;

/** Delivers 330 m from the customer's coordinates, inside the zone. */
async function createDistantDelivery({ courier, createOrder }: Scenario) {
  const request = createDeliveryRequest(await createOrder(), { lat: -12.088 });
  await courier.api.post('/deliveries', request);
  return request;
}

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
  'POST /orders/bulk-assignment': {
    access: BULK_WRITE,
    buildRequest: ({ order, otherCourier }) => ({
      body: buildWrite({ courierId: otherCourier.id, orderIds: [order.id] }),
    }),
  },
  'POST /orders/bulk-priority': {
    access: BULK_WRITE,
    buildRequest: ({ order }) => ({ body: buildWrite({ priority: 'high', orderIds: [order.id] }) }),
  },
  'POST /orders/{id}/position-reset': {
    access: { ...SUPERVISOR_WRITE, contractorSupervisor: 403 },
    async buildRequest(scenario) {
      const { id, orderId } = await createDistantDelivery(scenario);
      await decideReview(scenario.supervisor, id, 'accepted', '', { updateCustomerPosition: true });
      return { path: { id: orderId }, body: buildWrite({}) };
    },
  },
  'POST /reviews/bulk': {
    access: BULK_WRITE,
    buildRequest: ({ delivery }) => ({
      body: buildWrite({ visitIds: [delivery.id], decision: 'accepted' }),
    }),
  },
  'GET /reviews/groups': {
    access: SUPERVISOR_LIST,
    buildRequest: buildZoneQuery,
    getPrivateText: getCourierId,
  },
  'GET /reports/out-of-zone': {
    access: SUPERVISOR_LIST,
    async buildRequest(scenario) {
      await Promise.all([createDistantDelivery(scenario), createDistantDelivery(scenario)]);
      return buildZoneQuery(scenario);
    },
    getPrivateText: ({ order }) => order.customer.address,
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
