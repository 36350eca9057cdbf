import {
  formatNotification,
  getBusinessDate,
  getEffectiveStatus,
  type DeviceAuditEntry,
  type Notification,
  type NotificationContent,
  type Problem,
  type ProblemCode,
  type Profile,
  type SyncedOrder,
  type Visit,
} from '@constancia/domain';

/** `offline` drops every connection. `conflict` treats every order version as stale. */
export type FailureMode = 'offline' | 'conflict';

export class Refusal extends Error {
  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly extensions: Pick<Problem, 'visit' | 'order'> = {},
  ) {
    super(detail);
  }
}

export interface ServerState {
  failureMode: FailureMode | null;
  databaseEpoch: string;
  /** A user's id is also their bearer token. */
  users: Map<string, Profile>;
  orders: Map<string, SyncedOrder>;
  /** The id of each changed order, in sequence. A cursor is an index into it. */
  changeLog: string[];
  /** `<orderId>/<courierId>` for each assignment that ended. */
  formerAssignments: Set<string>;
  visits: Map<string, Visit>;
  files: Map<string, Uint8Array<ArrayBuffer>>;
  notifications: (Notification & { userId: string })[];
  auditEntries: Map<string, DeviceAuditEntry>;
  storedWrites: Map<string, { content: string; result: unknown }>;
}

export interface ServerSeed {
  users: Profile[];
  orders: SyncedOrder[];
}

export interface RequestScope {
  state: ServerState;
  user: Profile;
}

export function createServerState({ users, orders }: ServerSeed): ServerState {
  return {
    failureMode: null,
    databaseEpoch: users[0]?.databaseEpoch ?? 'epoch-1',
    users: new Map(users.map((user) => [user.id, user])),
    orders: new Map(orders.map((order) => [order.id, order])),
    changeLog: orders.map(({ id }) => id),
    formerAssignments: new Set(),
    visits: new Map(),
    files: new Map(),
    notifications: [],
    auditEntries: new Map(),
    storedWrites: new Map(),
  };
}

export function getToday({ user }: RequestScope): string {
  return getBusinessDate(Date.now(), user.businessTimeZone);
}

/** True for the order's supervisors, its courier and its former couriers. */
export function canWriteOrder({ state, user }: RequestScope, order: SyncedOrder): boolean {
  if (user.role === 'supervisor') return user.zoneIds.includes(order.zoneId);
  return order.courierId === user.id || state.formerAssignments.has(`${order.id}/${user.id}`);
}

export function getOrder(scope: RequestScope, orderId: string): SyncedOrder {
  const order = scope.state.orders.get(orderId);
  if (!order || !canWriteOrder(scope, order)) {
    throw new Refusal('not_found', `No order with orderId=${orderId}`);
  }
  return { ...order, status: getEffectiveStatus(order, getToday(scope)) };
}

export function saveOrder(state: ServerState, order: SyncedOrder): SyncedOrder {
  const saved = { ...order, updatedAt: new Date().toISOString() };
  state.orders.set(order.id, saved);
  state.changeLog.push(order.id);
  return saved;
}

export function notifyCourier(
  { notifications }: ServerState,
  order: SyncedOrder,
  content: NotificationContent,
): void {
  notifications.unshift({
    ...formatNotification(content, 'en'),
    id: `notification-${notifications.length + 1}`,
    userId: order.courierId,
    orderId: order.id,
    content,
    receivedAt: new Date().toISOString(),
    read: false,
  });
}

/** Runs `write` once per request id. A repeat returns the first result. */
export function runIdempotentWrite<Result>(
  { storedWrites }: ServerState,
  { version, ...request }: { id: string; version?: number },
  write: () => Result,
): Result {
  const content = JSON.stringify(request);
  const stored = storedWrites.get(request.id) ?? { content, result: write() };
  if (stored.content !== content) {
    throw new Refusal('idempotency_mismatch', `id=${request.id} was used with other content`);
  }
  storedWrites.set(request.id, stored);
  return stored.result as Result;
}
