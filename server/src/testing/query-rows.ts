import type { Database } from '../database/client';

/** `getDatabase` is called for each query, because a suite connects only in its `beforeAll` hook. */
export function bindQueryRows(getDatabase: () => Database) {
  return async (text: string, values?: unknown[]) =>
    (await getDatabase().$client.query(text, values)).rows;
}
