import { openDatabaseAsync } from 'expo-sqlite';
import { openSqliteConnection } from './sqliteConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openMockedConnection(executeForRawResultAsync) {
  const statement = { executeForRawResultAsync, finalizeAsync: jest.fn() };
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  return { statement, connection: await openSqliteConnection('user-1') };
}

it('returns rows as arrays from a connection of its own', async () => {
  const { connection, statement } = await openMockedConnection(async (parameters) => ({
    getAllAsync: async () => [parameters],
  }));
  expect(await connection.executeStatement('select ?, ?', ['a', null])).toEqual([['a', null]]);
  expect(openDatabaseAsync).toHaveBeenCalledWith('user-1.db', { useNewConnection: true });
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('finalizes a statement that fails', async () => {
  const { connection, statement } = await openMockedConnection(() =>
    Promise.reject(new Error('database or disk is full')),
  );
  await expect(connection.executeStatement('insert', [])).rejects.toThrow('disk is full');
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
