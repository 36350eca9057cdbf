import type { Coordinates } from '@constancia/domain';
import { sampleBusinessName, samplePersonName } from './names';
import type { Random } from './random';
import { convertToCoordinates, getStreet, isParkBlock } from './street-grid';

const DOOR_OFFSET_BLOCKS = 0.16;
const APARTMENT_PROBABILITY = 0.09;
const BUSINESS_PROBABILITY = 0.08;

/** The courier walks each of `rowCount` streets between the two columns, in alternate directions. */
export interface RouteArea {
  firstColumn: number;
  lastColumn: number;
  firstRow: number;
  rowCount: number;
}

export interface RouteAddress extends Coordinates {
  name: string;
  address: string;
  premises: 'house' | 'apartment' | 'business';
}

/** `progress` is the share of the route that lies behind, from 0 up to but excluding 1. */
function sampleBuilding(
  random: Random,
  area: RouteArea,
  progress: number,
): Coordinates & { address: string } {
  const rowOffset = Math.floor(progress * area.rowCount);
  const distanceInBlocks =
    (progress * area.rowCount - rowOffset) * (area.lastColumn - area.firstColumn);
  const position =
    rowOffset % 2 === 0 ? area.firstColumn + distanceInBlocks : area.lastColumn - distanceInBlocks;
  const [row, column] = [area.firstRow + rowOffset, Math.floor(position)];
  const isNorthSide =
    !isParkBlock({ column, row }) &&
    (isParkBlock({ column, row: row - 1 }) || random.sampleBoolean(0.5));
  const streetNumber = 100 + 2 * Math.floor(position * 50) + (isNorthSide ? 0 : 1);
  return {
    address: `${getStreet('row', row).name} ${streetNumber}`,
    ...convertToCoordinates({
      // Keeps the door off the cross streets at both ends of the block.
      column: column + DOOR_OFFSET_BLOCKS + (position - column) * (1 - 2 * DOOR_OFFSET_BLOCKS),
      row: row + (isNorthSide ? DOOR_OFFSET_BLOCKS : -DOOR_OFFSET_BLOCKS),
    }),
  };
}

/** Returns `addressCount` invented customers in walking order. */
export function sampleRouteAddresses(
  random: Random,
  area: RouteArea,
  addressCount: number,
): RouteAddress[] {
  const addresses: RouteAddress[] = [];
  while (addresses.length < addressCount) {
    const building = sampleBuilding(
      random,
      area,
      (addresses.length + random.sampleNumber(0.1, 0.9)) / addressCount,
    );
    if (random.sampleBoolean(APARTMENT_PROBABILITY)) {
      const floorCount = random.sampleInteger(2, 5);
      for (let floor = 1; floor <= floorCount; floor++) {
        const address = `${building.address}, Dpto. ${floor}0${random.sampleInteger(1, 4)}`;
        addresses.push({
          ...building,
          address,
          name: samplePersonName(random),
          premises: 'apartment',
        });
      }
    } else if (random.sampleBoolean(BUSINESS_PROBABILITY)) {
      addresses.push({ ...building, name: sampleBusinessName(random), premises: 'business' });
    } else {
      addresses.push({ ...building, name: samplePersonName(random), premises: 'house' });
    }
  }
  return addresses.slice(0, addressCount);
}

/** The QR value is alphanumeric, so a ring scanner types it alike on every keyboard layout. */
export function sampleReceiptCodes(
  random: Random,
  serialNumber: number,
): { receiptNumber: string; qrValue: string } {
  const digits = String(serialNumber).padStart(7, '0');
  const suffix = Array.from({ length: 4 }, () => random.sampleItem([...'ACDEFHJKMNPQRTVW234679']));
  return { receiptNumber: `S001-${digits}`, qrValue: `GN${digits}${suffix.join('')}` };
}
