import { z } from 'zod';
import { orderSchema } from '../model/order';
import { LANGUAGES } from '../model/organization';
import { visitSchema, visitSnapshotSchema, type Visit } from '../model/visit';
import { parseCertificateReference } from '../rules/certificate-reference';

export const MAX_ARCHIVE_RECEIPT_COUNT = 1000;

export function getCertificatePath({ kind, id }: Pick<Visit, 'kind' | 'id'>): string {
  return `/${kind === 'delivery' ? 'deliveries' : 'incidents'}/${id}/certificate`;
}

/** `GET /certificates`. */
export const certificateLookupQuerySchema = z.object({
  reference: z
    .string()
    .transform(parseCertificateReference)
    .pipe(z.string('Expected a reference such as 7F3A-09BC-D214')),
});

export const certifiedVisitSchema = z.object({
  reference: z.string(),
  visit: visitSchema,
  snapshot: visitSnapshotSchema,
});
export type CertifiedVisit = z.infer<typeof certifiedVisitSchema>;

/** `items` is empty when no visit that the caller may read has the reference. */
export const certifiedVisitListSchema = z.object({ items: z.array(certifiedVisitSchema) });

/** `POST /certificates/archive`. */
export const archiveRequestSchema = z.strictObject({
  receiptNumbers: z.array(orderSchema.shape.receiptNumber).min(1).max(MAX_ARCHIVE_RECEIPT_COUNT),
  language: z.enum(LANGUAGES).optional(),
});
