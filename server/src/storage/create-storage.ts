import { isAbsolute } from 'node:path';
import { createDirectoryStorage } from './directory-storage';
import type { ListableStorage } from './object-storage';
import { createS3Storage } from './s3-storage';

const S3_URL_PATTERN = /^https?:\/\/[^:@/]+:[^@/]+@[^/]+\/[^/?]/;

/** A relative directory starts with a dot, so that a word such as "off" is not taken for one. */
export function isStorageUrl(url: string): boolean {
  return isAbsolute(url) || url.startsWith('.') || (S3_URL_PATTERN.test(url) && URL.canParse(url));
}

/** `url` is a directory path or an S3 address with credentials. */
export function createStorage(url: string, requestTimeoutMs?: number): ListableStorage {
  return S3_URL_PATTERN.test(url)
    ? createS3Storage(url, requestTimeoutMs)
    : createDirectoryStorage(url);
}
