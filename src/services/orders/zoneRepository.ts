import type { Profile, Zone } from '@constancia/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { upsertRows } from '../storage/batchStatements';
import type { Transaction } from '../storage/localDatabase';
import { replaceIfChanged } from '../storage/replaceIfChanged';
import { zones } from '../storage/schema';

/** The zones table, and the zones store that follows each commit. */
export class ZoneRepository {
  /** The profile's zones and those of the courier's orders, by name. */
  readonly store = createStore<Zone[]>(() => []);

  constructor(private readonly profile: StoreApi<Profile>) {}

  /** Publishes the profile's zones together with the downloaded ones, which take precedence. */
  async loadZones(transaction: Transaction): Promise<void> {
    const rows = await transaction.select().from(zones);
    const allZones = [...this.profile.getState().zones, ...rows.map(({ content }) => content)];
    const distinctZones = [...new Map(allZones.map((zone) => [zone.id, zone])).values()];
    distinctZones.sort((left, right) => left.name.localeCompare(right.name));
    transaction.afterCommit(() => replaceIfChanged(this.store, distinctZones));
  }

  async storeZones(transaction: Transaction, changedZones: Zone[]): Promise<void> {
    if (changedZones.length === 0) return;
    const rows = changedZones.map((content) => ({ id: content.id, content }));
    await upsertRows(transaction, zones, rows);
    await this.loadZones(transaction);
  }
}
