import { randomUUID } from 'node:crypto';
import type { Profile } from '@constancia/domain';
import type { SqliteConnection } from '../../platform/storage';
import { DatabaseClosedError } from '../storage/localDatabase';
import { createUserSession } from '../session/createUserSession';
import type { SessionPlatform } from '../session/createUserSession';
import type { SyncEvent } from '../sync/syncEvents';
import type { UserSession } from '../session/userSession';
import { startFaultProxy } from './faultProxy';
import { createDeliveryInput, SIGNATURE_FIXTURE } from './fixtures';
import { createNodePlatform } from './nodePlatform';
import { waitUntil } from './waitUntil';

export interface Credentials {
  profile: Profile;
  token: string | null;
}

/** The app's real session on a simulated phone, whose network and process can be made to fail. */
export async function createTestPhone(
  getServerUrl: () => string,
  overrides: Partial<SessionPlatform> = {},
) {
  const network = await startFaultProxy(getServerUrl);
  const platform = createNodePlatform({ apiBaseUrl: network.url, ...overrides });
  const { openSqliteConnection } = platform;
  let credentials: Credentials;
  let remainingStatementCount = Infinity;

  platform.openSqliteConnection = async (storageName): Promise<SqliteConnection> => {
    const connection = await openSqliteConnection(storageName);
    async function runUnlessCrashed<Result>(statement: () => Promise<Result>): Promise<Result> {
      remainingStatementCount -= 1;
      if (remainingStatementCount >= 0) return statement();
      void phone.session.dispose();
      // SQLite discards the open transaction of a process that died.
      await connection.executeScript('ROLLBACK').catch(() => undefined);
      throw new DatabaseClosedError('The simulated process has crashed');
    }
    return {
      executeScript: (sql) => runUnlessCrashed(() => connection.executeScript(sql)),
      executeStatement: (sql, parameters) =>
        runUnlessCrashed(() => connection.executeStatement(sql, parameters)),
      close: connection.close,
    };
  };

  const phone = {
    network,
    platform,
    session: undefined as unknown as UserSession,
    events: [] as SyncEvent[],
    unauthorizedCount: 0,
    getStatus: () => phone.session.stores.syncStatus.getState(),
    getOrder: (orderId: string) => phone.session.stores.orders.getState().orderById.get(orderId),
    listOrders: () => phone.session.stores.orders.getState().orders,
    listItems: () => phone.session.sync.listOutboxItems(),

    /** Ends the current session, if any. Without an argument, this is a restart. */
    async openSession(newCredentials = credentials) {
      await phone.session?.dispose();
      credentials = newCredentials;
      remainingStatementCount = Infinity;
      phone.session = await createUserSession(platform, credentials.profile, credentials.token, {
        deviceId: 'test-device',
        onUnauthorized: () => void (phone.unauthorizedCount += 1),
      });
      phone.session.sync.onEvent((event) => phone.events.push(event));
    },

    /** The process dies at a later SQLite statement, which can be inside a transaction. */
    scheduleCrash: (statementCount: number) => void (remainingStatementCount = statementCount),
    hasCrashed: () => remainingStatementCount < 0,

    setOnline(isOnline: boolean) {
      network.isOffline = !isOnline;
      platform.setConnected(isOnline);
    },

    /** Writes the evidence files, and confirms a delivery that lists them. */
    async deliverOrder(orderId: string, { photos = [] as Uint8Array[], isSigned = false } = {}) {
      const { session } = phone;
      const id = randomUUID();
      const files = new Map(photos.map((photo, index) => [`${id}-${index + 1}.jpg`, photo]));
      const photoPaths = [...files.keys()];
      const signaturePath = isSigned ? `${id}.json` : null;
      if (signaturePath) files.set(signaturePath, Buffer.from(JSON.stringify(SIGNATURE_FIXTURE)));
      for (const [path, content] of files)
        await session.data.evidenceFiles.writeFile(path, content);
      const order = (await session.orders.findOrder(orderId))!;
      await session.commands.confirmDelivery([
        createDeliveryInput(order, { id, photoPaths, signaturePath }),
      ]);
      return { id, orderId, photoPaths, signaturePath, files };
    },

    waitUntilIdle: () => waitUntil(() => !phone.getStatus().isSyncing),
    waitUntilUploaded: (timeoutMs?: number) =>
      waitUntil(() => phone.getStatus().pendingCount === 0, timeoutMs),

    async stop() {
      await phone.session?.dispose();
      network.stop();
    },
  };
  return phone;
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;
