import pg from 'pg';
import { onTestFinished } from 'vitest';

/** Runs `text` in a transaction on a connection of its own, and leaves it open until `commit`. */
export async function openTransaction(databaseUrl: string, text: string, values?: unknown[]) {
  const client = new pg.Client(databaseUrl);
  client.on('error', () => undefined);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query(text, values);
  return { commit: () => client.query('commit') };
}
