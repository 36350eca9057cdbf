import {
  deliveryRequestSchema,
  deliverySchema,
  DEVICE_TIME_HEADER,
  historyPageSchema,
  historyQuerySchema,
  incidentRequestSchema,
  incidentSchema,
  timestampSchema,
  type Delivery,
  type Incident,
} from '@constancia/domain';
import { createRoute } from '@hono/zod-openapi';
import type { AppDependencies } from '../dependencies';
import {
  allowCallers,
  describeJsonBody,
  describeJsonResponse,
  PROBLEM_RESPONSES,
  type App,
} from '../http/route';
import { listHistory } from './list-history';
import { createVisitRecorder } from './record-visit';

const tags = ['Deliveries and incidents'];
const deviceTimeSchema = timestampSchema.optional();
const description =
  'Idempotent on `id`. A record that conflicts with the order is stored for review and returned in a 409.';

const deliveryRoute = createRoute({
  method: 'post',
  path: '/deliveries',
  tags,
  summary: 'Record a delivery',
  description,
  ...allowCallers(['courier']),
  request: { body: describeJsonBody(deliveryRequestSchema) },
  responses: {
    201: describeJsonResponse(deliverySchema, 'The stored delivery'),
    ...PROBLEM_RESPONSES,
  },
});

const incidentRoute = createRoute({
  method: 'post',
  path: '/incidents',
  tags,
  summary: 'Record why a receipt was not delivered',
  description,
  ...allowCallers(['courier']),
  request: { body: describeJsonBody(incidentRequestSchema) },
  responses: {
    201: describeJsonResponse(incidentSchema, 'The stored incident'),
    ...PROBLEM_RESPONSES,
  },
});

const historyRoute = createRoute({
  method: 'get',
  path: '/history',
  tags,
  summary: "List the courier's deliveries and incidents, newest first",
  ...allowCallers(['courier']),
  request: { query: historyQuerySchema },
  responses: {
    200: describeJsonResponse(historyPageSchema, 'A page of visits'),
    ...PROBLEM_RESPONSES,
  },
});

export function registerVisitRoutes(app: App, dependencies: AppDependencies): void {
  const recordVisit = createVisitRecorder(dependencies);

  app.openapi(deliveryRoute, async ({ req, json, get }) => {
    // An unreadable header is ignored, because it must not cost a delivery.
    const deviceTime = deviceTimeSchema.safeParse(req.header(DEVICE_TIME_HEADER)).data ?? null;
    const visit = await recordVisit(
      get('caller'),
      { kind: 'delivery', ...req.valid('json') },
      deviceTime,
    );
    return json(visit as Delivery, 201);
  });

  app.openapi(incidentRoute, async ({ req, json, get }) => {
    const visit = await recordVisit(
      get('caller'),
      { kind: 'incident', ...req.valid('json') },
      null,
    );
    return json(visit as Incident, 201);
  });

  app.openapi(historyRoute, async ({ req, json, get }) =>
    json(await listHistory(dependencies.database, get('caller').id, req.valid('query')), 200),
  );
}
