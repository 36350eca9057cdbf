import type { SyncedOrder } from '@constancia/domain';
import { afterEach, beforeEach, onTestFinished, vi } from 'vitest';
import { auditEntries, drafts } from '../../storage/schema';
import { ManualLocationProvider } from '../location/testing/manualLocationProvider';
import type { UserSession } from '../../session/userSession';
import { createOrderFixture, createProfileFixture } from '../../testing/fixtures';
import { createNodePlatform } from '../../testing/nodePlatform';
import { openOfflineSession } from '../../testing/openOfflineSession';
import type { ProofDraft } from '../draft';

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
  const { openSqliteConnection } = platform;
  platform.openSqliteConnection = async (storageName) => {
    const connection = await openSqliteConnection(storageName);
    return {
      ...connection,
      async executeScript(sql) {
        if (disk.isFull && sql === 'COMMIT') throw new Error('database or disk is full');
        return connection.executeScript(sql);
      },
    };
  };

  let session: UserSession = await openOfflineSession({ platform, orders });
  await session.capture.location.checkAccess();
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
    async restart(userId = 'courier-1') {
      await session.dispose();
      session = await openOfflineSession({
        platform,
        profile: createProfileFixture({ id: userId }),
      });
      await session.capture.location.checkAccess();
    },
    /** Scans the order with an accurate fix, fills in a receiver, and returns the draft's id. */
    async startProof(order = orders[0], changes: Partial<ProofDraft> = {}) {
      const { draftId, fixSettled } = session.capture.recordScan({ order, scanMethod: 'ring' });
      gps.emitReading({ lat: -12.12, lng: -77.03 });
      await fixSettled;
      session.capture.updateProof(draftId, { ...RECEIVER, ...changes });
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
