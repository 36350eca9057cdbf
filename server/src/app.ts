import { OpenAPIHono } from '@hono/zod-openapi';
import { compress } from 'hono/compress';
import { cors } from 'hono/cors';
import { secureHeaders } from 'hono/secure-headers';
import { registerAuditRoutes } from './audit/routes';
import { createAuthenticator } from './auth/authenticate';
import { registerAuthRoutes } from './auth/routes';
import type { AppDependencies } from './dependencies';
import { registerEvidenceRoutes } from './evidence/routes';
import { createErrorHandler, sendProblem } from './http/error-handler';
import { createValidationError, ProblemError } from './http/problem';
import type { App, AppEnvironment } from './http/route';
import { registerNotificationRoutes } from './notifications/routes';
import { registerOrderRoutes } from './orders/routes';
import { registerProfileRoutes } from './profile/routes';
import { registerReportRoutes } from './reports/routes';
import { registerReviewRoutes } from './reviews/routes';
import { registerVisitRoutes } from './visits/routes';

function registerOpenApiDocument(app: App): void {
  const bearerScheme = { type: 'http', scheme: 'bearer' } as const;
  app.openAPIRegistry.registerComponent('securitySchemes', 'session', bearerScheme);
  app.openAPIRegistry.registerComponent('securitySchemes', 'apiKey', bearerScheme);
  app.doc31('/openapi.json', { openapi: '3.1.0', info: { title: 'Constancia API', version: '1' } });
}

export function createApp(dependencies: AppDependencies): App {
  const { config, logger } = dependencies;
  const authenticate = createAuthenticator(dependencies);
  const app = new OpenAPIHono<AppEnvironment>({
    defaultHook: (result) => {
      if (!result.success) throw createValidationError(result.error.issues);
    },
  });

  app.use(async (context, next) => {
    const startTime = performance.now();
    context.set('authenticate', authenticate);
    context.header('Cache-Control', 'no-store');
    await next();
    // The query string is left out: it can hold a sign-in code or a customer's name.
    const { method, path } = context.req;
    const durationMs = Math.round(performance.now() - startTime);
    logger.info({ method, path, status: context.res.status, durationMs }, 'Request completed');
  });
  app.use(secureHeaders());
  if (config.CORS_ORIGINS.length > 0) app.use(cors({ origin: config.CORS_ORIGINS, maxAge: 7200 }));
  app.get('*', compress({ encoding: 'gzip' }));
  app.onError(createErrorHandler(logger));
  app.notFound((context) => {
    const detail = `No route for method=${context.req.method}, path=${context.req.path}`;
    return sendProblem(context, new ProblemError('not_found', detail));
  });

  registerAuthRoutes(app, dependencies);
  registerProfileRoutes(app, dependencies);
  registerOrderRoutes(app, dependencies);
  registerVisitRoutes(app, dependencies);
  registerEvidenceRoutes(app, dependencies);
  registerReviewRoutes(app, dependencies);
  registerReportRoutes(app, dependencies);
  registerNotificationRoutes(app, dependencies);
  registerAuditRoutes(app, dependencies);
  registerOpenApiDocument(app);
  return app;
}
