import { isDeepStrictEqual } from 'node:util';
import {
  canonicalizeCode,
  isOpenStatus,
  orderItemFieldSchema,
  type Customer,
  type OrderItem,
  type SkippedChange,
} from '@constancia/domain';
import type { OrderRecord } from '../orders/order-updates';
import type { VersionGuard } from './version-guard';

type ItemField = SkippedChange['field'];

/** What one item asks of its order. */
export interface OrderChange {
  index: number;
  item: OrderItem & { zoneId: string };
  customer: Customer;
  /** Undefined for a new order, whose `values` and `skipped` are empty. */
  stored: OrderRecord | undefined;
  /** The fields that differ from the stored order and may be written. */
  values: Partial<Pick<OrderItem, ItemField>>;
  skipped: Pick<SkippedChange, 'field' | 'cause' | 'currentValue'>[];
}

function getCurrentValue(stored: OrderRecord, field: ItemField): SkippedChange['currentValue'] {
  if (field === 'cancelled') return stored.status === 'cancelled';
  return field === 'qrValue' ? canonicalizeCode(stored.qrValue) : stored[field];
}

function findSkipCause(
  item: OrderItem,
  stored: OrderRecord,
  field: ItemField,
  isCurrent: VersionGuard,
): SkippedChange['cause'] | null {
  const isRestoring = stored.status === 'cancelled' && item.cancelled === false;
  if (!isOpenStatus(stored.status) && !isRestoring) return 'order_closed';
  // A position in the route belongs to the courier that it was sent with.
  const guardedField =
    field === 'routeSequence' && item.courierId !== stored.courierId ? 'courierId' : field;
  if (guardedField !== 'courierId' && guardedField !== 'priority') return null;
  return isCurrent(item, stored, guardedField) ? null : 'updated_at_mismatch';
}

export function compareOrder(
  { index, item: input }: { index: number; item: OrderItem },
  customer: Customer,
  stored: OrderRecord | undefined,
  isCurrent: VersionGuard,
): OrderChange {
  const zoneId =
    input.zoneId ?? (customer.id === stored?.customerId ? stored.zoneId : customer.zoneId);
  const item = { ...input, zoneId };
  const change: OrderChange = { index, item, customer, stored, values: {}, skipped: [] };
  if (!stored) return change;
  for (const field of orderItemFieldSchema.options) {
    const currentValue = getCurrentValue(stored, field);
    if (item[field] === undefined || isDeepStrictEqual(item[field], currentValue)) continue;
    const cause = findSkipCause(item, stored, field, isCurrent);
    if (cause) change.skipped.push({ field, cause, currentValue });
    else Object.assign(change.values, { [field]: item[field] });
  }
  return change;
}
