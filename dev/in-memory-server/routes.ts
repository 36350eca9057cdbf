import * as domain from '@constancia/domain';
import { Hono, type MiddlewareHandler } from 'hono';
import { getMimeType } from 'hono/utils/mime';
import { z } from 'zod';
import { buildReport, listOrderChanges, listOrders, listTeam } from './reads';
import {
  createRequestScope,
  runIdempotentWrite,
  type RequestScope,
  type ServerState,
} from './server-state';
import { getVisit, recordVisit, runOrderCommand, storeFile } from './writes';

interface Environment {
  Variables: { scope: RequestScope };
}

const uploadSchema = z.object({ path: domain.evidencePathSchema, file: z.instanceof(File) });

function requireRole(role: domain.Role): MiddlewareHandler<Environment> {
  return ({ get }, next) => {
    if (get('scope').actor.role === role) return next();
    throw new domain.RuleError('forbidden', `Expected role=${role}`);
  };
}

const courierOnly = requireRole('courier');
const supervisorOnly = requireRole('supervisor');

function parseQuery<Query>(schema: z.ZodType<Query>, queries: Record<string, string[]>): Query {
  const entries = Object.entries(queries).map(([name, values]) => [name, values.join(',')]);
  return schema.parse(Object.fromEntries(entries));
}

function parseWrite<Body>(state: ServerState, schema: z.ZodType<Body>, body: object): Body {
  return schema.parse(state.failureMode === 'conflict' ? { ...body, version: 0 } : body);
}

type Command<Body> = (plan: domain.OrderPlan, body: Body, scope: RequestScope) => domain.OrderPlan;

function registerOrderRoutes(app: Hono<Environment>, state: ServerState): void {
  function registerOrderWrite<Body extends { id: string }>(
    name: string,
    schema: z.ZodType<Body>,
    command: Command<Body>,
  ): void {
    app.post(`/orders/:orderId/${name}`, async ({ req, json, var: { scope } }) => {
      const body = {
        ...parseWrite(state, schema, await req.json()),
        orderId: req.param('orderId'),
      };
      const writeOrder = (): domain.Order =>
        runOrderCommand(scope, body, (plan) => command(plan, body, scope));
      return json(runIdempotentWrite(state, body, writeOrder));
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
  registerOrderWrite('status', domain.statusRequestSchema, domain.planStatusRequest);
  registerOrderWrite('priority', domain.priorityRequestSchema, (plan, { priority }) =>
    domain.planPriorityChange(plan, priority),
  );
  registerOrderWrite('assignment', domain.assignmentRequestSchema, (plan, body, scope) => {
    const user = state.users.get(body.courierId);
    const route = listOrders(scope, { courier: body.courierId });
    const routeSequence = Math.max(0, ...route.map((order) => order.routeSequence ?? 0)) + 1;
    const assignee = user && { ...user, active: true };
    return domain.planAssignment(plan, { ...body, assignee, routeSequence }, scope);
  });
}

function registerVisitRoutes(app: Hono<Environment>, state: ServerState): void {
  function registerVisitUpload(
    path: string,
    kind: string,
    schema: z.ZodType<{ id: string }>,
  ): void {
    app.post(path, courierOnly, async ({ req, json, var: { scope } }) => {
      const request = { kind, ...parseWrite(state, schema, await req.json()) };
      runIdempotentWrite(state, request, () => recordVisit(scope, request as domain.VisitRequest));
      const visit = getVisit(scope, request.id);
      if (!visit.reviewReasons.includes('order_conflict')) return json(visit, 201);
      throw new domain.RuleError('order_conflict', `id=${visit.id} is stored for review`, visit);
    });
  }

  function registerVisitWrite<Body extends { id: string; visitId: string }>(
    path: string,
    schema: z.ZodType<Body>,
    command: Command<Body>,
  ): void {
    app.post(path, async ({ req, json, var: { scope } }) => {
      const body = schema.parse(await req.json());
      runIdempotentWrite(state, body, () =>
        runOrderCommand(scope, getVisit(scope, body.visitId), (plan) => command(plan, body, scope)),
      );
      return json(getVisit(scope, body.visitId));
    });
  }

  registerVisitUpload('/deliveries', 'delivery', domain.deliveryRequestSchema);
  registerVisitUpload('/incidents', 'incident', domain.incidentRequestSchema);
  app.post('/mistakes', courierOnly).post('/reviews', supervisorOnly);
  registerVisitWrite('/mistakes', domain.mistakeRequestSchema, domain.planMistakeReport);
  registerVisitWrite('/reviews', domain.reviewRequestSchema, domain.planDecision);
  app.post('/photos', courierOnly, async ({ req, json, get }) => {
    const { path, file } = uploadSchema.parse(await req.parseBody());
    return json(storeFile(get('scope'), path, new Uint8Array(await file.arrayBuffer())), 201);
  });
  app.get('/photos/:path', ({ req, body }) => {
    const path = req.param('path');
    const content = state.files.get(path);
    if (!content) throw new domain.RuleError('not_found', `No file with path=${path}`);
    return body(content, 200, { 'Content-Type': getMimeType(path) ?? '' });
  });
  // An empty digest makes a phone ask for the list.
  app.get('/uploads/digest', ({ json }) => json({ items: [] }));
  app.get('/uploads', ({ json }) =>
    json({ visitIds: [...state.visits.keys()], paths: [...state.files.keys()] }),
  );
  app.get('/reports', supervisorOnly, ({ req, json, get }) =>
    json(buildReport(get('scope'), parseQuery(domain.reportQuerySchema, req.queries()))),
  );
  app.get('/team', supervisorOnly, ({ json, get }) =>
    json({ items: listTeam(get('scope')), nextCursor: null }),
  );
}

function registerUserRoutes(app: Hono<Environment>, state: ServerState): void {
  const listNotifications = ({ actor }: RequestScope): domain.Notification[] =>
    state.notifications.filter(({ userId }) => userId === actor.id);

  app.get('/me', ({ json, get }) => json(get('scope').actor));
  app.patch('/me', async ({ req, json, get }) => {
    const user = { ...get('scope').actor, ...domain.profileUpdateSchema.parse(await req.json()) };
    state.users.set(user.id, user);
    return json(user);
  });
  app.put('/me/device-status', async ({ req, json }) =>
    json(domain.deviceStatusSchema.parse(await req.json())),
  );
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
  app.onError((error, { req, json, get }) => {
    const fallbackCode = error instanceof z.ZodError ? 'validation_failed' : 'internal_error';
    const {
      code,
      message: detail,
      visit,
    } = error instanceof domain.RuleError
      ? error
      : new domain.RuleError(fallbackCode, error.message);
    const readableOrders = code === 'order_conflict' && !visit ? listOrders(get('scope'), {}) : [];
    const order = readableOrders.find(({ id }) => id === req.param('orderId'));
    const status = domain.PROBLEM_STATUSES[code];
    return json({ type: 'about:blank', title: code, status, code, detail, visit, order }, status);
  });
  app.use(({ req, set }, next) => {
    set('scope', createRequestScope(state, req.header('Authorization')?.split(' ')[1] ?? ''));
    return next();
  });
  registerOrderRoutes(app, state);
  registerVisitRoutes(app, state);
  registerUserRoutes(app, state);
  return app;
}
