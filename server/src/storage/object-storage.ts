/** Write-once storage. A key is a relative path that the caller has validated. */
export interface ObjectStorage {
  /** Stores `content` durably. Returns false, and changes nothing, when `key` already exists. */
  createObject(key: string, content: Uint8Array): Promise<boolean>;
  /** Returns null when `key` does not exist. */
  readObject(key: string): Promise<Uint8Array<ArrayBuffer> | null>;
}

export interface ListableStorage extends ObjectStorage {
  /** Returns the names of the objects directly in `directory`. */
  listObjectNames(directory: string): Promise<string[]>;
}
