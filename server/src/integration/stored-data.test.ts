import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { MIGRATIONS_DIRECTORY } from '../resource-paths';
import { ZONE_POLYGON } from '../testing/fixtures';
import { createTestDatabase } from '../testing/test-database';

const RELEASED_MIGRATION_COUNT = 3;
const RELEASED_ROWS = String.raw`
  insert into zones values ('z', 'Lince', '${JSON.stringify(ZONE_POLYGON)}', 'contractor_1');
  insert into users (id, name, role) values ('u', 'Ana Quispe', 'courier');
  insert into customers select id, 'Elena Muñoz', 'Jr. Risso 318', lat, lng, 'z' from (values
    ('exchanged', -77.035, -12.085), ('far', -12.285, -77.035), ('inside', -12.085, -77.035),
    ('near', -12.085, -77.225), ('zero', 0, 0)) as customer (id, lat, lng);
  insert into orders (id, qr_value, receipt_number, customer_id, zone_id, courier_id, due_date,
    search_text, status_changed_at, updated_at)
  select id, code, id, 'zero', 'z', 'u', '2027-01-07', '', now(), now() from (values
    ('o_1', E'A\r\nB'), ('o_2', E'A\nB'), ('o_3', E'C\x1dD'), ('o_4', 'CD')) as item (id, code);`;

it('gives the coordinates and codes of release 1.0.2 the treatment of a load', async () => {
  const { databaseUrl, dropDatabase } = await createTestDatabase({ migrate: false });
  onTestFinished(dropDatabase);
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  const listValues = async (text: string) =>
    (await client.query({ text, rowMode: 'array' })).rows.flat();
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(
    ({ sql }) => sql,
  );

  for (const statement of migrations
    .toSpliced(RELEASED_MIGRATION_COUNT, 0, [RELEASED_ROWS])
    .flat()) {
    await client.query(statement);
  }

  const expectedIds = ['exchanged', 'far', 'zero'];
  expect(await listValues('select id from customers where (lat, lng) is null order by id')).toEqual(
    expectedIds,
  );
  expect(
    await listValues(
      "select entity_id from audit_entries where action = 'customer.coordinates_discarded' order by 1",
    ),
  ).toEqual(expectedIds);
  expect(await listValues('select qr_value from orders order by id')).toEqual([
    'AB',
    'A\nB',
    'C\u001dD',
    'CD',
  ]);
});
