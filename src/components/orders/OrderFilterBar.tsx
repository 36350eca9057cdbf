import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { isFilterActive, type OrderSort } from '../../services/orders/orderFilter';
import { createThemedStyles } from '../../theme/theme';
import { ChipRow } from '../ChipRow';
import { ChoiceSheet } from '../ChoiceSheet';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { SearchField } from '../SearchField';
import { SectionLabel } from '../SectionLabel';
import { OrderFilterChips, type OrderFilterChipsProps } from './OrderFilterChips';

const SORT_ICONS: Record<OrderSort, IconName> = {
  route: 'trail-sign-outline',
  priority: 'flag-outline',
  due_date: 'calendar-outline',
  nearest: 'navigate-outline',
};

interface OrderFilterBarProps<Sort extends OrderSort> extends OrderFilterChipsProps {
  search: string;
  onSearchChange: (search: string) => void;
  sorts: readonly Sort[];
  sort: Sort;
  onSortChange: (sort: Sort) => void;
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
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const { counts, filter } = chipProps;
  const getSortLabel = (value: OrderSort): string => t(`sort.${value}`);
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
        <IconButton
          icon="swap-vertical-outline"
          accessibilityLabel={`${t('sort.title')}: ${getSortLabel(sort)}`}
          selected={sort !== 'route'}
          onPress={() => setIsSortSheetOpen(true)}
        />
      </View>
      <ChipRow>
        <OrderFilterChips {...chipProps} />
      </ChipRow>
      <SectionLabel
        label={[countText, getSortLabel(sort)].filter(Boolean).join(' · ')}
        action={canClear ? { label: t('filter.clear'), onPress: onClear } : undefined}
      />
      <ChoiceSheet
        visible={isSortSheetOpen}
        title={t('sort.title')}
        options={sorts.map((value) => ({
          value,
          label: getSortLabel(value),
          icon: SORT_ICONS[value],
        }))}
        value={sort}
        onSelect={onSortChange}
        onClose={() => setIsSortSheetOpen(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  bar: { gap: 10, paddingBottom: spacing.xs },
  searchLine: { flexDirection: 'row', gap: spacing.xs },
  searchField: { flex: 1 },
}));
