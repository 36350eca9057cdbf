import { ORDER_RESULTS } from '@constancia/domain';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { createFeedReader } from '../../server/src/integration/testing/feed-reader';
import { setUpIntegrationSuite } from '../../server/src/integration/testing/integration-suite';
import { createTeamFixture, generateTestId } from '../../server/src/testing/fixtures';
import {
  createDeliveryRequest,
  createIncidentRequest,
  reassignOrder,
} from '../../server/src/testing/requests';

const CYCLE = '2027-01-P07';
const {
  server,
  team,
  api,
  putItems,
  createZoneItem,
  createCustomerItem,
  createOrderItem,
  readOrder,
} = setUpIntegrationSuite();

/** Returns the actions on one order. A visit uses the version that the phone downloaded at load. */
function createActions({ courier, otherCourier, supervisor }, item, loadedOrder) {
  const getNow = () => server.clock.now().toISOString();
  let visitId: string;
  async function postVisit(author, path: string, request) {
    visitId = request.id;
    expect((await author.api.post(path, request)).status).toBeOneOf([201, 409]);
  }
  const postDelivery = (values = {}, author = courier, order = loadedOrder) =>
    postVisit(
      author,
      '/deliveries',
      createDeliveryRequest(order, { capturedAt: getNow(), ...values }),
    );
  const logIncident = (values = {}) =>
    postVisit(
      courier,
      '/incidents',
      createIncidentRequest(loadedOrder, { createdAt: getNow(), ...values }),
    );
  const postDecision = (values) =>
    supervisor.api.post('/reviews', {
      id: generateTestId('r'),
      visitId,
      comment: 'Checked',
      ...values,
    });
  return {
    deliver: postDelivery,
    deliverFlagged: () => postDelivery({ locationMocked: true }),
    deliverAsSubstitute: async () => postDelivery({}, otherCourier, await readOrder(item)),
    refuse: logIncident,
    reschedule: () => logIncident({ outcome: 'rescheduled', rescheduledTo: '2027-01-09' }),
    move: () => reassignOrder(supervisor, item.id, otherCourier.id),
    accept: () => postDecision({ decision: 'accepted' }),
    reject: () => postDecision({ decision: 'rejected' }),
    rejectAndReopen: () => postDecision({ decision: 'rejected', reopen: true }),
    cancel: () => putItems('orders', [{ ...item, cancelled: true }]),
    restore: () => putItems('orders', [{ ...item, cancelled: false }]),
  };
}

/** `before` and `after` are relative to the change of the first zone's contractor. */
const SCENARIOS = [
  { before: ['deliver'], result: 'delivered_on_time' },
  { after: ['deliver'], result: 'delivered_on_time' },
  { before: ['deliver'], dueDate: '2027-01-06', result: 'delivered_late' },
  { before: ['deliver', 'cancel'], result: 'delivered_on_time' },
  { before: ['deliverFlagged'], result: 'in_review' },
  { before: ['deliverFlagged', 'accept'], result: 'delivered_on_time' },
  { before: ['deliverFlagged', 'reject'], result: 'proof_rejected' },
  { before: ['deliverFlagged', 'rejectAndReopen'], result: 'open' },
  {
    before: ['deliverFlagged', 'rejectAndReopen', 'move'],
    after: ['deliverAsSubstitute'],
    result: 'delivered_on_time',
    isSubstitute: true,
  },
  { before: ['move', 'deliver'], result: 'in_review' },
  { before: ['move', 'deliver', 'accept'], result: 'delivered_on_time' },
  { before: ['move', 'deliver', 'reject'], result: 'open', isSubstitute: true },
  {
    before: ['move', 'deliverAsSubstitute', 'deliver'],
    result: 'delivered_on_time',
    isSubstitute: true,
  },
  { before: ['refuse'], result: 'not_delivered' },
  { before: ['reschedule'], result: 'open' },
  { before: ['cancel'], result: 'cancelled' },
  { before: ['cancel', 'deliver'], result: 'cancelled' },
  { before: ['cancel', 'restore'], result: 'open' },
];

async function loadOrder(
  zoneTeam,
  scenario,
  customer = createCustomerItem({ zoneId: zoneTeam.zone.id }),
) {
  const item = createOrderItem(customer, {
    cycle: CYCLE,
    courierId: zoneTeam.courier.id,
    dueDate: scenario.dueDate ?? '2027-01-07',
  });
  await putItems('customers', [customer]);
  await putItems('orders', [item]);
  return {
    ...scenario,
    zoneTeam,
    customer,
    item,
    actions: createActions(zoneTeam, item, await readOrder(item)),
  };
}

async function runPhase(cases, phase: 'before' | 'after') {
  for (const { actions, [phase]: actionNames = [] } of cases) {
    for (const actionName of actionNames) await actions[actionName]();
  }
}

function countResults(rows) {
  const counts = ORDER_RESULTS.map((result) => [
    result,
    rows.filter((row) => row.result === result).length,
  ]);
  return { total: rows.length, ...Object.fromEntries(counts) };
}

/** What a billing system can tell from one order's events alone. */
function deriveFeedResult(events) {
  const { status } = events
    .filter(({ type }) => type === 'status_change')
    .map(({ data }) => data)
    .sort((left, right) => right.sequenceNumber - left.sequenceNumber)[0];
  const findDelivery = (result: string) =>
    events.find(({ type, data }) => type === 'delivery' && data.result === result)?.data;
  const counted = findDelivery('counted');
  if (status === 'cancelled') return 'cancelled';
  if (counted ? counted.reviewState === 'pending' : findDelivery('in_review')) return 'in_review';
  if (counted) return counted.onTime ? 'delivered_on_time' : 'delivered_late';
  return { delivered: 'proof_rejected', rejected: 'not_delivered' }[status] ?? 'open';
}

it('closes a cycle whose report, CSV and feed agree with an independent count', async () => {
  const cases = [];
  for (const zoneTeam of [team, await createTeamFixture(server)]) {
    for (const scenario of SCENARIOS) cases.push(await loadOrder(zoneTeam, scenario));
  }
  await runPhase(cases, 'before');
  for (const { zoneTeam, customer } of cases.filter(({ result }) => result === 'cancelled')) {
    cases.push(
      await loadOrder(zoneTeam, { after: ['deliver'], result: 'delivered_on_time' }, customer),
    );
  }
  server.setTime('2027-01-07T17:00:00Z');
  await putItems('zones', [createZoneItem({ contractorId: 'contractor_2' })]);
  server.setTime('2027-01-07T18:00:00Z');
  await runPhase(cases, 'after');

  const expectedRows = cases.map(({ item, zoneTeam, result, after, isSubstitute }) => ({
    orderId: item.id,
    result,
    zoneId: zoneTeam.zone.id,
    courierId: (isSubstitute ? zoneTeam.otherCourier : zoneTeam.courier).id,
    contractorId:
      zoneTeam === team && (after || result === 'open') ? 'contractor_2' : 'contractor_1',
  }));

  const { body: csv } = await api.get(`/reports/cycles/${CYCLE}/orders.csv`);
  const csvRows = Papa.parse(csv.toString(), { header: true, skipEmptyLines: true }).data;
  const sortByOrderId = (rows) =>
    rows.toSorted((left, right) => left.orderId.localeCompare(right.orderId));
  expect(sortByOrderId(csvRows)).toMatchObject(sortByOrderId(expectedRows));

  const { body: report } = await api.get(`/reports/cycles/${CYCLE}`);
  expect(report.totals).toEqual(countResults(expectedRows));
  for (const dimension of ['contractor', 'zone', 'courier']) {
    const getId = (row) => row[`${dimension}Id`];
    const expectedTotals = expectedRows
      .map(getId)
      .map((id) => [id, countResults(expectedRows.filter((row) => getId(row) === id))]);
    expect(new Map(report[`${dimension}s`].map(({ id, totals }) => [id, totals]))).toEqual(
      new Map(expectedTotals),
    );
  }

  const reader = createFeedReader(api);
  await reader.readAvailableEvents();
  for (const { orderId, result, courierId, contractorId } of expectedRows) {
    const events = reader.events.filter((event) => event.orderId === orderId);
    expect(deriveFeedResult(events)).toBe(result);
    if (!result.startsWith('delivered')) continue;
    expect(
      events.filter(({ type, data }) => type === 'delivery' && data.outcomeState === 'applied'),
    ).toMatchObject([{ data: { courierId, snapshot: { contractorId } } }]);
  }
});
