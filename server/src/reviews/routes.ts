import {
  reviewItemSchema,
  reviewListQuerySchema,
  reviewPageSchema,
  reviewRequestSchema,
  visitSchema,
} from '@constancia/domain';
import { createRoute } from '@hono/zod-openapi';
import { getToday, type AppDependencies } from '../dependencies';
import {
  allowCallers,
  describeJsonBody,
  describeJsonResponse,
  idParameterSchema,
  PROBLEM_RESPONSES,
  type App,
} from '../http/route';
import { decideReview } from './decide-review';
import { listReviews, readReviewItem } from './list-reviews';

const tags = ['Review'];

const listRoute = createRoute({
  method: 'get',
  path: '/reviews',
  tags,
  summary: 'List deliveries and incidents that wait for a decision, or have one',
  ...allowCallers(['supervisor', 'api_key']),
  request: { query: reviewListQuerySchema },
  responses: {
    200: describeJsonResponse(reviewPageSchema, 'A page of items'),
    ...PROBLEM_RESPONSES,
  },
});

const detailRoute = createRoute({
  method: 'get',
  path: '/reviews/{id}',
  tags,
  summary: 'Read a delivery or an incident with its order',
  ...allowCallers(['supervisor', 'api_key']),
  request: { params: idParameterSchema },
  responses: { 200: describeJsonResponse(reviewItemSchema, 'The item'), ...PROBLEM_RESPONSES },
});

const decisionRoute = createRoute({
  method: 'post',
  path: '/reviews',
  tags,
  summary: 'Accept or reject a delivery or an incident',
  ...allowCallers(['supervisor']),
  request: { body: describeJsonBody(reviewRequestSchema) },
  responses: { 200: describeJsonResponse(visitSchema, 'The decided record'), ...PROBLEM_RESPONSES },
});

export function registerReviewRoutes(app: App, dependencies: AppDependencies): void {
  const { database } = dependencies;

  app.openapi(listRoute, async ({ req, json, get }) =>
    json(
      await listReviews(database, get('caller'), req.valid('query'), getToday(dependencies)),
      200,
    ),
  );

  app.openapi(detailRoute, async ({ req, json, get }) => {
    const { id } = req.valid('param');
    return json(await readReviewItem(database, get('caller'), id, getToday(dependencies)), 200);
  });

  app.openapi(decisionRoute, async ({ req, json, get }) =>
    json(await decideReview(dependencies, get('caller'), req.valid('json')), 200),
  );
}
