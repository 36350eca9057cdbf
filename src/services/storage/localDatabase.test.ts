import { readdirSync, readFileSync } from 'node:fs';
import { getTableConfig } from 'drizzle-orm/sqlite-core';
import { describe, expect, it, vi } from 'vitest';
import { createNodePlatform } from '../testing/nodePlatform';
import { DatabaseClosedError, openLocalDatabase } from './localDatabase';
import migrationScripts from './migrations/scripts.json';
import * as schema from './schema';
import { readSyncState, writeSyncState } from './syncState';

async function openDatabase() {
  const connection = await createNodePlatform().openSqliteConnection('test');
  return { connection, database: await openLocalDatabase(connection) };
}

const readValue = (database) => database.read((db) => readSyncState(db, 'changesCursor'));

describe('migrations', () => {
  it('bundles every generated file', () => {
    const directory = new URL('migrations/', import.meta.url);
    const fileNames = readdirSync(directory).filter((name) => name.endsWith('.sql'));
    expect(migrationScripts).toEqual(
      fileNames.sort().map((name) => readFileSync(new URL(name, directory), 'utf8')),
    );
  });

  it('keep every row of a version 1.0.0 database', async () => {
    const connection = await createNodePlatform().openSqliteConnection('test');
    const queryValues = async (sql) => (await connection.executeStatement(sql, [])).flat();
    await connection.executeScript(`${migrationScripts[0]}\nPRAGMA user_version = 1;`);
    const tableNames = await queryValues(
      "select name from sqlite_master where type = 'table' and name not like 'sqlite_%'",
    );
    const expectedValuesByQuery = new Map();
    for (const tableName of tableNames) {
      const columnNames = await queryValues(`select name from pragma_table_info('${tableName}')`);
      await queryValues(`insert into ${tableName} values (${[...columnNames.keys()]})`);
      const query = `select ${columnNames} from ${tableName}`;
      expectedValuesByQuery.set(query, await queryValues(query));
    }

    await openLocalDatabase(connection);
    expect(await queryValues('PRAGMA user_version')).toEqual([migrationScripts.length]);
    expect(expectedValuesByQuery.size).toBe(9);
    for (const [query, expectedValues] of expectedValuesByQuery) {
      expect(await queryValues(query)).toEqual(expectedValues);
    }
  });

  it('create every column and index of the schema', async () => {
    const { connection } = await openDatabase();
    const listNames = async (pragma, tableName) =>
      (await connection.executeStatement(`select name from ${pragma}(?)`, [tableName])).flat();
    for (const { name, columns, indexes } of Object.values(schema).map(getTableConfig)) {
      expect((await listNames('pragma_table_info', name)).sort()).toEqual(
        columns.map((column) => column.name).sort(),
      );
      expect(await listNames('pragma_index_list', name)).toEqual(
        expect.arrayContaining(indexes.map(({ config }) => config.name)),
      );
    }
  });
});

describe('openLocalDatabase', () => {
  it('forces each commit to disk', async () => {
    const { connection } = await openDatabase();
    expect(await connection.executeStatement('PRAGMA synchronous', [])).toEqual([[2]]);
    expect(await connection.executeStatement('PRAGMA fullfsync', [])).toEqual([[1]]);
  });

  it('runs overlapping transactions one after another', async () => {
    const { database } = await openDatabase();
    const incrementValue = () =>
      database.write(async (db) => {
        const value = Number(await readSyncState(db, 'changesCursor'));
        await writeSyncState(db, 'changesCursor', String(value + 1));
      });
    await Promise.all(Array.from({ length: 20 }, incrementValue));
    expect(await readValue(database)).toBe('20');
  });

  it('reports a full disk, rolls back, and stays usable', async () => {
    const { connection, database } = await openDatabase();
    await connection.executeScript('PRAGMA max_page_count = 1');
    const onCommit = vi.fn();
    const write = database.write(async (transaction) => {
      await writeSyncState(transaction, 'changesCursor', 'uncommitted');
      transaction.afterCommit(onCommit);
      await writeSyncState(transaction, 'queryCache', 'x'.repeat(100_000));
    });
    await expect(write).rejects.toMatchObject({ cause: { message: 'database or disk is full' } });
    expect(await readValue(database)).toBeNull();

    await database.write((db) => writeSyncState(db, 'changesCursor', 'committed'));
    expect(await readValue(database)).toBe('committed');
    expect(onCommit).not.toHaveBeenCalled();
  });

  it('rejects an operation that is requested after close', async () => {
    const { database } = await openDatabase();
    await database.close();
    await expect(readValue(database)).rejects.toBeInstanceOf(DatabaseClosedError);
  });
});
