import { addCalendarDays, INCIDENT_REASONS, type Coordinates } from '@constancia/domain';
import { formatTimestamp, getBusinessTimeMs, MINUTE_MS } from './business-time';
import { getCyclicItem } from './cyclic-item';
import { COURIERS, INACTIVE_COURIER, SUPERVISORS, type SeedCourier } from './organization';
import type { PlannedOrder, PlannedVisit } from './plan';
import { addGpsNoise, planIncident, REVIEW_HOUR, type PlanContext } from './plan-routes';
import { sampleRouteAddresses } from './route-addresses';
import { convertToCoordinates, convertToGridPoint } from './street-grid';

/** One block east of the zones of Ana and Luis. */
const OUTSIDE_COLUMN = 22.5;

export function moveOutsideZone(position: Coordinates): Coordinates {
  return convertToCoordinates({ ...convertToGridPoint(position), column: OUTSIDE_COLUMN });
}

function moveEast(position: Coordinates, blockCount: number): Coordinates {
  const { column, row } = convertToGridPoint(position);
  return convertToCoordinates({ column: column + blockCount, row });
}

/** Turns deliveries of the last working day, which is complete at any hour, into review cases. */
export function planReviewCases({ random, today, workingDates, orders }: PlanContext): void {
  const { ana, carla, diego, luis, mateo, valeria } = COURIERS;
  const date = getCyclicItem(workingDates, -2);
  const reviewTimeMs = getBusinessTimeMs(date, REVIEW_HOUR + 0.25);

  /** A negative `index` counts from the end of the route. */
  function getStop(
    courier: SeedCourier,
    index: number,
  ): { order: PlannedOrder; visit: PlannedVisit } {
    const route = orders.filter(
      (order) =>
        order.courierId === courier.id &&
        order.dueDate === date &&
        !order.visits[0]?.incident?.rescheduledTo,
    );
    const order = getCyclicItem(route, index);
    const visit = getCyclicItem(order.visits, 0);
    return { order, visit: Object.assign(visit, { incident: undefined, review: undefined }) };
  }

  const outOfZone = getStop(ana, 0).visit;
  outOfZone.position = moveOutsideZone(outOfZone.position);
  outOfZone.photoCount = 3;

  for (const [index, review] of [
    [12, undefined],
    [20, { decision: 'accepted', timeMs: reviewTimeMs, verifiesPosition: true }],
    [
      24,
      { decision: 'rejected', timeMs: reviewTimeMs, comment: 'El cliente dice que no lo recibió.' },
    ],
    [
      28,
      {
        decision: 'rejected',
        timeMs: reviewTimeMs,
        comment: 'La foto no corresponde al domicilio. Vuelve a entregarlo, por favor.',
        reopensOrder: true,
      },
    ],
  ] as const) {
    const { visit } = getStop(valeria, index);
    Object.assign(visit, { position: moveEast(visit.position, 2.2), photoCount: 1, review });
  }

  getStop(luis, 14).visit.fixDelayMs = 42_000;
  getStop(diego, 12).visit.isLocationMocked = true;
  getStop(luis, 30).visit.clockSkewMs = 21 * MINUTE_MS;

  const highValue = getStop(carla, 16);
  highValue.order.highValue = true;
  highValue.visit.isBiometricUnavailable = true;

  for (const [index, review] of [
    [24, undefined],
    [40, { decision: 'accepted', timeMs: reviewTimeMs }],
  ] as const) {
    const { order, visit } = getStop(carla, index);
    order.reassignment = {
      courierId: luis.id,
      timeMs: visit.timeMs - 10 * MINUTE_MS,
      userId: SUPERVISORS.sofia.id,
    };
    visit.review = review;
  }

  // The last scan is at the far end of the zone, seconds after the one before it.
  const distant = getStop(carla, -1);
  const distantArea = { firstColumn: 20, lastColumn: 21, firstRow: 0, rowCount: 1 };
  distant.order.customer = getCyclicItem(sampleRouteAddresses(random, distantArea, 1), 0);
  distant.visit.position = addGpsNoise(random, distant.order.customer);
  distant.visit.timeMs = getStop(carla, -2).visit.timeMs + 8000;

  // The last scans cover a whole street and are all made at one position.
  const street = sampleRouteAddresses(random, { ...diego.area, firstRow: 14, rowCount: 1 }, 40);
  const lastScanTimeMs = getStop(diego, -1).visit.timeMs;
  for (let index = 0; index < 8; index++) {
    const { order, visit } = getStop(diego, -1 - index);
    order.customer = getCyclicItem(street, index * 5);
    visit.position = addGpsNoise(random, getCyclicItem(street, 20));
    visit.timeMs = lastScanTimeMs - index * 25_000;
  }

  // The company's coordinates of a few customers are wrong.
  for (let index = 0; index < 7; index++) {
    const { order, visit } = getStop(mateo, 5 + index * 15);
    Object.assign(order.customer, moveEast(order.customer, 2.5));
    visit.photoCount = index % 2;
  }

  const captureDeadline = formatTimestamp(getBusinessTimeMs(date, 0));
  const weakProofs: Partial<PlannedVisit>[] = [
    { requestValues: { accuracyM: 480 } },
    { requestValues: { scannedValue: null, scanMethod: null }, photoCount: 1 },
    { requestValues: { confirmedAt: formatTimestamp(reviewTimeMs) } },
    { areFilesMissing: true, photoCount: 1 },
    { mistakeReportedAtMs: reviewTimeMs },
    { uploadValues: { uploadGrant: { isActiveCourier: false, captureDeadline } } },
    { uploadValues: { courierId: INACTIVE_COURIER.id }, requestValues: { isResent: true } },
  ];
  weakProofs.forEach((values, index) => Object.assign(getStop(luis, 34 + index * 3).visit, values));

  const incomplete = getStop(carla, 30);
  incomplete.order.requiredProof = ['receiver_document'];

  const backdated = getStop(carla, 34);
  backdated.order.assignedAtMs = backdated.visit.timeMs + 40 * MINUTE_MS;

  Object.assign(getStop(valeria, 38).visit, {
    incident: planIncident('address_not_found', today),
    review: {
      decision: 'rejected',
      timeMs: reviewTimeMs,
      comment: 'La dirección existe: es la puerta junto a la bodega.',
      reopensOrder: true,
    },
  });

  const secondVisit = getStop(valeria, 34);
  secondVisit.order.visits.unshift({
    ...secondVisit.visit,
    timeMs: secondVisit.visit.timeMs - MINUTE_MS,
    incident: planIncident('customer_absent', addCalendarDays(today, 1)),
  });

  INCIDENT_REASONS.forEach((reason, index) => {
    const { visit } = getStop(getCyclicItem([ana, luis, diego], index), 15 + index);
    visit.incident = planIncident(reason, addCalendarDays(today, 1));
  });
}
