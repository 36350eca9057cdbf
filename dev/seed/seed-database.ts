import { listEvidencePaths } from '@constancia/domain';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { computeSha256 } from '../../server/src/checksum';
import { insertRows } from '../../server/src/database/bulk-write';
import { runTransaction } from '../../server/src/database/client';
import { auditEntries } from '../../server/src/database/schema/audit';
import { deviceStatuses } from '../../server/src/database/schema/devices';
import { notifications } from '../../server/src/database/schema/notifications';
import { orders, statusHistory } from '../../server/src/database/schema/orders';
import { customers, users, zones } from '../../server/src/database/schema/organization';
import { evidenceFiles, visits } from '../../server/src/database/schema/visits';
import type { AppDependencies } from '../../server/src/dependencies';
import type { ObjectStorage } from '../../server/src/storage/object-storage';
import type { VisitRow } from '../../server/src/visits/serialize-visit';
import { formatTimestamp, MINUTE_MS } from './business-time';
import { drawDoorSvg } from './door-drawing';
import { COURIERS, INACTIVE_COURIER, SUPERVISORS, ZONES } from './organization';
import { createRandom } from './random';
import { buildSeedRows, RANDOM_SEED } from './seed-rows';
import { sampleSignature } from './signature-drawing';

const DOOR_VARIANT_COUNT = 12;
const CONCURRENT_WRITE_COUNT = 64;

const USER_ROWS: (typeof users.$inferInsert)[] = [
  ...[...Object.values(COURIERS), INACTIVE_COURIER].map(
    ({ id, name, dailyGoal, zone, backupZones }) => ({
      id,
      name,
      dailyGoal,
      role: 'courier' as const,
      active: id !== INACTIVE_COURIER.id,
      zoneIds: [zone, ...backupZones].map((item) => item.id),
    }),
  ),
  ...Object.values(SUPERVISORS).map((supervisor) => ({
    ...supervisor,
    role: 'supervisor' as const,
    zoneIds: supervisor.zones.map((zone) => zone.id),
  })),
];

/** Diego's phone lost its connection with work unsent. */
function buildDeviceStatusRows(now: Date): (typeof deviceStatuses.$inferInsert)[] {
  return Object.values(COURIERS).map(({ id: userId }) => {
    const isOffline = userId === COURIERS.diego.id;
    const lastContactAt = formatTimestamp(now.getTime() - 2 * MINUTE_MS);
    return { userId, deviceId: `phone-${userId}`, lastContactAt, unsentCount: isOffline ? 6 : 0 };
  });
}

async function storeEvidence(
  storage: ObjectStorage,
  visitRows: VisitRow[],
): Promise<(typeof evidenceFiles.$inferInsert)[]> {
  const random = createRandom(RANDOM_SEED);
  const photos = await Promise.all(
    Array.from({ length: DOOR_VARIANT_COUNT }, (_, variant) =>
      sharp(Buffer.from(drawDoorSvg(variant)))
        .jpeg()
        .toBuffer(),
    ),
  );
  const files = visitRows.flatMap((visit) =>
    listEvidencePaths(visit).map((path) => ({
      path,
      visitId: visit.id,
      uploadedAt: visit.receivedAt,
      content:
        path === visit.signaturePath
          ? Buffer.from(JSON.stringify(sampleSignature(random)))
          : random.sampleItem(photos),
    })),
  );
  for (let index = 0; index < files.length; index += CONCURRENT_WRITE_COUNT) {
    const batch = files.slice(index, index + CONCURRENT_WRITE_COUNT);
    await Promise.all(batch.map(({ path, content }) => storage.createObject(path, content)));
  }
  return files.map(({ content, ...file }) => ({
    ...file,
    sha256: computeSha256(content),
    byteCount: content.length,
  }));
}

/** Fills an empty, migrated database with the sample company as it stands at `now`. */
export async function seedDatabase(
  { database, evidenceStorage }: Pick<AppDependencies, 'database' | 'evidenceStorage'>,
  now: Date,
): Promise<void> {
  const rows = buildSeedRows(now);
  const visitRows = rows.orders.flatMap((order) => order.visits);
  const evidenceRows = await storeEvidence(
    evidenceStorage,
    visitRows.filter(({ reviewReasons }) => !reviewReasons.includes('evidence_missing')),
  );
  await runTransaction(database, async (transaction) => {
    await insertRows(transaction, zones, Object.values(ZONES));
    await insertRows(transaction, users, USER_ROWS);
    await insertRows(transaction, customers, [
      ...new Map(rows.orders.map(({ customer }) => [customer.id, customer])).values(),
    ]);
    await insertRows(
      transaction,
      orders,
      rows.orders.map(({ order }) => order),
    );
    await insertRows(
      transaction,
      statusHistory,
      rows.orders.flatMap((order) => order.statusHistory),
    );
    await insertRows(transaction, visits, visitRows);
    await insertRows(transaction, evidenceFiles, evidenceRows);
    await insertRows(
      transaction,
      auditEntries,
      rows.orders.flatMap((order) => order.auditEntries),
    );
    await insertRows(transaction, deviceStatuses, buildDeviceStatusRows(now));
    await insertRows(transaction, notifications, rows.notifications);
  });
  await database.execute(sql`analyze`);
}
