import { getBusinessDate, type Notification, type Profile, type Zone } from '@constancia/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { settingsSchema, type Settings } from '../settings/settingsSchema';
import type { LocalOrder } from '../orders/localOrder';

/** Reads the latest orders, and is replaced whenever they change. */
export type OrderLookup<Item = LocalOrder> = Pick<ReadonlyMap<string, Item>, 'get' | 'has'>;

export interface OrdersState {
  orders: readonly LocalOrder[];
  orderById: OrderLookup;
  orderByQrValue: OrderLookup;
}

export interface SyncStatus {
  /** Orders with something still to upload, plus unsent alerts. */
  pendingCount: number;
  unsentOrderIds: Pick<ReadonlySet<string>, 'has'>;
  /** The part of `pendingCount` with a flagged or refused item. */
  failedCount: number;
  /** Orders with a visit that the server holds for review. */
  heldCount: number;
  isOnline: boolean;
  isSyncing: boolean;
  firstDownload: 'loading' | 'failed' | 'done';
  lastSyncAt: string | null;
  isPushConnected: boolean;
}

export interface SessionStores {
  profile: StoreApi<Profile>;
  settings: StoreApi<Settings>;
  /** Today in the company's time zone. */
  businessDate: StoreApi<string>;
  /** The courier's visible orders. Empty for a supervisor. */
  orders: StoreApi<OrdersState>;
  /** The profile's zones and those of the courier's orders, by name. */
  zones: StoreApi<Zone[]>;
  /** Increases when the visits table changes. */
  visitsRevision: StoreApi<number>;
  /** Increases when `listOutboxItems` changes. */
  outboxRevision: StoreApi<number>;
  syncStatus: StoreApi<SyncStatus>;
  /** Newest first. */
  notifications: StoreApi<Notification[]>;
}

export function createSessionStores(profile: Profile, hasToken: boolean): SessionStores {
  return {
    profile: createStore(() => profile),
    settings: createStore(() => settingsSchema.parse({})),
    businessDate: createStore(() => getBusinessDate(Date.now(), profile.businessTimeZone)),
    orders: createStore<OrdersState>(() => ({
      orders: [],
      orderById: new Map(),
      orderByQrValue: new Map(),
    })),
    zones: createStore(() => profile.zones),
    visitsRevision: createStore(() => 0),
    outboxRevision: createStore(() => 0),
    syncStatus: createStore<SyncStatus>(() => ({
      pendingCount: 0,
      unsentOrderIds: new Set(),
      failedCount: 0,
      heldCount: 0,
      isOnline: hasToken,
      isSyncing: false,
      firstDownload: hasToken ? 'loading' : 'failed',
      lastSyncAt: null,
      isPushConnected: false,
    })),
    notifications: createStore<Notification[]>(() => []),
  };
}

/** Keeps the current value's identity when `value` has the same content, so nothing re-renders. */
export function replaceIfChanged<Value>(store: StoreApi<Value>, value: Value): void {
  if (JSON.stringify(value) !== JSON.stringify(store.getState())) store.setState(value, true);
}
