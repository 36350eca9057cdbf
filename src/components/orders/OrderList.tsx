import { computeCustomerDistanceM, type Coordinates, type Order } from '@constancia/domain';
import { useCallback, type ReactElement } from 'react';
import { CardList, type CardListProps } from '../CardList';
import { OrderRow } from './OrderRow';

interface OrderListProps extends Omit<CardListProps<Order>, 'data' | 'renderItem'> {
  orders: readonly Order[];
  onOrderPress: (orderId: string) => void;
  unsentOrderIds?: ReadonlySet<string>;
  /** When set, each row shows its distance from this point. */
  origin?: Coordinates | null;
}

const getOrderId = (order: Order): string => order.id;

export function OrderList({
  orders,
  onOrderPress,
  unsentOrderIds,
  origin,
  ...listProps
}: OrderListProps): ReactElement {
  const renderOrder = useCallback(
    ({ item }: { item: Order }) => (
      <OrderRow
        order={item}
        isUnsent={unsentOrderIds?.has(item.id)}
        distanceM={origin && computeCustomerDistanceM(origin, item.customer)}
        onPress={onOrderPress}
      />
    ),
    [onOrderPress, origin, unsentOrderIds],
  );
  return (
    <CardList
      testID="order-list"
      {...listProps}
      data={orders}
      keyExtractor={getOrderId}
      renderItem={renderOrder}
    />
  );
}
