import type { Zone } from '@constancia/domain';
import type { RouteArea } from './route-addresses';
import { convertToCoordinates } from './street-grid';

function createZone(
  id: string,
  name: string,
  contractorId: string,
  corners: [column: number, row: number][],
): Zone {
  const polygon = corners.map(([column, row]): [number, number] => {
    const { lat, lng } = convertToCoordinates({ column, row });
    return [lat, lng];
  });
  return { id, name, polygon, contractorId };
}

// prettier-ignore
export const ZONES = {
  lince: createZone('lince', 'Lince', 'reparto-andino',
    [[9.5, 2.5], [12.5, -0.5], [21.5, -0.5], [21.5, 10.5], [9.5, 10.5]]),
  jesusMaria: createZone('jesus-maria', 'Jesús María', 'reparto-andino',
    [[9.5, 10.5], [21.5, 10.5], [21.5, 20.5], [17.5, 23.5], [9.5, 23.5]]),
  puebloLibre: createZone('pueblo-libre', 'Pueblo Libre', 'mensajeria-sur',
    [[0.5, 9.5], [3.5, 6.5], [9.5, 6.5], [9.5, 21.5], [0.5, 21.5]]),
};

export interface SeedCourier {
  id: string;
  name: string;
  zone: Zone;
  /** Further zones whose orders a supervisor may assign to the courier. */
  backupZones: Zone[];
  /** Today's streets. Earlier days start up to `MAX_ROW_SHIFT` rows further north. */
  area: RouteArea;
  dailyGoal: number;
  todayStopCount: number;
  /** The share of today's route that is done once the shift has run for long enough. */
  todayProgress: number;
  unattendedAllowed?: boolean;
}

export const MAX_ROW_SHIFT = 4;

// prettier-ignore
export const COURIERS = {
  ana: {
    id: 'ana', name: 'Ana Quispe', zone: ZONES.lince, backupZones: [ZONES.jesusMaria],
    area: { firstColumn: 16, lastColumn: 21, firstRow: 4, rowCount: 3 },
    dailyGoal: 36, todayStopCount: 42, todayProgress: 0.45,
  },
  carla: {
    id: 'carla', name: 'Carla Rojas', zone: ZONES.lince, backupZones: [],
    area: { firstColumn: 11, lastColumn: 15, firstRow: 2, rowCount: 4 },
    dailyGoal: 70, todayStopCount: 76, todayProgress: 1,
  },
  luis: {
    id: 'luis', name: 'Luis Mendoza', zone: ZONES.jesusMaria, backupZones: [ZONES.lince],
    area: { firstColumn: 16, lastColumn: 21, firstRow: 12, rowCount: 4 },
    dailyGoal: 80, todayStopCount: 96, todayProgress: 0.75,
  },
  mateo: {
    id: 'mateo', name: 'Mateo Flores', zone: ZONES.jesusMaria, backupZones: [],
    area: { firstColumn: 10, lastColumn: 15, firstRow: 12, rowCount: 8 },
    dailyGoal: 150, todayStopCount: 600, todayProgress: 0.4, unattendedAllowed: true,
  },
  diego: {
    id: 'diego', name: 'Diego Salazar', zone: ZONES.puebloLibre, backupZones: [],
    area: { firstColumn: 4, lastColumn: 9, firstRow: 7, rowCount: 3 },
    dailyGoal: 50, todayStopCount: 68, todayProgress: 0.35,
  },
  valeria: {
    id: 'valeria', name: 'Valeria Campos', zone: ZONES.puebloLibre, backupZones: [ZONES.jesusMaria],
    area: { firstColumn: 2, lastColumn: 7, firstRow: 15, rowCount: 3 },
    dailyGoal: 55, todayStopCount: 62, todayProgress: 0.7,
  },
} satisfies Record<string, SeedCourier>;

/** Left the company while holding open orders. */
// prettier-ignore
export const INACTIVE_COURIER: SeedCourier = {
  id: 'pedro', name: 'Pedro Cárdenas', zone: ZONES.puebloLibre, backupZones: [],
  area: { firstColumn: 2, lastColumn: 7, firstRow: 19, rowCount: 2 },
  dailyGoal: 30, todayStopCount: 28, todayProgress: 0,
};

export const SUPERVISORS = {
  sofia: { id: 'sofia', name: 'Sofía Vargas', zones: Object.values(ZONES) },
  ricardo: {
    id: 'ricardo',
    name: 'Ricardo Montoya',
    zones: [ZONES.puebloLibre],
    contractorId: ZONES.puebloLibre.contractorId,
  },
  teresa: { id: 'teresa', name: 'Teresa Linares', zones: Object.values(ZONES), readOnly: true },
};
