import {
  createDeliveryRequest,
  createEvidenceForm,
  createIncidentRequest,
  createStatusRequest,
} from '../../../server/src/testing/requests';
import {
  buildDeliveryPath,
  buildWrite,
  buildZoneQuery,
  COURIER_WRITE,
  getScannedValue,
  ORDER_READERS,
  SUPERVISOR_LIST,
  SUPERVISOR_READ,
  SUPERVISOR_WRITE,
  type RouteEntry,
} from './route-access';

export const VISIT_ROUTES: Record<string, RouteEntry> = {
  'POST /orders/{id}/status': {
    // A supervisor may call this route to reopen an order, but may not start a courier's route.
    access: { ...COURIER_WRITE, supervisor: 422, otherSupervisor: 404 },
    buildRequest: ({ order }) => ({
      path: { id: order.id },
      body: createStatusRequest(order, 'en_route'),
    }),
  },
  'POST /deliveries': {
    access: COURIER_WRITE,
    buildRequest: ({ order }) => ({ body: createDeliveryRequest(order) }),
  },
  'POST /incidents': {
    access: COURIER_WRITE,
    buildRequest: ({ order }) => ({ body: createIncidentRequest(order) }),
  },
  'POST /mistakes': {
    access: COURIER_WRITE,
    buildRequest: ({ delivery }) => ({
      body: buildWrite({ visitId: delivery.id, reportedAt: delivery.capturedAt }),
    }),
  },
  'POST /photos': {
    access: COURIER_WRITE,
    buildRequest: ({ unsentPhotoPath, photo }) => ({
      body: createEvidenceForm(unsentPhotoPath, photo),
    }),
  },
  'GET /photos/{path}': {
    access: ORDER_READERS,
    buildRequest: ({ storedPhotoPath }) => ({ path: { path: storedPhotoPath } }),
  },
  'GET /reviews': {
    access: SUPERVISOR_LIST,
    buildRequest: buildZoneQuery,
    getPrivateText: getScannedValue,
  },
  'GET /reviews/{id}': {
    access: SUPERVISOR_READ,
    buildRequest: buildDeliveryPath,
    getPrivateText: getScannedValue,
  },
  'POST /reviews': {
    access: SUPERVISOR_WRITE,
    buildRequest: ({ delivery }) => ({
      body: buildWrite({ visitId: delivery.id, decision: 'accepted' }),
    }),
  },
};
