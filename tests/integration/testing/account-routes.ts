import { createHttpBrowser } from '../../../dev/identity-provider/testing/http-browser';
import {
  ALLOW_ALL,
  ANY_COURIER,
  ANY_USER,
  API_KEY,
  buildBatch,
  buildWrite,
  COURIER_LIST,
  getCourierId,
  OWN_ACCOUNT,
  SUPERVISOR_WRITE,
  type RouteEntry,
} from './route-access';
import { createSignInAttempt } from './sign-in-environment';

const ANY_USER_WRITE = { ...ANY_USER, readOnlySupervisor: 'allowed' } as const;

export const ACCOUNT_ROUTES: Record<string, RouteEntry> = {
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
  'DELETE /auth/session': { access: ANY_USER_WRITE },
  'POST /auth/upload-token': { access: ANY_COURIER },
  'DELETE /auth/upload-token': { access: { ...ANY_COURIER, uploadToken: 'allowed' } },
  'GET /me': { access: OWN_ACCOUNT, getPrivateText: getCourierId },
  'PATCH /me': { access: ANY_USER_WRITE, buildRequest: () => ({ body: { language: 'es' } }) },
  'PUT /me/device-status': {
    access: { ...ANY_COURIER, uploadToken: 'allowed' },
    buildRequest: () => ({ body: { unsentCount: 2 } }),
    isUnaudited: true,
  },
  'GET /uploads/digest': {
    access: COURIER_LIST,
    buildRequest: ({ delivery }) => ({ query: { from: delivery.capturedAt.slice(0, 10) } }),
    getPrivateText: () => '"checksum"',
  },
  'GET /uploads': {
    access: COURIER_LIST,
    buildRequest: ({ delivery }) => ({ query: { date: delivery.capturedAt.slice(0, 10) } }),
    getPrivateText: ({ storedPhotoPath }) => storedPhotoPath,
  },
  'GET /notifications/unread-count': {
    access: { ...OWN_ACCOUNT, uploadToken: 'allowed' },
    getPrivateText: () => '"unreadCount":1',
  },
  'GET /notifications': {
    access: OWN_ACCOUNT,
    getPrivateText: ({ notificationId }) => notificationId,
  },
  'GET /notifications/stream': { access: ANY_USER },
  'POST /notifications/read': {
    access: { ...OWN_ACCOUNT, readOnlySupervisor: 'filtered' },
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
    access: { ...ANY_USER_WRITE, uploadToken: 'allowed' },
    buildRequest: ({ order }) =>
      buildBatch({ action: 'scan.mismatched', entityId: order.id, at: order.updatedAt }),
  },
};
