import { auditUploadRequestSchema, auditUploadResponseSchema } from '@constancia/domain';
import { createRoute } from '@hono/zod-openapi';
import { auditEntries } from '../database/schema/audit';
import type { AppDependencies } from '../dependencies';
import {
  allowCallers,
  describeJsonBody,
  describeJsonResponse,
  PROBLEM_RESPONSES,
  type App,
} from '../http/route';

const uploadRoute = createRoute({
  method: 'post',
  path: '/audit-entries',
  tags: ['Audit'],
  summary: 'Upload audit entries of actions that happened on the phone',
  ...allowCallers(['courier', 'supervisor'], { allowsReadOnly: true }),
  request: { body: describeJsonBody(auditUploadRequestSchema) },
  responses: {
    200: describeJsonResponse(auditUploadResponseSchema, 'How many were new'),
    ...PROBLEM_RESPONSES,
  },
});

export function registerAuditRoutes(app: App, { database }: AppDependencies): void {
  app.openapi(uploadRoute, async ({ req, json, get }) => {
    const { id: userId, deviceId } = get('caller');
    const { rowCount } = await database
      .insert(auditEntries)
      .values(
        req
          .valid('json')
          .items.map(({ id, ...entry }) => ({ ...entry, clientId: id, userId, deviceId })),
      )
      .onConflictDoNothing();
    return json({ storedCount: rowCount ?? 0 }, 200);
  });
}
