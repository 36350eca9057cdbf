import { SERVER_TIME_HEADER } from '@constancia/domain';
import { OpenAPIHono } from '@hono/zod-openapi';
import { compress } from 'hono/compress';
import { cors } from 'hono/cors';
import { secureHeaders } from 'hono/secure-headers';
import { registerAuditRoutes } from './audit/routes';
import { createAuthenticator } from './auth/authenticate';
import { registerAuthRoutes } from './auth/routes';
import { registerCertificateRoutes } from './certificate/routes';
import { registerCycleRoutes } from './cycles/routes';
import { selectPool, type AppDependencies } from './dependencies';
import { registerDocsRoutes } from './docs/routes';
import { registerEvidenceRoutes } from './evidence/routes';
import { createErrorHandler, sendProblem } from './http/error-handler';
import { createValidationError, ProblemError } from './http/problem';
import type { App, AppEnvironment } from './http/route';
import { refuseUnknownParameters } from './http/unknown-parameters';
import { registerIntegrationRoutes } from './integration/routes';
import { createMetrics } from './monitoring/metrics';
import { registerMonitoringRoutes } from './monitoring/routes';
import { registerNotificationRoutes } from './notifications/routes';
import { registerOrderRoutes } from './orders/routes';
import { registerProfileRoutes } from './profile/routes';
import { registerReportRoutes } from './reports/routes';
import { registerReviewRoutes } from './reviews/routes';
import { registerUploadRoutes } from './uploads/routes';
import { registerVisitRoutes } from './visits/routes';

// Only /docs is a page. Swagger UI sets inline styles and embeds its icons.
const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:'],
  frameAncestors: ["'none'"],
};

export function createApp(dependencies: AppDependencies): App {
  const { config, clock, logger } = dependencies;
  const authenticate = createAuthenticator(selectPool(dependencies, 'control'));
  const uploadDependencies = selectPool(dependencies, 'uploads');
  const metrics = createMetrics(dependencies);
  const app = new OpenAPIHono<AppEnvironment>({
    defaultHook: (result) => {
      if (!result.success) throw createValidationError(result.error.issues);
    },
  });

  app.use(async (context, next) => {
    const startTime = performance.now();
    context.set('authenticate', authenticate);
    context.header('Cache-Control', 'no-store');
    context.header(SERVER_TIME_HEADER, clock.now().toISOString());
    await next();
    // The query string is left out: it can hold a sign-in code or a customer's name.
    const { method, path } = context.req;
    const durationMs = Math.round(performance.now() - startTime);
    logger.info({ method, path, status: context.res.status, durationMs }, 'Request completed');
  });
  app.use(
    secureHeaders({
      contentSecurityPolicy: CONTENT_SECURITY_POLICY,
      xFrameOptions: 'DENY',
      // On a sign-in redirect, this header would cut a popup off from the window that opened it.
      crossOriginOpenerPolicy: false,
    }),
  );
  if (config.CORS_ORIGINS.length > 0)
    app.use(
      cors({ origin: config.CORS_ORIGINS, maxAge: 7200, exposeHeaders: [SERVER_TIME_HEADER] }),
    );
  app.get('*', compress({ encoding: 'gzip' }));
  app.use(metrics.measureRequest);
  app.use(refuseUnknownParameters(app));
  app.onError(createErrorHandler(logger));
  app.notFound((context) => {
    const detail = `No route for method=${context.req.method}, path=${context.req.path}`;
    return sendProblem(context, new ProblemError('not_found', detail));
  });

  registerMonitoringRoutes(app, dependencies, metrics);
  registerAuthRoutes(app, dependencies);
  registerProfileRoutes(app, dependencies);
  registerUploadRoutes(app, dependencies);
  registerOrderRoutes(app, dependencies);
  registerVisitRoutes(app, uploadDependencies);
  registerEvidenceRoutes(app, dependencies);
  registerCertificateRoutes(app, dependencies);
  registerReviewRoutes(app, dependencies);
  registerReportRoutes(app, dependencies);
  registerCycleRoutes(app, dependencies);
  registerNotificationRoutes(app, dependencies);
  registerAuditRoutes(app, uploadDependencies);
  registerIntegrationRoutes(app, dependencies);
  registerDocsRoutes(app);
  return app;
}
