import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { isFilterActive, type OrderSort } from '../../services/orders/orderFilter';
import { createThemedStyles } from '../../theme/theme';
import { ChipRow } from '../ChipRow';
import { SearchBox } from '../SearchBox';
import { SectionLabel } from '../SectionLabel';
import { OrderFilterChips, type OrderFilterChipsProps } from './OrderFilterChips';
import { OrderSortButton, type OrderSortButtonProps } from './OrderSortButton';

interface OrderFilterBarProps<Sort extends OrderSort>
  extends Omit<OrderFilterChipsProps, 'Container'>, OrderSortButtonProps<Sort> {
  resultCount: number | undefined;
  search: string;
  onSearchChange: (search: string) => void;
  /** Clears both the filter and the search. */
  onClear: () => void;
}

/** Search, sort, filter chips and the result count, for a parent that sets their gap. */
export function OrderFilterBar<Sort extends OrderSort>({
  search,
  onSearchChange,
  sorts,
  sort,
  onSortChange,
  onClear,
  filter,
  onFilterChange,
  zones,
  resultCount,
  countOptions,
}: OrderFilterBarProps<Sort>): ReactElement {
  const { t } = useTranslation('orders');
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const sortKey: `sort.${OrderSort}` = `sort.${sort}`;
  const countText =
    resultCount !== undefined &&
    t('filter.resultCount', { count: resultCount, total: formatNumber(resultCount) });
  const canClear = search !== '' || isFilterActive(filter);

  return (
    <>
      <View style={styles.searchLine}>
        <SearchBox
          value={search}
          onChangeText={onSearchChange}
          placeholder={t('filter.searchPlaceholder')}
          style={styles.searchField}
        />
        <OrderSortButton sorts={sorts} sort={sort} onSortChange={onSortChange} />
      </View>
      <OrderFilterChips
        Container={ChipRow}
        filter={filter}
        onFilterChange={onFilterChange}
        zones={zones}
        countOptions={countOptions}
      />
      <SectionLabel
        label={[countText, t(sortKey)].filter(Boolean).join(' · ')}
        action={canClear ? { label: t('filter.clear'), onPress: onClear } : undefined}
        style={styles.resultLine}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  searchLine: { flexDirection: 'row', gap: spacing.xs },
  searchField: { flex: 1 },
  resultLine: { marginBottom: spacing.xs },
}));
