import {
  auditUploadResponseSchema,
  deviceStatusSchema,
  evidenceFileSchema,
  orderAcknowledgementSchema,
  problemSchema,
  unreadCountSchema,
  visitAcknowledgementSchema,
} from '@constancia/domain';
import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import { z } from 'zod';
import { ProblemError } from '../http/problem';

/** The only routes that accept an upload token, each with the only fields that it returns to one. */
export const UPLOAD_TOKEN_ROUTES: Record<string, z.ZodType | undefined> = {
  'POST /orders/{id}/status': orderAcknowledgementSchema,
  'POST /deliveries': visitAcknowledgementSchema,
  'POST /incidents': visitAcknowledgementSchema,
  'POST /mistakes': visitAcknowledgementSchema,
  'POST /photos': evidenceFileSchema,
  'POST /audit-entries': auditUploadResponseSchema,
  'PUT /me/device-status': deviceStatusSchema,
  'GET /notifications/unread-count': unreadCountSchema,
  'DELETE /auth/upload-token': z.object({}),
};

// `detail` is free text, in which a handler can name a receipt or a customer.
const restrictedProblemSchema = problemSchema
  .pick({ type: true, title: true, status: true, code: true, errors: true })
  .extend({
    visit: visitAcknowledgementSchema.optional(),
    order: orderAcknowledgementSchema.optional(),
  })
  .transform((problem) => ({ ...problem, detail: `Request failed with code=${problem.code}` }));

/** Applies `UPLOAD_TOKEN_ROUTES` to the request and to its response. */
export const restrictToUploads: MiddlewareHandler = async (context, next) => {
  const route = `${context.req.method} ${routePath(context).replace(/:(\w+)/g, '{$1}')}`;
  const responseSchema = UPLOAD_TOKEN_ROUTES[route];
  if (!responseSchema) {
    throw new ProblemError('forbidden', `route=${route} does not accept an upload token`);
  }
  await next();
  const { ok, status, headers } = context.res;
  if (status === 204) return;
  const body = (ok ? responseSchema : restrictedProblemSchema).parse(await context.res.json());
  context.res = new Response(JSON.stringify(body), { status, headers });
};
