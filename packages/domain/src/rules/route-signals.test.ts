import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  convertToCoordinates,
  createRouteSimulation,
  simulateValidRoute,
  type RouteSimulation,
  type SimulatedDelivery,
} from '../testing/route-simulation';
import { computeDeviceSignals } from './device-signals';
import { computeRouteSignals } from './route-signals';

const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
const ROUTE_COUNT = 100;

function createDelivery(id: string, seconds: number, eastM: number, values = {}) {
  const position = convertToCoordinates([eastM, 0]);
  const locationCapturedAt = new Date(seconds * 1000).toISOString();
  return { id, locationCapturedAt, ...position, accuracyM: 10, customer: position, ...values };
}

function createColocatedScans(addressesEastM: number[], values = {}) {
  return addressesEastM.map((eastM, index) =>
    createDelivery(`d${index}`, index, 0, {
      customer: convertToCoordinates([eastM, 0]),
      ...values,
    }),
  );
}

const listSignals = (deliveries) => [...computeRouteSignals(deliveries).values()].flat();

describe('speed_threshold_exceeded', () => {
  it('flags the arrival, with the figures of the leg', () => {
    const signals = computeRouteSignals([createDelivery('b', 60, 3000), createDelivery('a', 0, 0)]);

    expect(Object.fromEntries(signals)).toEqual({
      a: [],
      b: [{ type: 'speed_threshold_exceeded', speedKmh: 180, distanceM: 3000, elapsedSeconds: 60 }],
    });
  });

  it('allows for the accuracy of both fixes', () => {
    const departure = createDelivery('a', 0, 0, { accuracyM: 450 });

    expect(listSignals([departure, createDelivery('b', 60, 3000, { accuracyM: 450 })])).toEqual([]);
  });

  it('reports a finite speed for simultaneous scans', () => {
    expect(listSignals([createDelivery('a', 0, 0), createDelivery('b', 0, 1000)])).toMatchObject([
      { speedKmh: 3600 },
    ]);
  });
});

describe('repeated_scan_location', () => {
  const streetAddresses = [0, 100, 200, 300, 400, 500, 600, 700];

  it('flags every scan of the spot, the one at its own address included', () => {
    expect(listSignals(createColocatedScans(streetAddresses))).toEqual(
      Array(8).fill({ type: 'repeated_scan_location', scanCount: 8, addressSpreadM: 700 }),
    );
  });

  it.each([
    ['fewer than eight scans', createColocatedScans(streetAddresses.slice(1))],
    ["one cell tower's position", createColocatedScans(streetAddresses, { accuracyM: 900 })],
    ['wrongly geocoded flats', createColocatedScans([0, 0, 0, 0, 0, 0, 900, -2000, 400])],
    ['a wrongly geocoded building', createColocatedScans(Array(30).fill(900))],
  ])('ignores %s', (_name, deliveries) => {
    expect(listSignals(deliveries)).toEqual([]);
  });
});

/** Each returns the fraudulent deliveries that it added to the route. */
const FRAUD_PATTERNS: Record<string, (route: RouteSimulation) => SimulatedDelivery[]> = {
  mock_location(route) {
    route.device.isLocationMocked = true;
    return route.walkStreet(20, 60);
  },
  clock_skew(route) {
    route.device.clockOffsetSeconds =
      route.sampleNumber(600, 86_400) * (route.sampleBoolean(0.8) ? -1 : 1);
    return route.walkStreet(20, 60);
  },
  speed_threshold_exceeded: (route) =>
    Array.from({ length: 10 }).flatMap(() => {
      route.travelDistance(route.sampleNumber(1000, 8000), route.sampleNumber(3, 45));
      return route.visitBuilding(1, 0, 3);
    }),
  repeated_scan_location: (route) => route.scanStreetWithoutWalking(route.sampleNumber(20, 100)),
};

/** Returns the share of the selected deliveries that have `signalType`, or else any signal. */
function measureFlaggedShare(
  selectDeliveries: (route: RouteSimulation) => SimulatedDelivery[],
  signalType?: string,
) {
  const flags = Array.from({ length: ROUTE_COUNT }).flatMap((_, index) => {
    const route = createRouteSimulation(FIRST_SEED + index);
    simulateValidRoute(route, signalType ? 1 : 5);
    const selectedDeliveries = selectDeliveries(route);
    const signalsById = computeRouteSignals(route.deliveries);
    return selectedDeliveries.map((delivery) =>
      [...computeDeviceSignals(delivery), ...signalsById.get(delivery.id)].some(
        ({ type }) => type === (signalType ?? type),
      ),
    );
  });
  const flaggedCount = flags.filter(Boolean).length;
  return {
    share: flaggedCount / flags.length,
    summary: `${flaggedCount} of ${flags.length} flagged`,
  };
}

describe('simulated routes', () => {
  it('flags under 1 % of valid deliveries', async ({ annotate }) => {
    const { share, summary } = measureFlaggedShare((route) => route.deliveries);

    await annotate(summary);
    expect(share).toBeLessThan(0.01);
  });

  it.for(Object.keys(FRAUD_PATTERNS))('flags over 95 percent of %s', async (type, { annotate }) => {
    const { share, summary } = measureFlaggedShare(FRAUD_PATTERNS[type], type);

    await annotate(summary);
    expect(share).toBeGreaterThan(0.95);
  });

  it('gives the same signals for any order of the deliveries', () => {
    const route = createRouteSimulation(FIRST_SEED);
    for (const addFraud of Object.values(FRAUD_PATTERNS)) addFraud(route);
    const deliveries = [
      ...route.deliveries,
      createDelivery('a', 0, 0),
      createDelivery('b', 0, 900),
    ];
    const expectedSignals = computeRouteSignals(deliveries);

    fc.assert(
      fc.property(fc.shuffledSubarray(deliveries, { minLength: deliveries.length }), (shuffled) => {
        expect(computeRouteSignals(shuffled)).toEqual(expectedSignals);
      }),
      { seed: FIRST_SEED, numRuns: 20 },
    );
  });
});
