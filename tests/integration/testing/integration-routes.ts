import { generateTestId, ZONE_POLYGON } from '../../../server/src/testing/fixtures';
import {
  API_KEY,
  buildBatch,
  buildDeliveryPath,
  SUPERVISOR_READ,
  type RouteEntry,
} from './route-access';

export const INTEGRATION_ROUTES: Record<string, RouteEntry> = {
  'GET /deliveries/{id}/certificate': { access: SUPERVISOR_READ, buildRequest: buildDeliveryPath },
  'PUT /integration/zones': {
    access: API_KEY,
    buildRequest: () => buildBatch({ name: 'Surco', contractorId: 'c_1', polygon: ZONE_POLYGON }),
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
