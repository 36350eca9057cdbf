import type { Profile } from '@constancia/domain';
import { eq, inArray } from 'drizzle-orm';
import type { Config } from '../config';
import { getFirstRow, type QueryExecutor } from '../database/client';
import { readDatabasePosition } from '../database/epoch';
import { users, zones } from '../database/schema/organization';

export async function readProfile(
  executor: QueryExecutor,
  config: Config,
  userId: string,
  { includeZones = true } = {},
): Promise<Profile> {
  const { id, name, role, zoneIds, language, dailyGoal, biometricEnabled, readOnly } = users;
  const user = getFirstRow(
    await executor
      .select({
        id,
        name,
        role,
        zoneIds,
        language,
        dailyGoal,
        biometricEnabled,
        readOnly,
        contractorId: users.contractorId,
      })
      .from(users)
      .where(eq(users.id, userId)),
  );
  const { polygon, geometry, contractorId } = zones;
  return {
    ...user,
    zones: await executor
      .select({ id: zones.id, name: zones.name, polygon, geometry, contractorId })
      .from(zones)
      .where(inArray(zones.id, includeZones ? user.zoneIds : []))
      .orderBy(zones.name, zones.id),
    businessTimeZone: config.BUSINESS_TIME_ZONE,
    databaseEpoch: (await readDatabasePosition(executor)).epoch,
    minAppVersion: config.MIN_APP_VERSION ?? null,
    offlineUnlockHours: config.OFFLINE_UNLOCK_HOURS,
  };
}
