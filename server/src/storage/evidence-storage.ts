import { computeSha256 } from '../checksum';
import { createStorage } from './create-storage';
import type { ObjectStorage } from './object-storage';

/** Spreads files over 4,096 directories, since one cannot hold 200,000 new entries a day. */
export function getEvidenceDirectory(path: string): string {
  return computeSha256(path).slice(0, 3);
}

export function getEvidenceKey(path: string): string {
  return `${getEvidenceDirectory(path)}/${path}`;
}

export function mapStorageKeys(
  storage: ObjectStorage,
  getKey: (path: string) => string,
): ObjectStorage {
  return {
    createObject: (path, content) => storage.createObject(getKey(path), content),
    readObject: (path) => storage.readObject(getKey(path)),
  };
}

/** Returns a storage whose keys are evidence paths. */
export function createEvidenceStorage(url: string): ObjectStorage {
  return mapStorageKeys(createStorage(url), getEvidenceKey);
}
