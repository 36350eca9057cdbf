import {
  planAssignment,
  RuleError,
  wasEverAssigned,
  type AssignmentRequest,
  type BulkWriteResult,
  type Order,
  type OrderPlan,
} from '@constancia/domain';
import { and, eq, gte, inArray, max } from 'drizzle-orm';
import { canSuperviseZone, type Caller } from '../auth/caller';
import { orders } from '../database/schema/orders';
import { users } from '../database/schema/organization';
import { getToday, type AppDependencies } from '../dependencies';
import type { IdentifiedRequest } from '../http/idempotency';
import { ProblemError } from '../http/problem';
import { IS_OPEN_ORDER } from './order-expressions';
import { lockOrders, planBulkWrite, runOrderWrite, type OrderWrite } from './order-updates';
import { createOrderNotFoundError, readOrder } from './read-order';
import { storeOrderPlans, type LockedOrder } from './store-order-plans';

type OrderCommand = (plan: OrderPlan) => OrderPlan;
type OrderCommandFactory = (write: OrderWrite) => OrderCommand | Promise<OrderCommand>;

function getWritableOrder(
  lockedOrders: Map<string, LockedOrder>,
  caller: Caller,
  { orderId, isResent }: { orderId: string; isResent?: unknown },
): LockedOrder {
  const order = lockedOrders.get(orderId);
  // A resent route start whose assignment was lost must end as a conflict: after a 404 the phone
  // would retry it, and hold back the visit that follows.
  const isPermitted =
    order &&
    (caller.role === 'courier'
      ? isResent === true || wasEverAssigned(order.record, caller.id)
      : canSuperviseZone(caller, order.record.zoneId));
  if (!isPermitted) throw createOrderNotFoundError(orderId);
  return order;
}

/** Returns the order after the command. A conflict carries it too, if the caller may read it. */
export function runOrderCommand(
  dependencies: AppDependencies,
  caller: Caller,
  request: IdentifiedRequest & { orderId: string },
  createCommand: OrderCommandFactory,
): Promise<Order> {
  return runOrderWrite(dependencies, caller, request, async (write) => {
    const command = await createCommand(write);
    const order = getWritableOrder(await lockOrders(write, [request.orderId]), caller, request);
    const readCurrentOrder = (): Promise<Order> =>
      readOrder(write.transaction, request.orderId, getToday(dependencies));
    try {
      order.plan = command(order.plan);
    } catch (error) {
      const isConflict = error instanceof RuleError && error.code === 'order_conflict';
      const isReadable = caller.role !== 'courier' || caller.id === order.record.courierId;
      if (!isConflict || !isReadable) throw error;
      throw new ProblemError(error.code, error.message, { order: await readCurrentOrder() });
    }
    await storeOrderPlans(write, [order]);
    return readCurrentOrder();
  });
}

export function runBulkOrderCommand(
  dependencies: AppDependencies,
  caller: Caller,
  request: IdentifiedRequest & { orderIds: string[] },
  createCommand: OrderCommandFactory,
): Promise<BulkWriteResult> {
  return runOrderWrite(dependencies, caller, request, async (write) => {
    const command = await createCommand(write);
    const lockedOrders = await lockOrders(write, request.orderIds);
    const result = planBulkWrite(
      request.orderIds,
      (orderId) => {
        const order = getWritableOrder(lockedOrders, caller, { orderId });
        order.plan = command(order.plan);
      },
      (orderId) => lockedOrders.get(orderId)?.record.receiptNumber,
    );
    await storeOrderPlans(write, [...lockedOrders.values()]);
    return result;
  });
}

/** Returns the highest `routeSequence` among the courier's open orders and those of today on. */
async function readLastRouteSequence(
  { transaction, dependencies }: OrderWrite,
  courier: { id: string; zoneIds: string[] },
): Promise<number> {
  let lastSequence = 0;
  // Each condition has its own index; joined by OR they would read the courier's whole history.
  for (const condition of [
    and(IS_OPEN_ORDER, inArray(orders.zoneId, courier.zoneIds)),
    gte(orders.scheduledDate, getToday(dependencies)),
  ]) {
    const [row] = await transaction
      .select({ routeSequence: max(orders.routeSequence) })
      .from(orders)
      .where(and(eq(orders.courierId, courier.id), condition));
    lastSequence = Math.max(lastSequence, row?.routeSequence ?? 0);
  }
  return lastSequence;
}

/** The command appends each order that it moves to the end of the assignee's route. */
export async function createAssignmentCommand(
  write: OrderWrite,
  { courierId, expectedCourierId }: AssignmentRequest,
): Promise<OrderCommand> {
  // The lock keeps two simultaneous moves to one courier from interleaving their stretches.
  const [assignee] = await write.transaction
    .select()
    .from(users)
    .where(eq(users.id, courierId))
    .for('no key update');
  let routeSequence = assignee ? (await readLastRouteSequence(write, assignee)) + 1 : 1;
  return (plan) => {
    const assignment = { courierId, expectedCourierId, assignee, routeSequence };
    const assignedPlan = planAssignment(plan, assignment, write.commandContext);
    if (assignedPlan !== plan) routeSequence += 1;
    return assignedPlan;
  };
}
