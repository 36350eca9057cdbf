import * as domain from '@constancia/domain';
import { Hono, type MiddlewareHandler } from 'hono';
import { getMimeType } from 'hono/utils/mime';
import { z } from 'zod';
import { buildReport, listOrderChanges, listOrders, listTeam } from './reads';
import {
  getOrder,
  Refusal,
  runIdempotentWrite,
  type RequestScope,
  type ServerState,
} from './server-state';
import * as writes from './writes';

interface Environment {
  Variables: { scope: RequestScope };
}

const uploadSchema = z.object({ path: domain.evidencePathSchema, file: z.instanceof(File) });

function requireRole(role: domain.Role): MiddlewareHandler<Environment> {
  return ({ get }, next) => {
    if (get('scope').user.role !== role) throw new Refusal('forbidden', `Expected role=${role}`);
    return next();
  };
}

const courierOnly = requireRole('courier');
const supervisorOnly = requireRole('supervisor');

function parseQuery<Query>(schema: z.ZodType<Query>, queries: Record<string, string[]>): Query {
  const entries = Object.entries(queries).map(([name, values]) => [name, values.join(',')]);
  return schema.parse(Object.fromEntries(entries));
}

function registerOrderRoutes(app: Hono<Environment>): void {
  function registerOrderWrite<Body extends { id: string }>(
    name: 'status' | 'assignment' | 'priority',
    schema: z.ZodType<Body>,
    write: (scope: RequestScope, order: domain.SyncedOrder, body: Body) => domain.Order,
  ): void {
    app.post(`/orders/:id/${name}`, async ({ req, json, get }) => {
      const scope = get('scope');
      const body = schema.parse(await req.json());
      const order = getOrder(scope, req.param('id'));
      return json(runIdempotentWrite(scope.state, body, () => write(scope, order, body)));
    });
  }

  app.get('/orders', ({ req, json, get }) => {
    const query = parseQuery(domain.orderListQuerySchema, req.queries());
    return json({ items: listOrders(get('scope'), query), nextCursor: null });
  });
  app.get('/orders/changes', courierOnly, ({ req, json, get }) =>
    json(listOrderChanges(get('scope'), domain.orderChangesQuerySchema.parse(req.query()))),
  );
  app.on('POST', ['/orders/:id/assignment', '/orders/:id/priority'], supervisorOnly);
  registerOrderWrite('status', domain.statusRequestSchema, writes.changeStatus);
  registerOrderWrite('assignment', domain.assignmentRequestSchema, writes.assignOrder);
  registerOrderWrite('priority', domain.priorityRequestSchema, writes.changePriority);
}

function registerVisitRoutes(app: Hono<Environment>): void {
  app.post('/deliveries', courierOnly, async ({ req, json, get }) => {
    const request = domain.deliveryRequestSchema.parse(await req.json());
    return json(writes.recordVisit(get('scope'), request), 201);
  });
  app.post('/incidents', courierOnly, async ({ req, json, get }) => {
    const request = domain.incidentRequestSchema.parse(await req.json());
    return json(writes.recordVisit(get('scope'), request), 201);
  });
  app.post('/photos', courierOnly, async ({ req, json, get }) => {
    const { path, file } = uploadSchema.parse(await req.parseBody());
    const content = new Uint8Array(await file.arrayBuffer());
    return json(writes.storeFile(get('scope'), path, content), 201);
  });
  app.get('/photos/:path', ({ req, body, get }) => {
    const path = req.param('path');
    const content = get('scope').state.files.get(path);
    if (!content) throw new Refusal('not_found', `No file with path=${path}`);
    return body(content, 200, { 'Content-Type': getMimeType(path) ?? '' });
  });
  app.post('/reviews', supervisorOnly, async ({ req, json, get }) =>
    json(writes.decideReview(get('scope'), domain.reviewRequestSchema.parse(await req.json()))),
  );
  app.get('/reports', supervisorOnly, ({ req, json, get }) =>
    json(buildReport(get('scope'), parseQuery(domain.reportQuerySchema, req.queries()))),
  );
  app.get('/team', supervisorOnly, ({ json, get }) =>
    json({ items: listTeam(get('scope')), nextCursor: null }),
  );
}

function registerUserRoutes(app: Hono<Environment>, state: ServerState): void {
  const listNotifications = ({ user }: RequestScope): domain.Notification[] =>
    state.notifications.filter(({ userId }) => userId === user.id);

  app.get('/me', ({ json, get }) => json(get('scope').user));
  app.patch('/me', async ({ req, json, get }) => {
    const user = { ...get('scope').user, ...domain.profileUpdateSchema.parse(await req.json()) };
    state.users.set(user.id, user);
    return json(user);
  });
  app.get('/notifications', ({ json, get }) =>
    json({ items: listNotifications(get('scope')), nextCursor: null }),
  );
  app.post('/notifications/read', async ({ req, json, get }) => {
    const { ids } = domain.notificationReadRequestSchema.parse(await req.json());
    const unread = listNotifications(get('scope')).filter(
      ({ id, read }) => !read && ids.includes(id),
    );
    for (const notification of unread) notification.read = true;
    return json({ updatedCount: unread.length });
  });
  app.post('/audit-entries', async ({ req, json }) => {
    const { items } = domain.auditUploadRequestSchema.parse(await req.json());
    const newEntries = items.filter(({ id }) => !state.auditEntries.has(id));
    for (const entry of newEntries) state.auditEntries.set(entry.id, entry);
    return json({ storedCount: newEntries.length });
  });
}

export function createRoutes(state: ServerState): Hono<Environment> {
  const app = new Hono<Environment>();
  app.onError((error, { json }) => {
    const fallbackCode = error instanceof z.ZodError ? 'validation_failed' : 'internal_error';
    const refusal = error instanceof Refusal ? error : new Refusal(fallbackCode, error.message);
    const { code, message: detail, extensions } = refusal;
    const status = domain.PROBLEM_STATUSES[code];
    return json({ type: 'about:blank', title: code, status, code, detail, ...extensions }, status);
  });
  app.use(({ req, set }, next) => {
    const user = state.users.get(req.header('Authorization')?.replace('Bearer ', '') ?? '');
    if (!user) throw new Refusal('unauthenticated', "Expected a user's id as the bearer token");
    set('scope', { state, user: { ...user, databaseEpoch: state.databaseEpoch } });
    return next();
  });
  registerOrderRoutes(app);
  registerVisitRoutes(app);
  registerUserRoutes(app, state);
  return app;
}
