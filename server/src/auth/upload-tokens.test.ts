import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { users } from '../database/schema/organization';
import { createApiClient } from '../testing/api-client';
import { generateTestId } from '../testing/fixtures';
import { createDeliveryRequest, createStatusRequest, reassignOrder } from '../testing/requests';
import { setUpServerSuite } from '../testing/suite-server';
import { revokeUserTokens } from './upload-tokens';

const { server, team, queryRows } = setUpServerSuite();

async function requestUploadToken() {
  const { body } = await team.courier.api.sendRequest('POST', '/auth/upload-token');
  return { ...body, ...createApiClient(server.url, body.token) };
}

const readStatus = async (api) => (await api.get('/notifications/unread-count')).status;

async function deliverAt(api, capturedAt: string) {
  const request = createDeliveryRequest(await team.createOrder(), { capturedAt });
  return (await api.post('/deliveries', request)).body;
}

describe('an upload token', () => {
  it('outlives the session, and expires after 14 days', async () => {
    const api = await requestUploadToken();
    await team.courier.api.sendRequest('DELETE', '/auth/session?reason=lock');
    expect(api.expiresAt).toBe('2027-01-21T15:00:00.000Z');
    server.setTime('2027-01-21T14:59:59Z');
    expect(await readStatus(api)).toBe(200);
    server.setTime(api.expiresAt);
    expect(await readStatus(api)).toBe(401);
  });

  it('is stored as a hash', async () => {
    const { token } = await requestUploadToken();
    const rows = await queryRows('select * from upload_tokens');
    expect(JSON.stringify(rows)).not.toContain(token.split('.')[1]);
  });

  it('revokes itself and no later token', async () => {
    const [earlier, later] = [await requestUploadToken(), await requestUploadToken()];
    expect((await earlier.sendRequest('DELETE', '/auth/upload-token')).status).toBe(204);
    expect([await readStatus(earlier), await readStatus(later)]).toEqual([401, 200]);
  });

  it("is revoked with its user's sessions, unless it is newer than createdBefore", async () => {
    const earlier = await requestUploadToken();
    server.setTime('2027-01-07T16:00:00Z');
    const later = await requestUploadToken();
    const scope = { userId: team.courier.id, createdBefore: '2027-01-07T15:30:00Z' };
    await revokeUserTokens(server.database, scope, server.clock.now());
    expect([await readStatus(earlier), await readStatus(later)]).toEqual([401, 200]);
    expect(await readStatus(team.courier.api)).toBe(401);
    expect(await readStatus(team.otherCourier.api)).toBe(200);
  });
});

describe('a response to an upload token', () => {
  it('holds only the state of a started order and of a stored delivery', async () => {
    const api = await requestUploadToken();
    const order = await team.createOrder();
    const path = `/orders/${order.id}/status`;
    const started = await api.post(path, createStatusRequest(order, 'en_route'));
    expect(started.body).toEqual({ id: order.id, status: 'en_route', version: 2 });

    const request = createDeliveryRequest({ ...order, version: 2 });
    expect((await api.post('/deliveries', request)).body).toEqual({
      id: request.id,
      orderId: order.id,
      onTime: true,
      outcomeState: 'applied',
      reviewState: 'none',
      reviewReasons: [],
      orderVersion: 3,
    });
  });

  it('omits the customer, the receiver and the detail from a refusal', async () => {
    const api = await requestUploadToken();
    const order = await team.createOrder();
    const staleStart = createStatusRequest({ ...order, version: 7 }, 'en_route');
    const refusal = await api.post(`/orders/${order.id}/status`, staleStart);
    expect(refusal.headers.get('Content-Type')).toBe('application/problem+json');
    expect(refusal.body).toEqual({
      type: 'about:blank',
      title: 'Conflict',
      status: 409,
      code: 'order_conflict',
      detail: 'Request failed with code=order_conflict',
      order: { id: order.id, status: 'pending', version: 1 },
    });

    await reassignOrder(team.supervisor, order.id, team.otherCourier.id);
    const { status, body } = await api.post('/deliveries', createDeliveryRequest(order));
    expect([status, body.visit.reviewState]).toEqual([409, 'pending']);
    expect(JSON.stringify(body)).not.toMatch(/Huamán|"lat"|distanceM/);
  });
});

describe('a visit sent with an upload token', () => {
  it.each([
    ['deactivated', { active: false }],
    ['promoted', { role: 'supervisor' }],
  ])('waits for Review when its courier is %s', async (_name, changes) => {
    const api = await requestUploadToken();
    await server.database.update(users).set(changes).where(eq(users.id, team.courier.id));
    expect(await deliverAt(api, '2027-01-07T15:00:00Z')).toMatchObject({
      reviewState: 'pending',
      reviewReasons: ['courier_inactive'],
    });
    const alert = { id: generateTestId('a'), zoneId: team.zone.id, message: 'Street closed' };
    expect((await api.post('/alerts', alert)).status).toBe(403);
  });

  it.each([
    ['the expiry of the session', 0, null, '2027-01-08T03:00:00Z'],
    ['the offline unlock time', 24, null, '2027-01-08T15:00:00Z'],
    ['a lock', 0, 'lock', '2027-01-07T16:00:00Z'],
    ['the offline unlock time that follows a lock', 8, 'lock', '2027-01-07T23:00:00Z'],
    ['a sign-out', 8, 'sign_out', '2027-01-07T16:00:00Z'],
  ])('waits for Review when captured after %s', async (_name, unlockHours, reason, deadline) => {
    server.config.OFFLINE_UNLOCK_HOURS = unlockHours;
    const api = await requestUploadToken();
    server.setTime('2027-01-07T16:00:00Z');
    if (reason) await team.courier.api.sendRequest('DELETE', `/auth/session?reason=${reason}`);
    server.setTime('2027-01-09T15:00:00Z');

    expect((await deliverAt(api, deadline)).reviewState).toBe('none');
    const lateTime = new Date(Date.parse(deadline) + 6 * 60_000).toISOString();
    expect(await deliverAt(api, lateTime)).toMatchObject({
      reviewState: 'pending',
      reviewReasons: ['outside_session'],
    });
  });
});
