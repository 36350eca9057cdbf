import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { getActiveSearch, isFilterActive, type OrderSort } from '../../services/orders/orderFilter';
import { createThemedStyles } from '../../theme/theme';
import { SearchBox } from '../SearchBox';
import { SectionLabel } from '../SectionLabel';
import { OrderFilterChips } from './OrderFilterChips';
import type { OrderFilterProps } from './OrderFilterSheet';
import { OrderSortButton, type OrderSortButtonProps } from './OrderSortButton';

interface OrderFilterBarProps<Sort extends OrderSort>
  extends OrderFilterProps, OrderSortButtonProps<Sort> {
  resultCount: number | undefined;
  search: string;
  onSearchChange: (search: string) => void;
  /** Clears both the filter and the search. */
  onClear: () => void;
  /** Offered while there is nothing to clear. */
  onRestoreDefaults?: () => void;
  /** Shown between the chips and the result count. */
  notices?: ReactNode;
}

/** Search, sort, filter chips and the result count, for a parent that sets their gap. */
export function OrderFilterBar<Sort extends OrderSort>({
  search,
  onSearchChange,
  sorts,
  sort,
  onSortChange,
  onClear,
  onRestoreDefaults,
  notices,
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
  const restoreAction = onRestoreDefaults && {
    label: t('filter.restoreDefaults'),
    onPress: onRestoreDefaults,
  };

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
        filter={filter}
        onFilterChange={onFilterChange}
        zones={zones}
        countOptions={countOptions}
      />
      {notices}
      <SectionLabel
        label={[countText, t(getActiveSearch(search) ? 'sort.relevance' : sortKey)]
          .filter(Boolean)
          .join(' · ')}
        action={canClear ? { label: t('filter.clear'), onPress: onClear } : restoreAction}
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
