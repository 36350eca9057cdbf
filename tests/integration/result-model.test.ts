import { addCalendarDays } from '@constancia/domain';
import { parse } from 'csv-parse/sync';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readCertificateData } from '../../server/src/certificate/certificate-data';
import {
  listCustomerFields,
  listVisitFields,
} from '../../server/src/certificate/certificate-fields';
import { CERTIFICATE_TEXTS } from '../../server/src/certificate/certificate-text';
import { visits } from '../../server/src/database/schema/visits';
import { getToday } from '../../server/src/dependencies';
import {
  createApiKeyFixture,
  createTeamFixture,
  generateTestId,
} from '../../server/src/testing/fixtures';
import { decideReview, reassignOrder, reportMistake } from '../../server/src/testing/requests';
import { setUpServerSuite } from '../../server/src/testing/suite-server';
import { bindVisitActions } from '../../server/src/testing/visit-actions';
import { computeDayProgress } from '../../src/services/orders/dayProgress';
import { ReferenceOrder, type Outcome } from './testing/reference-order';
import { startSyncedPhone } from './testing/server-phone';

const SEED = Number(process.env.MODEL_SEED ?? 20270107);
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 6);
const ORDER_COUNT = 3;
const STEP_COUNT = 60;

// The phones use the system's clock. In this zone it is near noon, so a run cannot cross midnight.
const hoursAfterNoon = new Date().getUTCHours() - 12;
const TIME_ZONE = `Etc/GMT${hoursAfterNoon < 0 ? '' : '+'}${hoursAfterNoon}`;
const { server } = setUpServerSuite({ BUSINESS_TIME_ZONE: TIME_ZONE }, { time: null });

async function startSystem() {
  const team = await createTeamFixture(server);
  const today = getToday(server);
  const orders = await Promise.all(
    Array.from({ length: ORDER_COUNT }, async () => ({
      ...(await team.createOrder()),
      reference: new ReferenceOrder(team.courier.id),
    })),
  );
  const couriers = await Promise.all(
    [team.courier, team.otherCourier].map(async (user) => ({
      ...user,
      phone: await startSyncedPhone(server, user.id),
    })),
  );
  const { api: integrationApi } = await createApiKeyFixture(server);
  return { ...team, ...bindVisitActions(team), today, orders, couriers, integrationApi };
}
type System = Awaited<ReturnType<typeof startSystem>>;

interface Step extends System {
  order: System['orders'][number];
  courier: System['couriers'][number];
  variant: number;
}

function countExpectedResults({ orders }: System, courierId: string) {
  const references = orders.map(({ reference }) => reference);
  const ownVisits = references
    .flatMap((order) => order.visits)
    .filter((visit) => visit.courierId === courierId);
  const ownOrders = references.filter((order) => order.courierId === courierId);
  const countOutcome = (outcome: Outcome) =>
    ownVisits.filter((visit) => visit.isCounted && visit.outcome === outcome).length;
  return {
    visitCount: ownVisits.length,
    orderCount: ownOrders.length,
    rescheduledOrderCount: ownOrders.filter(({ status }) => status === 'rescheduled').length,
    uncountedOrderCount: ownOrders.filter(
      (order) => order.status === 'delivered' && !order.hasCountedDelivery(),
    ).length,
    outcomes: {
      delivered: countOutcome('delivered'),
      rejected: countOutcome('rejected'),
      rescheduled: countOutcome('rescheduled'),
    },
  };
}

async function verifyServerFigures(system: System, { id }: Step['courier']) {
  const { outcomes, orderCount, rescheduledOrderCount, uncountedOrderCount } = countExpectedResults(
    system,
    id,
  );
  const { delivered, rejected, rescheduled } = outcomes;
  const progress = { total: orderCount - rescheduledOrderCount, delivered };
  const report = await system.getBody(`/reports?courier=${id}`);
  expect(report).toMatchObject({ progress, deliveryCount: delivered, onTimeCount: delivered });
  expect(report.progress.proofInReview + report.rejectedProofCount).toBe(uncountedOrderCount);
  const incidentCount = report.incidentsByReason.reduce((total, { count }) => total + count, 0);
  expect(incidentCount).toBe(rejected + rescheduled);

  const outcomeCount = delivered + rejected + rescheduled;
  expect((await system.getBody('/team')).items.find((member) => member.id === id)).toMatchObject({
    progress,
    goalPercent: delivered * 5,
    efficiencyPercent: outcomeCount === 0 ? null : Math.round((delivered * 100) / outcomeCount),
  });
}

async function verifyPhoneFigures(system: System, { id, phone }: Step['courier']) {
  const { today } = system;
  const { outcomes, orderCount, visitCount } = countExpectedResults(system, id);
  const { delivered, rejected, rescheduled } = outcomes;
  const { sync, history } = phone.session;
  await sync.syncNow();
  await phone.waitUntilIdle();

  expect(computeDayProgress(phone.listOrders(), today, TIME_ZONE)).toMatchObject({
    total: orderCount,
    delivered,
  });
  expect((await history.listDailyOutcomes(today)).at(-1)).toMatchObject(outcomes);

  const filter = { range: { from: today, to: today }, search: '' };
  const day = { visitCount, deliveredCount: delivered, incidentCount: rejected + rescheduled };
  const { items } = await history.readListing(filter, STEP_COUNT);
  expect(items.slice(0, 1)).toMatchObject(visitCount > 0 ? [day] : []);

  const { content } = await history.createExport(filter, 'en');
  const rows = parse<{ Outcome: string }>(content, { columns: true, bom: true });
  expect(rows).toHaveLength(visitCount);
  expect(rows.filter((row) => row.Outcome === 'Delivered')).toHaveLength(delivered);
}

async function listCertificateFacts(zoneId: string) {
  const rows = await server.database
    .select()
    .from(visits)
    .where(eq(visits.zoneId, zoneId))
    .orderBy(visits.id);
  return Promise.all(
    rows.map(async (row) => {
      const data = await readCertificateData(server, row, 'en');
      return [
        data.snapshot,
        listCustomerFields(data, CERTIFICATE_TEXTS.en),
        listVisitFields(data, CERTIFICATE_TEXTS.en),
      ];
    }),
  );
}

async function recordVisit(step: Step, outcome: Outcome) {
  const { order, courier, variant, today } = step;
  if (!order.reference.assigneeIds.has(courier.id)) return;
  const [isStale, locationMocked] = [variant % 5 === 0, variant % 2 === 0];
  // The request takes its time from updatedAt, which differs for each visit of an order.
  const current = await step.readOrder(order);
  const version = current.version - Number(isStale);
  const rescheduledTo = outcome === 'rescheduled' ? addCalendarDays(today, 2) : null;
  const { id } = await (outcome === 'delivered'
    ? step.deliverOrder(current, { version, locationMocked }, courier)
    : step.reportIncident(current, { version, outcome, rescheduledTo }, courier));
  const review = outcome !== 'delivered' || locationMocked ? 'pending' : 'none';
  order.reference.recordVisit({ id, courierId: courier.id, outcome, review }, isStale);
}

async function decideVisit({ order: { reference }, supervisor, variant }: Step, decision: string) {
  const candidates = reference.visits.filter(
    ({ review }) => review !== 'none' && review !== decision,
  );
  const visit = candidates.reverse()[variant % candidates.length];
  if (!visit) return;
  const reopen = variant % 3 > 0;
  const replacedDecision = visit.review === 'pending' ? undefined : visit.review;
  const response = await decideReview(supervisor, visit.id, decision, 'Checked', {
    reopen,
    replacedDecision,
  });
  expect(response.status, response.body.detail).toBe(200);
  if (decision === 'accepted') reference.acceptVisit(visit);
  else reference.rejectVisit(visit, reopen);
}

const COMMANDS = {
  deliverOrder: (step: Step) => recordVisit(step, 'delivered'),
  reportIncident: (step: Step) => recordVisit(step, step.variant % 2 ? 'rejected' : 'rescheduled'),
  acceptVisit: (step: Step) => decideVisit(step, 'accepted'),
  rejectVisit: (step: Step) => decideVisit(step, 'rejected'),
  async reportMistake({ order: { reference }, courier }: Step) {
    const visit = reference.visits.findLast(
      ({ courierId, outcome }) => courierId === courier.id && outcome === 'delivered',
    );
    if (!visit) return;
    expect((await reportMistake(courier, visit.id)).status).toBe(200);
    reference.reportMistake(visit);
  },
  async reassignOrder({ order: { id, reference }, supervisor, courier }: Step) {
    const { status } = await reassignOrder(supervisor, id, courier.id);
    expect(status).toBe(reference.isOpen() ? 200 : 422);
    if (reference.isOpen()) reference.reassignOrder(courier.id);
  },
  async reopenOrder({ order, reopenOrder }: Step) {
    if (order.reference.status === 'pending') return;
    await reopenOrder(order);
    order.reference.reopenOrder();
  },
  async importChanges({ order, zone, courier, integrationApi }: Step) {
    const expectedFacts = await listCertificateFacts(zone.id);
    const name = generateTestId('n');
    const { id, qrValue, customerId, courierId, dueDate } = order;
    const itemByResource = {
      customers: { ...order.customer, name, address: `Av. ${name}` },
      orders: { id, qrValue, customerId, courierId, dueDate, receiptNumber: name },
      users: { id: courier.id, role: 'courier', name },
      zones: { id: zone.id, polygon: zone.polygon, name, contractorId: name },
    };
    for (const [resource, item] of Object.entries(itemByResource)) {
      const { status, body } = await integrationApi.put(`/integration/${resource}`, {
        items: [item],
      });
      expect(status, body.detail).toBe(200);
    }
    expect(await listCertificateFacts(zone.id)).toEqual(expectedFacts);
  },
  async verifyFigures(system: System) {
    for (const courier of system.couriers) {
      await verifyServerFigures(system, courier);
      await verifyPhoneFigures(system, courier);
    }
  },
};

const stepArbitrary = fc.record({
  commandName: fc.constantFrom('deliverOrder', 'acceptVisit', ...Object.keys(COMMANDS)),
  orderIndex: fc.nat(ORDER_COUNT - 1),
  courierIndex: fc.nat(1),
  variant: fc.nat(29),
});

it(
  'shows the reference count on every screen, report and export, and no import changes a certificate',
  { timeout: RUN_COUNT * 30_000 },
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, {
      minLength: STEP_COUNT,
      maxLength: STEP_COUNT,
    });
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const system = await startSystem();
      try {
        for (const { commandName, orderIndex, courierIndex, variant } of steps) {
          const [order, courier] = [system.orders[orderIndex], system.couriers[courierIndex]];
          await COMMANDS[commandName]({ ...system, order, courier, variant });
          const { status, courierId } = order.reference;
          expect(await system.readOrder(order), commandName).toMatchObject({ status, courierId });
        }
        await COMMANDS.verifyFigures(system);
      } finally {
        await Promise.all(system.couriers.map(({ phone }) => phone.stop()));
      }
    });
    await fc.assert(property, {
      seed: SEED,
      numRuns: RUN_COUNT,
      unbiased: true,
      endOnFailure: true,
    });
  },
);
