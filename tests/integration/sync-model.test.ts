import { createHash, randomUUID } from 'node:crypto';
import { addCalendarDays, isOpenStatus, PRIORITIES } from '@constancia/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createTeamFixture } from '../../server/src/testing/fixtures';
import { createJpegFixture } from '../../server/src/testing/requests';
import { setUpServerSuite } from '../../server/src/testing/suite-server';
import { createApiClient } from '../../src/services/api/apiClient';
import { createHttpClient } from '../../src/services/api/httpClient';
import { visits } from '../../src/services/storage/schema';
import * as faults from '../../src/services/testing/faultProxy';
import { createIncidentInput } from '../../src/services/testing/fixtures';
import { waitUntil } from '../../src/services/testing/waitUntil';
import { signInUser, startSyncedPhone } from './testing/server-phone';

const SEED = Number(process.env.MODEL_SEED ?? 20270107);
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 25);
const ORDER_COUNT = 5;
const { server, queryRows } = setUpServerSuite({}, { time: null });
const photo = await createJpegFixture();

/** What must be true, whatever the network and the processes did. */
interface Model {
  confirmedVisits: { id: string; orderId: string; files: Map<string, Uint8Array> }[];
  /** The status of each order that only its first courier has touched. */
  statusByUncontestedOrderId: Map<string, string>;
}

async function startSystem() {
  const team = await createTeamFixture(server);
  const createUserClient = ({ token }) =>
    createApiClient(createHttpClient({ baseUrl: server.url, deviceId: 'd', token }));
  const orders = await Promise.all(Array.from({ length: ORDER_COUNT }, () => team.createOrder()));
  const couriers = await Promise.all(
    [team.courier, team.otherCourier].map(async (user) => ({
      id: user.id,
      api: createUserClient(user),
      phone: await startSyncedPhone(server, user.id),
    })),
  );
  return {
    orderIds: orders.map(({ id }) => id),
    couriers,
    supervisor: createUserClient(team.supervisor),
  };
}
type System = Awaited<ReturnType<typeof startSystem>>;

const argumentsArbitrary = fc.record({
  // The first courier starts with every order, and acts more often.
  courierIndex: fc.constantFrom(0, 0, 1),
  orderIndex: fc.nat(ORDER_COUNT - 1),
  variant: fc.nat(11),
});

interface CommandContext extends System {
  model: Model;
  courier: System['couriers'][number];
  phone: System['couriers'][number]['phone'];
  orderId: string;
  variant: number;
}

function defineCommand(name: string, runCommand: (context: CommandContext) => unknown) {
  return argumentsArbitrary.map(({ courierIndex, orderIndex, variant }) => ({
    check: () => true,
    toString: () => `${name}(courier=${courierIndex}, order=${orderIndex}, variant=${variant})`,
    async run(model: Model, system: System) {
      const courier = system.couriers[courierIndex];
      const { phone } = courier;
      const orderId = system.orderIds[orderIndex];
      if (phone.hasCrashed()) await phone.openSession();
      try {
        await runCommand({ ...system, model, courier, phone, orderId, variant });
      } catch (error) {
        if (!phone.hasCrashed()) throw error;
      }
      // The courier's own work never disappears from the screen, not even briefly.
      for (const [id, status] of model.statusByUncontestedOrderId) {
        expect(system.couriers[0].phone.getOrder(id).status).toBe(status);
      }
    },
  }));
}

/** `perform` runs only where the screen offers it, and returns the resulting status. */
function defineCourierAction(name: string, perform: (context: CommandContext) => Promise<string>) {
  return defineCommand(name, async (context) => {
    const { model, phone, orderId } = context;
    if (!['pending', 'en_route'].includes(phone.getOrder(orderId)?.status)) return;
    const status = await perform(context);
    const statuses = model.statusByUncontestedOrderId;
    if (statuses.has(orderId)) statuses.set(orderId, status);
  });
}

const decideVisit = (supervisor, visitId, isAccepted) =>
  supervisor.decideReview({
    id: randomUUID(),
    visitId,
    decision: isAccepted ? 'accepted' : 'rejected',
    comment: 'Checked',
  });

const deliverCommand = defineCourierAction('deliver', async (context) => {
  const { model, phone, orderId, variant } = context;
  const evidence = { photos: Array(variant % 3).fill(photo), isSigned: variant % 2 === 0 };
  model.confirmedVisits.push(await phone.deliverOrder(orderId, evidence));
  return 'delivered';
});

const COMMANDS = [
  deliverCommand,
  deliverCommand,
  defineCourierAction('startRoute', async ({ phone, orderId }) => {
    await phone.session.commands.startRoute(orderId);
    return 'en_route';
  }),
  defineCourierAction('reportIncident', async ({ model, phone, orderId, variant }) => {
    const rescheduledTo = addCalendarDays(phone.session.stores.businessDate.getState(), 2);
    const outcome = variant % 2 ? ({ outcome: 'rescheduled', rescheduledTo } as const) : {};
    const incident = createIncidentInput(phone.getOrder(orderId), outcome);
    await phone.session.commands.reportIncident(incident);
    model.confirmedVisits.push({ id: incident.id, orderId, files: new Map() });
    return incident.outcome;
  }),
  defineCommand('reassign', async ({ model, supervisor, couriers, orderId }) => {
    model.statusByUncontestedOrderId.delete(orderId);
    const order = await supervisor.getOrder(orderId);
    const courierId = couriers.find(({ id }) => id !== order.courierId).id;
    await supervisor.assignOrder(orderId, { id: randomUUID(), courierId }).catch((error) => {
      expect(error.code).toBe('invalid_transition');
    });
  }),
  defineCommand('reopen', async ({ model, supervisor, orderId }) => {
    const { status, version, updatedAt: occurredAt } = await supervisor.getOrder(orderId);
    if (isOpenStatus(status)) return;
    model.statusByUncontestedOrderId.delete(orderId);
    const request = { id: randomUUID(), status: 'pending', version, occurredAt } as const;
    await supervisor.changeStatus(orderId, request);
  }),
  defineCommand('changePriority', ({ supervisor, orderId, variant }) =>
    supervisor
      .changePriority(orderId, { id: randomUUID(), priority: PRIORITIES[variant % 3] })
      .catch((error) => expect(error.code).toBe('invalid_transition')),
  ),
  defineCommand('decideReview', async ({ supervisor, variant }) => {
    const [item] = (await supervisor.listReviews()).items;
    if (item) await decideVisit(supervisor, item.visit.id, variant % 2 === 0);
  }),
  defineCommand('setNetworkFault', ({ phone, variant }) => {
    const { dropRequest, dropResponse, duplicateRequest, forwardUnchanged } = faults;
    const fault = [dropRequest, dropResponse, duplicateRequest, forwardUnchanged][variant % 4];
    let requestCount = 0;
    // Every request, every second one or every third one.
    phone.network.interceptor = (request, forwardRequest) =>
      requestCount++ % ((variant % 3) + 1) ? forwardRequest() : fault(request, forwardRequest);
  }),
  defineCommand('toggleConnection', ({ phone }) => phone.setOnline(phone.network.isOffline)),
  defineCommand('syncNow', ({ phone }) => phone.session.sync.syncNow()),
  defineCommand('restart', ({ phone }) => phone.openSession()),
  defineCommand('scheduleCrash', ({ phone, variant }) => phone.scheduleCrash(variant)),
  defineCommand('receive401', async ({ phone, courier }) => {
    phone.network.interceptor = faults.respondWithProblem('unauthenticated');
    await phone.session.sync.syncNow();
    phone.network.interceptor = faults.forwardUnchanged;
    await phone.openSession(await signInUser(server, courier.id));
  }),
];

async function settleSystem({ couriers, supervisor }: System) {
  for (const { phone } of couriers) {
    phone.network.interceptor = faults.forwardUnchanged;
    phone.setOnline(true);
    await phone.openSession();
    await phone.waitUntilUploaded();
  }
  for (const [index, { visit }] of (await supervisor.listReviews()).items.entries()) {
    await decideVisit(supervisor, visit.id, index % 2 === 0);
  }
  for (const { phone } of couriers) {
    await phone.session.sync.syncNow();
    await waitUntil(() => phone.getStatus().heldCount === 0, 5000);
  }
}

const sortById = (rows) => rows.toSorted((left, right) => (left.id < right.id ? -1 : 1));

async function verifyServer(model: Model, { orderIds, supervisor }: System) {
  const storedVisits = await queryRows(
    `select id,
       (select count(*)::int from audit_entries
         where entity_id = visits.id and action like '%.recorded') as "auditCount",
       (select coalesce(json_object_agg(path, sha256), '{}') from evidence_files
         where visit_id = visits.id) as checksums
     from visits where order_id = any($1)`,
    [orderIds],
  );
  const expectedVisits = model.confirmedVisits.map(({ id, files }) => ({
    id,
    auditCount: 1,
    checksums: Object.fromEntries(
      [...files].map(([path, bytes]) => [path, createHash('sha256').update(bytes).digest('hex')]),
    ),
  }));
  expect(sortById(storedVisits)).toEqual(sortById(expectedVisits));
  for (const [orderId, status] of model.statusByUncontestedOrderId) {
    const order = await supervisor.getOrder(orderId);
    expect(order.status).toBe(status);
    expect(order.visits.flatMap((visit) => visit.reviewReasons)).not.toContain('order_conflict');
  }
}

async function verifyPhones({ couriers }: System) {
  for (const { phone, api } of couriers) {
    const phoneOrders = phone
      .listOrders()
      .map(({ searchText, statusChangedAtMs, isUnsent, ...order }) => order);
    expect(sortById(phoneOrders)).toEqual(sortById((await api.listOrderChanges()).items));
    const phoneRows = await phone.session.data.database.read((db) => db.select().from(visits));
    expect(sortById(phoneRows.map(({ entry }) => entry.visit))).toEqual(
      sortById((await api.listHistory()).items.map(({ visit }) => visit)),
    );
  }
}

it(
  'stores every confirmed record exactly once, and the phones end equal to the server',
  { timeout: RUN_COUNT * 10_000 },
  async () => {
    const commandsArbitrary = fc.commands(COMMANDS, { maxCommands: 60, size: 'max' });
    const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
      const system = await startSystem();
      const model: Model = {
        confirmedVisits: [],
        statusByUncontestedOrderId: new Map(system.orderIds.map((id) => [id, 'pending'])),
      };
      try {
        await fc.asyncModelRun(() => ({ model, real: system }), commands);
        await settleSystem(system);
        await verifyServer(model, system);
        await verifyPhones(system);
      } finally {
        await Promise.all(system.couriers.map(({ phone }) => phone.stop()));
      }
    });
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
  },
);
