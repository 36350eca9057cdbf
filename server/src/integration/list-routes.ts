import {
  createPageSchema,
  createPagingFields,
  entityIdSchema,
  getCoordinates,
  MAX_PAGE_SIZE,
  storedCustomerSchema,
  storedUserSchema,
  zoneSchema,
} from '@constancia/domain';
import { createRoute } from '@hono/zod-openapi';
import { gt } from 'drizzle-orm';
import { z } from 'zod';
import type { TableWithId } from '../database/bulk-write';
import { customers, users, zones } from '../database/schema/organization';
import type { AppDependencies } from '../dependencies';
import { createPage, decodeCursor } from '../http/cursor';
import { allowCallers, describeJsonResponse, PROBLEM_RESPONSES, type App } from '../http/route';

/** A zone's geometry can take a megabyte. */
const MAX_ZONE_PAGE_SIZE = 50;

interface ListResource<Table extends TableWithId> {
  table: Table;
  /** Also removes the columns that are not part of the API. */
  itemSchema: z.ZodObject;
  maxPageSize?: number;
  mapRow?: (row: Table['$inferSelect']) => object;
}

export function registerListRoutes(app: App, { database }: AppDependencies): void {
  function registerListRoute<Table extends TableWithId>(
    resourceName: string,
    { table, itemSchema, maxPageSize = MAX_PAGE_SIZE, mapRow = (row) => row }: ListResource<Table>,
  ): void {
    const route = createRoute({
      method: 'get',
      path: `/integration/${resourceName}`,
      tags: ['Integration'],
      summary: `List ${resourceName} by id, at most ${maxPageSize} on a page`,
      ...allowCallers(['api_key']),
      request: { query: z.object(createPagingFields(500)) },
      responses: {
        200: describeJsonResponse(createPageSchema(itemSchema), `A page of ${resourceName}`),
        ...PROBLEM_RESPONSES,
      },
    });
    app.openapi(route, async ({ req, json }) => {
      const query = req.valid('query');
      const limit = Math.min(query.limit, maxPageSize);
      const rows = await database
        .select()
        .from<TableWithId>(table)
        .where(gt(table.id, decodeCursor(query.cursor, entityIdSchema) ?? ''))
        .orderBy(table.id)
        .limit(limit + 1);
      const page = createPage(rows, limit, {
        getItem: (row) => itemSchema.parse(mapRow(row)),
        getPosition: (row) => row.id,
      });
      return json(page, 200);
    });
  }

  registerListRoute('zones', {
    table: zones,
    itemSchema: zoneSchema,
    maxPageSize: MAX_ZONE_PAGE_SIZE,
  });
  registerListRoute('users', { table: users, itemSchema: storedUserSchema });
  registerListRoute('customers', {
    table: customers,
    itemSchema: storedCustomerSchema,
    mapRow: (row) => ({
      ...row,
      verifiedPosition: getCoordinates({ lat: row.verifiedLat, lng: row.verifiedLng }),
    }),
  });
}
