import type { Database, Statement } from 'sql.js';
import { SharedObject } from './expo-objects';
import type { Runtime } from './runtime';

export const CACHE_DIRECTORY = 'file:///cache/';

function createFileSystemModule({ phone: { fileByUri } }: Runtime) {
  class FileSystemEntry extends SharedObject {
    constructor(public uri: string) {
      super();
    }

    validatePath() {}
  }

  class FileSystemFile extends FileSystemEntry {
    get exists() {
      return fileByUri.has(this.uri);
    }

    readContent() {
      if (!this.exists) throw new Error(`File does not exist: uri=${this.uri}`);
      return fileByUri.get(this.uri)!;
    }

    write(content, options) {
      fileByUri.set(this.uri, Buffer.from(content, options?.encoding));
    }

    delete() {
      fileByUri.delete(this.uri);
    }

    moveSync(target: FileSystemFile) {
      fileByUri.set(target.uri, this.readContent());
      this.delete();
      this.uri = target.uri;
    }

    async move(target: FileSystemFile) {
      this.moveSync(target);
    }

    async copy(target: FileSystemFile) {
      fileByUri.set(target.uri, this.readContent());
    }

    async text() {
      return this.readContent().toString();
    }

    async base64() {
      return this.readContent().toString('base64');
    }
  }

  class FileSystemDirectory extends FileSystemEntry {
    listFileUris() {
      return [...fileByUri.keys()].filter((uri) => uri.startsWith(this.uri));
    }

    get exists() {
      return this.listFileUris().length > 0;
    }

    create() {}

    delete() {
      for (const uri of this.listFileUris()) fileByUri.delete(uri);
    }
  }
  return {
    documentDirectory: 'file:///documents/',
    cacheDirectory: CACHE_DIRECTORY,
    FileSystemFile,
    FileSystemDirectory,
  };
}

function createSqliteModule({ phone: { databaseByPath, sqlite }, signal }: Runtime) {
  const statements: Statement[] = [];
  signal.addEventListener('abort', () => {
    for (const statement of statements) statement.free();
    // The end of a process rolls back its transaction. The savepoint opens one if there is none.
    for (const database of databaseByPath.values()) database.exec('savepoint exit; rollback');
  });

  class NativeDatabase {
    isClosed = false;

    constructor(readonly path: string) {}

    getDatabase(): Database {
      if (this.isClosed) throw new Error(`Access to closed resource: path=${this.path}`);
      return databaseByPath.get(this.path)!;
    }

    async initAsync() {
      if (!databaseByPath.has(this.path)) databaseByPath.set(this.path, new sqlite.Database());
    }

    async execAsync(sql: string) {
      this.getDatabase().exec(sql);
    }

    async prepareAsync(target: NativeStatement, sql: string) {
      target.statement = this.getDatabase().prepare(sql);
      statements.push(target.statement);
    }

    async closeAsync() {
      this.isClosed = true;
    }
  }

  class NativeStatement {
    statement: Statement;

    async runAsync(database: NativeDatabase, parameterByIndex: object) {
      this.statement.reset();
      this.statement.bind(Object.values(parameterByIndex));
      const firstRowValues = this.statement.step() ? this.statement.get() : [];
      return { firstRowValues, changes: database.getDatabase().getRowsModified() };
    }

    async getAllAsync() {
      const rows = [];
      while (this.statement.step()) rows.push(this.statement.get());
      return rows;
    }

    async getColumnNamesAsync() {
      return this.statement.getColumnNames();
    }

    async finalizeAsync() {
      this.statement.free();
    }
  }
  return {
    defaultDatabaseDirectory: '/databases',
    ensureDatabasePathExistsAsync: async () => {},
    NativeDatabase,
    NativeStatement,
  };
}

export function createStorageModules(runtime: Runtime) {
  const { secureStore } = runtime.phone;
  return {
    FileSystem: createFileSystemModule(runtime),
    ExpoSQLite: createSqliteModule(runtime),
    ExpoSecureStore: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
      getValueWithKeyAsync: async (key) => secureStore.get(key) ?? null,
      setValueWithKeyAsync: async (value, key) => void secureStore.set(key, value),
      deleteValueWithKeyAsync: async (key) => void secureStore.delete(key),
    },
  };
}
