import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { getEvidenceMimeType } from '@constancia/domain';
import initSqlJs, { type Database } from 'sql.js';
import { createStreamPushChannel } from '../../platform/push-stream/streamPushChannel';
import type { EvidenceFiles, KeyValueStorage, SqliteConnection } from '../../platform/storage';
import type { SessionPlatform } from '../session/createUserSession';

// Each request in flight listens to its session's AbortSignal, and Node warns above 10.
setMaxListeners(30);

function connectToDatabase(database: Database): SqliteConnection {
  let isClosed = false;
  const getDatabase = () => {
    if (isClosed) throw new Error('The SQLite connection is closed');
    return database;
  };
  return {
    async executeScript(sql) {
      getDatabase().exec(sql);
    },
    executeStatement: async (sql, parameters) =>
      (getDatabase().exec(sql, parameters)[0]?.values ?? []) as never,
    async close() {
      isClosed = true;
    },
  };
}

function createMemoryEvidenceFiles(files = new Map<string, Uint8Array>()): EvidenceFiles {
  const readFile = (path: string) => {
    const content = files.get(path);
    if (!content) throw new Error(`No evidence file at path=${path}`);
    return content;
  };
  const writeFile = async (path: string, content: string | Uint8Array) => {
    files.set(path, typeof content === 'string' ? Buffer.from(content) : content);
  };
  return {
    writeFile,
    importPhoto: (temporaryUri, path) => writeFile(path, temporaryUri),
    copyFile: async (sourcePath, targetPath) => writeFile(targetPath, readFile(sourcePath)),
    readText: async (path) => Buffer.from(readFile(path)).toString(),
    readBase64: async (path) => Buffer.from(readFile(path)).toString('base64'),
    writeBase64: (path, contentBase64) => writeFile(path, Buffer.from(contentBase64, 'base64')),
    hasFile: async (path) => files.has(path),
    deleteFile: async (path) => void files.delete(path),
    getDisplayUri: async (path) => `memory://${path}`,
    async appendToFormData(formData, fieldName, path) {
      const type = getEvidenceMimeType(path);
      formData.append(fieldName, new Blob([readFile(path) as never], { type }), path);
    },
  };
}

export function createMemoryKeyValueStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

/** One simulated phone. Its storage outlives a session, so a second session is a restart. */
export function createNodePlatform(overrides: Partial<SessionPlatform> = {}) {
  const databaseByName = new Map<string, Database>();
  const filesByName = new Map<string, Map<string, Uint8Array>>();
  const connectionHandlers = new Set<(isConnected: boolean) => void>();
  const foregroundHandlers = new Set<(isForeground: boolean) => void>();
  let isConnected = true;
  let isForeground = true;

  const platform: SessionPlatform = {
    // With no address, a request fails before it opens a socket.
    apiBaseUrl: '',
    appVersion: '1.0.0',
    systemClock: { getWallTimeMs: () => Date.now(), getMonotonicTimeMs: () => Date.now() },
    generateId: () => randomUUID(),
    keyValueStorage: createMemoryKeyValueStorage(),
    async openSqliteConnection(storageName) {
      const database = databaseByName.get(storageName) ?? new (await initSqlJs()).Database();
      databaseByName.set(storageName, database);
      return connectToDatabase(database);
    },
    openEvidenceFiles(storageName) {
      if (!filesByName.has(storageName)) filesByName.set(storageName, new Map());
      return createMemoryEvidenceFiles(filesByName.get(storageName));
    },
    createPushChannel: (options) => createStreamPushChannel(fetch, platform.apiBaseUrl, options),
    connectivity: {
      onConnectionChange(handler) {
        connectionHandlers.add(handler);
        handler(isConnected);
        return () => connectionHandlers.delete(handler);
      },
    },
    appLifecycle: {
      isForeground: () => isForeground,
      onForegroundChange(handler) {
        foregroundHandlers.add(handler);
        return () => foregroundHandlers.delete(handler);
      },
    },
    location: { requestAccess: async () => 'denied', watchPosition: () => () => {} },
    biometrics: { isAvailable: async () => false, authenticate: async () => 'unavailable' },
    photoCapture: {
      capturePhoto: async () => ({ type: 'denied' }),
    },
    ...overrides,
  };

  return Object.assign(platform, {
    /** Changes only what the device reports. It blocks no request. */
    setConnected(value: boolean) {
      isConnected = value;
      for (const handler of connectionHandlers) handler(value);
    },
    setForeground(value: boolean) {
      isForeground = value;
      for (const handler of foregroundHandlers) handler(value);
    },
  });
}
