import {
  billPageSchema,
  customerBillsListSchema,
  customerBillsQuerySchema,
  cycleFilterSchema,
  cycleListQuerySchema,
  cycleOrderQuerySchema,
  cyclePageSchema,
  cycleReportSchema,
  entityIdSchema,
} from '@constancia/domain';
import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import { recordAudit } from '../audit/record-audit';
import { createReadExecutor } from '../database/request-pools';
import { getToday, type AppDependencies } from '../dependencies';
import {
  buildAttachmentHeaders,
  createLoggedStream,
  describeFileResponse,
  sanitizeFileName,
} from '../http/file-response';
import { allowCallers, describeJsonResponse, PROBLEM_RESPONSES, type App } from '../http/route';
import { buildCycleReport } from './build-cycle-report';
import { generateCycleCsv } from './cycle-csv';
import { resolveCycleCondition } from './cycle-scope';
import { listCustomerBills } from './list-customer-bills';
import { listCycleOrders } from './list-cycle-orders';
import { listCycles } from './list-cycles';

const routeDefaults = {
  method: 'get' as const,
  tags: ['Reports'],
  ...allowCallers(['supervisor', 'api_key']),
};
const params = z.object({ cycle: entityIdSchema });

const cycleListRoute = createRoute({
  ...routeDefaults,
  path: '/reports/cycles',
  summary: 'List billing cycles by descending id',
  request: { query: cycleListQuerySchema },
  responses: {
    200: describeJsonResponse(cyclePageSchema, 'A page of cycles'),
    ...PROBLEM_RESPONSES,
  },
});

const cycleReportRoute = createRoute({
  ...routeDefaults,
  path: '/reports/cycles/{cycle}',
  summary: "Count a cycle's results by contractor, zone and courier",
  request: { params, query: cycleFilterSchema },
  responses: { 200: describeJsonResponse(cycleReportSchema, 'The report'), ...PROBLEM_RESPONSES },
});

const cycleOrdersRoute = createRoute({
  ...routeDefaults,
  path: '/reports/cycles/{cycle}/orders',
  summary: "List a cycle's orders with their results",
  request: { params, query: cycleOrderQuerySchema },
  responses: {
    200: describeJsonResponse(billPageSchema, 'A page of orders'),
    ...PROBLEM_RESPONSES,
  },
});

const cycleCsvRoute = createRoute({
  ...routeDefaults,
  path: '/reports/cycles/{cycle}/orders.csv',
  summary: "Download a cycle's orders with their results",
  request: { params, query: cycleFilterSchema },
  responses: {
    200: describeFileResponse('text/csv', 'One row for each order'),
    ...PROBLEM_RESPONSES,
  },
});

const customerBillsRoute = createRoute({
  ...routeDefaults,
  path: '/reports/bills',
  summary: "List a customer's bills of the last 12 months, by account number or customer id",
  request: { query: customerBillsQuerySchema },
  responses: {
    200: describeJsonResponse(customerBillsListSchema, 'The matching customers'),
    ...PROBLEM_RESPONSES,
  },
});

export function registerCycleRoutes(app: App, dependencies: AppDependencies): void {
  const { database, clock, logger } = dependencies;

  app.openapi(cycleListRoute, async ({ req, json, get }) =>
    json(
      await listCycles(createReadExecutor(dependencies, req), get('caller'), req.valid('query')),
      200,
    ),
  );

  app.openapi(cycleReportRoute, async ({ req, json, get }) => {
    const { cycle } = req.valid('param');
    const query = req.valid('query');
    const executor = createReadExecutor(dependencies, req);
    const condition = await resolveCycleCondition(executor, get('caller'), cycle, query);
    return json(await buildCycleReport(executor, cycle, condition), 200);
  });

  app.openapi(cycleOrdersRoute, async ({ req, json, get }) => {
    const { cycle } = req.valid('param');
    const query = req.valid('query');
    const executor = createReadExecutor(dependencies, req);
    const condition = await resolveCycleCondition(executor, get('caller'), cycle, query);
    return json(await listCycleOrders(executor, condition, query), 200);
  });

  app.openapi(cycleCsvRoute, async ({ req, body, get }) => {
    const caller = get('caller');
    const { cycle } = req.valid('param');
    const filter = req.valid('query');
    const condition = await resolveCycleCondition(database, caller, cycle, filter);
    await recordAudit(database, caller, {
      action: 'cycle.exported',
      entityId: cycle,
      at: clock.now(),
      details: filter,
    });
    return body(
      createLoggedStream(generateCycleCsv(database, cycle, condition), logger),
      200,
      buildAttachmentHeaders(
        'text/csv; charset=utf-8',
        `constancia-${sanitizeFileName(cycle)}.csv`,
      ),
    );
  });

  app.openapi(customerBillsRoute, async ({ req, json, get }) => {
    const { customer } = req.valid('query');
    const items = await listCustomerBills(
      createReadExecutor(dependencies, req),
      get('caller'),
      customer,
      getToday(dependencies),
    );
    return json({ items }, 200);
  });
}
