import {
  alertRequestSchema,
  alertResponseSchema,
  notificationListQuerySchema,
  notificationPageSchema,
  notificationReadRequestSchema,
  notificationReadResponseSchema,
  pushMessageSchema,
  unreadCountSchema,
} from '@constancia/domain';
import { createRoute } from '@hono/zod-openapi';
import type { AppDependencies } from '../dependencies';
import {
  allowCallers,
  describeJsonBody,
  describeJsonResponse,
  PROBLEM_RESPONSES,
  type App,
} from '../http/route';
import { countUnreadNotifications, listNotifications, markNotificationsRead } from './inbox';
import { openPushStream } from './push-stream';
import { sendAlert } from './send-alert';

const tags = ['Notifications'];

const listRoute = createRoute({
  method: 'get',
  path: '/notifications',
  tags,
  summary: "List the user's notifications, newest first",
  ...allowCallers(['courier', 'supervisor']),
  request: { query: notificationListQuerySchema },
  responses: {
    200: describeJsonResponse(notificationPageSchema, 'A page of notifications'),
    ...PROBLEM_RESPONSES,
  },
});

const unreadCountRoute = createRoute({
  method: 'get',
  path: '/notifications/unread-count',
  tags,
  summary: "Count the unread ones among the user's newest 100 notifications",
  ...allowCallers(['courier', 'supervisor']),
  responses: { 200: describeJsonResponse(unreadCountSchema, 'The count'), ...PROBLEM_RESPONSES },
});

const streamRoute = createRoute({
  method: 'get',
  path: '/notifications/stream',
  tags,
  summary: 'Receive notifications and change signals as Server-Sent Events',
  ...allowCallers(['courier', 'supervisor']),
  responses: {
    200: {
      description: 'Open until the session ends',
      content: { 'text/event-stream': { schema: pushMessageSchema } },
    },
    ...PROBLEM_RESPONSES,
  },
});

const readRoute = createRoute({
  method: 'post',
  path: '/notifications/read',
  tags,
  summary: 'Mark notifications as read',
  ...allowCallers(['courier', 'supervisor'], { allowsReadOnly: true }),
  request: { body: describeJsonBody(notificationReadRequestSchema) },
  responses: {
    200: describeJsonResponse(notificationReadResponseSchema, 'How many were unread'),
    ...PROBLEM_RESPONSES,
  },
});

const alertRoute = createRoute({
  method: 'post',
  path: '/alerts',
  tags,
  summary: 'Send an operational alert to a courier or a zone',
  ...allowCallers(['supervisor']),
  request: { body: describeJsonBody(alertRequestSchema) },
  responses: {
    201: describeJsonResponse(alertResponseSchema, 'The alert was sent'),
    ...PROBLEM_RESPONSES,
  },
});

export function registerNotificationRoutes(app: App, dependencies: AppDependencies): void {
  app.openapi(listRoute, async ({ req, json, get }) =>
    json(await listNotifications(dependencies.database, get('caller'), req.valid('query')), 200),
  );

  app.openapi(unreadCountRoute, async ({ json, get }) => {
    const unreadCount = await countUnreadNotifications(dependencies.database, get('caller').id);
    return json({ unreadCount }, 200);
  });

  app.openapi(streamRoute, ({ body, get }) =>
    body(openPushStream(dependencies.pushHub, get('caller')), 200, {
      'Content-Type': 'text/event-stream',
      'Transfer-Encoding': 'chunked',
      'X-Accel-Buffering': 'no',
    }),
  );

  app.openapi(readRoute, async ({ req, json, get }) => {
    const { ids } = req.valid('json');
    return json(
      { updatedCount: await markNotificationsRead(dependencies, get('caller'), ids) },
      200,
    );
  });

  app.openapi(alertRoute, async ({ req, json, get }) =>
    json(await sendAlert(dependencies, get('caller'), req.valid('json')), 201),
  );
}
