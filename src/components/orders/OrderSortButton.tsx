import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderSort } from '../../services/orders/orderFilter';
import { ChoiceSheet } from '../ChoiceSheet';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';

const SORT_ICONS: Record<OrderSort, IconName> = {
  route: 'trail-sign-outline',
  priority: 'flag-outline',
  due_date: 'calendar-outline',
  nearest: 'navigate-outline',
};

export interface OrderSortButtonProps<Sort extends OrderSort> {
  sorts: readonly Sort[];
  sort: Sort;
  onSortChange: (sort: Sort) => void;
}

export function OrderSortButton<Sort extends OrderSort>({
  sorts,
  sort,
  onSortChange,
}: OrderSortButtonProps<Sort>): ReactElement {
  const { t } = useTranslation('orders');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const getLabel = (value: OrderSort): string => t(`sort.${value}`);
  return (
    <>
      <IconButton
        icon="swap-vertical-outline"
        accessibilityLabel={`${t('sort.title')}: ${getLabel(sort)}`}
        selected={sort !== 'route'}
        onPress={() => setIsSheetOpen(true)}
      />
      <ChoiceSheet
        visible={isSheetOpen}
        title={t('sort.title')}
        options={sorts.map((value) => ({ value, label: getLabel(value), icon: SORT_ICONS[value] }))}
        value={sort}
        onSelect={onSortChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
