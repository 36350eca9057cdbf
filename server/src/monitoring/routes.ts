import { createRoute } from '@hono/zod-openapi';
import { prometheusContentType } from 'prom-client';
import { z } from 'zod';
import { readDatabasePosition } from '../database/epoch';
import { describeError } from '../database/query-error';
import type { AppDependencies } from '../dependencies';
import { ProblemError } from '../http/problem';
import { allowCallers, describeJsonResponse, PROBLEM_RESPONSES, type App } from '../http/route';
import type { Metrics } from './metrics';

const tags = ['Operation'];

const healthRoute = createRoute({
  method: 'get',
  path: '/health',
  tags,
  summary: 'Check that this process can read the database',
  responses: {
    200: describeJsonResponse(z.object({ status: z.literal('ok') }), 'Ready for requests'),
    503: PROBLEM_RESPONSES['4XX'],
  },
});

const metricsRoute = createRoute({
  method: 'get',
  path: '/metrics',
  tags,
  summary: 'Read the Prometheus metrics of this process',
  ...allowCallers(['api_key']),
  responses: {
    200: { description: 'The metrics', content: { 'text/plain': { schema: z.string() } } },
    ...PROBLEM_RESPONSES,
  },
});

export function registerMonitoringRoutes(
  app: App,
  dependencies: AppDependencies,
  metrics: Metrics,
): void {
  const { pools, logger } = dependencies;

  app.openapi(healthRoute, async ({ json }) => {
    await readDatabasePosition(pools.control).catch((error: unknown) => {
      logger.warn({ error: describeError(error) }, 'Health check failed');
      throw new ProblemError('service_unavailable', 'The database is unavailable');
    });
    return json({ status: 'ok' as const }, 200);
  });
  app.openapi(metricsRoute, async ({ text }) =>
    text(await metrics.formatMetrics(), 200, { 'Content-Type': prometheusContentType }),
  );
}
