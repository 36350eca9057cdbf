import { uploadTokenResponseSchema } from '@constancia/domain';
import { createRoute } from '@hono/zod-openapi';
import { eq } from 'drizzle-orm';
import { recordAudit } from '../audit/record-audit';
import { runTransaction } from '../database/client';
import { uploadTokens } from '../database/schema/auth';
import type { AppDependencies } from '../dependencies';
import { allowCallers, describeJsonResponse, PROBLEM_RESPONSES, type App } from '../http/route';
import { buildDeviceTokenCondition, createUploadToken, revokeUploadTokens } from './upload-tokens';

const route = { path: '/auth/upload-token', tags: ['Sign-in'], ...allowCallers(['courier']) };

const createTokenRoute = createRoute({
  ...route,
  method: 'post',
  summary: "Create a token that only uploads the courier's work, also after the session has ended",
  responses: {
    201: describeJsonResponse(uploadTokenResponseSchema, 'The token, valid for 14 days'),
    ...PROBLEM_RESPONSES,
  },
});

const revokeTokenRoute = createRoute({
  ...route,
  method: 'delete',
  summary: "Revoke the calling upload token or, with a session, those of the session's device",
  responses: { 204: { description: 'The token is revoked' }, ...PROBLEM_RESPONSES },
});

export function registerUploadTokenRoutes(
  app: App,
  { config, database, clock }: AppDependencies,
): void {
  app.openapi(createTokenRoute, async ({ get, json }) => {
    const caller = get('caller');
    const now = clock.now();
    const response = await runTransaction(database, async (transaction) => {
      const action = 'upload_token.created';
      await recordAudit(transaction, caller, { action, entityId: caller.id, at: now });
      return createUploadToken(transaction, {
        sessionTokenHash: caller.tokenHash,
        offlineUnlockHours: config.OFFLINE_UNLOCK_HOURS,
        now,
      });
    });
    return json(response, 201);
  });

  app.openapi(revokeTokenRoute, async ({ get, body }) => {
    const caller = get('caller');
    const now = clock.now();
    const condition = caller.uploadGrant
      ? eq(uploadTokens.tokenHash, caller.tokenHash)
      : buildDeviceTokenCondition(caller.id, caller.deviceId);
    await runTransaction(database, async (transaction) => {
      if (!(await revokeUploadTokens(transaction, condition, now))) return;
      const action = 'upload_token.revoked';
      await recordAudit(transaction, caller, { action, entityId: caller.id, at: now });
    });
    return body(null, 204);
  });
}
