/** Write-once storage for evidence. A key is a relative path that the caller has validated. */
export interface ObjectStorage {
  /** Stores `content` durably. Returns false, and changes nothing, when `key` already exists. */
  createObject(key: string, content: Uint8Array): Promise<boolean>;
  /** Returns null when `key` does not exist. */
  readObject(key: string): Promise<Uint8Array<ArrayBuffer> | null>;
}
