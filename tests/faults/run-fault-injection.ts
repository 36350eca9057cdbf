// Usage: npm run test:faults -- [--short] [--seed N]
import { randomInt } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { createRandom } from '../../dev/seed/random';
import { migrateDatabase } from '../../server/src/database/migrate';
import {
  createOrderFixture,
  createUserFixture,
  createZoneFixture,
} from '../../server/src/testing/fixtures';
import { createJpegFixture } from '../../server/src/testing/requests';
import { startTestCluster } from '../../server/src/testing/test-cluster';
import { startTestServer, type TestServer } from '../../server/src/testing/test-server';
import { startApiCluster } from './api-cluster';
import { createFaultCounts } from './fault-counts';
import { injectServerFaults, reassignOrders, rollBackDatabase } from './server-faults';
import { startSharedPhone, type SharedPhone, type Simulation } from './shared-phone';
import { verifyResults, type Violations } from './verify-results';

const FULL_SIZE = { phoneCount: 50, deliveriesPerPhone: 200 };
const SHORT_SIZE = { phoneCount: 5, deliveriesPerPhone: 120 };
// Reassignments, and an uneven split between a phone's two couriers, use these up.
const SPARE_ORDER_COUNT = 30;
const RUN_TIMEOUT_MS = 30 * 60_000;
const MAX_PRINTED_VIOLATION_COUNT = 5;

const cleanups: (() => Promise<unknown>)[] = [];
const abortController = new AbortController();

async function seedCourier(server: TestServer, zoneId: string, orderCount: number) {
  const { id: courierId } = await createUserFixture(server, 'courier', { zoneIds: [zoneId] });
  for (let index = 0; index < orderCount; index += 1) {
    await createOrderFixture(server, { zoneId, courierId });
  }
  return courierId;
}

async function runSimulation(size: typeof FULL_SIZE, seed: number): Promise<Violations> {
  const { phoneCount, deliveriesPerPhone } = size;
  const { signal } = abortController;
  setMaxListeners(2 * phoneCount + 1, signal);
  const faultCounts = createFaultCounts();
  const postgres = await startTestCluster();
  cleanups.push(postgres.stop);
  await migrateDatabase(postgres.url);
  // It seeds, reassigns and verifies. No phone talks to it, and only the rollback affects it.
  const controlServer = await startTestServer({ DATABASE_URL: postgres.url, LOG_LEVEL: 'silent' });
  cleanups.push(controlServer.stop);
  const cluster = await startApiCluster(controlServer, faultCounts);
  cleanups.push(cluster.stop);
  const photo = await createJpegFixture();
  const simulation: Simulation = {
    controlServer,
    cluster,
    faultCounts,
    photo,
    signal,
    confirmedDeliveries: [],
    startedOrderIds: new Set(),
  };

  const zone = await createZoneFixture(controlServer);
  const supervisor = await createUserFixture(controlServer, 'supervisor', { zoneIds: [zone.id] });
  const orderCount = deliveriesPerPhone / 2 + SPARE_ORDER_COUNT;
  const courierPairs = await Promise.all(
    Array.from({ length: phoneCount }, () =>
      Promise.all([1, 2].map(() => seedCourier(controlServer, zone.id, orderCount))),
    ),
  );
  const phones: SharedPhone[] = [];
  for (const [index, courierIds] of courierPairs.entries()) {
    const phone = await startSharedPhone(simulation, courierIds, createRandom(seed + index + 1));
    cleanups.push(phone.stop);
    phones.push(phone);
  }

  const deliveryCount = phoneCount * deliveriesPerPhone;
  const isRunning = () => !signal.aborted && simulation.confirmedDeliveries.length < deliveryCount;
  const random = createRandom(seed);
  const serverFaults = injectServerFaults(simulation, random, isRunning);
  const rollback = rollBackDatabase(simulation, postgres, deliveryCount);
  // A process that is restarting when the run aborts must be up before it can be stopped.
  cleanups.push(() => Promise.allSettled([serverFaults, rollback]));
  const [reassignedOrderIds] = await Promise.all([
    reassignOrders(simulation, supervisor, phones, random, isRunning),
    serverFaults,
    rollback,
    ...phones.map((phone) => phone.deliverOrders(deliveriesPerPhone)),
  ]);
  const finalStates = await Promise.all(phones.map((phone) => phone.collectFinalStates()));
  await cluster.stop();

  const contestedOrderIds = new Set([...reassignedOrderIds, ...(await rollback)]);
  const violations = await verifyResults(simulation, finalStates.flat(), contestedOrderIds);
  console.table({ confirmedDeliveries: simulation.confirmedDeliveries.length, ...faultCounts });
  return violations;
}

function printResults(violations: Violations): number {
  const entries = Object.entries(violations);
  for (const [requirement, cases] of entries) {
    const examples = cases.slice(0, MAX_PRINTED_VIOLATION_COUNT).join(', ');
    console.log(
      cases.length
        ? `FAIL ${requirement}: count=${cases.length}, ${examples}`
        : `ok   ${requirement}`,
    );
  }
  const failedCount = entries.filter(([, cases]) => cases.length > 0).length;
  console.log(`${entries.length - failedCount} passed, ${failedCount} failed`);
  return failedCount;
}

async function runCommand(): Promise<void> {
  const { values } = parseArgs({
    options: { short: { type: 'boolean' }, seed: { type: 'string' } },
  });
  const seed = Number(values.seed ?? randomInt(2 ** 31));
  if (!z.uint32().safeParse(seed).success) {
    throw new Error(`Expected an unsigned 32-bit integer, received --seed=${values.seed}`);
  }
  const size = values.short ? SHORT_SIZE : FULL_SIZE;
  console.log(
    `Fault injection: seed=${seed}, phoneCount=${size.phoneCount}, deliveriesPerPhone=${size.deliveriesPerPhone}`,
  );

  const abortRun = (reason: string) => abortController.abort(new Error(reason));
  process.once('SIGINT', abortRun).once('SIGTERM', abortRun);
  setTimeout(abortRun, RUN_TIMEOUT_MS, `The run exceeded timeoutMs=${RUN_TIMEOUT_MS}`).unref();
  try {
    if (printResults(await runSimulation(size, seed)) > 0) process.exitCode = 1;
  } finally {
    abortRun('The run has ended');
    for (const cleanup of cleanups.reverse()) await cleanup();
  }
}

runCommand().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
