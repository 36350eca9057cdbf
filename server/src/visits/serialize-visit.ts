import type { Delivery, Incident, Visit } from '@constancia/domain';
import type { visits } from '../database/schema/visits';

export type VisitRow = Omit<typeof visits.$inferSelect, 'createdXid' | 'changeXid'>;

/** The table's check constraints guarantee the fields that each kind requires. */
export function serializeVisit(row: VisitRow): Visit {
  const commonFields = {
    id: row.id,
    kind: row.kind,
    orderId: row.orderId,
    courierId: row.courierId,
    lat: row.lat,
    lng: row.lng,
    accuracyM: row.accuracyM,
    distanceM: row.distanceM,
    photoPaths: row.photoPaths,
    onTime: row.onTime,
    integritySignals: row.integritySignals,
    outcomeState: row.outcomeState,
    reviewState: row.reviewState,
    reviewReasons: row.reviewReasons,
    reviewComment: row.reviewComment,
    reviewedAt: row.reviewedAt,
    orderVersion: row.orderVersion,
  };
  // Object.assign, because V8 is several times slower at adding fields after a spread.
  if (row.kind === 'incident') {
    return Object.assign(commonFields, {
      createdAt: row.occurredAt,
      reason: row.reason,
      note: row.note,
      outcome: row.outcome,
      rescheduledTo: row.rescheduledTo,
    }) satisfies Record<keyof Incident, unknown> as Incident;
  }
  return Object.assign(commonFields, {
    capturedAt: row.occurredAt,
    locationCapturedAt: row.locationCapturedAt,
    scannedValue: row.scannedValue,
    scanMethod: row.scanMethod,
    outOfZone: row.outOfZone,
    handoverMethod: row.handoverMethod,
    receiverName: row.receiverName,
    receiverRelation: row.receiverRelation,
    signaturePath: row.signaturePath,
    biometricPassed: row.biometricPassed,
    receiverDocument: row.receiverDocument,
  }) satisfies Record<keyof Delivery, unknown> as Delivery;
}
