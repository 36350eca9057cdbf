import { computeCustomerDistanceM, type Coordinates, type Order } from '@constancia/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList, type CardListProps } from '../CardList';
import { OrderRow } from './OrderRow';

export interface OrderListItem {
  order: Order;
  isUnsent: boolean;
}

interface OrderListProps extends Pick<
  CardListProps<OrderListItem>,
  'ref' | 'refreshing' | 'onRefresh' | 'onEndReached'
> {
  /** The search and filter controls, which scroll with `results`. */
  header: ReactNode;
  results: readonly OrderListItem[];
  /** Follows `results`, or replaces them when there are none. */
  footer: ReactElement | null;
  onOrderPress: (orderId: string) => void;
  /** When set, each row shows its distance from this point. */
  origin?: Coordinates | null;
}

export function OrderList({
  header,
  results,
  footer,
  onOrderPress,
  origin,
  ...listProps
}: OrderListProps): ReactElement {
  return (
    <CardList
      {...listProps}
      testID="order-list"
      data={results}
      keyExtractor={({ order }) => order.id}
      renderItem={({ item: { order, isUnsent } }) => (
        <OrderRow
          order={order}
          isUnsent={isUnsent}
          distanceM={origin && computeCustomerDistanceM(origin, order.customer)}
          onPress={onOrderPress}
        />
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: 10 } });
