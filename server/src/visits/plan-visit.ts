import {
  evaluateVisit,
  getVisitOutcome,
  getVisitTime,
  wasEverAssigned,
  type Visit,
  type VisitContext,
  type VisitRequest,
  type VisitSnapshot,
  type ZoneArea,
} from '@constancia/domain';
import type { VisitRow } from './serialize-visit';

export interface VisitUpload extends Pick<
  VisitContext,
  'courierId' | 'deviceTime' | 'serverTime' | 'timeZone' | 'uploadGrant'
> {
  request: VisitRequest;
  requestHash: string;
}

/** The order now, with its facts and its zone's area at the time of the visit. */
export type VisitedOrder = VisitContext['order'] &
  ZoneArea & { formerCourierIds: string[]; snapshot: VisitSnapshot };

export interface VisitPlan {
  visit: Visit;
  row: VisitRow;
  conflict: string | null;
}

/** Applies the business rules to an upload. Nothing that the client derived is trusted. */
export function planVisit(upload: VisitUpload, order: VisitedOrder): VisitPlan {
  // Object literals throughout, because V8 is several times slower with spreads.
  const { courierId, deviceTime, serverTime, timeZone, uploadGrant } = upload;
  const { snapshot } = order;
  const { visit, conflict, businessTime } = evaluateVisit(upload.request, {
    order,
    snapshot,
    zone: order,
    courierId,
    deviceTime,
    serverTime,
    timeZone,
    uploadGrant,
    isAssignmentUnknown: !wasEverAssigned(order, courierId),
  });
  const delivery = visit.kind === 'delivery' ? visit : null;
  const incident = visit.kind === 'incident' ? visit : null;
  const row: VisitRow = {
    id: visit.id,
    kind: visit.kind,
    orderId: visit.orderId,
    courierId,
    zoneId: snapshot.zoneId,
    snapshot,
    occurredAt: getVisitTime(visit),
    businessDate: businessTime.date,
    businessHour: businessTime.hour,
    onTime: visit.onTime,
    lat: visit.lat,
    lng: visit.lng,
    accuracyM: visit.accuracyM,
    distanceM: visit.distanceM,
    photoPaths: visit.photoPaths,
    outcome: getVisitOutcome(visit),
    outcomeState: visit.outcomeState,
    scannedValue: delivery && delivery.scannedValue,
    scanMethod: delivery && delivery.scanMethod,
    locationCapturedAt: delivery && delivery.locationCapturedAt,
    outOfZone: delivery?.outOfZone ?? false,
    handoverMethod: delivery?.handoverMethod ?? 'in_person',
    receiverName: delivery && delivery.receiverName,
    receiverRelation: delivery && delivery.receiverRelation,
    receiverDocument: delivery && delivery.receiverDocument,
    signaturePath: delivery && delivery.signaturePath,
    biometricPassed: delivery && delivery.biometricPassed,
    integritySignals: visit.integritySignals,
    reason: incident && incident.reason,
    note: incident && incident.note,
    rescheduledTo: incident && incident.rescheduledTo,
    reviewState: visit.reviewState,
    reviewReasons: visit.reviewReasons,
    reviewComment: null,
    reviewedBy: null,
    reviewedAt: null,
    orderVersion: visit.orderVersion,
    requestHash: upload.requestHash,
    receivedAt: serverTime.toISOString(),
  };
  return { visit, row, conflict };
}
