import type { Zone } from '@constancia/domain';
import { upsertRows } from '../storage/batchStatements';
import type { Transaction } from '../storage/localDatabase';
import { zones } from '../storage/schema';
import type { SessionContext } from '../session/sessionContext';
import { replaceIfChanged } from '../session/sessionStores';

/** Publishes the profile's zones together with the downloaded ones, which take precedence. */
export async function loadZones(
  { stores }: SessionContext,
  transaction: Transaction,
): Promise<void> {
  const rows = await transaction.select().from(zones);
  const allZones = [...stores.profile.getState().zones, ...rows.map(({ content }) => content)];
  const distinctZones = [...new Map(allZones.map((zone) => [zone.id, zone])).values()];
  distinctZones.sort((left, right) => left.name.localeCompare(right.name));
  transaction.afterCommit(() => replaceIfChanged(stores.zones, distinctZones));
}

export async function storeZones(
  context: SessionContext,
  transaction: Transaction,
  changedZones: Zone[],
): Promise<void> {
  if (changedZones.length === 0) return;
  const rows = changedZones.map((content) => ({ id: content.id, content }));
  await upsertRows(transaction, zones, rows);
  await loadZones(context, transaction);
}
