import type { DeviceAuditAction, HistoryEntry } from '@constancia/domain';
import type { QueryClient } from '@tanstack/react-query';
import type { EvidenceFiles } from '../../platform/storage';
import type { ApiClient } from '../api/apiClient';
import type { LocalDatabase } from '../storage/localDatabase';
import type { CaptureContext } from '../capture/captureContext';
import type { EvidenceAccess } from '../visits/evidenceAccess';
import type { CourierCommands } from '../capture/courierCommands';
import type { OutboxItem } from '../outbox/outboxItem';
import type { SupervisorCommands } from '../supervision/supervisorCommands';
import type { Settings } from '../settings/settingsSchema';
import type { LocalOrder } from '../orders/localOrder';
import type { SyncEvents } from '../sync/syncEvents';
import type { SessionStores } from './sessionStores';

/** Everything that belongs to one signed-in user. A command resolves once it is stored locally. */
export interface UserSession extends CourierCommands, SupervisorCommands {
  /** False after an offline unlock: work is stored, and nothing is sent. */
  hasToken: boolean;
  stores: SessionStores;
  database: LocalDatabase;
  api: ApiClient;
  queryClient: QueryClient;
  evidenceFiles: EvidenceFiles;
  evidence: EvidenceAccess;
  /** The first argument of the functions in `services/drafts`. */
  capture: CaptureContext;
  onEvent: SyncEvents['onEvent'];
  /** Also finds an order that has left the courier. */
  findOrder(orderId: string): Promise<LocalOrder | null>;
  /** Adds the entries of `GET /history` that the phone lacks. */
  storeHistoryEntries(entries: HistoryEntry[]): Promise<void>;
  /** `stores.settings` changes before this returns. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
  recordAudit(action: DeviceAuditAction, entityId: string): Promise<void>;
  markNotificationsRead(notificationIds: string[]): Promise<void>;
  listOutboxItems(): readonly OutboxItem[];
  /** Sends the item, and the other unsent items of its order, without waiting for their timers. */
  retryOutboxItem(itemId: string): Promise<void>;
  /** Removes a superseded item from the list. No other item can be removed. */
  dismissOutboxItem(itemId: string): Promise<void>;
  /** Retries every unsent item and downloads changes. Failures appear in `stores.syncStatus`. */
  syncNow(): Promise<void>;
  /** Cancels requests and timers, completes pending local writes, and closes the database. */
  dispose(): Promise<void>;
}
