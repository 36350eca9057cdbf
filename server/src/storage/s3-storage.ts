import { createHash } from 'node:crypto';
import { AwsClient } from 'aws4fetch';
import type { ListableStorage } from './object-storage';

const DEFAULT_REQUEST_TIMEOUT_MS = 120_000;
const RETRY_COUNT = 3;
const DEFAULT_S3_REGION = 'us-east-1';

/** Sufficient for error codes and for this product's keys, which need no XML escapes. */
function listElementTexts(xml: string, elementName: string): string[] {
  return xml.match(new RegExp(`(?<=<${elementName}>)[^<]*`, 'g')) ?? [];
}

/** `url` has the form `https://KEY:SECRET@HOST/BUCKET[/PREFIX][?region=REGION]`. */
export function createS3Storage(
  url: string,
  requestTimeoutMs = DEFAULT_REQUEST_TIMEOUT_MS,
): ListableStorage {
  const { origin, pathname, username, password, searchParams } = new URL(url);
  const [bucket, ...prefixSegments] = pathname.split('/').filter(Boolean);
  const prefix = prefixSegments.map((segment) => `${segment}/`).join('');
  const client = new AwsClient({
    accessKeyId: decodeURIComponent(username),
    secretAccessKey: decodeURIComponent(password),
    service: 's3',
    region: searchParams.get('region') ?? DEFAULT_S3_REGION,
    retries: RETRY_COUNT,
  });

  /** Returns the response body, or null for `expectedFailureStatus`. */
  async function sendRequest(
    path: string,
    request: RequestInit,
    expectedFailureStatus?: number,
  ): Promise<Buffer<ArrayBuffer> | null> {
    const requestUrl = `${origin}/${bucket}${path}`;
    const description = `S3 request failed: method=${request.method}, url=${requestUrl}`;
    const response = await client
      .fetch(requestUrl, { ...request, signal: AbortSignal.timeout(requestTimeoutMs) })
      .catch((error: Error) => {
        throw new Error(`${description}, cause=${error.cause ?? error}`);
      });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.ok) return body;
    const [code] = listElementTexts(body.toString(), 'Code');
    if (response.status === expectedFailureStatus && code !== 'NoSuchBucket') return null;
    throw new Error(`${description}, status=${response.status}, code=${code ?? 'none'}`);
  }

  return {
    async createObject(key, content) {
      const path = `/${prefix}${key}`;
      // Some S3-compatible servers ignore If-None-Match.
      if (await sendRequest(path, { method: 'HEAD' }, 404)) return false;
      const headers = {
        'If-None-Match': '*',
        'Content-MD5': createHash('md5').update(content).digest('base64'),
      };
      return (await sendRequest(path, { method: 'PUT', headers, body: content }, 412)) !== null;
    },

    readObject: (key) => sendRequest(`/${prefix}${key}`, { method: 'GET' }, 404),

    async listObjectNames(directory) {
      const keyPrefix = decodeURIComponent(`${prefix}${directory}/`);
      const query = new URLSearchParams({ 'list-type': '2', prefix: keyPrefix, delimiter: '/' });
      const names: string[] = [];
      for (;;) {
        const xml = String(await sendRequest(`?${query}`, { method: 'GET' }));
        names.push(...listElementTexts(xml, 'Key').map((key) => key.slice(keyPrefix.length)));
        const [continuationToken] = listElementTexts(xml, 'NextContinuationToken');
        if (!continuationToken) return names;
        query.set('continuation-token', continuationToken);
      }
    },
  };
}
