import type { MiddlewareHandler } from 'hono';
import { matchedRoutes } from 'hono/route';
import { z } from 'zod';
import { createValidationError } from './problem';
import type { App } from './route';

/** A route without a bearer token maps to null, since identity providers add parameters of their own. */
function indexParameterNames(app: App): Map<string, string[] | null> {
  const namesByRoute = new Map<string, string[] | null>();
  for (const definition of app.openAPIRegistry.definitions) {
    if (definition.type !== 'route') continue;
    const { method, path, security, request } = definition.route;
    const schema = request?.query instanceof z.ZodPipe ? request.query.in : request?.query;
    const names = schema instanceof z.ZodObject ? Object.keys(schema.shape) : [];
    const key = `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`;
    namesByRoute.set(key, security?.length ? names : null);
  }
  return namesByRoute;
}

/** Refuses a query parameter that the route does not declare, so that no filter is ignored. */
export function refuseUnknownParameters(app: App): MiddlewareHandler {
  let namesByRoute: Map<string, string[] | null> | undefined;
  return (context, next) => {
    // A request without a token gets its 401 instead.
    if (!context.req.url.includes('?') || !context.req.header('Authorization')) return next();
    // The routes are registered after this middleware.
    namesByRoute ??= indexParameterNames(app);
    const expectedNames = matchedRoutes(context)
      .map(({ method, path }) => namesByRoute?.get(`${method} ${path}`))
      .find((names) => names !== undefined);
    if (!expectedNames) return next();

    const message = `Unknown query parameter; expected ${expectedNames.join(', ') || 'none'}`;
    const issues = Object.keys(context.req.query())
      .filter((name) => !expectedNames.includes(name))
      .map((name) => ({ path: [name], message }));
    if (issues.length > 0) throw createValidationError(issues);
    return next();
  };
}
