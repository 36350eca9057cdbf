import type { Profile } from '@constancia/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { Platform } from '../../platform/platform';
import type { EvidenceFiles } from '../../platform/storage';
import type { ServerClock } from '../clock/serverClock';
import { OrderRepository } from '../orders/orderRepository';
import { ZoneRepository } from '../orders/zoneRepository';
import type { OwnerSource } from '../outbox/outboxOwner';
import { OutboxRepository } from '../outbox/outboxRepository';
import { openLocalDatabase, type LocalDatabase } from '../storage/localDatabase';
import { getStorageName } from '../storage/storageName';
import { EvidenceJournal } from '../visits/evidenceJournal';
import { VisitRepository } from '../visits/visitRepository';

export type StoragePlatform = Pick<
  Platform,
  'openSqliteConnection' | 'openEvidenceFiles' | 'systemClock' | 'generateId'
>;

/** An outbox, its files, and the tables that its uploads update. No order is loaded in memory. */
export interface OutboxData {
  profile: OwnerSource;
  clock: ServerClock;
  database: LocalDatabase;
  evidenceFiles: EvidenceFiles;
  evidenceJournal: EvidenceJournal;
  outbox: OutboxRepository;
  orders: OrderRepository;
  visits: VisitRepository;
  generateId(): string;
}

/** A signed-in user's stored data, which uploads and downloads update. */
export interface LocalData extends OutboxData {
  profile: StoreApi<Profile>;
  zones: ZoneRepository;
}

async function closeOnFailure(database: LocalDatabase, operation: Promise<void>): Promise<void> {
  try {
    await operation;
  } catch (error) {
    await database.close();
    throw error;
  }
}

export async function openOutboxData(
  platform: StoragePlatform,
  clock: ServerClock,
  storageName: string,
  profile: OwnerSource,
  businessDate: StoreApi<string>,
): Promise<OutboxData> {
  const evidenceFiles = platform.openEvidenceFiles(storageName);
  const database = await openLocalDatabase(await platform.openSqliteConnection(storageName));
  const evidenceJournal = new EvidenceJournal(database, evidenceFiles);
  const outbox = new OutboxRepository(platform.systemClock);
  await closeOnFailure(
    database,
    evidenceJournal.restoreFiles().then(() => database.write((db) => outbox.loadItems(db))),
  );
  const orders = new OrderRepository(outbox, profile, businessDate);
  const visits = new VisitRepository(profile);
  const { generateId } = platform;
  return {
    profile,
    clock,
    database,
    evidenceFiles,
    evidenceJournal,
    outbox,
    orders,
    visits,
    generateId,
  };
}

export async function openLocalData(
  platform: StoragePlatform,
  clock: ServerClock,
  profile: StoreApi<Profile>,
  businessDate: StoreApi<string>,
): Promise<LocalData> {
  const storageName = getStorageName(profile.getState().id);
  const data = await openOutboxData(platform, clock, storageName, profile, businessDate);
  const zones = new ZoneRepository(profile);
  await closeOnFailure(
    data.database,
    data.database.write(async (transaction) => {
      await data.orders.loadOrders(transaction);
      await zones.loadZones(transaction);
    }),
  );
  return { ...data, profile, zones };
}
