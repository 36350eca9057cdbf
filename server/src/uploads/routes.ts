import {
  deviceStatusSchema,
  uploadDigestQuerySchema,
  uploadDigestSchema,
  uploadListQuerySchema,
  uploadListSchema,
} from '@constancia/domain';
import { createRoute } from '@hono/zod-openapi';
import { deviceStatuses } from '../database/schema/devices';
import type { AppDependencies } from '../dependencies';
import {
  allowCallers,
  describeJsonBody,
  describeJsonResponse,
  PROBLEM_RESPONSES,
  type App,
} from '../http/route';
import { computeUploadDigest, listUploads } from './stored-uploads';

const tags = ['Uploads'];

const digestRoute = createRoute({
  method: 'get',
  path: '/uploads/digest',
  tags,
  summary: "Summarise the courier's stored visits and files for each of 30 days, in UTC",
  ...allowCallers(['courier']),
  request: { query: uploadDigestQuerySchema },
  responses: {
    200: describeJsonResponse(uploadDigestSchema, 'One item for each day that has a visit'),
    ...PROBLEM_RESPONSES,
  },
});

const listRoute = createRoute({
  method: 'get',
  path: '/uploads',
  tags,
  summary: "List the courier's stored visits and files of one day, in UTC",
  ...allowCallers(['courier']),
  request: { query: uploadListQuerySchema },
  responses: {
    200: describeJsonResponse(uploadListSchema, 'Their ids and paths'),
    ...PROBLEM_RESPONSES,
  },
});

const deviceStatusRoute = createRoute({
  method: 'put',
  path: '/me/device-status',
  tags,
  summary: 'Report how much of the work on this phone is unsent',
  ...allowCallers(['courier']),
  request: { body: describeJsonBody(deviceStatusSchema) },
  responses: {
    200: describeJsonResponse(deviceStatusSchema, 'The stored report'),
    ...PROBLEM_RESPONSES,
  },
});

export function registerUploadRoutes(app: App, { database, clock }: AppDependencies): void {
  app.openapi(digestRoute, async ({ req, json, get }) => {
    const { from } = req.valid('query');
    return json({ items: await computeUploadDigest(database, get('caller').id, from) }, 200);
  });

  app.openapi(listRoute, async ({ req, json, get }) =>
    json(await listUploads(database, get('caller').id, req.valid('query').date), 200),
  );

  app.openapi(deviceStatusRoute, async ({ req, json, get }) => {
    const { id: userId, deviceId } = get('caller');
    const status = req.valid('json');
    const set = { ...status, lastContactAt: clock.now().toISOString() };
    await database
      .insert(deviceStatuses)
      .values({ userId, deviceId: deviceId ?? 'unknown', ...set })
      .onConflictDoUpdate({ target: [deviceStatuses.userId, deviceStatuses.deviceId], set });
    return json(status, 200);
  });
}
