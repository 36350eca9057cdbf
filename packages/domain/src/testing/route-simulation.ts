import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { DeviceSignalInput } from '../rules/device-signals';
import { METERS_PER_DEGREE_LATITUDE } from '../rules/geography';
import type { RouteDelivery } from '../rules/route-signals';

export type SimulatedDelivery = RouteDelivery & DeviceSignalInput;
/** Metres east and north of the origin. */
type Position = [x: number, y: number];

const ORIGIN = { lat: -12.085, lng: -77.035 };

export function convertToCoordinates([x, y]: Position) {
  return {
    lat: ORIGIN.lat + y / METERS_PER_DEGREE_LATITUDE,
    lng: ORIGIN.lng + x / METERS_PER_DEGREE_LATITUDE / Math.cos((ORIGIN.lat * Math.PI) / 180),
  };
}

/** One courier's day. Each action appends to `deliveries`, and returns the ones that it added. */
export function createRouteSimulation(seed: number) {
  const generator = mersenne(seed);
  const sampleNumber = (min: number, max: number) => min + uniformFloat64(generator) * (max - min);
  const sampleBoolean = (probability: number) => sampleNumber(0, 1) < probability;
  const sampleHeading = () => sampleNumber(0, 2 * Math.PI);
  /** The length of a two-dimensional normal error, given the radius that holds 68 % of them. */
  const sampleErrorM = (radiusM: number) =>
    (radiusM / 1.51) * Math.sqrt(-2 * Math.log(1 - sampleNumber(0, 1)));
  const movePosition = (
    [x, y]: Position,
    distanceM: number,
    heading = sampleHeading(),
  ): Position => [x + distanceM * Math.cos(heading), y + distanceM * Math.sin(heading)];

  const deliveries: SimulatedDelivery[] = [];
  const device = { clockOffsetSeconds: sampleNumber(-90, 90), isLocationMocked: false };
  let position: Position = [0, 0];
  let heading = sampleHeading();
  let timeSeconds = Date.parse('2027-01-07T13:00:00Z') / 1000;

  function scanReceipt(address: Position, typicalAccuracyM: number) {
    // 1 % of fixes come from a cell tower, and 2 % jump without reporting a worse accuracy.
    const accuracyM = sampleBoolean(0.01) ? sampleNumber(300, 1500) : typicalAccuracyM;
    const errorM = sampleBoolean(0.02) ? sampleNumber(80, 500) : sampleErrorM(accuracyM);
    // 3 % of addresses are geocoded wrongly, and 2 % not at all.
    const geocodingErrorM = sampleBoolean(0.03) ? sampleNumber(200, 3000) : sampleErrorM(20);
    const uploadDelaySeconds = sampleBoolean(0.3) ? sampleNumber(600, 259_200) : sampleNumber(0, 5);
    const readDeviceTime = (delaySeconds: number) =>
      new Date((timeSeconds + delaySeconds + device.clockOffsetSeconds) * 1000).toISOString();
    const delivery = {
      id: `d${deliveries.length}`,
      ...convertToCoordinates(movePosition(position, errorM)),
      accuracyM,
      customer: sampleBoolean(0.02)
        ? { lat: null, lng: null }
        : convertToCoordinates(movePosition(address, geocodingErrorM)),
      capturedAt: readDeviceTime(0),
      locationCapturedAt: readDeviceTime(sampleNumber(-2, 2)),
      deviceTime: readDeviceTime(uploadDelaySeconds),
      serverTime: new Date((timeSeconds + uploadDelaySeconds + sampleNumber(0, 30)) * 1000),
      locationMocked: device.isLocationMocked,
    };
    deliveries.push(delivery);
    return delivery;
  }

  function sampleNextDoor(door: Position, spacingM: number) {
    if (sampleBoolean(0.08)) heading += sampleBoolean(0.5) ? Math.PI / 2 : -Math.PI / 2;
    return movePosition(door, spacingM, heading);
  }

  return {
    deliveries,
    device,
    sampleNumber,
    sampleBoolean,
    walkStreet: (doorCount: number, maxStopSeconds: number) =>
      Array.from({ length: doorCount }, () => {
        const spacingM = sampleNumber(6, 30);
        position = sampleNextDoor(position, spacingM);
        timeSeconds += spacingM / sampleNumber(1, 1.8) + sampleNumber(1, maxStopSeconds);
        return scanReceipt(position, sampleNumber(4, 25));
      }),
    /** The flats lie within `radiusM` of where the courier scans. */
    visitBuilding: (flatCount: number, radiusM: number, maxStopSeconds: number) =>
      Array.from({ length: flatCount }, () => {
        timeSeconds += sampleNumber(0.5, maxStopSeconds);
        return scanReceipt(movePosition(position, sampleNumber(0, radiusM)), sampleNumber(15, 80));
      }),
    travelDistance(distanceM: number, durationSeconds: number) {
      position = movePosition(position, distanceM);
      timeSeconds += durationSeconds;
    },
    scanStreetWithoutWalking(doorCount: number) {
      let door = position;
      return Array.from({ length: doorCount }, () => {
        door = sampleNextDoor(door, sampleNumber(6, 30));
        timeSeconds += sampleNumber(2, 40);
        return scanReceipt(door, sampleNumber(4, 25));
      });
    },
  };
}
export type RouteSimulation = ReturnType<typeof createRouteSimulation>;

export function simulateValidRoute(route: RouteSimulation, legCount: number) {
  const { sampleNumber, sampleBoolean } = route;
  for (let legIndex = 0; legIndex < legCount; legIndex += 1) {
    const distanceM = sampleNumber(200, 6000);
    if (sampleBoolean(0.6))
      route.travelDistance(distanceM, distanceM / (sampleNumber(15, 70) / 3.6));
    const isContinuousScanning = sampleBoolean(0.5);
    route.walkStreet(sampleNumber(5, 60), isContinuousScanning ? 3 : 120);
    const hasDoorman = sampleBoolean(0.5);
    if (sampleBoolean(0.5))
      route.visitBuilding(sampleNumber(8, 60), sampleNumber(0, 80), hasDoorman ? 3 : 90);
  }
}
