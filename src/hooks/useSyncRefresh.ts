import { useState } from 'react';
import { useUserSession } from '../store/UserSessionProvider';

/** Pull-to-refresh props. A sync that the user did not ask for shows no spinner. */
export function useSyncRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const session = useUserSession();
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh(): void {
    setRefreshing(true);
    void session.sync.syncNow().finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
