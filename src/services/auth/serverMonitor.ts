import type { Platform } from '../../platform/platform';
import { runInBackground } from '../tasks/failureLog';

const SERVER_RECHECK_INTERVAL_MS = 30_000;

interface ServerMonitorOptions {
  platform: Pick<Platform, 'connectivity' | 'appLifecycle'>;
  checkServer(): Promise<boolean>;
  onResult(isReachable: boolean): Promise<void>;
}

/** Reports whether signing in is possible, while no token exists. Returns the stop function. */
export function startServerMonitor({
  platform,
  checkServer,
  onResult,
}: ServerMonitorOptions): () => void {
  let latestCheckId = 0;

  async function runCheck(isConnected: boolean | null): Promise<void> {
    const checkId = ++latestCheckId;
    const isReachable = isConnected !== false && (await checkServer());
    if (checkId === latestCheckId) await onResult(isReachable);
  }

  // Ignores the reported connectivity, which can say offline while the server is reachable.
  function recheckInForeground(): void {
    if (platform.appLifecycle.isForeground()) runInBackground(runCheck(null));
  }

  const intervalId = setInterval(recheckInForeground, SERVER_RECHECK_INTERVAL_MS);
  const subscriptions = [
    platform.appLifecycle.onForegroundChange(recheckInForeground),
    platform.connectivity.onConnectionChange((isConnected) =>
      runInBackground(runCheck(isConnected)),
    ),
  ];

  return () => {
    latestCheckId += 1;
    clearInterval(intervalId);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
