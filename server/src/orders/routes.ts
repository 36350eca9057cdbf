import {
  assignmentRequestSchema,
  bulkAssignmentRequestSchema,
  bulkPriorityRequestSchema,
  bulkWriteResultSchema,
  orderChangesQuerySchema,
  orderChangesSchema,
  orderDetailSchema,
  orderListQuerySchema,
  orderPageSchema,
  orderSchema,
  planPriorityChange,
  planStatusRequest,
  priorityRequestSchema,
  statusRequestSchema,
} from '@constancia/domain';
import { createRoute } from '@hono/zod-openapi';
import { createReadExecutor } from '../database/request-pools';
import { getToday, selectPool, type AppDependencies } from '../dependencies';
import {
  allowCallers,
  describeJsonBody,
  describeJsonResponse,
  idParameterSchema,
  PROBLEM_RESPONSES,
  type App,
} from '../http/route';
import { listOrderChanges } from './list-order-changes';
import { listOrders } from './list-orders';
import { createAssignmentCommand, runBulkOrderCommand, runOrderCommand } from './order-commands';
import { readOrderDetail } from './read-order';

/** Holds `MAX_BULK_ORDER_COUNT` ids of the maximum length. */
const MAX_BULK_BODY_BYTES = 1024 * 1024;

const tags = ['Orders'];
const writeResponses = {
  200: describeJsonResponse(orderSchema, 'The order after the write'),
  ...PROBLEM_RESPONSES,
};

const listRoute = createRoute({
  method: 'get',
  path: '/orders',
  tags,
  summary: 'List and filter orders',
  ...allowCallers(['courier', 'supervisor', 'api_key']),
  request: { query: orderListQuerySchema },
  responses: {
    200: describeJsonResponse(orderPageSchema, 'A page of orders'),
    ...PROBLEM_RESPONSES,
  },
});

const changesRoute = createRoute({
  method: 'get',
  path: '/orders/changes',
  tags,
  summary: "Download what changed in the courier's orders and visits",
  ...allowCallers(['courier']),
  request: { query: orderChangesQuerySchema },
  responses: {
    200: describeJsonResponse(orderChangesSchema, 'A page of changes'),
    ...PROBLEM_RESPONSES,
  },
});

const detailRoute = createRoute({
  method: 'get',
  path: '/orders/{id}',
  tags,
  summary: 'Read an order with its status history and visits',
  ...allowCallers(['courier', 'supervisor', 'api_key']),
  request: { params: idParameterSchema },
  responses: { 200: describeJsonResponse(orderDetailSchema, 'The order'), ...PROBLEM_RESPONSES },
});

const statusRoute = createRoute({
  method: 'post',
  path: '/orders/{id}/status',
  tags,
  summary: 'Start the route (courier) or reopen the order (supervisor)',
  ...allowCallers(['courier', 'supervisor']),
  request: { params: idParameterSchema, body: describeJsonBody(statusRequestSchema) },
  responses: writeResponses,
});

const assignmentRoute = createRoute({
  method: 'post',
  path: '/orders/{id}/assignment',
  tags,
  summary: 'Reassign an open order to another courier of its zone',
  ...allowCallers(['supervisor']),
  request: { params: idParameterSchema, body: describeJsonBody(assignmentRequestSchema) },
  responses: writeResponses,
});

const priorityRoute = createRoute({
  method: 'post',
  path: '/orders/{id}/priority',
  tags,
  summary: "Change an open order's priority",
  ...allowCallers(['supervisor']),
  request: { params: idParameterSchema, body: describeJsonBody(priorityRequestSchema) },
  responses: writeResponses,
});

const bulkRouteDefaults = {
  method: 'post' as const,
  tags,
  ...allowCallers(['supervisor'], { maxBodyBytes: MAX_BULK_BODY_BYTES }),
  responses: {
    200: describeJsonResponse(bulkWriteResultSchema, 'What was changed and what was skipped'),
    ...PROBLEM_RESPONSES,
  },
};

const bulkAssignmentRoute = createRoute({
  ...bulkRouteDefaults,
  path: '/orders/bulk-assignment',
  summary: "Move open orders to the end of another courier's route",
  request: { body: describeJsonBody(bulkAssignmentRequestSchema) },
});

const bulkPriorityRoute = createRoute({
  ...bulkRouteDefaults,
  path: '/orders/bulk-priority',
  summary: 'Change the priority of open orders',
  request: { body: describeJsonBody(bulkPriorityRequestSchema) },
});

export function registerOrderRoutes(app: App, dependencies: AppDependencies): void {
  const { database } = dependencies;
  const uploadDependencies = selectPool(dependencies, 'uploads');

  app.openapi(listRoute, async ({ req, json, get }) =>
    json(
      await listOrders(
        createReadExecutor(dependencies, req),
        get('caller'),
        req.valid('query'),
        getToday(dependencies),
      ),
      200,
    ),
  );

  app.openapi(changesRoute, async ({ req, json, get }) =>
    json(await listOrderChanges(dependencies, get('caller'), req.valid('query')), 200),
  );

  app.openapi(detailRoute, async ({ req, json, get }) => {
    const { id } = req.valid('param');
    return json(await readOrderDetail(database, get('caller'), id, getToday(dependencies)), 200);
  });

  app.openapi(statusRoute, async ({ req, json, get }) => {
    const request = { ...req.valid('json'), orderId: req.valid('param').id };
    const order = await runOrderCommand(
      get('caller').role === 'courier' ? uploadDependencies : dependencies,
      get('caller'),
      request,
      (write) => (plan) => planStatusRequest(plan, request, write.commandContext),
    );
    return json(order, 200);
  });

  app.openapi(assignmentRoute, async ({ req, json, get }) => {
    const request = { ...req.valid('json'), orderId: req.valid('param').id };
    const order = await runOrderCommand(dependencies, get('caller'), request, (write) =>
      createAssignmentCommand(write, request),
    );
    return json(order, 200);
  });

  app.openapi(priorityRoute, async ({ req, json, get }) => {
    const request = { ...req.valid('json'), orderId: req.valid('param').id };
    const order = await runOrderCommand(
      dependencies,
      get('caller'),
      request,
      () => (plan) => planPriorityChange(plan, request.priority),
    );
    return json(order, 200);
  });

  app.openapi(bulkAssignmentRoute, async ({ req, json, get }) => {
    const request = req.valid('json');
    const result = await runBulkOrderCommand(dependencies, get('caller'), request, (write) =>
      createAssignmentCommand(write, request),
    );
    return json(result, 200);
  });

  app.openapi(bulkPriorityRoute, async ({ req, json, get }) => {
    const request = req.valid('json');
    const result = await runBulkOrderCommand(
      dependencies,
      get('caller'),
      request,
      () => (plan) => planPriorityChange(plan, request.priority),
    );
    return json(result, 200);
  });
}
