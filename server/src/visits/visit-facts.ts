import type { Order, VisitSnapshot } from '@constancia/domain';
import type { QueryExecutor } from '../database/client';
import { readFactsAt, type RevisedFacts } from '../orders/record-revisions';

/** The values from which a visit's snapshot is built and its proof is checked. */
export interface VisitFacts {
  order: RevisedFacts<'order'>;
  customer: RevisedFacts<'customer'> | Order['customer'];
  zone: RevisedFacts<'zone'>;
  courier: RevisedFacts<'user'>;
}

export async function readVisitFactsAt(
  executor: QueryExecutor,
  { orderId, courierId }: { orderId: string; courierId: string },
  time: string,
): Promise<VisitFacts> {
  const order = await readFactsAt(executor, 'order', orderId, time);
  return {
    order,
    customer: await readFactsAt(executor, 'customer', order.customerId, time),
    zone: await readFactsAt(executor, 'zone', order.zoneId, time),
    courier: await readFactsAt(executor, 'user', courierId, time),
  };
}

export function buildSnapshot({ order, customer, zone, courier }: VisitFacts): VisitSnapshot {
  const isVerified = 'verifiedLat' in customer && customer.verifiedLat !== null;
  return {
    receiptNumber: order.receiptNumber,
    customerId: order.customerId,
    customerName: customer.name,
    accountNumber: customer.accountNumber,
    address: customer.address,
    lat: isVerified ? customer.verifiedLat : customer.lat,
    lng: isVerified ? customer.verifiedLng : customer.lng,
    dueDate: order.dueDate,
    highValue: order.highValue,
    zoneId: order.zoneId,
    zoneName: zone.name,
    contractorId: zone.contractorId,
    courierName: courier.name,
    isReconstructed: false,
  };
}
