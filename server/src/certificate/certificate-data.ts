import {
  signatureSchema,
  type Delivery,
  type ReviewItem,
  type Signature,
} from '@constancia/domain';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import type { Caller } from '../auth/caller';
import { getFirstRow } from '../database/client';
import { evidenceFiles, visits } from '../database/schema/visits';
import { getToday, type AppDependencies } from '../dependencies';
import { readVerifiedFile } from '../evidence/read-evidence';
import { ProblemError } from '../http/problem';
import { readReviewItem } from '../reviews/list-reviews';

/** About 300 dpi at the printed size, and small enough to share over a phone's connection. */
const PHOTO_SIZE_PX = 720;

export interface CertificateFile<Content> {
  path: string;
  /** Null while the file is still on the phone. */
  upload: { sha256: string; content: Content } | null;
}

export interface CertificateData extends Omit<ReviewItem, 'visit'> {
  delivery: Delivery;
  receivedAt: string;
  signature: CertificateFile<Signature> | null;
  photos: CertificateFile<Buffer>[];
  issuedAt: string;
  timeZone: string;
}

function parseSignature(bytes: Uint8Array): Signature {
  return signatureSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
}

function resizePhoto(bytes: Uint8Array): Promise<Buffer> {
  return sharp(bytes, { failOn: 'error', autoOrient: true })
    .resize(PHOTO_SIZE_PX, PHOTO_SIZE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
}

export async function readCertificateData(
  dependencies: AppDependencies,
  caller: Caller,
  deliveryId: string,
): Promise<CertificateData> {
  const { database, evidenceStorage, clock, config } = dependencies;
  const today = getToday(dependencies);
  const { visit, ...item } = await readReviewItem(database, caller, deliveryId, today);
  if (visit.kind !== 'delivery') {
    throw new ProblemError('not_found', `id=${deliveryId} is an incident, expected a delivery`);
  }
  const rows = await database
    .select({ receivedAt: visits.receivedAt, file: evidenceFiles })
    .from(visits)
    .leftJoin(evidenceFiles, eq(evidenceFiles.visitId, visits.id))
    .where(eq(visits.id, deliveryId));

  async function readFile<Content>(
    path: string,
    decode: (bytes: Uint8Array) => Content | Promise<Content>,
  ): Promise<CertificateFile<Content>> {
    const file = rows.find((row) => row.file?.path === path)?.file;
    if (!file) return { path, upload: null };
    const content = await decode(await readVerifiedFile(evidenceStorage, file));
    return { path, upload: { sha256: file.sha256, content } };
  }

  return {
    ...item,
    delivery: visit,
    receivedAt: getFirstRow(rows).receivedAt,
    signature: visit.signaturePath ? await readFile(visit.signaturePath, parseSignature) : null,
    photos: await Promise.all(visit.photoPaths.map((path) => readFile(path, resizePhoto))),
    issuedAt: clock.now().toISOString(),
    timeZone: config.BUSINESS_TIME_ZONE,
  };
}
