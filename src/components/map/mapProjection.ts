import { METERS_PER_DEGREE_LATITUDE } from '@constancia/domain';
import type { Coordinates, MapBounds } from '@constancia/domain';

const MIN_METERS_PER_PIXEL = 0.25;
const MAX_METERS_PER_PIXEL = 10_000;

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface MapSize {
  width: number;
  height: number;
}

export interface MapCamera {
  center: Coordinates;
  metersPerPixel: number;
}

/** An equirectangular projection, whose distortion is negligible at the scale of a city. */
export interface MapProjection extends MapSize, MapCamera {
  /** The visible region. */
  bounds: MapBounds;
  projectPoint: (coordinates: Coordinates) => ScreenPoint;
}

const clampValue = (value: number, minimum: number, maximum: number): number =>
  Math.min(maximum, Math.max(minimum, value));

const clampResolution = (metersPerPixel: number): number =>
  clampValue(metersPerPixel, MIN_METERS_PER_PIXEL, MAX_METERS_PER_PIXEL);

function getDegreesPerPixel({ center, metersPerPixel }: MapCamera): Coordinates {
  const lat = metersPerPixel / METERS_PER_DEGREE_LATITUDE;
  return { lat, lng: lat / Math.cos((center.lat * Math.PI) / 180) };
}

export function getBoundsCenter({ south, west, north, east }: MapBounds): Coordinates {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function fitCamera(bounds: MapBounds, size: MapSize): MapCamera {
  const { south, west, north, east } = bounds;
  const center = getBoundsCenter(bounds);
  const degreesPerMeter = getDegreesPerPixel({ center, metersPerPixel: 1 });
  const metersPerPixel = Math.max(
    (east - west) / degreesPerMeter.lng / size.width,
    (north - south) / degreesPerMeter.lat / size.height,
  );
  return { center, metersPerPixel: clampResolution(metersPerPixel) };
}

/** Moves the map's content by `offset` pixels. */
export function panCamera(camera: MapCamera, offset: ScreenPoint): MapCamera {
  const degreesPerPixel = getDegreesPerPixel(camera);
  const lat = clampValue(camera.center.lat + offset.y * degreesPerPixel.lat, -85, 85);
  const lng = clampValue(camera.center.lng - offset.x * degreesPerPixel.lng, -180, 180);
  return { center: { lat, lng }, metersPerPixel: camera.metersPerPixel };
}

/** Magnifies by `factor`. The point at `focalOffset` pixels from the centre stays in position. */
export function zoomCamera(
  camera: MapCamera,
  factor: number,
  focalOffset: ScreenPoint = { x: 0, y: 0 },
): MapCamera {
  const metersPerPixel = clampResolution(camera.metersPerPixel / factor);
  const offsetRatio = 1 - camera.metersPerPixel / metersPerPixel;
  return panCamera(
    { center: camera.center, metersPerPixel },
    { x: focalOffset.x * offsetRatio, y: focalOffset.y * offsetRatio },
  );
}

export function createProjection(camera: MapCamera, { width, height }: MapSize): MapProjection {
  const { center, metersPerPixel } = camera;
  const degreesPerPixel = getDegreesPerPixel(camera);
  const halfLatitudeSpan = (height / 2) * degreesPerPixel.lat;
  const halfLongitudeSpan = (width / 2) * degreesPerPixel.lng;
  return {
    width,
    height,
    center,
    metersPerPixel,
    bounds: {
      south: Math.max(-90, center.lat - halfLatitudeSpan),
      west: Math.max(-180, center.lng - halfLongitudeSpan),
      north: Math.min(90, center.lat + halfLatitudeSpan),
      east: Math.min(180, center.lng + halfLongitudeSpan),
    },
    projectPoint: ({ lat, lng }) => ({
      x: width / 2 + (lng - center.lng) / degreesPerPixel.lng,
      y: height / 2 - (lat - center.lat) / degreesPerPixel.lat,
    }),
  };
}

/** Returns the longest length of 1, 2 or 5 times a power of ten that fits in `maxWidth` pixels. */
export function computeScaleBarLengthM(metersPerPixel: number, maxWidth: number): number {
  const maxLengthM = metersPerPixel * maxWidth;
  const magnitude = 10 ** Math.floor(Math.log10(maxLengthM));
  return ([5, 2].find((step) => step * magnitude <= maxLengthM) ?? 1) * magnitude;
}
