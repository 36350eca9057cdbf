import { setTimeout } from 'node:timers/promises';
import {
  computeRouteSignals,
  planSignalUpdate,
  type RouteDelivery,
  type RouteSignal,
} from '@constancia/domain';
import { and, eq, gte, sql } from 'drizzle-orm';
import { recordAudit } from '../audit/record-audit';
import { runExclusively } from '../database/advisory-lock';
import { getFirstRow, runTransaction, type QueryExecutor } from '../database/client';
import { readDatabasePosition } from '../database/epoch';
import { integrityProgress } from '../database/schema/integrity';
import { visits } from '../database/schema/visits';
import type { AppDependencies } from '../dependencies';
import { publishChanges } from '../notifications/publish-changes';
import { lockCustomers, withdrawVerifiedPositions } from '../reviews/verified-positions';
import { buildCourierDayCondition, buildSnapshotText } from '../visits/visit-expressions';

type IntegrityDependencies = Pick<AppDependencies, 'database' | 'clock'>;

interface SignalUpdate {
  deliveryId: string;
  customerId: string;
  signals: RouteSignal[];
}

const PAUSE_FACTOR = 3;
const MAX_PAUSE_MS = 200;

/**
 * Pauses in proportion to the step's duration, to leave the event loop to requests. Steps must not
 * nest, because the outer duration would include the inner pauses.
 */
async function runThrottled<Result>(step: () => PromiseLike<Result>): Promise<Result> {
  const startTimeMs = performance.now();
  const result = await step();
  await setTimeout(Math.min((performance.now() - startTimeMs) * PAUSE_FACTOR, MAX_PAUSE_MS));
  return result;
}

async function storeSignals(
  transaction: QueryExecutor,
  { deliveryId, customerId, signals }: SignalUpdate,
  now: Date,
): Promise<void> {
  const condition = eq(visits.id, deliveryId);
  await lockCustomers(transaction, [customerId]);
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
  if (isReopened) {
    await withdrawVerifiedPositions(
      { transaction, caller: null, now },
      [delivery],
      'integrity_signal',
    );
  }
  await publishChanges(transaction, { zoneIds: [delivery.zoneId], userIds: [delivery.courierId] });
}

async function listSignalUpdates(
  database: QueryExecutor,
  route: { courierId: string; businessDate: string },
): Promise<SignalUpdate[]> {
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
      customer: {
        id: buildSnapshotText('customerId'),
        lat: sql<number | null>`${buildSnapshotText('lat')}::float8`,
        lng: sql<number | null>`${buildSnapshotText('lng')}::float8`,
      },
    })
    .from(visits)
    .where(
      and(
        eq(visits.kind, 'delivery'),
        buildCourierDayCondition(route.courierId, route.businessDate),
      ),
    );
  // The table's check constraint guarantees a delivery's position and its time.
  const signalsById = computeRouteSignals(rows as RouteDelivery[]);
  return rows.flatMap(({ id: deliveryId, review, customer }) => {
    const signals = signalsById.get(deliveryId) ?? [];
    return planSignalUpdate(review, signals)
      ? { deliveryId, customerId: customer.id, signals }
      : [];
  });
}

/** Evaluates again the whole day of each courier who uploaded a delivery since the last run. */
export async function evaluateChangedRoutes(
  { database, clock }: IntegrityDependencies,
  signal?: AbortSignal,
): Promise<void> {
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
      for (const update of await runThrottled(() => listSignalUpdates(database, route))) {
        signal?.throwIfAborted();
        await runThrottled(() =>
          runTransaction(database, (transaction) => storeSignals(transaction, update, clock.now())),
        );
      }
    }
    await database
      .insert(integrityProgress)
      .values({ nextXid })
      .onConflictDoUpdate({ target: integrityProgress.singleton, set: { nextXid } });
  });
}
