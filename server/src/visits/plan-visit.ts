import {
  evaluateVisit,
  getVisitOutcome,
  getVisitTime,
  getZonedTime,
  planVisitTransitions,
  type OrderStatus,
  type VisitRequest,
} from '@constancia/domain';
import type { VisitRow } from './serialize-visit';
import type { VisitedOrder } from './visit-statements';

export interface VisitUpload {
  request: VisitRequest;
  requestHash: string;
  courierId: string;
  deviceTime: string | null;
  serverTime: Date;
  timeZone: string;
}

export interface VisitPlan {
  row: VisitRow;
  /** The statuses to add to the order's history; none on a conflict. */
  transitions: OrderStatus[];
  conflict: string | null;
}

/** Applies the business rules to an upload. Nothing that the client derived is trusted. */
export function planVisit(upload: VisitUpload, order: VisitedOrder): VisitPlan {
  const { snapshot } = order;
  const { visit, conflict } = evaluateVisit(upload.request, {
    ...upload,
    order,
    snapshot,
    zone: order,
  });
  const occurredAt = getVisitTime(visit);
  const businessTime = getZonedTime(occurredAt, upload.timeZone);
  const outcome = getVisitOutcome(visit);
  const columns = {
    zoneId: snapshot.zoneId,
    snapshot,
    occurredAt,
    businessDate: businessTime.date,
    businessHour: businessTime.hour,
    outcome,
    scannedValue: null,
    scanMethod: null,
    locationCapturedAt: null,
    outOfZone: false,
    handoverMethod: 'in_person' as const,
    receiverName: null,
    receiverRelation: null,
    receiverDocument: null,
    signaturePath: null,
    biometricPassed: null,
    reason: null,
    note: null,
    rescheduledTo: null,
    reviewedBy: null,
    requestHash: upload.requestHash,
    receivedAt: upload.serverTime.toISOString(),
  };
  const isApplied = visit.outcomeState === 'applied';
  return {
    row: { ...columns, ...visit },
    transitions: (isApplied && planVisitTransitions(order.status, outcome)) || [],
    conflict,
  };
}
