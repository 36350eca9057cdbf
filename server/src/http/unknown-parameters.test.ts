import { describe, expect, it } from 'vitest';
import { createApiClient } from '../testing/api-client';
import { setUpServerSuite } from '../testing/suite-server';

const { server, team } = setUpServerSuite();

describe('an unknown query parameter', () => {
  it('gets a 400 that names it on every route that takes a bearer token', async () => {
    const { api } = team.supervisor;
    const { paths } = (await api.get('/openapi.json')).body;
    const routes = Object.entries(paths).flatMap(([path, operations]) =>
      Object.entries(operations).flatMap(([method, { security }]) =>
        security ? { method: method.toUpperCase(), path: path.replace(/{\w+}/g, 'a') } : [],
      ),
    );

    expect(routes.length).toBeGreaterThan(25);
    for (const { method, path } of routes) {
      const { body } = await api.sendRequest(method, `${path}?contractorr=A`);
      expect(body, `${method} ${path}`).toMatchObject({
        status: 400,
        errors: [{ field: 'contractorr' }],
      });
    }
  });

  it('is ignored on a public route, and declared ones pass', async () => {
    expect((await createApiClient(server.url).get('/health?probe=1')).status).toBe(200);
    expect((await team.courier.api.get('/orders/changes?limit=1')).status).toBe(200);
  });
});
