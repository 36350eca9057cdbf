import { METERS_PER_DEGREE_LATITUDE, type Coordinates } from '@constancia/domain';
import { getCyclicItem } from './cyclic-item';

/** A position in blocks from the grid's origin. Streets lie on the integers. */
export interface GridPoint {
  column: number;
  row: number;
}

export interface Street {
  name: string;
  isAvenue: boolean;
}

export const BLOCK_SIZE_M = 100;

// An invented, regular street plan over central Lima. It repeats in every direction.
const ORIGIN: Coordinates = { lat: -12.0945, lng: -77.0515 };
const ROTATION_RADIANS = (14 * Math.PI) / 180;
const [SINE, COSINE] = [Math.sin(ROTATION_RADIANS), Math.cos(ROTATION_RADIANS)];
const BLOCKS_PER_DEGREE_LATITUDE = METERS_PER_DEGREE_LATITUDE / BLOCK_SIZE_M;
const BLOCKS_PER_DEGREE_LONGITUDE =
  BLOCKS_PER_DEGREE_LATITUDE * Math.cos((ORIGIN.lat * Math.PI) / 180);

// prettier-ignore
const STREET_NAMES: Record<keyof GridPoint, string[]> = {
  row: [
    'Calle Los Pinos', 'Jr. Soledad', 'Calle Las Dalias', 'Jr. Los Jazmines', 'Jr. Risso',
    'Av. Arequipa', 'Calle Los Mirtos', 'Jr. Manco Segundo', 'Calle Las Lilas', 'Jr. Pachacútec',
    'Calle Los Geranios', 'Av. Salaverry', 'Jr. Huiracocha', 'Calle Los Olivos', 'Jr. Huáscar',
    'Calle Las Begonias', 'Jr. Mayta Cápac', 'Av. San Felipe', 'Calle Los Cedros', 'Jr. Cahuide',
    'Calle Las Gardenias', 'Jr. Huamachuco', 'Calle Los Nogales', 'Av. Bolívar', 'Jr. Nazca',
  ],
  column: [
    'Jr. Paracas', 'Calle Los Sauces', 'Jr. Moquegua', 'Av. Sucre', 'Calle Las Acacias',
    'Jr. Amazonas', 'Calle Los Tulipanes', 'Jr. Ucayali', 'Calle Los Álamos', 'Av. Brasil',
    'Jr. Marañón', 'Calle Las Magnolias', 'Jr. Huallaga', 'Calle Los Robles', 'Jr. Mantaro',
    'Av. Petit Thouars', 'Calle Las Camelias', 'Jr. Urubamba', 'Calle Los Laureles', 'Jr. Chavín',
    'Calle Las Orquídeas', 'Av. Arenales', 'Jr. Caral', 'Calle Los Molles',
  ],
};

export function getStreet(axis: keyof GridPoint, index: number): Street {
  const name = getCyclicItem(STREET_NAMES[axis], index);
  return { name, isAvenue: name.startsWith('Av.') };
}

/** `block` is the block's corner with the lowest column and row. */
export function isParkBlock({ column, row }: GridPoint): boolean {
  return (column * column * 7 + row * row * 11 + column * row * 5 + column * 3) % 23 === 4;
}

export function convertToCoordinates({ column, row }: GridPoint): Coordinates {
  return {
    lat: ORIGIN.lat + (column * SINE + row * COSINE) / BLOCKS_PER_DEGREE_LATITUDE,
    lng: ORIGIN.lng + (column * COSINE - row * SINE) / BLOCKS_PER_DEGREE_LONGITUDE,
  };
}

export function convertToGridPoint({ lat, lng }: Coordinates): GridPoint {
  const north = (lat - ORIGIN.lat) * BLOCKS_PER_DEGREE_LATITUDE;
  const east = (lng - ORIGIN.lng) * BLOCKS_PER_DEGREE_LONGITUDE;
  return { column: east * COSINE + north * SINE, row: north * COSINE - east * SINE };
}
