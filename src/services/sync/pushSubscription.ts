import type { Notification } from '@constancia/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { Platform } from '../../platform/platform';
import type { PushChannelOptions } from '../../platform/push';
import { runInBackground } from '../tasks/failureLog';
import type { Reachability } from './reachability';
import type { SyncStatus } from './syncStatus';

/** The first change refreshes at once; further ones share one refresh at the end of this time. */
export const DATA_CHANGE_INTERVAL_MS = 2000;

// Faster than polling, because a network is often unusable for a moment after it connects.
export const REGISTRATION_RETRY_DELAY_MS = 20_000;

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

interface PushDependencies {
  platform: Pick<Platform, 'createPushChannel'>;
  reachability: Reachability;
  signal: AbortSignal;
  status: StoreApi<SyncStatus>;
}

/** The subscription ends when `signal` aborts. */
export function subscribeToPush(
  { platform, reachability, signal, status }: PushDependencies,
  credentials: PushCredentials,
  handlers: PushHandlers,
): PushSubscription {
  let registration: Promise<void> | null = null;
  let registrationTimer: ReturnType<typeof setTimeout> | undefined;
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;
  let hasDeferredChange = false;

  const channel = platform.createPushChannel({
    ...credentials,
    onConnectionChange(isPushConnected) {
      if (signal.aborted) return;
      status.setState({ isPushConnected });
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
    clearTimeout(registrationTimer);
    const attempt = precondition
      .then(() => (signal.aborted ? undefined : channel.register()))
      .catch(() => {
        if (registration !== attempt || signal.aborted) return;
        // Meanwhile, each sync polls GET /notifications.
        registration = null;
        if (reachability.isDisconnected) return;
        registrationTimer = setTimeout(ensureRegistered, REGISTRATION_RETRY_DELAY_MS);
      });
    registration = attempt;
  }

  function ensureRegistered(): void {
    if (!registration) registerAfter(Promise.resolve());
  }

  const removeMessageHandler = channel.onMessage((message) => {
    if (message.type === 'notification') handlers.onNotification(message.notification);
    reportDataChange();
  });
  signal.addEventListener('abort', () => {
    clearTimeout(registrationTimer);
    clearTimeout(throttleTimer);
    removeMessageHandler();
    runInBackground(channel.unregister());
  });

  return {
    ensureRegistered,
    reconnect: () => registerAfter(channel.unregister()),
  };
}
