import {
  heatMapQuerySchema,
  heatMapSchema,
  outOfZonePageSchema,
  outOfZoneQuerySchema,
  reportQuerySchema,
  reportSchema,
  teamPageSchema,
} from '@constancia/domain';
import { createRoute } from '@hono/zod-openapi';
import { createReadExecutor } from '../database/request-pools';
import { getToday, type AppDependencies } from '../dependencies';
import { allowCallers, describeJsonResponse, PROBLEM_RESPONSES, type App } from '../http/route';
import { buildHeatMap, listOutOfZoneDeliveries } from './build-heat-map';
import { buildReport } from './build-report';
import { listTeam } from './list-team';

const routeDefaults = {
  method: 'get' as const,
  tags: ['Reports'],
  ...allowCallers(['supervisor', 'api_key']),
};

const reportRoute = createRoute({
  ...routeDefaults,
  path: '/reports',
  summary: 'Read progress, counts and chart data for a period',
  request: { query: reportQuerySchema },
  responses: { 200: describeJsonResponse(reportSchema, 'The report'), ...PROBLEM_RESPONSES },
});

const heatMapRoute = createRoute({
  ...routeDefaults,
  path: '/reports/heat-map',
  summary: "Aggregate a region's delivery points into cells",
  request: { query: heatMapQuerySchema },
  responses: { 200: describeJsonResponse(heatMapSchema, 'The cells'), ...PROBLEM_RESPONSES },
});

const outOfZoneRoute = createRoute({
  ...routeDefaults,
  path: '/reports/out-of-zone',
  summary: "List a region's counted out-of-zone deliveries, newest first",
  request: { query: outOfZoneQuerySchema },
  responses: {
    200: describeJsonResponse(outOfZonePageSchema, 'A page of deliveries'),
    ...PROBLEM_RESPONSES,
  },
});

const teamRoute = createRoute({
  ...routeDefaults,
  path: '/team',
  summary: "List couriers with today's figures",
  responses: { 200: describeJsonResponse(teamPageSchema, 'Every courier'), ...PROBLEM_RESPONSES },
});

export function registerReportRoutes(app: App, dependencies: AppDependencies): void {
  app.openapi(reportRoute, async ({ req, json, get }) =>
    json(
      await buildReport(
        createReadExecutor(dependencies, req),
        get('caller'),
        req.valid('query'),
        getToday(dependencies),
      ),
      200,
    ),
  );

  app.openapi(heatMapRoute, async ({ req, json, get }) =>
    json(
      await buildHeatMap(
        createReadExecutor(dependencies, req),
        get('caller'),
        req.valid('query'),
        getToday(dependencies),
      ),
      200,
    ),
  );

  app.openapi(outOfZoneRoute, async ({ req, json, get }) => {
    const today = getToday(dependencies);
    return json(
      await listOutOfZoneDeliveries(
        createReadExecutor(dependencies, req),
        get('caller'),
        req.valid('query'),
        today,
      ),
      200,
    );
  });

  app.openapi(teamRoute, async ({ req, json, get }) => {
    const time = {
      now: dependencies.clock.now(),
      today: getToday(dependencies),
      timeZone: dependencies.config.BUSINESS_TIME_ZONE,
    };
    const items = await listTeam(createReadExecutor(dependencies, req), get('caller'), time);
    return json({ items, nextCursor: null }, 200);
  });
}
