import * as domain from '@constancia/domain';

/** `offline` drops every connection. `conflict` treats every order version as stale. */
export type FailureMode = 'offline' | 'conflict';

type StoredOrder = domain.SyncedOrder & { formerCourierIds?: string[] };

export interface ServerState {
  failureMode: FailureMode | null;
  databaseEpoch: string;
  /** A user's id is also their bearer token. */
  users: Map<string, domain.Profile>;
  orders: Map<string, StoredOrder>;
  /** The id of each changed order, in sequence. A cursor is an index into it. */
  changeLog: string[];
  visits: Map<string, domain.Visit>;
  /** Each visit's order as it was when the visit was stored, by visit id. */
  visitedOrders: Map<string, domain.Order>;
  files: Map<string, Uint8Array<ArrayBuffer>>;
  notifications: (domain.Notification & { userId: string })[];
  auditEntries: Map<string, domain.DeviceAuditEntry>;
  storedWrites: Map<string, { content: string; result: unknown }>;
}

export interface ServerSeed {
  users: domain.Profile[];
  orders: domain.SyncedOrder[];
}

export interface RequestScope extends domain.CommandContext {
  state: ServerState;
  actor: domain.Profile;
  today: string;
}

export function createServerState({ users, orders }: ServerSeed): ServerState {
  return {
    failureMode: null,
    databaseEpoch: users[0]?.databaseEpoch ?? 'epoch-1',
    users: new Map(users.map((user) => [user.id, user])),
    orders: new Map(orders.map((order) => [order.id, order])),
    changeLog: orders.map(({ id }) => id),
    visits: new Map(),
    visitedOrders: new Map(),
    files: new Map(),
    notifications: [],
    auditEntries: new Map(),
    storedWrites: new Map(),
  };
}

export function createRequestScope(state: ServerState, token: string): RequestScope {
  const user = state.users.get(token);
  if (!user) throw new domain.RuleError('unauthenticated', "Expected a user's id as the token");
  const actor = { ...user, databaseEpoch: state.databaseEpoch };
  const [now, timeZone] = [new Date().toISOString(), user.businessTimeZone];
  return { state, actor, now, timeZone, today: domain.getBusinessDate(now, timeZone) };
}

/** Finds an order of a supervisor's zones, or one that is or was a courier's. */
export function findOrder(
  { state, actor, today }: RequestScope,
  orderId: string,
  isResent?: boolean,
): Required<StoredOrder> | undefined {
  const stored = state.orders.get(orderId);
  if (!stored) return undefined;
  const order = {
    formerCourierIds: [],
    ...stored,
    status: domain.getEffectiveStatus(stored, today),
  };
  const isPermitted =
    actor.role === 'courier'
      ? isResent || domain.wasEverAssigned(order, actor.id)
      : actor.zoneIds.includes(order.zoneId);
  return isPermitted ? order : undefined;
}

export function saveOrder(state: ServerState, order: StoredOrder): StoredOrder {
  const saved = { ...order, updatedAt: new Date().toISOString() };
  state.orders.set(order.id, saved);
  state.changeLog.push(order.id);
  return saved;
}

/** Runs `write` once per request id. A repeat returns the first result. */
export function runIdempotentWrite(
  { storedWrites }: ServerState,
  request: { id: string },
  write: () => unknown,
): unknown {
  const content = JSON.stringify({ ...request, version: undefined, isResent: undefined });
  const stored = storedWrites.get(request.id) ?? { content, result: write() };
  if (stored.content !== content) {
    throw new domain.RuleError('idempotency_mismatch', `id=${request.id} has other content`);
  }
  storedWrites.set(request.id, stored);
  return stored.result;
}
