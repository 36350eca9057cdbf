import { describe, expect, it } from 'vitest';
import { setUpServerSuite, SUITE_TIME } from '../testing/suite-server';

const { team, queryRows } = setUpServerSuite();

describe('audit trail', () => {
  it("stores a phone's entry once, under the caller's identity", async () => {
    const items = [
      {
        id: 'entry_1',
        action: 'scan.mismatched',
        entityId: 'o_1',
        at: SUITE_TIME,
        userId: 'u_other',
      },
    ];

    expect((await team.courier.api.post('/audit-entries', { items })).body).toEqual({
      storedCount: 1,
    });
    expect((await team.courier.api.post('/audit-entries', { items })).body).toEqual({
      storedCount: 0,
    });

    expect(await queryRows("select user_id from audit_entries where entity_id = 'o_1'")).toEqual([
      { user_id: team.courier.id },
    ]);
  });

  it.each([
    'zones',
    'users',
    'customers',
    'orders',
    'status_history',
    'visits',
    'evidence_files',
    'notifications',
    'audit_entries',
  ])('has the database refuse to delete from %s', async (tableName) => {
    await expect(queryRows(`delete from ${tableName}`)).rejects.toThrow(
      'operation=DELETE is not allowed',
    );
    await expect(queryRows(`truncate ${tableName} cascade`)).rejects.toThrow(
      'operation=TRUNCATE is not allowed',
    );
  });

  it('has the database refuse to change an entry', async () => {
    await expect(queryRows("update audit_entries set action = 'changed'")).rejects.toThrow(
      'operation=UPDATE is not allowed',
    );
  });
});
