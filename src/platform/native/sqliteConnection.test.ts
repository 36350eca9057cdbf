import { openDatabaseAsync } from 'expo-sqlite';
import { openSqliteConnection } from './sqliteConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openMockedConnection(executeForRawResultAsync) {
  const statement = { executeForRawResultAsync, finalizeAsync: jest.fn() };
  const database = { prepareAsync: jest.fn(async () => statement), closeAsync: jest.fn() };
  openDatabaseAsync.mockResolvedValue(database);
  return { database, statement, connection: await openSqliteConnection('user-1') };
}

it('returns rows as arrays from a connection of its own', async () => {
  const { connection, statement } = await openMockedConnection(async (parameters) => ({
    getAllAsync: async () => [parameters],
  }));
  expect(await connection.executeStatement('select ?, ?', ['a', null])).toEqual([['a', null]]);
  expect(openDatabaseAsync).toHaveBeenCalledWith('user-1.db', { useNewConnection: true });
  await connection.close();
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('prepares a repeated statement once, and keeps at most 64', async () => {
  const { connection, database, statement } = await openMockedConnection(async () => ({
    getAllAsync: async () => [],
  }));
  for (let index = 0; index < 70; index++) await connection.executeStatement(`select ${index}`, []);
  await connection.executeStatement('select 0', []);
  expect(database.prepareAsync).toHaveBeenCalledTimes(70);
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(6);
});

it('finalizes a statement that fails', async () => {
  const { connection, statement } = await openMockedConnection(() =>
    Promise.reject(new Error('database or disk is full')),
  );
  await expect(connection.executeStatement('insert', [])).rejects.toThrow('disk is full');
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
