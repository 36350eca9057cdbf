import { computeCustomerDistanceM, type Coordinates, type Order } from '@constancia/domain';
import type { ReactElement } from 'react';
import { ResultList, type ResultListItem, type ResultListProps } from '../ResultList';
import { OrderRow } from './OrderRow';
import { MIN_STRIPED_ROW_HEIGHT } from './StripedRow';

interface OrderListEntry {
  order: Order;
  isUnsent: boolean;
}
export type OrderListItem = ResultListItem<OrderListEntry>;

interface OrderListProps extends Omit<
  ResultListProps<OrderListEntry>,
  'renderResult' | 'getResultKey' | 'getResultType' | 'getMinRowHeight' | 'testID'
> {
  onOrderPress: (orderId: string) => void;
  /** When set, each row shows its distance from this point. */
  origin?: Coordinates | null;
}

const getOrderId = ({ order }: OrderListEntry): string => order.id;

export function OrderList({ onOrderPress, origin, ...listProps }: OrderListProps): ReactElement {
  const renderOrder = ({ order, isUnsent }: OrderListEntry): ReactElement => (
    <OrderRow
      order={order}
      isUnsent={isUnsent}
      distanceM={origin && computeCustomerDistanceM(origin, order.customer)}
      onPress={onOrderPress}
    />
  );
  return (
    <ResultList
      {...listProps}
      testID="order-list"
      renderResult={renderOrder}
      getResultKey={getOrderId}
      getMinRowHeight={() => MIN_STRIPED_ROW_HEIGHT}
    />
  );
}
