import type { Notification } from '@constancia/domain';
import type { PushChannelOptions } from '../../platform/push';
import type { SessionContext } from '../session/sessionContext';
import { runInBackground } from '../sync/backgroundTasks';

/** The first change refreshes at once; further ones share one refresh at the end of this time. */
export const DATA_CHANGE_INTERVAL_MS = 2000;

export type PushCredentials = Omit<PushChannelOptions, 'onConnectionChange'>;

export interface PushHandlers {
  /** Messages are not replayed, so the handler catches up on what was missed. */
  onConnected(): void;
  onDataChanged(): void;
  onNotification(notification: Notification): void;
}

export interface PushSubscription {
  /** Registers, unless an earlier registration succeeded or is in progress. */
  ensureRegistered(): void;
  /** Replaces the connection, which a suspension or a change of network can break silently. */
  reconnect(): void;
}

/** The subscription ends when `context.signal` aborts. */
export function subscribeToPush(
  { platform, signal, stores }: SessionContext,
  credentials: PushCredentials,
  handlers: PushHandlers,
): PushSubscription {
  let registration: Promise<void> | null = null;
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;
  let hasDeferredChange = false;

  const channel = platform.createPushChannel({
    ...credentials,
    onConnectionChange(isPushConnected) {
      if (signal.aborted) return;
      stores.syncStatus.setState({ isPushConnected });
      if (isPushConnected) handlers.onConnected();
    },
  });

  function reportDataChange(): void {
    hasDeferredChange = throttleTimer !== undefined;
    if (hasDeferredChange) return;
    handlers.onDataChanged();
    throttleTimer = setTimeout(() => {
      throttleTimer = undefined;
      if (hasDeferredChange) reportDataChange();
    }, DATA_CHANGE_INTERVAL_MS);
  }

  function registerAfter(precondition: Promise<void>): void {
    const attempt = precondition
      .then(() => (signal.aborted ? undefined : channel.register()))
      .catch(() => {
        // Each sync polls GET /notifications and tries to register again.
        if (registration === attempt) registration = null;
      });
    registration = attempt;
  }

  const removeMessageHandler = channel.onMessage((message) => {
    if (message.type === 'notification') handlers.onNotification(message.notification);
    reportDataChange();
  });
  signal.addEventListener('abort', () => {
    clearTimeout(throttleTimer);
    removeMessageHandler();
    runInBackground(channel.unregister());
  });

  return {
    ensureRegistered() {
      if (!registration) registerAfter(Promise.resolve());
    },
    reconnect: () => registerAfter(channel.unregister()),
  };
}
