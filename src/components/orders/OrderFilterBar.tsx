import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { isFilterActive, type OrderSort } from '../../services/orders/orderFilter';
import { createThemedStyles } from '../../theme/theme';
import { ChipRow } from '../ChipRow';
import { SearchField } from '../SearchField';
import { SectionLabel } from '../SectionLabel';
import { OrderFilterChips, type OrderFilterChipsProps } from './OrderFilterChips';
import { OrderSortButton, type OrderSortButtonProps } from './OrderSortButton';

interface OrderFilterBarProps<Sort extends OrderSort>
  extends OrderFilterChipsProps, OrderSortButtonProps<Sort> {
  search: string;
  onSearchChange: (search: string) => void;
  /** Clears both the filter and the search. */
  onClear: () => void;
}

/** Search, sort, filter chips and the result count, for the header of an `OrderList`. */
export function OrderFilterBar<Sort extends OrderSort>({
  search,
  onSearchChange,
  sorts,
  sort,
  onSortChange,
  onClear,
  ...chipProps
}: OrderFilterBarProps<Sort>): ReactElement {
  const { t } = useTranslation('orders');
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const { counts, filter } = chipProps;
  // The chips and their four sheets cost as much as the visible rows, so the rows paint first.
  const deferredCounts = useDeferredValue(counts);
  const deferredFilter = useDeferredValue(filter);
  const sortKey: `sort.${OrderSort}` = `sort.${sort}`;
  const countText =
    counts && t('filter.resultCount', { count: counts.total, total: formatNumber(counts.total) });
  const canClear = search !== '' || isFilterActive(filter);

  return (
    <View style={styles.bar}>
      <View style={styles.searchLine}>
        <SearchField
          value={search}
          onChangeText={onSearchChange}
          placeholder={t('filter.searchPlaceholder')}
          style={styles.searchField}
        />
        <OrderSortButton sorts={sorts} sort={sort} onSortChange={onSortChange} />
      </View>
      <ChipRow>
        <OrderFilterChips {...chipProps} counts={deferredCounts} filter={deferredFilter} />
      </ChipRow>
      <SectionLabel
        label={[countText, t(sortKey)].filter(Boolean).join(' · ')}
        action={canClear ? { label: t('filter.clear'), onPress: onClear } : undefined}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  bar: { gap: 10, paddingBottom: spacing.xs },
  searchLine: { flexDirection: 'row', gap: spacing.xs },
  searchField: { flex: 1 },
}));
