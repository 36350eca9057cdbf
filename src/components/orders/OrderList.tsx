import { computeCustomerDistanceM, type Coordinates, type Order } from '@constancia/domain';
import { isValidElement, type ReactElement } from 'react';
import { CardList, type CardListProps } from '../CardList';
import { OrderRow } from './OrderRow';

interface OrderListEntry {
  order: Order;
  isUnsent: boolean;
}
export type OrderListItem = OrderListEntry | ReactElement;

interface OrderListProps extends Pick<
  CardListProps<OrderListItem>,
  'ref' | 'refreshing' | 'onRefresh' | 'onEndReached'
> {
  header: ReactElement | null;
  entries: readonly OrderListEntry[];
  /** Follows the orders, or stands in for them. */
  footer: ReactElement | null;
  onOrderPress: (orderId: string) => void;
  /** When set, each row shows its distance from this point. */
  origin?: Coordinates | null;
}

const isHeader = (item: OrderListItem): item is ReactElement => isValidElement(item);
const getItemType = (item: OrderListItem): string => (isHeader(item) ? 'header' : 'order');
const getItemKey = (item: OrderListItem): string =>
  isHeader(item) ? 'header' : `order:${item.order.id}`;

export function OrderList({
  header,
  entries,
  footer,
  onOrderPress,
  origin,
  ...listProps
}: OrderListProps): ReactElement {
  const renderItem = ({ item }: { item: OrderListItem }): ReactElement =>
    isHeader(item) ? (
      item
    ) : (
      <OrderRow
        order={item.order}
        isUnsent={item.isUnsent}
        distanceM={origin && computeCustomerDistanceM(origin, item.order.customer)}
        onPress={onOrderPress}
      />
    );
  // The header is an item, because FlashList fills a whole screen below a ListHeaderComponent.
  const headerItems: OrderListItem[] = header ? [header] : [];
  return (
    <CardList
      testID="order-list"
      {...listProps}
      data={headerItems.concat(entries)}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      ListFooterComponent={footer}
    />
  );
}
