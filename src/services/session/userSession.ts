import type { Notification, Profile, Zone } from '@constancia/domain';
import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import type { CaptureService } from '../capture/captureService';
import type { CourierCommands } from '../capture/courierCommands';
import type { ServerClock } from '../clock/serverClock';
import type { OrdersState } from '../orders/orderRepository';
import type { OrderService } from '../orders/orderService';
import type { Settings } from '../settings/settingsSchema';
import type { SettingsService } from '../settings/settingsService';
import type { SupervisionService } from '../supervision/supervisionService';
import type { SyncService } from '../sync/syncService';
import type { SyncStatus } from '../sync/syncStatus';
import type { EvidenceAccess } from '../visits/evidenceAccess';
import type { HistoryService } from '../visits/historyService';

/** The services of one signed-in user, for screens. No service receives this object. */
export interface UserSession {
  /** False after an offline unlock: work is stored, and nothing is sent. */
  hasToken: boolean;
  stores: {
    profile: StoreApi<Profile>;
    settings: StoreApi<Settings>;
    businessDate: StoreApi<string>;
    orders: StoreApi<OrdersState>;
    zones: StoreApi<Zone[]>;
    visitsRevision: StoreApi<number>;
    syncStatus: StoreApi<SyncStatus>;
    notifications: StoreApi<Notification[]>;
  };
  clock: ServerClock;
  queryClient: QueryClient;
  settings: SettingsService;
  sync: SyncService;
  orders: OrderService;
  history: HistoryService;
  evidence: EvidenceAccess;
  commands: CourierCommands;
  capture: CaptureService;
  supervision: SupervisionService;
  /** Cancels requests and timers, completes pending local writes, and closes the database. */
  dispose(): Promise<void>;
}
