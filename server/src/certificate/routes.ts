import {
  archiveRequestSchema,
  certificateLookupQuerySchema,
  certifiedVisitListSchema,
  getCertificatePath,
  LANGUAGES,
  VISIT_KINDS,
  type Visit,
} from '@constancia/domain';
import { createRoute } from '@hono/zod-openapi';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { recordAudit } from '../audit/record-audit';
import { visits } from '../database/schema/visits';
import type { AppDependencies } from '../dependencies';
import {
  buildAttachmentHeaders,
  createLoggedStream,
  describeFileResponse,
  sanitizeFileName,
} from '../http/file-response';
import { ProblemError } from '../http/problem';
import {
  allowCallers,
  describeJsonBody,
  describeJsonResponse,
  idParameterSchema,
  PROBLEM_RESPONSES,
  type App,
} from '../http/route';
import { readCertificateData } from './certificate-data';
import { listCertifiedVisits } from './certificate-reference';
import { createArchive } from './create-archive';
import { listReadableVisits } from './list-readable-visits';
import { renderInWorker } from './render-in-worker';

const tags = ['Evidence'];

const lookupRoute = createRoute({
  method: 'get',
  path: '/certificates',
  tags,
  summary: 'Find the visit whose certificate has a reference',
  ...allowCallers(['supervisor', 'api_key']),
  request: { query: certificateLookupQuerySchema },
  responses: {
    200: describeJsonResponse(certifiedVisitListSchema, 'The matching visits'),
    ...PROBLEM_RESPONSES,
  },
});

const archiveRoute = createRoute({
  method: 'post',
  path: '/certificates/archive',
  tags,
  summary: 'Download the certificates and original files of up to 1,000 receipts',
  ...allowCallers(['supervisor', 'api_key'], { allowsReadOnly: true }),
  request: { body: describeJsonBody(archiveRequestSchema) },
  responses: {
    200: describeFileResponse('application/zip', 'The files, `index.csv` and `SHA256SUMS`'),
    ...PROBLEM_RESPONSES,
  },
});

function registerDownloadRoute(app: App, dependencies: AppDependencies, kind: Visit['kind']): void {
  const { database, clock } = dependencies;
  const route = createRoute({
    method: 'get',
    path: getCertificatePath({ kind, id: '{id}' }),
    tags,
    summary: `Download the ${kind}'s one-page certificate, by default in the caller's language`,
    ...allowCallers(['supervisor', 'api_key']),
    request: {
      params: idParameterSchema,
      query: z.object({ language: z.enum(LANGUAGES).optional() }),
    },
    responses: {
      200: describeFileResponse('application/pdf', 'The certificate'),
      ...PROBLEM_RESPONSES,
    },
  });

  app.openapi(route, async ({ req, body, get }) => {
    const caller = get('caller');
    const { id } = req.valid('param');
    const [row] = await listReadableVisits(database, caller, eq(visits.id, id));
    if (!row) throw new ProblemError('not_found', `No ${kind} with id=${id}`);
    if (row.kind !== kind) {
      throw new ProblemError(
        'not_found',
        `id=${id} has kind=${row.kind}; use ${getCertificatePath(row)}`,
      );
    }
    const language = req.valid('query').language ?? caller.language;
    const content = await renderInWorker(await readCertificateData(dependencies, row, language));
    await recordAudit(database, caller, {
      action: 'certificate.issued',
      entityId: id,
      at: clock.now(),
    });
    const fileName = `constancia-${sanitizeFileName(row.snapshot.receiptNumber)}.pdf`;
    return body(content, 200, buildAttachmentHeaders('application/pdf', fileName));
  });
}

export function registerCertificateRoutes(app: App, dependencies: AppDependencies): void {
  const { database, logger } = dependencies;

  for (const kind of VISIT_KINDS) registerDownloadRoute(app, dependencies, kind);

  app.openapi(lookupRoute, async ({ req, json, get }) => {
    const items = await listCertifiedVisits(database, get('caller'), req.valid('query').reference);
    return json({ items }, 200);
  });

  app.openapi(archiveRoute, async ({ req, body, get }) => {
    const caller = get('caller');
    const { receiptNumbers, language = caller.language } = req.valid('json');
    const { content } = await createArchive(dependencies, { caller, receiptNumbers, language });
    const headers = buildAttachmentHeaders('application/zip', 'constancias.zip');
    return body(createLoggedStream(content, logger), 200, headers);
  });
}
