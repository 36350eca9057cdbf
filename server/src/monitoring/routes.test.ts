import { describe, expect, it, onTestFinished } from 'vitest';
import { backups } from '../database/schema/operations';
import { createApiClient } from '../testing/api-client';
import { createApiKeyFixture } from '../testing/fixtures';
import { setUpServerSuite } from '../testing/suite-server';
import { createTestDatabase } from '../testing/test-database';
import { startTestServer } from '../testing/test-server';

const { server, team } = setUpServerSuite();

describe('GET /health', () => {
  it('needs no token, and fails only once the database is gone', async () => {
    const { databaseUrl, dropDatabase } = await createTestDatabase();
    const { url, stop } = await startTestServer({ DATABASE_URL: databaseUrl, LOG_LEVEL: 'silent' });
    onTestFinished(stop);

    const healthyResponse = await createApiClient(url).get('/health');
    await dropDatabase();

    expect(healthyResponse.body).toEqual({ status: 'ok' });
    expect((await createApiClient(url).get('/health')).status).toBe(503);
  });
});

describe('GET /metrics', () => {
  it('needs an API key', async () => {
    expect((await createApiClient(server.url).get('/metrics')).status).toBe(401);
    expect((await team.supervisor.api.get('/metrics')).status).toBe(403);
  });

  it('labels requests by route pattern, never by path', async () => {
    const { api } = await createApiKeyFixture(server);
    await api.get('/orders/private-id');
    await api.get('/private-path');
    await team.courier.api.get('/orders/changes');

    const metrics = String((await api.get('/metrics')).body);

    expect(metrics).toContain('_count{method="GET",route="/orders/:id",status="404"} 1');
    expect(metrics).toContain('_count{method="GET",route="/orders/changes",status="200"} 1');
    expect(metrics).not.toContain('private');
  });

  it("reports the newest backup's age, which is infinite before the first", async () => {
    const { api } = await createApiKeyFixture(server);
    const readAge = async () =>
      /^constancia_last_backup_age_seconds (.+)/m.exec((await api.get('/metrics')).body)[1];

    expect(await readAge()).toBe('+Inf');
    await server.database.insert(backups).values([
      { id: '2', startedAt: '2027-01-07T14:00:00Z', damagedEvidenceCount: 0 },
      { id: '1', startedAt: '2027-01-06T14:00:00Z', damagedEvidenceCount: 0 },
    ]);
    expect(await readAge()).toBe('3600');
  });
});
