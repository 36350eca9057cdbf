import {
  batchResultSchema,
  customerItemSchema,
  eventPageSchema,
  eventQuerySchema,
  MAX_BATCH_BODY_BYTES,
  MAX_BATCH_ITEM_COUNT,
  orderBatchResultSchema,
  orderItemSchema,
  userItemSchema,
  zoneItemSchema,
  type BatchResult,
} from '@constancia/domain';
import { createRoute } from '@hono/zod-openapi';
import { Mutex } from 'async-mutex';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { runTransaction } from '../database/client';
import type { AppDependencies } from '../dependencies';
import { parseLargeJson } from '../http/parse-json';
import { createValidationError, ProblemError } from '../http/problem';
import {
  allowCallers,
  describeJsonBody,
  describeJsonResponse,
  PROBLEM_RESPONSES,
  type App,
} from '../http/route';
import { parseBatch, type Batch } from './batch';
import { importCustomers } from './import-customers';
import { importOrders } from './import-orders';
import { importUsers } from './import-users';
import { importZones } from './import-zones';
import { listEvents } from './list-events';

const tags = ['Integration'];

function createBatchSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<{ items: Item[] }> {
  return z.object({ items: z.array(itemSchema).max(MAX_BATCH_ITEM_COUNT) });
}

const envelopeSchema = createBatchSchema(z.unknown());

/** Leaves the items to `parseBatch`, which reports their errors with those of their references. */
function parseEnvelope(text: string): { items: unknown[] } {
  const result = envelopeSchema.safeParse(parseLargeJson(text));
  if (!result.success) throw createValidationError(result.error.issues);
  return result.data;
}

const eventsRoute = createRoute({
  method: 'get',
  path: '/integration/events',
  tags,
  summary: 'Read status changes, deliveries, incidents, reviews and audit entries after a cursor',
  ...allowCallers(['api_key']),
  request: { query: eventQuerySchema },
  responses: {
    200: describeJsonResponse(eventPageSchema, 'The next events'),
    ...PROBLEM_RESPONSES,
  },
});

export function registerIntegrationRoutes(app: App, dependencies: AppDependencies): void {
  const { database, clock } = dependencies;
  // Batches queue on this mutex, where they hold no connection that a delivery needs.
  const batchMutex = new Mutex();

  function registerBatchRoute<Item extends { id: string }, Result extends BatchResult>(
    resourceName: string,
    itemSchema: z.ZodType<Item>,
    resultSchema: z.ZodType<Result>,
    importBatch: (batch: Batch<Item>) => Promise<Result>,
  ): void {
    const path = `/integration/${resourceName}`;
    const { security, middleware } = allowCallers(['api_key'], {
      maxBodyBytes: MAX_BATCH_BODY_BYTES,
    });
    app.openAPIRegistry.registerPath({
      method: 'put',
      path,
      tags,
      summary: `Create or update ${resourceName}; one invalid item refuses the whole batch`,
      security,
      request: { body: describeJsonBody(createBatchSchema(itemSchema)) },
      responses: {
        200: describeJsonResponse(resultSchema, 'The batch was stored'),
        ...PROBLEM_RESPONSES,
      },
    });
    app.put(path, middleware, async ({ req, json, get }) => {
      if (!req.header('Content-Type')?.includes('json')) {
        throw new ProblemError('unsupported_media_type', 'Expected Content-Type: application/json');
      }
      // A queued batch stays text, which can be 20 times smaller than its parsed form.
      const text = await req.text().catch(() => {
        throw new ProblemError('validation_failed', 'The request body is incomplete');
      });
      const result: BatchResult = await batchMutex.runExclusive(() => {
        const batch = parseBatch(itemSchema, parseEnvelope(text).items);
        return runTransaction(database, async (transaction) => {
          // One batch at a time across processes, so that its checks hold until it commits.
          await transaction.execute(
            sql`select pg_advisory_xact_lock(hashtext('constancia_batch'))`,
          );
          const context = { dependencies, transaction, caller: get('caller'), now: clock.now() };
          return importBatch({ ...batch, ...context });
        });
      });
      return json(result);
    });
  }

  registerBatchRoute('zones', zoneItemSchema, batchResultSchema, importZones);
  registerBatchRoute('users', userItemSchema, batchResultSchema, importUsers);
  registerBatchRoute('customers', customerItemSchema, batchResultSchema, importCustomers);
  registerBatchRoute('orders', orderItemSchema, orderBatchResultSchema, importOrders);
  app.openapi(eventsRoute, async ({ req, json }) =>
    json(await listEvents(database, req.valid('query')), 200),
  );
}
