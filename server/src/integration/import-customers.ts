import {
  createCoordinateCheck,
  getCoordinates,
  type CustomerItem,
  type LocationBatchResult,
} from '@constancia/domain';
import { buildAnyCondition } from '../database/expressions';
import { customers, zones } from '../database/schema/organization';
import { changeCustomers } from '../orders/customer-orders';
import { clearVerifiedPositions, type CustomerRecord } from '../reviews/verified-positions';
import { checkZoneReferences, getValidItems, type Batch } from './batch';
import {
  listAxisOrderErrors,
  listCoordinateWarnings,
  type CheckedCustomer,
} from './check-coordinates';
import { listRelocatedIds } from './relocations';
import { listUpdates, lockStoredRows, writeUpserts } from './upsert';

/** Checks an item's coordinates, or the stored ones when it omits them. */
async function checkCoordinates(
  { transaction, entries }: Batch<CustomerItem>,
  storedById: Map<string, CustomerRecord>,
): Promise<CheckedCustomer[]> {
  const zoneIds = entries.map(({ item }) => item.zoneId);
  const zoneRows = await transaction
    .select()
    .from(zones)
    .where(buildAnyCondition(zones.id, zoneIds));
  const checkByZoneId = new Map(zoneRows.map((zone) => [zone.id, createCoordinateCheck(zone)]));
  return entries.flatMap(({ index, item }) => {
    const { id, zoneId } = item;
    const { lat = null, lng = null } = item.lat === undefined ? (storedById.get(id) ?? item) : item;
    const point = getCoordinates({ lat, lng });
    const findDefect = checkByZoneId.get(zoneId);
    return point && findDefect ? { index, id, zoneId, defect: findDefect(point), ...point } : [];
  });
}

export async function importCustomers(batch: Batch<CustomerItem>): Promise<LocationBatchResult> {
  await checkZoneReferences<'zoneId'>(batch, 'zoneId');
  const storedById = await lockStoredRows(batch, customers);
  const checkedCustomers = await checkCoordinates(batch, storedById);
  for (const error of listAxisOrderErrors(checkedCustomers))
    batch.errors.push({ field: 'lat', ...error });
  const warnings = listCoordinateWarnings(checkedCustomers);
  const implausibleIds = new Set(warnings.map(({ id }) => id));
  const items = getValidItems(batch).map((item) =>
    implausibleIds.has(item.id) ? { ...item, lat: null, lng: null } : item,
  );

  const newRows = items.filter(({ id }) => !storedById.has(id));
  const updates = listUpdates(items, storedById, (item) => item);
  const updatedIds = updates.map(({ stored }) => stored.id);
  const result = await changeCustomers(batch.transaction, updatedIds, () =>
    writeUpserts(batch, customers, { entityName: 'customer', newRows, updates }),
  );
  const relocatedIds = await listRelocatedIds(batch.transaction, updates);
  await clearVerifiedPositions(batch, relocatedIds, 'customer_changed');
  return { ...result, warnings };
}
