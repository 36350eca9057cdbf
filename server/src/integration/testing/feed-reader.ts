import { expect, vi } from 'vitest';
import type { ApiClient } from '../../testing/api-client';

/** Follows the feed as a consumer does, and keeps every event that it has read. */
export function createFeedReader(
  api: ApiClient,
  options: { cursor?: string; limit?: number } = {},
) {
  const { limit = 500 } = options;
  const reader = { events: [], cursor: options.cursor, readAvailableEvents, waitForEvent };

  async function readAvailableEvents() {
    for (let hasMore = true; hasMore;) {
      const cursorParameter = reader.cursor ? `&cursor=${reader.cursor}` : '';
      const { body } = await api.get(`/integration/events?limit=${limit}${cursorParameter}`);
      expect(body.items.length).toBeLessThanOrEqual(limit);
      reader.events.push(...body.items);
      [reader.cursor, hasMore] = [body.nextCursor, body.hasMore];
    }
  }

  function waitForEvent(isExpected: (event) => boolean) {
    return vi.waitUntil(() => readAvailableEvents().then(() => reader.events.find(isExpected)), {
      timeout: 55_000,
      interval: 100,
    });
  }

  return reader;
}
