import { QueryClient } from '@tanstack/react-query';
import { createSyncEvents } from '../../services/sync/syncEvents';
import { createSessionStores } from '../../services/session/sessionStores';
import { createProfileFixture } from '../../services/testing/fixtures';
import { AppearanceProvider } from '../AppearanceProvider';
import { PlatformProvider } from '../PlatformContext';
import { UserSessionProvider } from '../UserSessionProvider';

/** Real stores and events without a database, so that a test sets the state that a view reads. */
export function createSessionFixture({ platform = {}, profile = createProfileFixture() } = {}) {
  const stores = createSessionStores(profile, true);
  const { emitEvent, onEvent } = createSyncEvents();
  const session = {
    hasToken: true,
    queryClient: new QueryClient(),
    stores,
    onEvent,
    updateSettings: async (changes) => stores.settings.setState(changes),
    markNotificationsRead: jest.fn(async () => {}),
    retryOutboxItem: jest.fn(async () => {}),
    dismissOutboxItem: jest.fn(async () => {}),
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
