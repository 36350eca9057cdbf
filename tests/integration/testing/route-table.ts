import { createHttpBrowser } from '../../../dev/identity-provider/testing/http-browser';
import { generateTestId, ZONE_POLYGON } from '../../../server/src/testing/fixtures';
import {
  createDeliveryRequest,
  createEvidenceForm,
  createIncidentRequest,
  createStatusRequest,
} from '../../../server/src/testing/requests';
import type { RouteRequest, Scenario } from './route-scenario';
import { createSignInAttempt } from './sign-in-environment';

export type CallerKind = keyof Scenario['tokens'];
/** `filtered` succeeds, and neither shows nor changes the scenario's records. */
type Outcome = 'allowed' | 'filtered' | 401 | 403 | 404 | 422;
type Access = Record<CallerKind, Outcome>;

export interface RouteEntry {
  access: Access;
  /** A valid request about the scenario's records. */
  buildRequest?(scenario: Scenario): RouteRequest | Promise<RouteRequest>;
  /** Text that only an `allowed` caller's response contains. */
  getPrivateText?(scenario: Scenario): string;
}

const ALLOW_ALL: Access = {
  none: 'allowed',
  otherCourier: 'allowed',
  otherSupervisor: 'allowed',
  courier: 'allowed',
  supervisor: 'allowed',
  apiKey: 'allowed',
};
const DENY_ALL: Access = {
  none: 401,
  otherCourier: 403,
  otherSupervisor: 403,
  courier: 403,
  supervisor: 403,
  apiKey: 403,
};
const API_KEY: Access = { ...DENY_ALL, apiKey: 'allowed' };
const ANY_USER: Access = { ...ALLOW_ALL, none: 401, apiKey: 403 };
const OUT_OF_SCOPE_FILTERED = { otherCourier: 'filtered', otherSupervisor: 'filtered' } as const;
const OWN_ACCOUNT: Access = { ...ANY_USER, ...OUT_OF_SCOPE_FILTERED, supervisor: 'filtered' };
const ORDER_READERS: Access = { ...ALLOW_ALL, none: 401, otherCourier: 404, otherSupervisor: 404 };
const COURIER_LIST: Access = { ...DENY_ALL, courier: 'allowed', otherCourier: 'filtered' };
const COURIER_WRITE: Access = { ...DENY_ALL, courier: 'allowed', otherCourier: 404 };
const SUPERVISOR_WRITE: Access = { ...DENY_ALL, supervisor: 'allowed', otherSupervisor: 404 };
const SUPERVISOR_READ: Access = { ...SUPERVISOR_WRITE, apiKey: 'allowed' };
const SUPERVISOR_LIST: Access = { ...SUPERVISOR_READ, otherSupervisor: 'filtered' };

const buildZoneQuery = ({ zone }: Scenario) => ({ query: { zone: zone.id } });
const buildDeliveryPath = ({ delivery }: Scenario) => ({ path: { id: delivery.id } });
const buildWrite = (fields: object) => ({ id: generateTestId('w'), ...fields });
const buildBatch = (fields: object) => ({ body: { items: [buildWrite(fields)] } });
const getOrderId = ({ order }: Scenario) => order.id;
const getCourierId = ({ courier }: Scenario) => courier.id;
const getScannedValue = ({ delivery }: Scenario) => delivery.scannedValue;

/** One entry for each route of the OpenAPI document. */
export const ROUTE_TABLE: Record<string, RouteEntry> = {
  'GET /health': { access: ALLOW_ALL },
  'GET /metrics': { access: API_KEY },
  'GET /auth/authorize': {
    access: ALLOW_ALL,
    buildRequest: () => ({ query: createSignInAttempt().authorizeQuery }),
  },
  'GET /auth/callback': {
    access: ALLOW_ALL,
    async buildRequest({ environment: { server, addAccount } }) {
      const browser = createHttpBrowser();
      const { authorizePath } = createSignInAttempt();
      const providerUrl = await browser.followRedirect(server.url + authorizePath);
      const callbackUrl = await browser.chooseAccount(providerUrl, addAccount().id);
      return { query: Object.fromEntries(new URL(callbackUrl).searchParams) };
    },
  },
  'POST /auth/session': {
    access: ALLOW_ALL,
    buildRequest: async ({ environment: { authorizeAccount, addAccount } }) => ({
      body: (await authorizeAccount(addAccount().id)).sessionRequest,
    }),
  },
  'DELETE /auth/session': { access: ANY_USER },
  'GET /me': { access: OWN_ACCOUNT, getPrivateText: getCourierId },
  'PATCH /me': { access: ANY_USER, buildRequest: () => ({ body: { language: 'es' } }) },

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
  'POST /orders/{id}/status': {
    // A supervisor may call this route to reopen an order, but may not start a courier's route.
    access: { ...COURIER_WRITE, supervisor: 422, otherSupervisor: 404 },
    buildRequest: ({ order }) => ({
      path: { id: order.id },
      body: createStatusRequest(order, 'en_route'),
    }),
  },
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

  'POST /deliveries': {
    access: COURIER_WRITE,
    buildRequest: ({ order }) => ({ body: createDeliveryRequest(order) }),
  },
  'POST /incidents': {
    access: COURIER_WRITE,
    buildRequest: ({ order }) => ({ body: createIncidentRequest(order) }),
  },
  'GET /history': { access: COURIER_LIST, getPrivateText: getScannedValue },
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
  'GET /deliveries/{id}/certificate': { access: SUPERVISOR_READ, buildRequest: buildDeliveryPath },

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

  'GET /notifications': {
    access: OWN_ACCOUNT,
    getPrivateText: ({ notificationId }) => notificationId,
  },
  'GET /notifications/stream': { access: ANY_USER },
  'POST /notifications/read': {
    access: OWN_ACCOUNT,
    buildRequest: ({ notificationId }) => ({ body: { ids: [notificationId] } }),
    getPrivateText: () => '"updatedCount":1',
  },
  'POST /alerts': {
    access: SUPERVISOR_WRITE,
    buildRequest: ({ courier }) => ({
      body: buildWrite({ courierId: courier.id, message: 'Street closed' }),
    }),
  },
  'POST /audit-entries': {
    access: ANY_USER,
    buildRequest: ({ order }) =>
      buildBatch({ action: 'scan.mismatched', entityId: order.id, at: order.updatedAt }),
  },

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

export const ROUTES = Object.keys(ROUTE_TABLE);

export async function buildValidRequest(route: string, scenario: Scenario): Promise<RouteRequest> {
  return ROUTE_TABLE[route].buildRequest?.(scenario) ?? {};
}

export function getAllowedToken(route: string, scenario: Scenario) {
  const { access } = ROUTE_TABLE[route];
  return scenario.tokens[Object.keys(access).find((kind) => access[kind] === 'allowed')];
}
