import type { ZoneArea } from '@constancia/domain';
import { eq } from 'drizzle-orm';
import { getFirstRow, type QueryExecutor } from '../database/client';
import { zones } from '../database/schema/organization';

/** With `changeXid=null` it bypasses the cache. */
export type ZoneAreaReader = (zoneId: string, changeXid: string | null) => Promise<ZoneArea>;

/** Reads a zone's area, which can have 50,000 points, once for each `changeXid` of its row. */
export function createZoneAreaReader(executor: QueryExecutor): ZoneAreaReader {
  const entryByZoneId = new Map<string, { changeXid: string; area: Promise<ZoneArea> }>();

  async function selectArea(zoneId: string): Promise<ZoneArea> {
    const { id, polygon, geometry } = zones;
    try {
      return getFirstRow(
        await executor.select({ polygon, geometry }).from(zones).where(eq(id, zoneId)),
      );
    } catch (error) {
      entryByZoneId.delete(zoneId);
      throw error;
    }
  }

  return (zoneId, changeXid) => {
    const entry = entryByZoneId.get(zoneId);
    if (entry?.changeXid === changeXid) return entry.area;
    const area = selectArea(zoneId);
    if (changeXid) entryByZoneId.set(zoneId, { changeXid, area });
    return area;
  };
}
