import { setTimeout } from 'node:timers/promises';
import {
  addCalendarDays,
  computeRouteSignals,
  planSignalUpdate,
  type RouteDelivery,
  type RouteSignal,
} from '@constancia/domain';
import { and, between, eq, gte } from 'drizzle-orm';
import { recordAudit } from '../audit/record-audit';
import { runExclusively } from '../database/advisory-lock';
import { getFirstRow, runTransaction, type QueryExecutor } from '../database/client';
import { readDatabasePosition } from '../database/epoch';
import { integrityProgress } from '../database/schema/integrity';
import { orders } from '../database/schema/orders';
import { customers } from '../database/schema/organization';
import { visits } from '../database/schema/visits';
import type { AppDependencies } from '../dependencies';
import { publishChanges } from '../notifications/publish-changes';

type IntegrityDependencies = Pick<AppDependencies, 'database' | 'clock'>;

const PAUSE_FACTOR = 3;
const MAX_PAUSE_MS = 200;

/** Requests share this thread. A step takes longer on a busy one, and so does the pause after it. */
async function runThrottled<Result>(step: () => PromiseLike<Result>): Promise<Result> {
  const startTimeMs = performance.now();
  const result = await step();
  await setTimeout(Math.min((performance.now() - startTimeMs) * PAUSE_FACTOR, MAX_PAUSE_MS));
  return result;
}

async function storeSignals(
  transaction: QueryExecutor,
  deliveryId: string,
  signals: RouteSignal[],
  now: Date,
): Promise<void> {
  const condition = eq(visits.id, deliveryId);
  // Read again under the lock: a supervisor may have decided since the route was read.
  const delivery = getFirstRow(
    await transaction.select().from(visits).where(condition).for('no key update'),
  );
  const changes = planSignalUpdate(delivery, signals);
  if (!changes) return;
  const isReopened = delivery.reviewState === 'accepted';
  await transaction
    .update(visits)
    .set({
      ...changes,
      ...(isReopened && { reviewedBy: null, reviewedAt: null, reviewComment: null }),
    })
    .where(condition);
  await recordAudit(transaction, null, {
    action: 'review.signals_changed',
    entityId: deliveryId,
    at: now,
    details: { orderId: delivery.orderId, previousReviewState: delivery.reviewState, ...changes },
  });
  await publishChanges(transaction, { zoneIds: [delivery.zoneId], userIds: [delivery.courierId] });
}

async function evaluateRoute(
  { database, clock }: IntegrityDependencies,
  route: { courierId: string; businessDate: string },
): Promise<void> {
  const { id, lat, lng, accuracyM, locationCapturedAt } = visits;
  const { integritySignals, reviewReasons, reviewState } = visits;
  const rows = await database
    .select({
      id,
      lat,
      lng,
      accuracyM,
      locationCapturedAt,
      review: { integritySignals, reviewReasons, reviewState },
      customer: { lat: customers.lat, lng: customers.lng },
    })
    .from(visits)
    .innerJoin(orders, eq(orders.id, visits.orderId))
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .where(
      and(
        eq(visits.kind, 'delivery'),
        eq(visits.courierId, route.courierId),
        eq(visits.businessDate, route.businessDate),
        // Holds in every time zone, and lets the query use the index on courier and time.
        between(
          visits.occurredAt,
          addCalendarDays(route.businessDate, -1),
          addCalendarDays(route.businessDate, 2),
        ),
      ),
    );
  // The table's check constraint guarantees a delivery's position and its time.
  const signalsById = computeRouteSignals(rows as RouteDelivery[]);
  for (const row of rows) {
    const signals = signalsById.get(row.id) ?? [];
    if (!planSignalUpdate(row.review, signals)) continue;
    await runThrottled(() =>
      runTransaction(database, (transaction) =>
        storeSignals(transaction, row.id, signals, clock.now()),
      ),
    );
  }
}

/** Evaluates again the whole day of each courier who uploaded a delivery since the last run. */
export async function evaluateChangedRoutes(
  dependencies: IntegrityDependencies,
  signal?: AbortSignal,
): Promise<void> {
  const { database } = dependencies;
  await runExclusively(database, 'constancia_integrity', async () => {
    const [progress] = await database.select().from(integrityProgress);
    // Read before the deliveries, so that one which commits during this run belongs to the next.
    const { oldestActiveXid: nextXid } = await readDatabasePosition(database);
    const routes = await database
      .selectDistinct({ courierId: visits.courierId, businessDate: visits.businessDate })
      .from(visits)
      .where(and(eq(visits.kind, 'delivery'), gte(visits.createdXid, progress?.nextXid ?? '0')));
    for (const route of routes) {
      signal?.throwIfAborted();
      await runThrottled(() => evaluateRoute(dependencies, route));
    }
    await database
      .insert(integrityProgress)
      .values({ nextXid })
      .onConflictDoUpdate({ target: integrityProgress.singleton, set: { nextXid } });
  });
}
