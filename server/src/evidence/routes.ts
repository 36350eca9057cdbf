import {
  evidenceFileSchema,
  evidencePathSchema,
  getEvidenceMimeType,
  MAX_EVIDENCE_BYTES,
  signatureSchema,
} from '@constancia/domain';
import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import { selectPool, type AppDependencies } from '../dependencies';
import { ProblemError } from '../http/problem';
import { allowCallers, describeJsonResponse, PROBLEM_RESPONSES, type App } from '../http/route';
import { readEvidence } from './read-evidence';
import { createEvidenceRecorder } from './store-evidence';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const tags = ['Evidence'];

const uploadSchema = z.object({
  path: evidencePathSchema,
  file: z.instanceof(File).meta({ type: 'string', format: 'binary' }),
});

const uploadRoute = createRoute({
  method: 'post',
  path: '/photos',
  tags,
  summary: 'Upload a photo or a signature that a stored delivery or incident lists',
  ...allowCallers(['courier'], { maxBodyBytes: MAX_EVIDENCE_BYTES + MULTIPART_OVERHEAD_BYTES }),
  request: {
    body: { required: true, content: { 'multipart/form-data': { schema: uploadSchema } } },
  },
  responses: {
    201: describeJsonResponse(evidenceFileSchema, 'The stored file'),
    ...PROBLEM_RESPONSES,
  },
});

const downloadRoute = createRoute({
  method: 'get',
  path: '/photos/{path}',
  tags,
  summary: 'Download a photo or a signature',
  ...allowCallers(['courier', 'supervisor', 'api_key']),
  request: { params: z.object({ path: evidencePathSchema }) },
  responses: {
    200: {
      description: 'The bytes that were uploaded',
      content: {
        'image/jpeg': { schema: { type: 'string', format: 'binary' } },
        'application/json': { schema: signatureSchema },
      },
    },
    ...PROBLEM_RESPONSES,
  },
});

export function registerEvidenceRoutes(app: App, dependencies: AppDependencies): void {
  const storeEvidence = createEvidenceRecorder(selectPool(dependencies, 'uploads'));

  app.openapi(uploadRoute, async ({ req, json, get }) => {
    const { path, file } = req.valid('form');
    if (file.size > MAX_EVIDENCE_BYTES) {
      throw new ProblemError(
        'payload_too_large',
        `file: byteCount=${file.size} exceeds maxByteCount=${MAX_EVIDENCE_BYTES}`,
      );
    }
    const content = Buffer.from(await file.arrayBuffer());
    return json(await storeEvidence(get('caller'), path, content), 201);
  });

  app.openapi(downloadRoute, async ({ req, body, get }) => {
    const { path } = req.valid('param');
    return body(await readEvidence(dependencies, get('caller'), path), 200, {
      'Content-Type': getEvidenceMimeType(path),
    });
  });
}
