import { createHttpBrowser } from '../../../dev/identity-provider/testing/http-browser';
import {
  ALLOW_ALL,
  ANY_USER,
  API_KEY,
  buildBatch,
  buildWrite,
  getCourierId,
  OWN_ACCOUNT,
  SUPERVISOR_WRITE,
  type RouteEntry,
} from './route-access';
import { createSignInAttempt } from './sign-in-environment';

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
  'DELETE /auth/session': { access: ANY_USER },
  'GET /me': { access: OWN_ACCOUNT, getPrivateText: getCourierId },
  'PATCH /me': { access: ANY_USER, buildRequest: () => ({ body: { language: 'es' } }) },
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
};
