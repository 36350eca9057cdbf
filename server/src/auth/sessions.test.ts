import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { auditEntries } from '../database/schema/audit';
import { sessions } from '../database/schema/auth';
import { createApiClient } from '../testing/api-client';
import { createSessionFixture, createUserFixture, TEST_DEVICE_ID } from '../testing/fixtures';
import { setUpServerSuite } from '../testing/suite-server';

const { server } = setUpServerSuite();

describe('a session token', () => {
  it('expires after 12 hours', async () => {
    server.setTime('2027-01-07T08:00:00Z');
    const { api } = await createUserFixture(server, 'courier');
    server.setTime('2027-01-07T19:59:59Z');
    expect((await api.get('/me')).status).toBe(200);
    server.setTime('2027-01-07T20:00:00Z');
    expect(await api.get('/me')).toMatchObject({ status: 401, body: { code: 'unauthenticated' } });
  });

  it('is stored as a hash that is not itself a token', async () => {
    const { id, token } = await createUserFixture(server, 'courier');
    const [row] = await server.database.select().from(sessions).where(eq(sessions.userId, id));
    expect(JSON.stringify(row)).not.toContain(token);
    expect((await createApiClient(server.url, row.tokenHash).get('/me')).status).toBe(401);
  });

  it('is not accepted in a URL', async () => {
    const { token } = await createUserFixture(server, 'courier');
    const response = await createApiClient(server.url).get(`/me?access_token=${token}`);
    expect(response.status).toBe(401);
  });
});

describe('DELETE /auth/session', () => {
  it.each([
    ['', 'session.signed_out'],
    ['?reason=lock', 'session.revoked_on_lock'],
  ])('with query "%s" revokes only its own token and audits %s', async (query, action) => {
    const { id, api } = await createUserFixture(server, 'courier');
    const otherSession = await createSessionFixture(server, id);

    expect((await api.sendRequest('DELETE', `/auth/session${query}`)).status).toBe(204);

    expect((await api.get('/me')).status).toBe(401);
    expect((await otherSession.api.get('/me')).status).toBe(200);
    expect(
      await server.database.select().from(auditEntries).where(eq(auditEntries.userId, id)),
    ).toMatchObject([{ action, deviceId: TEST_DEVICE_ID }]);
  });

  it("closes the session's push stream", async () => {
    const { token, api } = await createUserFixture(server, 'courier');
    const stream = await fetch(`${server.url}/notifications/stream`, {
      headers: { Authorization: `Bearer ${token}` },
    });
    expect(server.pushHub.countSubscribers()).toBe(1);
    await api.sendRequest('DELETE', '/auth/session');
    await stream.text();
    expect(server.pushHub.countSubscribers()).toBe(0);
  });
});
