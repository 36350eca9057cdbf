import type { Database } from './client';

/** Runs `operation` unless another process holds `lockName`, in which case it returns null. */
export async function runExclusively<Result>(
  database: Database,
  lockName: string,
  operation: () => Promise<Result>,
): Promise<Result | null> {
  const client = await database.$client.connect();
  try {
    const { rows } = await client.query<{ isAcquired: boolean }>(
      'select pg_try_advisory_lock(hashtext($1)) as "isAcquired"',
      [lockName],
    );
    if (!rows[0]?.isAcquired) return null;
    return await operation();
  } finally {
    // A connection that cannot unlock is destroyed, which releases the lock too.
    await client.query('select pg_advisory_unlock_all()').then(
      () => client.release(),
      (error: Error) => client.release(error),
    );
  }
}
