import {
  computeCustomerDistanceM,
  computeReviewReasons,
  evaluateDeliveryLocation,
  type Delivery,
  type DeliveryRequest,
  type Incident,
  type IncidentRequest,
  type Order,
  type Zone,
} from '@constancia/domain';

// A provisional visit is what the phone shows until the server's own evaluation replaces it.

const UNDECIDED_FIELDS = {
  outcomeState: 'applied',
  reviewComment: null,
  reviewedAt: null,
} as const;

export function buildProvisionalDelivery(
  request: DeliveryRequest,
  order: Order,
  zone: Zone | undefined,
  courierId: string,
): Delivery {
  const { version, locationMocked, locationCapturedAt = request.capturedAt, ...fields } = request;
  const location = zone && evaluateDeliveryLocation(request, zone.polygon, order.customer);
  const reviewReasons = location
    ? computeReviewReasons({
        ...fields,
        location,
        locationCapturedAt,
        highValue: order.highValue,
        hasConflict: false,
      })
    : [];
  return {
    kind: 'delivery',
    ...fields,
    ...UNDECIDED_FIELDS,
    courierId,
    locationCapturedAt,
    distanceM: computeCustomerDistanceM(request, order.customer),
    outOfZone: location?.outOfZone ?? false,
    reviewState: reviewReasons.length > 0 ? 'pending' : 'none',
    reviewReasons,
    integritySignals: [],
    orderVersion: version,
  };
}

export function buildProvisionalIncident(
  { version, ...fields }: IncidentRequest,
  order: Order,
  courierId: string,
): Incident {
  return {
    kind: 'incident',
    ...fields,
    ...UNDECIDED_FIELDS,
    courierId,
    distanceM: computeCustomerDistanceM(fields, order.customer),
    reviewState: 'pending',
    reviewReasons: [],
    orderVersion: version,
  };
}
