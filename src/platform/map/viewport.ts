import type { MapBounds } from '@constancia/domain';
import type { MapViewport } from '../views';

const TILE_SIZE = 256;

/** Returns the viewport of a map that shows `bounds` across `width` points. */
export function createViewport(bounds: MapBounds, width: number): MapViewport {
  return { bounds, zoom: Math.log2((360 * width) / (TILE_SIZE * (bounds.east - bounds.west))) };
}
