import { readFile } from 'node:fs/promises';
import { UPLOAD_TOKEN_ROUTES } from '../auth/upload-access';
import type { App } from '../http/route';
import { resolvePackageFile } from '../resource-paths';

// Addresses are relative, so that the page also works under a reverse proxy's path prefix.
const PAGE_HTML = `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Constancia API</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="docs/swagger-ui.css" />
  </head>
  <body>
    <main id="docs"></main>
    <script src="docs/swagger-ui-bundle.js"></script>
    <script src="docs/start.js"></script>
  </body>
</html>`;
const START_SCRIPT = `SwaggerUIBundle({ url: 'openapi.json', dom_id: '#docs', validatorUrl: null });`;
const SCRIPT_HEADERS = { 'Content-Type': 'text/javascript; charset=utf-8' };
const HEADERS_BY_ASSET_NAME = {
  'swagger-ui.css': { 'Content-Type': 'text/css; charset=utf-8' },
  'swagger-ui-bundle.js': SCRIPT_HEADERS,
};

/** Serves the OpenAPI document, and a page for it that loads nothing from another host. */
export function registerDocsRoutes(app: App): void {
  const bearerScheme = { type: 'http', scheme: 'bearer' } as const;
  for (const name of ['session', 'uploadToken', 'apiKey']) {
    app.openAPIRegistry.registerComponent('securitySchemes', name, bearerScheme);
  }
  for (const definition of app.openAPIRegistry.definitions) {
    if (definition.type !== 'route') continue;
    const { route } = definition;
    if (UPLOAD_TOKEN_ROUTES[`${route.method.toUpperCase()} ${route.path}`]) {
      route.security = [...(route.security ?? []), { uploadToken: [] }];
    }
  }
  let document: object | undefined;
  app.get('/openapi.json', ({ json }) => {
    // Anyone may request it, so it is generated once.
    document ??= app.getOpenAPI31Document({
      openapi: '3.1.0',
      info: { title: 'Constancia API', version: '1' },
      servers: [{ url: '.' }],
    });
    return json(document);
  });

  app.get('/docs', ({ html }) => html(PAGE_HTML));
  app.get('/docs/start.js', ({ body }) => body(START_SCRIPT, 200, SCRIPT_HEADERS));
  for (const [name, headers] of Object.entries(HEADERS_BY_ASSET_NAME)) {
    const filePath = resolvePackageFile(`swagger-ui-dist/${name}`);
    app.get(`/docs/${name}`, async ({ body }) => body(await readFile(filePath), 200, headers));
  }
}
