import type { QueryClient } from '@tanstack/react-query';
import type { Platform } from '../../platform/platform';
import type { EvidenceFiles } from '../../platform/storage';
import type { ApiClient } from '../api/apiClient';
import type { LocalDatabase } from '../storage/localDatabase';
import type { EvidenceJournal } from '../visits/evidenceJournal';
import type { OutboxRepository } from '../outbox/outboxRepository';
import type { OrderRepository } from '../orders/orderRepository';
import type { Reachability } from '../sync/reachability';
import type { SyncEvents } from '../sync/syncEvents';
import type { SessionStores } from './sessionStores';

export type SessionPlatform = Pick<
  Platform,
  | 'apiBaseUrl'
  | 'appVersion'
  | 'generateId'
  | 'keyValueStorage'
  | 'openSqliteConnection'
  | 'openEvidenceFiles'
  | 'createPushChannel'
  | 'connectivity'
  | 'appLifecycle'
  | 'location'
  | 'biometrics'
  | 'photoCapture'
>;

/** The resources that the services of one session share. */
export interface SessionContext {
  platform: SessionPlatform;
  storageName: string;
  /** Aborts when the session is disposed or its token is refused. */
  signal: AbortSignal;
  database: LocalDatabase;
  evidenceFiles: EvidenceFiles;
  evidenceJournal: EvidenceJournal;
  api: ApiClient;
  queryClient: QueryClient;
  reachability: Reachability;
  stores: SessionStores;
  events: SyncEvents;
  orders: OrderRepository;
  outbox: OutboxRepository;
}
