import {
  evaluateDeliveryLocation,
  getBusinessDate,
  getEffectiveStatus,
  HANDOVER_METHODS,
  hasSignatureInk,
  INCIDENT_REASONS,
  isOverdue,
  notificationContentSchema,
  ORDER_STATUSES,
  OUTCOME_STATES,
  PRIORITIES,
  REVIEW_REASONS,
  REVIEW_STATES,
  signatureSchema,
  STATUS_HISTORY_EVENTS,
  visitSchema,
} from '@constancia/domain';
import { beforeAll, describe, expect, it } from 'vitest';
import { serializeVisit } from '../../server/src/visits/serialize-visit';
import { BUSINESS_TIME_ZONE } from './business-time';
import { ZONES } from './organization';
import { createRandom } from './random';
import { buildSeedRows } from './seed-rows';
import { sampleSignature } from './signature-drawing';

const GROUP_DECISION_EVENTS = ['orders_reopened', 'orders_resolved_by_review', 'visits_rejected'];

const collectValues = (rows, key) => new Set(rows.flatMap((row) => row[key]));

describe.each([
  ['just after midnight on a Monday', '2027-01-04T00:00:05-05:00'],
  ['on a Sunday morning', '2027-03-14T09:30:00-05:00'],
  ['late on the last day of a year', '2027-12-31T23:59:00-05:00'],
])('the seed %s', (_title, time) => {
  const now = new Date(time);
  const today = getBusinessDate(now, BUSINESS_TIME_ZONE);
  let seed, orders, visits;

  beforeAll(() => {
    seed = buildSeedRows(now);
    orders = seed.orders.map((rows) => rows.order);
    visits = seed.orders.flatMap((rows) => rows.visits);
  });

  it('has every status, priority, notification and review case', () => {
    const pendingVisits = visits.filter((visit) => visit.reviewState === 'pending');
    const events = notificationContentSchema.options
      .map((option) => option.shape.event.value)
      .filter((event) => !GROUP_DECISION_EVENTS.includes(event));
    expect(collectValues(orders, 'status')).toEqual(new Set(ORDER_STATUSES));
    expect(collectValues(orders, 'priority')).toEqual(new Set(PRIORITIES));
    expect(
      collectValues(
        seed.orders.flatMap((rows) => rows.statusHistory),
        'event',
      ),
    ).toEqual(new Set(STATUS_HISTORY_EVENTS));
    expect(collectValues(visits, 'reviewState')).toEqual(new Set(REVIEW_STATES));
    expect(collectValues(visits, 'outcomeState')).toEqual(new Set(OUTCOME_STATES));
    expect(collectValues(visits, 'handoverMethod')).toEqual(new Set(HANDOVER_METHODS));
    expect(collectValues(pendingVisits, 'reviewReasons')).toEqual(new Set(REVIEW_REASONS));
    expect(collectValues(pendingVisits, 'reason')).toEqual(new Set([null, ...INCIDENT_REASONS]));
    expect(
      collectValues(
        seed.notifications.map((row) => row.content),
        'event',
      ),
    ).toEqual(new Set(events));
    expect(pendingVisits.some((visit) => visit.photoPaths.length === 3)).toBe(true);
    expect(orders.some((order) => isOverdue(order, today))).toBe(true);
    expect(
      orders.filter((order) => order.unattendedAllowed && order.dueDate === today),
    ).toHaveLength(600);
  });

  it('raises route signals only for the planned cases', () => {
    const countVisits = (reason) =>
      visits.filter((visit) => visit.reviewReasons.includes(reason)).length;
    expect(countVisits('speed_threshold_exceeded')).toBe(1);
    expect(countVisits('repeated_scan_location')).toBe(8);
  });

  it('gives each order a history that is in order, in the past and ends in its status', () => {
    const inconsistentOrders = seed.orders.filter(({ order, statusHistory, visits }) => {
      if (visits[0]?.reviewReasons.includes('predates_order')) return false;
      // An accepted visit keeps its own time, which precedes the move back to its courier.
      const entries = statusHistory.filter(({ event }) => event !== 'reassigned');
      const times = [...entries.map((entry) => entry.occurredAt), now.toISOString()];
      return (
        times.join() !== times.toSorted().join() ||
        statusHistory.at(-1).status !== getEffectiveStatus(order, today)
      );
    });
    expect(inconsistentOrders).toEqual([]);
  });

  it('has only valid visits, received and reviewed in the past', () => {
    const invalidVisits = visits.filter((visit) => {
      const latestTime = visit.reviewedAt ?? visit.receivedAt;
      return (
        latestTime < visit.receivedAt ||
        latestTime > now.toISOString() ||
        !visitSchema.safeParse(serializeVisit(visit)).success
      );
    });
    expect(invalidVisits).toEqual([]);
    expect(seed.notifications.filter((row) => row.receivedAt > now.toISOString())).toEqual([]);
  });

  it('puts each customer inside their zone', () => {
    const outsideCustomers = seed.orders.filter(({ customer }) => {
      const zone = Object.values(ZONES).find(({ id }) => id === customer.zoneId);
      return evaluateDeliveryLocation(customer, zone, customer).outOfZone;
    });
    expect(outsideCustomers).toEqual([]);
  });
});

it('builds the same rows for the same time', () => {
  const now = new Date('2027-06-15T12:00:00-05:00');
  expect(JSON.stringify(buildSeedRows(now)) === JSON.stringify(buildSeedRows(now))).toBe(true);
});

it('generates valid signatures', () => {
  const random = createRandom(1);
  for (let index = 0; index < 200; index++) {
    expect(hasSignatureInk(signatureSchema.parse(sampleSignature(random)).strokes)).toBe(true);
  }
});
