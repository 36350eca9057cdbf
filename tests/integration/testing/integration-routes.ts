import { computeCertificateReference } from '../../../server/src/certificate/certificate-reference';
import { generateTestId, ZONE_POLYGON } from '../../../server/src/testing/fixtures';
import { createIncidentRequest } from '../../../server/src/testing/requests';
import {
  API_KEY,
  buildBatch,
  buildDeliveryPath,
  getOrderId,
  getScannedValue,
  SUPERVISOR_LIST,
  SUPERVISOR_READ,
  type RouteEntry,
} from './route-access';
import type { Scenario } from './route-scenario';

const ZONE_GEOMETRY = {
  type: 'Polygon',
  coordinates: [ZONE_POLYGON.map(([lat, lng]) => [lng, lat])],
};

/** Gives the scenario's zone two cycles, of which the requested one has two orders. */
async function buildCycleRequest({ zone, createOrder }: Scenario) {
  for (const cycle of [zone.id, zone.id, generateTestId('a')]) await createOrder({ cycle });
  return { path: { cycle: zone.id } };
}

const CYCLE_ENTRY: RouteEntry = {
  access: SUPERVISOR_READ,
  buildRequest: buildCycleRequest,
  getPrivateText: ({ courier }) => courier.id,
};

export const INTEGRATION_ROUTES: Record<string, RouteEntry> = {
  'GET /deliveries/{id}/certificate': { access: SUPERVISOR_READ, buildRequest: buildDeliveryPath },
  'GET /incidents/{id}/certificate': {
    access: SUPERVISOR_READ,
    async buildRequest({ courier, createOrder }) {
      const incident = createIncidentRequest(await createOrder());
      await courier.api.post('/incidents', incident);
      return { path: { id: incident.id } };
    },
  },
  'GET /certificates': {
    access: SUPERVISOR_LIST,
    buildRequest: ({ delivery }) => ({
      query: { reference: computeCertificateReference(delivery.id) },
    }),
    getPrivateText: getScannedValue,
  },
  'POST /certificates/archive': {
    access: { ...SUPERVISOR_LIST, readOnlySupervisor: 'allowed', readOnlyApiKey: 'allowed' },
    buildRequest: ({ order }) => ({ body: { receiptNumbers: [order.receiptNumber] } }),
    getPrivateText: getOrderId,
  },
  'GET /reports/cycles': { access: SUPERVISOR_LIST, buildRequest: buildCycleRequest },
  'GET /reports/cycles/{cycle}': CYCLE_ENTRY,
  'GET /reports/cycles/{cycle}/orders': CYCLE_ENTRY,
  'GET /reports/cycles/{cycle}/orders.csv': CYCLE_ENTRY,
  'GET /reports/bills': {
    access: SUPERVISOR_LIST,
    buildRequest: ({ order }) => ({ query: { customer: order.customerId } }),
    getPrivateText: getOrderId,
  },
  'GET /integration/zones': { access: API_KEY },
  'GET /integration/users': { access: API_KEY },
  'GET /integration/customers': { access: API_KEY },
  'PUT /integration/zones': {
    access: API_KEY,
    buildRequest: () =>
      buildBatch({
        name: 'Surco',
        contractorId: 'c_1',
        polygon: ZONE_POLYGON,
        geometry: ZONE_GEOMETRY,
      }),
  },
  'PUT /integration/users': {
    access: API_KEY,
    buildRequest: () => buildBatch({ name: 'Luis Soto', role: 'courier' }),
  },
  'PUT /integration/customers': {
    access: API_KEY,
    buildRequest: ({ order }) => buildBatch({ ...order.customer, name: 'Elena Muñoz' }),
  },
  'PUT /integration/orders': {
    access: API_KEY,
    buildRequest: ({ order: { customerId, courierId, dueDate } }) =>
      buildBatch({
        customerId,
        courierId,
        dueDate,
        receiptNumber: generateTestId('r'),
        qrValue: generateTestId('qr'),
      }),
  },
  'GET /integration/events': { access: API_KEY },
};
