import { entityIdSchema, problemSchema } from '@constancia/domain';
import type { OpenAPIHono } from '@hono/zod-openapi';
import type { MiddlewareHandler } from 'hono';
import { z } from 'zod';
import type { Authenticator } from '../auth/authenticate';
import type { Caller, CallerRole } from '../auth/caller';
import { restrictToUploads } from '../auth/upload-access';
import { DEFAULT_MAX_BODY_BYTES, limitBodySize } from './body-limit';
import { ProblemError } from './problem';

export interface AppEnvironment {
  Variables: { authenticate: Authenticator; caller: Caller };
}
export type App = OpenAPIHono<AppEnvironment>;

interface RouteAccess {
  security: Record<string, string[]>[];
  middleware: MiddlewareHandler<AppEnvironment>;
}

interface AccessOptions {
  maxBodyBytes?: number;
  /** For a method other than GET that changes nothing beyond the caller's own account. */
  allowsReadOnly?: boolean;
}

/** Declares who may call a route, for both the OpenAPI document and the request itself. */
export function allowCallers(
  roles: CallerRole[],
  { maxBodyBytes = DEFAULT_MAX_BODY_BYTES, allowsReadOnly = false }: AccessOptions = {},
): RouteAccess {
  const enforceBodyLimit = limitBodySize(maxBodyBytes);
  return {
    security: roles.map((role) => ({ [role === 'api_key' ? 'apiKey' : 'session']: [role] })),
    middleware: async (context, next) => {
      const caller = await context.get('authenticate')(context.req);
      if (!roles.includes(caller.role)) {
        throw new ProblemError('forbidden', `role=${caller.role} is not in [${roles.join(', ')}]`);
      }
      const { method } = context.req;
      if (caller.readOnly && !allowsReadOnly && method !== 'GET' && method !== 'HEAD') {
        throw new ProblemError('forbidden', `method=${method} is not allowed with readOnly=true`);
      }
      context.set('caller', caller);
      if (!caller.uploadGrant) return enforceBodyLimit(context, next);
      return restrictToUploads(context, async () => void (await enforceBodyLimit(context, next)));
    },
  };
}

interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } };
}

export function describeJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & { required: true } {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonContent<Schema> & { description: string } {
  return { description, content: { 'application/json': { schema } } };
}

export const PROBLEM_RESPONSES = {
  '4XX': {
    description: 'Problem details with a stable `code`',
    content: { 'application/problem+json': { schema: problemSchema.meta({ id: 'Problem' }) } },
  },
};

export const idParameterSchema = z.object({ id: entityIdSchema });
