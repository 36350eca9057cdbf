import { getBusinessDate } from '@constancia/domain';
import { QueryClient } from '@tanstack/react-query';
import { createSyncEvents } from '../../services/sync/syncEvents';
import { createStore } from 'zustand/vanilla';
import { OrderRepository } from '../../services/orders/orderRepository';
import { OutboxRepository } from '../../services/outbox/outboxRepository';
import { settingsSchema } from '../../services/settings/settingsSchema';
import { createSyncStatusStore } from '../../services/sync/syncStatus';
import { createProfileFixture } from '../../services/testing/fixtures';
import { AppearanceProvider } from '../AppearanceProvider';
import { PlatformProvider } from '../PlatformContext';
import { UserSessionProvider } from '../UserSessionProvider';

/** Real stores and events without a database, so that a test sets the state that a view reads. */
export function createSessionFixture({ platform = {}, profile = createProfileFixture() } = {}) {
  const outbox = new OutboxRepository();
  const profileStore = createStore(() => profile);
  const businessDate = createStore(() => getBusinessDate(Date.now(), profile.businessTimeZone));
  const stores = {
    profile: profileStore,
    businessDate,
    settings: createStore(() => settingsSchema.parse({})),
    orders: new OrderRepository(outbox, profileStore, businessDate).store,
    zones: createStore(() => profile.zones),
    visitsRevision: createStore(() => 0),
    syncStatus: createSyncStatusStore(outbox.store, true),
    notifications: createStore(() => []),
  };
  const { emitEvent, onEvent } = createSyncEvents();
  const session = {
    hasToken: true,
    queryClient: new QueryClient(),
    stores,
    settings: { updateSettings: async (changes) => stores.settings.setState(changes) },
    sync: {
      onEvent,
      getNextAttemptTimeMs: (item) => item.nextAttemptAtMs,
      markNotificationsRead: jest.fn(async () => {}),
      retryOutboxItem: jest.fn(async () => {}),
      dismissOutboxItem: jest.fn(async () => {}),
    },
  };

  function Wrapper({ children }) {
    return (
      <PlatformProvider platform={platform}>
        <AppearanceProvider language="en" themePreference="light" userRole={profile.role}>
          <UserSessionProvider session={session}>{children}</UserSessionProvider>
        </AppearanceProvider>
      </PlatformProvider>
    );
  }
  return { session, stores, emitEvent, wrapper: Wrapper };
}
