import type { Coordinates } from '../model/primitives';
import type { Delivery, IntegritySignal } from '../model/visit';
import { TARGET_ACCURACY_M } from './delivery-review';
import {
  computeBounds,
  computeDistanceM,
  getCoordinates,
  type OptionalCoordinates,
} from './geography';

export const ROUTE_SIGNAL_TYPES = ['speed_threshold_exceeded', 'repeated_scan_location'] as const;
export type RouteSignal = Extract<IntegritySignal, { type: (typeof ROUTE_SIGNAL_TYPES)[number] }>;

/** Door to door in a straight line, which a motorcycle in a city does not reach. */
export const MAX_ROUTE_SPEED_KMH = 90;
/** A reflected GPS signal can move a fix this far while it reports a good accuracy. */
const POSITION_OUTLIER_TOLERANCE_M = 300;
/** Reported accuracy is a 68 % radius; twice that radius holds about 99 % of fixes. */
const ACCURACY_MULTIPLIER = 2;

const SCAN_CLUSTER_RADIUS_M = 40;
const SCAN_CLUSTER_WINDOW_MS = 3_600_000;
/** Scans compared on each side, which keeps the work linear in the length of the route. */
const CLUSTER_NEIGHBOR_COUNT = 50;
const MIN_CLUSTER_SCAN_COUNT = 8;
/** Limit on the median distance of a cluster's addresses from their centre, before accuracy. */
const MAX_ADDRESS_DEVIATION_M = 50;

export interface RouteDelivery extends Pick<
  Delivery,
  'id' | 'locationCapturedAt' | 'lat' | 'lng' | 'accuracyM'
> {
  customer: OptionalCoordinates;
}

interface Scan extends Coordinates {
  id: string;
  timeMs: number;
  accuracyM: number;
  address: Coordinates | null;
}

function computeMedian(values: number[]): number {
  return Float64Array.from(values).sort()[(values.length - 1) >> 1] ?? 0;
}

function computeSpeedSignal(previous: Scan, current: Scan): RouteSignal | null {
  const distanceM = computeDistanceM(previous, current);
  const toleranceM =
    POSITION_OUTLIER_TOLERANCE_M +
    ACCURACY_MULTIPLIER * Math.hypot(previous.accuracyM, current.accuracyM);
  const elapsedSeconds = Math.max(1, Math.round((current.timeMs - previous.timeMs) / 1000));
  const computeSpeedKmh = (meters: number): number => (meters / elapsedSeconds) * 3.6;
  if (computeSpeedKmh(distanceM - toleranceM) <= MAX_ROUTE_SPEED_KMH) return null;
  return {
    type: 'speed_threshold_exceeded',
    speedKmh: Math.round(computeSpeedKmh(distanceM)),
    distanceM: Math.round(distanceM),
    elapsedSeconds,
  };
}

function listClusterScans(scans: Scan[], center: Scan): Scan[] {
  const { south, west, north, east } = computeBounds([center], SCAN_CLUSTER_RADIUS_M);
  return scans.filter(
    ({ timeMs, lat, lng }) =>
      Math.abs(timeMs - center.timeMs) <= SCAN_CLUSTER_WINDOW_MS &&
      Math.hypot((lat - center.lat) / (north - south), (lng - center.lng) / (east - west)) <= 0.5,
  );
}

/** Uses medians, so that a few wrongly geocoded flats do not flag a whole building. */
function computeClusterSignal(cluster: Scan[]): RouteSignal | null {
  const addresses = cluster.flatMap(({ address }) => address ?? []);
  if (addresses.length < MIN_CLUSTER_SCAN_COUNT) return null;
  const center = {
    lat: computeMedian(addresses.map(({ lat }) => lat)),
    lng: computeMedian(addresses.map(({ lng }) => lng)),
  };
  const listDistancesM = (origin: Coordinates): number[] =>
    addresses.map((address) => computeDistanceM(origin, address));
  const deviationsM = listDistancesM(center);
  const limitM = MAX_ADDRESS_DEVIATION_M + computeMedian(cluster.map((scan) => scan.accuracyM));
  if (computeMedian(deviationsM) <= limitM) return null;
  const outermostAddress = addresses[deviationsM.indexOf(Math.max(...deviationsM))] ?? center;
  return {
    type: 'repeated_scan_location',
    scanCount: cluster.length,
    addressSpreadM: Math.round(Math.max(...listDistancesM(outermostAddress))),
  };
}

function listClusterSignals(scans: Scan[]): (RouteSignal | null)[] {
  const results = scans.map((scan, index) => {
    const startIndex = Math.max(0, index - CLUSTER_NEIGHBOR_COUNT);
    const neighbors = scans.slice(startIndex, index + CLUSTER_NEIGHBOR_COUNT + 1);
    return { scan, signal: computeClusterSignal(listClusterScans(neighbors, scan)) };
  });
  return results.map(({ signal }, index) => {
    const [previous, next] = [results[index - 1], results[index + 1]];
    if (signal || !previous?.signal || !next?.signal) return signal;
    // A scan between two of the same cluster belongs to it, wherever its own fix strayed.
    return computeDistanceM(previous.scan, next.scan) <= SCAN_CLUSTER_RADIUS_M
      ? previous.signal
      : null;
  });
}

/** Returns the signals of each of one courier's deliveries, by id. Input order has no effect. */
export function computeRouteSignals(deliveries: RouteDelivery[]): Map<string, RouteSignal[]> {
  const scans = deliveries
    .map(({ id, lat, lng, locationCapturedAt, accuracyM, customer }) => ({
      id,
      lat,
      lng,
      timeMs: Date.parse(locationCapturedAt),
      accuracyM: accuracyM ?? TARGET_ACCURACY_M,
      address: getCoordinates(customer),
    }))
    .sort((left, right) => left.timeMs - right.timeMs || (left.id < right.id ? -1 : 1));
  const clusterSignals = listClusterSignals(scans);

  return new Map(
    scans.map((scan, index) => {
      const previous = scans[index - 1];
      const signals = [
        previous ? computeSpeedSignal(previous, scan) : null,
        clusterSignals[index] ?? null,
      ];
      return [scan.id, signals.filter((signal) => signal !== null)];
    }),
  );
}
