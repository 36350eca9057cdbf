import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { auditEntries } from '../database/schema/audit';
import { createTeamFixture } from '../testing/fixtures';
import { setUpServerSuite } from '../testing/suite-server';

const { server } = setUpServerSuite({ OFFLINE_UNLOCK_HOURS: '10' });

describe('/me', () => {
  it("returns the caller's own zones and the company's offline unlock policy", async () => {
    await createTeamFixture(server);
    const { supervisor, zone } = await createTeamFixture(server);
    expect((await supervisor.api.get('/me')).body).toMatchObject({
      id: supervisor.id,
      zones: [{ id: zone.id }],
      offlineUnlockHours: 10,
    });
  });

  it('changes one setting at a time, for the caller only, and audits each', async () => {
    const { courier, otherCourier } = await createTeamFixture(server);
    await courier.api.sendRequest('PATCH', '/me', { language: 'es' });
    const { body } = await courier.api.sendRequest('PATCH', '/me', { biometricEnabled: true });

    expect(body).toMatchObject({ language: 'es', biometricEnabled: true });
    expect((await otherCourier.api.get('/me')).body.language).toBeNull();
    expect(await server.database.$count(auditEntries, eq(auditEntries.userId, courier.id))).toBe(2);
  });

  it('does not let a user change their role, zones or goal', async () => {
    const { courier, zone } = await createTeamFixture(server);
    const changes = { role: 'supervisor', zoneIds: [], dailyGoal: 1 };
    const { body } = await courier.api.sendRequest('PATCH', '/me', changes);
    expect(body).toMatchObject({ role: 'courier', zoneIds: [zone.id], dailyGoal: 20 });
  });
});
