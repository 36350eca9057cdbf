import {
  assignmentRequestSchema,
  orderChangesQuerySchema,
  orderChangesSchema,
  orderDetailSchema,
  orderListQuerySchema,
  orderPageSchema,
  orderSchema,
  priorityRequestSchema,
  statusRequestSchema,
  type Order,
} from '@constancia/domain';
import { createRoute } from '@hono/zod-openapi';
import type { Caller } from '../auth/caller';
import { getToday, type AppDependencies } from '../dependencies';
import type { IdentifiedRequest } from '../http/idempotency';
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
import { changeOrderPriority, changeOrderStatus, reassignOrder } from './order-commands';
import { runOrderWrite, type OrderWrite } from './order-updates';
import { readOrder, readOrderDetail } from './read-order';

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
  summary: "Change an order's priority",
  ...allowCallers(['supervisor']),
  request: { params: idParameterSchema, body: describeJsonBody(priorityRequestSchema) },
  responses: writeResponses,
});

export function registerOrderRoutes(app: App, dependencies: AppDependencies): void {
  const { database } = dependencies;

  function runCommand(
    caller: Caller,
    orderId: string,
    body: IdentifiedRequest,
    command: (write: OrderWrite) => Promise<void>,
  ): Promise<Order> {
    return runOrderWrite(dependencies, caller, { ...body, orderId }, async (write) => {
      await command(write);
      return readOrder(write.transaction, orderId, write.today);
    });
  }

  app.openapi(listRoute, async ({ req, json, get }) =>
    json(
      await listOrders(database, get('caller'), req.valid('query'), getToday(dependencies)),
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
    const body = req.valid('json');
    const order = await runCommand(get('caller'), req.valid('param').id, body, (write) =>
      changeOrderStatus(write, body),
    );
    return json(order, 200);
  });

  app.openapi(assignmentRoute, async ({ req, json, get }) => {
    const body = req.valid('json');
    const order = await runCommand(get('caller'), req.valid('param').id, body, (write) =>
      reassignOrder(write, body.courierId),
    );
    return json(order, 200);
  });

  app.openapi(priorityRoute, async ({ req, json, get }) => {
    const body = req.valid('json');
    const order = await runCommand(get('caller'), req.valid('param').id, body, (write) =>
      changeOrderPriority(write, body.priority),
    );
    return json(order, 200);
  });
}
