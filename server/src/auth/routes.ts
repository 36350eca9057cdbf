import {
  authorizeQuerySchema,
  ROLES,
  sessionEndQuerySchema,
  sessionRequestSchema,
  sessionResponseSchema,
  type SessionEndReason,
} from '@constancia/domain';
import { createRoute } from '@hono/zod-openapi';
import { eq } from 'drizzle-orm';
import type { MiddlewareHandler } from 'hono';
import { recordAudit } from '../audit/record-audit';
import { runTransaction } from '../database/client';
import { sessions } from '../database/schema/auth';
import type { AppDependencies } from '../dependencies';
import { limitBodySize } from '../http/body-limit';
import { createRateLimiter } from '../http/rate-limit';
import {
  allowCallers,
  describeJsonBody,
  describeJsonResponse,
  PROBLEM_RESPONSES,
  type App,
} from '../http/route';
import { readDeviceIdHeader } from './authenticate';
import { createBrowserFlow } from './browser-flow';
import { getClientAddress } from './client-address';
import { exchangeSignInCode } from './code-exchange';
import { revokeSessions } from './sessions';
import { registerUploadTokenRoutes } from './upload-token-routes';
import { shortenCaptureDeadlines } from './upload-tokens';

const tags = ['Sign-in'];
const MAX_SIGN_IN_BODY_BYTES = 4096;

// The phone reports `session.locked` itself, with the time of the lock, whether online or not.
const SESSION_END_ACTIONS: Record<SessionEndReason, string> = {
  sign_out: 'session.signed_out',
  lock: 'session.revoked_on_lock',
};

export function registerAuthRoutes(app: App, dependencies: AppDependencies): void {
  const { config, database, clock } = dependencies;
  const browserFlow = createBrowserFlow(dependencies);
  const consumeRateLimit = createRateLimiter(config.SIGN_IN_RATE_LIMIT_PER_MINUTE);
  const enforceBodyLimit = limitBodySize(MAX_SIGN_IN_BODY_BYTES);
  const enforceLimits: MiddlewareHandler = async (context, next) => {
    await consumeRateLimit(getClientAddress(context, config.TRUSTED_PROXY_COUNT));
    return enforceBodyLimit(context, next);
  };

  app.openapi(
    createRoute({
      method: 'get',
      path: '/auth/authorize',
      tags,
      summary: 'Start a sign-in in the system browser',
      middleware: enforceLimits,
      request: { query: authorizeQuerySchema },
      responses: {
        302: { description: 'To the identity provider, or to the app with `error`' },
        ...PROBLEM_RESPONSES,
      },
    }),
    async (context) => context.redirect(await browserFlow.startSignIn(context.req.valid('query'))),
  );

  app.openapi(
    createRoute({
      method: 'get',
      path: '/auth/callback',
      tags,
      summary: "Receive the identity provider's response",
      middleware: enforceLimits,
      request: { query: authorizeQuerySchema.pick({ state: true }) },
      responses: {
        302: { description: 'To the app, with `state` and either `code` or `error`' },
        ...PROBLEM_RESPONSES,
      },
    }),
    async (context) => {
      const { state } = context.req.valid('query');
      const { search } = new URL(context.req.url);
      return context.redirect(await browserFlow.finishSignIn(state, search));
    },
  );

  app.openapi(
    createRoute({
      method: 'post',
      path: '/auth/session',
      tags,
      summary: 'Exchange a single-use code for a session token',
      middleware: enforceLimits,
      request: { body: describeJsonBody(sessionRequestSchema) },
      responses: {
        200: describeJsonResponse(sessionResponseSchema, 'The token and the profile'),
        ...PROBLEM_RESPONSES,
      },
    }),
    async (context) => {
      const deviceId = readDeviceIdHeader(context.req);
      const request = context.req.valid('json');
      return context.json(await exchangeSignInCode(dependencies, request, deviceId), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'delete',
      path: '/auth/session',
      tags,
      summary: 'Revoke the session token and close its push streams',
      ...allowCallers([...ROLES], { allowsReadOnly: true }),
      request: { query: sessionEndQuerySchema },
      responses: { 204: { description: 'The token is revoked' }, ...PROBLEM_RESPONSES },
    }),
    async (context) => {
      const caller = context.get('caller');
      const { reason } = context.req.valid('query');
      const action = SESSION_END_ACTIONS[reason];
      const now = clock.now();
      await runTransaction(database, async (transaction) => {
        if (await revokeSessions(transaction, eq(sessions.tokenHash, caller.tokenHash), now)) {
          await shortenCaptureDeadlines(transaction, {
            sessionTokenHash: caller.tokenHash,
            offlineUnlockHours: reason === 'lock' ? config.OFFLINE_UNLOCK_HOURS : 0,
          });
          await recordAudit(transaction, caller, { action, entityId: caller.id, at: now });
        }
      });
      return context.body(null, 204);
    },
  );

  registerUploadTokenRoutes(app, dependencies);
}
