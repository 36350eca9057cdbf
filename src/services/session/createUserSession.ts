import type { Profile } from '@constancia/domain';
import { createApiClient } from '../api/apiClient';
import { insertAuditEntry } from '../outbox/deviceAudit';
import { openLocalDatabase } from '../storage/localDatabase';
import { readSyncState } from '../storage/syncState';
import { closeCapture, openCapture } from '../capture/openCapture';
import { createEvidenceAccess } from '../visits/evidenceAccess';
import { EvidenceJournal } from '../visits/evidenceJournal';
import { loadNotifications, markNotificationsRead } from '../sync/notificationInbox';
import { createCourierCommands } from '../capture/courierCommands';
import { OutboxRepository } from '../outbox/outboxRepository';
import { createSupervisorCommands } from '../supervision/supervisorCommands';
import { UNAUDITED_SETTING_KEYS } from '../settings/settingsSchema';
import { openSettingsService } from '../settings/settingsService';
import { adoptDatabaseEpoch } from '../sync/databaseEpoch';
import { OrderRepository } from '../orders/orderRepository';
import { Reachability } from '../sync/reachability';
import { startSyncScheduler } from '../sync/syncScheduler';
import { loadZones } from '../orders/zoneRepository';
import { storeMissingVisits } from '../visits/visitStorage';
import { startBusinessDateTimer } from '../clock/businessDateTimer';
import { createQueryClient, persistQueryCache } from '../sync/queryCache';
import type { SessionContext, SessionPlatform } from './sessionContext';
import { createSyncEvents } from '../sync/syncEvents';
import { createSessionStores } from './sessionStores';
import { getStorageName } from '../storage/storageName';
import { persistUnsentCount } from '../sync/unsentCount';
import type { UserSession } from './userSession';

export interface UserSessionOptions {
  deviceId: string;
  /** Called at most once, and never after `dispose`. */
  onUnauthorized(): void;
}

async function loadLocalState(context: SessionContext, hasToken: boolean): Promise<void> {
  const { database, stores } = context;
  await context.evidenceJournal.restoreFiles();
  await database.write(async (transaction) => {
    await context.outbox.loadItems(transaction);
    await context.orders.loadOrders(transaction);
    await loadZones(context, transaction);
    await loadNotifications(context, transaction);
    const lastSyncAt = await readSyncState(transaction, 'lastSyncAt');
    if (lastSyncAt) stores.syncStatus.setState({ lastSyncAt, firstDownload: 'done' });
    // Before the first upload, so that records which a restore lost precede their successors.
    if (hasToken) {
      await adoptDatabaseEpoch(context, transaction, stores.profile.getState().databaseEpoch);
    }
  });
}

/** Opens the user's local data and starts syncing. It never waits for the network. */
export async function createUserSession(
  platform: SessionPlatform,
  profile: Profile,
  token: string | null,
  { deviceId, onUnauthorized }: UserSessionOptions,
): Promise<UserSession> {
  const hasToken = token !== null;
  const storageName = getStorageName(profile.id);
  const abortController = new AbortController();
  const { signal } = abortController;
  const stores = createSessionStores(profile, hasToken);
  const reachability = new Reachability(stores.syncStatus);
  const orders: OrderRepository = new OrderRepository(stores, (id) => outbox.listOrderItems(id));
  const outbox = new OutboxRepository(stores, (orderIds) => orders.publishOrders(orderIds));

  function handleUnauthorized(): void {
    if (signal.aborted) return;
    abortController.abort();
    onUnauthorized();
  }

  const evidenceFiles = platform.openEvidenceFiles(storageName);
  const database = await openLocalDatabase(await platform.openSqliteConnection(storageName));
  const context: SessionContext = {
    platform,
    storageName,
    signal,
    stores,
    reachability,
    orders,
    outbox,
    events: createSyncEvents(),
    queryClient: createQueryClient(),
    database,
    evidenceFiles,
    evidenceJournal: new EvidenceJournal(database, evidenceFiles),
    api: createApiClient({
      baseUrl: platform.apiBaseUrl,
      deviceId,
      token,
      signal,
      onRequestSettled: (error) =>
        error?.kind === 'unauthorized' ? handleUnauthorized() : reachability.recordRequest(error),
    }),
  };
  const { queryClient } = context;

  let engine: ReturnType<typeof startSyncScheduler> | null = null;
  const commitWrite: typeof database.write = async (operation) => {
    const result = await database.write(operation);
    engine?.requestUpload();
    return result;
  };
  const recordAudit: UserSession['recordAudit'] = async (action, entityId) => {
    await database.write((db) => insertAuditEntry(db, platform.generateId(), action, entityId));
    engine?.requestMetadataUpload();
  };
  const commands = createCourierCommands(context, commitWrite);

  const [settings, capture] = await Promise.all([
    openSettingsService(context),
    loadLocalState(context, hasToken).then(() =>
      openCapture({ ...context, commands, recordAudit }),
    ),
  ]).catch(async (error: unknown) => {
    await database.close();
    throw error;
  });
  const stopPersisting = profile.role === 'supervisor' ? await persistQueryCache(context) : null;
  const stopBusinessDateTimer = startBusinessDateTimer(context);
  persistUnsentCount(context);
  engine = hasToken
    ? startSyncScheduler(context, settings, { token, deviceId, onUnauthorized: handleUnauthorized })
    : null;

  let disposal: Promise<void> | undefined;

  return {
    hasToken,
    stores,
    database,
    queryClient,
    api: context.api,
    evidenceFiles: context.evidenceFiles,
    evidence: createEvidenceAccess(context),
    onEvent: context.events.onEvent,
    capture,
    ...commands,
    ...createSupervisorCommands(context, commitWrite),
    recordAudit,
    findOrder: (orderId) => database.read((db) => orders.findOrder(db, orderId)),
    storeHistoryEntries: (entries) =>
      database.write((transaction) => storeMissingVisits(context, transaction, entries)),
    async updateSettings(changes) {
      const isAudited = Object.keys(changes).some((key) => !UNAUDITED_SETTING_KEYS.includes(key));
      await Promise.all([
        settings.saveSettings(changes),
        isAudited && recordAudit('settings.changed', profile.id),
      ]);
    },
    async markNotificationsRead(notificationIds) {
      await markNotificationsRead(context, notificationIds);
      engine?.requestMetadataUpload();
    },
    listOutboxItems: () => outbox.listItems(),
    retryOutboxItem: async (itemId) => engine?.retryItem(itemId),
    dismissOutboxItem: (itemId) =>
      database.write(async (transaction) => {
        const item = outbox.listItems().find(({ id }) => id === itemId);
        if (item?.state !== 'superseded') return;
        await outbox.updateItems(transaction, [itemId], { state: 'dismissed' });
      }),
    syncNow: async () => engine?.syncNow(),
    dispose() {
      if (disposal) return disposal;
      abortController.abort();
      stopBusinessDateTimer();
      stopPersisting?.();
      queryClient.clear();
      disposal = closeCapture(capture).then(database.close);
      return disposal;
    },
  };
}
