import type { Profile } from '@constancia/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { Platform } from '../../platform/platform';
import type { EvidenceFiles } from '../../platform/storage';
import { OrderRepository } from '../orders/orderRepository';
import { ZoneRepository } from '../orders/zoneRepository';
import { OutboxRepository } from '../outbox/outboxRepository';
import { openLocalDatabase, type LocalDatabase } from '../storage/localDatabase';
import { getStorageName } from '../storage/storageName';
import { EvidenceJournal } from '../visits/evidenceJournal';
import { VisitRepository } from '../visits/visitRepository';

/** One user's stored data, which uploads and downloads update. */
export interface LocalData {
  profile: StoreApi<Profile>;
  database: LocalDatabase;
  evidenceFiles: EvidenceFiles;
  evidenceJournal: EvidenceJournal;
  outbox: OutboxRepository;
  orders: OrderRepository;
  visits: VisitRepository;
  zones: ZoneRepository;
}

export async function openLocalData(
  platform: Pick<Platform, 'openSqliteConnection' | 'openEvidenceFiles' | 'systemClock'>,
  profile: StoreApi<Profile>,
  businessDate: StoreApi<string>,
): Promise<LocalData> {
  const storageName = getStorageName(profile.getState().id);
  const evidenceFiles = platform.openEvidenceFiles(storageName);
  const database = await openLocalDatabase(await platform.openSqliteConnection(storageName));
  const evidenceJournal = new EvidenceJournal(database, evidenceFiles);
  const outbox = new OutboxRepository(platform.systemClock);
  const orders = new OrderRepository(outbox, profile, businessDate);
  const visits = new VisitRepository(profile);
  const zones = new ZoneRepository(profile);
  try {
    await evidenceJournal.restoreFiles();
    await database.write(async (transaction) => {
      await outbox.loadItems(transaction);
      await orders.loadOrders(transaction);
      await zones.loadZones(transaction);
    });
  } catch (error) {
    await database.close();
    throw error;
  }
  return { profile, database, evidenceFiles, evidenceJournal, outbox, orders, visits, zones };
}
