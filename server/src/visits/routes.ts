import {
  deliveryRequestSchema,
  deliverySchema,
  DEVICE_TIME_HEADER,
  historyPageSchema,
  historyQuerySchema,
  incidentRequestSchema,
  incidentSchema,
  mistakeRequestSchema,
  timestampSchema,
  type Delivery,
  type Incident,
} from '@constancia/domain';
import { createRoute } from '@hono/zod-openapi';
import type { HonoRequest } from 'hono';
import { createReadExecutor } from '../database/request-pools';
import type { AppDependencies } from '../dependencies';
import {
  allowCallers,
  describeJsonBody,
  describeJsonResponse,
  PROBLEM_RESPONSES,
  type App,
} from '../http/route';
import { reportMistake } from '../reviews/decide-review';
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

const mistakeRoute = createRoute({
  method: 'post',
  path: '/mistakes',
  tags,
  summary: "Withdraw one of the courier's own deliveries, and send it to Review",
  ...allowCallers(['courier']),
  request: { body: describeJsonBody(mistakeRequestSchema) },
  responses: { 200: describeJsonResponse(deliverySchema, 'The delivery'), ...PROBLEM_RESPONSES },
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

/** An invalid X-Device-Time yields null, and the visit is still stored. */
function readDeviceTime(request: HonoRequest): string | null {
  return deviceTimeSchema.safeParse(request.header(DEVICE_TIME_HEADER)).data ?? null;
}

export function registerVisitRoutes(app: App, dependencies: AppDependencies): void {
  const recordVisit = createVisitRecorder(dependencies);

  app.openapi(deliveryRoute, async ({ req, json, get }) => {
    const visit = await recordVisit(
      get('caller'),
      { kind: 'delivery', ...req.valid('json') },
      readDeviceTime(req),
    );
    return json(visit as Delivery, 201);
  });

  app.openapi(incidentRoute, async ({ req, json, get }) => {
    const visit = await recordVisit(
      get('caller'),
      { kind: 'incident', ...req.valid('json') },
      readDeviceTime(req),
    );
    return json(visit as Incident, 201);
  });

  app.openapi(mistakeRoute, async ({ req, json, get }) =>
    json((await reportMistake(dependencies, get('caller'), req.valid('json'))) as Delivery, 200),
  );

  app.openapi(historyRoute, async ({ req, json, get }) =>
    json(
      await listHistory(
        createReadExecutor(dependencies, req),
        get('caller').id,
        req.valid('query'),
      ),
      200,
    ),
  );
}
