import type { SyncedOrder } from '@constancia/domain';
import { afterEach, beforeEach, onTestFinished, vi } from 'vitest';
import type { SqliteConnection } from '../../../platform/storage';
import { DatabaseClosedError } from '../../storage/localDatabase';
import { auditEntries, drafts } from '../../storage/schema';
import { ManualLocationProvider } from '../location/testing/manualLocationProvider';
import { createOrderFixture, createProfileFixture } from '../../testing/fixtures';
import { createNodePlatform } from '../../testing/nodePlatform';
import { openOfflineSession } from '../../testing/openOfflineSession';
import type { ProofDraft } from '../draft';
import { SOUND_BY_NOTICE_TYPE, type ScanNotice } from '../scanNotices';
import type { ScanTarget } from '../scanRouter';

export const DOOR = { lat: -12.12, lng: -77.03 };
export const RECEIVER = { receiverName: 'Ana Muñoz', receiverRelation: 'holder' } as const;

export const advanceTime = (durationMs: number) => vi.advanceTimersByTimeAsync(durationMs);

/** Installs fake timers, and silences the warnings that simulated failures log. */
export function registerCaptureHooks() {
  beforeEach(() => {
    vi.useFakeTimers({ now: new Date('2027-01-07T15:00:00Z') });
    vi.spyOn(console, 'warn').mockImplementation(() => {});
  });
  afterEach(() => {
    vi.useRealTimers();
    vi.restoreAllMocks();
  });
}

/** A phone with a real offline session, one order per override, and devices that a test controls. */
export async function openCaptureHarness(...orderOverrides: Partial<SyncedOrder>[]) {
  const orders = orderOverrides.map((overrides) => createOrderFixture(overrides));
  const gps = new ManualLocationProvider();
  const biometrics = {
    isAvailable: vi.fn(async () => true),
    authenticate: vi.fn(async () => 'passed'),
  };
  const photoCapture = {
    capturePhoto: vi.fn(async () => ({ type: 'captured', temporaryUri: 'cache://door' })),
  };
  const platform = createNodePlatform({ location: gps, biometrics, photoCapture });
  const disk = { isFull: false };
  let appProcess = { isKilled: false, connections: [] as SqliteConnection[] };
  const { openSqliteConnection } = platform;
  platform.openSqliteConnection = async (storageName) => {
    const connection = await openSqliteConnection(storageName);
    const owner = appProcess;
    owner.connections.push(connection);
    const assertAlive = () => {
      if (owner.isKilled) throw new DatabaseClosedError('The process was killed');
    };
    return {
      ...connection,
      async executeScript(sql) {
        assertAlive();
        if (disk.isFull && sql === 'COMMIT') throw new Error('database or disk is full');
        return connection.executeScript(sql);
      },
      async executeStatement(sql, parameters) {
        assertAlive();
        return connection.executeStatement(sql, parameters);
      },
    };
  };

  const announcements: ScanNotice[] = [];
  async function openSession(options: Parameters<typeof openOfflineSession>[0]) {
    const openedSession = await openOfflineSession({ platform, ...options });
    openedSession.capture.onAnnouncement((notice) => announcements.push(notice));
    await openedSession.capture.location.checkAccess();
    return openedSession;
  }
  let session = await openSession({ orders });
  const scanOrder = (order = orders[0], target: ScanTarget = { type: 'route' }) =>
    session.capture.handleCode(order.qrValue, 'ring', target);
  onTestFinished(() => {
    disk.isFull = false;
    return session.dispose();
  });

  return {
    orders,
    gps,
    biometrics,
    photoCapture,
    disk,
    get session() {
      return session;
    },
    get capture() {
      return session.capture;
    },
    platform,
    announcements,
    scanOrder,
    /** Returns `<notice type>:<sound>` for each announcement since the previous call. */
    async takeSounds() {
      await advanceTime(0);
      return announcements.splice(0).map(({ type }) => `${type}:${SOUND_BY_NOTICE_TYPE[type]}`);
    },
    /** Ends the session in order, as the lock does. */
    async restart(userId = 'courier-1') {
      await session.dispose();
      session = await openSession({
        profile: createProfileFixture({ id: userId }),
        orders: userId === 'courier-1' ? [] : orders,
      });
    },
    /** Ends the process with no further write, and starts it again. */
    async crash() {
      appProcess.isKilled = true;
      await Promise.allSettled(
        appProcess.connections.map((connection) => connection.executeScript('ROLLBACK')),
      );
      const announcementCount = announcements.length;
      await session.dispose();
      await advanceTime(0);
      announcements.length = announcementCount;
      appProcess = { isKilled: false, connections: [] };
      session = await openSession({});
    },
    /** Scans the order with an accurate fix, fills in a receiver, and returns the draft's id. */
    async startProof(order = orders[0], changes: Partial<ProofDraft> = {}) {
      const { draftId } = scanOrder(order, { type: 'order', orderId: order.id })!;
      gps.emitReading(DOOR);
      session.capture.updateProof(draftId, { ...RECEIVER, ...changes });
      await advanceTime(0);
      announcements.length = 0;
      return draftId;
    },
    confirmProof: (draftId: string) =>
      session.capture.confirmProof(draftId, { promptMessage: 'Confirm', cancelLabel: 'Cancel' }),
    listDrafts: () => session.capture.drafts.getState().drafts,
    listPayloads: (kind: string) =>
      session.sync.listOutboxItems().flatMap((item) => (item.kind === kind ? item.payload : [])),
    async listDraftRows() {
      await advanceTime(0);
      return session.data.database.read((db) => db.select().from(drafts));
    },
    listAuditEntries: () => session.data.database.read((db) => db.select().from(auditEntries)),
  };
}
