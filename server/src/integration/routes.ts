import {
  batchQuerySchema,
  batchResultSchema,
  customerItemSchema,
  eventPageSchema,
  eventQuerySchema,
  locationBatchResultSchema,
  MAX_BATCH_BODY_BYTES,
  MAX_BATCH_ITEM_COUNT,
  orderBatchResultSchema,
  orderDetailSchema,
  orderItemSchema,
  orderSchema,
  storedCustomerSchema,
  teamMemberSchema,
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
import { decodeUtf8, parseLargeJson } from '../http/parse-json';
import { createValidationError, ProblemError } from '../http/problem';
import {
  allowCallers,
  describeJsonBody,
  describeJsonResponse,
  PROBLEM_RESPONSES,
  type App,
} from '../http/route';
import { listUnknownFields, parseBatch, type Batch } from './batch';
import { importCustomers } from './import-customers';
import { importOrders } from './import-orders';
import { importUsers } from './import-users';
import { importZones } from './import-zones';
import { listEvents } from './list-events';
import { registerListRoutes } from './list-routes';

const tags = ['Integration'];

function createBatchSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<{ items: Item[] }> {
  return z.object({ items: z.array(itemSchema).max(MAX_BATCH_ITEM_COUNT) });
}

const envelopeSchema = createBatchSchema(z.unknown());

function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw createValidationError(result.error.issues);
  return result.data;
}

/** Leaves the items to `parseBatch`, which reports their errors with those of their references. */
function parseEnvelope(content: ArrayBuffer): { items: unknown[] } {
  const input = parseLargeJson(decodeUtf8(content));
  const envelope = parseInput(envelopeSchema, input);
  const errors = listUnknownFields(input, new Set(['items']));
  if (errors.length === 0) return envelope;
  throw new ProblemError('invalid_batch', 'Stored nothing: expected only the field items', {
    errors,
  });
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

interface BatchResource<Item, Result> {
  itemSchema: z.ZodType<Item> & { shape: object };
  /** Responses that describe such a record. Their other fields are ignored in an item. */
  responseSchemas?: z.ZodObject[];
  resultSchema: z.ZodType<Result>;
  importBatch: (batch: Batch<Item>) => Promise<Result>;
}

export function registerIntegrationRoutes(app: App, dependencies: AppDependencies): void {
  const { database, clock } = dependencies;
  // Batches queue on this mutex, where they hold no connection that a delivery needs.
  const batchMutex = new Mutex();

  function registerBatchRoute<Item extends { id: string }, Result extends BatchResult>(
    resourceName: string,
    { itemSchema, responseSchemas = [], resultSchema, importBatch }: BatchResource<Item, Result>,
  ): void {
    const knownFields = new Set(
      [itemSchema, ...responseSchemas].flatMap(({ shape }) => Object.keys(shape)),
    );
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
      request: { query: batchQuerySchema, body: describeJsonBody(createBatchSchema(itemSchema)) },
      responses: {
        200: describeJsonResponse(resultSchema, 'The batch was stored'),
        ...PROBLEM_RESPONSES,
      },
    });
    app.put(path, middleware, async ({ req, json, get }) => {
      if (!req.header('Content-Type')?.includes('json')) {
        throw new ProblemError('unsupported_media_type', 'Expected Content-Type: application/json');
      }
      const { dryRun } = parseInput(batchQuerySchema, req.query());
      // A queued batch stays in bytes, which can be 20 times smaller than its parsed form.
      const content = await req.arrayBuffer().catch(() => {
        throw new ProblemError('validation_failed', 'The request body is incomplete');
      });
      const result: BatchResult = await batchMutex.runExclusive(() => {
        const batch = parseBatch(itemSchema, knownFields, parseEnvelope(content).items);
        return runTransaction(database, async (transaction) => {
          // One batch at a time across processes, so that its checks hold until it commits.
          await transaction.execute(
            sql`select pg_advisory_xact_lock(hashtext('constancia_batch'))`,
          );
          const context = { dependencies, transaction, caller: get('caller'), now: clock.now() };
          if (dryRun) await transaction.execute(sql`savepoint dry_run`);
          const importResult = await importBatch({ ...batch, ...context });
          if (dryRun) await transaction.execute(sql`rollback to savepoint dry_run`);
          return importResult;
        });
      });
      return json(result);
    });
  }

  registerBatchRoute('zones', {
    itemSchema: zoneItemSchema,
    resultSchema: locationBatchResultSchema,
    importBatch: importZones,
  });
  registerBatchRoute('users', {
    itemSchema: userItemSchema,
    responseSchemas: [teamMemberSchema],
    resultSchema: batchResultSchema,
    importBatch: importUsers,
  });
  registerBatchRoute('customers', {
    itemSchema: customerItemSchema,
    responseSchemas: [storedCustomerSchema, orderSchema.shape.customer],
    resultSchema: locationBatchResultSchema,
    importBatch: importCustomers,
  });
  registerBatchRoute('orders', {
    itemSchema: orderItemSchema,
    responseSchemas: [orderDetailSchema],
    resultSchema: orderBatchResultSchema,
    importBatch: importOrders,
  });
  registerListRoutes(app, dependencies);
  app.openapi(eventsRoute, async ({ req, json }) =>
    json(await listEvents(database, req.valid('query')), 200),
  );
}
