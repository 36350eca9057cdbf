import {
  computeBounds,
  getCoordinates,
  listPolygonPoints,
  METERS_PER_DEGREE_LATITUDE,
  type Coordinates,
  type Order,
} from '@constancia/domain';
import type { LocationAccess, LocationProvider } from '../../src/platform/location';
import { convertToCoordinates } from '../seed/street-grid';
import { courierRoute, findZone } from './courierRoute';
import {
  deviceSettings,
  onSettingChange,
  type DeviceSettings,
  type FixedPosition,
} from './deviceSettings';

const READING_INTERVAL_MS = 1000;
const GOOD_ACCURACY_M = 8;
const WEAK_ACCURACY_M = 120;
const DOOR_DISTANCE_M = 6;
const OUTSIDE_ZONE_DISTANCE_M = 500;
const DEPOT_POSITION = convertToCoordinates({ column: 15, row: 5 });

export function getLocationAccess({ location }: DeviceSettings): LocationAccess {
  const isRestricted =
    location === 'denied' ||
    location === 'approximate' ||
    location === 'services_disabled' ||
    location === 'play_services_missing';
  return isRestricted ? location : 'granted';
}

function moveNorth({ lat, lng }: Coordinates, distanceM: number): Coordinates {
  return { lat: lat + distanceM / METERS_PER_DEGREE_LATITUDE, lng };
}

function listZonePoints(order: Order | null): Coordinates[] {
  const zone = order && findZone(order.zoneId);
  return zone ? listPolygonPoints([zone]) : [DEPOT_POSITION];
}

/** For a customer without coordinates, the middle of the zone. */
function getDoorPosition(order: Order | null): Coordinates {
  const address = order && getCoordinates(order.customer);
  if (address) return moveNorth(address, DOOR_DISTANCE_M);
  const { south, west, north, east } = computeBounds(listZonePoints(order), 0);
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

function getOutsidePosition(order: Order | null): Coordinates {
  const northernCorner = listZonePoints(order).reduce((corner, point) =>
    point.lat > corner.lat ? point : corner,
  );
  return moveNorth(northernCorner, OUTSIDE_ZONE_DISTANCE_M);
}

function getPosition(): FixedPosition | null {
  const { location } = deviceSettings.getState();
  const { currentOrder } = courierRoute.getState();
  if (typeof location === 'object') return location;
  switch (location) {
    case 'at_address':
      return getDoorPosition(currentOrder);
    case 'outside_zone':
      return getOutsidePosition(currentOrder);
    case 'weak':
      return { ...moveNorth(getDoorPosition(currentOrder), 30), accuracyM: WEAK_ACCURACY_M };
    case 'mocked':
      return { ...getDoorPosition(currentOrder), mocked: true };
    default:
      return null;
  }
}

export const location: LocationProvider = {
  requestAccess: async () => getLocationAccess(deviceSettings.getState()),
  watchPosition(onReading, onError) {
    function emitReading(): void {
      const access = getLocationAccess(deviceSettings.getState());
      if (access !== 'granted') return onError(new Error(`Location unavailable: access=${access}`));
      const position = getPosition();
      if (!position) return;
      const { lat, lng, accuracyM = GOOD_ACCURACY_M, mocked = false } = position;
      onReading({ lat, lng, accuracyM, mocked, timestampMs: Date.now() });
    }

    const firstTimer = setTimeout(emitReading);
    const timer = setInterval(emitReading, READING_INTERVAL_MS);
    const unsubscribeFromSetting = onSettingChange('location', emitReading);
    const unsubscribeFromRoute = courierRoute.subscribe(emitReading);
    return () => {
      clearTimeout(firstTimer);
      clearInterval(timer);
      unsubscribeFromSetting();
      unsubscribeFromRoute();
    };
  },
};
