import { integrationEventSchema } from '@constancia/domain';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { recordAudit } from '../audit/record-audit';
import { runTransaction, type QueryExecutor } from '../database/client';
import { encodeCursor } from '../http/cursor';
import { generateTestId } from '../testing/fixtures';
import { openTransaction } from '../testing/open-transaction';
import { createDeliveryRequest, createIncidentRequest } from '../testing/requests';
import { createFeedReader } from './testing/feed-reader';
import { setUpIntegrationSuite } from './testing/integration-suite';

const { server, team, api, queryRows } = setUpIntegrationSuite();

async function recordMarker(executor: QueryExecutor) {
  const entityId = generateTestId('marker');
  await recordAudit(executor, null, { action: 'test.marked', entityId, at: new Date() });
  return entityId;
}

describe('GET /integration/events', () => {
  it('lists each kind of event, with pages that end inside a transaction', async () => {
    const delivery = createDeliveryRequest(await team.createOrder());
    const incident = createIncidentRequest(await team.createOrder());
    await team.courier.api.post('/deliveries', delivery);
    await team.courier.api.post('/incidents', incident);
    const review = { id: 'r1', visitId: incident.id, decision: 'accepted' };
    await team.supervisor.api.post('/reviews', review);
    const reader = createFeedReader(api, { limit: 1 });

    await reader.waitForEvent(({ type }) => type === 'review');

    const events = reader.events.map((event) => integrationEventSchema.parse(event));
    expect(events.slice(2)).toMatchObject([
      { type: 'delivery', id: `delivery:${delivery.id}`, orderId: delivery.orderId },
      { type: 'status_change', data: { status: 'en_route' } },
      { type: 'status_change', data: { status: 'delivered', userId: team.courier.id } },
      { type: 'audit_entry', data: { userId: team.courier.id } },
      { type: 'incident', data: { id: incident.id, reason: 'refused' } },
      { type: 'status_change', data: { status: 'rejected' } },
      { type: 'audit_entry' },
      { type: 'audit_entry', data: { action: 'review.accepted' } },
      { type: 'review', data: { id: incident.id, reviewState: 'accepted' } },
    ]);
  });

  it('lists every event exactly once while writers commit out of order', async () => {
    const reader = createFeedReader(api, { limit: 7 });
    let isWriting = true;
    const runWriter = async (_: unknown, writerIndex: number) => {
      for (let round = 0; round < 6; round += 1) {
        await team.courier.api.post('/deliveries', createDeliveryRequest(await team.createOrder()));
        await runTransaction(server.database, async (transaction) => {
          await recordMarker(transaction);
          await transaction.execute(sql`select pg_sleep(${((writerIndex + round) % 4) * 0.03})`);
          await recordMarker(transaction);
        });
      }
    };
    const writing = Promise.all(Array.from({ length: 6 }, runWriter)).finally(() => {
      isWriting = false;
    });

    while (isWriting) await reader.readAvailableEvents();
    await writing;
    const lastMarkerId = await recordMarker(server.database);
    await reader.waitForEvent(({ data }) => data.entityId === lastMarkerId);

    const expectedRows = await queryRows(`
      select 'audit_entry:' || id as id from audit_entries
      union all select 'review:' || id from audit_entries where action like 'review.%'
      union all select 'status_change:' || id from status_history
      union all select kind || ':' || id from visits`);
    const listIds = (rows) => rows.map(({ id }) => id).sort();
    expect(expectedRows.length).toBeGreaterThan(250);
    expect(listIds(reader.events)).toEqual(listIds(expectedRows));
  });

  it('lists later events while a transaction is open, and its own once it commits', async () => {
    const reader = createFeedReader(api);
    await reader.readAvailableEvents();
    const pagedReader = createFeedReader(api, { cursor: reader.cursor, limit: 1 });
    const listEntityIds = () => pagedReader.events.map(({ data }) => data.entityId);
    const { commit } = await openTransaction(
      server.config.DATABASE_URL,
      "insert into audit_entries (action, entity_id, at) select 'test.marked', unnest(array['a', 'b']), now()",
    );

    const firstMarkerId = await recordMarker(server.database);
    await pagedReader.readAvailableEvents();
    expect(listEntityIds()).toEqual([firstMarkerId]);
    await commit();
    const secondMarkerId = await recordMarker(server.database);
    await pagedReader.readAvailableEvents();

    expect(listEntityIds()).toEqual([firstMarkerId, 'a', 'b', secondMarkerId]);
  });

  it('continues inside a transaction from a cursor that lists no active transactions', async () => {
    const [firstId, secondId] = await runTransaction(server.database, async (transaction) => [
      await recordMarker(transaction),
      await recordMarker(transaction),
    ]);
    const [{ epoch, xid, rowId }] = await queryRows(
      'select epoch, created_xid as xid, id::int as "rowId" from audit_entries, database_state where entity_id = $1',
      [firstId],
    );
    const cursor = encodeCursor({ epoch, xid, lastRow: { sourceIndex: 2, rowId } });
    const reader = createFeedReader(api, { cursor });

    await reader.readAvailableEvents();

    expect(reader.events.map(({ data }) => data.entityId)).toEqual([secondId]);
  });

  it('lists only the requested types, and advances past the others', async () => {
    const reader = createFeedReader(api);
    await reader.readAvailableEvents();
    const delivery = createDeliveryRequest(await team.createOrder());
    await team.courier.api.post('/deliveries', delivery);
    await team.courier.api.post('/incidents', createIncidentRequest(await team.createOrder()));

    const { body } = await api.get(
      `/integration/events?type=delivery,review&cursor=${reader.cursor}`,
    );

    expect(body.items.map(({ id }) => id)).toEqual([`delivery:${delivery.id}`]);
    expect((await api.get(`/integration/events?cursor=${body.nextCursor}`)).body.items).toEqual([]);
  });

  it('refuses a session and a malformed cursor', async () => {
    const { databaseEpoch: epoch } = (await api.get('/integration/events')).body;
    const cursor = encodeCursor({ epoch, xid: '5', lastRow: { sourceIndex: 1, rowId: 'text' } });

    expect((await team.supervisor.api.get('/integration/events')).status).toBe(403);
    expect((await api.get(`/integration/events?cursor=${cursor}`)).body.code).toBe(
      'invalid_cursor',
    );
  });
});
