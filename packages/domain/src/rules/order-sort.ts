import type { OrderStatus } from '../model/order';
import { isOpenStatus, STATUS_SORT_RANKS } from './order-status';

/** The first sort key of a list. By `due_date`, open orders share a rank so that dates ascend. */
export function getStatusSortRank(status: OrderStatus, sort: string): number {
  if (sort === 'due_date' && isOpenStatus(status)) return STATUS_SORT_RANKS.pending;
  return STATUS_SORT_RANKS[status] ?? STATUS_SORT_RANKS.cancelled;
}
