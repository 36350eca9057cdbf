import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { orderDetailSchema } from '@constancia/domain';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createSessionFixture } from '../testing/fixtures';
import { createTestDatabase } from '../testing/test-database';
import { startTestServer } from '../testing/test-server';
import { MIGRATIONS_DIRECTORY } from '../resource-paths';
import { createDatabase } from './client';
import { migrateDatabase } from './migrate';

const INITIAL_SCHEMA_ROWS = `
  insert into zones values ('z_1', 'Lince', '[[0,0],[0,2],[2,2]]', 'contractor_1');
  insert into users (id, name, role) values ('u_1', 'Ana Quispe', 'courier');
  insert into customers values ('c_1', 'Elena Muñoz', 'Jr. Risso 318', 1, 1, 'z_1');
  insert into orders (id, receipt_number, qr_value, customer_id, zone_id, courier_id, status, due_date,
    search_text, status_changed_at, updated_at)
  values ('o_1', 'S001-1', 'GN1', 'c_1', 'z_1', 'u_1', 'delivered', '2027-01-07', '', now(), now());
  insert into visits (id, kind, order_id, courier_id, zone_id, occurred_at, business_date, business_hour,
    on_time, lat, lng, outcome, outcome_state, scanned_value, scan_method, location_captured_at,
    receiver_name, receiver_relation, review_state, order_version, request_hash, received_at)
  values ('d_1', 'delivery', 'o_1', 'u_1', 'z_1', now(), '2027-01-07', 10, true, 1, 1, 'delivered',
    'applied', 'GN1', 'ring', now(), 'Elena Muñoz', 'holder', 'none', 2, 'hash', now());`;

async function copyFirstMigrations(migrationCount) {
  const directory = await mkdtemp(join(tmpdir(), 'constancia-migrations-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const journalPath = join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(
    journalPath,
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, migrationCount) }),
  );
  return directory;
}

describe('migrateDatabase', () => {
  it('opens data of the initial schema whole, also when two processes migrate at once', async () => {
    const { databaseUrl, dropDatabase } = await createTestDatabase({ migrate: false });
    onTestFinished(dropDatabase);
    await migrateDatabase(databaseUrl, await copyFirstMigrations(2));
    const pool = createDatabase(databaseUrl).$client;
    onTestFinished(() => pool.end());
    await pool.query(INITIAL_SCHEMA_ROWS);
    const readRows = async () =>
      (
        await pool.query(
          'select to_json(orders) as order, to_json(visits) as visit from orders, visits',
        )
      ).rows;
    const expectedRows = await readRows();
    expect(expectedRows[0].visit).not.toHaveProperty('handover_method');

    await Promise.all([migrateDatabase(databaseUrl), migrateDatabase(databaseUrl)]);

    expect(await readRows()).toMatchObject(expectedRows);
    const server = await startTestServer({ DATABASE_URL: databaseUrl });
    onTestFinished(server.stop);
    const { api } = await createSessionFixture(server, 'u_1');
    expect(orderDetailSchema.parse((await api.get('/orders/o_1')).body)).toMatchObject({
      unattendedAllowed: false,
      visits: [{ receiverName: 'Elena Muñoz', handoverMethod: 'in_person', integritySignals: [] }],
    });
  });
});
