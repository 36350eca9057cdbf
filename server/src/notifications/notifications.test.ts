import { pushMessageSchema } from '@constancia/domain';
import { createParser } from 'eventsource-parser';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTeamFixture, createUserFixture, generateTestId } from '../testing/fixtures';
import { createDeliveryRequest } from '../testing/requests';
import { startServerProcess } from '../testing/server-process';
import { setUpServerSuite } from '../testing/suite-server';
import { LISTENER_APPLICATION_NAME } from './event-listener';
import { MAX_STREAMS_PER_USER } from './push-hub';

const { server, team, queryRows } = setUpServerSuite();
const waitUntil = (assertion) => vi.waitFor(assertion, { timeout: 20_000 });
const sendAlert = (values) =>
  team.supervisor.api.post('/alerts', {
    id: generateTestId('a'),
    message: 'Road closed',
    ...values,
  });

async function openStream(user, url = server.url) {
  const abortController = new AbortController();
  onTestFinished(() => abortController.abort());
  const response = await fetch(`${url}/notifications/stream`, {
    headers: { Authorization: `Bearer ${user.token}` },
    signal: abortController.signal,
  });
  const stream = { messages: [], isClosed: false };
  const parser = createParser({
    onEvent: ({ data }) => stream.messages.push(pushMessageSchema.parse(JSON.parse(data))),
  });
  const markClosed = () => (stream.isClosed = true);
  response.body
    .pipeThrough(new TextDecoderStream())
    .pipeTo(new WritableStream({ write: parser.feed }))
    .then(markClosed, markClosed);
  return stream;
}

describe('push stream', () => {
  it('carries a translated notification, a delivery and a sign-out to another process', async () => {
    const otherProcess = await startServerProcess({ DATABASE_URL: server.config.DATABASE_URL });
    onTestFinished(async () => void (await otherProcess.stop('SIGKILL')));
    // The other process checks sessions against the system's clock.
    server.setTime(null);
    Object.assign(team, await createTeamFixture(server));
    const courier = await createUserFixture(server, 'courier', {
      zoneIds: [team.zone.id],
      language: 'es',
    });
    const stream = await openStream(courier, otherProcess.url);
    const supervisorStream = await openStream(team.supervisor, otherProcess.url);

    await sendAlert({ courierId: courier.id, message: 'Vía cerrada\n\ndata: {}' });

    const notification = {
      type: 'alert',
      title: 'Alerta de Sofía Vargas',
      body: 'Vía cerrada\n\ndata: {}',
    };
    await waitUntil(() => expect(stream.messages).toMatchObject([{ notification }]));

    await team.courier.api.post('/deliveries', createDeliveryRequest(await team.createOrder()));
    await waitUntil(() => expect(supervisorStream.messages).toEqual([{ type: 'data_changed' }]));

    await courier.api.sendRequest('DELETE', '/auth/session');
    await waitUntil(() =>
      expect([stream.isClosed, supervisorStream.isClosed]).toEqual([true, false]),
    );
  });

  it("signals a delivery to its zone's supervisors only", async () => {
    const otherStream = await openStream((await createTeamFixture(server)).supervisor);
    const stream = await openStream(team.supervisor);

    await team.courier.api.post('/deliveries', createDeliveryRequest(await team.createOrder()));

    await waitUntil(() => expect(stream.messages).toEqual([{ type: 'data_changed' }]));
    expect(otherStream.messages).toEqual([]);
  });

  it('closes when its session ends', async () => {
    const [stream, otherStream] = [
      await openStream(team.courier),
      await openStream(team.otherCourier),
    ];

    await team.courier.api.sendRequest('DELETE', '/auth/session');

    await waitUntil(() => expect([stream.isClosed, otherStream.isClosed]).toEqual([true, false]));
  });

  it("closes a user's oldest stream above the limit", async () => {
    const streams = [];
    while (streams.length <= MAX_STREAMS_PER_USER) streams.push(await openStream(team.courier));

    await waitUntil(() => expect(streams.findLastIndex((stream) => stream.isClosed)).toBe(0));
  });

  it('recovers a lost LISTEN connection and makes clients catch up', async () => {
    const interruptedStream = await openStream(team.courier);

    await queryRows(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = $1',
      [LISTENER_APPLICATION_NAME],
    );
    await waitUntil(() => expect(interruptedStream.isClosed).toBe(true));
    const stream = await openStream(team.courier);
    await sendAlert({ courierId: team.courier.id });

    await waitUntil(() => expect(stream.messages).toHaveLength(1));
  });
});

describe('inbox', () => {
  it("gives a zone's alert to each of its couriers, who mark only their own as read", async () => {
    expect((await sendAlert({ zoneId: team.zone.id })).body).toEqual({ recipientCount: 2 });
    await sendAlert({ courierId: team.courier.id, message: 'Call the depot' });

    const { body: firstPage } = await team.courier.api.get('/notifications?limit=1');
    const ids = [firstPage.items[0].id];
    expect((await team.otherCourier.api.post('/notifications/read', { ids })).body).toEqual({
      updatedCount: 0,
    });
    await team.courier.api.post('/notifications/read', { ids });

    expect((await team.courier.api.get('/notifications?limit=1')).body.items).toMatchObject([
      { body: 'Call the depot', read: true },
    ]);
    expect(
      (await team.courier.api.get(`/notifications?cursor=${firstPage.nextCursor}`)).body.items,
    ).toMatchObject([{ body: 'Road closed', read: false }]);
  });
});
