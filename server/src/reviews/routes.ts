import {
  bulkReviewRequestSchema,
  bulkWriteResultSchema,
  orderSchema,
  positionResetRequestSchema,
  reviewFilterSchema,
  reviewGroupListSchema,
  reviewItemSchema,
  reviewListQuerySchema,
  reviewPageSchema,
  reviewRequestSchema,
  visitSchema,
} from '@constancia/domain';
import { createRoute } from '@hono/zod-openapi';
import { createReadExecutor } from '../database/request-pools';
import { getToday, type AppDependencies } from '../dependencies';
import {
  allowCallers,
  describeJsonBody,
  describeJsonResponse,
  idParameterSchema,
  PROBLEM_RESPONSES,
  type App,
} from '../http/route';
import { decideReview, decideReviews } from './decide-review';
import { listReviewGroups } from './list-review-groups';
import { listReviews, readReviewItem } from './list-reviews';
import { resetVerifiedPosition } from './verified-positions';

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

const groupsRoute = createRoute({
  method: 'get',
  path: '/reviews/groups',
  tags,
  summary: 'Group the visits that wait for a decision by cause, courier and day',
  ...allowCallers(['supervisor', 'api_key']),
  request: { query: reviewFilterSchema },
  responses: {
    200: describeJsonResponse(reviewGroupListSchema, 'The groups'),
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

const bulkDecisionRoute = createRoute({
  method: 'post',
  path: '/reviews/bulk',
  tags,
  summary: 'Accept or reject many deliveries and incidents',
  ...allowCallers(['supervisor']),
  request: { body: describeJsonBody(bulkReviewRequestSchema) },
  responses: {
    200: describeJsonResponse(bulkWriteResultSchema, 'What was decided and what was skipped'),
    ...PROBLEM_RESPONSES,
  },
});

const positionResetRoute = createRoute({
  method: 'post',
  path: '/orders/{id}/position-reset',
  tags,
  summary: "Clear the verified position of an order's address",
  ...allowCallers(['supervisor']),
  request: { params: idParameterSchema, body: describeJsonBody(positionResetRequestSchema) },
  responses: { 200: describeJsonResponse(orderSchema, 'The order'), ...PROBLEM_RESPONSES },
});

export function registerReviewRoutes(app: App, dependencies: AppDependencies): void {
  const { database } = dependencies;

  app.openapi(listRoute, async ({ req, json, get }) =>
    json(
      await listReviews(
        createReadExecutor(dependencies, req),
        get('caller'),
        req.valid('query'),
        getToday(dependencies),
      ),
      200,
    ),
  );

  app.openapi(groupsRoute, async ({ req, json, get }) =>
    json(
      await listReviewGroups(
        createReadExecutor(dependencies, req),
        get('caller'),
        req.valid('query'),
      ),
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

  app.openapi(bulkDecisionRoute, async ({ req, json, get }) =>
    json(await decideReviews(dependencies, get('caller'), req.valid('json')), 200),
  );

  app.openapi(positionResetRoute, async ({ req, json, get }) => {
    const request = { ...req.valid('json'), orderId: req.valid('param').id };
    return json(await resetVerifiedPosition(dependencies, get('caller'), request), 200);
  });
}
