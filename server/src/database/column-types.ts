import { sql } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

/** A timestamp that is an ISO string in TypeScript, as it is in the API. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** A 64-bit transaction id. Cursors use it because timestamps and sequences commit out of order. */
export const transactionId = customType<{ data: string }>({ dataType: () => 'xid8' });

export const CURRENT_TRANSACTION_ID = sql<string>`offset_transaction_id(pg_current_xact_id())`;
