import { PUSH_HEARTBEAT_INTERVAL_MS, type PushMessage } from '@constancia/domain';
import { and, eq } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { Caller } from '../auth/caller';
import { buildActiveSessionCondition } from '../auth/sessions';
import type { Database } from '../database/client';
import { buildAnyCondition } from '../database/expressions';
import { describeError } from '../database/query-error';
import { sessions } from '../database/schema/auth';
import { users } from '../database/schema/organization';
import { serializeNotification } from './create-notifications';
import { startEventListener } from './event-listener';
import type { ServerEvent } from './events';

/** A stream receives at most one `data_changed` in this time, however busy its zones are. */
const COALESCING_WINDOW_MS = 250;
/** Opening one more closes the user's oldest stream in this process. */
export const MAX_STREAMS_PER_USER = 10;

export interface PushSubscriber {
  caller: Caller;
  writeText(text: string): void;
  closeStream(): void;
}

export interface PushHub {
  /** Returns the function that removes the subscriber. */
  addSubscriber(subscriber: PushSubscriber): () => void;
  countSubscribers(): number;
  /** Closes every stream and the LISTEN connection. */
  close(): Promise<void>;
}

interface PushHubOptions {
  databaseUrl: string;
  database: Database;
  clock: { now(): Date };
  logger: Logger;
}

function sendMessage(subscriber: PushSubscriber, message: PushMessage): void {
  subscriber.writeText(`data: ${JSON.stringify(message)}\n\n`);
}

/** Routes the events of every API process to the push streams that this process holds. */
export async function startPushHub(options: PushHubOptions): Promise<PushHub> {
  const { database, clock, logger } = options;
  const subscribers = new Set<PushSubscriber>();
  const changedZoneIds = new Set<string>();
  const changedUserIds = new Set<string>();
  let hasRevokedSessions = false;
  let flushTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  function closeSubscriber(subscriber: PushSubscriber): void {
    if (subscribers.delete(subscriber)) subscriber.closeStream();
  }

  /** Closes streams whose session ended, and gives the rest their user's current settings. */
  async function revalidateSessions(): Promise<void> {
    const checkedSubscribers = [...subscribers];
    if (checkedSubscribers.length === 0) return;
    const tokenHashes = checkedSubscribers.map(({ caller }) => caller.tokenHash);
    try {
      const { role, zoneIds, language } = users;
      const rows = await database
        .select({ tokenHash: sessions.tokenHash, role, zoneIds, language })
        .from(sessions)
        .innerJoin(users, eq(users.id, sessions.userId))
        .where(
          and(
            buildAnyCondition(sessions.tokenHash, tokenHashes),
            buildActiveSessionCondition(clock.now().toISOString()),
          ),
        );
      const userByTokenHash = new Map(rows.map((row) => [row.tokenHash, row]));
      for (const subscriber of checkedSubscribers) {
        const user = userByTokenHash.get(subscriber.caller.tokenHash);
        if (!user) closeSubscriber(subscriber);
        else subscriber.caller = { ...subscriber.caller, ...user, language: user.language ?? 'en' };
      }
    } catch (error) {
      logger.warn({ error: describeError(error) }, 'Session revalidation failed');
    }
  }

  function flushChanges(): void {
    for (const subscriber of subscribers) {
      const { id, role, zoneIds } = subscriber.caller;
      const hasChangedZone =
        role === 'supervisor' && zoneIds?.some((zoneId) => changedZoneIds.has(zoneId));
      if (hasChangedZone || changedUserIds.has(id))
        sendMessage(subscriber, { type: 'data_changed' });
    }
    if (hasRevokedSessions) void revalidateSessions();
    changedZoneIds.clear();
    changedUserIds.clear();
    hasRevokedSessions = false;
    flushTimer = undefined;
  }

  function handleEvent(event: ServerEvent): void {
    if (event.type === 'notification_created') {
      for (const subscriber of subscribers) {
        if (subscriber.caller.id !== event.notification.userId) continue;
        const notification = serializeNotification(event.notification, subscriber.caller.language);
        sendMessage(subscriber, { type: 'notification', notification });
      }
      return;
    }
    if (event.type === 'zone_changed') changedZoneIds.add(event.zoneId);
    else if (event.type === 'user_changed') changedUserIds.add(event.userId);
    else hasRevokedSessions = true;
    flushTimer ??= setTimeout(flushChanges, COALESCING_WINDOW_MS);
  }

  const stopListener = await startEventListener({
    databaseUrl: options.databaseUrl,
    logger,
    onEvent: handleEvent,
    // Open streams missed events while LISTEN was down. Their clients reconnect and catch up.
    onListening: () => subscribers.forEach(closeSubscriber),
  });
  const heartbeatTimer = setInterval(() => {
    for (const subscriber of subscribers) subscriber.writeText(': heartbeat\n\n');
    void revalidateSessions();
  }, PUSH_HEARTBEAT_INTERVAL_MS);

  return {
    addSubscriber(subscriber) {
      subscribers.add(subscriber);
      const userStreams = [...subscribers].filter(
        ({ caller }) => caller.id === subscriber.caller.id,
      );
      (isClosed ? userStreams : userStreams.slice(0, -MAX_STREAMS_PER_USER)).forEach(
        closeSubscriber,
      );
      return () => void subscribers.delete(subscriber);
    },
    countSubscribers: () => subscribers.size,
    async close() {
      isClosed = true;
      clearInterval(heartbeatTimer);
      subscribers.forEach(closeSubscriber);
      await stopListener();
      clearTimeout(flushTimer);
    },
  };
}
