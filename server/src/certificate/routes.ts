import { LANGUAGES } from '@constancia/domain';
import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import type { AppDependencies } from '../dependencies';
import { allowCallers, idParameterSchema, PROBLEM_RESPONSES, type App } from '../http/route';
import { readCertificateData } from './certificate-data';
import { renderCertificate } from './render-certificate';

const certificateRoute = createRoute({
  method: 'get',
  path: '/deliveries/{id}/certificate',
  tags: ['Evidence'],
  summary: "Download a delivery's one-page certificate, by default in the caller's language",
  ...allowCallers(['supervisor', 'api_key']),
  request: {
    params: idParameterSchema,
    query: z.object({ language: z.enum(LANGUAGES).optional() }),
  },
  responses: {
    200: {
      description: 'The certificate',
      content: { 'application/pdf': { schema: { type: 'string', format: 'binary' } } },
    },
    ...PROBLEM_RESPONSES,
  },
});

export function registerCertificateRoutes(app: App, dependencies: AppDependencies): void {
  app.openapi(certificateRoute, async ({ req, body, get }) => {
    const caller = get('caller');
    const data = await readCertificateData(dependencies, caller, req.valid('param').id);
    const content = await renderCertificate(data, req.valid('query').language ?? caller.language);
    const fileName = `constancia-${data.order.receiptNumber.replace(/[^\w-]+/g, '_')}.pdf`;
    return body(content, 200, {
      'Content-Type': 'application/pdf',
      'Content-Disposition': `attachment; filename="${fileName}"`,
    });
  });
}
