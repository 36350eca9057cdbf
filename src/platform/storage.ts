/** The subset of AsyncStorage that holds settings and filters. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** The Keychain of some iOS releases refuses a longer value. */
export const MAX_SECURE_VALUE_BYTES = 2048;

/**
 * Holds secrets under any key. `setItem` rejects a value over `MAX_SECURE_VALUE_BYTES`, and
 * `getItem` rejects until the first unlock after a boot. On iOS, entries outlive an uninstallation.
 */
export type SecureStorage = Omit<KeyValueStorage, 'getAllKeys'>;

export type SqliteValue = string | number | null;

/** One SQLite connection. Callers serialise access to it. */
export interface SqliteConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays of column values. */
  executeStatement(sql: string, parameters: SqliteValue[]): Promise<SqliteValue[][]>;
  close(): Promise<void>;
}

/**
 * One user's evidence directory. Each `path` is a relative key: `<id>.jpg` or `<id>.json`.
 * No write is forced to disk, so a new file needs an entry in `EvidenceJournal`.
 */
export interface EvidenceFiles {
  /** Moves a photo returned by `PhotoCapture` out of the purgeable cache. */
  importPhoto(temporaryUri: string, path: string): Promise<void>;
  writeFile(path: string, content: string | Uint8Array): Promise<void>;
  writeBase64(path: string, contentBase64: string): Promise<void>;
  /** Replaces a file that already exists at `targetPath`. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  readText(path: string): Promise<string>;
  readBase64(path: string): Promise<string>;
  hasFile(path: string): Promise<boolean>;
  /** Does nothing when the file is absent. */
  deleteFile(path: string): Promise<void>;
  /** Returns a URI for expo-image. It is valid for this process only and is never stored. */
  getDisplayUri(path: string): Promise<string>;
  /** Appends the file as a multipart part, with `path` as its file name. */
  appendToFormData(formData: FormData, fieldName: string, path: string): Promise<void>;
}
