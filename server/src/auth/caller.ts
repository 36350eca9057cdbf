import type { Language, Role } from '@constancia/domain';
import { inArray, type Column, type SQL } from 'drizzle-orm';

export type CallerRole = Role | 'api_key';

export interface Caller {
  role: CallerRole;
  /** The user's id, or the API key's name. */
  id: string;
  name: string;
  /** Null for an API key, which reaches every zone. */
  zoneIds: string[] | null;
  /** The contractor that a supervisor leads. Null for an analyst and an API key. */
  contractorId: string | null;
  readOnly: boolean;
  /** Set only for an upload token. */
  uploadGrant?: { isActiveCourier: boolean; captureDeadline: string };
  language: Language;
  tokenHash: string;
  deviceId: string | null;
}

export function canSuperviseZone(caller: Caller, zoneId: string): boolean {
  return caller.role !== 'courier' && (caller.zoneIds?.includes(zoneId) ?? true);
}

/** Limits a query to the caller's zones, and within them to `requestedZoneIds` when given. */
export function buildZoneCondition(
  zoneColumn: Column,
  caller: Caller,
  requestedZoneIds?: string[],
): SQL | undefined {
  const zoneIds = requestedZoneIds?.filter((id) => canSuperviseZone(caller, id)) ?? caller.zoneIds;
  return zoneIds ? inArray(zoneColumn, zoneIds) : undefined;
}
