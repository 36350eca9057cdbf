import { BILL_HISTORY_MONTHS, type CustomerBills } from '@constancia/domain';
import { and, eq, gte, or, sql } from 'drizzle-orm';
import { buildZoneCondition, canSuperviseZone, type Caller } from '../auth/caller';
import type { QueryExecutor } from '../database/client';
import { orders } from '../database/schema/orders';
import { customers } from '../database/schema/organization';
import { listBills } from './bill-query';

const MAX_CUSTOMER_COUNT = 50;

/** `identifier` is an account number or a customer's id. */
export async function listCustomerBills(
  executor: QueryExecutor,
  caller: Caller,
  identifier: string,
  today: string,
): Promise<CustomerBills[]> {
  const rows = await executor
    .select()
    .from(customers)
    .where(or(eq(customers.id, identifier), eq(customers.accountNumber, identifier)))
    .orderBy(customers.address, customers.id)
    .limit(MAX_CUSTOMER_COUNT);
  const isListed = and(
    gte(
      orders.dueDate,
      sql`(${today}::date - make_interval(months => ${BILL_HISTORY_MONTHS}))::date`,
    ),
    buildZoneCondition(orders.zoneId, caller),
  );

  const items: CustomerBills[] = [];
  for (const { id, name, address, accountNumber, zoneId } of rows) {
    const bills = await listBills(executor, and(eq(orders.customerId, id), isListed));
    const [lastBill] = bills;
    if (canSuperviseZone(caller, zoneId)) {
      items.push({ id, name, address, accountNumber, bills });
    } else if (lastBill) {
      // The current name and address belong to a zone that the caller may not read.
      items.push({
        id,
        name: lastBill.customerName,
        address: lastBill.address,
        accountNumber,
        bills,
      });
    }
  }
  return items;
}
